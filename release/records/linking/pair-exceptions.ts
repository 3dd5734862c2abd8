import { getBrandKey } from '@/models/brand';

import type { RecordPair } from './record-pair';

type PairException = [euBrand: string, usBrand: string, reason: string];

/** Different products that the rules would pair, since the lists state no dose form, strain or use. */
const EXCLUDED_PAIRS: PairException[] = [
  ['Arepanrix', 'Arepanrix', 'An H1N1 vaccine against an H5 vaccine'],
  ['Pedea', 'Neoprofen', 'Two formulations and strengths that came to one company'],
  ['Zynquista', 'Inpefa', 'A product for type 1 diabetes against one for heart failure'],
];

const DESCRIBED_SUBSTANCE = 'A regulator describes the substance instead of naming it';
const RIVAL_PRODUCT = "The originator's product in both regions, beside rivals of its substance";

/** Records of one product that the rules leave unpaired. */
const ADDED_PAIRS: PairException[] = [
  ['Adynovi', 'Adynovate', DESCRIBED_SUBSTANCE],
  ['Altuvoct', 'Altuviiio', DESCRIBED_SUBSTANCE],
  ['Imvanex', 'Jynneos', DESCRIBED_SUBSTANCE],
  ['Optison', 'Optison', "EMA names the microspheres' gas, and FDA their shell"],
  ['Qtrilmet', 'Qternmet XR', 'Both are modified-release, though only one name says so'],
  ['Surfaxin', 'Surfaxin', DESCRIBED_SUBSTANCE],
  ['Veyvondi', 'Vonvendi', DESCRIBED_SUBSTANCE],
  ['MabThera', 'Rituxan', RIVAL_PRODUCT],
  ['NovoRapid', 'Novolog', RIVAL_PRODUCT],
];

const excludedUsBrands = indexUsBrands(EXCLUDED_PAIRS);
const addedUsBrands = indexUsBrands(ADDED_PAIRS);

function indexUsBrands(exceptions: PairException[]): Map<string, string> {
  return new Map(
    exceptions.map(([euBrand, usBrand]) => [getBrandKey(euBrand), getBrandKey(usBrand)]),
  );
}

export function isExcludedPair({ eu, us }: RecordPair): boolean {
  return excludedUsBrands.get(getBrandKey(eu.name)) === getBrandKey(us.name);
}

export function isAddedPair({ eu, us }: RecordPair): boolean {
  return findAddedUsBrand(eu.name) === getBrandKey(us.name);
}

export function findAddedUsBrand(euName: string): string | undefined {
  return addedUsBrands.get(getBrandKey(euName));
}
