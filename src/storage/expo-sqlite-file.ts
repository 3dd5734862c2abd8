import { Mutex } from 'async-mutex';
import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import noop from 'lodash/noop';

import type { SqlDriver, SqlValue } from './database';
import type { SqliteFile } from './sqlite-file';

// expo-sqlite fails on web when two first opens overlap.
const openMutex = new Mutex();

export async function openExpoSqliteFile(fileName: string): Promise<SqliteFile> {
  const openConnection = (): Promise<SQLiteDatabase> =>
    openMutex.runExclusive(() => openDatabaseAsync(fileName));
  let connection = await openConnection();

  return {
    ...createDriver(() => connection),
    async erase() {
      await connection.closeAsync();
      try {
        await deleteDatabaseAsync(fileName);
      } finally {
        connection = await openConnection();
      }
    },
  };
}

function createDriver(getConnection: () => SQLiteDatabase): SqlDriver {
  return {
    executeScript: (sql) => getConnection().execAsync(sql),
    async queryRows(sql, parameters) {
      const statement = await getConnection().prepareAsync(sql);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } finally {
        // After a failed step, finalizeAsync rejects too and would hide the cause.
        await statement.finalizeAsync().catch(noop);
      }
    },
  };
}
