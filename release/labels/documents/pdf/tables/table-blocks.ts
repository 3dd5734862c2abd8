import min from 'lodash/min';
import sortedIndex from 'lodash/sortedIndex';
import takeRightWhile from 'lodash/takeRightWhile';

import type { DosingBlock } from '@/models/label/dosing';

import { buildTableRows, type PlacedCell } from '../../table-rows';
import { clusterCoordinates } from '../grouping';
import type { Region } from '../page-parts';
import { getBoundingBox, getWidth } from '../page/boxes';
import { unwrapLines } from '../paragraphs';
import { NOTE_MARK } from '../note-marks';
import { startsFootnote } from '../prose';
import { CAPTION_NUMBER } from '../text-line';
import { joinCellTexts, listRows } from './continued-tables';
import type { Cell } from './table-cells';

const SAME_EDGE_POINTS = 3;
const MAX_BORDER_OFFSET_POINTS = 18;

/** Only an edge at which a cell starts counts, so that empty rows and columns go. */
function placeCells(cells: Cell[]): PlacedCell[] {
  // An uneven border must not open a column, which would put a value under two headers.
  const narrowestWidth = min(cells.map(getWidth)) ?? 0;
  const columnTolerance = Math.min(MAX_BORDER_OFFSET_POINTS, narrowestWidth / 2);
  const columnStarts = clusterCoordinates(
    cells.map(({ left }) => left),
    columnTolerance,
  );
  const rowStarts = clusterCoordinates(
    cells.map(({ top }) => -top),
    SAME_EDGE_POINTS,
  );
  const getColumnIndex = (x: number): number => sortedIndex(columnStarts, x - columnTolerance);
  const getRowIndex = (y: number): number => sortedIndex(rowStarts, -y - SAME_EDGE_POINTS);
  return cells.map(({ lines, isHeader, isUnruled, left, right, top, bottom }) => ({
    text: unwrapLines(lines),
    isHeader,
    isUnruled,
    rowIndex: getRowIndex(top),
    columnIndex: getColumnIndex(left),
    rowSpan: getRowIndex(bottom) - getRowIndex(top),
    columnSpan: getColumnIndex(right) - getColumnIndex(left),
  }));
}

/** The last one-cell rows, from the first that starts like a footnote. */
function findFootnoteCells(rows: Cell[][]): Cell[] {
  const tableWidth = getWidth(getBoundingBox(rows.flat()));
  const lastCells = takeRightWhile(
    rows,
    (row) => row.length === 1 && getWidth(getBoundingBox(row)) > tableWidth - SAME_EDGE_POINTS,
  ).flat();
  const startIndex = lastCells.findIndex((cell) => startsFootnote(joinCellTexts([cell])));
  return startIndex === -1 ? [] : lastCells.slice(startIndex);
}

function readFootnotes({ lines }: Cell): string {
  return unwrapLines(
    lines.map((line) => (NOTE_MARK.test(line.text) ? { ...line, separator: 'gap' } : line)),
  );
}

/** A table with the footnotes inside its frame, or the link that stands for `region`. */
export function buildRegionBlocks(
  { cells, isFigure, pageIndex }: Region,
  outerCaption: string | null,
): DosingBlock[] {
  const page = pageIndex + 1;
  const cellRows = listRows(cells ?? []);
  const firstRow = cellRows[0] ?? [];
  const hasCaptionRow =
    outerCaption === null && firstRow.length === 1 && CAPTION_NUMBER.test(joinCellTexts(firstRow));
  const caption = hasCaptionRow ? joinCellTexts(firstRow) : outerCaption;
  const footnoteCells = findFootnoteCells(cellRows);
  const bodyCells = cellRows
    .slice(hasCaptionRow ? 1 : 0)
    .flat()
    .filter((cell) => !footnoteCells.includes(cell));
  const rows = buildTableRows(placeCells(bodyCells));
  if (!rows) return [{ kind: 'omittedTable', caption, page, ...(isFigure && { isFigure }) }];
  return [
    { kind: 'table', caption, page, rows },
    ...footnoteCells.map((cell): DosingBlock => ({
      kind: 'text',
      text: readFootnotes(cell),
      role: 'footnote',
    })),
  ];
}
