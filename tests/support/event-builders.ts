import type { RecordEvent } from '@/models/events/event';
import { identifyEvents } from '@/models/events/event-identity';

export function buildEvent(kind, date, overrides: Partial<RecordEvent> = {}): RecordEvent {
  return {
    kind,
    date,
    detail: null,
    sourceId: 'drugs-fda',
    sourceUrl: 'https://example.org/event',
    ...overrides,
  };
}

/** `medicines` with their events sorted and identified, for `toMatchObject` against stored ones. */
export function addEventIds(medicines) {
  // Storage drops the fields that are undefined.
  return JSON.parse(JSON.stringify(identifyEvents(medicines, [], () => null)));
}
