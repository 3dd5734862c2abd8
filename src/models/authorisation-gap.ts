import { countDaysBetween, type CalendarDate } from './calendar-date';
import type { StoredEuRecord } from './eu/eu-record';
import { wasEverAuthorised } from './eu/eu-status';
import type { MedicineDetail } from './medicine-detail';
import type { Region } from './region';

/** An older US medicine reached Europe by national authorisations, which no source here lists. */
const CENTRAL_PROCEDURE_START_DATE = '1995-01-01';

export interface AuthorisationGap {
  laterRegion: Region;
  dayCount: number;
}

/** Null unless both regions' dates are known to be those of the medicine's first authorisation. */
export function findAuthorisationGap({
  medicine: { us, eu },
  events,
}: Pick<MedicineDetail, 'medicine' | 'events'>): AuthorisationGap | null {
  const usDate = us?.approvalDate;
  const euDate = eu && findFirstEuDate(eu);
  const hasUndatedUsApproval = events.some(({ kind, date }) => kind === 'approved' && !date);
  if (!usDate || !euDate || usDate < CENTRAL_PROCEDURE_START_DATE || hasUndatedUsApproval)
    return null;
  const dayCount = countDaysBetween(usDate, euDate);
  return { laterRegion: dayCount < 0 ? 'US' : 'EU', dayCount: Math.abs(dayCount) };
}

function findFirstEuDate(record: StoredEuRecord): CalendarDate | null {
  const wasAuthorisedBefore = record.namesakes?.some(
    ({ key, status }) => key < record.key && wasEverAuthorised(status),
  );
  const isFirst = wasEverAuthorised(record.status) && !record.isGeneric && !wasAuthorisedBefore;
  return isFirst ? record.authorisationDate : null;
}
