import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { z } from 'zod';

import type { SqlDriver, SqlValue } from '../../database';
import { isJsonColumn, joinColumns, RELEASE_TABLES, type ReleaseTable } from '../release-tables';

const ROW_SOURCE = 'json_each(CAST(? AS TEXT), ?)';

const sectionHeaderSchema = z.object({
  table: z.string(),
  action: z.enum(['write', 'delete']),
  columns: z.array(z.string()),
});

/** A part or change file is a JSON array of sections: a header with `rows`, each an array of values. */
export type SectionHeader = z.infer<typeof sectionHeaderSchema>;

interface Section extends SectionHeader {
  /** The parameters of `ROW_SOURCE`. */
  rowSource: SqlValue[];
}

/**
 * Imports a part or a change file into the tables named with `tablePrefix`, skipping unknown tables
 * and columns. SQLite parses `bytes`, so the JavaScript thread stays free.
 */
export async function importDataFile(
  driver: SqlDriver,
  bytes: Uint8Array,
  tablePrefix = '',
): Promise<void> {
  for (const section of await listSections(driver, bytes)) {
    const table = RELEASE_TABLES.find(({ name }) => name === section.table);
    if (!table) continue;
    const targetTable = { ...table, name: tablePrefix + table.name };
    if (section.action === 'write') await writeRows(driver, targetTable, section);
    else await driver.queryRows(buildDeleteStatement(targetTable, section), section.rowSource);
  }
}

/** Whether `importDataFile` failed because of the file's content, and not because of the storage. */
export function isMalformedFileError(error: unknown): boolean {
  return /malformed JSON|constraint failed|datatype mismatch/.test(String(error));
}

async function listSections(driver: SqlDriver, bytes: Uint8Array): Promise<Section[]> {
  const rows = await driver.queryRows(
    `SELECT fullkey, json_remove(value, '$.rows') FROM ${ROW_SOURCE}`,
    [bytes, '$'],
  );
  return rows.map(([path, header]) => ({
    ...sectionHeaderSchema.parse(JSON.parse(String(header))),
    rowSource: [bytes, `${String(path)}.rows`],
  }));
}

async function writeRows(driver: SqlDriver, table: ReleaseTable, section: Section): Promise<void> {
  await driver.queryRows(
    `INSERT OR REPLACE INTO "${table.name}" (${joinColumns(table.columns)})
     SELECT ${selectValues(table.columns, section)} FROM ${ROW_SOURCE}`,
    section.rowSource,
  );
  // A row with an unknown enum value is written and then deleted, which also removes its old version.
  for (const column of table.columns.filter(({ enumValues }) => enumValues?.length)) {
    const condition = `${selectValues([column], section)} NOT IN (SELECT value FROM json_each(?))`;
    await driver.queryRows(buildDeleteStatement(table, section, condition), [
      ...section.rowSource,
      JSON.stringify(column.enumValues),
    ]);
  }
}

function buildDeleteStatement(
  { name, keyColumns }: ReleaseTable,
  section: Section,
  condition = 'true',
): string {
  return `DELETE FROM "${name}" WHERE (${joinColumns(keyColumns)}) IN
    (SELECT ${selectValues(keyColumns, section)} FROM ${ROW_SOURCE} WHERE ${condition})`;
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
