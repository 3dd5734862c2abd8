import type { RemovedEntry } from '@/models/user/removed-entry';

import type { Database } from '../database';
import { deleteRemovedEntries, listRemovedEntries } from './removed-entry-repository';
import { restoreSavedFilter } from './saved-filter-repository';
import { saveNote, saveWatchItems } from './watchlist-repository';

/** An id whose entry has already been restored or erased is ignored. */
export async function restoreEntries(database: Database, entryIds: number[]): Promise<void> {
  const entries = await listRemovedEntries(database);
  await deleteRemovedEntries(database, entryIds);
  for (const entry of entries.filter(({ id }) => entryIds.includes(id))) {
    await restoreEntry(database, entry);
  }
}

function restoreEntry(database: Database, { kind, content }: RemovedEntry): Promise<unknown> {
  switch (kind) {
    case 'watchItem':
      return saveWatchItems(database, [content]);
    case 'note':
      return saveNote(database, content);
    case 'savedFilter':
      return restoreSavedFilter(database, content);
  }
}
