import { getBrandKey } from '@/models/brand';

import type { RecordPair } from './record-pair';

type PairException = [euBrand: string, usBrand: string, reason: string];

/** Different products that the rules would pair, since the lists state no dose form, strain or use. */
const EXCLUDED_PAIRS: PairException[] = [
  ['Aerinaze', 'Clarinex D 24 Hour', 'A 12-hour tablet against a 24-hour tablet'],
  ['Arepanrix', 'Arepanrix', 'An H1N1 vaccine against an H5 vaccine'],
  ['Komboglyze', 'Kombiglyze XR', 'Immediate release against extended release'],
  ['Zynquista', 'Inpefa', 'A product for type 1 diabetes against one for heart failure'],
];

const DESCRIBED_SUBSTANCE = 'A regulator describes the substance instead of naming it';
const RIVAL_PRODUCT = "The originator's product in both regions, beside rivals of its substance";

/** Records of one product that the rules leave unpaired. */
const ADDED_PAIRS: PairException[] = [
  ['Adynovi', 'Adynovate', DESCRIBED_SUBSTANCE],
  ['Altuvoct', 'Altuviiio', DESCRIBED_SUBSTANCE],
  ['Cevenfacta', 'Sevenfact', DESCRIBED_SUBSTANCE],
  ['Elocta', 'Eloctate', DESCRIBED_SUBSTANCE],
  ['Enrylaze', 'Rylaze', DESCRIBED_SUBSTANCE],
  ['Imvanex', 'Jynneos', DESCRIBED_SUBSTANCE],
  ['Ondexxya', 'Andexxa', DESCRIBED_SUBSTANCE],
  ['Optison', 'Optison', "EMA names the microspheres' gas, and FDA their shell"],
  ['Prevenar 13', 'Prevnar 13', DESCRIBED_SUBSTANCE],
  ['Prevenar 20', 'Prevnar 20', DESCRIBED_SUBSTANCE],
  ['Surfaxin', 'Surfaxin', DESCRIBED_SUBSTANCE],
  ['Veyvondi', 'Vonvendi', DESCRIBED_SUBSTANCE],
  ['Brilique', 'Brilinta', RIVAL_PRODUCT],
  ['Champix', 'Chantix', RIVAL_PRODUCT],
  ['Forsteo', 'Forteo', RIVAL_PRODUCT],
  ['Forxiga', 'Farxiga', RIVAL_PRODUCT],
  ['Glivec', 'Gleevec', RIVAL_PRODUCT],
  ['MabThera', 'Rituxan', RIVAL_PRODUCT],
  ['NovoRapid', 'Novolog', RIVAL_PRODUCT],
  ['Temodal', 'Temodar', RIVAL_PRODUCT],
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
