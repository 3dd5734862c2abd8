import type { CalendarDate } from './calendar-date';
import type { StoredEuRecord } from './eu/eu-record';
import { getListedRecord, type ListedRecord, type Medicine } from './medicine';
import type { Region } from './region';
import { isMarketingUnknown, US_APPROVED_STATUSES } from './us/us-status';

/** Substances that are older may hold national EU authorisations, which no source covers. */
const ESTABLISHED_SUBSTANCE_CUTOFF_DATE = '2006-01-01';

export interface Counterparts {
  /** The region's other products with the same ingredients, in any status; authorised ones first. */
  medicines: Medicine[];
  /** For a combination, the region's authorised products of one of its ingredients. */
  parts: Medicine[];
  /** True when FDA has approved a generic (ANDA) of those ingredients. Generics have no record. */
  hasUsGenerics: boolean;
}

/** False also where the present status is unknown, as it is for a delisted record. */
export function isRecordAuthorised({ region, record }: ListedRecord): boolean {
  if (region === 'EU') return isEuRecordAuthorised(record);
  return (
    !record.delisting && US_APPROVED_STATUSES.includes(record.status) && !isMarketingUnknown(record)
  );
}

export function isEuRecordAuthorised({ status, delisting }: StoredEuRecord): boolean {
  return status === 'authorised' && !delisting;
}

export function isAuthorisedIn(medicine: Medicine, region: Region): boolean {
  const listed = getListedRecord(medicine, region);
  return listed !== null && isRecordAuthorised(listed);
}

/** A delisted or unmarketed product may keep its authorisation, so it rules out "not authorised" too. */
export function isCounterpartIn(medicine: Medicine, region: Region): boolean {
  if (region === 'EU') return medicine.eu?.status === 'authorised';
  return (
    medicine.us !== null && [...US_APPROVED_STATUSES, 'discontinued'].includes(medicine.us.status)
  );
}

export function isEstablishedApproval(approvalDate: CalendarDate | null): boolean {
  return approvalDate === null || approvalDate < ESTABLISHED_SUBSTANCE_CUTOFF_DATE;
}
