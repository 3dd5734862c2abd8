import escapeRegExp from 'lodash/escapeRegExp';
import memoize from 'lodash/memoize';

import type { CalendarDate } from '@/models/calendar-date';

import { findDatePhrases, type DatePhrase } from './date-phrases';
import {
  elideTruncatedWords,
  normaliseFilingText,
  splitSentences,
  type Sentence,
} from './filing-text';
import { createWordClassifier, WORD } from './lexicon';
import { findMentions, isSameMedicine, type Medicine, type Mention } from './mentions';

export interface FilingText {
  company: string;
  filedDate: CalendarDate;
  text: string;
}

/** A filing's text, with cached lookups. */
export interface FilingDocument {
  filer: string;
  filedDate: CalendarDate;
  text: string;
  /** True for a passage that is too short to be a whole document. */
  isExcerpt: boolean;
  sentences: Sentence[];
  /** An empty sentence if `index` is out of range. */
  getSentence(index: number): Sentence;
  findMentions(sentence: string): Mention[];
  /** Whether `text` names `medicine`, or any medicine if that is omitted. */
  hasMention(text: string, medicine?: Medicine): boolean;
  /** The medicines of `passage` in any role, and the coined names that could be one. */
  listNames(passage: string): string[];
  findDatePhrases(sentence: string): DatePhrase[];
  /** The first sentences that contain `name`, in any letter case. */
  findSentences(name: string): string[];
}

const MIN_DOCUMENT_LENGTH = 1500;
/** Anything longer is a flattened slide or table. */
const MAX_SENTENCE_LENGTH = 900;
/** A filing introduces a name early, and may repeat it a thousand times. */
const MAX_RESULT_COUNT = 200;
const EMPTY_SENTENCE = { text: '', start: 0, end: 0, index: -1, paragraphIndex: -1, marker: '' };

/** Caches `compute` by its key, for as long as the document is in use. */
export function memoizeByDocument<Key, Value>(
  compute: (document: FilingDocument, key: Key) => Value,
): typeof compute {
  const bindDocument = memoize((document: FilingDocument) =>
    memoize((key: Key) => compute(document, key)),
  );
  bindDocument.cache = new WeakMap();
  return (document, key) => bindDocument(document)(key);
}

export function createFilingDocument(filing: FilingText): FilingDocument {
  const text = elideTruncatedWords(normaliseFilingText(filing.text));
  const sentences = splitSentences(text).map((sentence) =>
    sentence.text.length > MAX_SENTENCE_LENGTH ? { ...sentence, text: '' } : sentence,
  );
  const sentenceTexts = sentences.map((sentence) => sentence.text);
  const classifyWord = createWordClassifier(text, filing.company);
  return {
    filer: filing.company,
    filedDate: filing.filedDate,
    text,
    isExcerpt: text.length < MIN_DOCUMENT_LENGTH,
    sentences,
    getSentence: (index) => sentences[index] ?? EMPTY_SENTENCE,
    findMentions: memoize((sentence: string) => findMentions(sentence, classifyWord)),
    hasMention(passage, medicine) {
      const mentions = this.findMentions(passage);
      return mentions.some((other) => !medicine || isSameMedicine(other, medicine));
    },
    listNames: (passage) =>
      (passage.match(WORD) ?? []).filter((word) => classifyWord(word) !== 'other'),
    findDatePhrases: memoize((sentence: string) => findDatePhrases(sentence, filing.filedDate)),
    findSentences: memoize((name: string) => {
      const pattern = new RegExp(escapeRegExp(name), 'i');
      return sentenceTexts.filter((other) => pattern.test(other)).slice(0, MAX_RESULT_COUNT);
    }),
  };
}
