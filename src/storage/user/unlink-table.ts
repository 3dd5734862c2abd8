import type { SqlDriver } from '../database';

/** Unlike DROP TABLE, this reads no page of the table. Its pages stay unused until a VACUUM. */
export async function unlinkTable(driver: SqlDriver, tableName: string): Promise<void> {
  await driver.executeScript('PRAGMA writable_schema = ON');
  try {
    await driver.queryRows('DELETE FROM sqlite_schema WHERE tbl_name = ?', [tableName]);
  } finally {
    await driver.executeScript('PRAGMA writable_schema = RESET');
  }
}
