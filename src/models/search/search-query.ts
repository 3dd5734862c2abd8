import uniqBy from 'lodash/uniqBy';

import { getBiologicSuffix } from '../ingredient';
import { spellGreekLettersAsWords } from '../molecular/molecular-search';
import { getSubstanceKey } from '../substances/substance-key';
import { foldText } from '../text-folding';

/** A text matches a reading when each term begins one of its words. */
export type Reading = string[];

export interface SearchQuery {
  /** Equal to the `getNameKey` of a name that was typed in full. */
  nameKey: string;
  /** Empty when the text names one product of a substance, as `adalimumab-atto` does. */
  substanceKey: string;
  /** Alternatives, the most literal first. Empty when the text has no letter or digit. */
  readings: Reading[];
}

// The spelling rules would shorten a few letters into the beginning of unrelated words.
const MIN_SUBSTANCE_KEY_LENGTH = 5;
const SINGLE_LETTER = /^[a-z]$/;

// These patterns are matched against `foldSearchText` output.
const APPLICATION_NUMBER = /\b(?:a?nda|bla) ?(\d+)(?: (\d{3}))?\b/;
/** FDA often omits the leading zero. Unpadded, the five digits would begin ten other numbers. */
const UNPADDED_DIGITS = /^[1-9]\d{4}$/;
const PRODUCT_NUMBER_PREFIX = /\b(?:emea )?h c (?=\d)/;
const EU_NUMBER_WITH_PACK = /\b(eu 1 \d{2} \d+)(?: \d+)+/;

export function foldSearchText(text: string): string {
  // Removed first, because Unicode normalisation spells ™ as "TM".
  return foldText(spellGreekLettersAsWords(text.replaceAll('™', '')));
}

/** Without spaces, so that `depoprovera` equals Depo-Provera. */
export function getNameKey(name: string): string {
  return foldSearchText(name).replaceAll(' ', '');
}

export function parseSearchQuery(search: string): SearchQuery {
  const text = normaliseNumbers(foldSearchText(search));
  const nameKey = text.replaceAll(' ', '');
  if (nameKey === '') return { nameKey, substanceKey: '', readings: [] };

  const substanceKey = getBiologicSuffix(search)
    ? ''
    : getSubstanceKey(spellGreekLettersAsWords(search));
  const substanceWords = substanceKey.split(/[ +]/);
  // The key's words are sorted, which parts a single letter from its word.
  const isSubstanceReadable =
    substanceKey.length >= MIN_SUBSTANCE_KEY_LENGTH &&
    !substanceWords.some((word) => SINGLE_LETTER.test(word) || /\d{4}/.test(word));
  const readings = [splitTerms(text), [nameKey], ...(isSubstanceReadable ? [substanceWords] : [])];
  return {
    nameKey,
    substanceKey,
    readings: uniqBy(readings, (terms) => [...terms].sort().join()),
  };
}

/** A single letter forms one term with its neighbour, so `hepatitis a` does not match "S.A.". */
export function splitTerms(foldedText: string): Reading {
  return foldedText.match(/(?:^[a-z] )?\S+(?: [a-z]\b)*/g) ?? [];
}

/** `searchText` comes from `joinWordings`. `buildReadingsCondition` is the SQL form. */
export function matchesReadings(searchText: string, readings: Reading[]): boolean {
  return readings.some((terms) => terms.every((term) => searchText.includes(` ${term}`)));
}

function normaliseNumbers(foldedText: string): string {
  return foldedText
    .replace(APPLICATION_NUMBER, (_number, start: string, end: string = '') =>
      (start + end).replace(UNPADDED_DIGITS, '0$&'),
    )
    .replace(PRODUCT_NUMBER_PREFIX, '')
    .replace(EU_NUMBER_WITH_PACK, '$1');
}
