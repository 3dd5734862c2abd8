import countBy from 'lodash/countBy';
import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';

import { collapseWhitespace } from '@/models/text-folding';

import { formatSuperscript } from '../superscripts';
import { CAPTION_NUMBER, LIST_MARKER, type TextLine } from './text-line';

/** A run of text in one font. Lengths are in points, and `baseline` grows towards the page top. */
export interface TextRun {
  text: string;
  left: number;
  right: number;
  baseline: number;
  fontSize: number;
}

export interface PdfLine extends TextRun {
  pageIndex: number;
  hasColumnGap: boolean;
}

// Distances, as multiples of the font size.
const SAME_BASELINE_DISTANCE = 0.2;
const SCRIPT_DISTANCE = 0.55;
const WORD_GAP = 0.15;
const COLUMN_GAP = 0.9;
const MIN_LINE_SPACING = 0.85;
const PARAGRAPH_SPACING = 1.5;

const MAX_SCRIPT_SIZE_RATIO = 0.85;
// The template's bottom margin is 57 points.
const FOOTER_HEIGHT_POINTS = 50;
const MARGIN_TOLERANCE_POINTS = 2;
const MIN_BODY_WIDTH_RATIO = 0.6;
const AVERAGE_CHARACTER_WIDTH = 0.55;
/** A non-breaking space may bind a line's first words, so that they wrap together. */
const FIRST_WORDS = /^(?:[<>≤≥(] ?)?(?:\S*\d\S* )?\S+(?: \d\S*)?/;

function isSmallerThan(run: TextRun, lineRun: TextRun): boolean {
  return run.fontSize < lineRun.fontSize * MAX_SCRIPT_SIZE_RATIO;
}

/** Large runs come first, so that a superscript or a subscript finds its line. */
function groupRunsByLine(runs: TextRun[]): { mainRun: TextRun; runs: TextRun[] }[] {
  const groups: { mainRun: TextRun; runs: TextRun[] }[] = [];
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

/** A tab after a bullet or a table's number opens no column. */
function isHangingLabel(text: string): boolean {
  return `${text} `.replace(LIST_MARKER, '').replace(CAPTION_NUMBER, '').trim() === '';
}

function joinRuns(mainRun: TextRun, runs: TextRun[], pageIndex: number): PdfLine {
  const left = Math.min(...runs.map((run) => run.left));
  const line = { ...mainRun, text: '', left, right: left, pageIndex, hasColumnGap: false };
  for (const run of sortBy(runs, 'left')) {
    const gap = (run.left - line.right) / mainRun.fontSize;
    const isRaised = isSmallerThan(run, mainRun) && run.baseline > mainRun.baseline + 1;
    line.hasColumnGap ||= gap > COLUMN_GAP && !isHangingLabel(line.text);
    line.text += (gap > WORD_GAP ? ' ' : '') + (isRaised ? formatSuperscript(run.text) : run.text);
    line.right = Math.max(line.right, run.right);
  }
  return { ...line, text: collapseWhitespace(line.text) };
}

/** A page's lines from top to bottom, without its page number and footer. */
export function assembleLines(runs: TextRun[], pageIndex: number): PdfLine[] {
  const lines = groupRunsByLine(runs).map((group) =>
    joinRuns(group.mainRun, group.runs, pageIndex),
  );
  const isPageNumber = (line: PdfLine): boolean => line === lines.at(-1) && /^\d+$/.test(line.text);
  return lines.filter((line) => line.baseline > FOOTER_HEIGHT_POINTS && !isPageNumber(line));
}

interface Margins {
  left: number;
  right: number;
}

export function measureMargins(lines: PdfLine[]): Margins {
  const lineCounts = countBy(lines, (line) => Math.round(line.left));
  const rightEdges = sortBy(lines.filter((line) => !line.hasColumnGap).map((line) => line.right));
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

function getLayout(line: PdfLine, spacing: number | null, margins: Margins): TextLine['layout'] {
  // Lines that overlap vertically are in neighbouring cells.
  if (line.hasColumnGap || (spacing !== null && spacing < MIN_LINE_SPACING)) return 'columns';
  const startsAtMargin = Math.abs(line.left - margins.left) < MARGIN_TOLERANCE_POINTS;
  const widthRatio = (line.right - line.left) / (margins.right - margins.left);
  return startsAtMargin && widthRatio > MIN_BODY_WIDTH_RATIO ? 'body' : 'unknown';
}

export function describeLines(lines: PdfLine[], margins: Margins): TextLine[] {
  return lines.map((line, index) => {
    const spacing = measureSpacing(lines[index - 1], line);
    const nextWords = lines[index + 1]?.text.match(FIRST_WORDS)?.[0] ?? '';
    const nextWordsWidth = ` ${nextWords} `.length * line.fontSize * AVERAGE_CHARACTER_WIDTH;
    return {
      text: line.text,
      separator: getSeparator(spacing),
      isFull: line.right + nextWordsWidth > margins.right,
      layout: getLayout(line, spacing, margins),
    };
  });
}
