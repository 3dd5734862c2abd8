import type { FilingDocument } from './filing-document';
import { hasUnknownName, isListed, isSameMedicine, type Mention } from './mentions';
import type { Span } from './span';

export interface Subject {
  names: Mention['names'];
  /** The sentence that names the medicine: the phrase's own, or another of its paragraph. */
  sentenceIndex: number;
}

const APPLICATION = '\\b(?:s?NDA|s?BLA|application|(?:re)?submission)';
/** An abbreviation may stand between the name and the term: "X NDA PDUFA date", "X COPD PDUFA date". */
const ADJACENT_BEFORE = /^[®™)]*(?:['’]s|:|, which has an?| has an?)? (?:s?[A-Z]{2,4} )?$/;
const ADJACENT_AFTER = new RegExp(
  `^\\)?,? (?:for (?:(?:the|its|our|review|of|oral|approval) )*|(?:assigned )?(?:for|to) (?:\\S+ ){0,5}?${APPLICATION}(?:(?! and (?!Drug)|, ).){0,80})$`,
  'i',
);
const REVIEW = new RegExp(`${APPLICATION}|\\b(?:review|approval)\\b`, 'i');
const OPEN_REVIEW = /\baccept|\b(?:priority|under(?: \S+)?) review\b/i;
const FURTHER_APPLICATION = /\b(?:another|second|separate|additionally|both)\b/i;
/** A slide or table has no punctuation, so that a name may belong to a neighbouring cell. */
const PROSE_BEFORE_PHRASE =
  /(?:^\W*|[,(] ?|\b(?:an?|the|its|our|with|and|for|assign\w+|sets?) )(?:(?:new|target|goal|scheduled|upcoming|extended|updated|revised|current|existing|official|U\.S\.|FDA(?:['’]s)?)[ -])*[“"]?$|\b(?:new|updated) $/i;
const BEFORE_FOLLOWING_SUBJECT =
  /^If approved(?: by the FDA)?, (?:we (?:\w+ to )?(?:launch|commerciali[sz]e) )?$/;
const BEFORE_TOPIC = /(?:^\W*(?:\S+ )?|[:,] |\b(?:for|of|name|called|accepted|that) )$/i;
const SUBHEADING =
  /^\W*(?:(?:the )?(?:FDA|Agency) (?:\S+ ){1,8}?|New )?(?:PDUFA|Prescription Drug)/i;
const MAX_SUBJECT_DISTANCE = 400;
const MAX_ANTECEDENT_SENTENCE_COUNT = 3;

/** The medicine that the words at `span` of a sentence are about, or null when in doubt. */
export function findSubject(
  document: FilingDocument,
  sentenceIndex: number,
  span: Span,
): Subject | null {
  const text = document.sentences[sentenceIndex]?.text ?? '';
  const before = text.slice(0, span.startIndex);
  const mentions = document.findMentions(text);
  // Each earlier date of the sentence has a medicine of its own.
  const clauseStartIndex =
    document.findDatePhrases(text).findLast((other) => other.endIndex <= span.startIndex)
      ?.endIndex ?? 0;
  const earlierMentions = mentions.filter(
    ({ startIndex }) => startIndex >= clauseStartIndex && startIndex < span.startIndex,
  );
  const mention =
    findAttachedMention(text, mentions, span) ?? findClauseSubject(before, earlierMentions);
  if (mention) {
    return isListed(mention, mentions, text) ? null : { names: mention.names, sentenceIndex };
  }

  const isAnaphoric =
    clauseStartIndex === 0 &&
    PROSE_BEFORE_PHRASE.test(before) &&
    isNameless(document, text.slice(0, span.endIndex));
  const subject = isAnaphoric ? findParagraphSubject(document, sentenceIndex) : null;
  return subject && mentions.every((other) => isSameMedicine(subject, other)) ? subject : null;
}

/** Whether `text` has nothing that could be a medicine or an application of its own. */
export function isNameless(document: FilingDocument, text: string): boolean {
  return (
    document.findMentions(text).length === 0 &&
    !hasUnknownName(text, document.filer) &&
    !FURTHER_APPLICATION.test(text)
  );
}

/** "The PDUFA date for X is …", "… for X" and "X's PDUFA date". */
function findAttachedMention(text: string, mentions: Mention[], span: Span): Mention | undefined {
  return (
    mentions.find(({ startIndex }) => startIndex > span.startIndex && startIndex < span.endIndex) ??
    mentions.find(({ startIndex }) => ADJACENT_AFTER.test(text.slice(span.endIndex, startIndex))) ??
    mentions.find(({ endIndex }) => ADJACENT_BEFORE.test(text.slice(endIndex, span.startIndex)))
  );
}

/** Outside prose, only a medicine whose application `clause` says is under review. */
function findClauseSubject(clause: string, mentions: Mention[]): Mention | undefined {
  const mention = selectSoleMention(mentions, clause);
  if (!mention || PROSE_BEFORE_PHRASE.test(clause)) return mention;
  const isUnderReview = mention.isApplicationSubject && OPEN_REVIEW.test(clause);
  return isUnderReview && mentions.length === 1 && !hasUnknownName(clause.slice(mention.endIndex))
    ? mention
    : undefined;
}

/** The only medicine that `text` names, from the last application's subject onwards. */
function selectSoleMention(mentions: Mention[], text: string): Mention | undefined {
  const subjectIndex = mentions.findLastIndex((mention) => mention.isApplicationSubject);
  const [first, ...others] = mentions.slice(Math.max(0, subjectIndex));
  if (!first || first.isIncidental) return undefined;
  const rest = text.slice(first.endIndex);
  const alternatives = [...others, ...mentions.filter((mention) => mention.isApplicationSubject)];
  const isSole =
    alternatives.every((other) => isSameMedicine(first, other)) &&
    (first.isApplicationSubject || (isMedicine(first, text) && !hasUnknownName(rest)));
  return isSole && rest.length <= MAX_SUBJECT_DISTANCE ? first : undefined;
}

/** Devices and technologies have trademarks too, so a bare one must be the topic of its clause. */
function isMedicine({ names, startIndex }: Mention, text: string): boolean {
  return names.some(({ type }) => type !== 'brand') || BEFORE_TOPIC.test(text.slice(0, startIndex));
}

/** The medicine whose review the paragraph last named, or else "If approved, X …" after the date. */
function findParagraphSubject(document: FilingDocument, dateSentenceIndex: number): Subject | null {
  for (let distance = 1; distance <= MAX_ANTECEDENT_SENTENCE_COUNT; distance++) {
    const sentenceIndex = dateSentenceIndex - distance;
    if (!document.sentences[sentenceIndex + 1]?.continuesParagraph) break;
    const text = document.sentences[sentenceIndex]?.text;
    if (!text || document.findDatePhrases(text).length > 0) return null;
    if (isNameless(document, text)) continue;

    const mentions = document.findMentions(text);
    const mention = selectSoleMention(mentions, text);
    const isReviewed = mention?.isApplicationSubject || (distance === 1 && REVIEW.test(text));
    return mention && isReviewed && !isListed(mention, mentions, text)
      ? { names: mention.names, sentenceIndex }
      : null;
  }
  return (
    findFollowingSubject(document, dateSentenceIndex + 1) ??
    findHeadlineSubject(document, dateSentenceIndex - 1)
  );
}

/** "FDA accepts the NDA for X", directly above a subheading that starts with the date. */
function findHeadlineSubject(document: FilingDocument, sentenceIndex: number): Subject | null {
  const headline = document.sentences[sentenceIndex]?.text ?? '';
  const subheading = document.sentences[sentenceIndex + 1]?.text ?? '';
  const [mention, ...others] = document.findMentions(headline);
  const isAcceptance =
    OPEN_REVIEW.test(headline) && document.findDatePhrases(headline).length === 0;
  return mention?.isApplicationSubject &&
    others.length === 0 &&
    isAcceptance &&
    SUBHEADING.test(subheading)
    ? { names: mention.names, sentenceIndex }
    : null;
}

function findFollowingSubject(document: FilingDocument, sentenceIndex: number): Subject | null {
  const sentence = document.sentences[sentenceIndex];
  if (!sentence?.continuesParagraph) return null;
  const mentions = document.findMentions(sentence.text);
  const mention = mentions.find(({ startIndex }) =>
    BEFORE_FOLLOWING_SUBJECT.test(sentence.text.slice(0, startIndex)),
  );
  return mention && !isListed(mention, mentions, sentence.text)
    ? { names: mention.names, sentenceIndex }
    : null;
}
