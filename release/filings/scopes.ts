import findLastIndex from 'lodash/findLastIndex';
import range from 'lodash/range';
import takeWhile from 'lodash/takeWhile';

import type { FilingDocument } from './filing-document';
import type { Mention } from './mentions';
import { AGENCY, anyOf, APPLICATION } from './patterns';
import { areSynonyms } from './topic';

// Each function lists the indexes of the sentences in one scope around a date, nearest first.

const MAX_DISTANCE = 6;
const MAX_FOLLOWING_DISTANCE = 2;
const MAX_HEADING_LENGTH = 200;
/** A periodic report describes reviews of many years. */
const MAX_ANNOUNCEMENT_LENGTH = 100_000;

const REVIEW = new RegExp(
  `${APPLICATION}|\\b${anyOf('accept\\w+, priority review, under (?:\\S+ )?review, (?:potential|FDA) approval, resubmitted, approvable')}\\b`,
  'i',
);
/** After a date, these words continue with the same review. */
const SAME_REVIEW = new RegExp(
  `\\b${anyOf(`if (?:it is )?approved, (?:if|assuming|pending|upon|potential) (?:\\S+ ){0,3}approval, launch,
    designation, review of, under review, (?:the|our|this) (?:\\S+ ){0,3}${APPLICATION}`)}`,
  'i',
);
const FOREIGN = /\b(?:EMEA|EMA|EU|MAA|Europe\w*|Japan\w*|China|Canada|IND)\b/;
const PLANNED =
  /\b(?:planned|submit|resubmit|file|to be (?:submitted|filed)|(?:expected|anticipated) (?:in|by))\b/i;
const UNDER_US_REVIEW =
  /\b(?:accept\w+|under (?:\S+ )?review|priority review)\b.*\bFDA\b|\bFDA\b.* (?:accept|grant)/i;
const NEW_TOPIC = /^\W*(?:also|additionally|in addition|separately)\b|\b(?:accepted|announced)\b/i;
/** A line with other words may describe a medicine of its own. */
const REVIEW_LINE = new RegExp(
  `${REVIEW.source}|${AGENCY}|Agency|Company|^\\W*(?:\\S+ ){0,3}(?:PDUFA|Prescription|action)`,
  'i',
);
const LINE_START = /^[^\w…]*(?:(?:the|about|oral|subcutaneous|intravenous|IV) )?$/i;

/** The paragraph before the date, back to the sentence that introduces a medicine. */
export function listPrecedingSentences(document: FilingDocument, dateIndex: number): number[] {
  const indexes = takeWhile(
    listSentencesAbove(document, dateIndex),
    (index) => document.sentences[index + 1]?.continuesParagraph ?? false,
  );
  const [subject] = document
    .findMentions(getText(document, indexes.at(-1) ?? -1))
    .filter((mention) => mention.isApplicationSubject);
  return indexes.filter(
    (index) => !subject || !isBackground(document, getText(document, index), subject),
  );
}

/** The paragraph after the date, up to a sentence on a medicine's review, and its heading. */
export function listFollowingSentences(document: FilingDocument, dateIndex: number): number[] {
  const indexes = takeWhile(
    range(dateIndex + 1, dateIndex + 1 + MAX_FOLLOWING_DISTANCE),
    (index) => document.sentences[index]?.continuesParagraph ?? false,
  );
  const namingIndex = indexes.find((index) => hasMention(document, index));
  if (namingIndex === undefined) return [];
  const text = getText(document, namingIndex);
  // Where paragraph breaks were lost, a name may head the next section.
  const mayBeHeading =
    startsWithName(document, text) &&
    document.sentences[dateIndex]?.continuesParagraph &&
    !/, if approved/.test(text);
  if (mayBeHeading || !continuesReview(text)) return [];

  const indexAbove =
    findLastIndex(document.sentences, { continuesParagraph: false }, dateIndex) - 1;
  const headingIndexes = isHeading(getText(document, indexAbove)) ? [indexAbove] : [];
  return [...indexes.filter((index) => index <= namingIndex), ...headingIndexes];
}

/** The lines above the date, back to a medicine's heading or to news of its US review. */
export function listSectionSentences(document: FilingDocument, dateIndex: number): number[] {
  const indexes = listSentencesAbove(document, dateIndex);
  const text = getText(document, indexes.at(-1) ?? -1);
  const isIntroduced = startsWithName(document, text) || isOfUsReview(text);
  return isIntroduced && REVIEW_LINE.test(getText(document, dateIndex)) ? indexes : [];
}

/** Every sentence of an announcement that names the subject of a US application. */
export function listDocumentSentences(document: FilingDocument): number[] {
  if (document.isExcerpt || document.text.length > MAX_ANNOUNCEMENT_LENGTH) return [];
  return range(document.sentences.length).filter((index) => {
    const text = getText(document, index);
    return (
      isOfUsReview(text) &&
      document.findMentions(text).some((mention) => mention.isApplicationSubject)
    );
  });
}

/** Whether `sentence` starts with a medicine, or speaks of one's review. */
export function introducesMedicine(document: FilingDocument, sentence: string): boolean {
  return (
    startsWithName(document, sentence) ||
    (REVIEW.test(sentence) && document.findMentions(sentence).length > 0)
  );
}

/** Whether `text`, which follows a date, is still about that date's review. */
export function continuesReview(text: string): boolean {
  return SAME_REVIEW.test(text) && ![NEW_TOPIC, FOREIGN, PLANNED].some((cue) => cue.test(text));
}

export function getText({ sentences }: FilingDocument, sentenceIndex: number): string {
  return sentences[sentenceIndex]?.text ?? '';
}

function listSentencesAbove(document: FilingDocument, dateIndex: number): number[] {
  const indexes = takeWhile(
    range(dateIndex - 1, dateIndex - 1 - MAX_DISTANCE),
    (index) => getText(document, index) !== '',
  );
  const firstIndex = indexes.find((index) =>
    introducesMedicine(document, getText(document, index)),
  );
  return indexes.filter((index) => index >= (firstIndex ?? 0));
}

/** A sentence on the trials or the use of `subject` may name comparators, people and places. */
function isBackground(document: FilingDocument, sentence: string, subject: Mention): boolean {
  const mentions = document.findMentions(sentence);
  const isOfOtherMedicine =
    mentions.length > 0
      ? !mentions.some((mention) => areSynonyms(document, subject, mention))
      : document.hasName(sentence.trim().split(' ', 1).join());
  const isOfReview =
    mentions.some((mention) => mention.isApplicationSubject) ||
    REVIEW.test(sentence) ||
    document.findDatePhrases(sentence).length > 0;
  return !isOfOtherMedicine && !isOfReview;
}

function hasMention(document: FilingDocument, sentenceIndex: number): boolean {
  return document.findMentions(getText(document, sentenceIndex)).length > 0;
}

function startsWithName(document: FilingDocument, sentence: string): boolean {
  const [first] = document.findMentions(sentence);
  return first !== undefined && LINE_START.test(sentence.slice(0, first.startIndex));
}

function isOfUsReview(sentence: string): boolean {
  const isOther = FOREIGN.test(sentence) || PLANNED.test(sentence);
  return REVIEW.test(sentence) && (!isOther || UNDER_US_REVIEW.test(sentence));
}

function isHeading(sentence: string): boolean {
  return sentence.length <= MAX_HEADING_LENGTH && !/\.\W*$/.test(sentence);
}
