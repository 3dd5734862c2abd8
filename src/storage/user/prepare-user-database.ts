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

const CREATE_SETTINGS_SQL =
  'CREATE TABLE IF NOT EXISTS settings (name text PRIMARY KEY NOT NULL, value text)';

/**
 * Brings a newly opened user.db to the current format, replaces corrupt settings and erases expired
 * entries. The last two may fail, because notes must stay readable on a full disk.
 */
export async function prepareUserDatabase(
  driver: SqlDriver,
  cacheStore: SqliteStore,
): Promise<void> {
  if (await isTableCorrupt(driver, 'settings')) await unlinkTable(driver, 'settings').catch(noop);

  if ((await getFormatVersion(driver)) === 1) await migrateFormat1(driver, cacheStore);
  else await applyMigrations(driver, bundle.migrations);

  // Without this, the text of an erased note stays in the file's free pages.
  await driver.executeScript('PRAGMA secure_delete = ON');
  await driver.executeScript(CREATE_SETTINGS_SQL).catch(noop);
  await deleteExpiredEntries(createDatabase(driver), new Date()).catch(noop);
}

async function migrateFormat1(driver: SqlDriver, cacheStore: SqliteStore): Promise<void> {
  const cachedCopies = await moveFormat1Caches(driver, cacheStore);
  await applyMigrations(driver, bundle.migrations);
  // Format 1 kept the newest copy of a starred record in its cache alone.
  await updateStarredCopies(createDatabase(driver), cachedCopies);
}
