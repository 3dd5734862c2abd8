import { createDatabase } from '@/storage/database';
import { createReleaseTables } from '@release/publish/create-tables';
import { createSqlJsDriver, openSqlJsConnection } from '@release/publish/sql-js-driver';

export async function createReleaseDatabase() {
  const driver = createSqlJsDriver(await openSqlJsConnection());
  await createReleaseTables(driver);
  return createDatabase(driver);
}
