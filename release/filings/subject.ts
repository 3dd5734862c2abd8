import uniq from 'lodash/uniq';

import type { Span } from '../labels/text/spans';
import { hasNearerName, isOfUnknownProduct, isUnderReview, mayIntroduceProduct } from './anaphora';
import { listCompanies } from './companies';
import type { DatePhrase } from './date-phrases';
import { isExtensionOf } from './extension';
import type { FilingDocument } from './filing-document';
import { CELL_SEPARATOR, type Sentence } from './filing-text';
import type { WordClassifier } from './lexicon';
import { findMentions, isListed, type Mention } from './mentions';
import type { OutcomePhrase } from './outcome-phrases';
import { anyOf, APPLICATION, compileCues, NOUN_PHRASE } from './patterns';
import { listParagraph, listSection, SCOPES } from './scopes';
import * as roles from './sentence-roles';
import { areSynonyms } from './synonyms';
import { listPair, readSentenceTopic, readTopic, type Topic } from './topic';

export interface Subject {
  mention: Mention;
  /** The sentence that names the medicine: the phrase's own, or another. */
  sentence: Sentence;
}

type Phrase = DatePhrase | OutcomePhrase;

/** The words that state a date or an outcome, in their sentence. */
export interface Match<Words = Phrase> {
  phrase: Words;
  sentence: Sentence;
}

/** An abbreviation may stand between the name and the term: "X NDA PDUFA date", "X COPD PDUFA date". */
const GAP_BEFORE_PHRASE =
  /^[®™)]*(?:'s|:| \([^()]*\)|, which (?:\w+ ){1,3}an?|, for which(?: (?!and)\w+){1,6}| has an?)? (?:s?[A-Z]{2,4} )?$/;
/** "… for X" and "… to the NDA on X", within one clause. */
const GAP_AFTER_PHRASE = compileCues(
  `^\\)?,? (?:under .{0,45}(?:Act|PDUFA\\W*) )?(?:(?:set |assigned )?(?:by (?:the )?FDA )?for |(?:assigned |with respect )?(?:for|to|on|regarding) (?=.*${APPLICATION}))(?:(?! and (?!Drug)|, |\\bwith\\b).){0,160}$`,
);
/** A slide or table has no grammar, so that a name may belong to a neighbouring cell. */
const PROSE_BEFORE_PHRASE = compileCues(
  `(?:^\\W*|[,(] ?|\\b${anyOf(`an?, the, its, our, with, and, for, by, to, on, under, has, we, it, granted,
    received, assign\\w+, sets?, new, updated, \\w+'s`)} )(?:[\\w.-]+[ -]){0,3}"?$`,
);
/** After "for" or at the start of a headline. A word in capitals, unlike a company, may stand elsewhere. */
const NAME_POSITION = `(?:\\bfor |^ ?(?!.* (?:an?|the) )(?=.*PDUFA)|(?:^…? ?|\\bof |\\bto [a-z]+ )(?=[A-Z]{3}))`;
const COMPLEMENT = /^\)?,? for(?: [^\s,]+){1,8}/;
const EARLIER_COMPLEMENT = /^\)?,? for .*? and /;
const TWO_USES = /^\W* for |indication|(?:review|date) in (?!the |[A-Z][a-z]|\d)/;
/** A form or an abbreviation tells the reviews of one medicine apart. */
const VARIANT =
  /(?<=\bfor (?:the )?)(?:oral|intravenous|tablets?|capsules?|[A-Z]{2,4})\b(?: formulation)? ?/g;
const LATER_OBJECT = compileCues(
  `^\\)?,?(?: (?!and )[^\\s,]+){0,8}?( (?:for|regarding|(?<=(?:ed|ies|respect) )to) ${NOUN_PHRASE})`,
);
const LATER_NAME = /(?<=\b(?:our|(?<!treatment )of|on|launch) |^, |^ \()[A-Z]\S*/g;
const MAX_HEADLINE_DISTANCE = 120;
/** The rest of a sentence, short of its evidence. In flattened text, anything else starts the next line. */
const CONTINUATION = /^\)?(?:,| [a-z|]).*?(?= based on | supported by |$)/;

/** The medicine of the narrowest scope around `phrase` that names one. Null if that scope is ambiguous. */
export function findSubject(filing: FilingDocument, { sentence, phrase }: Match): Subject | null {
  const document = assumeSoleName(filing, sentence, phrase);
  const topic = readClauseTopic(document, sentence.text, phrase);
  const borrowed = topic === 'none' ? borrowSubject(document, sentence, phrase) : null;
  const subject = typeof topic === 'object' ? { mention: topic, sentence } : borrowed;
  if (!subject) return 'outcome' in phrase ? null : findSharedSubject(filing, sentence);
  const nameStart = Math.max(subject.sentence.start + subject.mention.start, sentence.start);
  const dateEnd = sentence.start + phrase.end;
  const laterNames = document.listNames(document.text.slice(dateEnd, nameStart));
  if (laterNames.some((name) => /[A-Z]/.test(name) && !document.hasMention(name))) return null;
  return hasNearerName(document, document.text.substring(nameStart, dateEnd)) ? null : subject;
}

/** In "dates of … for gout and … for asthma", both uses or forms are of the medicine before the dates. */
function findSharedSubject(document: FilingDocument, dated: Sentence): Subject | null {
  const [first, second, third] = document.findDatePhrases(dated.text);
  if (!first || !second || third) return null;
  const [complement = ''] = COMPLEMENT.exec(dated.text.slice(second.end)) ?? [];
  const uses = dated.text.slice(first.end, second.end) + complement;
  if (!TWO_USES.test(uses) || document.listNames(uses).length > 0) return null;
  if (roles.isForeignOrPlanned(uses) || hasNearerName(document, uses)) return null;
  const firstClause = { ...dated, text: dated.text.slice(0, first.end) };
  const subject = findSubject(document, { sentence: firstClause, phrase: first });
  if (!subject) return null;
  const sentence = document.getSentence(subject.sentence.index);
  const { isApplicationSubject, end } = subject.mention;
  const rest = isApplicationSubject || end + 1 === first.start ? uses.replace(VARIANT, '') : uses;
  return mayIntroduceProduct(document, rest) ? null : { ...subject, sentence };
}

/** A name from outside the clause of `phrase`. Null if the clause may have a product of its own. */
function borrowSubject(document: FilingDocument, dated: Sentence, phrase: Phrase): Subject | null {
  const [remainder = ''] = CONTINUATION.exec(dated.text.slice(phrase.end)) ?? [];
  const [, object = ''] = LATER_OBJECT.exec(remainder) ?? [];
  const tail = remainder.split(' and ')[0] || /^ \(\w+\)/.exec(dated.text.slice(phrase.end))?.[0];
  const laterParts = [object, ...(tail?.match(LATER_NAME) ?? [])];
  const unnamedParts = laterParts.filter((part) => !document.hasMention(part));
  const parts = [dated.text.slice(0, phrase.end), ...unnamedParts];
  if (parts.some((part) => mayIntroduceProduct(document, part))) return null;

  const laterSpan = { start: phrase.start, end: phrase.end + remainder.length };
  const laterTopic = readTopic(document, dated.text, laterSpan);
  const isDoubtful = (sentence: Sentence): boolean =>
    readSentenceTopic(document, sentence.text) === 'ambiguous' ||
    roles.isUnknownTitle(document, sentence) ||
    isOfUnknownProduct(document, sentence.text) ||
    document.findDatePhrases(sentence.text).some((other) => isOtherReview(phrase, other));

  // An outcome may be of a review that the rest of the document no longer mentions.
  for (const listScope of 'outcome' in phrase ? [listParagraph] : SCOPES) {
    const sentences = listScope(document, dated);
    if (sentences.some(isDoubtful)) return null;
    const subjects = sentences.flatMap((sentence) => {
      const mention = readSentenceTopic(document, sentence.text);
      return typeof mention === 'object' ? { mention, sentence } : [];
    });
    // A name later in the date's sentence must agree, and decides if it continues with the review.
    const isLaterRelevant = subjects.length > 0 || roles.continuesReview(document, remainder);
    if (typeof laterTopic === 'object' && isLaterRelevant) {
      subjects.push({ mention: laterTopic, sentence: dated });
    }
    const [first] = subjects;
    if (!first) continue;
    if (subjects.some(({ mention }) => !areSynonyms(document, first.mention, mention))) return null;
    if (subjects.some((subject) => isUnderReview(document, subject, dated))) return first;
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
  const classifyWord: WordClassifier = (word) => (word === name ? 'brand' : 'other');
  return { ...document, findMentions: (sentence) => findMentions(sentence, classifyWord) };
}

function readClauseTopic(document: FilingDocument, sentence: string, phrase: Phrase): Topic {
  const pairIndex = 'date' in phrase ? phrase.pairIndex : -1;
  if (pairIndex >= 0) return listPair(document, sentence)[pairIndex] ?? 'ambiguous';
  const attached = readAttachedTopic(document, sentence, phrase);
  if (attached !== 'none') return attached;

  // A row is of the medicine in its first cell, unless another cell has a name.
  const firstCell = { start: 0, end: sentence.slice(0, phrase.start).indexOf(CELL_SEPARATOR) };
  const isRow = firstCell.end > 0 && roles.startsWithName(document, sentence);
  if (isRow && document.listNames(sentence.slice(firstCell.end)).length === 0) {
    return readTopic(document, sentence, firstCell);
  }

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
  const isSoleSubject =
    topic.isApplicationSubject &&
    document.listNames(gap).every((name) => document.hasMention(name, topic));
  const isNear = (isSoleSubject || gap.length <= MAX_HEADLINE_DISTANCE) && !otherLabel.test(gap);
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
