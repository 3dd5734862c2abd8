import uniq from 'lodash/uniq';

import { parseCalendarDate, type CalendarDate } from '@/models/calendar-date';

/** Spreadsheets append midnight to a date. */
const MIDNIGHT = /[ T](?:0?0:00(?::00)?|12:00(?::00)? AM)$/i;
const ORDINAL_SUFFIX = /(?<=\d)(?:st|nd|rd|th)\b/i;
const SEPARATORS = /[\s,./-]+/g;
const SINGLE_DIGIT = /\b\d\b/g;

const FORMATS = [
  'YYYY MM DD',
  'YYYYMMDD',
  'DD MM YYYY',
  'MM DD YYYY',
  'DD MMM YYYY',
  'DD MMMM YYYY',
  'MMM DD YYYY',
  'MMMM DD YYYY',
  'DD MMM YY',
];

/** Reads a date as a person or a spreadsheet writes it, and throws unless it has one meaning. */
export function parseTypedDate(text: string, columnName: string): CalendarDate {
  const normalisedText = text
    .replace(MIDNIGHT, '')
    .replace(ORDINAL_SUFFIX, '')
    .replace(/\bSept\b/i, 'Sep')
    .replace(SEPARATORS, ' ')
    .replace(SINGLE_DIGIT, '0$&');
  const [date, otherDate] = uniq(
    FORMATS.flatMap((format) => parseCalendarDate(normalisedText, format) ?? []),
  );
  if (!date) throw new Error(`${columnName} "${text}" is not a full date; write it as YYYY-MM-DD`);
  if (otherDate)
    throw new Error(
      `${columnName} "${text}" could be ${date} or ${otherDate}; write it as YYYY-MM-DD`,
    );
  return date;
}
