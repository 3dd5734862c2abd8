import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import uniqBy from 'lodash/uniqBy';
import { useEffect, useEffectEvent, useMemo } from 'react';

import type { LiveQuery } from '@/models/live/live-query';
import type { RecordCopy } from '@/models/live/record-copy';
import { useServices } from '@/providers/services-context';
import { searchAndCache, type Continuation } from '@/services/cached-live-search';
import { describeFailure } from '@/services/failure-description';
import { searchLiveCache } from '@/storage/cache/live-cache-repository';

import { getListState, getPagedListState, type ListState } from './list-state';
import { queryKeys } from './query-keys';
import { dismissToastFrom, showToast } from './toast-store';
import { useDebouncedValue } from './use-debounced-value';
import { useIsOffline } from './use-connection';

// openFDA allows an address 1,000 requests a day, so typing is debounced and results are reused.
const DEBOUNCE_MILLISECONDS = 700;
const REUSE_MILLISECONDS = 60 * 60 * 1000;

export interface LiveListState extends ListState<RecordCopy> {
  /** `cache` while offline, and until the provider has answered. */
  origin: 'provider' | 'cache';
  totalCount: number | null;
  submitSearch: () => void;
  reload: () => Promise<unknown>;
}

/** Each query has its own key, so a slow answer never replaces a newer one. */
export function useLiveList(typedQuery: LiveQuery): LiveListState {
  const services = useServices();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const [term, submitSearch] = useDebouncedValue(typedQuery.term.trim(), DEBOUNCE_MILLISECONDS);
  const query = { ...typedQuery, term };

  const providerQuery = useInfiniteQuery({
    queryKey: queryKeys.live.pages(query),
    async queryFn({ pageParam }) {
      const page = await searchAndCache(services, query, pageParam);
      void queryClient.invalidateQueries({ queryKey: queryKeys.user.watchItems });
      return page;
    },
    initialPageParam: null as Continuation | null,
    getNextPageParam: (lastPage) => lastPage.continuation,
    enabled: !isOffline,
    staleTime: REUSE_MILLISECONDS,
    gcTime: REUSE_MILLISECONDS,
  });
  const cacheQuery = useCacheSearch(isOffline ? typedQuery : query);

  const pages = isOffline ? undefined : providerQuery.data?.pages;
  const providerCopies = useMemo(
    () =>
      pages &&
      uniqBy(
        pages.flatMap((page) => page.copies),
        'record.id',
      ),
    [pages],
  );
  // Online, an empty cache means "not loaded yet" and not "no matches".
  const interimCopies = cacheQuery.data?.length ? cacheQuery.data : undefined;
  const listState = isOffline
    ? getListState(cacheQuery, cacheQuery.data)
    : getPagedListState(providerQuery, providerCopies ?? interimCopies);
  useFailureToast(listState);

  return {
    ...listState,
    origin: pages ? 'provider' : 'cache',
    totalCount: (pages ? pages[0]?.totalCount : listState.items?.length) ?? null,
    submitSearch,
    reload: providerQuery.refetch,
  };
}

function useCacheSearch(query: LiveQuery): UseQueryResult<RecordCopy[]> {
  const { cacheStore } = useServices();
  return useQuery({
    // Going offline changes the key, which reads in what has been fetched since the first read.
    queryKey: [...queryKeys.user.liveCache(query), useIsOffline()],
    queryFn: () => cacheStore.runQuery((database) => searchLiveCache(database, query)),
    gcTime: 0,
  });
}

function useFailureToast({ error, retry }: ListState<RecordCopy>): void {
  const showFailure = useEffectEvent((message: string) =>
    showToast({ source: 'liveSearch', message, action: { label: 'Retry', onPress: retry } }),
  );
  useEffect(() => {
    if (!error) return;
    showFailure(describeFailure(error));
    return () => dismissToastFrom('liveSearch');
  }, [error]);
}
