import { desc, inArray } from 'drizzle-orm';

import { findRedundantItems, type WatchItem } from '@/models/user/watch-item';

import type { Database } from '../database';
import { watchItems } from './schema';

export async function listWatchItems(database: Database): Promise<WatchItem[]> {
  return database.select().from(watchItems).orderBy(desc(watchItems.createdAt), watchItems.id);
}

/** Inserts or replaces by id. A target that is already starred keeps one item for each note. */
export async function saveWatchItems(database: Database, items: WatchItem[]): Promise<void> {
  for (const item of items) {
    await database
      .insert(watchItems)
      .values(item)
      .onConflictDoUpdate({ target: watchItems.id, set: item });
  }
  await deleteWatchItems(database, findRedundantItems(await listWatchItems(database)));
}

export async function deleteWatchItems(database: Database, items: WatchItem[]): Promise<void> {
  await database.delete(watchItems).where(
    inArray(
      watchItems.id,
      items.map((item) => item.id),
    ),
  );
}
