import orderBy from 'lodash/orderBy';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import { getBrandKey } from '@/models/brand';
import { countDaysBetween } from '@/models/calendar-date';
import type { EuRecord, EuStatus } from '@/models/eu/eu-record';
import { isOpinionStatus, wasEverAuthorised } from '@/models/eu/eu-status';
import { indexByKeys } from '@/models/key-index';
import { listCounterpartKeys } from '@/models/substances/counterpart-keys';
import { isUnbranded } from '@/models/us/product-name';
import type { UsRecord } from '@/models/us/us-record';

export interface RecordPair {
  us: UsRecord;
  eu: EuRecord;
}

export interface RegionalRecords {
  us: UsRecord[];
  eu: EuRecord[];
}

/** `unknown` when a label is not held or not understood, or the two share only a context. */
export type CompareConditions = (pair: RecordPair) => 'shared' | 'disjoint' | 'unknown';

export interface PairingContext {
  records: RegionalRecords;
  /** The pairs of the earlier rules. */
  pairs: RecordPair[];
  compareConditions: CompareConditions;
}

export function listUnpairedRecords(
  records: RegionalRecords,
  pairs: RecordPair[],
): RegionalRecords {
  const pairedKeys = new Set(pairs.flatMap(({ us, eu }) => [us.key, eu.key]));
  return {
    us: records.us.filter((record) => !pairedKeys.has(record.key)),
    eu: records.eu.filter((record) => !pairedKeys.has(record.key)),
  };
}

/** Unpaired counterparts, without EU generics. One record stands for all EU namesakes. */
export function listCandidatePairs({ records, pairs }: PairingContext): RecordPair[] {
  const unpaired = listUnpairedRecords(records, pairs);
  const pairedBrands = new Set(pairs.map(({ eu }) => getBrandKey(eu.name)));
  const usRecordsByKey = indexByKeys(unpaired.us, listCounterpartKeys);
  return uniqBy(sortEuRecords(unpaired.eu), (eu) => getBrandKey(eu.name))
    .filter((eu) => !eu.isGeneric && !pairedBrands.has(getBrandKey(eu.name)))
    .flatMap((eu) => {
      const usRecords = listCounterpartKeys(eu).flatMap((key) => usRecordsByKey.get(key) ?? []);
      return uniq(usRecords).map((us) => ({ us, eu }));
    });
}

/** The brand's first word, unless that is the ingredient, which many companies' names begin with. */
export function getBrandFamily(record: EuRecord | UsRecord): string {
  const brandKey = getBrandKey(record.name);
  const [firstWord = ''] = brandKey.split(' ');
  return isUnbranded(record) ? brandKey : firstWord;
}

export function sortEuRecords(records: EuRecord[]): EuRecord[] {
  return orderBy(
    records,
    [(record) => getEuStatusRank(record.status), 'authorisationDate', 'key'],
    ['asc', 'asc', 'desc'],
  );
}

/** The earliest of `records`. Undefined when it is tied, or has ended while another has not. */
export function findFirstEuProduct(records: EuRecord[]): EuRecord | undefined {
  const sortedRecords = sortEuRecords(records);
  const [first, second] = sortBy(sortedRecords, 'authorisationDate');
  const isTied =
    first && second && wereAuthorisedTogether(first, second) && first.status === second.status;
  return first === sortedRecords[0] && !isTied ? first : undefined;
}

/** A day apart counts too, because EMA's date can be a day before the Register's. */
export function wereAuthorisedTogether(
  { authorisationDate: firstDate }: EuRecord,
  { authorisationDate: secondDate }: EuRecord,
): boolean {
  if (firstDate === null || secondDate === null) return firstDate === secondDate;
  return Math.abs(countDaysBetween(firstDate, secondDate)) <= 1;
}

export function isFailedApplication({ status }: EuRecord): boolean {
  return !wasEverAuthorised(status) && !isOpinionStatus(status);
}

/** Among namesakes, the record with the lowest rank stands for the product today. */
export function getEuStatusRank(status: EuStatus): number {
  if (status === 'authorised') return 0;
  if (isOpinionStatus(status)) return 1;
  return wasEverAuthorised(status) ? 2 : 3;
}
