import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import uniqBy from 'lodash/uniqBy';
import { useEffect, useEffectEvent } from 'react';

import type { CalendarDate } from '@/models/calendar-date';
import { getStaleFeedDate } from '@/models/live/feed-age';
import type { LiveList, LiveQuery } from '@/models/live/live-query';
import { sortByRecallEvent, type RecordCopy } from '@/models/live/record-copy';
import { describeUnsendableTerm } from '@/models/live/search-term';
import { useServices } from '@/providers/services-context';
import {
  searchAndCache,
  type Continuation,
  type RetrievedPage,
} from '@/services/cached-live-search';
import { describeFailure } from '@/services/failure-description';
import { findNewestCopy, searchLiveCache } from '@/storage/cache/live-cache-repository';

import { getListState, getPagedListState, type ListState } from './list-state';
import { queryKeys } from './query-keys';
import { dismissToastFrom, showToast } from './toast-store';
import { useDebouncedValue } from './use-debounced-value';
import { useIsOffline } from './use-connection';

// openFDA allows an address 1,000 requests a day, so typing is debounced and results are reused.
const DEBOUNCE_MILLISECONDS = 700;
const REUSE_MILLISECONDS = 60 * 60 * 1000;

export interface LiveListState extends ListState<RecordCopy> {
  /** The query that `items` answer. */
  query: LiveQuery;
  /** `cache` while offline, and until the provider has answered. */
  origin: 'provider' | 'cache';
  totalCount: number | null;
  /** True until the provider has answered what is typed. */
  isSearching: boolean;
  hasNextPageFailed: boolean;
  isAtPagingLimit: boolean;
  unsendableReason: string | null;
  /** The date of the whole list's newest record, when that is unusually old. */
  staleFeedDate: CalendarDate | null;
  submitSearch: () => void;
  reload: () => Promise<unknown>;
}

/** Each query has its own key, so a slow answer never replaces a newer one. */
export function useLiveList(typedQuery: LiveQuery): LiveListState {
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const typedTerm = typedQuery.term.trim();
  const [debouncedTerm, submitSearch] = useDebouncedValue(typedTerm, DEBOUNCE_MILLISECONDS);
  const query = { ...typedQuery, term: isOffline ? typedTerm : debouncedTerm };
  const unsendableReason = describeUnsendableTerm(query);
  const canSend = !isOffline && unsendableReason === null;

  const providerQuery = useProviderSearch(query, canSend);
  const cacheQuery = useCacheSearch(query);
  const pages = canSend ? providerQuery.data?.pages : undefined;
  // Online, an empty cache means "not loaded yet" and not "no matches".
  const interimCopies = cacheQuery.data?.length ? cacheQuery.data : undefined;
  const listState = canSend
    ? getPagedListState(providerQuery, pages?.flatMap((page) => page.copies) ?? interimCopies)
    : getListState(cacheQuery, unsendableReason ? [] : cacheQuery.data);
  const hasNextPageFailed = listState.error !== null && providerQuery.isFetchNextPageError;
  // A toast would cover the list's footer, which reports a failed next page.
  useFailureToast(hasNextPageFailed ? null : listState.error, listState.retry);

  function reload(): Promise<unknown> {
    const queryKey = queryKeys.live.pages(query);
    // Otherwise every page that was ever scrolled to would be requested again.
    queryClient.setQueryData<InfiniteData<RetrievedPage>>(
      queryKey,
      (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
    );
    return queryClient.invalidateQueries({ queryKey, exact: true });
  }

  return {
    ...listState,
    items: listState.items && sortByRecallEvent(uniqBy(listState.items, 'record.id')),
    query,
    origin: pages ? 'provider' : 'cache',
    totalCount: (pages ? pages[0]?.totalCount : listState.items?.length) ?? null,
    isSearching:
      query.term !== typedTerm || (providerQuery.isFetching && !providerQuery.isFetchingNextPage),
    hasNextPageFailed,
    isAtPagingLimit: pages?.at(-1)?.isAtPagingLimit ?? false,
    unsendableReason,
    staleFeedDate: useStaleFeedDate(query.list),
    submitSearch,
    reload,
  };
}

function useProviderSearch(
  query: LiveQuery,
  isEnabled: boolean,
): UseInfiniteQueryResult<InfiniteData<RetrievedPage>> {
  const services = useServices();
  const queryClient = useQueryClient();
  return useInfiniteQuery({
    queryKey: queryKeys.live.pages(query),
    async queryFn({ pageParam }) {
      const page = await searchAndCache(services, query, pageParam);
      void queryClient.invalidateQueries({ queryKey: queryKeys.user.watchItems });
      void queryClient.invalidateQueries({ queryKey: queryKeys.user.newestCopy(query.list) });
      return page;
    },
    initialPageParam: null as Continuation | null,
    getNextPageParam: (lastPage) => lastPage.continuation,
    enabled: isEnabled,
    staleTime: REUSE_MILLISECONDS,
    gcTime: REUSE_MILLISECONDS,
  });
}

export function useCacheSearch(query: LiveQuery): UseQueryResult<RecordCopy[]> {
  const { cacheStore } = useServices();
  return useQuery({
    // Going offline changes the key, which reads in what has been fetched since the first read.
    queryKey: queryKeys.user.liveCache(query, useIsOffline()),
    queryFn: () => cacheStore.runQuery((database) => searchLiveCache(database, query)),
    // A preloaded result is drawn at once and read again, since searches add to the cache.
    staleTime: 0,
    gcTime: 0,
  });
}

function useStaleFeedDate(list: LiveList): CalendarDate | null {
  const { cacheStore } = useServices();
  const { data: newestCopy } = useQuery({
    queryKey: queryKeys.user.newestCopy(list),
    queryFn: () => cacheStore.runQuery((database) => findNewestCopy(database, list)),
  });
  return newestCopy ? getStaleFeedDate(newestCopy) : null;
}

function useFailureToast(error: Error | null, retry: () => void): void {
  const showFailure = useEffectEvent((message: string) =>
    showToast({ source: 'liveSearch', message, action: { label: 'Retry', onPress: retry } }),
  );
  useEffect(() => {
    if (!error) return;
    showFailure(describeFailure(error));
    return () => dismissToastFrom('liveSearch');
  }, [error]);
}
