import type { UseQueryResult } from '@tanstack/react-query';

import { findBoxedWarning } from '@/storage/release/label-repository';

import { queryKeys } from './query-keys';
import { useReleaseQuery } from './use-release-query';

export function useBoxedWarning(id: number): UseQueryResult<string | null> {
  return useReleaseQuery(queryKeys.release.boxedWarning(id), (database) =>
    findBoxedWarning(database, id),
  );
}
