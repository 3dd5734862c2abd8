import { getSourceReport } from '@/models/release';
import { listMissingNovelYears } from '@/models/us/novel-years';
import { listNovelYears } from '@/storage/release/us-approval-repository';

import { queryKeys } from './query-keys';
import { useInstalledRelease, useReleaseQuery } from './use-release-query';
import { useToday } from './use-today';

/** Empty while loading. */
export function useMissingNovelYears(): number[] {
  const release = useInstalledRelease();
  const today = useToday();
  const listedYears = useReleaseQuery(queryKeys.release.novelYears, listNovelYears).data;
  if (!release || !listedYears) return [];
  const { dataDate } = getSourceReport(release, 'novel-compilation');
  return listMissingNovelYears(dataDate, listedYears, today);
}
