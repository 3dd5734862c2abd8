import uniq from 'lodash/uniq';

import { getYear, parseCalendarDate, type CalendarDate } from '@/models/calendar-date';

/** Spreadsheets append midnight to a date. */
const MIDNIGHT = /[ T](?:0?0:00(?::00)?|12:00(?::00)? AM)$/i;
const ORDINAL_SUFFIX = /(?<=\d)(?:st|nd|rd|th)\b/i;
const SEPARATORS = /[\s,./-]+/g;
const SINGLE_DIGIT = /\b\d\b/g;

/** Any year further from today is a typing error. */
const MAX_YEARS_AHEAD = 2;
const MAX_YEARS_AGO = 15;

const NUMERIC_FORMATS = ['DD MM YYYY', 'MM DD YYYY'];
const UNAMBIGUOUS_FORMATS = [
  'YYYY MM DD',
  'YYYYMMDD',
  'DD MMM YYYY',
  'DD MMMM YYYY',
  'MMM DD YYYY',
  'MMMM DD YYYY',
  'DD MMM YY',
];

/** Reads a date as a person or a spreadsheet writes it, and throws unless it has one meaning. */
export type ParseTypedDate = (text: string, columnName: string) => CalendarDate;

/** `fileDates` settle the order of day and month, if all of those that allow only one agree on it. */
export function createTypedDateParser(fileDates: string[], today: CalendarDate): ParseTypedDate {
  const provenFormats = uniq(
    uniq(fileDates).flatMap((text) => {
      const formats = NUMERIC_FORMATS.filter((format) => listDates(text, [format]).length > 0);
      return formats.length === 1 ? formats : [];
    }),
  );
  const numericFormats = provenFormats.length === 1 ? provenFormats : NUMERIC_FORMATS;

  return (text, columnName) => {
    const [date, otherDate] = listDates(text, [...UNAMBIGUOUS_FORMATS, ...numericFormats]);
    if (!date || otherDate) {
      const cause = date ? `could be ${date} or ${otherDate}` : 'is not a full date';
      throw new Error(`${columnName} "${text}" ${cause}; write it as YYYY-MM-DD`);
    }
    const yearsAhead = getYear(date) - getYear(today);
    if (yearsAhead > MAX_YEARS_AHEAD || yearsAhead < -MAX_YEARS_AGO) {
      throw new Error(`${columnName} "${text}" has an implausible year`);
    }
    return date;
  };
}

function listDates(text: string, formats: string[]): CalendarDate[] {
  const normalisedText = text
    .replace(MIDNIGHT, '')
    .replace(ORDINAL_SUFFIX, '')
    .replace(/\bSept\b/i, 'Sep')
    .replace(SEPARATORS, ' ')
    .replace(SINGLE_DIGIT, '0$&');
  return uniq(formats.flatMap((format) => parseCalendarDate(normalisedText, format) ?? []));
}
