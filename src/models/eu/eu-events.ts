import sortBy from 'lodash/sortBy';

import type { EuEvent, EuRecord } from './eu-record';

const OPINION_KINDS: EuEvent['kind'][] = ['positiveOpinion', 'negativeOpinion', 'opinion'];

export function isOpinionEvent(event: EuEvent): boolean {
  return OPINION_KINDS.includes(event.kind);
}

/** Oldest first. An undated authorisation follows the opinion, and any other undated event is last. */
export function addEvents(record: EuRecord, events: EuEvent[]): EuRecord {
  const sortedEvents = sortBy(
    [...record.events, ...events],
    (event) => event.date ?? (event.kind === 'authorised' ? (record.opinionDate ?? '') : null),
    (event) => !isOpinionEvent(event),
    (event) => event.kind,
  );
  return { ...record, events: sortedEvents };
}

export function removeEvents(record: EuRecord, predicate: (event: EuEvent) => boolean): EuRecord {
  return { ...record, events: record.events.filter((event) => !predicate(event)) };
}
