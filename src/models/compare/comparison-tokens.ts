import memoize from 'lodash/memoize';

import type { Span } from '../label/passage';
import { foldRegionalSpelling } from '../regional-spelling';

const WORD = '[a-zà-öø-ÿα-ωµ]+';
const GROUPED_NUMBER = String.raw`\d{1,3}(?:[,\s]\d{3})+(?!\d)`;
const NUMBER = String.raw`\d+(?:\.\d+)?`;
const MEANINGFUL_SIGN = '[<>≤≥=%+⁰¹²³⁴-⁹]';
const TOKEN_PATTERN = new RegExp([WORD, GROUPED_NUMBER, NUMBER, MEANINGFUL_SIGN].join('|'), 'gi');
const SENTENCE_PATTERN = /\S.*?(?:\.(?= )|$)/gm;

/** `key` is equal for wordings that differ only in case, spacing or regional spelling. */
interface Token extends Span {
  key: string;
}

export interface Sentence extends Token {
  tokens: Token[];
}

const getTokenKey = memoize((word: string): string =>
  foldRegionalSpelling(word.toLowerCase().replace(/[,\s]/g, '')),
);

/** A sentence ends at a full stop or a line break. */
export function splitSentences(text: string): Sentence[] {
  const sentences = Array.from(text.matchAll(SENTENCE_PATTERN), (sentenceMatch): Sentence => {
    const offset = sentenceMatch.index;
    const tokens = Array.from(sentenceMatch[0].matchAll(TOKEN_PATTERN), (match): Token => {
      const start = offset + match.index;
      return { start, end: start + match[0].length, key: getTokenKey(match[0]) };
    });
    return { start: offset, end: offset + sentenceMatch[0].length, key: joinKeys(tokens), tokens };
  });
  return sentences.filter((sentence) => sentence.tokens.length > 0);
}

export function joinKeys(tokens: Token[]): string {
  return tokens.map((token) => token.key).join(' ');
}
