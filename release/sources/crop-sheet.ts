import { Parser } from 'htmlparser2';

import { MAX_SHEET_CELL_COUNT, MAX_SHEET_COLUMN_COUNT } from './size-limits';

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const CELL_ADDRESS = /^([A-Z]+)(\d+)$/;
const CELL_TAG = /(?:^|:)c$/;
const CELL_VALUE_TAG = /(?:^|:)(?:v|is)$/;

/**
 * Removes the cells past the column limit, since the reader pads every row to the widest one: a row
 * of EMA's critical list repeats its values up to column XEY. Throws a `RangeError` when the
 * remaining values span more cells than the limit.
 */
export function cropSheet(sheetXml: string): string {
  const keptSegments: string[] = [];
  let segmentStart = 0;
  let cell = parseCellAddress('');
  let cellStart = 0;
  let columnCount = 0;

  function onopentag(tagName: string, attributes: Record<string, string>): void {
    if (CELL_TAG.test(tagName)) {
      cell = parseCellAddress(attributes.r ?? '');
      cellStart = parser.startIndex;
    } else if (CELL_VALUE_TAG.test(tagName) && cell.columnNumber <= MAX_SHEET_COLUMN_COUNT) {
      columnCount = Math.max(columnCount, cell.columnNumber);
      checkCellCount(cell.rowNumber, columnCount);
    }
  }

  function onclosetag(tagName: string): void {
    if (!CELL_TAG.test(tagName) || cell.columnNumber <= MAX_SHEET_COLUMN_COUNT) return;
    keptSegments.push(sheetXml.slice(segmentStart, cellStart));
    segmentStart = parser.endIndex + 1;
  }

  const parser = new Parser({ onopentag, onclosetag }, { xmlMode: true });
  parser.end(sheetXml);
  return keptSegments.join('') + sheetXml.slice(segmentStart);
}

function parseCellAddress(address: string): { rowNumber: number; columnNumber: number } {
  const [, letters = '', digits = ''] = CELL_ADDRESS.exec(address) ?? [];
  return {
    rowNumber: Number(digits),
    columnNumber: [...letters].reduce(
      (number, letter) => number * ALPHABET.length + ALPHABET.indexOf(letter) + 1,
      0,
    ),
  };
}

function checkCellCount(rowCount: number, columnCount: number): void {
  if (rowCount * columnCount <= MAX_SHEET_CELL_COUNT) return;
  throw new RangeError(
    `A sheet of ${rowCount} rows by ${columnCount} columns is over the limit of ${MAX_SHEET_CELL_COUNT} cells`,
  );
}
