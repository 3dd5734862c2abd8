import type { FilingDocument } from './filing-document';
import type { Sentence } from './filing-text';
import { isConditionWord } from './name-shapes';
import { anyOf, APPLICATION, compileCues, compileWords, PRODUCT_NOUN } from './patterns';

const MAX_TITLE_LENGTH = 60;

export const REVIEW = compileWords(`${APPLICATION}, accept\\w+, priority review(?! voucher),
  (?:under|extended) (?:\\S+ )?review, (?:potential|FDA) approval, resubmitted, approvable, being reviewed, filed (?:\\S+ ){0,2}for`);
/** After a date, these words continue with the same review. */
const SAME_REVIEW =
  compileWords(`if (?:\\S+ ){0,3}approved, launch\\w*, designations?, review of, closer to, the approval of, be(?:come)? the (?:first|only), inspections?,
  (?:if|assuming|pending|upon|following|potential|will receive) (?:\\S+ ){0,3}approval, under review, (?:the|our|its|this) (?:\\S+ ){0,3}${APPLICATION}, the extension (?:is|will)`);
/** The date's own clause goes on to name the medicine: "… is a milestone for X". */
const SAME_CLAUSE = /^ (?:to|is an?)(?: (?!and|while|but|as |with|than)[a-z-]+)* for (?:the )?$/;
const FOREIGN =
  /(?<!review in the U\.S\.[\w, ]{1,18})\b(?:EMEA|EMA|E[CU]|MAA|Europe\w*|Japan\w*|China|Canada|IND)\b/;
export const PLANNED = compileWords(
  'planned(?! (?:U\\.?S\\.? |commercial )+launch), (?:re)?submit, file, to be (?:submitted|filed), (?:expected|anticipated) (?:in|by)',
);
const UNDER_US_REVIEW =
  /\b(?:accept\w+|under (?:\S+ )?review|priority review)\b.*\bFDA\b|\bFDA\b.* (?:accept|grant)/i;
const NEW_TOPIC = /^\W*(?:additionally|in addition|separately)\b|\b(?:accepted|announced)\b/i;
/** Before a name, these words show that it is a further medicine. */
const FURTHER_MEDICINE =
  compileWords(`(?<!(?:FDA|agency) (?:ha\\w )?)also, (?:an)?other(?! (?:\\w+ )?(?:step|milestone)), second, next, meanwhile, not (?:affect|impact|apply|delay),
  (?:continue[ds]?|ongoing|recent|strong) (?:\\S+ ){0,2}launch, (?:it|they|(?<=approved,\\s)the (?!company)\\w+) (?:would|will|could)`);
export const EVIDENCE =
  /^(?:The|This) (?:\w+ ){1,2}(?:(?:is|was|are|were) (?:based|supported)|include|contain|seeks to)/;
const LINE_START = /^[^\w…]*(?:(?:the|about|oral|subcutaneous|intravenous|IV) )?$/i;
/** "Weekly patch" and "Flu vaccine: …" head a product without naming it. */
export const PRODUCT_TITLE = compileCues(`^\\W*(?:[\\w/-]+ ){1,4}${PRODUCT_NOUN}(?::| ?$)`);
/** Such a title starts a section on all of the filer's products. */
export const GENERAL_TITLE = compileCues(
  `^(?!.*regulatory)[^.]{0,30}\\b${anyOf('highlights, update, milestones, catalysts, priorities, events, corporate')}[^.]{0,15}$`,
);
/** A title with such a word, or with a page's or a year's number, continues the section above it. */
const SUBTITLE =
  /\d|: ?$|step|status|progress|development|regulatory|commercial|U\.S\.|FDA|NDA|BLA|PDUFA/i;
/** Where line breaks were lost, a list's title ends the item above it. */
const TRAILING_TITLE = /(?:20\d\d|\))(?: [A-Z\d-]+)? [A-Z][\w-]+\W*$/;
const LAST_WORD = /\w+(?=\W*$| \()/;
export const FULL_STOP = /\.\W*$/;
const TITLE = new RegExp(`^.{1,${MAX_TITLE_LENGTH}}(?<!\\.\\W*)(?:$| \\| )`);
const OTHER_NEWS = compileWords('sales, revenues?, data, results, trials?, stud(?:y|ies), Phase');

export function isForeignOrPlanned(text: string): boolean {
  return FOREIGN.test(text) || PLANNED.test(text);
}

export function isOfUsReview(text: string): boolean {
  return REVIEW.test(text) && (!isForeignOrPlanned(text) || UNDER_US_REVIEW.test(text));
}

/** Whether `text`, which follows a date, names the medicine of that date's review. */
export function continuesReview(document: FilingDocument, text: string): boolean {
  const [mention] = document.findMentions(text);
  const lead = text.slice(0, mention?.start);
  if (!mention || FURTHER_MEDICINE.test(lead)) return false;
  if (/^\W*if approved,/i.test(text)) return true;
  if (NEW_TOPIC.test(text) || isForeignOrPlanned(text)) return false;
  return SAME_REVIEW.test(text) || (SAME_CLAUSE.test(lead) && !OTHER_NEWS.test(text));
}

export function startsParagraph({ index, paragraphIndex }: Sentence): boolean {
  return index === paragraphIndex;
}

export function startsWithName(document: FilingDocument, sentence: string): boolean {
  const [first] = document.findMentions(sentence);
  return first !== undefined && LINE_START.test(sentence.slice(0, first.start));
}

/** A title, or the first cell of a row, that starts with a medicine. */
export function isMedicineTitle(document: FilingDocument, text: string): boolean {
  return TITLE.test(text) && startsWithName(document, text);
}

/** A title between two passages that names neither a medicine nor a use may be an unrecognised product's. */
export function isUnknownTitle(document: FilingDocument, sentence: Sentence): boolean {
  const { text, index, marker } = sentence;
  if (marker || !startsParagraph(sentence) || !TITLE.test(text)) return false;
  if (SUBTITLE.test(text) || GENERAL_TITLE.test(text) || document.hasMention(text)) return false;
  if (isConditionWord(LAST_WORD.exec(text)?.[0] ?? '')) return false;
  const neighbours = [document.getSentence(index - 1), document.getSentence(index + 1)];
  return neighbours.every((neighbour) => neighbour.marker || FULL_STOP.test(neighbour.text));
}

/** Whether `sentence` starts with a new product, or names one in the title of a list. */
export function isHeading(document: FilingDocument, sentence: Sentence): boolean {
  const { text, index, marker } = sentence;
  const isTitle = (!marker || TRAILING_TITLE.test(text)) && !FULL_STOP.test(text);
  const isListTitle = (isTitle && document.getSentence(index + 1).marker) || /: ?$/.test(text);
  if (isListTitle && document.hasMention(text.slice(-MAX_TITLE_LENGTH))) return true;

  const previous = document.getSentence(index - 1).text;
  if (!document.hasMention(text)) {
    const isProductTitle = PRODUCT_TITLE.test(text) && !isMedicineTitle(document, previous);
    return isProductTitle || isUnknownTitle(document, sentence);
  }
  const isNew = !previous.toLowerCase().includes(getFirstWord(text).toLowerCase());
  return startsWithName(document, text) && (isNew || startsParagraph(sentence));
}

/** Whether `sentence` can be the one that introduces the product of the `dated` sentence below it. */
export function introducesProduct(
  document: FilingDocument,
  sentence: Sentence,
  dated: Sentence,
): boolean {
  const { text, index, marker } = sentence;
  if (isOfUsReview(text) && !EVIDENCE.test(text) && document.hasMention(text)) return true;
  if (!isHeading(document, sentence)) return false;
  const isSiblingItem = marker && marker === dated.marker && index < dated.paragraphIndex;
  if (isSiblingItem) return !OTHER_NEWS.test(text);
  // Within a paragraph, a new grammatical subject takes over only if news of a review follows it.
  const passage = document.text.slice(sentence.start, dated.end);
  return startsParagraph(sentence) || !FULL_STOP.test(text) || REVIEW.test(passage);
}

export function getFirstWord(sentence: string): string {
  return /[\w-]+/.exec(sentence)?.[0] ?? '';
}
