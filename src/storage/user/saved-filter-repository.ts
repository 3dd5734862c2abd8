import { desc, eq } from 'drizzle-orm';

import type { SavedFilter } from '@/models/user/saved-filter';

import type { Database } from '../database';
import { savedFilters } from './schema';

export async function listSavedFilters(database: Database): Promise<SavedFilter[]> {
  return database.select().from(savedFilters).orderBy(desc(savedFilters.createdAt));
}

export async function insertSavedFilter(database: Database, filter: SavedFilter): Promise<void> {
  await database.insert(savedFilters).values(filter);
}

export async function deleteSavedFilter(database: Database, filter: SavedFilter): Promise<void> {
  await database.delete(savedFilters).where(eq(savedFilters.id, filter.id));
}
