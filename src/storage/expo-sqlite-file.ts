import { Mutex } from 'async-mutex';
import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqliteFile } from './sqlite-file';
import { StatementCache } from './statement-cache';

// expo-sqlite fails on web when two first opens overlap.
const openMutex = new Mutex();

export async function openExpoSqliteFile(fileName: string): Promise<SqliteFile> {
  const openConnection = (): Promise<SQLiteDatabase> =>
    openMutex.runExclusive(() => openDatabaseAsync(fileName));
  let connection = await openConnection();
  let statements = new StatementCache(connection);

  return {
    executeScript: (sql) => connection.execAsync(sql),
    queryRows: (sql, parameters) => statements.queryRows(sql, parameters),
    async erase() {
      await statements.finalizeStatements();
      await connection.closeAsync();
      try {
        await deleteDatabaseAsync(fileName);
      } finally {
        connection = await openConnection();
        statements = new StatementCache(connection);
      }
    },
  };
}
