import noop from 'lodash/noop';

import type { LivePage } from '@/models/live/live-page';
import type { LiveQuery } from '@/models/live/live-query';
import type { LiveRecord } from '@/models/live/live-record';
import { getStarredRecord } from '@/models/user/watch-item';
import { cacheLivePage, findCachedLiveRecord } from '@/storage/user/live-cache-repository';
import { listWatchItems } from '@/storage/user/watchlist-repository';

import type { DataContext } from './app-dependencies';

export async function searchAndCache(
  context: DataContext,
  query: LiveQuery,
  cursor: string | null,
): Promise<LivePage> {
  const page = await context.liveSearch.searchRecords(query, cursor);
  // Results are still shown when a full disk keeps them out of the cache.
  await context.userStore
    .runTransaction((database) => cacheLivePage(database, query.list, page))
    .catch(noop);
  return page;
}

/** A starred record opens from its stored copy, so the provider never learns what is watched. */
export async function findLiveRecord(
  context: DataContext,
  type: LiveRecord['type'],
  id: string,
): Promise<LiveRecord | null> {
  const storedRecord = await context.userStore.runQuery(async (database) => {
    const watchItem = (await listWatchItems(database)).find((item) => item.targetId === id);
    return (await findCachedLiveRecord(database, id)) ?? (watchItem && getStarredRecord(watchItem));
  });
  return storedRecord ?? context.liveSearch.fetchRecord(type, id);
}
