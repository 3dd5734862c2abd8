import { addDays, countDaysBetween, type CalendarDate } from '../calendar-date';
import { DAYS_PER_WEEK, getRecentRange, type DateRange } from '../date-range';

/** Seven days that end on today's weekday. */
export interface Week extends DateRange {
  /** The number of weeks before the current one. */
  offset: number;
}

export function getWeek(today: CalendarDate, offset = 0): Week {
  const endDate = addDays(today, -offset * DAYS_PER_WEEK);
  return { offset, startDate: addDays(endDate, 1 - DAYS_PER_WEEK), endDate };
}

/** A future `date` gives the current week. */
export function findWeek(today: CalendarDate, date: CalendarDate): Week {
  return getWeek(today, Math.max(0, Math.floor(countDaysBetween(date, today) / DAYS_PER_WEEK)));
}

/** The days whose events belong to `week`. The current week is the lists' "last 7 days". */
export function getEventRange({ offset, startDate, endDate }: Week): DateRange {
  return offset === 0 ? getRecentRange(endDate, DAYS_PER_WEEK) : { startDate, endDate };
}
