import type { UseQueryResult } from '@tanstack/react-query';

import type { ComparisonColumn } from '@/models/compare/comparison';
import type { Region } from '@/models/region';
import { listComparisonColumns } from '@/storage/release/comparison-repository';

import { queryKeys } from './query-keys';
import { useReleaseQuery } from './use-release-query';

export function useComparison(
  ids: string[],
  preferredRegion: Region,
): UseQueryResult<ComparisonColumn[]> {
  return useReleaseQuery(queryKeys.release.comparison(ids, preferredRegion), (database) =>
    listComparisonColumns(database, ids, preferredRegion),
  );
}
