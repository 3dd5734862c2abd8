import { parseCalendarDate, type CalendarDate } from '@/models/calendar-date';

export const MONTH =
  '(?:Jan(?:uary)?|Feb(?:ruary)?|Mar(?:ch)?|Apr(?:il)?|May|June?|July?|Aug(?:ust)?|Sep(?:t|tember)?|Oct(?:ober)?|Nov(?:ember)?|Dec(?:ember)?)';
const DAY = '\\d{1,2}(?: ?(?:st|nd|rd|th))?';
export const FULL_DATE = `\\b(?:${MONTH}\\.? ${DAY}(?:, ?| )|${DAY} ${MONTH},? )20\\d\\d(?!\\d)`;

/** Parses a match of `FULL_DATE`. Null for a day that does not exist. */
export function parseFilingDate(text: string): CalendarDate | null {
  const [day, year] = text.match(/\d+/g) ?? [];
  const month = new RegExp(MONTH, 'i').exec(text)?.[0].slice(0, 3);
  return parseCalendarDate(`${Number(day)} ${month} ${year}`, 'D MMM YYYY');
}
