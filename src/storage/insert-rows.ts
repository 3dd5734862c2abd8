import type { SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';
import chunk from 'lodash/chunk';

import type { Database } from './database';

// Keeps a statement well under SQLite's limit of 32,766 parameters.
const ROWS_PER_STATEMENT = 200;

export async function insertRows<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  rows: SQLiteInsertValue<Table>[],
): Promise<void> {
  for (const batch of chunk(rows, ROWS_PER_STATEMENT)) {
    await database.insert(table).values(batch);
  }
}
