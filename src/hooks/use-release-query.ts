import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import type { InstalledRelease } from '@/models/release';
import { useServices } from '@/providers/services-context';
import type { Database, Page } from '@/storage/database';
import { findInstalledRelease } from '@/storage/release/release-file';
import type { DatabaseOperation } from '@/storage/sqlite-store';

import { getPagedListState, type ListState } from './list-state';
import { queryKeys } from './query-keys';

const PAGE_SIZE = 30;

/** Undefined while loading; null when no readable release is installed. */
export function useInstalledRelease(): InstalledRelease | null | undefined {
  const { releaseStore } = useServices();
  const query = useQuery({
    queryKey: queryKeys.installedRelease,
    queryFn: () => releaseStore.runExclusive(findInstalledRelease),
  });
  return query.isError ? null : query.data;
}

/** While a new key loads, the previous result stays on screen. */
export function useReleaseQuery<Result>(
  queryKey: QueryKey,
  operation: DatabaseOperation<Result>,
): UseQueryResult<Result> {
  const { releaseStore } = useServices();
  return useQuery({
    queryKey,
    queryFn: () => releaseStore.runQuery(operation),
    enabled: Boolean(useInstalledRelease()),
    placeholderData: keepPreviousData,
  });
}

export function useReleasePages<Item>(
  queryKey: QueryKey,
  readPage: (database: Database, page: Page) => Promise<Item[]>,
): ListState<Item> {
  const { releaseStore } = useServices();
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) =>
      releaseStore.runQuery((database) =>
        readPage(database, { limit: PAGE_SIZE, offset: pageParam }),
      ),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      lastPage.length === PAGE_SIZE ? pages.length * PAGE_SIZE : null,
    enabled: Boolean(useInstalledRelease()),
    placeholderData: keepPreviousData,
  });
  const items = useMemo(() => query.data?.pages.flat(), [query.data]);
  return getPagedListState(query, items);
}
