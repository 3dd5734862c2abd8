import type { UseQueryResult } from '@tanstack/react-query';

import type { DosingBlock } from '@/models/label/dosing';
import type { MedicineDetail } from '@/models/medicine-detail';
import { findDosing } from '@/storage/release/label-repository';
import { findMedicineDetail } from '@/storage/release/medicine-detail-repository';

import { queryKeys } from './query-keys';
import { useReleaseQuery } from './use-release-query';

export function useMedicineDetail(id: string): UseQueryResult<MedicineDetail | null> {
  return useReleaseQuery(queryKeys.release.medicine(id), (database) =>
    findMedicineDetail(database, id),
  );
}

export function useDosings(dosingIds: number[]): UseQueryResult<Map<number, DosingBlock[]>> {
  return useReleaseQuery(queryKeys.release.dosings(dosingIds), async (database) => {
    const blocksById = new Map<number, DosingBlock[]>();
    for (const dosingId of dosingIds)
      blocksById.set(dosingId, await findDosing(database, dosingId));
    return blocksById;
  });
}
