import isEqual from 'lodash/isEqual';

import { retargetItem, type WatchItem } from '@/models/user/watch-item';
import type { Database } from '@/storage/database';
import { findMedicine } from '@/storage/release/medicine-repository';
import {
  deleteExpiredEntries,
  listRemovedEntries,
  updateRemovedEntry,
} from '@/storage/user/removed-entry-repository';
import { listWatchItems, saveWatchItems } from '@/storage/user/watchlist-repository';

import type { DataContext } from '../app-dependencies';
import { syncSeenMarks } from '../unseen-events';

/** Points each starred medicine at its current id and name. One that left the release is kept. */
export function syncWatchlist(context: DataContext): Promise<void> {
  return context.userStore.runTransaction(async (userDatabase) => {
    const items = await listWatchItems(userDatabase);
    const resolvedItems = await Promise.all(items.map((item) => resolveItem(context, item)));
    await saveWatchItems(
      userDatabase,
      resolvedItems.filter((item, index) => !isEqual(item, items[index])),
    );
    await syncRemovedEntries(context, userDatabase);
    await syncSeenMarks(userDatabase, context.releaseStore);
  });
}

/** Starring a medicine again then finds its note, also after its id has changed. */
async function syncRemovedEntries(context: DataContext, userDatabase: Database): Promise<void> {
  await deleteExpiredEntries(userDatabase, new Date());
  for (const entry of await listRemovedEntries(userDatabase)) {
    if (entry.kind === 'savedFilter') continue;
    const content = await resolveItem(context, entry.content);
    if (!isEqual(content, entry.content))
      await updateRemovedEntry(userDatabase, { ...entry, content });
  }
}

async function resolveItem(context: DataContext, item: WatchItem): Promise<WatchItem> {
  if (item.targetType !== 'medicine') return item;
  const medicine = await context.releaseStore.runQuery((database) =>
    findMedicine(database, item.targetId),
  );
  return medicine ? retargetItem(item, medicine) : item;
}
