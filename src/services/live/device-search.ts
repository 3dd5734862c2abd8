import compact from 'lodash/compact';

import { EMPTY_LIVE_PAGE, LIVE_PAGE_SIZE, type LivePage } from '@/models/live/live-page';
import type { LiveList } from '@/models/live/live-query';

import type { HttpClient } from '../http-client';
import { queryOpenFda, type OpenFdaEndpoint } from '../open-fda';
import { clearanceWireSchema, pmaWireSchema, recallWireSchema } from './open-fda-records';
import { parseRecords, type WireSchema } from './wire-format';

const MAX_SKIP = 25_000;
const NON_ASCII_CHARACTER = /[^ -~]/;

type DeviceList = Exclude<LiveList, 'trials'>;

interface DeviceRequest {
  list: DeviceList;
  words: string[];
  cursor: string | null;
}

interface ListDefinition {
  endpoint: OpenFdaEndpoint;
  /** The clause that selects the list's records among those of the endpoint. */
  scope: string | null;
  searchedFields: string[];
  /** The second key keeps the records of one day in the same order from page to page. */
  sort: string;
  wireSchema: WireSchema;
}

const CLEARANCES: Omit<ListDefinition, 'scope'> = {
  endpoint: 'device/510k',
  searchedFields: ['k_number', 'device_name', 'applicant'],
  sort: 'decision_date:desc,k_number.exact:desc',
  wireSchema: clearanceWireSchema,
};

const LIST_DEFINITIONS: Record<DeviceList, ListDefinition> = {
  pma: {
    endpoint: 'device/pma',
    scope: 'supplement_number:""',
    searchedFields: ['pma_number', 'trade_name', 'generic_name', 'applicant'],
    sort: 'decision_date:desc,pma_number:desc',
    wireSchema: pmaWireSchema,
  },
  '510k': { ...CLEARANCES, scope: '(k_number:K* OR k_number:BK*)' },
  deNovo: { ...CLEARANCES, scope: 'decision_code:DENG' },
  recalls: {
    endpoint: 'device/enforcement',
    scope: null,
    searchedFields: ['recall_number', 'product_description', 'recalling_firm', 'reason_for_recall'],
    sort: 'report_date:desc,recall_number.exact:desc',
    wireSchema: recallWireSchema,
  },
};

export async function searchDevices(
  httpClient: Pick<HttpClient, 'getJson'>,
  baseUrl: string,
  { list, words, cursor }: DeviceRequest,
): Promise<LivePage> {
  // openFDA refuses such a word, and leaving it out would widen the search.
  if (words.some((word) => NON_ASCII_CHARACTER.test(word))) return EMPTY_LIVE_PAGE;

  const { endpoint, scope, searchedFields, sort, wireSchema } = LIST_DEFINITIONS[list];
  const wordClauses = words.map((word) => buildWordClause(word, searchedFields));
  const skip = Number(cursor ?? 0);
  const { results, totalCount, dataDate } = await queryOpenFda(httpClient, baseUrl, endpoint, {
    search: compact([scope, ...wordClauses]).join(' AND '),
    sort,
    limit: LIVE_PAGE_SIZE,
    skip,
  });

  const nextSkip = skip + LIVE_PAGE_SIZE;
  return {
    records: parseRecords(results, wireSchema, 'openFDA'),
    nextCursor: nextSkip < totalCount && nextSkip <= MAX_SKIP ? String(nextSkip) : null,
    totalCount,
    dataDate,
  };
}

/** Upper case, because `pma_number` is case-sensitive; the other fields ignore case. */
function buildWordClause(word: string, fields: string[]): string {
  return `(${fields.map((field) => `${field}:"${word.toUpperCase()}"`).join(' OR ')})`;
}
