import moment from 'moment';

import { addDays, type CalendarDate } from '@/models/calendar-date';
import { getEuRecordKey, type EmaMedicine } from '@/models/eu/ema-medicine';
import type { RegisterEntry } from '@/models/eu/register-list';
import type { RegisterPage } from '@release/records/eu/register-page';

import { listDecisionDates } from './eu-variations';
import { getProductNumber, getSampleUrl } from './identifiers';
import { EU_PRODUCTS, type EuProduct } from './regional-products';

// Opinions precede authorisations by 50 to 67 days, so that the usual window has a width.
const MINIMUM_DECISION_DAYS = 50;
const DECISION_DAY_RANGE = 18;

export function createEmaMedicines(today: CalendarDate): EmaMedicine[] {
  return EU_PRODUCTS.map((product) => {
    const { flags = [] } = product;
    const opinionDate = getPastDate(today, getOpinionDaysAgo(product));
    const opinionOutcome = product.isOpinionNegative ? 'negative' : 'positive';
    return {
      productNumber: getProductNumber(product.serialNumber),
      name: product.name,
      ingredient: product.ingredient,
      company: product.company,
      status: getTableStatus(product),
      // EMA clears the outcome of a withdrawn application's opinion.
      opinionOutcome:
        opinionDate && product.status !== 'applicationWithdrawn' ? opinionOutcome : null,
      opinionDate,
      authorisationDate: getPastDate(today, product.authorisedDaysAgo),
      endDate: getPastDate(today, product.endedDaysAgo),
      lastUpdatedDate: null,
      isConditional: flags.includes('conditional'),
      isExceptional: flags.includes('exceptional'),
      isOrphan: flags.includes('orphan'),
      isPrime: flags.includes('prime'),
      isAtmp: flags.includes('atmp'),
      isGeneric: flags.includes('generic'),
      isBiosimilar: flags.includes('biosimilar'),
      atcCodes: product.atcCode ? [product.atcCode] : [],
      indication: product.tableIndication ?? joinLabelIndications(product),
      url: getSampleUrl('eu', product.name),
    };
  });
}

export function createRegisterEntries(today: CalendarDate): RegisterEntry[] {
  return EU_PRODUCTS.filter(isInRegister).map((product) => {
    const year = moment.utc(getPastDate(today, product.authorisedDaysAgo) ?? today).format('YY');
    return { euNumber: `EU/1/${year}/${getRegisterSerialNumber(product)}`, name: product.name };
  });
}

export function createRegisterPages(today: CalendarDate): RegisterPage[] {
  return EU_PRODUCTS.filter(isInRegister)
    .filter((product) => product.authorisedDaysAgo !== undefined)
    .map((product) => ({
      serialNumber: getRegisterSerialNumber(product),
      recordKey: getEuRecordKey(getProductNumber(product.serialNumber)),
      authorisationDate: getPastDate(today, product.authorisedDaysAgo),
      switchDate: getPastDate(today, product.switchedDaysAgo),
      decisionDates: listDecisionDates(product.serialNumber, today),
      readDate: today,
      wasConditional: wasConditional(product),
    }));
}

function getPastDate(today: CalendarDate, daysAgo: number | undefined): CalendarDate | null {
  return daysAgo === undefined ? null : addDays(today, -daysAgo);
}

function getOpinionDaysAgo({
  opinionDaysAgo,
  authorisedDaysAgo,
  serialNumber,
}: EuProduct): number | undefined {
  if (opinionDaysAgo !== undefined || authorisedDaysAgo === undefined) return opinionDaysAgo;
  return authorisedDaysAgo + MINIMUM_DECISION_DAYS + (serialNumber % DECISION_DAY_RANGE);
}

function getTableStatus(product: EuProduct): EmaMedicine['status'] {
  return product.status ?? 'authorised';
}

function joinLabelIndications(product: EuProduct): string {
  const presentations = [product, ...(product.otherPresentations ?? [])];
  return presentations.flatMap((presentation) => presentation.indications).join(' ');
}

function isInRegister(product: EuProduct): boolean {
  return product.isInRegister ?? getTableStatus(product) === 'authorised';
}

function getRegisterSerialNumber(product: EuProduct): string {
  return `9${product.serialNumber}`;
}

function wasConditional({ flags = [], switchedDaysAgo }: EuProduct): boolean {
  return flags.includes('conditional') || switchedDaysAgo !== undefined;
}
