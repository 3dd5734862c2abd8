import minBy from 'lodash/minBy';

import { countDaysBetween, type CalendarDate } from '../calendar-date';
import type { RecordEvent } from '../events/event';
import { APPROVAL_TOPIC, EVENT_KINDS } from '../events/event-kinds';
import { areUsesDistinct } from './use-names';

/** FDA's announcement of an approval and its date in a dataset are usually at most this far apart. */
export const ANNOUNCEMENT_TOLERANCE_DAYS = 7;
/** Within a month of a first approval, a late report is far likelier than a second use. */
const MAX_APPROVAL_DELAY_DAYS = 30;
/** The novel list holds only first approvals, so a greater gap means another application. */
const MAX_NOVEL_LIST_GAP_DAYS = 90;
/** From a Friday to the Tuesday after a holiday. */
const MAX_SUPPLEMENT_DELAY_DAYS = 4;
/** Drugs@FDA dates some decisions a day after their announcement. */
const MAX_SUPPLEMENT_LEAD_DAYS = 1;

export type DatedEvent = RecordEvent & { date: CalendarDate };

/** `event` comes from a dataset, or else is the first of `announcements`. */
export interface Decision {
  event: DatedEvent;
  announcements: DatedEvent[];
}

export function isOriginalApproval({ kind }: RecordEvent): boolean {
  return EVENT_KINDS[kind].topic === APPROVAL_TOPIC;
}

/** Those of `decisions` that `announcement` reports: the nearest day's, one for each application. */
export function matchDecisions(announcement: DatedEvent, decisions: Decision[]): Decision[] {
  const candidates = decisions.filter((decision) => canReport(announcement, decision));
  const nearest = minBy(candidates, ({ event }) =>
    Math.abs(countDaysBetween(event.date, announcement.date)),
  );
  return candidates.filter(({ event }) => event.date === nearest?.event.date);
}

function canReport(announcement: DatedEvent, { event, announcements }: Decision): boolean {
  const delayDays = countDaysBetween(event.date, announcement.date);
  const isDelayWithin = (maxLeadDays: number, maxDelayDays: number): boolean =>
    delayDays >= -maxLeadDays && delayDays <= maxDelayDays;

  if (announcement.sourceId === 'novel-approvals') {
    return isOriginalApproval(event) && Math.abs(delayDays) <= MAX_NOVEL_LIST_GAP_DAYS;
  }
  if (delayDays === 0) return true;
  if (announcements.some((other) => stateDifferentDays(announcement, other))) return false;

  const hasOtherUse = announcements.some((other) => areUsesDistinct(announcement.use, other.use));
  if (!isOriginalApproval(event)) {
    return !hasOtherUse && isDelayWithin(MAX_SUPPLEMENT_LEAD_DAYS, MAX_SUPPLEMENT_DELAY_DAYS);
  }
  return isDelayWithin(
    ANNOUNCEMENT_TOLERANCE_DAYS,
    hasOtherUse ? ANNOUNCEMENT_TOLERANCE_DAYS : MAX_APPROVAL_DELAY_DAYS,
  );
}

/** A notification has the day of the decision, where a feed has the day of publication. */
function stateDifferentDays(first: DatedEvent, second: DatedEvent): boolean {
  return (
    [first, second].every(({ sourceId }) => sourceId === 'oncology-notifications') &&
    first.date !== second.date
  );
}
