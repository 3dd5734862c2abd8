import type { CalendarDate } from '../calendar-date';
import { addEvents } from './eu-events';
import type { EuEvent, EuRecord } from './eu-record';
import { isOpinionStatus } from './eu-status';
import { markFirstSeen } from './register-check';
import { applySwitch, dateAuthorisation } from './register-page';

/** The days of the EMA tables behind the previous release and this one. */
export interface TableDates {
  previousDate: CalendarDate;
  currentDate: CalendarDate;
}

const OPINION_KINDS: EuEvent['kind'][] = ['positiveOpinion', 'negativeOpinion', 'opinion'];

/** EMA's table holds only the present, so history comes from the previous release's record. */
export function carryOverHistory(
  record: EuRecord,
  previous: EuRecord,
  tableDates: TableDates,
): EuRecord {
  const recordWithDates = carryOverRegisterAuthorisation(
    carryOverOpinions(record, previous),
    previous,
  );
  return carryOverTypeChanges(recordWithDates, previous, tableDates);
}

/** A new opinion overwrites the date of the earlier one, and a decision clears the outcome. */
function carryOverOpinions(record: EuRecord, previous: EuRecord): EuRecord {
  const { opinionDate } = record;
  if (opinionDate === null) return record;
  const opinions = previous.events.filter((event) => OPINION_KINDS.includes(event.kind));
  const earlierOpinions = opinions.filter(
    (opinion) =>
      opinion.date !== null && opinion.date < opinionDate && !isCorrected(opinion, previous),
  );
  const sameDayOpinion = opinions.find((opinion) => opinion.date === opinionDate);
  const keepsKnownOutcome =
    sameDayOpinion && sameDayOpinion.kind !== 'opinion' && !isOpinionStatus(record.status);
  const events = record.events.map((event) =>
    keepsKnownOutcome && OPINION_KINDS.includes(event.kind)
      ? relinkEvent(sameDayOpinion, record)
      : event,
  );
  return addEvents(
    { ...record, events },
    earlierOpinions.map((opinion) => relinkEvent(opinion, record)),
  );
}

/** No new opinion follows a decision in EMA's table, so a later date there is a correction. */
function isCorrected(opinion: EuEvent, previous: EuRecord): boolean {
  const wasDecidedInTable = previous.events.some(
    (event) =>
      event.sourceId === 'ema-medicines' &&
      (event.kind === 'authorised' || event.kind === 'refused'),
  );
  return wasDecidedInTable && opinion.date === previous.opinionDate;
}

/** EMA changes the addresses of its pages. */
function relinkEvent(event: EuEvent, record: EuRecord): EuEvent {
  return event.sourceId === 'ema-medicines' ? { ...event, sourceUrl: record.sourceUrl } : event;
}

/** What the Register showed to be authorised stays so, even if it is later listed under a new name. */
function carryOverRegisterAuthorisation(record: EuRecord, previous: EuRecord): EuRecord {
  const isUndated =
    record.status === 'authorised'
      ? record.authorisationDate === null
      : isOpinionStatus(record.status);
  if (!isUndated) return record;
  if (previous.firstSeenInRegisterDate)
    return markFirstSeen(record, previous.firstSeenInRegisterDate);
  const pageEvent = previous.events.find(
    (event) => event.kind === 'authorised' && isFromRegisterPage(event),
  );
  return pageEvent?.date ? dateAuthorisation(record, pageEvent.date, pageEvent.sourceUrl) : record;
}

function isFromRegisterPage(event: EuEvent): boolean {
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
  const standingChanges = changes.filter((change) => change.fromType !== record.authorisationType);
  const isReverted = standingChanges.length < changes.length;
  return addEvents(record, [
    ...standingChanges.map((change) => relinkEvent(change, record)),
    ...(isReverted ? [] : findFlagChange(record, previous, tableDates)),
  ]);
}

function findFlagChange(record: EuRecord, previous: EuRecord, tableDates: TableDates): EuEvent[] {
  const fromType = previous.authorisationType;
  const toType = record.authorisationType;
  // A standard authorisation never changes type: a flag that appears late was missing before.
  if (fromType === null || fromType === 'standard' || toType === null || toType === fromType)
    return [];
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
