import compact from 'lodash/compact';
import intersection from 'lodash/intersection';
import orderBy from 'lodash/orderBy';

import { getBrandKey } from '@/models/brand';
import { getFormerNames } from '@/models/eu/product-names';
import { indexByKeys } from '@/models/key-index';
import { listCounterpartKeys } from '@/models/substances/counterpart-keys';
import { getSubstanceKey } from '@/models/substances/substance-key';
import { areIngredientsRelated, isUnbranded } from '@/models/us/product-name';

import { findAddedUsBrand, isExcludedPair } from './pair-exceptions';
import { getEuStatusRank, type RecordPair, type RegionalRecords } from './record-pair';

/** Marks a description, such as "concentrate of proteolytic enzymes", which no name can be compared with. */
const DESCRIPTION_WORD = /\b(?:autologous|cells|concentrate|extract|human|vaccine)\b/i;

/** Pairs records of one brand, unless the brand names unrelated substances in the two regions. */
export function pairByBrand(records: RegionalRecords): RecordPair[] {
  const usRecordsByBrand = indexByKeys(records.us, (record) =>
    isUnbranded(record) ? [] : [record.name, ...record.otherNames].map(getCompactBrand),
  );
  const candidates = records.eu
    .flatMap((eu) =>
      compact([eu.name, ...getFormerNames(eu.name), findAddedUsBrand(eu.name)])
        .flatMap((name) => usRecordsByBrand.get(getCompactBrand(name)) ?? [])
        .map((us) => ({ us, eu })),
    )
    .filter((pair) => couldBeSameSubstance(pair) && !isExcludedPair(pair));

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
  return (
    [us.ingredient, eu.ingredient].some(
      (ingredient) => ingredient === '' || DESCRIPTION_WORD.test(ingredient),
    ) ||
    areIngredientsRelated(us.ingredient, eu.ingredient) ||
    intersection(listCounterpartKeys(us), listCounterpartKeys(eu)).length > 0
  );
}

/** EMA writes MicardisPlus and NutropinAq where FDA leaves a space. */
function getCompactBrand(name: string): string {
  return getBrandKey(name).replaceAll(' ', '');
}

function sortBestFirst(pairs: RecordPair[]): RecordPair[] {
  const newestFirst = orderBy(pairs, ['eu.key', 'us.key'], ['desc', 'asc']);
  return orderBy(newestFirst, [
    ({ us, eu }) => getCompactBrand(us.name) !== getCompactBrand(eu.name),
    ({ eu }) => getEuStatusRank(eu.status),
    ({ us }) => us.status !== 'approved',
    ({ us, eu }) => getSubstanceKey(us.ingredient) !== getSubstanceKey(eu.ingredient),
  ]);
}
