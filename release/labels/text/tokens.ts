import deburr from 'lodash/deburr';

import type { Span } from '@/models/label/passage';
import { foldRegionalSpelling } from '@/models/regional-spelling';

export interface Token extends Span {
  word: string;
  /** Numbers for the word in its `exact` case, and `folded` in case, accents, number and spelling. */
  keys: { folded: number; exact: number };
}

// Punctuation is a token so that no phrase runs across it. Hyphens and slashes count as spaces.
const TOKEN_PATTERN = /[A-Za-z0-9À-ÖØ-öø-ſΑ-ω]+(?:['’`´ ]s\b)?|[.,;:()[\]•+]/g;
const GREEK_LETTER_NAMES: Record<string, string> = { α: 'alpha', β: 'beta', ß: 'beta', γ: 'gamma' };

function foldWord(word: string): string {
  // The "A" of "hepatitis A" is not the article.
  if (word === 'A') return word;
  const latin = word.toLowerCase().replace(/[αβßγ]/g, (letter) => GREEK_LETTER_NAMES[letter] ?? '');
  return foldRegionalSpelling(deburr(latin))
    .replace(/(..)ies$/, '$1y')
    .replace(/(ss|sh|x)es$|(..[^s])s$/, '$1$2');
}

// Plain Maps, because lodash's memoize doubles the time spent on tokens.
const keyByForm = new Map<string, number>();
const keysByWord = new Map<string, Token['keys']>();

function getKey(form: string): number {
  return keyByForm.get(form) ?? keyByForm.set(form, keyByForm.size + 1).size;
}

function createKeys(word: string): Token['keys'] {
  const stem = word.replace(/['’`´ ]s$/, '');
  const exact = getKey(`exact ${stem.replace(/([A-Z]{2})s$/, '$1')}`);
  const keys = { folded: getKey(foldWord(stem)), exact };
  keysByWord.set(word, keys);
  return keys;
}

export function splitTokens(text: string): Token[] {
  let end = 0;
  // `match` returns bare strings, which is cheaper than one match object for each word.
  return (text.match(TOKEN_PATTERN) ?? []).map((word) => {
    const start = text.indexOf(word, end);
    end = start + word.length;
    return { start, end, word, keys: keysByWord.get(word) ?? createKeys(word) };
  });
}
