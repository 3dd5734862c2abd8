import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { SQLiteSyncDialect, type SQLiteTable } from 'drizzle-orm/sqlite-core';
import mapValues from 'lodash/mapValues';

/**
 * A column that holds the rows of `table` which meet `condition`, in no order, so that one statement
 * can read several tables. `condition` must have no parameters, because its SQL is built once.
 */
export function selectNestedRows<Table extends SQLiteTable>(
  table: Table,
  condition: SQL | undefined,
): SQL<Table['$inferSelect'][]> {
  const columns = getTableColumns<SQLiteTable>(table);
  const pairs = Object.entries(columns).map(([field, { name }]) => `'${field}', "${name}"`);
  const subquery = new SQLiteSyncDialect().sqlToQuery(
    sql`(select json_group_array(json_object(${sql.raw(pairs.join())})) from ${table} where ${condition})`,
  );
  const decodeRow = (row: Record<string, unknown>): Record<string, unknown> =>
    mapValues(columns, (column, field) =>
      row[field] === null ? null : column.mapFromDriverValue(row[field]),
    );
  return sql.raw(subquery.sql).mapWith((json: string) => JSON.parse(json).map(decodeRow));
}
