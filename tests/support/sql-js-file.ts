import type { SqliteFile } from '@/storage/sqlite-file';
import { createSqlJsDriver, openSqlJsConnection } from '@release/publish/sql-js-driver';

/** An in-memory `SqliteFile`, since expo-sqlite does not run in Jest. */
export async function openSqlJsFile(): Promise<SqliteFile> {
  let driver = createSqlJsDriver(await openSqlJsConnection());
  return {
    executeScript: (sql) => driver.executeScript(sql),
    queryRows: (sql, parameters) => driver.queryRows(sql, parameters),
    async erase() {
      driver = createSqlJsDriver(await openSqlJsConnection());
    },
  };
}
