import intersectionBy from 'lodash/intersectionBy';

import { foldText } from '@/models/text-folding';

import { getCoinedNameType, getEvidentNameType, hasInnStem } from './name-types';
import type { Span } from './span';
import type { MedicineName, NameType } from './statement';

/** One medicine in a sentence, with the synonyms that stand beside it. */
export interface Mention extends Span {
  names: [MedicineName, ...MedicineName[]];
  /** True for the subject of an application, as in "the NDA for X" and "the X NDA". */
  isApplicationSubject: boolean;
  /** True in "the exclusivity for X" and "sales of X", which are not about a review of X. */
  isIncidental: boolean;
}

/** Keyed in lower case. */
type KnownNames = ReadonlyMap<string, NameType>;

const WORD = /(?:[A-Z]\/)?[A-Za-z][A-Za-z\d]*(?:-[A-Za-z\d]+)*/g;
const CONTEXT_LENGTH = 120;

const MODIFIERS =
  "(?:(?:the|its|our|an?|[\\w]+['’]s|investigational|lead|product|drug|candidate,?|oral|topical|subcutaneous|intravenous|intranasal|inhaled|SC|IV|once-\\w+|low-dose) ){0,4}";
const AFTER_APPLICATION = new RegExp(
  `(?:(?:\\bs?(?:NDA|BLA)|applications?|submission)[”"’)]* (?:filing |(?:was )?accepted (?:for \\w+ )?(?:by (?:the )?FDA )?)?(?:for|of)|approval (?:of|for)|expand the use of|review of|priority review (?:for|to)) ${MODIFIERS}$`,
  'i',
);
const BEFORE_APPLICATION =
  /^[®™)]*(?:['’]s)? (?:U\.S\. )?(?:s?NDA|s?BLA|label expansion|(?:supplemental )?(?:new drug|biologics? licen[sc]e) application)\b/i;
const AFTER_DATE = /(?:(?:PDUFA|action|goal)\W* date|\d, 20\d\d,?) for $/i;
const BEFORE_DATE = /^ (?:(?:has an? )?PDUFA|is (?:currently )?under (?:\S+ )?review)/;
const SECOND_WORD = /^ (?:[Aa]lfa\b|[Pp]egol\b|[A-Z]{2,3}(?=[®™]))/;
/** Beside a date, such a word may be a condition or the last word of a longer name. */
const MIXED_CASE_WORD = /[a-z][A-Z]/;
const AFTER_CAPITALISED_WORD = /\b[A-Z]\w+[®™)]* $/;
const BEFORE_PARENTHESIS = /^ \(([a-z-]+)/;
const AFTER_NAME_LABEL = /(?:brand|trade|proprietary) name,? [“"]?$/;
const AFTER_INGREDIENT_CUE = /(?:\(|formulation of )$/;
/** Only the words that follow tell such a code from a gene or a disease. */
const SHORT_CODE_WITH_USE =
  /^[A-Z]{2,3}\d (?:in combination with|plus|for the treatment of|\([a-z]+gene) /;
const AFTER_TRADEMARK = /[®™] \($/;

/** The word names a trial, a disease, a company or a technology. */
const BEFORE_OTHER_NOUN =
  /^[®™]?,? (?:(?:Phase \S+ |pivotal |clinical )*(?:trial|stud[yi])|disease|syndrome|muscular|platform|technology|Inc\b|Ltd|LLC|Pharma|Therapeutics|Bio(?!logic))/i;
/** A coined word in the possessive, or before a ticker or such a noun, is a company or a disease. */
const BEFORE_MODIFIED_NOUN =
  /^(?: [A-Z][a-z]+)?(?: \([A-Za-z]+: |(?: and [A-Z]\w+)?['’])|^ (?:vaccine|virus|infection|patient|indication|s\w+holder)/i;
const AFTER_TRIAL_PHASE = /Phase [\dI]\S* $/;
/** The medicine is a comparator, a companion or an earlier treatment. */
const AFTER_SECONDARY_ROLE =
  /(?:\b(?:with|without|onto|plus|versus|vs\.?|than|after|following|prior|including|failed|received|(?:compared|resistant|refractory|intolerant|biosimilar|alternative|addition|adjunct|added) (?:to|of)|referenc\w+|versions? of)|\+) $/i;

const AFTER_NOUN = /\w (?:for|of|on|from|to|against) $/i;
const AFTER_REVIEW_NOUN =
  /\b(?:acceptance|filing|review|formulation|launch|track|date|designation|status|period|CRL) (?:for|of) $/i;

const SYNONYM_GAP =
  /^[®™]?(?:(?: [\w%.-]+){0,2} ?\((?:[\w-]+ ){0,3}[“"]?|\/|\)?[,;]? \(?(?:formerly|previously|also)(?: known as| referred to as| called)? )$/;
const LIST_GAP = /^[®™)]*(?:,|,? and|,? or) $/;

/** The medicines that `sentence` names, without comparators and companions. */
export function findMentions(sentence: string, knownNames: KnownNames): Mention[] {
  const mentions: Mention[] = [];
  for (const match of sentence.matchAll(WORD)) {
    const previous = mentions.at(-1);
    if (previous && match.index < previous.endIndex) continue;
    const mention = readMention(sentence, match, knownNames);
    if (mention && !(previous && extendMention(previous, mention, sentence)))
      mentions.push(mention);
  }

  let isSecondary = false;
  return mentions.filter(({ startIndex, names }, index) => {
    const gap = sentence.slice(mentions[index - 1]?.endIndex ?? 0, startIndex);
    isSecondary = AFTER_SECONDARY_ROLE.test(gap) || (isSecondary && LIST_GAP.test(gap));
    // A code in parentheses that follows no name is usually a trial's.
    const isAside = gap.endsWith('(') && names.every(({ type }) => type === 'code');
    return !isSecondary && !isAside;
  });
}

/** Whether `mention` stands in a list such as "X and Y", where a date may belong to either. */
export function isListed(mention: Mention, mentions: Mention[], sentence: string): boolean {
  return mentions.some(
    (other) =>
      LIST_GAP.test(sentence.slice(other.endIndex, mention.startIndex)) ||
      LIST_GAP.test(sentence.slice(mention.endIndex, other.startIndex)),
  );
}

export function isSameMedicine(
  first: { names: MedicineName[] },
  second: { names: MedicineName[] },
): boolean {
  return intersectionBy(first.names, second.names, (name) => foldText(name.text)).length > 0;
}

/** Whether `text` has a coined word besides the filer's name, which could be an unrecognised medicine. */
export function hasUnknownName(text: string, filer = ''): boolean {
  return [...text.matchAll(WORD)].some(
    ({ 0: word, index }) =>
      getCoinedNameType(word) !== null &&
      !foldText(filer).includes(foldText(word)) &&
      !BEFORE_OTHER_NOUN.test(text.slice(index + word.length)),
  );
}

function readMention(
  sentence: string,
  { 0: word, index: startIndex }: RegExpExecArray,
  knownNames: KnownNames,
): Mention | null {
  const text = word + (SECOND_WORD.exec(sentence.slice(startIndex + word.length))?.[0] ?? '');
  const endIndex = startIndex + text.length;
  const before = sentence.slice(Math.max(0, startIndex - CONTEXT_LENGTH), startIndex);
  const after = sentence.slice(endIndex, endIndex + CONTEXT_LENGTH);
  if (BEFORE_OTHER_NOUN.test(after) || AFTER_TRIAL_PHASE.test(before)) return null;

  const isApplicationSubject = AFTER_APPLICATION.test(before) || BEFORE_APPLICATION.test(after);
  const isBesideDate = AFTER_DATE.test(before) || BEFORE_DATE.test(after);
  const isNameExpected =
    isApplicationSubject ||
    (isBesideDate && !MIXED_CASE_WORD.test(word) && !AFTER_CAPITALISED_WORD.test(before)) ||
    AFTER_NAME_LABEL.test(before) ||
    (AFTER_INGREDIENT_CUE.test(before) && hasInnStem(word)) ||
    (AFTER_TRADEMARK.test(before) && word === word.toLowerCase()) ||
    hasInnStem(BEFORE_PARENTHESIS.exec(after)?.[1] ?? '') ||
    (word.endsWith('gene') && /^ [a-z]+(?:vec|cel)\b/i.test(after));
  const type =
    getEvidentNameType(word, /^[®™]/.test(after)) ??
    knownNames.get(word.toLowerCase()) ??
    (isApplicationSubject && SHORT_CODE_WITH_USE.test(word + after) ? 'code' : null) ??
    (isNameExpected && !BEFORE_MODIFIED_NOUN.test(after) ? getCoinedNameType(word) : null);
  if (!type) return null;
  const isIncidental =
    !isApplicationSubject && AFTER_NOUN.test(before) && !AFTER_REVIEW_NOUN.test(before);
  return {
    names: [{ text, type }],
    startIndex,
    endIndex,
    isApplicationSubject,
    isIncidental,
  };
}

/** Adds `next` to `mention` if it is a further word, component or synonym of the same medicine. */
function extendMention(mention: Mention, next: Mention, sentence: string): boolean {
  const gap = sentence.slice(mention.endIndex, next.startIndex);
  const lastName = mention.names.at(-1) ?? mention.names[0];
  const [nextName] = next.names;
  const areIngredients =
    lastName.type === 'ingredient' &&
    nextName.type === 'ingredient' &&
    !isSameMedicine(mention, next);
  const isInParentheses = /\([^)]*$/.test(sentence.slice(mention.startIndex, next.startIndex));
  const isCombination =
    /^ ?\/ ?$/.test(gap) ||
    (gap === ' and ' && mention.isApplicationSubject) ||
    (isInParentheses && LIST_GAP.test(gap));

  if (areIngredients && gap === ' ') lastName.text += ` ${nextName.text}`;
  else if (areIngredients && isCombination) lastName.text += `/${nextName.text}`;
  else if (SYNONYM_GAP.test(gap) || (gap === ', or ' && lastName.type !== nextName.type)) {
    mention.names.push(nextName);
  } else return false;

  mention.endIndex = next.endIndex;
  mention.isApplicationSubject ||= next.isApplicationSubject;
  return true;
}
