import type { DatePhrase } from './date-phrases';
import { isExtensionOf } from './extension';
import type { FilingDocument } from './filing-document';
import { isListed, type Mention } from './mentions';
import type { OutcomePhrase } from './outcome-phrases';
import { AGENCY, anyOf, APPLICATION } from './patterns';
import {
  continuesReview,
  getText,
  introducesMedicine,
  listDocumentSentences,
  listFollowingSentences,
  listPrecedingSentences,
  listSectionSentences,
} from './scopes';
import type { Span } from './span';
import { areSynonyms, readTopic, type Topic } from './topic';

export interface Subject {
  mention: Mention;
  /** The sentence that names the medicine: the phrase's own, or another. */
  sentenceIndex: number;
}

/** The words that state a date or an outcome. */
type Phrase = DatePhrase | OutcomePhrase;

const SCOPES = [
  listPrecedingSentences,
  listFollowingSentences,
  listSectionSentences,
  listDocumentSentences,
];

/** An abbreviation may stand between the name and the term: "X NDA PDUFA date", "X COPD PDUFA date". */
const GAP_BEFORE_PHRASE = /^[®™)]*(?:'s|:|, which has an?| has an?)? (?:s?[A-Z]{2,4} )?$/;
/** "… for X" and "… to the NDA on X", within one clause. */
const GAP_AFTER_PHRASE = new RegExp(
  `^\\)?,? (?:for |(?:assigned |with respect )?(?:for|to|on) (?=.*${APPLICATION}))(?:(?! and (?!Drug)|, |\\bwith\\b).){0,160}$`,
  'i',
);
/** A slide or table has no grammar, so that a name may belong to a neighbouring cell. */
const PROSE_BEFORE_PHRASE = new RegExp(
  `(?:^\\W*|[,(] ?|\\b${anyOf(`an?, the, its, our, with, and, for, by, to, under, has, we, it, granted,
    received, assign\\w+, sets?, new, updated, \\w+'s`)} )(?:(?:[a-z]+ed|new|s?NDA|target|goal|upcoming|current|existing|official|\\w+-month|U\\.S\\.|FDA)[ -])*"?$`,
  'i',
);
/** Any other sentence has a topic of its own, which a passing mention cannot supply. */
const REFERENCE_TO_REVIEW = new RegExp(
  `^\\W*(?:\\S+ ){0,5}\\W?(?:${AGENCY}|${APPLICATION}|Agency|PDUFA|Prescription Drug|action date|user fee)|\\b(?:the|this) ${APPLICATION}`,
  'i',
);
const COMPLEMENT = /^\)?,? for(?: [^\s,]+){1,8}/;
const MAX_PROSE_DISTANCE = 400;
const MAX_HEADLINE_DISTANCE = 120;
/** In flattened text, anything else after the date starts the next line. */
const CONTINUATION = /^\)?(?:,| [a-z])/;

/**
 * The medicine that `phrase` is about: that of the narrowest scope that names one, from its own
 * clause to the whole document. Null if that scope is ambiguous.
 */
export function findSubject(
  document: FilingDocument,
  sentenceIndex: number,
  phrase: Phrase,
): Subject | null {
  const sentence = getText(document, sentenceIndex);
  const topic = readClauseTopic(document, sentence, phrase);
  if (topic !== 'none') return topic === 'ambiguous' ? null : { mention: topic, sentenceIndex };

  const remainder = sentence.slice(phrase.endIndex);
  const laterTopic = CONTINUATION.test(remainder)
    ? readTopic(document, sentence, { startIndex: phrase.startIndex, endIndex: sentence.length })
    : 'none';

  // An outcome may be of a review that the rest of the document no longer mentions.
  for (const listSentences of 'outcome' in phrase ? [listPrecedingSentences] : SCOPES) {
    const subjects = readSubjects(document, listSentences(document, sentenceIndex), phrase);
    if (!subjects) return null;
    // A name later in the date's sentence must agree, and decides if it continues with the review.
    if (typeof laterTopic === 'object' && (subjects.length > 0 || continuesReview(remainder))) {
      subjects.push({ mention: laterTopic, sentenceIndex });
    }
    const [first] = subjects;
    if (!first) continue;
    const isSole = subjects.every(({ mention }) => areSynonyms(document, first.mention, mention));
    const isLinked =
      first.sentenceIndex >= sentenceIndex ||
      REFERENCE_TO_REVIEW.test(sentence) ||
      subjects.some((subject) =>
        introducesMedicine(document, getText(document, subject.sentenceIndex)),
      );
    return isSole && isLinked ? first : null;
  }
  return null;
}

/** The topics of the sentences at `indexes`. Null if one is ambiguous or dates another review. */
function readSubjects(
  document: FilingDocument,
  indexes: number[],
  phrase: Phrase,
): Subject[] | null {
  const subjects: Subject[] = [];
  for (const sentenceIndex of indexes) {
    const text = getText(document, sentenceIndex);
    const topic = readTopic(document, text);
    const hasOtherReview = document
      .findDatePhrases(text)
      .some((other) => isOtherReview(phrase, other));
    if (topic === 'ambiguous' || hasOtherReview) return null;
    if (topic !== 'none') subjects.push({ mention: topic, sentenceIndex });
  }
  return subjects;
}

function readClauseTopic(document: FilingDocument, sentence: string, phrase: Phrase): Topic {
  const mentions = document.findMentions(sentence);
  const attached = findAttachedMention(sentence, mentions, phrase);
  if (attached) return isListed(attached, mentions, sentence) ? 'ambiguous' : attached;

  // Each earlier date of the sentence has a medicine of its own.
  const earlierPhrase = document
    .findDatePhrases(sentence)
    .findLast((other) => other.endIndex <= phrase.startIndex && isOtherReview(phrase, other));
  const [complement = ''] = COMPLEMENT.exec(sentence.slice(phrase.endIndex)) ?? [];
  const clause = {
    startIndex: earlierPhrase?.endIndex ?? 0,
    endIndex: phrase.endIndex + complement.length,
  };
  const topic = readTopic(document, sentence, clause);
  const lead = sentence.slice(clause.startIndex, phrase.startIndex);
  const isProse = PROSE_BEFORE_PHRASE.test(lead);
  if (topic === 'ambiguous') return topic;
  if (topic === 'none') return isProse && !earlierPhrase ? topic : 'ambiguous';

  const gap = sentence.slice(topic.endIndex, phrase.startIndex);
  const isNear = isProse
    ? gap.length <= MAX_PROSE_DISTANCE
    : gap.length <= MAX_HEADLINE_DISTANCE &&
      !gap.endsWith(': ') &&
      introducesMedicine(document, lead);
  return isNear ? topic : 'ambiguous';
}

/** "The PDUFA date for X is …", "… for X" and "X's PDUFA date". */
function findAttachedMention(text: string, mentions: Mention[], span: Span): Mention | undefined {
  return (
    mentions.find(({ startIndex }) => startIndex > span.startIndex && startIndex < span.endIndex) ??
    mentions.find(({ endIndex }) =>
      GAP_BEFORE_PHRASE.test(text.slice(endIndex, span.startIndex)),
    ) ??
    mentions.find(({ startIndex }) => GAP_AFTER_PHRASE.test(text.slice(span.endIndex, startIndex)))
  );
}

/** An outcome or an extension continues the review whose date came before it. */
function isOtherReview(phrase: Phrase, other: DatePhrase): boolean {
  if ('outcome' in phrase) return false;
  return other.date !== phrase.date && !(phrase.isExtension && isExtensionOf(phrase, other.date));
}
