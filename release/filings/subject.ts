import uniq from 'lodash/uniq';

import type { Span } from '../labels/text/spans';
import { listCompanies } from './companies';
import type { DatePhrase } from './date-phrases';
import { isExtensionOf } from './extension';
import type { FilingDocument } from './filing-document';
import type { Sentence } from './filing-text';
import type { WordClass } from './lexicon';
import { findMentions, isListed, type Mention } from './mentions';
import type { OutcomePhrase } from './outcome-phrases';
import { anyOf, APPLICATION, compileCues } from './patterns';
import { listMainTopic, listParagraph, listSection, SCOPES } from './scopes';
import * as roles from './sentence-roles';
import { areSynonyms } from './synonyms';
import { readTopic, type Topic } from './topic';

export interface Subject {
  mention: Mention;
  /** The sentence that names the medicine: the phrase's own, or another. */
  sentence: Sentence;
}

/** The words that state a date or an outcome. */
type Phrase = DatePhrase | OutcomePhrase;

/** An abbreviation may stand between the name and the term: "X NDA PDUFA date", "X COPD PDUFA date". */
const GAP_BEFORE_PHRASE = /^[®™)]*(?:'s|:|, which has an?| has an?)? (?:s?[A-Z]{2,4} )?$/;
/** "… for X" and "… to the NDA on X", within one clause. */
const GAP_AFTER_PHRASE = compileCues(
  `^\\)?,? (?:(?:set )?for |(?:assigned |with respect )?(?:for|to|on) (?=.*${APPLICATION}))(?:(?! and (?!Drug)|, |\\bwith\\b).){0,160}$`,
);
/** A slide or table has no grammar, so that a name may belong to a neighbouring cell. */
const PROSE_BEFORE_PHRASE = compileCues(
  `(?:^\\W*|[,(] ?|\\b${anyOf(`an?, the, its, our, with, and, for, by, to, on, under, has, we, it, granted,
    received, assign\\w+, sets?, new, updated, \\w+'s`)} )(?:[\\w.-]+[ -]){0,3}"?$`,
);
/** After "for" or at the start of a headline. A word in capitals, unlike a company, may stand elsewhere. */
const NAME_POSITION = `(?:\\bfor |^ ?(?!.* (?:an?|the) )(?=.*PDUFA)|(?:^ ?|\\bof |\\bto [a-z]+ )(?=[A-Z]{3}))`;
const COMPLEMENT = /^\)?,? for(?: [^\s,]+){1,8}/;
const EARLIER_COMPLEMENT = /^\)?,? for .*? and /;
const MAX_HEADLINE_DISTANCE = 120;
/** The rest of a sentence, short of its evidence. In flattened text, anything else starts the next line. */
const CONTINUATION = /^\)?(?:,| [a-z|]).*?(?= based on | supported by |$)/;

/** The medicine of the narrowest scope around `phrase` that names one. Null if that scope is ambiguous. */
export function findSubject(
  filing: FilingDocument,
  dated: Sentence,
  phrase: Phrase,
): Subject | null {
  const document = assumeSoleName(filing, dated, phrase);
  const topic = readClauseTopic(document, dated.text, phrase);
  if (topic !== 'none') return topic === 'ambiguous' ? null : { mention: topic, sentence: dated };

  const [remainder = ''] = CONTINUATION.exec(dated.text.slice(phrase.end)) ?? [];
  const laterTopic = readTopic(document, dated.text, {
    ...phrase,
    end: phrase.end + remainder.length,
  });
  const isDoubtful = (sentence: Sentence): boolean =>
    readTopic(document, sentence.text) === 'ambiguous' ||
    roles.isUnknownTitle(document, sentence) ||
    document.findDatePhrases(sentence.text).some((other) => isOtherReview(phrase, other));

  // An outcome may be of a review that the rest of the document no longer mentions.
  for (const listScope of 'outcome' in phrase ? [listParagraph] : SCOPES) {
    const sentences = listScope(document, dated);
    if (sentences.some(isDoubtful)) return null;
    const subjects = sentences.flatMap((sentence) => {
      const mention = readTopic(document, sentence.text);
      return typeof mention === 'object' ? { mention, sentence } : [];
    });
    // A name later in the date's sentence must agree, and decides if it continues with the review.
    const isLaterRelevant = subjects.length > 0 || roles.continuesReview(remainder);
    if (typeof laterTopic === 'object' && isLaterRelevant) {
      subjects.push({ mention: laterTopic, sentence: dated });
    }
    const [first] = subjects;
    if (!first) continue;
    if (subjects.some(({ mention }) => !areSynonyms(document, first.mention, mention))) return null;
    const isLinked =
      listScope === listMainTopic ||
      first.sentence.index >= dated.index ||
      roles.REFERENCE_TO_REVIEW.test(dated.text) ||
      subjects.some(({ sentence }) => roles.introducesProduct(document, sentence, dated));
    if (isLinked) return first;
  }
  return null;
}

/** A coined word needs no cue if it is the only possible name up to `phrase`, in its paragraph and section. */
function assumeSoleName(document: FilingDocument, dated: Sentence, phrase: Phrase): FilingDocument {
  const above = [...listParagraph(document, dated), ...listSection(document, dated)];
  const passage = [...above.map(({ text }) => text), dated.text.slice(0, phrase.end)].join('\n');
  const [name, ...others] = uniq(document.listNames(passage));
  if (!name || others.length > 0 || document.hasMention(name)) return document;
  const position = new RegExp(`${NAME_POSITION}(?=[A-Z])${name}(?:[.:]| [A-Za-z])`, 'm');
  if (!position.test(passage) || listCompanies(passage).join().includes(name)) return document;
  const classifyWord = (word: string): WordClass => (word === name ? 'brand' : 'other');
  return { ...document, findMentions: (sentence) => findMentions(sentence, classifyWord) };
}

function readClauseTopic(document: FilingDocument, sentence: string, phrase: Phrase): Topic {
  const attached = readAttachedTopic(document, sentence, phrase);
  if (attached !== 'none') return attached;

  // Each earlier date of the sentence has a medicine of its own, which may follow it after "for".
  const earlierPhrase = document
    .findDatePhrases(sentence)
    .findLast((other) => other.end <= phrase.start && isOtherReview(phrase, other));
  const lead = sentence.slice(earlierPhrase?.end, phrase.start);
  const before = earlierPhrase ? lead.replace(EARLIER_COMPLEMENT, '') : lead;
  const [complement = ''] = COMPLEMENT.exec(sentence.slice(phrase.end)) ?? [];
  const clause = { start: phrase.start - before.length, end: phrase.end + complement.length };
  const topic = readTopic(document, sentence, clause);
  const isProse = PROSE_BEFORE_PHRASE.test(before);
  if (typeof topic === 'string') return isProse && !earlierPhrase ? topic : 'ambiguous';

  const gap = sentence.slice(topic.end, phrase.start);
  const otherLabel = roles.startsWithName(document, sentence) ? /:.*: $/ : /: $/;
  const isNear = gap.length <= MAX_HEADLINE_DISTANCE && !otherLabel.test(gap);
  const isFirstName = document.listNames(sentence.slice(0, topic.start)).length === 0;
  return isProse || (isNear && (isFirstName || topic.isApplicationSubject)) ? topic : 'ambiguous';
}

/** "The PDUFA date for X is …", "… for X" and "X's PDUFA date". */
function readAttachedTopic(document: FilingDocument, text: string, span: Span): Topic {
  const mentions = document.findMentions(text);
  const isComplement = (gap: string): boolean =>
    GAP_AFTER_PHRASE.test(gap) && document.listNames(gap).length === 0;
  const mention =
    mentions.find(({ start }) => start > span.start && start < span.end) ??
    mentions.find(({ end }) => GAP_BEFORE_PHRASE.test(text.slice(end, span.start))) ??
    mentions.find(({ start }) => isComplement(text.slice(span.end, start)));
  return mention && isListed(mention, mentions, text) ? 'ambiguous' : (mention ?? 'none');
}

/** An outcome or an extension continues the review whose date came before it. */
function isOtherReview(phrase: Phrase, other: DatePhrase): boolean {
  if ('outcome' in phrase) return false;
  return other.date !== phrase.date && !(phrase.isExtension && isExtensionOf(phrase, other.date));
}
