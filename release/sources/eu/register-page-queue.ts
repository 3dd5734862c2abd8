import orderBy from 'lodash/orderBy';

import { countDaysBetween, type CalendarDate } from '@/models/calendar-date';
import type { EmaMedicine } from '@/models/eu/ema-medicine';
import { isOpinionStatus } from '@/models/eu/eu-status';
import { getRegisterSerialNumber, type RegisterEntry } from '@/models/eu/register-list';
import { matchRegisterEntries } from '@/models/eu/register-matching';
import type { RegisterPage } from '../../records/eu/register-page';
import { isFutureDate } from '../future-date';

// Regulation (EC) No 507/2006 created the conditional authorisation.
const FIRST_CONDITIONAL_DATE = '2006-03-29';
// Catches a switch that EMA's table is slow to show.
const CONDITIONAL_PAGE_MAX_AGE_DAYS = 30;

const PRIORITY = { missingDate: 1, conditional: 2, backfill: 3 };

export interface PageRequest {
  serialNumber: string;
  wasConditional: boolean;
}

/** The product pages that are worth reading today, most urgent first. */
export function listPageRequests(
  medicines: EmaMedicine[],
  entries: RegisterEntry[],
  pagesBySerialNumber: Map<string, RegisterPage>,
  today: CalendarDate,
): PageRequest[] {
  const entriesByProduct = matchRegisterEntries(medicines, entries);
  const requests = medicines.flatMap((medicine) => {
    const entry = entriesByProduct.get(medicine.productNumber);
    if (!entry) return [];
    const serialNumber = getRegisterSerialNumber(entry.euNumber);
    const page = pagesBySerialNumber.get(serialNumber);
    const priority = getPriority(medicine, page, today);
    if (priority === null) return [];
    return {
      serialNumber,
      wasConditional: wasEverConditional(medicine, page),
      priority,
      lastReadDate: page?.readDate ?? '',
    };
  });
  return orderBy(
    requests,
    ['priority', 'lastReadDate', (request) => Number(request.serialNumber)],
    ['asc', 'asc', 'desc'],
  );
}

function getPriority(
  medicine: EmaMedicine,
  page: RegisterPage | undefined,
  today: CalendarDate,
): number | null {
  if (page?.readDate === today) return null;
  const isDateMissing = isOpinionStatus(medicine.status) || medicine.authorisationDate === null;
  if (isDateMissing && !page?.authorisationDate) return PRIORITY.missingDate;
  if (wasEverConditional(medicine, page)) {
    return !page || couldHaveNewSwitch(medicine, page, today) ? PRIORITY.conditional : null;
  }
  return !page && couldHaveBeenConditional(medicine) ? PRIORITY.backfill : null;
}

function wasEverConditional(medicine: EmaMedicine, page: RegisterPage | undefined): boolean {
  return medicine.isConditional || page?.wasConditional === true;
}

function couldHaveNewSwitch(
  medicine: EmaMedicine,
  page: RegisterPage,
  today: CalendarDate,
): boolean {
  if (page.switchDate !== null) return false;
  if (isFutureDate(page.readDate, today)) return true;
  const isRowUpdated =
    medicine.lastUpdatedDate !== null && medicine.lastUpdatedDate >= page.readDate;
  return isRowUpdated || countDaysBetween(page.readDate, today) >= CONDITIONAL_PAGE_MAX_AGE_DAYS;
}

/** The table keeps no trace of a past switch, so each such page is read once. */
function couldHaveBeenConditional({
  isGeneric,
  isBiosimilar,
  authorisationDate,
}: EmaMedicine): boolean {
  if (isGeneric || isBiosimilar) return false;
  return authorisationDate !== null && authorisationDate >= FIRST_CONDITIONAL_DATE;
}
