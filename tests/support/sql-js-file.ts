import type { SqliteFile } from '@/storage/sqlite-file';
import { createSqlJsDriver, openSqlJsConnection } from '@release/publish/sql-js-driver';

/** An in-memory `SqliteFile`, since expo-sqlite does not run in Jest. */
export async function openSqlJsFile(): Promise<SqliteFile> {
  let driver = createSqlJsDriver(await openSqlJsConnection());
  const replaceContents = async (bytes?: Uint8Array) => {
    driver = createSqlJsDriver(await openSqlJsConnection(bytes));
  };
  return {
    executeScript: (sql) => driver.executeScript(sql),
    queryRows: (sql, parameters) => driver.queryRows(sql, parameters),
    erase: () => replaceContents(),
    async stageReplacement(bytes) {
      const staged = await openSqlJsConnection(bytes);
      return {
        ...createSqlJsDriver(staged),
        replaceFile: () => replaceContents(staged.export()),
        close: async () => staged.close(),
      };
    },
  };
}
