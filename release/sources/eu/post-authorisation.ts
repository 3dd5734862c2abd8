import { z } from 'zod';

import { calendarDateSchema, countDaysBetween } from '@/models/calendar-date';
import { DATA_SOURCES } from '@/models/data-source';
import { MIN_DAYS_BETWEEN_OPINIONS } from '@/models/eu/decision-window';
import { emaMedicineSchema, getEuRecordKey } from '@/models/eu/ema-medicine';

import { readRows, requireRows } from '../read-rows';
import type { Snapshot } from '../snapshot';
import type { Source } from '../source';
import { parseDateCell } from '../workbook';
import { readEmaJsonReport } from './ema-json-report';

const REPORT_URL =
  'https://www.ema.europa.eu/en/documents/report/medicines-output-post_authorisation_json-report_en.json';
const TITLE = DATA_SOURCES['ema-post-authorisation'].title;

const JSON_KEYS = {
  category: 'category',
  name: 'name_of_medicine',
  productNumber: 'ema_product_number',
  status: 'post_authorisation_procedure_status',
  outcome: 'post_authorisation_opinion_status',
  opinionDate: 'post_authorisation_opinion_date',
  withdrawalDate: 'withdrawal_of_application_date',
  firstPublishedDate: 'first_published_date',
  lastUpdatedDate: 'last_updated_date',
  url: 'medicine_url',
};

/** An opinion on a change to an authorisation, or the withdrawal of an application for one. */
const variationSchema = z.object({
  recordKey: z.string(),
  name: z.string(),
  isWithdrawn: z.boolean(),
  outcome: emaMedicineSchema.shape.opinionOutcome,
  /** The day of the opinion or the withdrawal. */
  date: calendarDateSchema.nullable(),
  /** The day on which EMA last published the page. */
  publishedDate: calendarDateSchema.nullable(),
  url: emaMedicineSchema.shape.url,
});
export type Variation = z.infer<typeof variationSchema>;

export const postAuthorisationSource: Source<Variation> = {
  id: 'ema-post-authorisation',
  rowSchema: variationSchema,
  // EMA removes most opinions once the Commission has decided.
  isCumulative: false,
  retention: {
    describeRow: ({ name, date }) => `${name} (${date ?? 'undated'})`,
    // EMA reuses an address for a later opinion, so every key holds a date.
    listKeys: ({ url, recordKey, isWithdrawn, date, publishedDate }) => [
      [url, isWithdrawn, date].join(),
      [recordKey, isWithdrawn, date].join(),
      [url, isWithdrawn, (date ?? publishedDate)?.slice(0, 'YYYY-MM'.length)].join(),
    ],
    isCorrection: isDateCorrection,
    fillGaps: (row, lastGoodRow) => ({
      ...row,
      date: row.date ?? lastGoodRow.date,
      outcome: row.outcome ?? lastGoodRow.outcome,
    }),
    keepsDelistedRows: true,
  },
  listPastDates: ({ date }) => [date],
  fetchSnapshot: async (context) => readPostAuthorisation(await context.downloadBytes(REPORT_URL)),
};

function isDateCorrection(row: Variation, lastGoodRow: Variation): boolean {
  if (row.url !== lastGoodRow.url || row.isWithdrawn !== lastGoodRow.isWithdrawn) return false;
  const date = row.date ?? row.publishedDate;
  const lastGoodDate = lastGoodRow.date ?? lastGoodRow.publishedDate;
  if (date === null || lastGoodDate === null) return false;
  return Math.abs(countDaysBetween(lastGoodDate, date)) < MIN_DAYS_BETWEEN_OPINIONS;
}

export function readPostAuthorisation(bytes: Uint8Array): Snapshot<Variation> {
  const { dataDate, rows } = readEmaJsonReport(bytes, JSON_KEYS, TITLE);
  const result = readRows(rows, parseVariation, (row) => `${row.name} (${row.productNumber})`);
  requireRows(result, TITLE);
  return { dataDate, ...result };
}

function parseVariation(row: Record<keyof typeof JSON_KEYS, string>): Variation | null {
  if (row.category === 'Veterinary') return null;
  const isWithdrawn = row.status === 'Application withdrawn';
  if (!isWithdrawn && !row.status.startsWith('Opinion')) {
    throw new Error(`unknown status "${row.status}"`);
  }
  return variationSchema.parse({
    recordKey: getEuRecordKey(row.productNumber),
    name: row.name,
    isWithdrawn,
    outcome: row.outcome.toLowerCase() || null,
    date: parseDateCell(isWithdrawn ? row.withdrawalDate : row.opinionDate),
    publishedDate: parseDateCell(row.lastUpdatedDate || row.firstPublishedDate),
    url: row.url,
  });
}
