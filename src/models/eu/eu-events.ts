import type { RecordEvent } from '../events/event';
import { sortEvents } from '../events/event-order';
import type { EuRecord } from './eu-record';

export function addEvents(record: EuRecord, events: RecordEvent[]): EuRecord {
  return { ...record, events: sortEvents([...record.events, ...events]) };
}

export function removeEvents(
  record: EuRecord,
  predicate: (event: RecordEvent) => boolean,
): EuRecord {
  return { ...record, events: record.events.filter((event) => !predicate(event)) };
}
