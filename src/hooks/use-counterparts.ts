import type { UseQueryResult } from '@tanstack/react-query';

import type { Counterparts } from '@/models/counterparts';
import type { Medicine } from '@/models/medicine';
import type { Region } from '@/models/region';
import { findCounterparts } from '@/storage/release/counterpart-repository';

import { queryKeys } from './query-keys';
import { useReleaseQuery } from './use-release-query';

export function useCounterparts(medicine: Medicine, region: Region): UseQueryResult<Counterparts> {
  return useReleaseQuery(queryKeys.release.counterparts(medicine.id, region), (database) =>
    findCounterparts(database, medicine, region),
  );
}
