import intersectionBy from 'lodash/intersectionBy';

import { foldText } from '@/models/text-folding';

import { findDatePhrases } from './date-phrases';
import type { Sentence } from './filing-text';
import { findMentions, isListed, type Mention } from './mentions';

export interface Span {
  startIndex: number;
  endIndex: number;
}

export interface Subject {
  names: Mention['names'];
  /** The sentence, preceded by the one that names the medicine if it does not. */
  quote: string;
}

const ADJACENT_BEFORE = /^[®™)]*(?:['’]s|:|, which has an?| has an?)? (?:s?NDA |s?BLA |FDA )?$/;
const ADJACENT_AFTER =
  /^\)?,? for (?:(?:the|its|our|review|of|s?NDA|s?BLA|for|oral|approval|supplemental|to expand the use) ){0,6}$/;
const APPLICATION = /\b(?:s?NDA|s?BLA|application|(?:re)?submission|review)\b/i;
const FURTHER_APPLICATION = /\b(?:another|second|separate|also|additionally|both)\b/i;
/** A slide or table has no punctuation, so that a name may belong to a neighbouring cell. */
const PROSE_BEFORE_PHRASE =
  /(?:^\W*|[,(] ?|\b(?:an?|the|its|our|with|and|assign\w+|sets?|new|target|scheduled|upcoming|extended|updated|revised) )[“"]?$/i;
const MAX_SUBJECT_DISTANCE = 400;

/**
 * The medicine that the words at `span` of `sentence` are about, or null when in doubt.
 * `otherSpans` are the sentence's other dates, each of which has a medicine of its own.
 */
export function findSubject(
  sentence: Sentence,
  previousSentence: Sentence | undefined,
  span: Span,
  otherSpans: Span[],
): Subject | null {
  const { text } = sentence;
  const mentions = findMentions(text);
  const clauseStartIndex =
    otherSpans.findLast((other) => other.endIndex <= span.startIndex)?.endIndex ?? 0;
  const isProse = PROSE_BEFORE_PHRASE.test(text.slice(0, span.startIndex));
  const earlierMentions = mentions.filter(
    ({ startIndex }) => startIndex >= clauseStartIndex && startIndex < span.startIndex,
  );
  const mention =
    findAttachedMention(text, mentions, span) ??
    (isProse ? selectSoleMention(earlierMentions, span.startIndex) : undefined);
  if (mention) {
    return isListed(mention, mentions, text) ? null : { names: mention.names, quote: text.trim() };
  }

  const refersBack =
    isProse &&
    mentions.length === 0 &&
    clauseStartIndex === 0 &&
    sentence.continuesParagraph &&
    !FURTHER_APPLICATION.test(text.slice(0, span.startIndex));
  return refersBack && previousSentence ? findAntecedent(previousSentence.text, text) : null;
}

/** "The PDUFA date for X is …", "… for X" and "X's PDUFA date". */
function findAttachedMention(text: string, mentions: Mention[], span: Span): Mention | undefined {
  return (
    mentions.find(({ startIndex }) => startIndex > span.startIndex && startIndex < span.endIndex) ??
    mentions.find(({ startIndex }) => ADJACENT_AFTER.test(text.slice(span.endIndex, startIndex))) ??
    mentions.find(({ endIndex }) => ADJACENT_BEFORE.test(text.slice(endIndex, span.startIndex)))
  );
}

/** The only medicine that is named, from the last application's subject onwards. */
function selectSoleMention(mentions: Mention[], phraseIndex: number): Mention | undefined {
  const subjectIndex = mentions.findLastIndex((mention) => mention.isApplicationSubject);
  const [first, ...others] = mentions.slice(Math.max(0, subjectIndex));
  if (!first || first.isIncidental || phraseIndex - first.endIndex > MAX_SUBJECT_DISTANCE)
    return undefined;
  const rivals = [...others, ...mentions.filter((mention) => mention.isApplicationSubject)];
  const isSameMedicine = ({ names }: Mention): boolean =>
    intersectionBy(names, first.names, (name) => foldText(name.text)).length > 0;
  return rivals.every(isSameMedicine) ? first : undefined;
}

function findAntecedent(previousText: string, text: string): Subject | null {
  if (!APPLICATION.test(previousText) || findDatePhrases(previousText).length > 0) return null;
  const mentions = findMentions(previousText);
  const mention = selectSoleMention(mentions, previousText.length);
  if (!mention?.isApplicationSubject || isListed(mention, mentions, previousText)) return null;
  return { names: mention.names, quote: `${previousText.trim()} ${text.trim()}` };
}
