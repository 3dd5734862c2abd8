import omit from 'lodash/omit';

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
  const omitReportedDates = (record) =>
    record && { ...record, events: record.events.map((event) => omit(event, 'reportedDate')) };
  return identifyEvents(medicines, [], () => null).map(({ us, eu, ...medicine }) => ({
    ...medicine,
    us: omitReportedDates(us),
    eu: omitReportedDates(eu),
  }));
}
