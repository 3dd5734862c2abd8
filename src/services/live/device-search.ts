import compact from 'lodash/compact';

import { LIVE_PAGE_SIZE, type LivePage } from '@/models/live/live-page';
import type { LiveList, LiveQuery } from '@/models/live/live-query';
import { parseFieldTerm } from '@/models/live/search-term';

import type { HttpClient } from '../http-client';
import { queryOpenFda, type OpenFdaEndpoint } from '../open-fda';
import { clearanceWireSchema, pmaWireSchema, recallWireSchema } from './open-fda-records';
import { parseRecords, type WireSchema } from './wire-format';
import { buildWordClauses } from './word-clauses';

const MAX_SKIP = 25_000;

type DeviceList = Exclude<LiveList, 'trials'>;

interface DeviceRequest extends LiveQuery {
  list: DeviceList;
  cursor: string | null;
}

interface ListDefinition {
  endpoint: OpenFdaEndpoint;
  /** The clause that selects the list's records among those of the endpoint. */
  scope: string | null;
  searchedFields: string[];
  /** The later keys keep the records of one day in the same order from page to page. */
  sort: string;
  wireSchema: WireSchema;
}

const CLEARANCES: Omit<ListDefinition, 'scope'> = {
  endpoint: 'device/510k',
  searchedFields: ['k_number', 'device_name', 'applicant', 'product_code'],
  sort: 'decision_date:desc,k_number.exact:desc',
  wireSchema: clearanceWireSchema,
};

const LIST_DEFINITIONS: Record<DeviceList, ListDefinition> = {
  pma: {
    endpoint: 'device/pma',
    scope: 'supplement_number:""',
    searchedFields: ['pma_number', 'trade_name', 'generic_name', 'applicant', 'product_code'],
    sort: 'decision_date:desc,pma_number:desc',
    wireSchema: pmaWireSchema,
  },
  '510k': { ...CLEARANCES, scope: '(k_number:K* OR k_number:BK*)' },
  deNovo: { ...CLEARANCES, scope: 'decision_code:DENG' },
  recalls: {
    endpoint: 'device/enforcement',
    scope: null,
    searchedFields: ['recall_number', 'product_description', 'recalling_firm', 'reason_for_recall'],
    sort: 'report_date:desc,event_id:desc,recall_number.exact:desc',
    wireSchema: recallWireSchema,
  },
};

export async function searchDevices(
  httpClient: Pick<HttpClient, 'getJson'>,
  baseUrl: string,
  request: DeviceRequest,
): Promise<LivePage> {
  const { endpoint, scope, sort, wireSchema } = LIST_DEFINITIONS[request.list];
  const classClause = request.recallClass && `classification.exact:"Class ${request.recallClass}"`;
  const skip = Number(request.cursor ?? 0);
  const { results, totalCount, dataDate } = await queryOpenFda(httpClient, baseUrl, endpoint, {
    search: compact([scope, classClause, ...buildTermClauses(request)]).join(' AND '),
    sort,
    limit: LIVE_PAGE_SIZE,
    skip,
  });

  const nextSkip = skip + LIVE_PAGE_SIZE;
  const hasMoreRecords = nextSkip < totalCount;
  return {
    records: parseRecords(results, wireSchema, 'openFDA'),
    nextCursor: hasMoreRecords && nextSkip <= MAX_SKIP ? String(nextSkip) : null,
    isAtPagingLimit: hasMoreRecords && nextSkip > MAX_SKIP,
    totalCount,
    dataDate,
  };
}

function buildTermClauses({ list, term }: DeviceRequest): string[] {
  const fieldTerm = parseFieldTerm(term);
  if (fieldTerm?.field === 'productCode') return [`product_code:"${fieldTerm.value}"`];
  if (fieldTerm && list === 'recalls') return [`event_id:${fieldTerm.value}`];
  return buildWordClauses(term, LIST_DEFINITIONS[list].searchedFields);
}
