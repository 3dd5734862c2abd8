import he from 'he';
import uniq from 'lodash/uniq';

import { countDaysBetween, type CalendarDate } from '@/models/calendar-date';
import { DATA_SOURCES } from '@/models/data-source';
import { emaMedicineSchema, type EmaMedicine } from '@/models/eu/ema-medicine';
import { getCurrentName } from '@/models/eu/product-names';
import { collapseWhitespace } from '@/models/text-folding';

import { readRows, requireRows } from '../read-rows';
import type { Snapshot } from '../snapshot';
import type { Source } from '../source';
import { parseDateCell } from '../workbook';
import { EMA_ROW_RETENTION, getEmaRowKey } from './ema-row-retention';
import { readEmaTable, type Column, type TableRow } from './ema-table-layout';

const TABLE_URL =
  'https://www.ema.europa.eu/en/documents/report/medicines-output-medicines-report_en.xlsx';
const TITLE = DATA_SOURCES['ema-medicines'].title;

const STATUSES = new Map<string, { status: EmaMedicine['status']; endDateColumn?: Column }>([
  ['Authorised', { status: 'authorised' }],
  ['Opinion', { status: 'opinion' }],
  ['Opinion under re-examination', { status: 'reexamination' }],
  ['Refused', { status: 'refused', endDateColumn: 'refusalDate' }],
  [
    'Application withdrawn',
    { status: 'applicationWithdrawn', endDateColumn: 'applicationWithdrawalDate' },
  ],
  [
    'Withdrawn from rolling review',
    { status: 'rollingReviewWithdrawn', endDateColumn: 'applicationWithdrawalDate' },
  ],
  ['Suspended', { status: 'suspended', endDateColumn: 'suspensionDate' }],
  ['Withdrawn', { status: 'withdrawn', endDateColumn: 'withdrawalDate' }],
  ['Expired', { status: 'expired', endDateColumn: 'withdrawalDate' }],
  ['Lapsed', { status: 'lapsed', endDateColumn: 'withdrawalDate' }],
  ['Revoked', { status: 'revoked', endDateColumn: 'withdrawalDate' }],
]);

// Levels 2 to 5. The column also holds "Not yet assigned" and mistyped codes.
const ATC_CODE_PATTERN = /^[A-Z]\d{2}([A-Z]{1,2}|[A-Z]{2}\d{2})?$/;

// No authorisation has come more than 15 months after EMA first published the product's page.
const MAX_DAYS_FROM_PUBLICATION = 2 * 365;

export const emaMedicinesSource: Source<EmaMedicine> = {
  id: 'ema-medicines',
  rowSchema: emaMedicineSchema,
  isCumulative: true,
  readerVersion: 2,
  retention: EMA_ROW_RETENTION,
  usuallyFilledFields: ['ingredient', 'authorisationDate'],
  // A withdrawal or an expiry can be published before it takes effect.
  listPastDates: (row) => [row.opinionDate, row.authorisationDate],
  fetchSnapshot: async (context) => readEmaMedicines(await context.downloadBytes(TABLE_URL)),
};

export async function readEmaMedicines(bytes: Uint8Array): Promise<Snapshot<EmaMedicine>> {
  const { dataDate, rows } = await readEmaTable(bytes);
  const seenKeys = new Set<string>();
  const seenNumbers = new Set<string>();
  const parseHumanRow = (row: TableRow): EmaMedicine | null => {
    if (row.category === 'Veterinary') return null;
    const medicine = parseMedicine(row);
    const key = getEmaRowKey(medicine);
    if (seenKeys.has(key)) throw new Error('an earlier row has the same product number');
    seenKeys.add(key);
    // Products share procedure numbers, and the Register check tells products apart by this text.
    if (seenNumbers.has(medicine.productNumber)) medicine.productNumber += ` (${medicine.name})`;
    seenNumbers.add(medicine.productNumber);
    return medicine;
  };
  const result = readRows(rows, parseHumanRow, (row) => `${row.name} (${row.productNumber})`);
  requireRows(result, TITLE);
  return { dataDate, ...result };
}

function parseMedicine(row: TableRow): EmaMedicine {
  if (row.category !== 'Human') throw new Error(`unknown category "${row.category}"`);
  if (row.name === '') throw new Error('the name is blank');
  const statusMapping = STATUSES.get(row.status);
  if (!statusMapping) throw new Error(`unknown status "${row.status}"`);
  const { status, endDateColumn } = statusMapping;
  return emaMedicineSchema.parse({
    productNumber: row.productNumber,
    name: decodeText(row.name),
    ingredient: readIngredient(row),
    company: decodeText(row.company) || null,
    status,
    opinionOutcome: row.opinionOutcome.toLowerCase() || null,
    opinionDate: parseDateCell(row.opinionDate),
    authorisationDate: readAuthorisationDate(row),
    endDate: endDateColumn ? parseDateCell(row[endDateColumn]) : null,
    latestDecisionDate: parseDateCell(row.latestDecisionDate),
    lastUpdatedDate: parseDateCell(row.lastUpdatedDate),
    isConditional: parseFlag(row.isConditional),
    isExceptional: parseFlag(row.isExceptional),
    isOrphan: parseFlag(row.isOrphan),
    isPrime: parseFlag(row.isPrime),
    isAtmp: parseFlag(row.isAtmp),
    isGeneric: parseFlag(row.isGeneric),
    isBiosimilar: parseFlag(row.isBiosimilar),
    atcCodes: splitList(row.atcCodes).filter((code) => ATC_CODE_PATTERN.test(code)),
    indication: decodeText(row.indication) || null,
    url: row.url,
  });
}

/** The cell is sometimes overwritten with the date of a later decision, such as the withdrawal. */
function readAuthorisationDate(row: TableRow): CalendarDate | null {
  const date = parseDateCell(row.authorisationDate);
  const firstPublishedDate = parseDateCell(row.firstPublishedDate);
  if (date === null || firstPublishedDate === null) return date;
  return countDaysBetween(firstPublishedDate, date) > MAX_DAYS_FROM_PUBLICATION ? null : date;
}

/** The common name is sometimes empty, and sometimes holds the brand by mistake. */
function readIngredient({ commonName, activeSubstance, name }: TableRow): string {
  const isBrand = commonName.toLowerCase() === getCurrentName(name).toLowerCase();
  const wording = commonName === '' || (isBrand && activeSubstance) ? activeSubstance : commonName;
  return uniq(splitList(decodeText(wording))).join('; ');
}

function parseFlag(text: string): boolean {
  if (text !== 'Yes' && text !== 'No') throw new Error(`flag "${text}" is neither Yes nor No`);
  return text === 'Yes';
}

function decodeText(text: string): string {
  return collapseWhitespace(he.decode(text));
}

function splitList(text: string): string[] {
  return text.split(/\s*;\s*/).filter(Boolean);
}
