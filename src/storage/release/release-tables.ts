import { is, SQL } from 'drizzle-orm';
import {
  getTableConfig,
  SQLiteSyncDialect,
  type Index,
  type SQLiteColumn,
  type SQLiteTable,
} from 'drizzle-orm/sqlite-core';

import type { ReleaseLayout } from '@/models/release';

import { RELEASE_SCHEMA } from './schema';

const dialect = new SQLiteSyncDialect();

export interface ReleaseTable {
  name: string;
  columns: SQLiteColumn[];
  keyColumns: SQLiteColumn[];
  indexes: Index[];
}

export const RELEASE_TABLES = RELEASE_SCHEMA.map(describeTable);

export function describeTable(table: SQLiteTable): ReleaseTable {
  const { name, columns, primaryKeys, indexes } = getTableConfig(table);
  const keyColumns = primaryKeys[0]?.columns ?? columns.filter((column) => column.primary);
  if (keyColumns.length === 0 || keyColumns.some((column) => !column.notNull)) {
    throw new Error(`Release table "${name}" needs a primary key whose columns are NOT NULL`);
  }
  return { name, columns, keyColumns, indexes };
}

export function getLayout(tables: ReleaseTable[]): ReleaseLayout {
  return Object.fromEntries(tables.map(({ name, columns }) => [name, listColumnNames(columns)]));
}

/** Whether `layout` has every table and column that the app queries. */
export function coversAppSchema(layout: ReleaseLayout): boolean {
  return RELEASE_TABLES.every(({ name, columns }) =>
    columns.every((column) => layout[name]?.includes(column.name)),
  );
}

export function isJsonColumn(column: SQLiteColumn): boolean {
  return column.dataType === 'json';
}

export function listColumnNames(columns: SQLiteColumn[]): string[] {
  return columns.map((column) => column.name);
}

export function joinColumns(columns: (SQLiteColumn | SQL)[]): string {
  return columns
    .map((column) => (is(column, SQL) ? formatExpression(column) : `"${column.name}"`))
    .join(', ');
}

/**
 * drizzle-kit's generator is not used: it does not run on a phone, and importing it adds an
 * enumerable property to Array.prototype, with which PDF.js refuses to run.
 */
export function buildCreateScript(tables: ReleaseTable[], indexNameSuffix = ''): string {
  return tables
    .flatMap(({ name, columns, keyColumns, indexes }) => [
      `CREATE TABLE "${name}" (${columns.map(buildColumnDefinition).join(', ')}, PRIMARY KEY (${joinColumns(keyColumns)}))`,
      ...indexes.map((index) => buildIndexStatement(name, index, indexNameSuffix)),
    ])
    .join(';\n');
}

function buildColumnDefinition(column: SQLiteColumn): string {
  const constraints = [column.notNull && 'NOT NULL', column.isUnique && 'UNIQUE'];
  return [`"${column.name}"`, column.getSQLType(), ...constraints.filter(Boolean)].join(' ');
}

function buildIndexStatement(tableName: string, { config }: Index, nameSuffix: string): string {
  const indexKind = config.unique ? 'UNIQUE INDEX' : 'INDEX';
  const condition = config.where ? ` WHERE ${formatExpression(config.where)}` : '';
  return `CREATE ${indexKind} "${config.name}${nameSuffix}" ON "${tableName}" (${joinColumns(config.columns)})${condition}`;
}

function formatExpression(expression: SQL): string {
  return dialect.sqlToQuery(expression.inlineParams(), 'indexes').sql;
}
