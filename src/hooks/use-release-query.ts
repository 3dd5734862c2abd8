import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { createContext, use, useMemo } from 'react';

import type { InstalledRelease } from '@/models/release';
import { useServices } from '@/providers/services-context';
import type { Database, Page } from '@/storage/database';
import { findInstalledRelease } from '@/storage/release/release-file';
import type { DatabaseOperation } from '@/storage/sqlite-store';

import { getPagedListState, type CountedListState } from './list-state';
import { queryKeys } from './query-keys';

// About one screen of rows, so that a keystroke parses no more than it shows.
const FIRST_PAGE: Page = { offset: 0, limit: 12 };
const NEXT_PAGE_SIZE = 36;

export const InstalledReleaseContext = createContext<InstalledRelease | null | undefined>(
  undefined,
);

/** Undefined while loading; null when no readable release is installed. */
export function useInstalledRelease(): InstalledRelease | null | undefined {
  return use(InstalledReleaseContext);
}

/** The value of `InstalledReleaseContext`. One observer serves the many readers on each screen. */
export function useInstalledReleaseQuery(): InstalledRelease | null | undefined {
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

/** `countItems` is read with the first page, so that the count and the rows change in one frame. */
export function useReleasePages<Item>(
  queryKey: QueryKey,
  readPage: (database: Database, page: Page) => Promise<Item[]>,
  countItems?: DatabaseOperation<number>,
): CountedListState<Item> {
  const { releaseStore } = useServices();
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam: page }) =>
      releaseStore.runQuery(async (database) => {
        const [items, matchCount] = await Promise.all([
          readPage(database, page),
          page.offset === 0 ? countItems?.(database) : undefined,
        ]);
        return { items, matchCount };
      }),
    initialPageParam: FIRST_PAGE,
    getNextPageParam: (lastPage, _pages, { offset, limit }) =>
      lastPage.items.length >= limit ? { offset: offset + limit, limit: NEXT_PAGE_SIZE } : null,
    enabled: Boolean(useInstalledRelease()),
    placeholderData: keepPreviousData,
    // Another filter's rows have nothing in common with the previous ones to compare field by field.
    structuralSharing: false,
  });
  const pages = query.data?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items), [pages]);
  // The previous key's empty result would read as "no matches" for this one.
  const isLoading = query.isPlaceholderData && items?.length === 0;
  return {
    ...getPagedListState(query, isLoading ? undefined : items),
    matchCount: pages?.[0]?.matchCount,
  };
}
