import uniq from 'lodash/uniq';

import { spellGreekLetters, splitQueryWords } from '@/models/live/search-words';

const SPACE_BETWEEN_INITIALS = /(?<=(?:^|[\s.])[a-z])\.?\s+(?=[a-z](?:$|[\s.]))/gi;
const INITIALS_BEFORE_WORD = /(?<=(?:^|\s)(?:[a-z]\.){2,})(?=[a-z]{2})/gi;
const INITIALS = /^[A-Z](\.[A-Z])+$/;
// A number or a single letter as a prefix would match far more than the user meant.
const PREFIX_WORD = /^(?:(.+)-)?((?=.*[A-Z])[A-Z\d]{2,})$/;

/** One clause of openFDA's query syntax for each word of `term`; it matches in any of `fields`. */
export function buildWordClauses(term: string, fields: string[]): string[] {
  const words = splitQueryWords(
    term.replace(SPACE_BETWEEN_INITIALS, '.').replace(INITIALS_BEFORE_WORD, ' '),
  );
  return uniq(words).map((word) => {
    const alternatives = listSpellings(word).flatMap(listAlternatives).join(' OR ');
    return `(${fields.map((field) => `${field}:(${alternatives})`).join(' OR ')})`;
  });
}

/**
 * openFDA refuses Greek letters, so β-hCG is sent as BETA-HCG, B-HCG and BHCG. Upper case, because
 * `pma_number` and `product_code` are case-sensitive; the other fields ignore case.
 */
function listSpellings(word: string): string[] {
  const abbreviatedWord = spellGreekLetters(word, 1);
  const isAbbreviable = abbreviatedWord !== word && word.length > 1;
  const abbreviations = isAbbreviable ? [abbreviatedWord, abbreviatedWord.replaceAll('-', '')] : [];
  return uniq([spellGreekLetters(word), ...abbreviations]).map((spelling) =>
    spelling.toUpperCase(),
  );
}

/** A wildcard matches within one indexed word, and never between quotes. A hyphen ends that word. */
function listAlternatives(word: string): string[] {
  // The index holds "W.L." as one word and "W. L." as two.
  if (INITIALS.test(word))
    return ['.', ' ', ''].map((separator) => `"${word.replaceAll('.', separator)}"`);
  const [, leadingWords, prefix] = PREFIX_WORD.exec(word) ?? [];
  if (!prefix) return [`"${word}"`];
  return [leadingWords ? `("${leadingWords}" AND ${prefix}*)` : `${prefix}*`];
}
