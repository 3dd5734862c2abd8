import { is, SQL } from 'drizzle-orm';
import {
  getTableConfig,
  SQLiteSyncDialect,
  type Index,
  type SQLiteColumn,
  type SQLiteTable,
} from 'drizzle-orm/sqlite-core';

import type { SqlDriver } from '@/storage/database';
import { RELEASE_TABLES } from './release-tables';

const dialect = new SQLiteSyncDialect();

/**
 * Creates the release's tables from the app's Drizzle schema. drizzle-kit's generator is not used:
 * importing it adds an enumerable property to Array.prototype, with which PDF.js refuses to run.
 */
export async function createReleaseTables(driver: SqlDriver): Promise<void> {
  await driver.executeScript(RELEASE_TABLES.flatMap(buildTableStatements).join(';\n'));
}

function buildTableStatements(table: SQLiteTable): string[] {
  const { name, columns, primaryKeys, indexes } = getTableConfig(table);
  const definitions = [
    ...columns.map(buildColumnDefinition),
    ...primaryKeys.map((primaryKey) => `PRIMARY KEY (${joinColumns(primaryKey.columns)})`),
  ];
  return [
    `CREATE TABLE "${name}" (${definitions.join(', ')})`,
    ...indexes.map((index) => buildIndexStatement(name, index)),
  ];
}

function buildColumnDefinition(column: SQLiteColumn): string {
  const constraints = [
    column.primary && 'PRIMARY KEY',
    column.notNull && 'NOT NULL',
    column.isUnique && 'UNIQUE',
  ];
  return [`"${column.name}"`, column.getSQLType(), ...constraints.filter(Boolean)].join(' ');
}

function buildIndexStatement(tableName: string, { config }: Index): string {
  const indexKind = config.unique ? 'UNIQUE INDEX' : 'INDEX';
  return `CREATE ${indexKind} "${config.name}" ON "${tableName}" (${joinColumns(config.columns)})`;
}

function joinColumns(columns: (SQLiteColumn | SQL)[]): string {
  return columns
    .map((column) =>
      is(column, SQL) ? dialect.sqlToQuery(column, 'indexes').sql : `"${column.name}"`,
    )
    .join(', ');
}
