import type { CalendarDate } from '@/models/calendar-date';
import type { LivePage } from '@/models/live/live-page';
import { liveListSchema, type LiveQuery } from '@/models/live/live-query';
import { getLiveList, type LiveRecord } from '@/models/live/live-record';
import { isOlderCopy, type RecordCopy } from '@/models/live/record-copy';
import { getStarredCopy } from '@/models/user/watch-item';
import {
  cacheLivePage,
  findCachedCopy,
  type FetchedPage,
} from '@/storage/cache/live-cache-repository';
import { findWatchItems, updateStarredCopies } from '@/storage/user/watchlist-repository';

import type { DataContext } from './app-dependencies';

/** Where a search continues. The registry states its data date with the first page only. */
export interface Continuation {
  cursor: string;
  dataDate: CalendarDate | null;
}

export interface RetrievedPage extends Pick<LivePage, 'totalCount' | 'isAtPagingLimit'> {
  copies: RecordCopy[];
  /** Null on the last page. */
  continuation: Continuation | null;
}

export async function searchAndCache(
  context: DataContext,
  query: LiveQuery,
  continuation: Continuation | null,
): Promise<RetrievedPage> {
  const page = await context.liveSearch.searchRecords(query, continuation?.cursor ?? null);
  const dataDate = page.dataDate ?? continuation?.dataDate ?? null;
  const retrievedAt = new Date().toISOString();
  const copies = page.records.map((record) => ({ record, dataDate, retrievedAt }));
  await storePage(context, { query, copies, isFirstPage: continuation === null });
  return {
    copies,
    totalCount: page.totalCount,
    isAtPagingLimit: page.isAtPagingLimit,
    continuation: page.nextCursor === null ? null : { cursor: page.nextCursor, dataDate },
  };
}

/** The first page of each list is then readable offline without an earlier visit. */
export function prefetchLiveLists(context: DataContext): Promise<RetrievedPage>[] {
  return liveListSchema.options.map((list) => searchAndCache(context, { list, term: '' }, null));
}

/** The newest copy on the phone. It sends no request, so no provider learns what is watched. */
export async function findStoredCopy(context: DataContext, id: string): Promise<RecordCopy | null> {
  const [item] = await context.userStore.runQuery((database) => findWatchItems(database, [id]));
  const starredCopy = item ? getStarredCopy(item) : null;
  const cachedCopy = await context.cacheStore
    .runQuery((database) => findCachedCopy(database, id))
    // On a full disk an erased cache cannot create its tables.
    .catch(() => null);
  if (!starredCopy || !cachedCopy) return starredCopy ?? cachedCopy;
  return isOlderCopy(cachedCopy, starredCopy) ? starredCopy : cachedCopy;
}

/** Null when the provider lists no such record. */
export async function fetchAndCacheRecord(
  context: DataContext,
  { type, id }: Pick<LiveRecord, 'type' | 'id'>,
): Promise<RecordCopy | null> {
  const result = await context.liveSearch.fetchRecord(type, id);
  if (!result) return null;
  const copy = { ...result, retrievedAt: new Date().toISOString() };
  const query = { list: getLiveList(copy.record), term: id };
  await storePage(context, { query, copies: [copy], isFirstPage: true });
  return copy;
}

/** Never rejects: results are still shown when a full disk keeps them from being stored. */
async function storePage(context: DataContext, page: FetchedPage): Promise<void> {
  await Promise.allSettled([
    context.cacheStore.runTransaction((database) => cacheLivePage(database, page)),
    context.userStore.runTransaction((database) => updateStarredCopies(database, page.copies)),
  ]);
}
