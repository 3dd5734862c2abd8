import { Mutex } from 'async-mutex';
import noop from 'lodash/noop';

import { createDatabase, type Database, type SqlDriver } from './database';
import type { SqliteFile } from './sqlite-file';

export type DatabaseOperation<Result> = (database: Database) => Promise<Result>;

type TransactionOperation<Result> = (database: Database, driver: SqlDriver) => Promise<Result>;

/**
 * One database file, opened on first use. Operations run one at a time, because a connection
 * allows neither overlapping transactions nor erasing the file during a read.
 */
export class SqliteStore {
  private readonly mutex = new Mutex();
  private file: SqliteFile | null = null;

  constructor(private readonly openFile: () => Promise<SqliteFile>) {}

  runExclusive<Result>(operation: (file: SqliteFile) => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      this.file ??= await this.openFile();
      return operation(this.file);
    });
  }

  runQuery<Result>(operation: DatabaseOperation<Result>): Promise<Result> {
    return this.runExclusive((file) => operation(createDatabase(file)));
  }

  runTransaction<Result>(operation: TransactionOperation<Result>): Promise<Result> {
    return this.runExclusive((file) => runTransaction(file, operation));
  }
}

export async function runTransaction<Result>(
  driver: SqlDriver,
  operation: TransactionOperation<Result>,
): Promise<Result> {
  await driver.executeScript('BEGIN');
  try {
    const result = await operation(createDatabase(driver), driver);
    await driver.executeScript('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and the ROLLBACK error would hide the cause.
    await driver.executeScript('ROLLBACK').catch(noop);
    throw error;
  }
}
