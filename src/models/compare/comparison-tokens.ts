import compact from 'lodash/compact';
import escapeRegExp from 'lodash/escapeRegExp';
import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';

import { OMITTED_TABLE_TEXT } from '../label/label';
import type { Span } from '../label/passage';
import { foldRegionalSpelling } from '../regional-spelling';

const SMALL_NUMBER_WORDS =
  `zero one two three four five six seven eight nine ten eleven twelve thirteen
  fourteen fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS_WORDS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const NUMBERS_BY_WORD = new Map([
  ...SMALL_NUMBER_WORDS.map((word, index) => [word, index] as const),
  ...TENS_WORDS.map((word, index) => [word, 20 + 10 * index] as const),
]);

/** Replaces each ignored character, so that offsets stay valid. A private-use code point. */
const MASK = '\ue000';

const COMPOUND_NUMBER = `(?:${TENS_WORDS.join('|')})-(?:${SMALL_NUMBER_WORDS.slice(1, 10).join('|')})\\b`;
const WORD = '[a-zà-öø-ÿα-ωµ]+';
const GROUPED_NUMBER = String.raw`\d{1,3}(?:[,\s]\d{3})+(?!\d)`;
const NUMBER = String.raw`\d+(?:\.\d+)?`;
const MEANINGFUL_SIGN = '[<>≤≥=%+⁰¹²³⁴-⁹]';
const TOKEN_PATTERN = new RegExp(
  [COMPOUND_NUMBER, WORD, GROUPED_NUMBER, NUMBER, MEANINGFUL_SIGN].join('|'),
  'gi',
);
const SENTENCE_PATTERN = /\S.*?(?:\.(?= )|$)/gm;

/** "1.1 Asthma", but not the dose "1.5 IU". */
const HEADING_NUMBER = /^\d{1,2}(?:\.\d{1,2})+(?= +(?!(?:M?IU|[GM]Bq|L|U|Units?)\b)[A-Z])/gm;
const SECTION_NUMBERS = String.raw`\d{1,2}\.\d{1,2}(?:(?: ?,|,? and) \d{1,2}\.\d{1,2})*`;
const CROSS_REFERENCE = new RegExp(
  [
    String.raw`\[ ?see [^\]\n]{1,200}\]`,
    String.raw`\b(?:see (?:also )?)?sections? ${SECTION_NUMBERS}`,
    String.raw`\( ?(?=(?:1|2|14)\.)${SECTION_NUMBERS} ?\)`,
    escapeRegExp(OMITTED_TABLE_TEXT),
  ].join('|'),
  'gi',
);

/** `key` is equal for wordings that differ only in case, spacing, regional spelling or numerals. */
interface KeyedSpan extends Span {
  key: string;
}

export interface Token extends KeyedSpan {
  /** True after an ignored name or reference, which a highlight must not run across. */
  followsIgnoredText: boolean;
}

export interface Sentence extends KeyedSpan {
  tokens: Token[];
}

const getTokenKey = memoize((word: string): string => {
  const key = word.toLowerCase().replace(/[,\s]/g, '');
  const [number, units = 0] = key.split('-').map((part) => NUMBERS_BY_WORD.get(part));
  return number === undefined ? foldRegionalSpelling(key) : String(number + units);
});

/** A sentence ends at a full stop or a line break. Section numbers and `ignoredNames` give no tokens. */
export function splitSentences(text: string, ignoredNames: string[] = []): Sentence[] {
  const maskedText = maskIgnoredText(text, ignoredNames);
  const sentences = Array.from(maskedText.matchAll(SENTENCE_PATTERN), (match): Sentence => {
    const tokens = listTokens(match[0], match.index);
    return {
      start: match.index,
      end: match.index + match[0].length,
      key: joinKeys(tokens),
      tokens,
    };
  });
  return sentences.filter((sentence) => sentence.tokens.length > 0);
}

function maskIgnoredText(text: string, ignoredNames: string[]): string {
  const namePatterns = sortBy(compact(ignoredNames), (name) => -name.length).map(
    (name) => new RegExp(String.raw`\b${escapeRegExp(name)}\b`, 'gi'),
  );
  return [HEADING_NUMBER, CROSS_REFERENCE, ...namePatterns].reduce(
    (maskedText, pattern) => maskedText.replace(pattern, (match) => MASK.repeat(match.length)),
    text,
  );
}

function listTokens(sentence: string, offset: number): Token[] {
  const matches = [...sentence.matchAll(TOKEN_PATTERN)];
  return matches.map(({ 0: word, index: start }, index) => ({
    start: offset + start,
    end: offset + start + word.length,
    key: getTokenKey(word),
    followsIgnoredText: sentence.slice(matches[index - 1]?.index, start).includes(MASK),
  }));
}

export function joinKeys(spans: KeyedSpan[]): string {
  return spans.map(({ key }) => key).join(' ');
}
