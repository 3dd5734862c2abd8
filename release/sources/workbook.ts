import isDate from 'lodash/isDate';
import { readSheet } from 'read-excel-file/node';

import { getUtcDate, parseCalendarDate, type CalendarDate } from '@/models/calendar-date';
import { describeError } from '@/models/error-description';
import { collapseWhitespace } from '@/models/text-folding';

const DATE_FORMATS = ['DD/MM/YYYY', 'YYYY-MM-DD'];

/** The first sheet as trimmed text: an empty cell is '', and a date cell is `YYYY-MM-DD`. */
export async function readWorkbookText(
  bytes: Uint8Array,
  sourceTitle: string,
): Promise<string[][]> {
  try {
    const rows = await readSheet(Buffer.from(bytes));
    return rows.map((cells) => cells.map(formatCell));
  } catch (error) {
    throw new Error(
      `${sourceTitle} is an error page or a damaged workbook: ${describeError(error)}`,
    );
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
