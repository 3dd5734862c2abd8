import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import orderBy from 'lodash/orderBy';

import { countDaysBetween, type CalendarDate } from '@/models/calendar-date';
import type { EmaMedicine } from '@/models/eu/ema-medicine';
import { isOpinionStatus } from '@/models/eu/eu-status';
import { MAX_PENDING_DAYS } from '@/models/eu/pending-variations';
import { getRegisterSerialNumber, type RegisterEntry } from '@/models/eu/register-list';
import { matchRegisterEntries } from '@/models/eu/register-matching';

import type { RegisterPage } from '../../records/eu/register-page';
import { isFutureDate } from '../future-date';
import { getEmaRowKey } from './ema-row-retention';
import type { Variation } from './post-authorisation';

// Regulation (EC) No 507/2006 created the conditional authorisation.
const FIRST_CONDITIONAL_DATE = '2006-03-29';
// Catches a switch that EMA's table is slow to show.
const CONDITIONAL_PAGE_MAX_AGE_DAYS = 30;
const PENDING_PAGE_MAX_AGE_DAYS = 2;

const PRIORITY = { missingDate: 1, conditional: 2, pendingVariation: 3, backfill: 4 };

interface QueueInput {
  medicines: EmaMedicine[];
  entries: RegisterEntry[];
  variations: Variation[];
  pages: RegisterPage[];
}

interface PageRequest {
  serialNumber: string;
  wasConditional: boolean;
}

/** The product pages that are worth reading today, most urgent first. */
export function listPageRequests(
  { medicines, entries, variations, pages }: QueueInput,
  today: CalendarDate,
): PageRequest[] {
  const entriesByProduct = matchRegisterEntries(medicines, entries);
  const pagesBySerialNumber = keyBy(pages, 'serialNumber');
  const variationsByKey = groupBy(variations, 'recordKey');
  const requests = medicines.flatMap((medicine) => {
    const entry = entriesByProduct.get(medicine.productNumber);
    if (!entry) return [];
    const serialNumber = getRegisterSerialNumber(entry.euNumber);
    const page = pagesBySerialNumber[serialNumber];
    const priority = getPriority(
      medicine,
      variationsByKey[getEmaRowKey(medicine)] ?? [],
      page,
      today,
    );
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
  variations: Variation[],
  page: RegisterPage | undefined,
  today: CalendarDate,
): number | null {
  if (page?.readDate === today) return null;
  const isDateMissing = isOpinionStatus(medicine.status) || medicine.authorisationDate === null;
  if (isDateMissing && !page?.authorisationDate) return PRIORITY.missingDate;
  if (wasEverConditional(medicine, page) && (!page || couldHaveNewSwitch(medicine, page, today))) {
    return PRIORITY.conditional;
  }
  if (variations.some((variation) => couldHaveNewDecision(variation, medicine, page, today))) {
    return PRIORITY.pendingVariation;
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

function couldHaveNewDecision(
  { date, outcome }: Variation,
  { latestDecisionDate }: EmaMedicine,
  page: RegisterPage | undefined,
  today: CalendarDate,
): boolean {
  if (outcome !== 'positive' || !date || countDaysBetween(date, today) > MAX_PENDING_DAYS)
    return false;
  if (!page) return true;
  const lastDecisionDate = page.decisionDates?.at(-1) ?? '';
  const lacksDecision = lastDecisionDate <= date || lastDecisionDate < (latestDecisionDate ?? '');
  return lacksDecision && countDaysBetween(page.readDate, today) >= PENDING_PAGE_MAX_AGE_DAYS;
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
