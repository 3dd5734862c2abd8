import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';

import { isUnbranded } from '@/models/us/product-name';

import { areDatesWithin, hasSameCompany, hasSameVariantMarks } from './pair-evidence';
import {
  findFirstEuProduct,
  getBrandFamily,
  isFailedApplication,
  listCandidatePairs,
  type PairingContext,
  type RecordPair,
} from './record-pair';

/** A company's later product of a substance is usually another form. */
const MAX_YEARS_APART = 4;

/** Vaccines are candidates by their diseases alone, and a company may have several against one. */
const VACCINE = /vaccine/i;

/** Pairs a company's only unpaired US product of a substance with its first EU one. */
export function pairByCompany(context: PairingContext): RecordPair[] {
  const candidates = listCandidatePairs(context).filter(
    ({ us, eu }) => hasSameCompany(us, eu) && !isFailedApplication(eu),
  );
  const usProductCounts = countBy(candidates, 'eu.key');
  const pairedFamilies = new Set(
    context.pairs.flatMap(({ us, eu }) => [us, eu].map(getBrandFamily)),
  );

  return Object.values(groupBy(candidates, 'us.key')).flatMap((pairs) => {
    const firstEuProduct = findFirstEuProduct(pairs.map(({ eu }) => eu));
    return pairs.filter((pair) => {
      const { us, eu } = pair;
      // The other region usually holds a line extension, such as Alpha Ped, within Alpha's record.
      const isLineExtension = [us, eu].some((record) => pairedFamilies.has(getBrandFamily(record)));
      return (
        eu === firstEuProduct &&
        usProductCounts[eu.key] === 1 &&
        !isLineExtension &&
        isSameKindOfProduct(pair) &&
        areDatesWithin(pair, MAX_YEARS_APART) &&
        context.compareConditions(pair) !== 'disjoint'
      );
    });
  });
}

function isSameKindOfProduct(pair: RecordPair): boolean {
  const { us, eu } = pair;
  return (
    us.isBiosimilar === eu.isBiosimilar &&
    !isUnbranded(us) &&
    !VACCINE.test(us.ingredient) &&
    hasSameVariantMarks(pair)
  );
}
