import { Parser } from 'htmlparser2';

import { MAX_SHEET_CELL_COUNT } from './size-limits';

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const CELL_ADDRESS = /^([A-Z]+)(\d+)$/;
const CELL_TAG = /(?:^|:)c$/;
const CELL_VALUE_TAG = /(?:^|:)(?:v|is)$/;

/**
 * Throws a `RangeError` when the filled cells span more than the limit. The sheet's own
 * `dimension` is no guide: EMA's include a thousand columns that hold only formatting.
 */
export function checkSheetSize(sheetXml: string): void {
  let cellAddress = '';
  let rowCount = 0;
  let columnCount = 0;
  const onopentag = (tagName: string, attributes: Record<string, string>): void => {
    if (CELL_TAG.test(tagName)) cellAddress = attributes.r ?? '';
    if (!CELL_VALUE_TAG.test(tagName)) return;
    const [, columnLetters = '', rowNumber = 0] = CELL_ADDRESS.exec(cellAddress) ?? [];
    rowCount = Math.max(rowCount, Number(rowNumber));
    columnCount = Math.max(columnCount, parseColumnNumber(columnLetters));
    if (rowCount * columnCount > MAX_SHEET_CELL_COUNT) {
      throw new RangeError(
        `Cell ${cellAddress} extends a sheet to ${rowCount} rows by ${columnCount} columns, over the limit of ${MAX_SHEET_CELL_COUNT} cells`,
      );
    }
  };
  new Parser({ onopentag }, { xmlMode: true }).end(sheetXml);
}

function parseColumnNumber(letters: string): number {
  return [...letters].reduce(
    (number, letter) => number * ALPHABET.length + ALPHABET.indexOf(letter) + 1,
    0,
  );
}
