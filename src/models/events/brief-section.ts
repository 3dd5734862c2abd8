import type { DateRange } from '../date-range';
import type { RecordEvent } from './event';
import { EVENT_KINDS, type BriefSection } from './event-kinds';

/**
 * The section for an event whose `date` is in `week`. An event without an exact day counts in that
 * week only when both of its bounds lie there.
 */
export function getBriefSection(event: RecordEvent, week: DateRange): BriefSection | null {
  const { section } = EVENT_KINDS[event.kind];
  if (section === null || event.isDuplicate) return null;
  const earliestDate =
    event.earliestDate ?? (event.kind === 'firstSeenInRegister' ? null : event.date);
  const isInWeek = earliestDate !== null && earliestDate >= week.startDate;
  return isInWeek ? section : 'newlyConfirmed';
}
