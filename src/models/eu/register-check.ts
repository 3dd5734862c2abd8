import type { CalendarDate } from '../calendar-date';
import type { RecordEvent } from '../events/event';
import { addEvents, removeEvents } from './eu-events';
import type { EuRecord } from './eu-record';
import { isOpinionStatus } from './eu-status';
import { REGISTER_LIST_PATH, REGISTER_URL, type RegisterEntry } from './register-list';

type CheckedProduct = Pick<EuRecord, 'productNumber' | 'status' | 'isConfirmedInRegister'> & {
  isDelisted?: boolean;
};

/** `authorised` is an opinion whose product the Register already lists. */
type RegisterFinding = 'confirmed' | 'missing' | 'authorised';

/** The first list that had a product. */
interface Sighting {
  date: CalendarDate;
  /** The date of the last list that is known to have lacked it. */
  earliestDate?: CalendarDate | null;
}

/**
 * The Union Register check, in both directions, for the builder and the app. The result holds
 * only the products whose record has to change, by product number.
 */
export function checkRegister(
  products: CheckedProduct[],
  entriesByProduct: Map<string, RegisterEntry>,
): Map<string, RegisterFinding> {
  const findings = new Map<string, RegisterFinding>();
  for (const { productNumber, status, isConfirmedInRegister, isDelisted } of products) {
    const isListed = entriesByProduct.has(productNumber);
    if (isOpinionStatus(status) && isListed) findings.set(productNumber, 'authorised');
    if (status === 'authorised' && !isDelisted && isConfirmedInRegister !== isListed) {
      findings.set(productNumber, isListed ? 'confirmed' : 'missing');
    }
  }
  return findings;
}

export function applyRegisterFinding(
  record: EuRecord,
  finding: RegisterFinding | undefined,
  sighting: Sighting,
): EuRecord {
  if (finding === undefined) return record;
  const checkedRecord = { ...record, isConfirmedInRegister: finding !== 'missing' };
  return finding === 'authorised' ? markFirstSeen(checkedRecord, sighting) : checkedRecord;
}

/** Makes the record authorised, with the day it was first seen in place of the unknown date. */
export function markFirstSeen(record: EuRecord, { date, earliestDate }: Sighting): EuRecord {
  // An undated re-examination or authorisation would read as later than the sighting.
  const datedEvents = record.events.filter((event) => event.date !== null);
  return addEvents(
    {
      ...record,
      status: 'authorised',
      statusDate: date,
      firstSeenInRegisterDate: date,
      estimatedDecisionDate: null,
      events: datedEvents,
    },
    [
      {
        kind: 'firstSeenInRegister',
        date,
        earliestDate: earliestDate && earliestDate <= date ? earliestDate : undefined,
        detail: null,
        sourceId: 'union-register',
        sourceUrl: REGISTER_URL + REGISTER_LIST_PATH,
      },
    ],
  );
}

/** The Commission's decision date replaces the first-seen date and the undated events before it. */
export function setAuthorisationDate(
  record: EuRecord,
  date: CalendarDate,
  pageUrl: string,
): EuRecord {
  return addEvents(
    {
      ...removeEvents(
        record,
        (event) => event.date === null || event.kind === 'firstSeenInRegister',
      ),
      status: 'authorised',
      statusDate: date,
      authorisationDate: date,
      firstSeenInRegisterDate: null,
      estimatedDecisionDate: null,
    },
    [createAuthorisationEvent(date, pageUrl)],
  );
}

export function createAuthorisationEvent(date: CalendarDate, pageUrl: string): RecordEvent {
  return {
    kind: 'authorised',
    date,
    detail: null,
    sourceId: 'union-register-pages',
    sourceUrl: pageUrl,
  };
}
