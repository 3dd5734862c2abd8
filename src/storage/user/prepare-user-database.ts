import noop from 'lodash/noop';

import { applyMigrations, getFormatVersion } from '../apply-migrations';
import { createDatabase, type SqlDriver } from '../database';
import type { SqliteStore } from '../sqlite-store';
import { exportFormat1Caches } from './format-1-caches';
import bundle from './migrations/migrations';
import { deleteExpiredEntries } from './removed-entry-repository';
import { resetTableIfCorrupt } from './table-repair';
import { updateStarredCopies } from './watchlist-repository';

/** Brings a newly opened user.db to the current format, and runs its maintenance. */
export async function prepareUserDatabase(
  driver: SqlDriver,
  cacheStore: SqliteStore,
): Promise<void> {
  if ((await getFormatVersion(driver)) === 1) await migrateFormat1(driver, cacheStore);
  else await applyMigrations(driver, bundle.migrations);

  // Without this, the text of an erased note stays in the file's free pages.
  await driver.executeScript('PRAGMA secure_delete = ON');
  // These write, so they fail on a full disk, where the notes must still be readable.
  await resetTableIfCorrupt(driver, 'settings').catch(noop);
  await deleteExpiredEntries(createDatabase(driver), new Date()).catch(noop);
}

async function migrateFormat1(driver: SqlDriver, cacheStore: SqliteStore): Promise<void> {
  const cachedCopies = await exportFormat1Caches(driver, cacheStore);
  await applyMigrations(driver, bundle.migrations);
  // Format 1 kept the newest copy of a starred record in its cache alone.
  await updateStarredCopies(createDatabase(driver), cachedCopies);
  // Returns the space of the dropped caches, if the disk has room for the temporary copy.
  await driver.executeScript('VACUUM').catch(noop);
}
