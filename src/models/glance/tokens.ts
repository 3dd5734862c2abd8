import deburr from 'lodash/deburr';
import memoize from 'lodash/memoize';

import type { Span } from './passage';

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

const SPELLING_FOLDS: [RegExp, string][] = [
  [/α/g, 'alpha'],
  [/β/g, 'beta'],
  [/γ/g, 'gamma'],
  [/[ao]e/g, 'e'],
  [/(..)our/g, '$1or'],
  [/([iy])z/g, '$1s'],
  [/leuc/g, 'leuk'],
  [/sulph/g, 'sulf'],
  [/([bt])re(s?)$/, '$1er$2'],
  [/(..)ies$/, '$1y'],
  [/(ss|sh|x)es$/, '$1'],
  [/(..[^s])s$/, '$1'],
];

function foldSpelling(word: string): string {
  // The "A" of "hepatitis A" is not the article.
  if (word === 'A') return word;
  return SPELLING_FOLDS.reduce(
    (folded, [pattern, replacement]) => folded.replace(pattern, replacement),
    deburr(word.toLowerCase().replace('ß', 'β')),
  );
}

const getTokenKeys = memoize((word: string): TokenKeys => ({
  phraseKey: foldSpelling(word),
  abbreviationKey: word.replace(/([A-Z]{2})s$/, '$1'),
}));

export function splitTokens(text: string): Token[] {
  return Array.from(text.matchAll(TOKEN_PATTERN), (match) => ({
    start: match.index,
    end: match.index + match[0].length,
    keys: getTokenKeys(match[1] ?? match[0]),
  }));
}
