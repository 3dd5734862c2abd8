import noop from 'lodash/noop';

import { applyMigrations, getFormatVersion } from '../apply-migrations';
import { isTableCorrupt } from '../corruption';
import { createDatabase, type SqlDriver } from '../database';
import type { SqliteStore } from '../sqlite-store';
import { moveFormat1Caches } from './format-1-caches';
import bundle from './migrations/migrations';
import { deleteExpiredEntries } from './removed-entry-repository';
import { unlinkTable } from './unlink-table';
import { updateStarredCopies } from './watchlist-repository';

/** The columns of each table that holds no text of the user's, and is replaced when corrupt. */
const REPLACEABLE_TABLES = {
  settings: 'name text PRIMARY KEY NOT NULL, value text',
  seen_marks:
    'medicine_id text PRIMARY KEY NOT NULL, release_date text NOT NULL, event_ids text NOT NULL',
};

/**
 * Brings a newly opened user.db to the current format, replaces corrupt tables and erases expired
 * entries. The last two may fail, because notes must stay readable on a full disk.
 */
export async function prepareUserDatabase(
  driver: SqlDriver,
  cacheStore: SqliteStore,
): Promise<void> {
  for (const tableName of Object.keys(REPLACEABLE_TABLES)) {
    if (await isTableCorrupt(driver, tableName)) await unlinkTable(driver, tableName).catch(noop);
  }

  if ((await getFormatVersion(driver)) === 1) await migrateFormat1(driver, cacheStore);
  else await applyMigrations(driver, bundle.migrations);

  // Without this, the text of an erased note stays in the file's free pages.
  await driver.executeScript('PRAGMA secure_delete = ON');
  for (const [tableName, columns] of Object.entries(REPLACEABLE_TABLES)) {
    await driver.executeScript(`CREATE TABLE IF NOT EXISTS ${tableName} (${columns})`).catch(noop);
  }
  await deleteExpiredEntries(createDatabase(driver), new Date()).catch(noop);
}

async function migrateFormat1(driver: SqlDriver, cacheStore: SqliteStore): Promise<void> {
  const cachedCopies = await moveFormat1Caches(driver, cacheStore);
  await applyMigrations(driver, bundle.migrations);
  // Format 1 kept the newest copy of a starred record in its cache alone.
  await updateStarredCopies(createDatabase(driver), cachedCopies);
}
