import type { Span } from '@/models/label/passage';
import type { Term } from '../vocabulary/term';
import { splitTokens, type Token } from './tokens';

export type TermMatch<T extends Term> = Span & { term: T; isAbbreviation: boolean };

/** A node of the trie. `terms` are those with a wording that ends here. */
type TrieNode<T> = { terms: T[]; children: Map<number, TrieNode<T>> | null };
type Found<T> = { terms: T[]; end: number } | undefined;

const MAX_ASIDE_TOKENS = 5;

/** A phrase may run over a short aside: "growth hormone (GH) deficiency". Returns 0 for none. */
function countAsideTokens(tokens: Token[], index: number): number {
  if (tokens[index]?.word !== '(') return 0;
  return tokens.slice(index, index + MAX_ASIDE_TOKENS).findIndex(({ word }) => word === ')') + 1;
}

/** Returns a function that lists a text's leftmost-longest wordings, once for each of their terms. */
export function createTermMatcher<T extends Term>(terms: T[]) {
  // An array by key, because every token of a text is looked up here.
  const roots: (TrieNode<T> | undefined)[] = [];
  for (const term of terms) {
    const { label, synonyms = [], abbreviations = [] } = term;
    for (const wording of [label].concat(synonyms, abbreviations)) {
      // A label such as "MET" is an abbreviation too, and must not match "met".
      const isExact = abbreviations.includes(wording) || /^[A-Z]+$/.test(wording);
      let node: TrieNode<T> | undefined;
      for (const { keys } of splitTokens(wording)) {
        const key = isExact ? keys.exact : keys.folded;
        const existing = node ? node.children?.get(key) : roots[key];
        const child = existing ?? { terms: [], children: null };
        if (node) node.children = (node.children ?? new Map()).set(key, child);
        else roots[key] = child;
        node = child;
      }
      if (node && !node.terms.includes(term)) node.terms.push(term);
    }
  }

  function findLongest(tokens: Token[], first: Token, next: number, isExact: boolean): Found<T> {
    let node = roots[isExact ? first.keys.exact : first.keys.folded];
    let longest = node?.terms.length ? { terms: node.terms, end: first.end } : undefined;
    for (let token = tokens.at(next); node?.children && token; token = tokens.at(next)) {
      const child = node.children.get(isExact ? token.keys.exact : token.keys.folded);
      const step = child ? 1 : countAsideTokens(tokens, next);
      if (child?.terms.length) longest = { terms: child.terms, end: token.end };
      node = step > 0 ? (child ?? node) : undefined;
      next += step;
    }
    return longest;
  }

  return (text: string, tokens = splitTokens(text)): TermMatch<T>[] => {
    const matches: TermMatch<T>[] = [];
    let end = 0;
    tokens.forEach((token, index) => {
      const { start, keys } = token;
      if (start < end || !(roots[keys.folded] ?? roots[keys.exact])) return;
      const phrase = findLongest(tokens, token, index + 1, false);
      const abbreviation = findLongest(tokens, token, index + 1, true);
      const isAbbreviation = (abbreviation?.end ?? 0) > (phrase?.end ?? 0);
      const longest = isAbbreviation ? abbreviation : phrase;
      if (!longest) return;
      end = longest.end;
      for (const term of longest.terms) matches.push({ term, start, end, isAbbreviation });
    });
    return matches;
  };
}
