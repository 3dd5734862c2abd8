import { RELEASE_FORMAT_VERSION } from '@/models/release';
import { createDatabase } from '@/storage/database';
import { insertRows } from '@/storage/insert-rows';
import { insertReleaseMetadata } from '@/storage/release/metadata-repository';
import { dosings } from '@/storage/release/schema/labels';
import { createReleaseTables } from '@release/publish/create-tables';
import { createSqlJsDriver, openSqlJsConnection } from '@release/publish/sql-js-driver';

/** A built release that holds only its metadata and `dosingRows`. */
export async function buildMinimalRelease(version, { date = '2026-09-01', dosingRows = [] } = {}) {
  const metadata = {
    version,
    publishedAt: `${date}T06:00:00.000Z`,
    formatVersion: RELEASE_FORMAT_VERSION,
    sources: [],
    decisionWindow: null,
  };
  const connection = await openSqlJsConnection();
  const driver = createSqlJsDriver(connection);
  await createReleaseTables(driver);
  await insertReleaseMetadata(createDatabase(driver), metadata);
  await insertRows(createDatabase(driver), dosings, dosingRows);
  return { metadata, bytes: connection.export() };
}
