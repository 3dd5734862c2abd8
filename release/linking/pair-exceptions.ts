import { getBrandKey } from '@/models/brand';

import type { RecordPair } from './record-pair';

interface PairException {
  euBrand: string;
  usBrand: string;
  reason: string;
}

/** Different products that the rules would pair, since neither source's list gives a dose form. */
const EXCLUDED_PAIRS: PairException[] = [];

const EXCLUDED_PAIR_KEYS = new Set(
  EXCLUDED_PAIRS.map(({ euBrand, usBrand }) => getPairKey(euBrand, usBrand)),
);

function getPairKey(euName: string, usName: string): string {
  return `${getBrandKey(euName)}|${getBrandKey(usName)}`;
}

export function isExcludedPair({ eu, us }: RecordPair): boolean {
  return EXCLUDED_PAIR_KEYS.has(getPairKey(eu.name, us.name));
}
