import { desc, eq, inArray, type SQL } from 'drizzle-orm';
import keyBy from 'lodash/keyBy';
import omit from 'lodash/omit';

import { isOlderCopy, type RecordCopy } from '@/models/live/record-copy';
import { findRemovedItems } from '@/models/user/removed-entry';
import {
  findRedundantItems,
  getLiveTarget,
  getStarredCopy,
  type WatchItem,
} from '@/models/user/watch-item';

import type { Database } from '../database';
import {
  deleteRemovedEntries,
  insertRemovedEntries,
  listRemovedEntries,
} from './removed-entry-repository';
import { watchItems } from './schema';

export function listWatchItems(database: Database): Promise<WatchItem[]> {
  return selectWatchItems(database);
}

export function findWatchItems(database: Database, targetIds: string[]): Promise<WatchItem[]> {
  return selectWatchItems(database, inArray(watchItems.targetId, targetIds));
}

/** Inserts or replaces by id. A target that is already starred keeps one item for each note. */
export async function saveWatchItems(database: Database, items: WatchItem[]): Promise<void> {
  for (const item of items) await upsertWatchItem(database, item);
  const targetIds = items.map((item) => item.targetId);
  await deleteWatchItems(database, findRedundantItems(await findWatchItems(database, targetIds)));
}

/** Does nothing for a starred target. A recently removed one returns with its note. */
export async function starTarget(database: Database, newItem: WatchItem): Promise<void> {
  const [starredItems, removedEntries] = await Promise.all([
    findWatchItems(database, [newItem.targetId]),
    listRemovedEntries(database),
  ]);
  if (starredItems.length > 0) return;
  const entries = findRemovedItems(removedEntries, newItem);
  if (entries.length === 0) return upsertWatchItem(database, newItem);
  const target = omit(newItem, 'id', 'note', 'createdAt', 'updatedAt');
  const restoredItems = entries.map((entry) => ({ ...entry.content, ...target }));
  await saveWatchItems(database, restoredItems);
  await deleteRemovedEntries(
    database,
    entries.map((entry) => entry.id),
  );
}

/**
 * Stars the target of `editedItem` and sets its note. If text of the previous note would be lost,
 * that note becomes a removed entry, and the result holds the entry's id.
 */
export async function saveNote(database: Database, editedItem: WatchItem): Promise<number[]> {
  const { id, targetId, note, updatedAt } = editedItem;
  await starTarget(database, editedItem);
  const targetItems = await findWatchItems(database, [targetId]);
  const previousItem = targetItems.find((item) => item.id === id) ?? targetItems[0] ?? editedItem;
  await saveWatchItems(database, [{ ...previousItem, note, updatedAt }]);
  if (note.includes(previousItem.note.trim())) return [];
  return insertRemovedEntries(database, [{ kind: 'note', content: previousItem }]);
}

/** Resolves to the ids of the removed entries: none for an item that is no longer listed. */
export async function removeWatchItems(database: Database, items: WatchItem[]): Promise<number[]> {
  const deletedItems = await deleteWatchItems(database, items);
  return insertRemovedEntries(
    database,
    deletedItems.map((content) => ({ kind: 'watchItem', content })),
  );
}

/** Gives each starred record its copy among `copies`, unless the one that it holds is newer. */
export async function updateStarredCopies(database: Database, copies: RecordCopy[]): Promise<void> {
  const copiesById = keyBy(copies, ({ record }) => record.id);
  for (const item of await findWatchItems(database, Object.keys(copiesById))) {
    const copy = copiesById[item.targetId];
    const starredCopy = getStarredCopy(item);
    if (!copy || (starredCopy && isOlderCopy(copy, starredCopy))) continue;
    await database.update(watchItems).set(getLiveTarget(copy)).where(eq(watchItems.id, item.id));
  }
}

async function selectWatchItems(database: Database, condition?: SQL): Promise<WatchItem[]> {
  return database
    .select()
    .from(watchItems)
    .where(condition)
    .orderBy(desc(watchItems.createdAt), watchItems.id);
}

async function upsertWatchItem(database: Database, item: WatchItem): Promise<void> {
  await database
    .insert(watchItems)
    .values(item)
    .onConflictDoUpdate({ target: watchItems.id, set: item });
}

async function deleteWatchItems(database: Database, items: WatchItem[]): Promise<WatchItem[]> {
  if (items.length === 0) return [];
  const ids = items.map((item) => item.id);
  return database.delete(watchItems).where(inArray(watchItems.id, ids)).returning();
}
