import { eq, getTableName, isNotNull } from 'drizzle-orm';

import { createDatabase, queryValue, type SqlDriver } from '../../database';
import { buildCreateScript, RELEASE_TABLES } from '../release-tables';
import {
  buildTermTableScript,
  buildTermTriggerScript,
  TERM_INDEXES,
} from '../search/term-triggers';
import { importDataFile, type FileQuery } from './import-data-file';
import { stagedFiles, undoLog } from './local-schema';
import { buildTermBucketScript, dropTermBuckets, indexNextBucket } from './term-buckets';
import { restorePublishedRows } from './undo-log';

const STAGING_PREFIX = 'staging_';
const STAGED_FILES = getTableName(stagedFiles);
const STAGING_TABLES = RELEASE_TABLES.map((table) => ({
  ...table,
  name: STAGING_PREFIX + table.name,
}));

// The caller of each function holds a transaction.

export interface Download {
  /** Equal for downloads of the same files by the same app schema. */
  id: string;
  kind: 'parts' | 'changes';
}

/** Resolves to the number of files that are staged already. Those of another download are removed. */
export async function startStaging(driver: SqlDriver, download: Download): Promise<number> {
  const database = createDatabase(driver);
  const stagedCount = await database.$count(stagedFiles, eq(stagedFiles.downloadId, download.id));
  if (stagedCount > 0) return stagedCount;

  await database.delete(stagedFiles);
  await dropTables(driver, `name GLOB '${STAGING_PREFIX}*'`);
  if (download.kind === 'parts') {
    // An index cannot be renamed, so its name must differ from the installed one's.
    const nameSuffix = `_${String(await queryValue(driver, 'PRAGMA schema_version'))}`;
    await driver.executeScript(buildCreateScript(STAGING_TABLES, nameSuffix));
    await driver.executeScript(buildTermTableScript(STAGING_PREFIX));
    await driver.executeScript(buildTermBucketScript(STAGING_PREFIX));
  }
  return 0;
}

/** Stores the next verified file of `download` where no screen reads it. */
export async function stageFile(
  driver: SqlDriver,
  download: Download,
  bytes: Uint8Array,
): Promise<void> {
  // Drizzle's blob column needs Node's Buffer, so `content` is written and read in plain SQL.
  await driver.queryRows(`INSERT INTO ${STAGED_FILES} (download_id, content) VALUES (?, ?)`, [
    download.id,
    bytes,
  ]);
}

/**
 * Imports one staged part, or else indexes some search terms. Call it after the last `stageFile`,
 * until it resolves to false.
 */
export async function fillStagingTables(driver: SqlDriver, download: Download): Promise<boolean> {
  if (download.kind === 'changes') return false;
  return (await importNextPart(driver)) || indexNextBucket(driver, STAGING_PREFIX);
}

/** Leaves exactly the published rows of the downloaded release in the release tables. */
export async function applyStagedFiles(driver: SqlDriver, download: Download): Promise<void> {
  if (download.kind === 'parts') await replaceTables(driver);
  else await importChangeFiles(driver);
  await createDatabase(driver).delete(stagedFiles);
}

async function importNextPart(driver: SqlDriver): Promise<boolean> {
  const database = createDatabase(driver);
  const { position, content } = stagedFiles;
  const [part] = await database
    .select({ position })
    .from(stagedFiles)
    .where(isNotNull(content))
    .orderBy(position)
    .limit(1);
  if (!part) return false;
  await importDataFile(driver, buildFileQuery(part.position), STAGING_PREFIX);
  // The rows of the next part reuse these pages.
  await database.update(stagedFiles).set({ content: null }).where(eq(position, part.position));
  return true;
}

async function replaceTables(driver: SqlDriver): Promise<void> {
  await createDatabase(driver).delete(undoLog);
  await dropTermBuckets(driver, STAGING_PREFIX);
  await dropTables(
    driver,
    `name NOT GLOB '${STAGING_PREFIX}*' AND name NOT GLOB 'local_*' AND name NOT GLOB 'sqlite_*'`,
  );
  for (const { name } of [...RELEASE_TABLES, ...TERM_INDEXES]) {
    await driver.executeScript(`ALTER TABLE "${STAGING_PREFIX}${name}" RENAME TO "${name}"`);
  }
  await driver.executeScript(buildTermTriggerScript());
}

async function importChangeFiles(driver: SqlDriver): Promise<void> {
  await restorePublishedRows(driver);
  // Without this, the terms of a record that INSERT OR REPLACE deletes would stay in the index.
  await driver.executeScript('PRAGMA recursive_triggers = ON');
  const { position } = stagedFiles;
  const rows = await createDatabase(driver)
    .select({ position })
    .from(stagedFiles)
    .orderBy(position);
  for (const row of rows) await importDataFile(driver, buildFileQuery(row.position));
}

function buildFileQuery(position: number): FileQuery {
  return { sql: `SELECT content FROM ${STAGED_FILES} WHERE position = ?`, parameters: [position] };
}

async function dropTables(driver: SqlDriver, nameCondition: string): Promise<void> {
  const rows = await driver.queryRows(
    `SELECT name FROM sqlite_schema WHERE type = 'table' AND ${nameCondition}`,
    [],
  );
  for (const [name] of rows) await driver.executeScript(`DROP TABLE "${String(name)}"`);
}
