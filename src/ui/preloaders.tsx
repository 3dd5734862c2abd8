import type { ReactNode } from 'react';

import { useComparison } from '@/hooks/use-comparison';
import { useDosings, useMedicineDetail } from '@/hooks/use-medicine';
import { useConditionListing } from '@/hooks/use-search';
import type { Label } from '@/models/label/label';
import type { ListedRecord } from '@/models/medicine';

// A preloader holds the next screens' queries in the cache, so that their first frame has content.
// It reads this phone's databases only. Mount it inside `Deferred`.

const MAX_PRELOADING_ROW_COUNT = 3;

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

export function ConditionPreloader({ name }: { name: string }): null {
  useConditionListing(name);
  return null;
}

export function DosingPreloader({ label }: { label: Label }): null {
  useDosings(label.presentations.slice(0, 1).flatMap(({ dosingId }) => dosingId ?? []));
  return null;
}

export function ComparisonPreloader({ ids }: { ids: string[] }): null {
  useComparison(ids, 'EU');
  return null;
}
