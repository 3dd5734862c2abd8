import partition from 'lodash/partition';
import { z } from 'zod';

import { calendarDateSchema, countDaysBetween, type CalendarDate } from '@/models/calendar-date';
import { RequestError } from '@/services/request-error';

const MISSING_FILE_STATUSES = [404, 410];
const MAX_RETRY_DELAY_DAYS = 64;

/** A document that could not be downloaded or read. */
export const failedDownloadSchema = z.object({
  url: z.string(),
  count: z.int(),
  lastDate: calendarDateSchema,
});
export type FailedDownload = z.infer<typeof failedDownloadSchema>;

export function isRateLimit(error: unknown): boolean {
  return error instanceof RequestError && error.failure === 'rateLimited';
}

export function isMissingFile(error: unknown): boolean {
  return (
    error instanceof RequestError && MISSING_FILE_STATUSES.includes(error.response?.status ?? 0)
  );
}

/** Whether the next request may fail too, as it would not after a missing, oversized or unreadable file. */
export function isHostFailure(error: unknown): boolean {
  return error instanceof RequestError && error.failure !== 'tooLarge' && !isMissingFile(error);
}

export function addFailedDownload(
  failures: FailedDownload[] | undefined,
  url: string,
  today: CalendarDate,
): FailedDownload[] {
  const [[previous], others] = partition(failures, { url });
  return [...others, { url, count: (previous?.count ?? 0) + 1, lastDate: today }];
}

/** The delay after a failure doubles each time, so that unreadable files leave the budget alone. */
export function isRetryDue(
  failures: FailedDownload[] | undefined,
  url: string,
  today: CalendarDate,
): boolean {
  const failure = failures?.find((candidate) => candidate.url === url);
  if (!failure) return true;
  const delayDays = Math.min(2 ** (failure.count - 1), MAX_RETRY_DELAY_DAYS);
  return countDaysBetween(failure.lastDate, today) >= delayDays;
}
