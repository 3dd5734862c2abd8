import partition from 'lodash/partition';
import takeWhile from 'lodash/takeWhile';

import { isOfUnknownProduct } from './anaphora';
import { memoizeByDocument, type FilingDocument } from './filing-document';
import { CELL_SEPARATOR, FOOTNOTE, type Sentence } from './filing-text';
import * as roles from './sentence-roles';
import { addSynonyms, areSynonyms } from './synonyms';
import { readSentenceTopic } from './topic';

/** Each scope lists some sentences around the `dated` one, nearest first. */
export const SCOPES = [listMainTopic, listParagraph, listFollowing, listSection];

const MAX_DISTANCE = 6;
const MAX_TITLE_DISTANCE = 40;
/** A list's title may have a line of description below it. */
const TITLE_LINE_COUNT = 2;
const MIN_DOMINANCE_RATIO = 3;
/** A periodic report describes reviews of many years. */
const MAX_ANNOUNCEMENT_LENGTH = 100_000;

/** Back to the last name above, if no other medicine of the announcement is under US review. */
function listMainTopic(document: FilingDocument, dated: Sentence): Sentence[] {
  if (document.text.length > MAX_ANNOUNCEMENT_LENGTH) return [];
  const naming = listAbove(document, dated).find(
    (sentence) => document.hasMention(sentence.text) || roles.isHeading(document, sentence),
  );
  const topic = naming ? readSentenceTopic(document, naming.text) : 'none';
  if (!naming || typeof topic === 'string') return [];
  const medicine = { names: addSynonyms(topic.names, document) };
  const texts = document.sentences.flatMap(({ text }) => (document.hasMention(text) ? text : []));
  const [own, others] = partition(texts, (text) => document.hasMention(text, medicine));
  const isTruncatedHeadline = naming.text.startsWith('…') && others.length === 0;
  const isReviewed = document.isExcerpt ? isTruncatedHeadline : own.some(roles.isOfUsReview);
  const isMain = isReviewed || own.length >= MIN_DOMINANCE_RATIO * (others.length + 1);
  return isMain && !others.some(roles.isOfUsReview) ? listBetween(document, naming, dated) : [];
}

/** The paragraph before the date, back to the sentence that introduces a medicine. */
export function listParagraph(document: FilingDocument, dated: Sentence): Sentence[] {
  return listContext(document, dated).filter(({ index }) => index >= dated.paragraphIndex);
}

/** Up to two sentences after the date, as far as one on a medicine's review. Those above must agree. */
function listFollowing(document: FilingDocument, dated: Sentence): Sentence[] {
  const next = document.getSentence(dated.index + 1);
  const naming = document.hasMention(next.text) ? next : document.getSentence(dated.index + 2);
  if (!roles.continuesReview(document, naming.text)) return [];
  const isInParagraph = naming.paragraphIndex === dated.paragraphIndex;
  // Where paragraph breaks were lost, a name may head the next section.
  const mayBeHeading = roles.startsWithName(document, naming.text) && !roles.startsParagraph(dated);
  const isLinked = /\bif approved/i.test(naming.text)
    ? isInParagraph || !dated.text.trim().endsWith('.')
    : isInParagraph && !mayBeHeading;
  return isLinked ? [next, naming, ...listContext(document, dated)] : [];
}

/** The lines above the date, back to a product's heading or to news of its US review. */
export function listSection(document: FilingDocument, dated: Sentence): Sentence[] {
  const sentences = listContext(document, dated);
  const first = sentences.at(-1);
  if (sentences.slice(0, -1).some(({ text }) => roles.GENERAL_TITLE.test(text))) return [];
  const isSection = first && (roles.isHeading(document, first) || roles.isOfUsReview(first.text));
  return isSection ? sentences : [];
}

/** A table's row stands alone, and so does a footnote, which may be of any row above it. */
function listAbove({ sentences }: FilingDocument, dated: Sentence): Sentence[] {
  const isRow = sentences[dated.paragraphIndex]?.text.includes(CELL_SEPARATOR);
  const first = isRow || FOOTNOTE.test(dated.marker) ? dated.paragraphIndex : 0;
  const above = sentences.slice(Math.max(first, dated.index - MAX_TITLE_DISTANCE), dated.index);
  return takeWhile(above.reverse(), ({ text }) => text !== '');
}

/** The sentence that introduces the date's product, and those between that may change the topic. */
const listContext = memoizeByDocument((document, dated: Sentence): Sentence[] => {
  const above = listAbove(document, dated);
  const itemCount = takeWhile(above, ({ marker }) => marker && dated.marker).length;
  const list = above.slice(0, itemCount + TITLE_LINE_COUNT);
  const titleDistance = list.findLastIndex(({ text }) => roles.isMedicineTitle(document, text)) + 1;
  const near = above.slice(0, Math.max(MAX_DISTANCE, titleDistance));
  const first = near.find((sentence) => roles.introducesProduct(document, sentence, dated));
  return first ? listBetween(document, first, dated) : near;
});

function listBetween(document: FilingDocument, first: Sentence, dated: Sentence): Sentence[] {
  const between = document.sentences.slice(first.index + 1, dated.index).reverse();
  return [...between.filter(({ text }) => !isBackground(document, text, first.text)), first];
}

/** A sentence on the trials or the use of the medicine of `introduction` may name comparators, people and places. */
function isBackground(document: FilingDocument, text: string, introduction: string): boolean {
  const topic = readSentenceTopic(document, introduction);
  if (typeof topic === 'string' || roles.GENERAL_TITLE.test(text)) return false;
  // A medicine's title covers each of its reviews.
  if (document.findDatePhrases(text).length > 0) {
    const isUnnamed = readSentenceTopic(document, text) === 'none';
    return isUnnamed && roles.isMedicineTitle(document, introduction);
  }
  const mentions = document.findMentions(text);
  const hasSubject = mentions.some((mention) => mention.isApplicationSubject);
  if (hasSubject || roles.isOfUsReview(text)) return roles.EVIDENCE.test(text);
  if (isOfUnknownProduct(document, text)) return false;
  if (mentions.length === 0) return document.listNames(roles.getFirstWord(text)).length === 0;
  return (
    mentions.some((mention) => areSynonyms(document, topic, mention)) ||
    mentions.every(({ names }) => introduction.toLowerCase().includes(names[0].text.toLowerCase()))
  );
}
