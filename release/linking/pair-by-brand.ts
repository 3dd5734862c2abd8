import orderBy from 'lodash/orderBy';

import { getBrandKey } from '@/models/brand';
import { getFormerNames } from '@/models/eu/product-names';
import { indexByKeys } from '@/models/key-index';
import { areIngredientsRelated } from '@/models/counterparts';
import { getSubstanceKey } from '@/models/eu/substance-key';

import { isExcludedPair } from './pair-exceptions';
import { getEuStatusRank, type RecordPair, type RegionalRecords } from './record-pair';

/** Pairs records of one brand, unless the brand names unrelated substances in the two regions. */
export function pairByBrand(records: RegionalRecords): RecordPair[] {
  const usRecordsByBrand = indexByKeys(records.us, (record) => [getCompactBrand(record.name)]);
  const candidates = records.eu
    .flatMap((eu) =>
      [eu.name, ...getFormerNames(eu.name)]
        .flatMap((name) => usRecordsByBrand.get(getCompactBrand(name)) ?? [])
        .map((us) => ({ us, eu })),
    )
    .filter(
      (pair) =>
        areIngredientsRelated(pair.us.ingredient, pair.eu.ingredient) && !isExcludedPair(pair),
    );

  const pairs: RecordPair[] = [];
  const pairedKeys = new Set<string>();
  for (const pair of sortBestFirst(candidates)) {
    if (pairedKeys.has(pair.us.key) || pairedKeys.has(pair.eu.key)) continue;
    pairedKeys.add(pair.us.key).add(pair.eu.key);
    pairs.push(pair);
  }
  return pairs;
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
