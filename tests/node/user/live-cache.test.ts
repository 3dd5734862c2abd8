import range from 'lodash/range';

import { addDays } from '@/models/calendar-date';
import type { LiveQuery } from '@/models/live/live-query';
import type { RecordCopy } from '@/models/live/record-copy';
import {
  cacheLivePage,
  MAX_CACHED_RECORDS_PER_LIST,
  searchLiveCache,
} from '@/storage/cache/live-cache-repository';
import { CacheStore } from '@/storage/cache/cache-store';

import { openSqlJsFile } from '../../support/sql-js-file';
import { buildTrialCopy } from '../../support/user-builders';

let cacheStore: CacheStore;

const cachePage = (copies: RecordCopy[], { term = '', isFirstPage = true } = {}) =>
  cacheStore.runTransaction((database) =>
    cacheLivePage(database, { query: { list: 'trials', term }, isFirstPage, copies }),
  );

async function searchIds(query: Partial<LiveQuery> = {}) {
  const copies = await cacheStore.runQuery((database) =>
    searchLiveCache(database, { list: 'trials', term: '', ...query }),
  );
  return copies.map(({ record }) => record.id);
}

const OLDER_COPIES = range(MAX_CACHED_RECORDS_PER_LIST).map((index) =>
  buildTrialCopy({ id: `NCT9${index}`, lastUpdateDate: addDays('2026-12-01', -index) }),
);

beforeEach(async () => {
  cacheStore = new CacheStore(() => openSqlJsFile());
  await cachePage([buildTrialCopy({ interventions: ['Interferon beta'] })]);
});

test.each([
  ['MENIERE', ['NCT1']],
  ['interferon β', ['NCT1']],
  ['interferon γ', []],
  ['vestrapine asthma', []],
  ['%', []],
  ["' OR 1=1 --", []],
])('the term %p finds %p', async (term, expectedIds) => {
  expect(await searchIds({ term })).toEqual(expectedIds);
});

test('a record fetched again replaces its cached copy', async () => {
  await cachePage([buildTrialCopy({ status: 'COMPLETED' })]);
  expect([
    await searchIds({ status: 'RECRUITING' }),
    await searchIds({ status: 'COMPLETED' }),
  ]).toEqual([[], ['NCT1']]);
});

describe('a full list', () => {
  test('evicts the oldest search', async () => {
    await cachePage([buildTrialCopy({ id: 'NCT2' })], { term: 'earlier' });
    await cachePage(OLDER_COPIES, { term: 'later' });
    const ids = await searchIds();
    expect(ids).toHaveLength(MAX_CACHED_RECORDS_PER_LIST);
    expect(ids).not.toContain('NCT2');
  });

  test('keeps the first page of a search that is paged far', async () => {
    await cachePage([buildTrialCopy({ id: 'NCT2' })], { term: 'asthma' });
    await cachePage(OLDER_COPIES, { term: 'asthma', isFirstPage: false });
    expect(await searchIds()).toContain('NCT2');
  });

  test('keeps the first unfiltered page, also after a search has returned its records', async () => {
    await cachePage([buildTrialCopy()], { term: 'earlier' });
    await cachePage(OLDER_COPIES, { term: 'later' });
    expect(await searchIds()).toContain('NCT1');
  });
});
