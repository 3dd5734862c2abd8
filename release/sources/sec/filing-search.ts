import min from 'lodash/min';
import { z } from 'zod';

import { addDays, calendarDateSchema, type CalendarDate } from '@/models/calendar-date';

import { downloadText } from '../download-text';
import { readRows } from '../read-rows';
import type { Snapshot } from '../snapshot';
import type { FetchContext } from '../source';
import type { Filing } from './filing';

const SEARCH_URL = 'https://efts.sec.gov/LATEST/search-index';
const ARCHIVE_URL = 'https://www.sec.gov/Archives/edgar/data';

const DATE_PHRASES = ['PDUFA', 'target action date'];
const OUTCOME_PHRASES = [
  'complete response letter',
  'voluntarily withdrawn',
  'voluntarily withdrew',
  'voluntary withdrawal',
];
const QUERIES = [
  ...DATE_PHRASES.map((phrase) => ({ q: `"${phrase}"`, forms: '8-K,6-K,10-Q,10-K' })),
  // Most quarterly and annual reports list these among their risks, so only current reports are searched.
  ...OUTCOME_PHRASES.map((phrase) => ({ q: `"${phrase}"`, forms: '8-K,6-K' })),
];
/** EDGAR pages through at most 10,000 hits, and a month has a few hundred. */
const SEARCH_WINDOW_DAYS = 31;

const TEXT_DOCUMENT = /\.(?:html?|txt)$/i;
const TICKERS_AND_CIK = /\s{2}\(.*$/;
const STATE_SUFFIX = / ?[/\\]\w{2,3}[/\\]?$/;

const replySchema = z.object({
  timed_out: z.literal(false, 'the search timed out, so its hits are incomplete'),
  _shards: z.object({ failed: z.literal(0, 'part of the index did not answer') }),
  hits: z.object({ total: z.object({ value: z.int() }), hits: z.array(z.unknown()) }),
});

const hitSchema = z.object({
  _id: z.string().regex(/^\d{10}-\d{2}-\d{6}:\w[\w.-]*$/),
  _source: z.object({
    ciks: z.tuple([z.string().regex(/^\d+$/)], z.string()),
    display_names: z.tuple([z.string()], z.string()),
    form: z.string(),
    file_date: calendarDateSchema,
  }),
});

/** The documents filed from `startDate` to today that mention an action date or its outcome. */
export async function searchFilings(
  context: FetchContext,
  startDate: CalendarDate,
): Promise<Omit<Snapshot<Filing>, 'dataDate'>> {
  const hits: unknown[] = [];
  for (let date = startDate; date <= context.today; date = addDays(date, SEARCH_WINDOW_DAYS)) {
    const endDate = min([addDays(date, SEARCH_WINDOW_DAYS - 1), context.today]) ?? date;
    for (const query of QUERIES) {
      const parameters = { ...query, dateRange: 'custom', startdt: date, enddt: endDate };
      hits.push(...(await downloadHits(context, parameters)));
    }
  }
  return readRows(hits, parseHit, (_, index) => `Search hit ${index + 1}`);
}

/** "Norvane Inc.  (NVN, NVNW)  (CIK 0000900001)" gives "Norvane Inc.". */
export function parseFilerName(displayName: string): string {
  return displayName.replace(TICKERS_AND_CIK, '').replace(STATE_SUFFIX, '');
}

async function downloadHits(
  context: FetchContext,
  parameters: Record<string, string>,
): Promise<unknown[]> {
  const hits: unknown[] = [];
  for (;;) {
    const query = new URLSearchParams({ ...parameters, from: String(hits.length) });
    const page = replySchema.parse(
      JSON.parse(await downloadText(context, `${SEARCH_URL}?${query}`)),
    ).hits;
    hits.push(...page.hits);
    if (hits.length >= page.total.value) return hits;
    if (page.hits.length === 0) {
      throw new Error(`The search ended after ${hits.length} of ${page.total.value} hits`);
    }
  }
}

function parseHit(hit: unknown): Filing | null {
  const { _id: id, _source: source } = hitSchema.parse(hit);
  const [accessionNumber = '', fileName = ''] = id.split(':');
  if (!TEXT_DOCUMENT.test(fileName)) return null;
  const cik = Number(source.ciks[0]);
  return {
    url: `${ARCHIVE_URL}/${cik}/${accessionNumber.replaceAll('-', '')}/${fileName}`,
    cik,
    company: parseFilerName(source.display_names[0]),
    form: source.form,
    filedDate: source.file_date,
    statements: null,
    documentHash: null,
  };
}
