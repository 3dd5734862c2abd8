import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import takeWhile from 'lodash/takeWhile';

import { clusterCoordinates, groupConsecutive } from '../grouping';
import { getBoundingBox, getOverlap } from '../page/boxes';
import { endsInMidPhrase, OPEN_BRACKET, startsInMidSentence } from '../text-line';
import { EDGE_TOLERANCE_POINTS, hasText } from './grid';
import type { Cell } from './table-cells';

interface JoinedTable {
  cells: Cell[] | null;
  /** The header that the second part repeats. */
  repeatedText: string;
}

export const UNCERTAIN_TABLE: JoinedTable = { cells: null, repeatedText: '' };
const PAGE_HEIGHT_POINTS = 842;

/** The cells with text that start in each row, from the top left. */
export function listRows(cells: Cell[]): [Cell, ...Cell[]][] {
  return groupConsecutive(
    sortBy(cells.filter(hasText), [({ top }) => -top, 'left']),
    (cell, previousCell) => cell.top !== previousCell.top,
  );
}

export function joinCellTexts(cells: Cell[] = []): string {
  return cells.flatMap((cell) => cell.lines.map((line) => line.text)).join(' ');
}

/** The first cells of `continuation`, as far as they repeat the first rows of `cells`. */
function findRepeatedHeader(cells: Cell[], continuation: Cell[]): Cell[] {
  const rows = listRows(cells);
  return takeWhile(
    listRows(continuation),
    (row, index) => joinCellTexts(row) === joinCellTexts(rows[index]),
  ).flat();
}

function listEdges(cells: Cell[]): number[] {
  return clusterCoordinates(
    cells.flatMap(({ left, right }) => [left, right]),
    EDGE_TOLERANCE_POINTS / 2,
  );
}

/** `continuation` with the column edges of `cells`. Null when it has other columns. */
function alignColumns(cells: Cell[], continuation: Cell[]): Cell[] | null {
  const [edges, nextEdges] = [listEdges(cells), listEdges(continuation)];
  const findNearest = (values: number[], x: number): number =>
    minBy(values, (value) => Math.abs(value - x)) ?? x;
  const isAmong = (values: number[], x: number): boolean =>
    Math.abs(findNearest(values, x) - x) <= EDGE_TOLERANCE_POINTS;
  const areNested =
    edges.every((x) => isAmong(nextEdges, x)) || nextEdges.every((x) => isAmong(edges, x));
  // Edges that white space gives differ from page to page.
  const areInferred =
    edges.length === nextEdges.length && continuation.some((cell) => cell.hasInferredSide);
  if (!areNested && !areInferred) return null;
  const alignEdge = (x: number): number => {
    if (!areNested) return edges[nextEdges.indexOf(findNearest(nextEdges, x))] ?? x;
    return isAmong(edges, x) ? findNearest(edges, x) : x;
  };
  return continuation.map((cell) => ({
    ...cell,
    left: alignEdge(cell.left),
    right: alignEdge(cell.right),
  }));
}

/** Whether the page break falls inside a sentence of one cell. */
function continuesSentence(upperText: string, lowerText: string): boolean {
  return (
    endsInMidPhrase(upperText) ||
    OPEN_BRACKET.test(upperText) ||
    (/^[A-Z].*[a-z]$/.test(upperText) && /^[\d<>≤≥].*\.$/.test(lowerText)) ||
    (startsInMidSentence(lowerText) && !startsInMidSentence(upperText))
  );
}

/** One table of `cells` and their `continuation` on the next page. Null when the columns differ. */
function appendContinuation(cells: Cell[], continuation: Cell[]): Cell[] | null {
  const alignedCells = alignColumns(cells, continuation);
  if (!alignedCells) return null;
  const header = findRepeatedHeader(cells, alignedCells);
  const body = alignedCells.filter((cell) => header.every(({ top }) => cell.top < top));
  const { top: tableTop, bottom: breakY } = getBoundingBox(cells);
  const bodyTop = getBoundingBox(body).top;
  const lowerCells = new Set(
    body.map((cell) => ({
      ...cell,
      top: breakY - (bodyTop - cell.top),
      bottom: breakY - (bodyTop - cell.bottom),
    })),
  );
  const firstRow = [...lowerCells].filter(({ top }) => top === breakY);
  const otherBlanks = [...cells, ...lowerCells].filter(
    (cell) => !hasText(cell) && cell.top !== tableTop && cell.top !== breakY,
  );
  const titleCell = minBy(firstRow, 'left');
  const startsNewRow =
    !!titleCell && hasText(titleCell) && !startsInMidSentence(joinCellTexts([titleCell]));
  // A cell that spans the page break is blank after it, which says so only in a column without blanks.
  const mayContinueAsBlank = (cell: Cell): boolean => {
    const spansRows = cells.some(({ top }) => top < cell.top);
    return (
      (spansRows || !startsNewRow) &&
      !otherBlanks.some((blank) => getOverlap(blank, cell) > EDGE_TOLERANCE_POINTS)
    );
  };
  const upperCells = cells.map((cell) => {
    const cellBelow = firstRow.find(
      ({ left, right }) =>
        Math.abs(left - cell.left) + Math.abs(right - cell.right) < EDGE_TOLERANCE_POINTS,
    );
    if (!cellBelow || cell.bottom !== breakY || cell.top === tableTop || !hasText(cell))
      return cell;
    const isSameCell = hasText(cellBelow)
      ? continuesSentence(joinCellTexts([cell]), joinCellTexts([cellBelow]))
      : mayContinueAsBlank(cell);
    if (!isSameCell) return cell;
    lowerCells.delete(cellBelow);
    // The line before the break counts as full, so that the sentence stays one paragraph.
    const lines = cell.lines.map((line) => ({
      ...line,
      isFull: line.isFull || line === cell.lines.at(-1),
    }));
    return { ...cell, bottom: cellBelow.bottom, lines: [...lines, ...cellBelow.lines] };
  });
  return [...upperCells, ...lowerCells];
}

/** Null when `continuation`, at the top of the next page, is a table of its own. */
export function joinTableParts(cells: Cell[], continuation: Cell[]): JoinedTable | null {
  const top = maxBy(cells, (cell) => cell.top)?.top ?? 0;
  const bottom = minBy(cells, (cell) => cell.bottom)?.bottom ?? 0;
  // Only the first and the last page matter, so a long table is not sorted again for each page.
  const [innerCells, endCells] = partition(
    cells,
    (cell) => Math.min(top - cell.top, cell.bottom - bottom) > PAGE_HEIGHT_POINTS,
  );
  const repeatedText = joinCellTexts(findRepeatedHeader(endCells, continuation));
  const joinedCells = appendContinuation(endCells, continuation);
  if (joinedCells) return { cells: innerCells.concat(joinedCells), repeatedText };
  // Rows in other columns can be drawn only under a header of their own.
  const hasBoldHeader = listRows(continuation)[0]?.every(
    (cell) => cell.isHeader && !cell.hasInferredSide,
  );
  return repeatedText !== '' || hasBoldHeader ? null : UNCERTAIN_TABLE;
}
