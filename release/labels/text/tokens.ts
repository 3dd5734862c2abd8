import deburr from 'lodash/deburr';

import { foldRegionalSpelling } from '@/models/regional-spelling';
import type { Span } from '@/models/label/passage';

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
const POSSESSIVE = "['’`´]s\\b";
const POSSESSIVE_PATTERN = new RegExp(POSSESSIVE);
// Punctuation is a token so that no phrase runs across it. Hyphens and slashes count as spaces.
const PUNCTUATION = '[.,;:()[\\]•+]';
const TOKEN_PATTERN = new RegExp(`${WORD}(?:${POSSESSIVE})?|${PUNCTUATION}`, 'g');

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

function getTokenKeys(wording: string): TokenKeys {
  let keys = keysByWord.get(wording);
  if (!keys) {
    const word = wording.replace(POSSESSIVE_PATTERN, '');
    keys = { phraseKey: foldWord(word), abbreviationKey: word.replace(/([A-Z]{2})s$/, '$1') };
    keysByWord.set(wording, keys);
  }
  return keys;
}

export function splitTokens(text: string): Token[] {
  let end = 0;
  // `match` returns bare strings, which is cheaper than one match object for each word.
  return (text.match(TOKEN_PATTERN) ?? []).map((wording) => {
    const start = text.indexOf(wording, end);
    end = start + wording.length;
    return { start, end, keys: getTokenKeys(wording) };
  });
}
