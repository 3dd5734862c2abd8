import { useQueryClient, type QueryState, type UseQueryResult } from '@tanstack/react-query';

import type { DosingBlock } from '@/models/label/dosing';
import type { MedicineDetail } from '@/models/medicine-detail';
import { useServices } from '@/providers/services-context';
import { findDosing } from '@/storage/release/label-repository';
import { findMedicineDetail } from '@/storage/release/medicine-detail-repository';

import { queryKeys } from './query-keys';
import { useReleaseQuery } from './use-release-query';

export function useMedicineDetail(id: string): UseQueryResult<MedicineDetail | null> {
  return useReleaseQuery(queryKeys.release.medicine(id), (database) =>
    findMedicineDetail(database, id),
  );
}

/** The returned function fills the cache of `useMedicineDetail`, and never rejects. */
export function useMedicinePrefetch(): (id: string) => Promise<void> {
  const { releaseStore } = useServices();
  const queryClient = useQueryClient();
  return (id) =>
    queryClient.prefetchQuery({
      queryKey: queryKeys.release.medicine(id),
      queryFn: () => releaseStore.runQuery((database) => findMedicineDetail(database, id)),
    });
}

/** The returned function gives the cache entry of `useMedicineDetail`, without reading the release. */
export function useMedicineCache(): (id: string) => QueryState<MedicineDetail | null> | undefined {
  const queryClient = useQueryClient();
  return (id) => queryClient.getQueryState(queryKeys.release.medicine(id));
}

export function useDosings(dosingIds: number[]): UseQueryResult<Map<number, DosingBlock[]>> {
  return useReleaseQuery(queryKeys.release.dosings(dosingIds), async (database) => {
    const blocksById = new Map<number, DosingBlock[]>();
    for (const dosingId of dosingIds)
      blocksById.set(dosingId, await findDosing(database, dosingId));
    return blocksById;
  });
}
