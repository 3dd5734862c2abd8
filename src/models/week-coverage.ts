import { getUtcDate, type CalendarDate } from './calendar-date';
import { getSourceState, type SourceReport } from './data-source';
import { DAYS_PER_WEEK, getRecentRange } from './date-range';

/** `checkedAt` is when the phone itself last confirmed the region against its provider. */
export function coversThisWeek(
  report: SourceReport,
  checkedAt: string | undefined,
  today: CalendarDate,
): boolean {
  const { startDate } = getRecentRange(today, DAYS_PER_WEEK);
  const knownDates = [report.dataDate, checkedAt ? getUtcDate(new Date(checkedAt)) : null];
  return (
    getSourceState(report, today) === 'current' &&
    knownDates.some((date) => date !== null && date >= startDate)
  );
}
