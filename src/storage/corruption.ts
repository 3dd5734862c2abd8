import { queryValue, type SqlDriver } from './database';
import { getStorageFailure } from './storage-failure';

// quick_check also returns a row for a page that an I/O or memory error kept it from reading.
const UNREAD_PAGE_PATTERN = /(unable|failed) to get (the )?page/;

/** Reads every page, so it is too slow for the start-up path. A check that cannot run is false. */
export function isFileCorrupt(file: SqlDriver): Promise<boolean> {
  return detectCorruption(file, 'PRAGMA quick_check(1)');
}

/** Reads the pages of the table and of its indexes. */
export function isTableCorrupt(file: SqlDriver, tableName: string): Promise<boolean> {
  return detectCorruption(file, `PRAGMA quick_check(${tableName})`);
}

async function detectCorruption(file: SqlDriver, checkSql: string): Promise<boolean> {
  try {
    const result = String(await queryValue(file, checkSql));
    return result !== 'ok' && !UNREAD_PAGE_PATTERN.test(result);
  } catch (error) {
    return getStorageFailure(error) === 'corrupt';
  }
}
