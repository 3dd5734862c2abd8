import noop from 'lodash/noop';

import { getLocalDate } from '@/models/calendar-date';
import type { LivePage } from '@/models/live/live-page';
import { liveListSchema, type LiveQuery } from '@/models/live/live-query';
import type { DatedLiveRecord, LiveRecord } from '@/models/live/live-record';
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

/** The first page of each list is then readable offline without an earlier visit. */
export function prefetchLiveLists(context: DataContext): Promise<LivePage>[] {
  return liveListSchema.options.map((list) =>
    searchAndCache(context, { list, term: '', status: null }, null),
  );
}

export type FoundLiveRecord = DatedLiveRecord & { isStarredCopy: boolean };

/** A starred record opens from its stored copy, so the provider never learns what is watched. */
export async function findLiveRecord(
  context: DataContext,
  type: LiveRecord['type'],
  id: string,
): Promise<FoundLiveRecord | null> {
  const cached = await context.userStore.runQuery((database) => findCachedLiveRecord(database, id));
  if (cached) return { ...cached, isStarredCopy: false };

  const watchItem = (await context.userStore.runQuery(listWatchItems)).find(
    (item) => item.targetId === id,
  );
  const starredRecord = watchItem && getStarredRecord(watchItem);
  if (starredRecord)
    return {
      record: starredRecord,
      dataDate: getLocalDate(new Date(watchItem.createdAt)),
      isStarredCopy: true,
    };

  const record = await context.liveSearch.fetchRecord(type, id);
  return record && { record, dataDate: null, isStarredCopy: false };
}
