import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import noop from 'lodash/noop';

import { parseRecordCopy, type RecordCopy } from '@/models/live/record-copy';

import { buildCacheRow } from '../cache/live-cache-repository';
import { cachedLiveRecords } from '../cache/schema';
import { createDatabase, type SqlDriver } from '../database';
import { insertRows } from '../insert-rows';
import { lenientJson } from '../json-column';
import type { SqliteStore } from '../sqlite-store';
import { unlinkTable } from './unlink-table';

const CACHE_TABLE_NAMES = ['cached_confirmations', 'cached_live_records', 'viewed_lists'];

const format1LiveRecords = sqliteTable('cached_live_records', {
  record: lenientJson('record'),
  dataDate: text('data_date'),
});

/**
 * Moves the readable live records of a format 1 user.db to `cacheStore`, and resolves to them. The
 * viewed lists are discarded, because their ids and dates would mark old rows as New or Changed.
 */
export async function moveFormat1Caches(
  driver: SqlDriver,
  cacheStore: SqliteStore,
): Promise<RecordCopy[]> {
  const liveRows = await createDatabase(driver)
    .select()
    .from(format1LiveRecords)
    .catch(() => []);
  const copies = liveRows.flatMap((row) => parseRecordCopy({ ...row, retrievedAt: null }) ?? []);
  await cacheStore
    .runTransaction((database) =>
      insertRows(database, cachedLiveRecords, copies.map(buildCacheRow)),
    )
    // A cache that cannot be written must not keep the user from their notes.
    .catch(noop);

  for (const tableName of CACHE_TABLE_NAMES) await unlinkTable(driver, tableName);
  // Rebuilds the file without those pages and its free ones, if the disk has room for a copy.
  await driver.executeScript('VACUUM').catch(noop);
  return copies;
}
