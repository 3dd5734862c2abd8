import uniq from 'lodash/uniq';

import type { StoredEuRecord } from './eu/eu-record';
import { foldText } from './text-folding';
import type { StoredUsRecord } from './us/us-record';

export const MAX_SEARCH_LENGTH = 100;

/** The distinct folded words of the brands, ingredients, companies and numbers of `records`. */
export function buildSearchText(records: (StoredEuRecord | StoredUsRecord | null)[]): string {
  const fields = records
    .filter((record) => record !== null)
    .flatMap((record) => [
      record.name,
      record.ingredient,
      record.company,
      ...('productNumber' in record
        ? [record.productNumber]
        : [...record.applicationNumbers, ...record.otherNames]),
    ]);
  return splitSearchWords(fields.join(' ')).join(' ');
}

/** A row matches a search when its search text contains every one of these words. */
export function splitSearchWords(text: string): string[] {
  return uniq(foldText(text).split(' ').filter(Boolean));
}

/** For short lists held in memory; `buildSearchCondition` is the SQL form. */
export function matchesSearch(text: string, search: string): boolean {
  if (search.trim() === '') return true;
  const words = splitSearchWords(search);
  const foldedText = foldText(text);
  return words.length > 0 && words.every((word) => foldedText.includes(word));
}
