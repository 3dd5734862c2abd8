import type { CalendarDate } from './calendar-date';
import type { Medicine } from './medicine';
import type { Region } from './region';
import { isMarketingUnknown, US_APPROVED_STATUSES } from './us/us-status';

/** Substances that are older may hold national EU authorisations, which no source covers. */
const CENTRAL_PROCEDURE_START_DATE = '2006-01-01';

export interface Counterparts {
  /** The region's other products with the same ingredients, in any status; authorised ones first. */
  medicines: Medicine[];
  /** For a combination, the region's authorised products of one of its ingredients. */
  parts: Medicine[];
  /** True when FDA has approved a generic (ANDA) of those ingredients. Generics have no record. */
  hasUsGenerics: boolean;
}

export function isAuthorisedIn(medicine: Medicine, region: Region): boolean {
  if (region === 'EU') return medicine.eu?.status === 'authorised';
  return (
    medicine.us !== null &&
    US_APPROVED_STATUSES.includes(medicine.us.status) &&
    !isMarketingUnknown(medicine.us)
  );
}

/** An unmarketed US product usually keeps its approval, so it rules out "not authorised" too. */
export function isCounterpartIn(medicine: Medicine, region: Region): boolean {
  if (region === 'EU') return isAuthorisedIn(medicine, region);
  return (
    medicine.us !== null && [...US_APPROVED_STATUSES, 'discontinued'].includes(medicine.us.status)
  );
}

export function isEstablishedApproval(approvalDate: CalendarDate | null): boolean {
  return approvalDate === null || approvalDate < CENTRAL_PROCEDURE_START_DATE;
}
