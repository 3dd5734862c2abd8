import groupBy from 'lodash/groupBy';
import pick from 'lodash/pick';

import { getCompactBrandKey } from '@/models/brand';
import type { EuRecord } from '@/models/eu/eu-record';
import { getCurrentName } from '@/models/eu/product-names';
import { areIngredientsRelated } from '@/models/us/product-name';

/** EMA gives a new product number to a medicine that applies again after a refusal or an expiry. */
export function linkNamesakes(records: EuRecord[]): EuRecord[] {
  const getNameKey = ({ name }: EuRecord): string => getCompactBrandKey(getCurrentName(name));
  const recordsByName = groupBy(records, getNameKey);
  return records.map((record) => {
    const namesakes = (recordsByName[getNameKey(record)] ?? [])
      .filter(
        (other) => other !== record && areIngredientsRelated(other.ingredient, record.ingredient),
      )
      .map((other) => pick(other, 'key', 'productNumber', 'status', 'statusDate'));
    return namesakes.length > 0 ? { ...record, namesakes } : record;
  });
}
