import { desc, getTableName } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { createDatabase, type SqlDriver } from '../../database';
import { joinColumns, RELEASE_TABLES, type ReleaseTable } from '../release-tables';
import { undoLog } from './local-schema';

// The method is that of https://sqlite.org/undoredo.html. The caller holds a transaction, whose
// rollback also removes the triggers.

interface Trigger {
  name: string;
  definition: string;
}

const TRIGGERS = RELEASE_TABLES.flatMap(buildTriggers);

/** Runs `operation`, and logs how to undo whatever it writes to any release table. */
export async function runWithUndoLog(
  driver: SqlDriver,
  operation: () => Promise<void>,
): Promise<void> {
  // Without this, a row that INSERT OR REPLACE deletes fires no trigger.
  await driver.executeScript('PRAGMA recursive_triggers = ON');
  await driver.executeScript(
    TRIGGERS.map(({ name, definition }) => `CREATE TRIGGER ${name} ${definition}`).join(';'),
  );
  await operation();
  await driver.executeScript(TRIGGERS.map(({ name }) => `DROP TRIGGER ${name}`).join(';'));
}

export async function restorePublishedRows(driver: SqlDriver): Promise<void> {
  const database = createDatabase(driver);
  const entries = await database.select().from(undoLog).orderBy(desc(undoLog.position));
  if (entries.length === 0) return;
  await driver.executeScript(entries.map((entry) => entry.statement).join(';'));
  await database.delete(undoLog);
}

function buildTriggers({ name, columns, keyColumns }: ReleaseTable): Trigger[] {
  const deleteNewRow = `'DELETE FROM "${name}" WHERE (${joinColumns(keyColumns)}) = (' || ${quoteValues('new', keyColumns)} || ')'`;
  const insertOldRow = `'INSERT INTO "${name}" (${joinColumns(columns)}) VALUES (' || ${quoteValues('old', columns)} || ')'`;
  const undoExpressions = {
    INSERT: deleteNewRow,
    UPDATE: `${deleteNewRow} || ';' || ${insertOldRow}`,
    DELETE: insertOldRow,
  };
  return Object.entries(undoExpressions).map(([event, expression]) => ({
    name: `"undo_${event}_${name}"`,
    definition: `AFTER ${event} ON "${name}" BEGIN
      INSERT INTO ${getTableName(undoLog)} (statement) VALUES (${expression}); END`,
  }));
}

function quoteValues(row: 'old' | 'new', columns: SQLiteColumn[]): string {
  return columns.map((column) => `quote(${row}."${column.name}")`).join(` || ',' || `);
}
