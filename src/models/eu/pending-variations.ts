import { countDaysBetween, type CalendarDate } from '../calendar-date';
import type { RecordEvent } from '../events/event';

/** After this many days, a decision on an opinion has almost certainly been missed. */
export const MAX_PENDING_DAYS = 180;

/** Whether `event` recommends a change to an authorisation on which the Commission is still to decide. */
export function isVariationPending<Event extends RecordEvent>(
  event: Event,
  today: CalendarDate,
): event is Event & { date: CalendarDate; estimatedDecisionDate: CalendarDate } {
  const { date, estimatedDecisionDate } = event;
  return Boolean(
    date && estimatedDecisionDate && countDaysBetween(date, today) <= MAX_PENDING_DAYS,
  );
}
