import { queryValue, type SqlDriver } from '../database';
import { runTransaction } from '../sqlite-store';
import { getStorageFailure } from '../storage-failure';

/** Replaces the table by an empty one if a page of it, or of one of its indexes, is corrupt. */
export async function resetTableIfCorrupt(driver: SqlDriver, tableName: string): Promise<void> {
  if (!(await isTableCorrupt(driver, tableName))) return;
  const definitions = await driver.queryRows(
    'SELECT sql FROM sqlite_schema WHERE tbl_name = ? AND sql NOT NULL ORDER BY rowid',
    [tableName],
  );
  // DROP TABLE reads every page of the table, so it fails. This leaves those pages unreferenced.
  await runTransaction(driver, async () => {
    await driver.executeScript('PRAGMA writable_schema = ON');
    try {
      await driver.queryRows('DELETE FROM sqlite_schema WHERE tbl_name = ?', [tableName]);
    } finally {
      await driver.executeScript('PRAGMA writable_schema = RESET');
    }
    await driver.executeScript(definitions.flat().join(';'));
  });
}

async function isTableCorrupt(driver: SqlDriver, tableName: string): Promise<boolean> {
  try {
    return (await queryValue(driver, `PRAGMA integrity_check(${tableName})`)) !== 'ok';
  } catch (error) {
    if (getStorageFailure(error) === 'corrupt') return true;
    throw error;
  }
}
