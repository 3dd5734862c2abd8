import { createDatabase } from '@/storage/database';
import { createReleaseTables } from '@release/database/create-tables';
import { createSqlJsDriver, openSqlJsConnection } from '@release/database/sql-js-driver';

export async function createReleaseDatabase() {
  const driver = createSqlJsDriver(await openSqlJsConnection());
  await createReleaseTables(driver);
  return createDatabase(driver);
}
