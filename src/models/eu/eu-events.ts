import sortBy from 'lodash/sortBy';

import type { EuEvent, EuRecord } from './eu-record';

/** Oldest first. An undated event goes last, unless it is an authorisation, which precedes the rest. */
export function addEvents(record: EuRecord, events: EuEvent[]): EuRecord {
  const getSortDate = (event: EuEvent): string | null =>
    event.date ?? (event.kind === 'authorised' ? (record.opinionDate ?? '') : null);
  return { ...record, events: sortBy([...record.events, ...events], getSortDate) };
}

export function removeEvents(record: EuRecord, predicate: (event: EuEvent) => boolean): EuRecord {
  return { ...record, events: record.events.filter((event) => !predicate(event)) };
}
