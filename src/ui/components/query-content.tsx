import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { FailedState, LoadingState } from './empty-state';

interface QueryContentProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Draws the loading and failed states of `query`, and `children` once it has data. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return query.error ? (
    <FailedState error={query.error} onRetry={() => void query.refetch()} />
  ) : (
    <LoadingState />
  );
}
