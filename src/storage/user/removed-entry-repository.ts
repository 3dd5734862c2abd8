import { desc, eq, inArray, lt } from 'drizzle-orm';
import moment from 'moment';

import {
  RETENTION_DAYS,
  type RemovedContent,
  type RemovedEntry,
} from '@/models/user/removed-entry';

import type { Database } from '../database';
import { removedEntries } from './schema';

/** The latest removal first. An entry whose content is malformed is left out. */
export async function listRemovedEntries(database: Database): Promise<RemovedEntry[]> {
  const rows = await database.select().from(removedEntries).orderBy(desc(removedEntries.id));
  return rows.filter((row): row is RemovedEntry => row.content !== null);
}

/** Resolves to the ids of the new entries. */
export async function insertRemovedEntries(
  database: Database,
  contents: RemovedContent[],
): Promise<number[]> {
  if (contents.length === 0) return [];
  const removedAt = new Date().toISOString();
  const rows = await database
    .insert(removedEntries)
    .values(contents.map((content) => ({ ...content, removedAt })))
    .returning({ id: removedEntries.id });
  return rows.map((row) => row.id);
}

export async function updateRemovedEntry(
  database: Database,
  { id, content }: RemovedEntry,
): Promise<void> {
  await database.update(removedEntries).set({ content }).where(eq(removedEntries.id, id));
}

export async function deleteRemovedEntries(database: Database, entryIds: number[]): Promise<void> {
  await database.delete(removedEntries).where(inArray(removedEntries.id, entryIds));
}

export async function deleteExpiredEntries(database: Database, now: Date): Promise<void> {
  const cutoff = moment(now).subtract(RETENTION_DAYS, 'days').toISOString();
  await database.delete(removedEntries).where(lt(removedEntries.removedAt, cutoff));
}
