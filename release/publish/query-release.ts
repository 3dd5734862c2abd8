import type { Database as SqlJsConnection } from 'sql.js';

import { createDatabase, type Database } from '@/storage/database';
import { importDataFile } from '@/storage/release/install/import-data-file';

import { createReleaseTables } from './create-tables';
import { getFileBytes, type PublishedRelease } from './release-directory';
import { createSqlJsDriver, openSqlJsConnection } from './sql-js-driver';

/** Holds the search index of ten times the real data, which is filled in random order. */
const PAGE_CACHE_KIBIBYTES = 65_536;

/** Runs `operation` on the rows of `release`, imported as the app imports them. */
export async function queryRelease<Result>(
  release: PublishedRelease,
  operation: (database: Database, connection: SqlJsConnection) => Promise<Result>,
): Promise<Result> {
  const connection = await openSqlJsConnection();
  try {
    const driver = createSqlJsDriver(connection);
    await driver.executeScript(`PRAGMA cache_size = -${PAGE_CACHE_KIBIBYTES}; BEGIN`);
    await createReleaseTables(driver);
    for (const part of release.index.parts) {
      await importDataFile(driver, { sql: 'SELECT ?', parameters: [getFileBytes(release, part)] });
    }
    await driver.executeScript('COMMIT');
    return await operation(createDatabase(driver), connection);
  } finally {
    connection.close();
  }
}
