import type { CalendarDate } from '@/models/calendar-date';
import { addEvents, removeEvents } from '@/models/eu/eu-events';
import type { EuRecord } from '@/models/eu/eu-record';
import { isOpinionStatus } from '@/models/eu/eu-status';
import { isOpinionEvent } from '@/models/events/event-order';

/** The days of the EMA tables behind the previous release and this one. */
export interface TableDates {
  previousDate: CalendarDate;
  currentDate: CalendarDate;
}

/** A status that the table does not date is bounded by the two tables between which it appeared. */
export function boundUndatedStatus(
  record: EuRecord,
  previous: EuRecord,
  tableDates: TableDates,
): EuRecord {
  const event = record.events.find(({ kind, date }) => kind === record.status && date === null);
  if (!event || event.kind === 'authorised' || isOpinionEvent(event)) return record;
  // The Register, and not the table, made the previous record authorised.
  if (isOpinionStatus(record.status) && previous.status === 'authorised') return record;

  const { date, earliestDate } =
    previous.status === record.status
      ? (previous.events.findLast(({ kind }) => kind === event.kind) ?? event)
      : { date: tableDates.currentDate, earliestDate: tableDates.previousDate };
  if (!earliestDate) return record;
  return addEvents(
    removeEvents(record, (other) => other === event),
    [{ ...event, date, earliestDate }],
  );
}

/** The table forgets a re-examination once it is decided, and a suspension once the authorisation ends. */
export function carryOverPastStatuses(record: EuRecord, previous: EuRecord): EuRecord {
  const pastEvents = previous.events.filter(
    ({ kind, date }) =>
      date !== null &&
      kind !== record.status &&
      (kind === 'reexamination' || (kind === 'suspended' && record.status !== 'authorised')),
  );
  return addEvents(
    record,
    pastEvents.map((event) => ({ ...event, sourceUrl: record.sourceUrl })),
  );
}
