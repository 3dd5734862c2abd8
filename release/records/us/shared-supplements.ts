import type { RecordEvent } from '@/models/events/event';
import type { UsRecord } from '@/models/us/us-record';

/**
 * Keeps one counted event for each application and day. Where an announcement has named one brand
 * of a shared application, the supplement no longer counts for another.
 */
export function reassignSharedSupplements(records: UsRecord[]): UsRecord[] {
  const getKey = ({ applicationNumber, date }: RecordEvent): string =>
    `${applicationNumber} ${date}`;
  const announcedKeys = new Set(
    records
      .flatMap(({ events }) => events)
      .filter(({ kind }) => kind === 'newUseApproved' || kind === 'traditionalApproval')
      .map(getKey),
  );
  return records.map((record) => ({
    ...record,
    events: record.events.map((event) =>
      event.kind === 'efficacySupplement' && announcedKeys.has(getKey(event))
        ? { ...event, kind: 'sharedSupplement' }
        : event,
    ),
  }));
}
