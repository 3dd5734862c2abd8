import escapeRegExp from 'lodash/escapeRegExp';
import uniq from 'lodash/uniq';

import { getIngredientKey } from '../ingredient';
import { US_NAMES_BY_EU_NAME } from './substance-synonyms';

const EU_NAME = new RegExp(
  `\\b(?:${Object.keys(US_NAMES_BY_EU_NAME).map(escapeRegExp).join('|')})\\b`,
  'g',
);

/** EMA names the acid (ibandronic acid) where FDA names its salt (ibandronate sodium). */
const ACID_NAME = /([a-z]{6,})ic acid\b/g;

/** Words for a substance's origin, and the prefixes that FDA gave a few biologics. */
const IGNORED_WORDS = new Set(['ado', 'fam', 'human', 'rdna', 'synthetic', 'tbo', 'ziv']);

/** Maps INN and US spellings to one form: ciclosporin and cyclosporine, oestrogen and estrogen. */
const SPELLING_RULES: [RegExp, string][] = [
  [/ph/g, 'f'],
  [/([ct])h/g, '$1'],
  [/y/g, 'i'],
  [/[ao]e/g, 'e'],
  [/\Be$/, ''],
];

/**
 * Equal for the same active moieties in either region's wording. A conjugate differs from its
 * antibody, and a combination from its parts. Empty when `ingredient` names nothing.
 */
export function getSubstanceKey(ingredient: string): string {
  const usWording = ingredient
    .toLowerCase()
    .replace(EU_NAME, (name) => US_NAMES_BY_EU_NAME[name] ?? name)
    .replace(ACID_NAME, '$1ate');
  const moieties = getIngredientKey(usWording).split('+').map(normaliseMoiety).filter(Boolean);
  return uniq(moieties).sort().join('+');
}

function normaliseMoiety(moiety: string): string {
  return moiety
    .split(' ')
    .filter((word) => !IGNORED_WORDS.has(word))
    .map(normaliseSpelling)
    .sort()
    .join(' ');
}

function normaliseSpelling(word: string): string {
  return SPELLING_RULES.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    word,
  );
}
