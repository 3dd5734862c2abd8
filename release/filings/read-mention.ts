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
export type KnownNames = ReadonlyMap<string, NameType>;

const CONTEXT_LENGTH = 120;

const MODIFIERS =
  "(?:(?:the|its|our|an?|[\\w]+['’]s|investigational|lead|product|drug|candidate,?|oral,?|topical|subcutaneous|intravenous|intranasal|inhaled|SC|I\\.?V\\.?|once[ -]\\w+|low-dose|use of) ){0,4}";
/** The words that may separate an application from its subject: "the NDA accepted by the FDA for X". */
const REVIEW_WORDS =
  '(?:(?:and MAA|filing|was|has been|accepted|for|under|priority|review|by|to|with|the|U\\.S\\.|Food and Drug Administration|[(“"]*FDA[”")]*) )*';
const AFTER_APPLICATION = new RegExp(
  `(?:(?:\\bs?(?:NDA|BLA)|application|submission)s?[”"’)]* ${REVIEW_WORDS}(?:for|of|relating to|seeking)|approval (?:of|for|to market)|marketing authorization of|expand the use of|review (?:of|period for)|filing acceptance for|priority review (?:granted )?(?:for|to)) ${MODIFIERS}$`,
  'i',
);
const BEFORE_APPLICATION =
  /^[®™)]*(?:['’]s)? (?:U\.S\. |505\(b\)\(2\) )?(?:s?NDA|s?BLA|resubmission|label expansion|(?:supplemental )?(?:new drug|biologics? licen[sc]e) application)\b/i;
const AFTER_DATE = /(?:(?:PDUFA|action|goal|target)\W* date|\d, 20\d\d,?) for $/i;
const BEFORE_DATE = /^ (?:[A-Z]{2,4} )?(?:PDUFA|Prescription Drug User)/;
const BEFORE_PREDICATE =
  /^ (?:has an? (?:PDUFA|Prescription Drug User)|is an investigational|is (?:currently )?under (?:\S+ )?review|(?:would|will|could) (?:be|become|represent) the first)/i;
const SECOND_WORD = /^ (?:[Aa]lfa\b|[Pp]egol\b|acid\b|[A-Z]{2,3}(?=[®™]))/;
/** Beside a date, such a word may be a condition or the last word of a longer name. */
const MIXED_CASE_WORD = /[a-z][A-Z]/;
const AFTER_CAPITALISED_WORD = /\b(?!The |Our )[A-Z]\w+[®™)]* $/;
const BEFORE_PARENTHESIS = /^ \(([a-z-]+)/;
const AFTER_NAME_LABEL = /(?:brand|trade|proprietary) name,? [“"]?$/;
const AFTER_INGREDIENT_CUE = /(?:\(|formulation of )$/;
/** Only the words that follow tell such a code from a gene or a disease. */
const ABBREVIATION_WITH_USE =
  /^(?:[A-Z]{2,3}\d (?:in combination with|plus|\([a-z]+gene)|(?![A-Z]{2,3}A |IND |NDS )[A-Z][A-Z\d-]{2,7}(?: for the [Tt]reatment of|(?:,| is) (?:\S+ ){1,2}investigational,?)) /;
const BEFORE_FORM_OR_USE =
  /^ (?:cream|foam|gel|ointment|injection|tablets?|capsules?|nasal spray|for the treatment of)\b/;
/** A company or a country may stand before "for the treatment of" too, but after another word. */
const AFTER_TOPIC_CUE = /(?:^\W*|\b(?:for|of|that) )$/;
const GENE_THERAPY = /^\w+gene [a-z]+(?:vec|cel)\b/i;
const AFTER_TRADEMARK = /[®™] \($/;

/** The word names a trial, a disease, a company or a technology. */
export const BEFORE_OTHER_NOUN =
  /^(?:[®™]|['’]s(?= disease))?,? (?:(?:Phase \S+ |pivotal |clinical )*(?:trial|stud[yi])|disease|syndrome|lymphoma|muscular|platform|technology|Inc\b|Ltd|LLC|Pharma|Therapeutics|Bio(?!logic))/i;
/** A coined word in the possessive, or before a ticker or such a noun, is a company or a disease. */
const BEFORE_MODIFIED_NOUN =
  /^(?: [A-Z][a-z]+)?(?: \([A-Za-z]+: |(?: and(?: [A-Z]\w+){1,2})?['’])|^ (?:vaccine|virus|infection|patient|indication|s\w+holder)/i;
const AFTER_TRIAL_PHASE = /Phase [\dI]\S* $/;

const AFTER_NOUN = /\w (?:for|of|on|from|to|against) $/i;
const AFTER_REVIEW_NOUN =
  /\b(?:acceptance|filing|review|formulation|launch|track|date|designation|status|period|CRL) (?:for|of) $|\bdesignation to $|\b(?:sNDA|sBLA|supplemental (?:new|bio))[^,]* (?:for|of) $/i;

/** The medicine whose name starts with the matched word, judged by its shape and its neighbours. */
export function readMention(
  sentence: string,
  { 0: word, index: startIndex }: RegExpExecArray,
  knownNames: KnownNames,
): Mention | null {
  const text = word + readSecondWord(word, sentence.slice(startIndex + word.length));
  const endIndex = startIndex + text.length;
  const before = sentence.slice(Math.max(0, startIndex - CONTEXT_LENGTH), startIndex);
  const after = sentence.slice(endIndex, endIndex + CONTEXT_LENGTH);
  if (BEFORE_OTHER_NOUN.test(after) || AFTER_TRIAL_PHASE.test(before)) return null;

  const isApplicationSubject = AFTER_APPLICATION.test(before) || BEFORE_APPLICATION.test(after);
  const isBesideDate = AFTER_DATE.test(before) || BEFORE_DATE.test(after);
  const isNameExpected =
    isApplicationSubject ||
    BEFORE_PREDICATE.test(after) ||
    (AFTER_TOPIC_CUE.test(before) && BEFORE_FORM_OR_USE.test(after)) ||
    (isBesideDate && !MIXED_CASE_WORD.test(word) && !AFTER_CAPITALISED_WORD.test(before)) ||
    AFTER_NAME_LABEL.test(before) ||
    (AFTER_INGREDIENT_CUE.test(before) && hasInnStem(word)) ||
    (AFTER_TRADEMARK.test(before) && word === word.toLowerCase()) ||
    hasInnStem(BEFORE_PARENTHESIS.exec(after)?.[1] ?? '') ||
    GENE_THERAPY.test(text + after);
  const type =
    getEvidentNameType(word, /^[®™]/.test(after)) ??
    knownNames.get(word.toLowerCase()) ??
    (isNameExpected && text.endsWith('ic acid') ? 'ingredient' : null) ??
    (isNameExpected && !BEFORE_MODIFIED_NOUN.test(after) ? getCoinedNameType(word) : null) ??
    (isNameExpected && ABBREVIATION_WITH_USE.test(word + after) ? 'code' : null);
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

/** A coined word after an ingredient, as in "veltraprost quorenod", makes it another substance. */
function readSecondWord(word: string, after: string): string {
  const nextWord = /^ ([a-z]+)(?![\w-])/.exec(after)?.[1] ?? '';
  if (hasInnStem(word.toLowerCase()) && getCoinedNameType(nextWord)) return ` ${nextWord}`;
  return SECOND_WORD.exec(after)?.[0] ?? '';
}
