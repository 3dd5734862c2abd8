import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { z } from 'zod';

import type { SqlDriver, SqlValue } from '../../database';
import { isJsonColumn, joinColumns, RELEASE_TABLES, type ReleaseTable } from '../release-tables';

const sectionHeaderSchema = z.object({
  table: z.string(),
  action: z.enum(['write', 'delete']),
  columns: z.array(z.string()),
});

/** A part or change file is a JSON array of sections: a header with `rows`, each an array of values. */
export type SectionHeader = z.infer<typeof sectionHeaderSchema>;

/** A SELECT whose only value is the bytes of a file. */
export interface FileQuery {
  sql: string;
  parameters: SqlValue[];
}

interface Section extends SectionHeader {
  /** A WITH clause that defines `file_rows`, whose `value` is one row. */
  rowsClause: string;
}

/**
 * Imports a part or a change file into the tables named with `tablePrefix`, skipping unknown tables
 * and columns. SQLite parses the file, so the JavaScript thread stays free.
 */
export async function importDataFile(
  driver: SqlDriver,
  fileQuery: FileQuery,
  tablePrefix = '',
): Promise<void> {
  for (const section of await loadSections(driver, fileQuery)) {
    const table = RELEASE_TABLES.find(({ name }) => name === section.table);
    if (!table) continue;
    const targetTable = { ...table, name: tablePrefix + table.name };
    if (section.action === 'write') await writeRows(driver, targetTable, section);
    else await driver.executeScript(buildDeleteStatement(targetTable, section));
  }
}

/** Whether `importDataFile` failed because of the file's content, and not because of the storage. */
export function isMalformedFileError(error: unknown): boolean {
  return /malformed JSON|constraint failed|datatype mismatch/.test(String(error));
}

/** Parses the file once, however many statements read it. */
async function loadSections(driver: SqlDriver, fileQuery: FileQuery): Promise<Section[]> {
  await driver.executeScript(`
    CREATE TEMP TABLE IF NOT EXISTS file_sections (section BLOB);
    DELETE FROM file_sections`);
  await driver.queryRows(
    `INSERT INTO file_sections SELECT jsonb(value) FROM json_each(CAST((${fileQuery.sql}) AS TEXT))`,
    fileQuery.parameters,
  );
  const rows = await driver.queryRows(
    `SELECT rowid, json_remove(section, '$.rows') FROM file_sections ORDER BY rowid`,
    [],
  );
  return rows.map(([rowId, header]) => ({
    ...sectionHeaderSchema.parse(JSON.parse(String(header))),
    // Materialized as JSONB, a row is parsed once and not once for each column.
    rowsClause: `WITH file_rows (value) AS MATERIALIZED (
      SELECT jsonb(value) FROM file_sections, json_each(section, '$.rows')
      WHERE file_sections.rowid = ${Number(rowId)})`,
  }));
}

async function writeRows(driver: SqlDriver, table: ReleaseTable, section: Section): Promise<void> {
  await driver.executeScript(`${section.rowsClause}
    INSERT OR REPLACE INTO "${table.name}" (${joinColumns(table.columns)})
    SELECT ${selectValues(table.columns, section)} FROM file_rows`);
  // A row with an unknown enum value is written and then deleted, which also removes its old version.
  const enumColumns = table.columns.filter(({ enumValues }) => enumValues?.length);
  if (enumColumns.length === 0) return;
  const condition = enumColumns
    .map((column) => `${selectValues([column], section)} NOT IN (SELECT value FROM json_each(?))`)
    .join(' OR ');
  await driver.queryRows(
    buildDeleteStatement(table, section, condition),
    enumColumns.map(({ enumValues }) => JSON.stringify(enumValues)),
  );
}

function buildDeleteStatement(
  { name, keyColumns }: ReleaseTable,
  section: Section,
  condition = 'true',
): string {
  return `${section.rowsClause} DELETE FROM "${name}" WHERE (${joinColumns(keyColumns)}) IN
    (SELECT ${selectValues(keyColumns, section)} FROM file_rows WHERE ${condition})`;
}

function selectValues(columns: SQLiteColumn[], section: Section): string {
  return columns
    .map((column) => {
      const index = section.columns.indexOf(column.name);
      if (index === -1)
        throw new SyntaxError(`The rows of "${section.table}" have no column "${column.name}"`);
      return isJsonColumn(column) ? `nullif(value->${index}, 'null')` : `value->>${index}`;
    })
    .join(', ');
}
