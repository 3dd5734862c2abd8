import compact from 'lodash/compact';
import intersection from 'lodash/intersection';
import orderBy from 'lodash/orderBy';

import { getCompactBrandKey } from '@/models/brand';
import { getFormerNames } from '@/models/eu/product-names';
import { indexByKeys } from '@/models/key-index';
import { listSubstanceFamilies } from '@/models/substances/substance-families';
import { getSubstanceKey } from '@/models/substances/substance-key';
import { isUnbranded } from '@/models/us/product-name';

import { findAddedUsBrand, isAddedPair, isExcludedPair } from './pair-exceptions';
import { getEuStatusRank, type RecordPair, type RegionalRecords } from './record-pair';

/** Marks a description, such as "birch bark extract", which cannot be compared with a name. */
const DESCRIPTION_WORD = /\b(?:autologous|cells|concentrate|extract|vaccine)\b/i;
const WORD_PREFIX = /\b[a-z]{5}/g;

/** Pairs records of one brand, unless the brand names unrelated substances in the two regions. */
export function pairByBrand(records: RegionalRecords): RecordPair[] {
  const usRecordsByBrand = indexByKeys(records.us, (record) =>
    isUnbranded(record) ? [] : [record.name, ...record.otherNames].map(getCompactBrandKey),
  );
  const candidates = records.eu
    .flatMap((eu) =>
      compact([eu.name, ...getFormerNames(eu.name), findAddedUsBrand(eu.name)])
        .flatMap((name) => usRecordsByBrand.get(getCompactBrandKey(name)) ?? [])
        .map((us) => ({ us, eu })),
    )
    .filter((pair) => isAddedPair(pair) || (couldBeSameSubstance(pair) && !isExcludedPair(pair)));

  const pairs: RecordPair[] = [];
  const pairedKeys = new Set<string>();
  for (const pair of sortBestFirst(candidates)) {
    if (pairedKeys.has(pair.us.key) || pairedKeys.has(pair.eu.key)) continue;
    pairedKeys.add(pair.us.key).add(pair.eu.key);
    pairs.push(pair);
  }
  return pairs;
}

function couldBeSameSubstance({ us, eu }: RecordPair): boolean {
  if (!isComparable(us.ingredient) || !isComparable(eu.ingredient)) return true;
  const usKey = getSubstanceKey(us.ingredient);
  const euKey = getSubstanceKey(eu.ingredient);
  const sharedFamilies = intersection(
    listSubstanceFamilies(us.ingredient),
    listSubstanceFamilies(eu.ingredient),
  );
  return (
    usKey === euKey ||
    sharedFamilies.length > 0 ||
    containsWordPrefix(usKey, euKey) ||
    containsWordPrefix(euKey, usKey)
  );
}

function isComparable(ingredient: string): boolean {
  return ingredient !== '' && !DESCRIPTION_WORD.test(ingredient);
}

/** Compares beginnings, since unrelated substances share endings such as -tinib. */
function containsWordPrefix(substanceKey: string, otherKey: string): boolean {
  const prefixes = otherKey.match(WORD_PREFIX) ?? [];
  return prefixes.some((prefix) => substanceKey.includes(prefix));
}

/** Each criterion sorts false, or the lower rank, first. */
function sortBestFirst(pairs: RecordPair[]): RecordPair[] {
  const newestFirst = orderBy(pairs, ['eu.key', 'us.key'], ['desc', 'asc']);
  return orderBy(newestFirst, [
    ({ us, eu }) => getCompactBrandKey(us.name) !== getCompactBrandKey(eu.name),
    ({ eu }) => getEuStatusRank(eu.status),
    ({ us }) => us.status !== 'approved',
    ({ us, eu }) => getSubstanceKey(us.ingredient) !== getSubstanceKey(eu.ingredient),
  ]);
}
