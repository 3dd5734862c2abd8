import { useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';
import uniqBy from 'lodash/uniqBy';
import { useEffect, useEffectEvent } from 'react';

import type { CalendarDate } from '@/models/calendar-date';
import type { LivePage } from '@/models/live/live-page';
import type { LiveQuery } from '@/models/live/live-query';
import type { LiveRecord } from '@/models/live/live-record';
import { useServices } from '@/providers/services-context';
import { searchAndCache } from '@/services/cached-live-search';
import { searchLiveCache } from '@/storage/user/live-cache-repository';

import { getListState, getPagedListState, type ListState } from './list-state';
import { queryKeys } from './query-keys';
import { showToast } from './toast-store';
import { useDebouncedValue } from './use-debounced-value';
import { useIsOffline } from './use-connection';

// openFDA allows an address 1,000 requests a day, so typing is debounced and results are reused.
const DEBOUNCE_MILLISECONDS = 700;
const REUSE_MILLISECONDS = 60 * 60 * 1000;

export interface LiveListState extends ListState<LiveRecord> {
  /** `cache` while offline, and until the provider has answered. */
  origin: 'provider' | 'cache';
  totalCount: number | null;
  dataDate: CalendarDate | null;
  submitSearch: () => void;
  reload: () => Promise<unknown>;
}

/** Each query has its own key, so a slow answer never replaces a newer one. */
export function useLiveList(typedQuery: LiveQuery): LiveListState {
  const services = useServices();
  const isOffline = useIsOffline();
  const [term, submitSearch] = useDebouncedValue(typedQuery.term.trim(), DEBOUNCE_MILLISECONDS);
  const query = { ...typedQuery, term };

  const providerQuery = useInfiniteQuery({
    queryKey: queryKeys.live.pages(query),
    queryFn: ({ pageParam }) => searchAndCache(services, query, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    enabled: !isOffline,
    staleTime: REUSE_MILLISECONDS,
    gcTime: REUSE_MILLISECONDS,
  });
  const cacheQuery = useCacheSearch(isOffline ? typedQuery : query);

  const providerPages = isOffline ? undefined : providerQuery.data?.pages;
  const pages = providerPages ?? (cacheQuery.data && [cacheQuery.data]);
  const records =
    pages &&
    uniqBy(
      pages.flatMap((page) => page.records),
      'id',
    );
  // Online, an empty cache means "not loaded yet" and not "no matches".
  const isAwaitingProvider = !providerPages && records?.length === 0;
  const listState = isOffline
    ? getListState(cacheQuery, records)
    : getPagedListState(providerQuery, isAwaitingProvider ? undefined : records);
  useFailureToast(listState);

  return {
    ...listState,
    origin: providerPages ? 'provider' : 'cache',
    totalCount: pages?.[0]?.totalCount ?? null,
    dataDate: pages?.[0]?.dataDate ?? null,
    submitSearch,
    reload: providerQuery.refetch,
  };
}

function useCacheSearch(query: LiveQuery): UseQueryResult<LivePage> {
  const { userStore } = useServices();
  return useQuery({
    // Going offline changes the key, which reads in what has been fetched since the first read.
    queryKey: [...queryKeys.user.liveCache(query), useIsOffline()],
    queryFn: () => userStore.runQuery((database) => searchLiveCache(database, query)),
    gcTime: 0,
  });
}

function useFailureToast({ error, retry }: ListState<LiveRecord>): void {
  const showFailure = useEffectEvent((message: string) =>
    showToast({ message, action: { label: 'Retry', onPress: retry } }),
  );
  useEffect(() => {
    if (error) showFailure(error.message);
  }, [error]);
}
