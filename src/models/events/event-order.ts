import max from 'lodash/max';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import type { RecordEvent } from './event';
import { EVENT_KINDS } from './event-kinds';

const BEFORE_ALL_DATES = '0000';
const AFTER_ALL_DATES = '9999';

/** Whether the event is known to be an opinion on the product's first application. */
export function isOpinionEvent({ kind }: RecordEvent): boolean {
  return EVENT_KINDS[kind].topic === 'opinion' && kind !== 'uncertainOpinion';
}

/**
 * Oldest first. An undated US approval comes first, and an undated EU authorisation follows its
 * opinion. The revocation of one of several licences follows that licence's events. Any other
 * undated event gives the present state, so it is last.
 */
export function sortEvents<Event extends RecordEvent>(events: Event[]): Event[] {
  const getSortDate = ({ kind, date, sortDate, applicationNumber }: Event): string => {
    if (date !== null) return date;
    if (sortDate) return sortDate;
    if (kind === 'approved') return BEFORE_ALL_DATES;
    if (kind === 'revoked' && hasUnrevokedApplication(events)) {
      const licenceEvents = events.filter((event) => event.applicationNumber === applicationNumber);
      return max(licenceEvents.map((event) => event.date)) ?? BEFORE_ALL_DATES;
    }
    if (kind !== 'authorised') return AFTER_ALL_DATES;
    return max(events.filter(isOpinionEvent).map((opinion) => opinion.date)) ?? BEFORE_ALL_DATES;
  };
  return sortBy(events, getSortDate, (event) => !isOpinionEvent(event), 'kind');
}

function hasUnrevokedApplication(events: RecordEvent[]): boolean {
  const countApplications = (kind: RecordEvent['kind']): number =>
    uniqBy(
      events.filter((event) => event.kind === kind),
      'applicationNumber',
    ).length;
  return countApplications('approved') > countApplications('revoked');
}
