import { sql, type SQL } from 'drizzle-orm';

/** One JSON parameter, so that the length of `values` is not bound by SQLite's parameter limit. */
export function buildValueList(values: string[]): SQL {
  return sql`(select value from json_each(${JSON.stringify(values)}))`;
}
