import isEqual from 'lodash/isEqual';

import { getMedicineTarget, type WatchItem } from '@/models/user/watch-item';
import { findMedicine } from '@/storage/release/medicine-repository';
import { listWatchItems, saveWatchItems } from '@/storage/user/watchlist-repository';

import type { DataContext } from '../app-dependencies';

/** Points each starred medicine at its current id and name. One that left the release is kept. */
export function syncWatchlist(context: DataContext): Promise<void> {
  return context.userStore.runTransaction(async (userDatabase) => {
    const items = await listWatchItems(userDatabase);
    const resolvedItems = await Promise.all(items.map((item) => resolveItem(context, item)));
    await saveWatchItems(
      userDatabase,
      resolvedItems.filter((item, index) => !isEqual(item, items[index])),
    );
  });
}

async function resolveItem(context: DataContext, item: WatchItem): Promise<WatchItem> {
  if (item.targetType !== 'medicine') return item;
  const medicine = await context.releaseStore.runQuery((database) =>
    findMedicine(database, item.targetId),
  );
  return medicine ? { ...item, ...getMedicineTarget(medicine) } : item;
}
