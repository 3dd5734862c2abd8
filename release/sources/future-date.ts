import { addDays, type CalendarDate } from '@/models/calendar-date';

/** A provider's or the publisher's day can be one ahead of the builder's. */
export function isFutureDate(date: CalendarDate, today: CalendarDate): boolean {
  return date > today && date > addDays(today, 1);
}
