import { strFromU8, strToU8, zipSync } from 'fflate';
import isDate from 'lodash/isDate';
import { readSheet } from 'read-excel-file/node';

import { getUtcDate, parseCalendarDate, type CalendarDate } from '@/models/calendar-date';
import { describeError } from '@/models/error-description';
import { collapseWhitespace } from '@/models/text-folding';

import { cropSheet } from './crop-sheet';
import { MAX_UNZIPPED_WORKBOOK_BYTE_COUNT } from './size-limits';
import { unzipFiles } from './zip';

const DATE_FORMATS = ['DD/MM/YYYY', 'YYYY-MM-DD'];
const SHEET_PATH = /worksheets\/[^/]+\.xml$/;

/** The first sheet as trimmed text: an empty cell is '', and a date cell is `YYYY-MM-DD`. */
export async function readWorkbookText(
  bytes: Uint8Array,
  sourceTitle: string,
): Promise<string[][]> {
  try {
    const files = unzipFiles(bytes, MAX_UNZIPPED_WORKBOOK_BYTE_COUNT);
    for (const [filePath, content] of Object.entries(files)) {
      if (SHEET_PATH.test(filePath)) files[filePath] = strToU8(cropSheet(strFromU8(content)));
    }
    // The reader gets exactly the files that were checked, and does not inflate them again.
    const rows = await readSheet(Buffer.from(zipSync(files, { level: 0 })));
    return rows.map((cells) => cells.map(formatCell));
  } catch (error) {
    const problem =
      error instanceof RangeError ? 'too large' : 'an error page or a damaged workbook';
    throw new Error(`${sourceTitle} is ${problem}: ${describeError(error)}`);
  }
}

function formatCell(cell: unknown): string {
  return isDate(cell) ? getUtcDate(cell) : collapseWhitespace(String(cell ?? ''));
}

/** Returns null for an empty cell, and throws for any other text that is no date. */
export function parseDateCell(text: string): CalendarDate | null {
  if (text === '') return null;
  const date = parseCalendarDate(text, DATE_FORMATS);
  if (date === null) throw new Error(`"${text}" is not a date`);
  return date;
}
