import type { EuRecord } from '@/models/eu/eu-record';
import type { LinkedMedicine } from '@/models/medicine';
import type { UsRecord } from '@/models/us/us-record';

import type { BuildInput } from '../../build-input';
import { assignIds } from './assign-ids';
import { pairByBrand } from './pair-by-brand';
import { pairByCompany } from './pair-by-company';
import { pairByIngredient } from './pair-by-ingredient';
import { pairBySimilarBrand } from './pair-by-similar-brand';
import { isExcludedPair } from './pair-exceptions';
import { listUnpairedRecords, type CompareConditions } from './record-pair';

/** Strongest evidence first. Each rule sees what the earlier ones left unpaired. */
const DIFFERENT_BRAND_RULES = [pairBySimilarBrand, pairByIngredient, pairByCompany];

export function linkMedicines(
  usRecords: UsRecord[],
  euRecords: EuRecord[],
  input: BuildInput,
  compareConditions: CompareConditions = () => 'unknown',
): LinkedMedicine[] {
  const records = { us: usRecords, eu: euRecords };
  const pairs = pairByBrand(records);
  for (const listPairs of DIFFERENT_BRAND_RULES) {
    const rulePairs = listPairs({ records, pairs, compareConditions });
    pairs.push(...rulePairs.filter((pair) => !isExcludedPair(pair)));
  }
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
