import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';
import noop from 'lodash/noop';

import type { SqlValue } from './database';

const MAX_STATEMENT_COUNT = 64;

/** Reuses a connection's prepared SELECTs, which saves two of five round trips to SQLite's thread. */
export class StatementCache {
  /** Least recently used first. A running statement is absent, so no two queries share a cursor. */
  private readonly idleStatements: { sql: string; statement: SQLiteStatement }[] = [];

  constructor(private readonly connection: SQLiteDatabase) {}

  async queryRows(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]> {
    const statement = this.takeStatement(sql) ?? (await this.connection.prepareAsync(sql));
    const rows = await readRows(statement, parameters).catch(async (error: unknown) => {
      // After a failed step, finalizeAsync rejects too and would hide the cause.
      await statement.finalizeAsync().catch(noop);
      throw error;
    });
    await this.releaseStatement(sql, statement);
    return rows;
  }

  async finalizeStatements(): Promise<void> {
    for (const { statement } of this.idleStatements.splice(0)) await statement.finalizeAsync();
  }

  private takeStatement(sql: string): SQLiteStatement | undefined {
    const index = this.idleStatements.findIndex((entry) => entry.sql === sql);
    return index === -1 ? undefined : this.idleStatements.splice(index, 1)[0]?.statement;
  }

  private async releaseStatement(sql: string, statement: SQLiteStatement): Promise<void> {
    // A cached write would keep its bound values in memory, such as a whole downloaded file.
    if (!/^select/i.test(sql)) return statement.finalizeAsync();
    this.idleStatements.push({ sql, statement });
    if (this.idleStatements.length > MAX_STATEMENT_COUNT)
      await this.idleStatements.shift()?.statement.finalizeAsync();
  }
}

async function readRows(statement: SQLiteStatement, parameters: SqlValue[]): Promise<SqlValue[][]> {
  const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
  return result.getAllAsync();
}
