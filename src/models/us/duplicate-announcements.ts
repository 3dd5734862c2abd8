import type { RecordEvent } from '../events/event';
import { sortEvents } from '../events/event-order';

/** A first approval counts once: as a dataset's approval, or else as its earliest announcement. */
export function markDuplicateAnnouncements(events: RecordEvent[]): RecordEvent[] {
  const firstAnnouncement = sortEvents(events).find(({ kind }) => kind === 'announced');
  const hasDatedApproval = events.some(({ kind, date }) => kind === 'approved' && date !== null);
  return events.map((event) =>
    event.kind === 'announced' && (hasDatedApproval || event !== firstAnnouncement)
      ? { ...event, isDuplicate: true }
      : event,
  );
}
