import { addDays, type CalendarDate } from './calendar-date';

export const DAYS_PER_WEEK = 7;

/** Both ends are inclusive. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

/** The last `dayCount` days. It ends tomorrow, since a regulator's day can be ahead of the phone's. */
export function getRecentRange(today: CalendarDate, dayCount: number): DateRange {
  return { startDate: addDays(today, 1 - dayCount), endDate: addDays(today, 1) };
}
