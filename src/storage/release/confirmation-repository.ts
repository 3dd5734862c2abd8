import { and, eq, sql } from 'drizzle-orm';

import type { SourceId } from '@/models/data-source';

import type { Database } from '../database';
import { confirmations } from './install/local-schema';

/** Undefined when this phone has not checked the source. */
export async function findConfirmationPayload(
  database: Database,
  sourceId: SourceId,
): Promise<unknown> {
  const [row] = await database
    .select()
    .from(confirmations)
    .where(and(eq(confirmations.sourceId, sourceId), sql`json_valid(${confirmations.payload})`));
  return row?.payload;
}

export async function saveConfirmation(
  database: Database,
  confirmation: typeof confirmations.$inferInsert,
): Promise<void> {
  await database
    .insert(confirmations)
    .values(confirmation)
    .onConflictDoUpdate({ target: confirmations.sourceId, set: confirmation });
}

export async function deleteConfirmations(database: Database): Promise<void> {
  await database.delete(confirmations);
}

export type CheckTimes = Partial<Record<SourceId, string>>;

/** When this phone last checked each source itself. */
export async function getCheckTimes(database: Database): Promise<CheckTimes> {
  const { sourceId, checkedAt } = confirmations;
  const rows = await database.select({ sourceId, checkedAt }).from(confirmations);
  return Object.fromEntries(rows.map((row) => [row.sourceId, row.checkedAt]));
}
