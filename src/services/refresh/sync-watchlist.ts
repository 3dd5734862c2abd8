import isEqual from 'lodash/isEqual';

import { findRedundantItems, getMedicineTarget, type WatchItem } from '@/models/user/watch-item';
import { findMedicine } from '@/storage/release/medicine-repository';
import {
  deleteWatchItems,
  listWatchItems,
  saveWatchItems,
} from '@/storage/user/watchlist-repository';

import type { DataContext } from '../app-dependencies';

/** Points each starred medicine at its current id and name. One that left the release is kept. */
export function syncWatchlist(context: DataContext): Promise<void> {
  return context.userStore.runTransaction(async (userDatabase) => {
    const resolvedItems: WatchItem[] = [];
    for (const item of await listWatchItems(userDatabase)) {
      const resolvedItem = await resolveItem(context, item);
      if (!isEqual(resolvedItem, item)) await saveWatchItems(userDatabase, [resolvedItem]);
      resolvedItems.push(resolvedItem);
    }
    await deleteWatchItems(userDatabase, findRedundantItems(resolvedItems));
  });
}

async function resolveItem(context: DataContext, item: WatchItem): Promise<WatchItem> {
  if (item.targetType !== 'medicine') return item;
  const medicine = await context.releaseStore.runQuery((database) =>
    findMedicine(database, item.targetId),
  );
  return medicine ? { ...item, ...getMedicineTarget(medicine) } : item;
}
