import isEqual from 'lodash/isEqual';
import memoize from 'lodash/memoize';

import type { Span } from '../glance/passage';
import { getMatchSpan } from '../glance/spans';
import { foldRegionalSpelling } from '../regional-spelling';

// Comparing runs of words catches a "not" or a dose that the other text has only elsewhere, and
// ignores paragraphs that merely moved. It takes linear time, which a sequence diff does not.
const RUN_LENGTH = 3;

const WORD = '[a-zà-öø-ÿα-ωµ]+';
const NUMBER = String.raw`\d+(?:\.\d+)?`;
const MEANINGFUL_SIGN = '[<>≤≥=%+⁰¹²³⁴-⁹]';
const TOKEN_PATTERN = new RegExp([WORD, NUMBER, MEANINGFUL_SIGN].join('|'), 'gi');

interface Token extends Span {
  key: string;
}

export interface TextComparison {
  isSame: boolean;
  /** For each text, the wording that at least one of the others lacks. */
  differences: Span[][];
}

/** Ignores case, spacing, punctuation and regional spelling. A null text takes no part. */
export function compareTexts(texts: (string | null)[]): TextComparison {
  const tokenLists = texts.map((text) => (text === null ? null : splitTokens(text)));
  const presentLists = tokenLists.filter((tokens) => tokens !== null);
  const runLists = presentLists.map(listRuns);
  const runSets = runLists.map((runs) => new Set(runs));
  const isSharedRun = (run: string): boolean => runSets.every((runSet) => runSet.has(run));
  return {
    isSame: runLists.every((runs) => isEqual(runs, runLists[0])),
    differences: tokenLists.map((tokens) => (tokens ? findUnsharedSpans(tokens, isSharedRun) : [])),
  };
}

/** As `compareTexts`, for texts of one name a line. A name differs as a whole, in any order. */
export function compareLines(texts: (string | null)[]): TextComparison {
  const lineLists = texts.map((text) =>
    Array.from(text?.matchAll(/.+/g) ?? [], (match) => ({
      ...getMatchSpan(match),
      key: joinKeys(splitTokens(match[0])),
    })),
  );
  const presentLists = lineLists.filter((lines) => lines.length > 0);
  const isShared = ({ key }: Token): boolean =>
    presentLists.every((lines) => lines.some((line) => line.key === key));
  const differences = lineLists.map((lines) => lines.filter((line) => !isShared(line)));
  return { isSame: differences.flat().length === 0, differences };
}

function splitTokens(text: string): Token[] {
  const getKey = memoize((word: string) => foldRegionalSpelling(word.toLowerCase()));
  return Array.from(text.matchAll(TOKEN_PATTERN), (match) => ({
    ...getMatchSpan(match),
    key: getKey(match[0]),
  }));
}

function joinKeys(tokens: Token[]): string {
  return tokens.map((token) => token.key).join(' ');
}

/** Run `i` ends at token `i`. The runs at both ends are shorter, so every token lies in three. */
function listRuns(tokens: Token[]): string[] {
  return Array.from({ length: tokens.length + RUN_LENGTH - 1 }, (_, index) =>
    joinKeys(tokens.slice(Math.max(0, index + 1 - RUN_LENGTH), index + 1)),
  );
}

/** Joins neighbouring tokens that lie in no shared run. */
function findUnsharedSpans(tokens: Token[], isSharedRun: (run: string) => boolean): Span[] {
  const sharedFlags = listRuns(tokens).map(isSharedRun);
  const spans: Span[] = [];
  tokens.forEach(({ start, end }, index) => {
    if (sharedFlags.slice(index, index + RUN_LENGTH).includes(true)) return;
    const previousSpan = spans.at(-1);
    if (previousSpan && previousSpan.end === tokens[index - 1]?.end) previousSpan.end = end;
    else spans.push({ start, end });
  });
  return spans;
}
