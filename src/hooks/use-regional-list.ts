import { useEffect, useState } from 'react';
import noop from 'lodash/noop';

import type { Fingerprints } from '@/models/change-mark';
import { DEFAULT_FILTERS, type Filters } from '@/models/list-filters';
import type { ListedRecord } from '@/models/medicine';
import type { Region } from '@/models/region';
import { useServices } from '@/providers/services-context';
import { getFingerprintsJson, type RecordQuery } from '@/storage/release/record-list-repository';
import { buildEuListQuery, buildUsListQuery } from '@/storage/release/record-queries';
import { swapViewedFingerprints } from '@/storage/cache/viewed-list-repository';

import type { CountedListState } from './list-state';
import { queryKeys } from './query-keys';
import { useRecordPages } from './use-records';
import { useReleaseQuery } from './use-release-query';
import { useToday } from './use-today';

export interface RegionalList extends CountedListState<ListedRecord> {
  totalCount: number | undefined;
  viewedFingerprints: Fingerprints | null;
}

export function useUsList(filters: Filters['us']): RegionalList {
  const today = useToday();
  return useRegionalList(
    buildUsListQuery(filters, today),
    buildUsListQuery(DEFAULT_FILTERS.us, today),
  );
}

export function useEuList(filters: Filters['eu']): RegionalList {
  const today = useToday();
  return useRegionalList(
    buildEuListQuery(filters, today),
    buildEuListQuery(DEFAULT_FILTERS.eu, today),
  );
}

function useRegionalList(query: RecordQuery, unfilteredQuery: RecordQuery): RegionalList {
  return {
    ...useRecordPages(query),
    totalCount: useRecordPages(unfilteredQuery).matchCount,
    viewedFingerprints: useViewedFingerprints(query.region),
  };
}

/**
 * The list as the user last saw it, or null if nothing has changed since. It stays fixed during a
 * visit, so marks do not vanish.
 */
function useViewedFingerprints(region: Region): Fingerprints | null {
  const { cacheStore } = useServices();
  const [viewedFingerprints, setViewedFingerprints] = useState<Fingerprints | null>(null);
  const currentJson = useReleaseQuery(queryKeys.release.fingerprints(region), (database) =>
    getFingerprintsJson(database, region),
  ).data;

  useEffect(() => {
    if (currentJson === undefined) return;
    cacheStore
      .runTransaction((database) => swapViewedFingerprints(database, region, currentJson))
      .then((previousJson) => {
        if (previousJson === null || previousJson === currentJson) return;
        const previous: Fingerprints = JSON.parse(previousJson);
        setViewedFingerprints((viewed) => viewed ?? previous);
      })
      // On a full disk the list works without marks, and the next visit shows them.
      .catch(noop);
  }, [cacheStore, region, currentJson]);

  return viewedFingerprints;
}
