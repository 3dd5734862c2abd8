import { DrizzleQueryError } from 'drizzle-orm';

import { queryValue, type SqlDriver } from './database';

// SQLite's messages for SQLITE_CORRUPT and SQLITE_NOTADB.
const CORRUPTION_PATTERN =
  /database disk image is malformed|malformed database schema|file is not a database/;
// quick_check also returns a row for a page that an I/O or memory error kept it from reading.
const UNREAD_PAGE_PATTERN = /(unable|failed) to get (the )?page/;

/** True only when SQLite reported corruption: not for a lock, an I/O error or a lack of memory. */
export function isCorruptionError(error: unknown): boolean {
  // Drizzle's own message is the query with its parameters, which can hold a user's text.
  return CORRUPTION_PATTERN.test(String(error instanceof DrizzleQueryError ? error.cause : error));
}

/** Reads every page, so it is too slow for the start-up path. A check that cannot run is false. */
export async function isFileCorrupt(file: SqlDriver): Promise<boolean> {
  try {
    const result = String(await queryValue(file, 'PRAGMA quick_check(1)'));
    return result !== 'ok' && !UNREAD_PAGE_PATTERN.test(result);
  } catch (error) {
    return isCorruptionError(error);
  }
}
