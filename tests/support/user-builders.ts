import type { RecordCopy } from '@/models/live/record-copy';
import type { Trial } from '@/models/live/trial';
import type { SavedFilter } from '@/models/user/saved-filter';
import type { WatchItem } from '@/models/user/watch-item';
import { CacheStore } from '@/storage/cache/cache-store';
import { createDatabase } from '@/storage/database';
import { prepareUserDatabase } from '@/storage/user/prepare-user-database';

import { openSqlJsFile } from './sql-js-file';

export function buildWatchItem(overrides: Partial<WatchItem> = {}): WatchItem {
  return {
    id: 'item-1',
    targetType: 'medicine',
    targetId: 'eu-009101',
    name: 'Zerolyn',
    description: 'maveltinib',
    region: null,
    liveRecord: null,
    liveDataDate: null,
    liveRetrievedAt: null,
    note: '',
    createdAt: '2027-01-04T09:00:00.000Z',
    updatedAt: '2027-01-05T09:00:00.000Z',
    ...overrides,
  };
}

export function buildSavedFilter(overrides: Partial<SavedFilter> = {}): SavedFilter {
  return {
    id: 'filter-1',
    screen: 'eu',
    name: 'Orphans',
    params: { flags: ['isOrphan'] },
    createdAt: '2027-01-04T09:00:00.000Z',
    ...overrides,
  };
}

export function buildTrialCopy(
  overrides: Partial<Trial> = {},
  dataDate = '2027-01-04',
): RecordCopy {
  const record: Trial = {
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
    ...overrides,
  };
  return { record, dataDate, retrievedAt: `${dataDate}T12:00:00.000Z` };
}

export async function createUserDatabase(existingContentsSql = '') {
  const file = await openSqlJsFile();
  await file.executeScript(existingContentsSql);
  await prepareUserDatabase(file, new CacheStore(() => openSqlJsFile()));
  return createDatabase(file);
}
