import deburr from 'lodash/deburr';

import { foldRegionalSpelling } from '@/models/regional-spelling';

import type { Term } from '../vocabulary/term';
import type { Span } from './spans';

/** `key` is `word` folded in case, accents, number and spelling. A symbol is faster to look up. */
export type Token = Span & { word: string; key: symbol };
export type TermMatch<T> = Span & { term: T; index: number; isAbbreviation: boolean };
/** A term with a wording that ends at a node. An abbreviation must have its exact `firstWord`. */
type Entry<T> = { term: T; firstWord: string };
type TrieNode<T> = { entries: Entry<T>[]; children: Map<symbol | undefined, TrieNode<T>> | null };

// Punctuation is a token so that no phrase runs across it. Hyphens and slashes count as spaces.
const TOKEN_PATTERN = /[A-Za-z0-9À-ÖØ-öø-ſΑ-ω]+(?:['’`´ ]s\b)?|[.,;:()[\]•+]/g;
const GREEK_LETTER_NAMES: Record<string, string> = { α: 'alpha', β: 'beta', ß: 'beta', γ: 'gamma' };
const MAX_ASIDE_TOKENS = 5;
// A plain Map is twice as fast as lodash's memoize. The "A" of "hepatitis A" is not the article.
const keyByWord = new Map([['A', Symbol.for('A')]]);

function createKey(word: string): symbol {
  const stem = word.toLowerCase().replace(/['’`´ ]s$/, '');
  const latin = stem.replace(/[ß-ω]/g, (letter) => GREEK_LETTER_NAMES[letter] ?? deburr(letter));
  const folded = foldRegionalSpelling(latin).replace(/(?<=..)ies$/, 'y');
  const key = Symbol.for(folded.replace(/es$(?<=(?:ss|sh|x)es)|s$(?<=..[^s]s)/, ''));
  keyByWord.set(word, key);
  return key;
}

export function splitTokens(text: string): Token[] {
  let end = 0;
  // `match` returns bare strings, which is cheaper than one match object for each word.
  return (text.match(TOKEN_PATTERN) ?? []).map((word) => {
    const start = text.indexOf(word, end);
    end = start + word.length;
    return { start, end, word, key: keyByWord.get(word) ?? createKey(word) };
  });
}

function addChild<T>(node: TrieNode<T>, { key }: Token): TrieNode<T> {
  const child = node.children?.get(key) ?? { entries: [], children: null };
  node.children = (node.children ?? new Map()).set(key, child);
  return child;
}

/** The index after `index`. A phrase may run over a short aside: "growth hormone (GH) deficiency". */
function findNextIndex<T>({ children }: TrieNode<T>, tokens: Token[], index: number): number {
  if (tokens[index + 1]?.word !== '(' || children?.has(Symbol.for('('))) return index + 1;
  const aside = tokens.slice(index + 1, index + 1 + MAX_ASIDE_TOKENS);
  return index + aside.findIndex(({ word }) => word === ')') + 2;
}

/** Returns a function that lists a text's leftmost-longest wordings, once for each of their terms. */
export function createTermMatcher<T extends Term>(terms: T[]) {
  const root: TrieNode<T> = { entries: [], children: null };
  for (const term of terms) {
    const { label, synonyms = [], abbreviations = [] } = term;
    for (const wording of [label, ...synonyms, ...abbreviations]) {
      const tokens = splitTokens(wording);
      // A label such as "MET" is an abbreviation too, and must not match "met".
      const isExact = abbreviations.includes(wording) || /^[A-Z]+$/.test(wording);
      const firstWord = (isExact && tokens[0]?.word) || '';
      const { entries } = tokens.reduce(addChild<T>, root);
      if (!entries.some((each) => each.term === term && firstWord.startsWith(each.firstWord)))
        entries.push({ term, firstWord });
    }
  }

  return (text: string, tokens = splitTokens(text)): TermMatch<T>[] => {
    const matches: TermMatch<T>[] = [];
    let end = 0;
    tokens.forEach(({ start, word, key }, index) => {
      let node = start < end ? undefined : root.children?.get(key);
      let longest: Entry<T>[] | undefined;
      for (let last = index; node; node = node.children?.get(tokens[last]?.key)) {
        if (node.entries.some(({ firstWord }) => !firstWord || word.startsWith(firstWord))) {
          longest = node.entries;
          end = tokens[last]?.end ?? end;
        }
        last = findNextIndex(node, tokens, last);
      }
      for (const { term, firstWord } of longest ?? [])
        if (!firstWord || word.startsWith(firstWord))
          matches.push({ term, start, end, index, isAbbreviation: !!firstWord });
    });
    return matches;
  };
}
