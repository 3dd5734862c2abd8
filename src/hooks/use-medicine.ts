import type { UseQueryResult } from '@tanstack/react-query';

import type { DosingBlock } from '@/models/label/dosing';
import type { Medicine } from '@/models/medicine';
import type { MedicineDetail } from '@/models/medicine-detail';
import { findDosing } from '@/storage/release/label-repository';
import { findMedicineDetail } from '@/storage/release/medicine-detail-repository';
import { searchMedicines } from '@/storage/release/medicine-repository';

import type { ListState } from './list-state';
import { queryKeys } from './query-keys';
import { useReleasePages, useReleaseQuery } from './use-release-query';

export function useMedicineDetail(id: string): UseQueryResult<MedicineDetail | null> {
  return useReleaseQuery(queryKeys.release.medicine(id), (database) =>
    findMedicineDetail(database, id),
  );
}

export function useMedicineSearch(search: string): ListState<Medicine> {
  return useReleasePages(queryKeys.release.medicineSearch(search), (database, page) =>
    searchMedicines(database, search, page),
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
