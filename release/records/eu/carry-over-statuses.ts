import findLastIndex from 'lodash/findLastIndex';

import { formatDate, type CalendarDate } from '@/models/calendar-date';
import { addEvents, removeEvents } from '@/models/eu/eu-events';
import type { EuRecord } from '@/models/eu/eu-record';
import { isOpinionStatus } from '@/models/eu/eu-status';
import type { RecordEvent } from '@/models/events/event';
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

/** The table forgets a re-examination once it is decided, and a suspension once it is over. */
export function carryOverPastStatuses(
  record: EuRecord,
  previous: EuRecord,
  tableDates: TableDates,
): EuRecord {
  const reexaminations = previous.events.filter(
    ({ kind, date }) => kind === 'reexamination' && kind !== record.status && date !== null,
  );
  const suspensionEvents =
    previous.status === 'suspended' && record.status === 'authorised'
      ? endSuspension(previous, tableDates)
      : listPastSuspensionEvents(record, previous);
  return addEvents(
    record,
    [...reexaminations, ...suspensionEvents].map((event) => ({
      ...event,
      sourceUrl: record.sourceUrl,
    })),
  );
}

function isSuspensionEvent({ kind }: RecordEvent): boolean {
  return kind === 'suspended' || kind === 'suspensionEnded';
}

/** The table gives neither a day nor a reason, so the events state only what it listed. */
function endSuspension(
  previous: EuRecord,
  { previousDate, currentDate }: TableDates,
): RecordEvent[] {
  const detail = `EMA’s table of ${formatDate(previousDate)} listed it as suspended`;
  return [
    ...previous.events
      .filter(isSuspensionEvent)
      .map((event) => (getSortDate(event) ? event : { ...event, sortDate: previousDate, detail })),
    {
      kind: 'suspensionEnded',
      earliestDate: previousDate,
      date: currentDate,
      detail: null,
      sourceId: 'ema-medicines',
      sourceUrl: previous.sourceUrl,
    },
  ];
}

/** A present suspension replaces the events from its date on, which it repeats or contradicts. */
function listPastSuspensionEvents(record: EuRecord, previous: EuRecord): RecordEvent[] {
  const events = previous.events.filter((event) => isSuspensionEvent(event) && getSortDate(event));
  if (record.status !== 'suspended') return events;
  const startDate = record.events.find(({ kind }) => kind === 'suspended')?.date;
  const lastEndIndex = findLastIndex(
    events,
    ({ kind, date }) => kind === 'suspensionEnded' && (!startDate || !date || date < startDate),
  );
  return events.slice(0, lastEndIndex + 1);
}

function getSortDate({ date, sortDate }: RecordEvent): CalendarDate | null {
  return date ?? sortDate ?? null;
}
