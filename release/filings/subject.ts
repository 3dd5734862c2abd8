import uniq from 'lodash/uniq';

import type { Span } from '../labels/text/spans';
import { listCompanies } from './companies';
import type { DatePhrase } from './date-phrases';
import { isExtensionOf } from './extension';
import type { FilingDocument } from './filing-document';
import type { WordClass } from './lexicon';
import { findMentions, isListed, type Mention } from './mentions';
import type { OutcomePhrase } from './outcome-phrases';
import { anyOf, APPLICATION } from './patterns';
import {
  continuesReview,
  getText,
  introducesMedicine,
  listPrecedingSentences,
  listSectionSentences,
  REFERENCE_TO_REVIEW,
  SCOPES,
} from './scopes';
import { areSynonyms, readTopic, type Topic } from './topic';

export interface Subject {
  mention: Mention;
  /** The sentence that names the medicine: the phrase's own, or another. */
  sentenceIndex: number;
}

/** The words that state a date or an outcome. */
type Phrase = DatePhrase | OutcomePhrase;

/** An abbreviation may stand between the name and the term: "X NDA PDUFA date", "X COPD PDUFA date". */
const GAP_BEFORE_PHRASE = /^[®™)]*(?:'s|:|, which has an?| has an?)? (?:s?[A-Z]{2,4} )?$/;
/** "… for X" and "… to the NDA on X", within one clause. */
const GAP_AFTER_PHRASE = new RegExp(
  `^\\)?,? (?:(?:set )?for |(?:assigned |with respect )?(?:for|to|on) (?=.*${APPLICATION}))(?:(?! and (?!Drug)|, |\\bwith\\b).){0,160}$`,
  'i',
);
/** A slide or table has no grammar, so that a name may belong to a neighbouring cell. */
const PROSE_BEFORE_PHRASE = new RegExp(
  `(?:^\\W*|[,(] ?|\\b${anyOf(`an?, the, its, our, with, and, for, by, to, on, under, has, we, it, granted,
    received, assign\\w+, sets?, new, updated, \\w+'s`)} )(?:[\\w.-]+[ -]){0,3}"?$`,
  'i',
);
/** After "for" or at the start of a headline. A word in capitals, unlike a company, may stand elsewhere. */
const NAME_POSITION = `(?:\\bfor |^ ?(?!.* (?:an?|the) )(?=.*PDUFA)|(?:^ ?|\\bof |\\bto [a-z]+ )(?=[A-Z]{3}))`;
const COMPLEMENT = /^\)?,? for(?: [^\s,]+){1,8}/;
const MAX_HEADLINE_DISTANCE = 120;
/** In flattened text, anything else after the date starts the next line. */
const CONTINUATION = /^\)?(?:,| [a-z])/;

/**
 * The medicine that `phrase` is about: that of the narrowest scope that names one, from its own
 * clause to the whole document. Null if that scope is ambiguous.
 */
export function findSubject(
  filing: FilingDocument,
  sentenceIndex: number,
  phrase: Phrase,
): Subject | null {
  const document = assumeSoleName(filing, sentenceIndex, phrase);
  const sentence = getText(document, sentenceIndex);
  const topic = readClauseTopic(document, sentence, phrase);
  if (topic !== 'none') return topic === 'ambiguous' ? null : { mention: topic, sentenceIndex };

  const remainder = sentence.slice(phrase.end);
  const laterTopic = CONTINUATION.test(remainder)
    ? readTopic(document, sentence, { start: phrase.start, end: sentence.length })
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
    if (subjects.some(({ mention }) => !areSynonyms(document, first.mention, mention))) return null;
    const isLinked =
      first.sentenceIndex >= sentenceIndex ||
      REFERENCE_TO_REVIEW.test(sentence) ||
      subjects.some((subject) => introducesMedicine(document, subject.sentenceIndex));
    if (isLinked) return first;
  }
  return null;
}

/** A coined word needs no cue if it is the only possible name up to `phrase`, in its paragraph and section. */
function assumeSoleName(document: FilingDocument, index: number, phrase: Phrase): FilingDocument {
  const passage = [listPrecedingSentences, listSectionSentences]
    .flatMap((listSentences) => listSentences(document, index))
    .map((aboveIndex) => getText(document, aboveIndex))
    .concat(getText(document, index).slice(0, phrase.end))
    .join('\n');
  const [name, ...others] = uniq(document.listNames(passage));
  if (!name || others.length > 0 || document.findMentions(name).length > 0) return document;
  const position = new RegExp(`${NAME_POSITION}(?=[A-Z])${name}(?:[.:]| [A-Za-z])`, 'm');
  if (!position.test(passage) || listCompanies(passage).join().includes(name)) return document;
  const classifyWord = (word: string): WordClass => (word === name ? 'brand' : 'other');
  return { ...document, findMentions: (sentence) => findMentions(sentence, classifyWord) };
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
    if (topic === 'ambiguous') return null;
    if (document.findDatePhrases(text).some((other) => isOtherReview(phrase, other))) return null;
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
    .findLast((other) => other.end <= phrase.start && isOtherReview(phrase, other));
  const [complement = ''] = COMPLEMENT.exec(sentence.slice(phrase.end)) ?? [];
  const start = earlierPhrase?.end ?? 0;
  const end = phrase.end + complement.length;
  const topic = readTopic(document, sentence, { start, end });
  const isProse = PROSE_BEFORE_PHRASE.test(sentence.slice(start, phrase.start));
  if (topic === 'ambiguous') return topic;
  if (topic === 'none') return isProse && !earlierPhrase ? topic : 'ambiguous';

  const gap = sentence.slice(topic.end, phrase.start);
  const isNear = gap.length <= MAX_HEADLINE_DISTANCE && !gap.endsWith(': ');
  const isFirstName = document.listNames(sentence.slice(0, topic.start)).length === 0;
  return isProse || (isNear && (isFirstName || topic.isApplicationSubject)) ? topic : 'ambiguous';
}

/** "The PDUFA date for X is …", "… for X" and "X's PDUFA date". */
function findAttachedMention(text: string, mentions: Mention[], span: Span): Mention | undefined {
  return (
    mentions.find(({ start }) => start > span.start && start < span.end) ??
    mentions.find(({ end }) => GAP_BEFORE_PHRASE.test(text.slice(end, span.start))) ??
    mentions.find(({ start }) => GAP_AFTER_PHRASE.test(text.slice(span.end, start)))
  );
}

/** An outcome or an extension continues the review whose date came before it. */
function isOtherReview(phrase: Phrase, other: DatePhrase): boolean {
  if ('outcome' in phrase) return false;
  return other.date !== phrase.date && !(phrase.isExtension && isExtensionOf(phrase, other.date));
}
