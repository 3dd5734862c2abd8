import deburr from 'lodash/deburr';

const TYPOGRAPHIC_APOSTROPHES = /[‘’ʼ]/g;
const TYPOGRAPHIC_HYPHENS = /[\u2010-\u2013\u2212]/g;

const ALPHANUMERIC_RUN = String.raw`[\p{L}\p{N}]+`;
const INNER_PUNCTUATION = "[.'-]";
const BIOMARKER_SIGN = '[+-]';
const SEARCH_WORD = new RegExp(
  `${ALPHANUMERIC_RUN}(?:${INNER_PUNCTUATION}${ALPHANUMERIC_RUN})*${BIOMARKER_SIGN}?`,
  'gu',
);

// NFKD would turn these into the letters TM and SM.
const TRADE_MARK_SIGNS = /[™℠]/g;

const GREEK_LETTER = /[α-ωΑ-Ω]/g;
// In code point order, which has two sigmas.
const GREEK_LETTER_NAMES =
  'alpha beta gamma delta epsilon zeta eta theta iota kappa lambda mu nu xi omicron pi rho sigma sigma tau upsilon phi chi psi omega'.split(
    ' ',
  );

/**
 * The words of `term`, without accents. A word holds no quote, bracket or backslash, so between
 * double quotes it is plain text in both providers' query languages.
 */
export function splitQueryWords(term: string): string[] {
  const plainTerm = deburr(term.replace(TRADE_MARK_SIGNS, ' ').normalize('NFKD'))
    .replace(TYPOGRAPHIC_APOSTROPHES, "'")
    .replace(TYPOGRAPHIC_HYPHENS, '-');
  return plainTerm.match(SEARCH_WORD) ?? [];
}

/** "β-hCG" becomes "beta-hCG", or "b-hCG" with a `maxNameLength` of 1. */
export function spellGreekLetters(text: string, maxNameLength = Infinity): string {
  return text.replace(GREEK_LETTER, (letter) => {
    const index = letter.toLowerCase().charCodeAt(0) - 'α'.charCodeAt(0);
    return GREEK_LETTER_NAMES[index]?.slice(0, maxNameLength) ?? letter;
  });
}

export function hasGreekLetter(term: string): boolean {
  return splitQueryWords(term).some((word) => spellGreekLetters(word) !== word);
}
