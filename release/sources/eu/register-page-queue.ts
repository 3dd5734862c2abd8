import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import orderBy from 'lodash/orderBy';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';

import { countDaysBetween, type CalendarDate } from '@/models/calendar-date';
import type { EmaMedicine } from '@/models/eu/ema-medicine';
import { isOpinionStatus } from '@/models/eu/eu-status';
import { MAX_PENDING_DAYS } from '@/models/eu/pending-variations';
import { getRegisterSerialNumber, type RegisterEntry } from '@/models/eu/register-list';
import { matchRegisterEntries } from '@/models/eu/register-matching';

import type { RegisterPage } from '../../records/eu/register-page';
import { isUnreliableAuthorisationDate } from '../../records/eu/table-record';
import { isFutureDate } from '../future-date';
import { getEmaRowKey } from './ema-row-retention';
import type { Variation } from './post-authorisation';

// Catches a switch that EMA's table is slow to show.
const CONDITIONAL_PAGE_MAX_AGE_DAYS = 30;
const PENDING_PAGE_MAX_AGE_DAYS = 2;
const MIN_SERIAL_NUMBER_LENGTH = 3;
// A wider gap comes from a mistyped number.
const MAX_SERIAL_NUMBER_GAP = 30;

const PRIORITY = {
  missingDate: 1,
  conditional: 2,
  pendingVariation: 3,
  unreliableDate: 4,
  unread: 5,
};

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
  const unlistedRequests = listUnlistedSerialNumbers(entries)
    .filter((serialNumber) => !pagesBySerialNumber[serialNumber])
    .map((serialNumber) => ({ serialNumber, wasConditional: false }));
  return [
    ...orderBy(
      requests,
      ['priority', 'lastReadDate', (request) => Number(request.serialNumber)],
      ['asc', 'asc', 'desc'],
    ),
    ...unlistedRequests,
  ];
}

/** The Register numbers its products in sequence, so the active list's gaps are the ended ones. */
function listUnlistedSerialNumbers(entries: RegisterEntry[]): string[] {
  const numbers = sortBy(entries.map(({ euNumber }) => Number(getRegisterSerialNumber(euNumber))));
  return numbers
    .flatMap((number, index) => {
      const nextNumber = numbers[index + 1] ?? number;
      return nextNumber - number <= MAX_SERIAL_NUMBER_GAP ? range(number + 1, nextNumber, 1) : [];
    })
    .map((number) => String(number).padStart(MIN_SERIAL_NUMBER_LENGTH, '0'));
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
  if (page) return null;
  return isUnreliableAuthorisationDate(medicine.authorisationDate)
    ? PRIORITY.unreliableDate
    : PRIORITY.unread;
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
