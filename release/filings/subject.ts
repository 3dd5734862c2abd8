import { findAntecedent, isNameless, type Subject } from './antecedent';
import type { FilingDocument } from './filing-document';
import { isListed, isSameMedicine } from './mentions';
import type { Mention } from './read-mention';
import { selectHeadlineMention, selectSoleMention } from './sole-mention';
import type { Span } from './span';

const APPLICATION = '\\b(?:s?NDA|s?BLA|application|(?:re)?submission)';
/** An abbreviation may stand between the name and the term: "X NDA PDUFA date", "X COPD PDUFA date". */
const ADJACENT_BEFORE = /^[®™)]*(?:['’]s|:|, which has an?| has an?)? (?:s?[A-Z]{2,4} )?$/;
const ADJACENT_AFTER = new RegExp(
  `^\\)?,? (?:for (?:(?:the|its|our|completion|review|of|oral|subcutaneous|formulation|potential|approval|to market) )*|(?:assigned |with respect )?(?:for|to) (?:\\S+ ){0,7}?${APPLICATION}(?:(?! and (?!Drug)|, ).){0,80})$`,
  'i',
);
/** "The NDA for our patch" and "the OXC NDA" have a subject, although it is no recognisable name. */
const DESCRIBED_APPLICATION =
  /(?:NDA|BLA|[Aa]pplication|date|, 20\d\d)\W* for (?:(?:our|its|the [Cc]ompany['’]s) (?!\S* ?(?:s?NDA|s?BLA|review|application))|(?!FDA)[A-Z]{3})|\b(?!FDA)[A-Z]{3,}\)? s?(?:NDA|BLA)/;
/** A slide or table has no punctuation, so that a name may belong to a neighbouring cell. */
const PROSE_BEFORE_PHRASE =
  /(?:^\W*|[,(] ?|\b(?:an?|the|its|our|with|and|for|by|has|granted|received|assign\w+|sets?) )(?:(?:new|stated|s?NDA|target|goal|scheduled|upcoming|extended|updated|revised|current|existing|official|U\.S\.|FDA(?:['’]s)?)[ -])*[“"]?$|\b(?:new|updated) $/i;
const TRAILING_CLAUSE_LENGTH = 30;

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
    !DESCRIBED_APPLICATION.test(text.slice(0, span.endIndex + TRAILING_CLAUSE_LENGTH)) &&
    isNameless(document, text.slice(0, span.endIndex));
  const subject = isAnaphoric ? findAntecedent(document, sentenceIndex, before) : null;
  return subject && mentions.every((other) => isSameMedicine(subject, other)) ? subject : null;
}

/** "The PDUFA date for X is …", "… for X" and "X's PDUFA date". */
function findAttachedMention(text: string, mentions: Mention[], span: Span): Mention | undefined {
  return (
    mentions.find(({ startIndex }) => startIndex > span.startIndex && startIndex < span.endIndex) ??
    mentions.find(({ startIndex }) => ADJACENT_AFTER.test(text.slice(span.endIndex, startIndex))) ??
    mentions.find(({ endIndex }) => ADJACENT_BEFORE.test(text.slice(endIndex, span.startIndex)))
  );
}

function findClauseSubject(clause: string, mentions: Mention[]): Mention | undefined {
  return PROSE_BEFORE_PHRASE.test(clause)
    ? selectSoleMention(mentions, clause)
    : selectHeadlineMention(mentions, clause);
}
