import min from 'lodash/min';
import sortBy from 'lodash/sortBy';

import { getBrandKey } from '@/models/brand';
import type { EuRecord } from '@/models/eu/eu-record';
import { indexByKeys } from '@/models/key-index';
import { getSubstanceKey } from '@/models/substances/substance-key';
import type { UsRecord } from '@/models/us/us-record';

import { areDatesWithin, hasSameCompany, hasSameFormSuffix } from './pair-evidence';
import {
  findFirstEuProduct,
  getBrandFamily,
  isFailedApplication,
  listUnpairedRecords,
  sortEuRecords,
  wereAuthorisedTogether,
  type PairingContext,
  type RecordPair,
} from './record-pair';

const MAX_YEARS_APART = 10;
const MAX_YEARS_APART_WITH_RIVALS = 4;

/** Pairs a substance's first US product with the EU product that can only be the same. */
export function pairByIngredient({
  records,
  pairs,
  compareConditions,
}: PairingContext): RecordPair[] {
  const unpaired = listUnpairedRecords(records, pairs);
  const allUsRecords = indexBySubstance(records.us);
  const usCandidates = indexBySubstance(unpaired.us.filter((record) => !record.isBiosimilar));
  const euCandidates = indexBySubstance(
    unpaired.eu.filter((record) => !record.isGeneric && !record.isBiosimilar),
  );
  const pairedBrands = new Set(pairs.map(({ eu }) => getBrandKey(eu.name)));

  return [...euCandidates].flatMap(([substanceKey, euRecords]) => {
    const usRecords = sortBy(usCandidates.get(substanceKey), ['approvalDate', 'name', 'key']);
    const [us] = usRecords;
    const firstUsDate = min(allUsRecords.get(substanceKey)?.map((record) => record.approvalDate));
    if (!us || us.approvalDate !== firstUsDate) return [];

    const onlyEuProduct = findOnlyEuProduct(euRecords);
    const eu =
      onlyEuProduct ??
      findFirstEuProduct(euRecords.filter((record) => !isFailedApplication(record)));
    if (!eu || pairedBrands.has(getBrandKey(eu.name))) return [];

    const pair = { us, eu };
    const hasRivals = !onlyEuProduct || !isOneBrandFamily(usRecords);
    const isCertain = hasRivals
      ? isOneBrandFamily(usRecords.filter((record) => record.approvalDate === firstUsDate)) &&
        areDatesWithin(pair, MAX_YEARS_APART_WITH_RIVALS) &&
        compareConditions(pair) === 'shared'
      : areDatesWithin(pair, MAX_YEARS_APART) && compareConditions(pair) !== 'disjoint';
    return isCertain && hasSameFormSuffix(pair) ? pair : [];
  });
}

function indexBySubstance<Item extends EuRecord | UsRecord>(records: Item[]): Map<string, Item[]> {
  return indexByKeys(records, (record) => [getSubstanceKey(record.ingredient)]);
}

/** A holder's ended duplicates of its authorised product are no rivals. */
function findOnlyEuProduct(records: EuRecord[]): EuRecord | undefined {
  const [first, ...others] = sortEuRecords(records);
  if (!first) return undefined;
  const isEndedDuplicate = (other: EuRecord): boolean =>
    first.status === 'authorised' &&
    other.status !== 'authorised' &&
    wereAuthorisedTogether(first, other) &&
    hasSameCompany(first, other);
  const rivals = others.filter((other) => !isEndedDuplicate(other));
  return isOneBrandFamily([first, ...rivals]) ? first : undefined;
}

function isOneBrandFamily(records: (EuRecord | UsRecord)[]): boolean {
  return new Set(records.map(getBrandFamily)).size === 1;
}
