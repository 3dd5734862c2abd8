import countBy from 'lodash/countBy';

import { isUnbranded } from '@/models/us/product-name';

import {
  areDatesWithin,
  hasSameCompany,
  hasSameVariantMarks,
  measureBrandDistance,
} from './pair-evidence';
import { listCandidatePairs, type PairingContext, type RecordPair } from './record-pair';

const MAX_EDIT_COUNT = 2;
/** Rival biosimilars build their brands from the same syllables of the substance. */
const MAX_BIOSIMILAR_EDIT_COUNT = 1;
const MAX_EDIT_RATIO = 1 / 3;
const SAME_COMPANY_EDIT_RATIO_LIMIT = 1 / 2;
const MAX_YEARS_APART = 10;

/** Pairs one brand's regional spellings, such as Glivec and Gleevec, whatever their rivals. */
export function pairBySimilarBrand(context: PairingContext): RecordPair[] {
  const pairs = listCandidatePairs(context).filter(
    (pair) =>
      !isUnbranded(pair.us) &&
      !isUnbranded(pair.eu) &&
      hasSameVariantMarks(pair) &&
      (isSimilarBrandOfOneCompany(pair) ||
        (isNearIdenticalBrand(pair) && context.compareConditions(pair) !== 'disjoint')),
  );
  const pairCounts = countBy(pairs.flatMap(({ us, eu }) => [us.key, eu.key]));
  return pairs.filter(({ us, eu }) => pairCounts[us.key] === 1 && pairCounts[eu.key] === 1);
}

function isNearIdenticalBrand(pair: RecordPair): boolean {
  const { editCount, editRatio } = measureBrandDistance(pair);
  const hasBiosimilar = pair.us.isBiosimilar || pair.eu.isBiosimilar;
  return (
    editCount <= (hasBiosimilar ? MAX_BIOSIMILAR_EDIT_COUNT : MAX_EDIT_COUNT) &&
    editRatio <= MAX_EDIT_RATIO
  );
}

function isSimilarBrandOfOneCompany(pair: RecordPair): boolean {
  return (
    hasSameCompany(pair.us, pair.eu) &&
    measureBrandDistance(pair).editRatio < SAME_COMPANY_EDIT_RATIO_LIMIT &&
    areDatesWithin(pair, MAX_YEARS_APART)
  );
}
