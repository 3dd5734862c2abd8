import type { FilingDocument } from './filing-document';
import { hasUnknownName, isListed, isSameMedicine } from './mentions';
import type { Mention } from './read-mention';
import { selectHeadlineMention, selectSoleMention, startsLine } from './sole-mention';

export interface Subject {
  names: Mention['names'];
  /** The sentence that names the medicine: the phrase's own, or another near it. */
  sentenceIndex: number;
}

const REVIEW = /\b(?:s?NDA|s?BLA|application|(?:re)?submission|review\b|approval\b)/i;
const FURTHER_APPLICATION =
  /\b(?:another|second(?!-line| quarter| half)|separate|additionally|both)\b/i;
const BEFORE_FOLLOWING_SUBJECT =
  /^(?:If approved(?: by the FDA| in the U\.S\.)?|Assuming (?:FDA )?approval), (?:we (?:\w+ (?:to )?)?(?:launch|commerciali[sz]|believe)\w* (?:that )?)?$/;
/** Words that cannot describe a medicine, so that a line of them continues the line above. */
const REVIEW_WORDS_ONLY =
  /^\W*(?:(?:the|an?|and|by|for|of|with|under|has|is|U\.S|FDA|Agency|s?NDA|s?BLA|application|priority|review|accept\w+|grant\w+|assign\w+|sets?|remains on track|new|target)\W+)*$/i;
const MAX_ANTECEDENT_SENTENCE_COUNT = 3;

/** Whether `text` has nothing that could be a medicine or an application of its own. */
export function isNameless(document: FilingDocument, text: string): boolean {
  return (
    document.findMentions(text).length === 0 &&
    !hasUnknownName(text, document.filer) &&
    !FURTHER_APPLICATION.test(text)
  );
}

/**
 * The medicine of a sentence that names none: the one whose review the paragraph last named, or else
 * that of "If approved, X …" after it, or of the headline above. `lead` is its text before the term.
 */
export function findAntecedent(
  document: FilingDocument,
  dateSentenceIndex: number,
  lead: string,
): Subject | null {
  const laterMentions: Mention[] = [];
  for (let distance = 1; distance <= MAX_ANTECEDENT_SENTENCE_COUNT; distance++) {
    const sentenceIndex = dateSentenceIndex - distance;
    if (!document.sentences[sentenceIndex + 1]?.continuesParagraph) break;
    const text = document.sentences[sentenceIndex]?.text;
    if (!text || document.findDatePhrases(text).length > 0) return null;

    const mentions = document.findMentions(text);
    const mention = selectSoleMention(mentions, text);
    if (mention && (mention.isApplicationSubject || (distance === 1 && isTopic(mention, text)))) {
      const isSole = laterMentions.every((other) => isSameMedicine(mention, other));
      return isSole && !isListed(mention, mentions, text)
        ? { names: mention.names, sentenceIndex }
        : null;
    }
    if (!isNameless(document, removeMentions(text, mentions))) return null;
    laterMentions.push(...mentions);
  }
  if (laterMentions.length > 0) return null;
  return (
    findFollowingSubject(document, dateSentenceIndex + 1) ??
    (REVIEW_WORDS_ONLY.test(lead) ? findHeadlineSubject(document, dateSentenceIndex - 1) : null)
  );
}

function isTopic(mention: Mention, sentence: string): boolean {
  return REVIEW.test(sentence) || startsLine(mention, sentence);
}

function removeMentions(text: string, mentions: Mention[]): string {
  return mentions.reduceRight(
    (rest, { startIndex, endIndex }) => rest.slice(0, startIndex) + rest.slice(endIndex),
    text,
  );
}

function findHeadlineSubject(document: FilingDocument, sentenceIndex: number): Subject | null {
  const headline = document.sentences[sentenceIndex]?.text ?? '';
  const mention = selectHeadlineMention(document.findMentions(headline), headline);
  return mention && document.findDatePhrases(headline).length === 0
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
