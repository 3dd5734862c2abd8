import range from 'lodash/range';

import { EMPTY_LIVE_PAGE } from '@/models/live/live-page';
import type { LiveQuery } from '@/models/live/live-query';
import type { Trial } from '@/models/live/trial';
import type { Database } from '@/storage/database';
import {
  cacheLivePage,
  MAX_CACHED_RECORDS_PER_LIST,
  searchLiveCache,
} from '@/storage/user/live-cache-repository';

import { createUserDatabase } from '../../support/user-builders';

const TRIAL: Trial = {
  type: 'trial',
  id: 'NCT1',
  title: 'Vestrapine in Ménière’s disease',
  phase: '3',
  status: 'RECRUITING',
  conditions: [],
  interventions: [],
  sponsor: null,
  start: null,
  primaryCompletion: null,
  lastUpdateDate: '2027-01-01',
};

let database: Database;

const cacheTrials = (records: Trial[]) =>
  cacheLivePage(database, 'trials', { ...EMPTY_LIVE_PAGE, records });

async function searchIds(query: Partial<LiveQuery> = {}) {
  const page = await searchLiveCache(database, {
    list: 'trials',
    term: '',
    status: null,
    ...query,
  });
  return page.records.map((record) => record.id);
}

beforeEach(async () => {
  database = await createUserDatabase();
  await cacheTrials([TRIAL]);
});

test.each([
  ['MENIERE', ['NCT1']],
  ['vestrapine asthma', []],
  ['%', []],
  ["' OR 1=1 --", []],
])('the term %p finds %p', async (term, expectedIds) => {
  expect(await searchIds({ term })).toEqual(expectedIds);
});

test('a record fetched again replaces its cached copy', async () => {
  await cacheTrials([{ ...TRIAL, status: 'COMPLETED' }]);
  expect([
    await searchIds({ status: 'RECRUITING' }),
    await searchIds({ status: 'COMPLETED' }),
  ]).toEqual([[], ['NCT1']]);
});

test('a full list evicts the record fetched longest ago', async () => {
  await cacheTrials(
    range(MAX_CACHED_RECORDS_PER_LIST).map((index) => ({ ...TRIAL, id: `NCT9${index}` })),
  );
  const ids = await searchIds();
  expect(ids).toHaveLength(MAX_CACHED_RECORDS_PER_LIST);
  expect(ids).not.toContain('NCT1');
});
