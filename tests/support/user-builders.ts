import type { WatchItem } from '@/models/user/watch-item';
import { createDatabase } from '@/storage/database';
import { migrateUserDatabase } from '@/storage/user/migrate-user-database';

import { openSqlJsFile } from './sql-js-file';

export function buildWatchItem(overrides: Partial<WatchItem> = {}): WatchItem {
  return {
    id: 'item-1',
    targetType: 'medicine',
    targetId: 'eu-009101',
    name: 'Zerolyn',
    description: 'maveltinib',
    liveRecord: null,
    note: '',
    createdAt: '2027-01-04T09:00:00.000Z',
    updatedAt: '2027-01-05T09:00:00.000Z',
    ...overrides,
  };
}

export async function createUserDatabase(existingContentsSql = '') {
  const file = await openSqlJsFile();
  await file.executeScript(existingContentsSql);
  await migrateUserDatabase(file);
  return createDatabase(file);
}
