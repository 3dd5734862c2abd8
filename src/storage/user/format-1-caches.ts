import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import noop from 'lodash/noop';

import { parseRecordCopy, type RecordCopy } from '@/models/live/record-copy';

import { buildCacheRow } from '../cache/live-cache-repository';
import { cachedLiveRecords, viewedLists } from '../cache/schema';
import { createDatabase, type SqlDriver } from '../database';
import { insertRows } from '../insert-rows';
import { lenientJson } from '../json-column';
import type { SqliteStore } from '../sqlite-store';
import { resetTableIfCorrupt } from './table-repair';

const CACHE_TABLE_NAMES = ['cached_confirmations', 'cached_live_records', 'viewed_lists'];

const format1LiveRecords = sqliteTable('cached_live_records', {
  record: lenientJson('record'),
  dataDate: text('data_date'),
});

const format1ViewedLists = sqliteTable('viewed_lists', {
  region: text('region').notNull(),
  fingerprints: text('fingerprints').notNull(),
});

/**
 * Copies the intact caches of a format 1 user.db to `cacheStore`, and empties the corrupt ones so
 * that the next migration can drop them. Resolves to the live records that were readable.
 */
export async function exportFormat1Caches(
  driver: SqlDriver,
  cacheStore: SqliteStore,
): Promise<RecordCopy[]> {
  for (const tableName of CACHE_TABLE_NAMES) await resetTableIfCorrupt(driver, tableName);

  const userDatabase = createDatabase(driver);
  const viewedListRows = await userDatabase.select().from(format1ViewedLists);
  const liveRows = await userDatabase.select().from(format1LiveRecords);
  const copies = liveRows.flatMap((row) => parseRecordCopy({ ...row, retrievedAt: null }) ?? []);
  await cacheStore
    .runTransaction(async (cacheDatabase) => {
      await insertRows(cacheDatabase, viewedLists, viewedListRows);
      await insertRows(cacheDatabase, cachedLiveRecords, copies.map(buildCacheRow));
    })
    // A cache that cannot be written must not keep the user from their notes.
    .catch(noop);
  return copies;
}
