import pick from 'lodash/pick';

import { addDays, countDaysBetween, type CalendarDate } from '@/models/calendar-date';
import type { AuthorisationType } from '@/models/eu/authorisation-type';
import { EC_DECISION_DAYS } from '@/models/eu/decision-window';
import type { EmaMedicine } from '@/models/eu/ema-medicine';
import { addEvents } from '@/models/eu/eu-events';
import type { EuRecord, EuStatus } from '@/models/eu/eu-record';
import { isOpinionStatus, wasEverAuthorised } from '@/models/eu/eu-status';
import type { RecordEvent } from '@/models/events/event';

import { getEmaRowKey } from '../../sources/eu/ema-row-retention';

const COPIED_FIELDS = [
  'productNumber',
  'name',
  'ingredient',
  'company',
  'opinionDate',
  'authorisationDate',
  'isOrphan',
  'isPrime',
  'isAtmp',
  'isGeneric',
  'isBiosimilar',
  'atcCodes',
] as const;

// A longer gap is a mistyped year, or an opinion that a later one replaced.
const MAX_DAYS_FROM_OPINION = 365;
const VACCINE_ATC_CODE = 'J07';

// A quarter of the table's earlier authorisation dates precede the Commission's decision by a day.
const FIRST_RELIABLE_AUTHORISATION_DATE = '2019-01-01';
const UNCHECKED_DATE_REMARK =
  'Not yet checked against the Union Register. EMA’s dates before 2019 can be a day early';

/** The record that EMA's table alone supports. */
export function buildTableRecord(row: EmaMedicine): EuRecord {
  const medicine = clearUnreliableDates(row);
  const { opinionDate } = medicine;
  const status = medicine.status === 'opinion' ? getOpinionStatus(medicine) : medicine.status;
  const hasEstimate = status === 'positiveOpinion' && opinionDate !== null;
  const record: EuRecord = {
    ...pick(medicine, COPIED_FIELDS),
    key: getEmaRowKey(medicine),
    status,
    statusDate: getStatusDate(medicine),
    estimatedDecisionDate: hasEstimate ? addDays(opinionDate, EC_DECISION_DAYS) : null,
    firstSeenInRegisterDate: null,
    authorisationType: getAuthorisationType(medicine),
    isConfirmedInRegister: null,
    isDrugDevice: null,
    sourceUrl: medicine.url,
    events: [],
  };
  return addEvents(record, [
    ...listEvents(medicine, status),
    ...(opinionDate === null ? listUncertainOpinions(row) : []),
  ]);
}

export function isUnreliableAuthorisationDate(date: CalendarDate | null): boolean {
  return date !== null && date < FIRST_RELIABLE_AUTHORISATION_DATE;
}

/** Some date cells hold the date of a later procedure, or of a namesake. */
function clearUnreliableDates(medicine: EmaMedicine): EmaMedicine {
  if (!wasEverAuthorised(medicine.status)) return { ...medicine, authorisationDate: null };
  const { opinionDate, authorisationDate, endDate } = medicine;
  if (authorisationDate === null) return medicine;
  return {
    ...medicine,
    opinionDate: isPlausibleOpinionDate(medicine, authorisationDate) ? opinionDate : null,
    endDate: endDate !== null && endDate > authorisationDate ? endDate : null,
  };
}

function isPlausibleOpinionDate(
  { opinionDate, atcCodes }: EmaMedicine,
  authorisationDate: CalendarDate,
): boolean {
  if (opinionDate === null) return false;
  const dayCount = countDaysBetween(opinionDate, authorisationDate);
  // In a pandemic, the Commission has authorised vaccines on the day of the opinion.
  if (dayCount === 0) return atcCodes.some((code) => code.startsWith(VACCINE_ATC_CODE));
  return dayCount > 0 && dayCount <= MAX_DAYS_FROM_OPINION;
}

function getOpinionStatus({ opinionOutcome, status }: EmaMedicine): EuStatus {
  if (opinionOutcome === 'negative') return 'negativeOpinion';
  // EMA clears the outcome once a product is authorised.
  return opinionOutcome === 'positive' || wasEverAuthorised(status) ? 'positiveOpinion' : 'opinion';
}

function getStatusDate(medicine: EmaMedicine): CalendarDate | null {
  if (medicine.status === 'authorised') return medicine.authorisationDate;
  // The table does not date a request for re-examination, so that row sorts by its opinion too.
  return isOpinionStatus(medicine.status) ? medicine.opinionDate : medicine.endDate;
}

/** The flags of an opinion are unfinished, and those of an ended authorisation may be cleared. */
function getAuthorisationType(medicine: EmaMedicine): AuthorisationType | null {
  if (!wasEverAuthorised(medicine.status)) return null;
  if (medicine.isConditional) return 'conditional';
  if (medicine.isExceptional) return 'exceptional';
  return medicine.status === 'authorised' ? 'standard' : null;
}

function listEvents(medicine: EmaMedicine, status: EuStatus): RecordEvent[] {
  const datesByKind = new Map<EuStatus, CalendarDate | null>();
  if (medicine.opinionDate) datesByKind.set(getOpinionStatus(medicine), medicine.opinionDate);
  if (wasEverAuthorised(status)) datesByKind.set('authorised', medicine.authorisationDate);
  if (!datesByKind.has(status)) datesByKind.set(status, medicine.endDate);
  return [...datesByKind].map(([kind, date]) => ({
    kind,
    date,
    detail:
      kind === 'authorised' && isUnreliableAuthorisationDate(date) ? UNCHECKED_DATE_REMARK : null,
    sourceId: 'ema-medicines',
    sourceUrl: medicine.url,
  }));
}

/** For a `row` whose opinion date is implausible: an event that states only what the table has. */
function listUncertainOpinions({
  opinionDate,
  authorisationDate,
  url,
}: EmaMedicine): RecordEvent[] {
  if (opinionDate === null || authorisationDate === null) return [];
  const remark =
    opinionDate < authorisationDate
      ? 'over a year before the authorisation. It may be misdated, or a later one may have replaced it'
      : 'which is not before the authorisation. It may be misdated, or belong to a later procedure';
  return [
    {
      kind: 'uncertainOpinion',
      date: opinionDate,
      detail: `EMA’s table lists an opinion on this day, ${remark}`,
      sourceId: 'ema-medicines',
      sourceUrl: url,
    },
  ];
}
