import { getBrandKey } from '../brand';
import { getIngredientKey } from '../ingredient';
import { indexByKeys } from '../key-index';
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
  const recordsByKey = indexByKeys(records, listKeys);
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
