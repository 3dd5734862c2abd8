import uniq from 'lodash/uniq';

import { getBrandKey } from '../brand';
import { getIngredientKey } from '../ingredient';
import { getApplicationDigits } from './application-number';
import { isUnbranded, splitBrandNames } from './product-name';
import type { UsRecord } from './us-record';

export interface RecordIndex {
  findByApplicationDigits(applicationDigits: string): UsRecord[];
  /** Records with this brand, or else those that have it as another name. */
  findByBrand(name: string): UsRecord[];
  findByIngredient(ingredient: string): UsRecord[];
}

function createLookup(
  records: UsRecord[],
  listKeys: (record: UsRecord) => string[],
): (key: string) => UsRecord[] {
  const recordsByKey = new Map<string, UsRecord[]>();
  for (const record of records) {
    for (const key of uniq(listKeys(record)).filter(Boolean)) {
      const matches = recordsByKey.get(key);
      if (matches) matches.push(record);
      else recordsByKey.set(key, [record]);
    }
  }
  return (key) => recordsByKey.get(key) ?? [];
}

export function createRecordIndex(records: UsRecord[]): RecordIndex {
  const brandedRecords = records.filter((record) => !isUnbranded(record));
  const findByName = createLookup(brandedRecords, (record) => [getBrandKey(record.name)]);
  const findByOtherName = createLookup(brandedRecords, (record) =>
    record.otherNames.map(getBrandKey),
  );
  const findByIngredientKey = createLookup(records, (record) => [
    getIngredientKey(record.ingredient),
  ]);
  return {
    findByApplicationDigits: createLookup(records, (record) =>
      record.applicationNumbers.map(getApplicationDigits),
    ),
    findByBrand(name) {
      const brandKey = getBrandKey(splitBrandNames(name)[0] ?? '');
      const matches = findByName(brandKey);
      return matches.length > 0 ? matches : findByOtherName(brandKey);
    },
    findByIngredient: (ingredient) => findByIngredientKey(getIngredientKey(ingredient)),
  };
}
