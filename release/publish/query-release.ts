import type { Database as SqlJsConnection } from 'sql.js';

import { createDatabase, type Database } from '@/storage/database';
import { importDataFile } from '@/storage/release/install/import-data-file';

import { createReleaseTables } from './create-tables';
import { getFileBytes, type PublishedRelease } from './release-directory';
import { createSqlJsDriver, openSqlJsConnection } from './sql-js-driver';

/** Runs `operation` on the rows of `release`, imported as the app imports them. */
export async function queryRelease<Result>(
  release: PublishedRelease,
  operation: (database: Database, connection: SqlJsConnection) => Promise<Result>,
): Promise<Result> {
  const connection = await openSqlJsConnection();
  try {
    const driver = createSqlJsDriver(connection);
    await createReleaseTables(driver);
    for (const part of release.index.parts) {
      await importDataFile(driver, getFileBytes(release, part));
    }
    return await operation(createDatabase(driver), connection);
  } finally {
    connection.close();
  }
}
