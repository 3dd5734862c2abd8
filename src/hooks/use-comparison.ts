import type { UseQueryResult } from '@tanstack/react-query';

import type { Comparison } from '@/models/compare/comparison';
import type { MedicineDetail } from '@/models/medicine-detail';
import type { Region } from '@/models/region';
import { findComparison } from '@/storage/release/comparison-repository';

import { queryKeys } from './query-keys';
import { useMedicineCache } from './use-medicine';
import { useReleaseQuery } from './use-release-query';
import { useToday } from './use-today';

export function useComparison(ids: string[], preferredRegion: Region): UseQueryResult<Comparison> {
  const today = useToday();
  const getCacheEntry = useMedicineCache();

  function getCachedDetail(id: string): MedicineDetail | null | undefined {
    const entry = getCacheEntry(id);
    return entry?.isInvalidated ? undefined : entry?.data;
  }

  return useReleaseQuery(queryKeys.release.comparison(ids, preferredRegion, today), (database) =>
    findComparison(database, ids, preferredRegion, today, getCachedDetail),
  );
}
