import partition from 'lodash/partition';
import range from 'lodash/range';
import takeWhile from 'lodash/takeWhile';

import type { FilingDocument } from './filing-document';
import { isSameMedicine, type Mention } from './mentions';
import { AGENCY, anyOf, APPLICATION } from './patterns';
import { addSynonyms } from './synonyms';
import { areSynonyms, readTopic } from './topic';

/** Each scope lists the indexes of some sentences around a date, nearest first. */
export const SCOPES = [
  listMainTopicSentences,
  listPrecedingSentences,
  listFollowingSentences,
  listSectionSentences,
  listDocumentSentences,
];

const MAX_DISTANCE = 6;
const MAX_TITLE_LENGTH = 60;
const MIN_DOMINANCE_RATIO = 3;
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
/** A date's sentence without these words may describe a medicine of its own. */
export const REFERENCE_TO_REVIEW = new RegExp(
  `^\\W*(?:\\S+ ){0,10}\\W?(?:${REVIEW.source}|${AGENCY}|Agency)|\\b(?:the|this) ${APPLICATION}|` +
    '^\\W*(?:\\S+ ){0,5}\\W?(?:PDUFA|Prescription Drug|(?:action|goal) date|user fee)',
  'i',
);
const EVIDENCE = /^(?:The|This) \w+ (?:(?:is|was) (?:based|supported)|include|contain)/;
const LINE_START = /^[^\w…]*(?:(?:the|about|oral|subcutaneous|intravenous|IV) )?$/i;

/** The paragraph before the date, back to the sentence that introduces a medicine. */
export function listPrecedingSentences(document: FilingDocument, dateIndex: number): number[] {
  const indexes = listSentencesAbove(document, dateIndex);
  return takeWhile(indexes, (index) => document.sentences[index + 1]?.continuesParagraph ?? false);
}

/** Up to two sentences after the date, as far as one on a medicine's review. Those above must agree. */
function listFollowingSentences(document: FilingDocument, dateIndex: number): number[] {
  const namingIndex = [dateIndex + 1, dateIndex + 2].find((index) => hasMention(document, index));
  if (namingIndex === undefined) return [];
  const indexes = range(dateIndex + 1, namingIndex + 1);
  const text = getText(document, namingIndex);
  const isInParagraph = indexes.every((index) => document.sentences[index]?.continuesParagraph);
  // Where paragraph breaks were lost, a name may head the next section.
  const mayBeHeading =
    startsWithName(document, text) && document.sentences[dateIndex]?.continuesParagraph;
  const isLinked = /\bif approved/i.test(text)
    ? isInParagraph || !getText(document, dateIndex).trim().endsWith('.')
    : isInParagraph && !mayBeHeading;
  if (!isLinked || !continuesReview(text)) return [];
  return [...indexes, ...listSentencesAbove(document, dateIndex)];
}

/** The lines above the date, back to a medicine's heading or to news of its US review. */
export function listSectionSentences(document: FilingDocument, dateIndex: number): number[] {
  const indexes = listSentencesAbove(document, dateIndex);
  const firstIndex = indexes.at(-1) ?? -1;
  if (!isHeading(document, firstIndex) && !isOfUsReview(getText(document, firstIndex))) return [];
  return REFERENCE_TO_REVIEW.test(getText(document, dateIndex)) ? indexes : [];
}

/** Every sentence that names the subject of a US application. The last name above the date must agree. */
function listDocumentSentences(document: FilingDocument, dateIndex: number): number[] {
  if (document.isExcerpt || document.text.length > MAX_ANNOUNCEMENT_LENGTH) return [];
  const indexes = range(document.sentences.length).filter(
    (index) => isOfUsReview(getText(document, index)) && findApplicationSubject(document, index),
  );
  const above = listSentencesAbove(document, dateIndex).find((index) =>
    hasMention(document, index),
  );
  return indexes.length > 0 ? indexes.concat(above ?? []) : [];
}

/** The last sentence to name a medicine, if it dominates an announcement and is alone under review. */
function listMainTopicSentences(document: FilingDocument, dateIndex: number): number[] {
  const [index = -1] = listSentencesAbove(document, dateIndex).filter(
    (aboveIndex) => readTopic(document, getText(document, aboveIndex)) !== 'none',
  );
  const topic = readTopic(document, getText(document, index));
  if (typeof topic === 'string' || document.text.length > MAX_ANNOUNCEMENT_LENGTH) return [];
  const medicine = { names: addSynonyms(topic.names, document) };
  const [ownSentences, otherSentences] = partition(
    document.sentences.filter(({ text }) => document.findMentions(text).length > 0),
    ({ text }) => document.findMentions(text).some((mention) => isSameMedicine(mention, medicine)),
  );
  const isDominant = ownSentences.length >= MIN_DOMINANCE_RATIO * (otherSentences.length + 1);
  return isDominant && !otherSentences.some(({ text }) => isOfUsReview(text)) ? [index] : [];
}

/** Whether the sentence at `index` is a medicine's heading, or speaks of one's review. */
export function introducesMedicine(document: FilingDocument, index: number): boolean {
  const text = getText(document, index);
  const isOfReview = REVIEW.test(text) && !EVIDENCE.test(text);
  return isHeading(document, index) || (isOfReview && hasMention(document, index));
}

/** Whether `text`, which follows a date, is still about that date's review. */
export function continuesReview(text: string): boolean {
  if (/^\W*if approved,/i.test(text)) return true;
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
  const firstIndex = indexes.find((index) => introducesMedicine(document, index)) ?? -1;
  const subject = findApplicationSubject(document, firstIndex);
  return indexes.filter(
    (index) => index >= firstIndex && !(subject && isBackground(document, index, subject)),
  );
}

/** A sentence on the trials or the use of `subject` may name comparators, people and places. */
function isBackground(document: FilingDocument, index: number, subject: Mention): boolean {
  const text = getText(document, index);
  if (document.findDatePhrases(text).length > 0) return false;
  if (REVIEW.test(text) || findApplicationSubject(document, index)) return EVIDENCE.test(text);
  const mentions = document.findMentions(text);
  if (mentions.length === 0) return document.listNames(getFirstWord(text)).length === 0;
  return mentions.some((mention) => areSynonyms(document, subject, mention));
}

function getFirstWord(sentence: string): string {
  return /[\w-]+/.exec(sentence)?.[0] ?? '';
}

function hasMention(document: FilingDocument, index: number): boolean {
  return document.findMentions(getText(document, index)).length > 0;
}

function findApplicationSubject(document: FilingDocument, index: number): Mention | undefined {
  return document.findMentions(getText(document, index)).find((name) => name.isApplicationSubject);
}

function startsWithName(document: FilingDocument, sentence: string): boolean {
  const [first] = document.findMentions(sentence);
  return first !== undefined && LINE_START.test(sentence.slice(0, first.start));
}

function isOfUsReview(sentence: string): boolean {
  const isOther = FOREIGN.test(sentence) || PLANNED.test(sentence);
  return REVIEW.test(sentence) && (!isOther || UNDER_US_REVIEW.test(sentence));
}

/** Whether the sentence at `index` starts with a new medicine, or names one in the title of a list. */
function isHeading(document: FilingDocument, index: number): boolean {
  const text = getText(document, index);
  const [sentence, nextSentence] = document.sentences.slice(index, index + 2);
  const isListTitle = !sentence?.isListItem && nextSentence?.isListItem && !/\.\W*$/.test(text);
  if (isListTitle && document.findMentions(text.slice(-MAX_TITLE_LENGTH)).length > 0) return true;
  const previousText = sentence?.continuesParagraph ? getText(document, index - 1) : '';
  return startsWithName(document, text) && !previousText.includes(getFirstWord(text));
}
