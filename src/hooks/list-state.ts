import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';

/** What a list needs to draw its loading, failed, empty and full states. */
export interface ListState<Item> {
  /** Undefined until the first result arrives. */
  items: Item[] | undefined;
  error: Error | null;
  retry: () => void;
  /** Defined while more pages remain. */
  loadMore?: () => void;
}

export interface CountedListState<Item> extends ListState<Item> {
  /** The number of items on all pages. */
  matchCount: number | undefined;
}

export function getListState<Item>(
  query: UseQueryResult<unknown>,
  items: Item[] | undefined,
): ListState<Item> {
  return { items, error: query.error, retry: () => void query.refetch() };
}

export function getPagedListState<Item>(
  query: UseInfiniteQueryResult<unknown>,
  items: Item[] | undefined,
): ListState<Item> {
  const fetchNextPage = (): void => void query.fetchNextPage({ cancelRefetch: false });
  // A query that has data keeps its error during a retry, which must read as loading.
  const error = query.isFetching ? null : query.error;
  return {
    items,
    error,
    retry: query.isFetchNextPageError ? fetchNextPage : () => void query.refetch(),
    loadMore: query.hasNextPage && !error ? fetchNextPage : undefined,
  };
}
