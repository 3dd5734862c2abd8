import type { ReactNode } from 'react';

import { useComparison } from '@/hooks/use-comparison';
import { useCacheSearch } from '@/hooks/use-live-list';
import { useDosings, useMedicineDetail } from '@/hooks/use-medicine';
import { useRecordCount, useRecordPages } from '@/hooks/use-records';
import { useCellGeneRecords, useCriticalEntries } from '@/hooks/use-reference-lists';
import { useSavedFilters } from '@/hooks/use-saved-filters';
import { useToday } from '@/hooks/use-today';
import { useWatchlist } from '@/hooks/use-watchlist';
import type { Label } from '@/models/label/label';
import { DEFAULT_FILTERS } from '@/models/list-filters';
import type { ListedRecord } from '@/models/medicine';
import {
  buildEuListQuery,
  buildUsListQuery,
  REGISTER_MISMATCH_QUERY,
} from '@/storage/release/record-queries';

// A preloader holds the next screens' queries in the cache, so that their first frame has content.
// It reads this phone's databases only. Mount it inside `Deferred`.

const MAX_PRELOADING_ROW_COUNT = 3;

export function ListPreloader(): null {
  const today = useToday();
  useRecordPages(buildUsListQuery(DEFAULT_FILTERS.us, today));
  useRecordPages(buildEuListQuery(DEFAULT_FILTERS.eu, today));
  useRecordCount(REGISTER_MISMATCH_QUERY);
  useWatchlist();
  useSavedFilters();
  useCriticalEntries(DEFAULT_FILTERS.critical.search);
  useCellGeneRecords(DEFAULT_FILTERS['cell-gene']);
  useCacheSearch({ list: DEFAULT_FILTERS.devices.list, term: '', recallClass: null });
  useCacheSearch({ list: 'trials', term: '', status: null });
  return null;
}

export function MedicinePreloader({ id }: { id: string }): null {
  useMedicineDetail(id);
  return null;
}

/** Preloads the first medicine of a list that has been narrowed to a few. */
export function FirstRecordPreloader({ records = [] }: { records?: ListedRecord[] }): ReactNode {
  const [first] = records;
  return (
    first &&
    records.length <= MAX_PRELOADING_ROW_COUNT && <MedicinePreloader id={first.medicineId} />
  );
}

export function DosingPreloader({ label }: { label: Label }): null {
  useDosings(label.presentations.slice(0, 1).flatMap(({ dosingId }) => dosingId ?? []));
  return null;
}

export function ComparisonPreloader({ ids }: { ids: string[] }): null {
  useComparison(ids, 'EU');
  return null;
}
