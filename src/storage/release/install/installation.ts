import { sql } from 'drizzle-orm';

import type { Manifest } from '@/models/release';

import { createDatabase, queryValue, type SqlDriver } from '../../database';
import type { SqliteFile } from '../../sqlite-file';
import { runTransaction } from '../../sqlite-store';
import { buildCreateScript, describeTable, getLayout, RELEASE_TABLES } from '../release-tables';
import { buildTermIndexScript } from '../search/term-triggers';
import * as localSchema from './local-schema';

const { installation } = localSchema;

const LOCAL_SCHEMA_VERSION = 1;

/** Differs between app versions that would import the same release differently. */
export const SCHEMA_SIGNATURE = JSON.stringify([
  buildCreateScript(RELEASE_TABLES),
  buildTermIndexScript(),
  RELEASE_TABLES.flatMap((table) => table.columns.flatMap((column) => column.enumValues ?? [])),
]);

export type Installation = typeof installation.$inferSelect;

/** Call it before an install, outside any transaction. */
export async function prepareReleaseFile(file: SqliteFile): Promise<void> {
  if (!(await hasLocalTables(file))) await createLocalTables(file);
  // On web, expo-sqlite has no room for a temporary file.
  await file.executeScript('PRAGMA temp_store = MEMORY');
}

/** A file without the local tables holds nothing that this app version can read. */
async function createLocalTables(file: SqliteFile): Promise<void> {
  await file.erase();
  // Label text fills large pages better than SQLite's default of 4,096 bytes.
  await file.executeScript('PRAGMA page_size = 16384; PRAGMA auto_vacuum = INCREMENTAL');
  const createScript = buildCreateScript(Object.values(localSchema).map(describeTable));
  await runTransaction(file, () =>
    file.executeScript(`${createScript}; PRAGMA user_version = ${LOCAL_SCHEMA_VERSION}`),
  );
}

export async function findInstallation(driver: SqlDriver): Promise<Installation | null> {
  if (!(await hasLocalTables(driver))) return null;
  const [row] = await createDatabase(driver)
    .select()
    .from(installation)
    .where(sql`json_valid(${installation.layout})`);
  return row ?? null;
}

export async function recordInstallation(driver: SqlDriver, manifest: Manifest): Promise<void> {
  const database = createDatabase(driver);
  await database.delete(installation);
  await database.insert(installation).values({
    sha256: manifest.sha256,
    publishedAt: manifest.publishedAt,
    installedAt: new Date().toISOString(),
    layout: getLayout(RELEASE_TABLES),
    schemaSignature: SCHEMA_SIGNATURE,
  });
}

/** True when change files would not give the rows that this app version imports from the parts. */
export function needsReinstall({ schemaSignature }: Installation): boolean {
  return schemaSignature !== SCHEMA_SIGNATURE;
}

/** Makes the next refresh download the parts. The installed rows stay until then. */
export async function requestReinstall(driver: SqlDriver): Promise<void> {
  await createDatabase(driver).update(installation).set({ schemaSignature: null });
}

async function hasLocalTables(driver: SqlDriver): Promise<boolean> {
  return (await queryValue(driver, 'PRAGMA user_version')) === LOCAL_SCHEMA_VERSION;
}
