import moment from 'moment';
import { z } from 'zod';

const ISO_FORMAT = 'YYYY-MM-DD';
const MILLISECONDS_PER_DAY = 86_400_000;

/** A regulatory date is a `YYYY-MM-DD` day, identical in every time zone. It sorts as a string. */
export const calendarDateSchema = z.iso.date();
export type CalendarDate = z.infer<typeof calendarDateSchema>;

/** Returns null unless `text` matches one of the moment `formats` exactly. */
export function parseCalendarDate(text: string, formats: string | string[]): CalendarDate | null {
  const parsed = moment.utc(text.trim(), formats, true);
  return parsed.isValid() ? parsed.format(ISO_FORMAT) : null;
}

/** The day that the device's own clock shows at `instant`. */
export function getLocalDate(instant: Date): CalendarDate {
  return moment(instant).format(ISO_FORMAT);
}

export function getUtcDate(instant: Date): CalendarDate {
  return moment.utc(instant).format(ISO_FORMAT);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return createMoment(date).add(dayCount, 'days').format(ISO_FORMAT);
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
}

export function formatDate(date: CalendarDate): string {
  return createMoment(date).format('D MMM YYYY');
}

export function formatDayAndMonth(date: CalendarDate): string {
  return createMoment(date).format('D MMM');
}

export function formatMonth(date: CalendarDate): string {
  return createMoment(date).format('MMMM YYYY');
}

export function getYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

/** `Date.parse` reads an ISO date as UTC, many times faster than moment's own parser. */
function createMoment(date: CalendarDate): moment.Moment {
  return moment.utc(Date.parse(date));
}
