import truncate from 'lodash/truncate';
import moment from 'moment';

import { formatDate, formatDayAndMonth, getYear, type CalendarDate } from '@/models/calendar-date';

const BYTES_PER_MEGABYTE = 1_000_000;
// A recall's product description can run to pages of catalogue numbers.
const MAX_TITLE_LENGTH = 160;

export function formatNumber(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatMegabytes(byteCount: number): string {
  return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(1)} MB`;
}

/** In the phone's time zone: "today at 08:12" or "6 Jan 2027 at 08:12". */
export function formatTimestamp(timestamp: string): string {
  const instant = moment(timestamp);
  return instant.format(
    instant.isSame(moment(), 'day') ? '[today at] HH:mm' : 'D MMM YYYY [at] HH:mm',
  );
}

/** "08:12" on the same day, and "6 Jan 2027" afterwards. */
export function formatShortTimestamp(timestamp: string, today: CalendarDate): string {
  const instant = moment(timestamp);
  return instant.format(instant.isSame(today, 'day') ? 'HH:mm' : 'D MMM YYYY');
}

/** "11 Jan" in the year of `today`, and "11 Jan 2026" in any other. */
export function formatShortDate(date: CalendarDate, today: CalendarDate): string {
  return getYear(date) === getYear(today) ? formatDayAndMonth(date) : formatDate(date);
}

export function shortenTitle(title: string): string {
  return truncate(title, { length: MAX_TITLE_LENGTH, separator: ' ', omission: '…' });
}

/** Joins the parts that are present. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function joinLines(...lines: (string | false | null | undefined)[]): string {
  return lines.filter(Boolean).join('\n');
}

/** "4 of 2,321", or "2,321 records" when all match. Undefined until both counts are known. */
export function formatMatchCount(
  matchCount: number | undefined,
  totalCount: number | undefined,
  noun: string,
): string | undefined {
  if (matchCount === undefined || totalCount === undefined) return undefined;
  const total = formatNumber(totalCount);
  return matchCount === totalCount ? `${total} ${noun}` : `${formatNumber(matchCount)} of ${total}`;
}
