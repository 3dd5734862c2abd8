import { countDaysBetween, parseCalendarDate, type CalendarDate } from '@/models/calendar-date';

export const MONTH =
  '(?:Jan(?:uary)?|Feb(?:ruary)?|Mar(?:ch)?|Apr(?:il)?|May|June?|July?|Aug(?:ust)?|Sep(?:t|tember)?|Oct(?:ober)?|Nov(?:ember)?|Dec(?:ember)?)';
const DAY = '\\d{1,2}(?: ?(?:st|nd|rd|th)\\b)?';
/** A footnote's number may touch the year. */
export const FULL_DATE = `\\b(?:${MONTH}\\.? ${DAY}(?:, ?| | of )|${DAY}(?: of)?[ -]${MONTH}\\.?,?[ -])20\\d\\d(?!\\d{3})`;
/** A day with or without its year. */
export const DATE = `(?:${FULL_DATE}|\\b${MONTH}\\.? ${DAY}(?![\\w…]|[-–/]\\d|,? \\d))`;

/** Further ahead, a day without a year may as well be one of the quarter that is being reported. */
const MAX_YEARLESS_DAYS_AHEAD = 240;

/** Parses a match of `FULL_DATE`. Null for a day that does not exist. */
export function parseFilingDate(text: string): CalendarDate | null {
  const [day, year] = text.match(/\d+/g) ?? [];
  const month = new RegExp(MONTH, 'i').exec(text)?.[0].slice(0, 3);
  return parseCalendarDate(`${Number(day)} ${month} ${year}`, 'D MMM YYYY');
}

/** Parses a match of `DATE`. A missing year is the one that puts the day near `filedDate`. */
export function resolveFilingDate(text: string, filedDate: CalendarDate): CalendarDate | null {
  if (/\d{4}/.test(text)) return parseFilingDate(text);
  const filedYear = Number(filedDate.slice(0, 4));
  const dates = [1, 0, -1].flatMap(
    (offset) => parseFilingDate(`${text} ${filedYear + offset}`) ?? [],
  );
  return dates.find((date) => countDaysBetween(filedDate, date) <= MAX_YEARLESS_DAYS_AHEAD) ?? null;
}
