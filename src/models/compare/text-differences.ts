import intersection from 'lodash/intersection';

import type { Span } from '../label/passage';
import { joinKeys, splitSentences, type Sentence } from './comparison-tokens';

// Comparing runs of words catches a "not" or a dose that the other text has only elsewhere. It
// takes linear time, which a sequence diff does not.
const RUN_LENGTH = 3;

export interface TextComparison {
  isSame: boolean;
  /** For each text, the wording that at least one of the others lacks. */
  differences: Span[][];
}

/**
 * Ignores case, spacing, punctuation, regional spelling and the order of sentences. A null text
 * takes no part. Each sentence that another text lacks gets at least one span.
 */
export function compareTexts(texts: (string | null)[]): TextComparison {
  const sentenceLists = texts.map((text) => splitSentences(text ?? ''));
  const comparedLists = sentenceLists.filter((sentences) => sentences.length > 0);
  const sharedRuns = findSharedKeys(comparedLists.map((sentences) => sentences.flatMap(listRuns)));
  // Whole texts are searched, because a line break may split a sentence in one text only.
  const textKeys = comparedLists.map((sentences) => ` ${joinKeys(sentences)} `);

  function findDifferences(sentence: Sentence): Span[] {
    if (textKeys.every((textKey) => textKey.includes(` ${sentence.key} `))) return [];
    const spans = findUnsharedSpans(sentence, sharedRuns);
    // Shared wording in a new arrangement, such as two doses swapped, marks the whole sentence.
    return spans.length > 0 ? spans : [sentence];
  }

  return buildComparison(sentenceLists.map((sentences) => sentences.flatMap(findDifferences)));
}

/** As `compareTexts`, for texts of one name a line. A name differs as a whole, and from ''. */
export function compareLines(texts: (string | null)[]): TextComparison {
  const lineLists = texts.map((text) => splitSentences(text ?? ''));
  const comparedLists = lineLists.filter((_, index) => texts[index] !== null);
  const sharedKeys = findSharedKeys(comparedLists.map((lines) => lines.map(({ key }) => key)));
  return buildComparison(lineLists.map((lines) => lines.filter(({ key }) => !sharedKeys.has(key))));
}

function buildComparison(spanLists: Span[][]): TextComparison {
  return {
    isSame: spanLists.every((spans) => spans.length === 0),
    differences: spanLists.map((spans) => spans.map(({ start, end }) => ({ start, end }))),
  };
}

function findSharedKeys(keyLists: string[][]): Set<string> {
  return new Set(intersection(...keyLists));
}

/** Run `i` ends at token `i`. The runs at both ends are shorter, so every token lies in three. */
function listRuns({ tokens }: Sentence): string[] {
  return Array.from({ length: tokens.length + RUN_LENGTH - 1 }, (_, index) =>
    joinKeys(tokens.slice(Math.max(0, index + 1 - RUN_LENGTH), index + 1)),
  );
}

/** Joins neighbouring tokens that lie in no shared run. */
function findUnsharedSpans(sentence: Sentence, sharedRuns: Set<string>): Span[] {
  const sharedFlags = listRuns(sentence).map((run) => sharedRuns.has(run));
  const spans: Span[] = [];
  sentence.tokens.forEach(({ start, end }, index) => {
    if (sharedFlags.slice(index, index + RUN_LENGTH).includes(true)) return;
    const previousSpan = spans.at(-1);
    if (previousSpan && previousSpan.end === sentence.tokens[index - 1]?.end)
      previousSpan.end = end;
    else spans.push({ start, end });
  });
  return spans;
}
