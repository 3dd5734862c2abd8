import escapeRegExp from 'lodash/escapeRegExp';
import memoize from 'lodash/memoize';
import once from 'lodash/once';

import { findDatePhrases, type DatePhrase } from './date-phrases';
import {
  elideTruncatedWord,
  normaliseFilingText,
  splitSentences,
  type Sentence,
} from './filing-text';
import { findMentions } from './mentions';
import type { Mention } from './read-mention';
import type { NameType } from './statement';

/** A filing's text, with cached lookups. */
export interface FilingDocument {
  filer: string;
  text: string;
  sentences: Sentence[];
  /** Also finds a name that only another sentence marks as one, with "®" or "the NDA for". */
  findMentions(sentence: string): Mention[];
  findDatePhrases(sentence: string): DatePhrase[];
  /** The first sentences that contain `name`, in any letter case. */
  findSentences(name: string): string[];
}

/** Anything longer is a flattened slide or table. */
const MAX_SENTENCE_LENGTH = 900;
/** A filing introduces a name early, and may repeat it a thousand times. */
const MAX_FOUND_SENTENCE_COUNT = 200;
const DEFINITION = ' is an investigational';
const NAME_MARKER = new RegExp(`[®™]|NDA|BLA|${DEFINITION}`);

export function createFilingDocument(filer: string, rawText: string): FilingDocument {
  const text = elideTruncatedWord(normaliseFilingText(rawText));
  const sentences = splitSentences(text).map((sentence) =>
    sentence.text.length > MAX_SENTENCE_LENGTH
      ? { ...sentence, text: '', continuesParagraph: false }
      : sentence,
  );
  const sentenceTexts = sentences.map((sentence) => sentence.text);
  const getMarkedNames = once(() => indexMarkedNames(sentenceTexts, filer));
  return {
    filer,
    text,
    sentences,
    findMentions: memoize((sentence: string) => findMentions(sentence, getMarkedNames())),
    findDatePhrases: memoize(findDatePhrases),
    findSentences: memoize((name: string) => {
      const pattern = new RegExp(escapeRegExp(name), 'i');
      return sentenceTexts
        .filter((sentence) => pattern.test(sentence))
        .slice(0, MAX_FOUND_SENTENCE_COUNT);
    }),
  };
}

/** A trademark alone does not suffice, because trials and technologies have them too. */
function findMarkedMentions(sentence: string): Mention[] {
  return findMentions(sentence, new Map()).filter(
    ({ isApplicationSubject, names, endIndex }) =>
      isApplicationSubject || names.length > 1 || sentence.startsWith(DEFINITION, endIndex),
  );
}

/** Keyed in lower case. The filer's own name is left out, although it may be a trademark too. */
function indexMarkedNames(sentences: string[], filer: string): Map<string, NameType> {
  return new Map(
    sentences
      .filter((sentence) => NAME_MARKER.test(sentence))
      .flatMap(findMarkedMentions)
      .flatMap((mention) => mention.names)
      .map(({ text, type }) => [text.toLowerCase(), type] as const)
      .filter(([name]) => !filer.toLowerCase().includes(name)),
  );
}
