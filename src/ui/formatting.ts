import truncate from 'lodash/truncate';
import moment from 'moment';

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

/** "4 of 2,321 records", or "2,321 records" when all match. Undefined until both counts are known. */
export function formatMatchCount(
  matchCount: number | undefined,
  totalCount: number | undefined,
  noun: string,
): string | undefined {
  if (matchCount === undefined || totalCount === undefined) return undefined;
  const total = `${formatNumber(totalCount)} ${noun}`;
  return matchCount === totalCount ? total : `${formatNumber(matchCount)} of ${total}`;
}
