import type { ReactNode } from 'react';

import { useComparison } from '@/hooks/use-comparison';
import { useDosings, useMedicineDetail } from '@/hooks/use-medicine';
import { useConditionListing, useGroupMembers } from '@/hooks/use-search';
import type { Label } from '@/models/label/label';
import type { ListedRecord } from '@/models/medicine';

import { Deferred } from './components/deferred';

// A preloader holds the next screens' queries in the cache, so that their first frame has content.
// It reads this phone's databases only. Mount it inside `Deferred`.

export function MedicinePreloader({ id }: { id: string }): null {
  useMedicineDetail(id);
  return null;
}

/** The first row is the likeliest, and reading it prepares the statements that any other row needs. */
export function FirstRecordPreloader({ records = [] }: { records?: ListedRecord[] }): ReactNode {
  const id = records[0]?.medicineId;
  if (id === undefined) return null;
  // The key defers the read after each change of the list, as after its first frame.
  return (
    <Deferred key={id}>
      <MedicinePreloader id={id} />
    </Deferred>
  );
}

export function ConditionPreloader({ name }: { name: string }): null {
  useConditionListing(name);
  return null;
}

export function CompanyPreloader({ name }: { name: string }): null {
  useGroupMembers({ field: 'company', name });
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
