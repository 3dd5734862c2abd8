import type { Span } from '@/models/label/passage';
import { splitTokens, type Token } from './tokens';
import type { Term } from '../vocabulary/term';

export interface TermMatch<T extends Term> extends Span {
  term: T;
  isAbbreviation: boolean;
}

interface TrieNode<T> {
  children: Map<string, TrieNode<T>>;
  terms: Set<T>;
}

interface Trie<T> {
  root: TrieNode<T>;
  keyName: keyof Token['keys'];
}

// A label such as "MET" or "AIDS" is an abbreviation too, and must not match "met" or "aids".
const CAPITALS_PATTERN = /^[A-Z]+$/;
const MAX_ASIDE_TOKENS = 5;

function createNode<T>(): TrieNode<T> {
  return { children: new Map(), terms: new Set() };
}

function insertWording<T>(trie: Trie<T>, wording: string, term: T): void {
  let node = trie.root;
  for (const { keys } of splitTokens(wording)) {
    const child = node.children.get(keys[trie.keyName]) ?? createNode<T>();
    node.children.set(keys[trie.keyName], child);
    node = child;
  }
  node.terms.add(term);
}

interface TrieMatch<T> {
  terms: Set<T>;
  end: number;
}

/** A phrase may run over a short aside: "growth hormone (GH) deficiency". Returns -1 for none. */
function findParentheticalEnd(tokens: Token[], index: number): number {
  if (tokens[index]?.keys.phraseKey !== '(') return -1;
  return tokens
    .slice(index, index + MAX_ASIDE_TOKENS)
    .findIndex(({ keys }) => keys.phraseKey === ')');
}

function findLongestMatch<T>(
  trie: Trie<T>,
  tokens: Token[],
  startIndex: number,
): TrieMatch<T> | null {
  let longest: TrieMatch<T> | null = null;
  let node = trie.root;
  for (let index = startIndex; ; index += 1) {
    const token = tokens[index];
    const child = token && node.children.get(token.keys[trie.keyName]);
    if (child) {
      node = child;
      if (node.terms.size > 0) longest = { terms: node.terms, end: token.end };
      continue;
    }
    const closingOffset = index > startIndex ? findParentheticalEnd(tokens, index) : -1;
    if (closingOffset === -1) return longest;
    index += closingOffset;
  }
}

/**
 * Returns a function that lists the leftmost-longest matches of `terms` in a text, in order.
 * Terms that share a wording each give a match with the same span. Pass `tokens` to share
 * one tokenisation between matchers.
 */
export function createTermMatcher<T extends Term>(
  terms: T[],
): (text: string, tokens?: Token[]) => TermMatch<T>[] {
  const phrases: Trie<T> = { root: createNode(), keyName: 'phraseKey' };
  const abbreviations: Trie<T> = { root: createNode(), keyName: 'abbreviationKey' };
  for (const term of terms) {
    for (const wording of [term.label, ...(term.synonyms ?? [])]) {
      insertWording(CAPITALS_PATTERN.test(wording) ? abbreviations : phrases, wording, term);
    }
    for (const wording of term.abbreviations ?? []) insertWording(abbreviations, wording, term);
  }

  const startsWording = ({ phraseKey, abbreviationKey }: Token['keys']): boolean =>
    phrases.root.children.has(phraseKey) || abbreviations.root.children.has(abbreviationKey);

  return (text, tokens = splitTokens(text)) => {
    const matches: TermMatch<T>[] = [];
    let matchedEnd = 0;
    tokens.forEach(({ start, keys }, index) => {
      if (start < matchedEnd || !startsWording(keys)) return;
      const phrase = findLongestMatch(phrases, tokens, index);
      const abbreviation = findLongestMatch(abbreviations, tokens, index);
      const isAbbreviation = (abbreviation?.end ?? 0) > (phrase?.end ?? 0);
      const match = isAbbreviation ? abbreviation : phrase;
      if (!match) return;
      matchedEnd = match.end;
      for (const term of match.terms) matches.push({ term, start, end: match.end, isAbbreviation });
    });
    return matches;
  };
}
