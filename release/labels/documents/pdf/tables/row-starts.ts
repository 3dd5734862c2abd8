import groupBy from 'lodash/groupBy';
import intersection from 'lodash/intersection';
import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';

import { groupConsecutive } from '../grouping';
import { CAPITALISED_WORD, continuesParagraph } from '../paragraphs';
import { endsInMidPhrase, LIST_MARKER, OPEN_BRACKET, startsInMidSentence } from '../text-line';
import { describeCellLines, isBoldLine, type CellLine } from './cell-lines';
import type { GridCell } from './grid';

// Authors often pair conditions with doses inside one ruled row, by alignment alone. On a phone the
// lines wrap elsewhere, so each pair needs a row of its own.

/** A line of a cell, with the evidence that the cell's text starts anew there. */
export interface Start {
  cell: GridCell;
  line: CellLine;
  previousLine: CellLine | undefined;
  /** A blank line above it, a line above that is not full, or only its first word. */
  evidence: 'gap' | 'lineBreak' | 'wording' | 'none';
}

const SAME_BASELINE_POINTS = 3.5;
const CONJUNCTION = /^(?:or|and)\b|\b(?:or|and)$/i;
const LEADING_VALUE = /^[^a-z(]*\d/;

function getTaggedRowIndex(line?: CellLine): number | undefined {
  return line?.words.find((word) => word.tag)?.tag?.rowIndex;
}

function startsTaggedRow({ line, previousLine }: Omit<Start, 'evidence'>): boolean {
  return ![undefined, getTaggedRowIndex(previousLine)].includes(getTaggedRowIndex(line));
}

function findEvidence(start: Omit<Start, 'evidence'>): Start['evidence'] {
  const { cell, line, previousLine } = start;
  if (!previousLine) return 'wording';
  if (line.text.startsWith('(') || OPEN_BRACKET.test(previousLine.text)) return 'none';
  if (line.separator === 'gap') return 'gap';
  if (!continuesParagraph(previousLine, line)) return 'lineBreak';
  if (endsInMidPhrase(previousLine.text)) return 'none';
  if (!startsInMidSentence(line.text)) return 'wording';
  // Lower case says nothing in a column whose other values start that way too.
  const mayStartValue =
    ((startsTaggedRow(start) || cell.hasInferredSide) &&
      startsInMidSentence(cell.lines[0]?.text ?? '')) ||
    (!previousLine.isFull && !startsTaggedRow(start) && startsInMidSentence(previousLine.text));
  return mayStartValue ? 'wording' : 'none';
}

function listStarts(cell: GridCell): Start[] {
  return describeCellLines(cell).map((line, index, lines) => {
    const start = { cell, line, previousLine: lines[index - 1] };
    return { ...start, evidence: findEvidence(start) };
  });
}

function hasEvidence({ evidence }: Start): boolean {
  return evidence !== 'none';
}

/** Whether a line in lower case, such as "not advised", may be a value of its own. */
function followsShortLine({ line, previousLine }: Start): boolean {
  return (
    !!previousLine &&
    !previousLine.isFull &&
    !endsInMidPhrase(previousLine.text) &&
    !line.text.startsWith('(')
  );
}

/** Whether one cell of `level` has a value on each line, and the others a start for each. */
function pairsValueLists(level: Start[], starts: Start[]): boolean {
  const cells = level.filter(({ previousLine }) => previousLine).map(({ cell }) => cell);
  const valueList = cells.find(({ lines }) =>
    lines.every(({ text }) => LEADING_VALUE.test(text) && !endsInMidPhrase(text)),
  );
  return (
    cells.length > 1 &&
    valueList !== undefined &&
    !level.some(({ line }) => LIST_MARKER.test(line.text)) &&
    cells.every(
      (cell) => starts.filter((start) => start.cell === cell).length >= valueList.lines.length,
    )
  );
}

/** Between rulings, paragraphs also start on one baseline by chance. */
function startsRuledRow(level: Start[], starts: Start[], alignedStarts: Start[]): boolean {
  const [condition, ...values] = sortBy(level, 'cell.left');
  if (!condition?.previousLine) return false;
  // A phrase after a blank line, such as "every 3 weeks", completes the text beside it.
  const isCompleted = values.some(
    ({ evidence, line }) =>
      evidence === 'gap' && startsInMidSentence(line.text) && !CONJUNCTION.test(line.text),
  );
  const previousText = condition.previousLine.text;
  const isIntroduced =
    previousText.endsWith(':') || (endsInMidPhrase(previousText) && previousText !== 'or');
  if (isCompleted && condition.evidence === 'gap' && !isIntroduced) return true;
  const blockStarts = starts.filter(
    ({ cell, evidence }) => cell === condition.cell && evidence === 'gap',
  );
  const isOneCondition = [condition, ...blockStarts].some(
    ({ line, previousLine }) =>
      CONJUNCTION.test(`${line.text} ${previousLine?.text}`) || previousLine?.text.endsWith('.'),
  );
  if (isOneCondition) return false;
  const isPadded = values.some(
    ({ evidence, line }) => evidence === 'gap' && !LIST_MARKER.test(line.text),
  );
  if (blockStarts.length === 0)
    return pairsValueLists(level, starts) || (condition.evidence === 'lineBreak' && isPadded);
  const areMostAligned = intersection(blockStarts, alignedStarts).length > blockStarts.length / 2;
  return areMostAligned && isPadded;
}

function startsUnruledRow(level: Start[], starts: Start[]): boolean {
  const isClearStart = ({ evidence, line, previousLine }: Start): boolean =>
    evidence !== 'wording' || (!!previousLine && CAPITALISED_WORD.test(line.text));
  return level.some(isClearStart) || pairsValueLists(level, starts);
}

/** `level` with those of `candidates` that stand beside it in other cells. */
function addAlignedStarts(level: Start[], candidates: Start[]): Start[] {
  const isAligned = ({ cell, line }: Start): boolean =>
    level.every((start) => start.cell !== cell) &&
    level.some((start) => Math.abs(start.line.baseline - line.baseline) < SAME_BASELINE_POINTS);
  return [...level, ...candidates.filter(isAligned)];
}

/** For each row inside the ruled row `cells` that alignment shows, the lines that start it. */
export function findAlignedRowStarts(cells: GridCell[]): Start[][] {
  const lines = cells.flatMap(listStarts);
  const starts = lines.filter(hasEvidence);
  const levels = groupConsecutive(
    sortBy(starts, ({ line }) => -line.baseline),
    ({ line }, previous) => previous.line.baseline - line.baseline > SAME_BASELINE_POINTS,
  ).filter((level) => !level.every(({ line }) => isBoldLine(line)));
  const alignedStarts = levels.filter((level) => level.length > 1).flat();
  return levels
    .filter((level) =>
      level.some(({ cell }) => cell.hasInferredSide)
        ? startsUnruledRow(level, starts)
        : level.length > 1 && startsRuledRow(level, starts, alignedStarts),
    )
    .map((level) =>
      addAlignedStarts(
        level,
        lines.filter(
          (start) =>
            followsShortLine(start) && level.some(({ cell }) => cell.left < start.cell.left),
        ),
      ),
    )
    .filter((level) => level.length > 1);
}

/** The same for the rows that tags show. Some authors give each printed line a row, even in mid-sentence. */
export function findTaggedRowStarts(cells: GridCell[]): Start[][] {
  const lines = cells.flatMap(listStarts);
  const firstCell = minBy(lines, 'cell.left')?.cell;
  const isCapitalised = (start: Start): boolean =>
    hasEvidence(start) && CAPITALISED_WORD.test(start.line.text);
  const startsSubject = (start: Start): boolean =>
    isCapitalised(start) ||
    start.evidence === 'gap' ||
    ((start.cell === firstCell || start.cell.hasInferredSide) && hasEvidence(start));
  return Object.values(
    groupBy(lines.filter(startsTaggedRow), ({ line }) => getTaggedRowIndex(line)),
  )
    .slice(1)
    .filter((level) => level.some(startsSubject))
    .map((level) => addAlignedStarts(level, lines.filter(isCapitalised)))
    .filter((level) => level.length > 1 || level.some(({ cell }) => cell.hasInferredSide));
}
