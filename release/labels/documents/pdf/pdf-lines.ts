import countBy from 'lodash/countBy';
import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';

import { collapseWhitespace } from '@/models/text-folding';

import { formatRaisedText, NOTE_MARK } from './note-marks';
import { CAPTION_NUMBER, LIST_MARKER, type TextLine } from './text-line';

/** A run of text in one font. Lengths are in points, and `baseline` grows towards the page top. */
export interface TextRun {
  text: string;
  left: number;
  right: number;
  baseline: number;
  fontSize: number;
}

export interface PdfLine<Run extends TextRun = TextRun> extends TextRun {
  pageIndex: number;
  /** The runs from left to right, split at each gap between columns. */
  segments: Run[][];
}

// Distances, as multiples of the font size.
const SAME_BASELINE_DISTANCE = 0.2;
const SCRIPT_DISTANCE = 0.65;
const WORD_GAP = 0.15;
const COLUMN_GAP = 0.9;
const MAX_BULLET_GAP = 4;
const MIN_LINE_SPACING = 0.85;
const PARAGRAPH_SPACING = 1.5;

const MAX_SCRIPT_SIZE_RATIO = 0.85;
const MIN_FONT_SIZE_POINTS = 2.5;
// The template's bottom margin is 57 points.
export const FOOTER_HEIGHT_POINTS = 50;
const MARGIN_TOLERANCE_POINTS = 2;
const MIN_BODY_WIDTH_RATIO = 0.6;
const AVERAGE_CHARACTER_WIDTH = 0.55;
/** A non-breaking space may bind a line's first words, so that they wrap together. */
const FIRST_WORDS = /^(?:[<>≤≥(] ?)?(?:\S*\d\S* )?\S+(?: \d\S*)?/;

/**
 * A withdrawn medicine's PDF has a diagonal watermark on each page, and Acrobat leaves invisible
 * one-point letters around raised and underlined text.
 */
export function isReadable(fontSize: number, rotation: number): boolean {
  return fontSize >= MIN_FONT_SIZE_POINTS && Math.abs(rotation) <= 0.01;
}

export function hasColumnGap(line: PdfLine): boolean {
  return line.segments.length > 1;
}

function isSmallerThan(run: TextRun, lineRun: TextRun): boolean {
  return run.fontSize < lineRun.fontSize * MAX_SCRIPT_SIZE_RATIO;
}

/** Large runs come first, so that a superscript or a subscript finds its line. */
function groupRunsByLine<Run extends TextRun>(runs: Run[]): { mainRun: Run; runs: Run[] }[] {
  const groups: { mainRun: Run; runs: Run[] }[] = [];
  for (const run of sortBy(runs, ({ fontSize }) => -Math.round(fontSize))) {
    const getDistance = ({ mainRun }: { mainRun: TextRun }): number =>
      Math.abs(mainRun.baseline - run.baseline) / mainRun.fontSize;
    const group = minBy(groups, getDistance);
    const isScript = group && isSmallerThan(run, group.mainRun);
    if (group && getDistance(group) < (isScript ? SCRIPT_DISTANCE : SAME_BASELINE_DISTANCE)) {
      group.runs.push(run);
    } else {
      groups.push({ mainRun: run, runs: [run] });
    }
  }
  return sortBy(groups, ({ mainRun }) => -mainRun.baseline);
}

/** A tab after a bullet, a footnote's mark or a table's number opens no column. */
function isHangingLabel(text: string, gap: number): boolean {
  // A dash far from the next word stands for an empty cell.
  if (gap > MAX_BULLET_GAP && /^[-–—]$/.test(text)) return false;
  return [LIST_MARKER, NOTE_MARK, CAPTION_NUMBER].some(
    (label) => `${text} `.replace(label, '').trim() === '',
  );
}

function joinRuns<Run extends TextRun>(mainRun: Run, runs: Run[], pageIndex: number): PdfLine<Run> {
  const { baseline, fontSize } = mainRun;
  const left = Math.min(...runs.map((run) => run.left));
  const segments: Run[][] = [[]];
  let right = left;
  let text = '';
  let segmentStart = 0;
  for (const run of sortBy(runs, 'left')) {
    const gap = (run.left - right) / fontSize;
    if (gap > COLUMN_GAP && !isHangingLabel(collapseWhitespace(text.slice(segmentStart)), gap)) {
      segments.push([]);
      segmentStart = text.length;
    }
    segments.at(-1)?.push(run);
    const isRaised = isSmallerThan(run, mainRun) && run.baseline > baseline + 1;
    text += (gap > WORD_GAP ? ' ' : '') + (isRaised ? formatRaisedText(run.text) : run.text);
    right = Math.max(right, run.right);
  }
  return { text: collapseWhitespace(text), left, right, baseline, fontSize, pageIndex, segments };
}

/** The lines of `runs`, from top to bottom. */
export function assembleLines<Run extends TextRun>(runs: Run[], pageIndex = 0): PdfLine<Run>[] {
  return groupRunsByLine(runs).map((group) => joinRuns(group.mainRun, group.runs, pageIndex));
}

/** A page's lines without its page number and footer. */
export function removeFooter<Line extends PdfLine>(lines: Line[]): Line[] {
  const isPageNumber = (line: PdfLine): boolean => line === lines.at(-1) && /^\d+$/.test(line.text);
  return lines.filter((line) => line.baseline > FOOTER_HEIGHT_POINTS && !isPageNumber(line));
}

export interface Margins {
  left: number;
  right: number;
}

export function measureMargins(lines: PdfLine[]): Margins {
  const lineCounts = countBy(lines, (line) => Math.round(line.left));
  const rightEdges = sortBy(lines.filter((line) => !hasColumnGap(line)).map((line) => line.right));
  return {
    left: Number(maxBy(Object.keys(lineCounts), (left) => lineCounts[left])),
    // The few lines past this percentile belong to wide tables.
    right: rightEdges[Math.floor(rightEdges.length * 0.97)] ?? 0,
  };
}

/** In multiples of the font size; null across a page break and at either end of a section. */
function measureSpacing(upperLine?: PdfLine, lowerLine?: PdfLine): number | null {
  if (!upperLine || upperLine.pageIndex !== lowerLine?.pageIndex) return null;
  return (upperLine.baseline - lowerLine.baseline) / lowerLine.fontSize;
}

function getSeparator(spacing: number | null): TextLine['separator'] {
  if (spacing === null) return 'pageBreak';
  return spacing > PARAGRAPH_SPACING ? 'gap' : 'none';
}

export function startsAtMargin(line: PdfLine, margins: Margins): boolean {
  return Math.abs(line.left - margins.left) < MARGIN_TOLERANCE_POINTS;
}

export function isBodyLine(line: PdfLine, margins: Margins): boolean {
  const widthRatio = (line.right - line.left) / (margins.right - margins.left);
  return !hasColumnGap(line) && startsAtMargin(line, margins) && widthRatio > MIN_BODY_WIDTH_RATIO;
}

function getLayout(line: PdfLine, spacing: number | null, margins: Margins): TextLine['layout'] {
  // Lines that overlap vertically are in neighbouring cells.
  if (hasColumnGap(line) || (spacing !== null && spacing < MIN_LINE_SPACING)) return 'columns';
  return isBodyLine(line, margins) ? 'body' : 'unknown';
}

export function describeLines<Line extends PdfLine>(
  lines: Line[],
  margins: Margins,
): (Line & TextLine)[] {
  return lines.map((line, index) => {
    const spacing = measureSpacing(lines[index - 1], line);
    const nextWords = lines[index + 1]?.text.match(FIRST_WORDS)?.[0] ?? '';
    const nextWordsWidth = ` ${nextWords} `.length * line.fontSize * AVERAGE_CHARACTER_WIDTH;
    return {
      ...line,
      separator: getSeparator(spacing),
      isFull: line.right + nextWordsWidth > margins.right,
      layout: getLayout(line, spacing, margins),
    };
  });
}
