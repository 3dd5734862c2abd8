import initSqlJs, { type Database as SqlJsConnection } from 'sql.js';

import type { SqlDriver } from '@/storage/database';

/** Opens `bytes` as an in-memory database, or an empty one. */
export async function openSqlJsConnection(bytes?: Uint8Array): Promise<SqlJsConnection> {
  const { Database } = await initSqlJs();
  return new Database(bytes);
}

export function createSqlJsDriver(connection: SqlJsConnection): SqlDriver {
  return {
    executeScript: async (sql) => void connection.exec(sql),
    queryRows: async (sql, parameters) => connection.exec(sql, parameters)[0]?.values ?? [],
  };
}
