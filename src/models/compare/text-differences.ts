import difference from 'lodash/difference';
import min from 'lodash/min';
import range from 'lodash/range';

import { OMITTED_TABLE_TEXT } from '../label/label';
import type { Span } from '../label/passage';
import { joinKeys, splitSentences, type Sentence, type Token } from './comparison-tokens';
import { combineVerdicts, type Verdict } from './verdict';

// Comparing runs of words catches a "not" or a dose that the other text has only elsewhere. It
// takes linear time, which a sequence diff does not.
const RUN_LENGTH = 3;

/** Line breaks may split a sentence into this many parts in one text only. */
const MAX_JOINED_SENTENCE_COUNT = 4;

export interface TextComparison {
  verdict: Verdict;
  /** For each text, the wording that at least one of the others lacks. */
  differences: Span[][];
}

/**
 * Ignores case, spacing, punctuation, regional spelling, numerals, section numbers, `ignoredNames`
 * and the order of sentences. A null text takes no part.
 */
export function compareTexts(
  texts: (string | null)[],
  ignoredNames: string[] = [],
): TextComparison {
  const sentenceLists = texts.map((text) => splitSentences(text ?? '', ignoredNames));
  const comparedLists = sentenceLists.filter((sentences) => sentences.length > 0);
  const sharedRuns = findSharedKeys(comparedLists.map((sentences) => sentences.flatMap(listRuns)));
  const sharedSentences = findSharedSentences(comparedLists);
  const differences = sentenceLists.map((sentences) =>
    sentences.flatMap((sentence) =>
      sharedSentences.has(sentence) ? [] : findUnsharedSpans(sentence, sharedRuns),
    ),
  );

  if (differences.some((spans) => spans.length > 0)) return { verdict: 'differs', differences };
  const isSame =
    sentenceLists.flat().every((sentence) => sharedSentences.has(sentence)) &&
    comparedLists.length === texts.length &&
    !texts.some((text) => text?.includes(OMITTED_TABLE_TEXT));
  return { verdict: isSame ? 'same' : 'unknown', differences };
}

/**
 * For texts of one name a line. A name that one text lacks may just not have been found, so two
 * texts differ only when each has a name that the other lacks.
 */
export function compareLines(texts: (string | null)[]): TextComparison {
  const lineLists = texts.map((text) => splitSentences(text ?? ''));
  const keyLists = lineLists.map((lines) => lines.map(({ key }) => key));
  const sharedKeys = findSharedKeys(keyLists.filter((keys) => keys.length > 0));
  return {
    verdict: combineVerdicts(
      keyLists.flatMap((keys, index) =>
        keyLists.slice(index + 1).map((other) => compareKeys(keys, other)),
      ),
    ),
    differences: lineLists.map((lines) => lines.filter(({ key }) => !sharedKeys.has(key))),
  };
}

function compareKeys(first: string[], second: string[]): Verdict {
  const extraKeyLists = [difference(first, second), difference(second, first)];
  if (extraKeyLists.every((keys) => keys.length > 0)) return 'differs';
  return first.length > 0 && extraKeyLists.flat().length === 0 ? 'same' : 'unknown';
}

/** lodash's `intersection` hashes into an object, which is slow for thousands of long keys. */
function findSharedKeys([firstKeys = [], ...otherKeyLists]: string[][]): Set<string> {
  const otherKeySets = otherKeyLists.map((keys) => new Set(keys));
  return new Set(firstKeys.filter((key) => otherKeySets.every((keys) => keys.has(key))));
}

/** The sentences that every text has, alone or joined to their neighbours. */
function findSharedSentences(sentenceLists: Sentence[][]): Set<Sentence> {
  const groupLists = sentenceLists.map((sentences) =>
    sentences.flatMap((_, index) =>
      range(1, MAX_JOINED_SENTENCE_COUNT + 1).map((count) => {
        const members = sentences.slice(index, index + count);
        return { key: joinKeys(members), members };
      }),
    ),
  );
  const sharedKeys = findSharedKeys(groupLists.map((groups) => groups.map(({ key }) => key)));
  return new Set(
    groupLists.flat().flatMap(({ key, members }) => (sharedKeys.has(key) ? members : [])),
  );
}

/** Run `i` ends at token `i`. The runs at both ends are shorter, so every token lies in three. */
function listRuns({ tokens }: Sentence): string[] {
  return Array.from({ length: tokens.length + RUN_LENGTH - 1 }, (_, index) =>
    joinKeys(tokens.slice(Math.max(0, index + 1 - RUN_LENGTH), index + 1)),
  );
}

/**
 * The tokens that lie in the fewest shared runs: new words; failing those, the words around an
 * omission; and the whole sentence when shared wording is only rearranged, as by swapping two doses.
 */
function findUnsharedSpans(sentence: Sentence, sharedRuns: Set<string>): Span[] {
  const sharedFlags = listRuns(sentence).map((run) => sharedRuns.has(run));
  const innerFlags = sharedFlags.slice(RUN_LENGTH - 1, 1 - RUN_LENGTH);
  const isPartOfLongerSentence =
    innerFlags.length > 0 && !innerFlags.includes(false) && sharedFlags.includes(false);
  if (isPartOfLongerSentence) return [];

  const sharedRunCounts = sentence.tokens.map(
    (_, index) => sharedFlags.slice(index, index + RUN_LENGTH).filter(Boolean).length,
  );
  const lowestCount = min(sharedRunCounts);
  // A number is marked with its unit: "at least 6 years" against "at least 6 months".
  const markedFlags = sentence.tokens.map(
    ({ key }, index) =>
      sharedRunCounts[index] === lowestCount ||
      (/^\d/.test(key) && sharedRunCounts[index + 1] === lowestCount),
  );
  return joinTokens(sentence.tokens, markedFlags);
}

function joinTokens(tokens: Token[], markedFlags: boolean[]): Span[] {
  const spans: Span[] = [];
  tokens.forEach(({ start, end, followsIgnoredText }, index) => {
    if (!markedFlags[index]) return;
    const previousSpan = spans.at(-1);
    if (previousSpan && markedFlags[index - 1] && !followsIgnoredText) previousSpan.end = end;
    else spans.push({ start, end });
  });
  return spans;
}
