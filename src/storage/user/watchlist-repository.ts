import { desc, inArray } from 'drizzle-orm';

import { hasSameTarget, type WatchItem } from '@/models/user/watch-item';

import type { Database } from '../database';
import { watchItems } from './schema';

export async function listWatchItems(database: Database): Promise<WatchItem[]> {
  return database.select().from(watchItems).orderBy(desc(watchItems.createdAt), watchItems.id);
}

/** Does nothing if the target is already starred, as after a double tap. */
export async function addWatchItem(database: Database, item: WatchItem): Promise<void> {
  const isStarred = (await listWatchItems(database)).some((stored) => hasSameTarget(stored, item));
  if (!isStarred) await database.insert(watchItems).values(item);
}

/** Inserts each item, or replaces the stored one with its id. */
export async function saveWatchItems(database: Database, items: WatchItem[]): Promise<void> {
  for (const item of items) {
    await database
      .insert(watchItems)
      .values(item)
      .onConflictDoUpdate({ target: watchItems.id, set: item });
  }
}

export async function deleteWatchItems(database: Database, items: WatchItem[]): Promise<void> {
  await database.delete(watchItems).where(
    inArray(
      watchItems.id,
      items.map((item) => item.id),
    ),
  );
}
