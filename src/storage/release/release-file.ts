import type { InstalledRelease } from '@/models/release';

import { createDatabase, queryValue, type SqlDriver } from '../database';
import type { SqliteStore } from '../sqlite-store';
import { findInstallation } from './install/installation';
import { getReleaseMetadata } from './metadata-repository';
import { coversAppSchema } from './release-tables';

const PAGES_PER_VACUUM_STEP = 128;
/** Holds the index pages that one part changes, so that each is written once. */
const IMPORT_CACHE_KIBIBYTES = 8192;

/** Null without a release, or with one that lacks a table or column of this app version. */
export async function findInstalledRelease(file: SqlDriver): Promise<InstalledRelease | null> {
  const installation = await findInstallation(file);
  if (!installation || !coversAppSchema(installation.layout)) return null;
  return { ...(await getReleaseMetadata(createDatabase(file))), sha256: installation.sha256 };
}

/** Enlarges SQLite's page cache while `operation` runs. */
export async function runWithImportCache(
  store: SqliteStore,
  operation: () => Promise<void>,
): Promise<void> {
  const setCacheSize = (cacheSize: number): Promise<void> =>
    store.runExclusive((file) => file.executeScript(`PRAGMA cache_size = ${cacheSize}`));
  const previousSize = await store.runExclusive((file) => queryValue(file, 'PRAGMA cache_size'));
  await setCacheSize(-IMPORT_CACHE_KIBIBYTES);
  try {
    await operation();
  } finally {
    await setCacheSize(Number(previousSize));
  }
}

/** Returns the pages of replaced tables to the system, in steps between which screens can read. */
export async function shrinkReleaseFile(store: SqliteStore, signal?: AbortSignal): Promise<void> {
  const freePageCount = Number(
    await store.runExclusive((file) => queryValue(file, 'PRAGMA freelist_count')),
  );
  for (let pageCount = 0; pageCount < freePageCount; pageCount += PAGES_PER_VACUUM_STEP) {
    if (signal?.aborted) return;
    await store.runExclusive((file) =>
      file.executeScript(`PRAGMA incremental_vacuum(${PAGES_PER_VACUUM_STEP})`),
    );
  }
}

export async function getFileByteCount(file: SqlDriver): Promise<number> {
  return Number(
    await queryValue(
      file,
      'SELECT page_count * page_size FROM pragma_page_count(), pragma_page_size()',
    ),
  );
}
