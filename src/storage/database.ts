import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

export type SqlValue = string | number | Uint8Array | null;

/** One SQLite connection: expo-sqlite in the app, sql.js in the builder and the tests. */
export interface SqlDriver {
  executeScript(sql: string): Promise<void>;
  queryRows(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
}

export type Database = SqliteRemoteDatabase;

export interface Page {
  limit: number;
  offset: number;
}

export function createDatabase(driver: SqlDriver): Database {
  return drizzle(async (sql, parameters, method) => {
    const rows = await driver.queryRows(sql, parameters);
    // For `get`, Drizzle expects the row itself, and undefined when there is none.
    return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
  });
}

/** The first column of the first row. */
export async function queryValue(driver: SqlDriver, sql: string): Promise<SqlValue | undefined> {
  const [row] = await driver.queryRows(sql, []);
  return row?.[0];
}
