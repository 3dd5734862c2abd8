import { desc, eq } from 'drizzle-orm';

import { getUniqueName, type SavedFilter } from '@/models/user/saved-filter';

import type { Database } from '../database';
import { insertRemovedEntries } from './removed-entry-repository';
import { savedFilters } from './schema';

export async function listSavedFilters(database: Database): Promise<SavedFilter[]> {
  return database.select().from(savedFilters).orderBy(desc(savedFilters.createdAt));
}

export async function insertSavedFilter(database: Database, filter: SavedFilter): Promise<void> {
  await database.insert(savedFilters).values(filter);
}

/** Resolves to the id of the removed entry, or to no id for a filter that is no longer listed. */
export async function removeSavedFilter(
  database: Database,
  filter: SavedFilter,
): Promise<number[]> {
  const deletedFilters = await database
    .delete(savedFilters)
    .where(eq(savedFilters.id, filter.id))
    .returning();
  return insertRemovedEntries(
    database,
    deletedFilters.map((content) => ({ kind: 'savedFilter', content })),
  );
}

/** A filter whose name has been taken since its removal gets a numbered name. */
export async function restoreSavedFilter(database: Database, filter: SavedFilter): Promise<void> {
  const existingNames = (await listSavedFilters(database))
    .filter(({ screen }) => screen === filter.screen)
    .map(({ name }) => name);
  await insertSavedFilter(database, { ...filter, name: getUniqueName(filter.name, existingNames) });
}
