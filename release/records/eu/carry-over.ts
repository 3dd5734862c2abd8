import { countDaysBetween } from '@/models/calendar-date';
import { MIN_DAYS_BETWEEN_OPINIONS } from '@/models/eu/decision-window';
import { addEvents, removeEvents } from '@/models/eu/eu-events';
import type { EuRecord } from '@/models/eu/eu-record';
import { isOpinionStatus } from '@/models/eu/eu-status';
import { markFirstSeen, setAuthorisationDate } from '@/models/eu/register-check';
import type { RecordEvent } from '@/models/events/event';
import { isOpinionEvent } from '@/models/events/event-order';

import { boundUndatedStatus, carryOverPastStatuses, type TableDates } from './carry-over-statuses';
import { applySwitch } from './register-page';

const DECISION_KINDS: RecordEvent['kind'][] = ['authorised', 'refused'];

/** EMA's table holds only the present, so history comes from the previous release's record. */
export function carryOverHistory(
  record: EuRecord,
  previous: EuRecord,
  tableDates: TableDates,
): EuRecord {
  const withOpinions = carryOverEarlierOpinions(carryOverOutcome(record, previous), previous);
  const withStatuses = carryOverPastStatuses(
    boundUndatedStatus(withOpinions, previous, tableDates),
    previous,
    tableDates,
  );
  const withAuthorisation = carryOverRegisterAuthorisation(withStatuses, previous);
  return {
    ...carryOverTypeChanges(withAuthorisation, previous, tableDates),
    euNumber: previous.euNumber,
  };
}

/** The table clears an opinion's outcome once the Commission has decided. */
function carryOverOutcome(record: EuRecord, previous: EuRecord): EuRecord {
  const knownOpinion = previous.events.find(
    (event) =>
      isOpinionEvent(event) && event.kind !== 'opinion' && event.date === record.opinionDate,
  );
  if (!knownOpinion || isOpinionStatus(record.status)) return record;
  return addEvents(removeEvents(record, isOpinionEvent), [relinkEvent(knownOpinion, record)]);
}

/** A new opinion overwrites the date of the earlier one, and so does a correction. */
function carryOverEarlierOpinions(record: EuRecord, previous: EuRecord): EuRecord {
  const { opinionDate, authorisationDate } = record;
  const earlierOpinions = previous.events.filter(isOpinionEvent).filter(({ date }) => {
    if (date === null) return false;
    if (opinionDate === null) return authorisationDate !== null && date < authorisationDate;
    const isCorrection =
      countDaysBetween(date, opinionDate) < MIN_DAYS_BETWEEN_OPINIONS ||
      (date === previous.opinionDate && isDecidedInTable(previous));
    return !isCorrection;
  });
  // An opinion that an earlier table listed is not made uncertain by a slow decision.
  const isExplained = ({ kind, date }: RecordEvent): boolean =>
    kind === 'uncertainOpinion' && earlierOpinions.some((opinion) => opinion.date === date);
  return addEvents(
    removeEvents(record, isExplained),
    earlierOpinions.map((opinion) => relinkEvent(opinion, record)),
  );
}

function isDecidedInTable(record: EuRecord): boolean {
  return record.events.some(
    ({ sourceId, kind }) => sourceId === 'ema-medicines' && DECISION_KINDS.includes(kind),
  );
}

/** EMA changes the addresses of its pages. */
function relinkEvent(event: RecordEvent, record: EuRecord): RecordEvent {
  return event.sourceId === 'ema-medicines' ? { ...event, sourceUrl: record.sourceUrl } : event;
}

/** What the Register showed to be authorised stays so, even if it is later listed under a new name. */
function carryOverRegisterAuthorisation(record: EuRecord, previous: EuRecord): EuRecord {
  const isUndated =
    record.status === 'authorised'
      ? record.authorisationDate === null
      : isOpinionStatus(record.status);
  if (!isUndated) return record;
  const { date, earliestDate } =
    previous.events.find(({ kind }) => kind === 'firstSeenInRegister') ?? {};
  if (date) return markFirstSeen(record, { date, earliestDate });
  const pageEvent = previous.events.find(
    (event) => event.kind === 'authorised' && isFromRegisterPage(event),
  );
  return pageEvent?.date
    ? setAuthorisationDate(record, pageEvent.date, pageEvent.sourceUrl)
    : record;
}

function isFromRegisterPage(event: RecordEvent): boolean {
  return event.sourceId === 'union-register-pages';
}

function carryOverTypeChanges(
  record: EuRecord,
  previous: EuRecord,
  tableDates: TableDates,
): EuRecord {
  const changes = previous.events.filter((event) => event.kind === 'typeChange');
  const datedSwitch = changes.find(isFromRegisterPage);
  if (datedSwitch?.date) return applySwitch(record, datedSwitch.date, datedSwitch.sourceUrl);
  // A flag that returns to its former value was an error in the table.
  const unrevertedChanges = changes.filter(
    (change) => change.fromType !== record.authorisationType,
  );
  const isReverted = unrevertedChanges.length < changes.length;
  return addEvents(record, [
    ...unrevertedChanges.map((change) => relinkEvent(change, record)),
    ...(isReverted ? [] : findFlagChange(record, previous, tableDates)),
  ]);
}

function findFlagChange(
  record: EuRecord,
  previous: EuRecord,
  tableDates: TableDates,
): RecordEvent[] {
  const fromType = previous.authorisationType;
  const toType = record.authorisationType;
  if (fromType === null || toType === null || toType === fromType) return [];
  // A standard authorisation never changes type: a flag that appears late was missing before.
  if (fromType === 'standard') return [];
  return [
    {
      kind: 'typeChange',
      fromType,
      toType,
      earliestDate: tableDates.previousDate,
      date: tableDates.currentDate,
      detail: null,
      sourceId: 'ema-medicines',
      sourceUrl: record.sourceUrl,
    },
  ];
}
