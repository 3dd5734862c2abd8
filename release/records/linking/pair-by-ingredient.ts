import min from 'lodash/min';
import orderBy from 'lodash/orderBy';
import sortBy from 'lodash/sortBy';

import { getBrandKey } from '@/models/brand';
import { countDaysBetween } from '@/models/calendar-date';
import type { EuRecord } from '@/models/eu/eu-record';
import { indexByKeys } from '@/models/key-index';
import { getSubstanceKey } from '@/models/substances/substance-key';
import { isUnbranded } from '@/models/us/product-name';
import type { UsRecord } from '@/models/us/us-record';

import { isExcludedPair } from './pair-exceptions';
import {
  getEuStatusRank,
  listUnpairedRecords,
  type RecordPair,
  type RegionalRecords,
} from './record-pair';

const MAX_DAYS_APART = 10 * 365.25;

/** Pairs different brands of the same ingredients where there is no other reading. */
export function pairByIngredient(records: RegionalRecords, brandPairs: RecordPair[]): RecordPair[] {
  const unpaired = listUnpairedRecords(records, brandPairs);
  const allUsRecords = indexBySubstance(records.us);
  const usCandidates = indexBySubstance(unpaired.us.filter((record) => !record.isBiosimilar));
  const euCandidates = indexBySubstance(
    unpaired.eu.filter((record) => !record.isGeneric && !record.isBiosimilar),
  );
  const pairedBrands = new Set(brandPairs.map(({ eu }) => getBrandKey(eu.name)));

  return [...euCandidates].flatMap(([substanceKey, euRecords]) => {
    const us = findOnlyProduct(
      sortBy(usCandidates.get(substanceKey), ['approvalDate', 'name', 'key']),
    );
    const eu = findOnlyProduct(sortEuRecords(euRecords));
    if (!us || !eu || pairedBrands.has(getBrandKey(eu.name))) return [];
    const firstUsDate = min(allUsRecords.get(substanceKey)?.map((record) => record.approvalDate));
    const pair = { us, eu };
    return us.approvalDate === firstUsDate && areDatesClose(pair) && !isExcludedPair(pair)
      ? pair
      : [];
  });
}

function indexBySubstance<Item extends EuRecord | UsRecord>(records: Item[]): Map<string, Item[]> {
  return indexByKeys(records, (record) => [getSubstanceKey(record.ingredient)]);
}

function sortEuRecords(records: EuRecord[]): EuRecord[] {
  return orderBy(
    records,
    [(record) => getEuStatusRank(record.status), 'authorisationDate', 'key'],
    ['asc', 'asc', 'desc'],
  );
}

/** The first of `candidates` if all are one brand family, such as Alpha and Alpha XR. */
function findOnlyProduct<Item extends EuRecord | UsRecord>(candidates: Item[]): Item | undefined {
  return new Set(candidates.map(getBrandFamily)).size === 1 ? candidates[0] : undefined;
}

/** The brand's first word, unless that is the ingredient, which many companies' names begin with. */
function getBrandFamily(record: EuRecord | UsRecord): string {
  const brandKey = getBrandKey(record.name);
  const [firstWord = ''] = brandKey.split(' ');
  return isUnbranded(record) ? brandKey : firstWord;
}

function areDatesClose({ us, eu }: RecordPair): boolean {
  const euDate = eu.authorisationDate ?? eu.statusDate ?? eu.opinionDate;
  if (us.approvalDate === null || euDate === null) return false;
  return Math.abs(countDaysBetween(us.approvalDate, euDate)) <= MAX_DAYS_APART;
}
