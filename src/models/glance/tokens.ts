import deburr from 'lodash/deburr';

import { foldRegionalSpelling } from '../regional-spelling';
import type { Span } from './passage';
import { matchEvery } from './patterns';

interface TokenKeys {
  /** Compared for phrases: free of case, accents, plural ending and regional spelling. */
  phraseKey: string;
  /** Compared for abbreviations: keeps the letter case. */
  abbreviationKey: string;
}

export interface Token extends Span {
  keys: TokenKeys;
}

// Latin and Greek letters and digits.
const WORD = '[A-Za-z0-9À-ÖØ-öø-ſΑ-ω]+';
const POSSESSIVE = "(?:['’`´]s\\b)?";
// Punctuation is a token so that no phrase runs across it. Hyphens and slashes count as spaces.
const PUNCTUATION = '[.,;:()[\\]•+]';
const TOKEN_PATTERN = new RegExp(`(${WORD})${POSSESSIVE}|${PUNCTUATION}`, 'g');

const GREEK_LETTER_NAMES: Record<string, string> = { α: 'alpha', β: 'beta', ß: 'beta', γ: 'gamma' };

function removePlural(word: string): string {
  return word
    .replace(/(..)ies$/, '$1y')
    .replace(/(ss|sh|x)es$/, '$1')
    .replace(/(..[^s])s$/, '$1');
}

function foldWord(word: string): string {
  // The "A" of "hepatitis A" is not the article.
  if (word === 'A') return word;
  const latin = word
    .toLowerCase()
    .replace(/[αβßγ]/g, (letter) => GREEK_LETTER_NAMES[letter] ?? letter);
  return removePlural(foldRegionalSpelling(deburr(latin)));
}

// A plain Map, because lodash's memoize doubles the time spent on tokens.
const keysByWord = new Map<string, TokenKeys>();

function getTokenKeys(word: string): TokenKeys {
  let keys = keysByWord.get(word);
  if (!keys) {
    keys = { phraseKey: foldWord(word), abbreviationKey: word.replace(/([A-Z]{2})s$/, '$1') };
    keysByWord.set(word, keys);
  }
  return keys;
}

export function splitTokens(text: string): Token[] {
  return matchEvery(TOKEN_PATTERN, text).map((match) => ({
    start: match.index,
    end: match.index + match[0].length,
    keys: getTokenKeys(match[1] ?? match[0]),
  }));
}
