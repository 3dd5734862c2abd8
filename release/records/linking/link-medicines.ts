import type { EuRecord } from '@/models/eu/eu-record';
import type { LinkedMedicine } from '@/models/medicine';
import type { UsRecord } from '@/models/us/us-record';

import type { BuildInput } from '../../build-input';
import { assignIds } from './assign-ids';
import { pairByBrand } from './pair-by-brand';
import { pairByIngredient } from './pair-by-ingredient';
import { listUnpairedRecords } from './record-pair';

export function linkMedicines(
  usRecords: UsRecord[],
  euRecords: EuRecord[],
  input: BuildInput,
): LinkedMedicine[] {
  const records = { us: usRecords, eu: euRecords };
  const brandPairs = pairByBrand(records);
  const pairs = [...brandPairs, ...pairByIngredient(records, brandPairs)];
  const unpaired = listUnpairedRecords(records, pairs);
  return assignIds(
    [
      ...pairs,
      ...unpaired.us.map((us) => ({ us, eu: null })),
      ...unpaired.eu.map((eu) => ({ us: null, eu })),
    ],
    input.previousRelease?.medicines ?? [],
  );
}
