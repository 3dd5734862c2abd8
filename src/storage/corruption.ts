import { queryValue, type SqlDriver } from './database';
import { getStorageFailure } from './storage-failure';

// quick_check also returns a row for a page that an I/O or memory error kept it from reading.
const UNREAD_PAGE_PATTERN = /(unable|failed) to get (the )?page/;

/** Reads every page, so it is too slow for the start-up path. A check that cannot run is false. */
export async function isFileCorrupt(file: SqlDriver): Promise<boolean> {
  try {
    const result = String(await queryValue(file, 'PRAGMA quick_check(1)'));
    return result !== 'ok' && !UNREAD_PAGE_PATTERN.test(result);
  } catch (error) {
    return getStorageFailure(error) === 'corrupt';
  }
}
