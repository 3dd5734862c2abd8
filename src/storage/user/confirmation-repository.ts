import { eq } from 'drizzle-orm';

import type { SourceId } from '@/models/data-source';

import type { Database } from '../database';
import { cachedConfirmations } from './schema';

type CachedConfirmation = typeof cachedConfirmations.$inferSelect;

export async function findCachedConfirmation(
  database: Database,
  sourceId: SourceId,
): Promise<CachedConfirmation | null> {
  const [row] = await database
    .select()
    .from(cachedConfirmations)
    .where(eq(cachedConfirmations.sourceId, sourceId));
  return row ?? null;
}

export async function saveConfirmation(
  database: Database,
  confirmation: CachedConfirmation,
): Promise<void> {
  await database
    .insert(cachedConfirmations)
    .values(confirmation)
    .onConflictDoUpdate({ target: cachedConfirmations.sourceId, set: confirmation });
}

export type CheckTimes = Partial<Record<SourceId, string>>;

/** When this phone last checked each source itself. */
export async function getCheckTimes(database: Database): Promise<CheckTimes> {
  const { sourceId, checkedAt } = cachedConfirmations;
  const rows = await database.select({ sourceId, checkedAt }).from(cachedConfirmations);
  return Object.fromEntries(rows.map((row) => [row.sourceId, row.checkedAt]));
}
