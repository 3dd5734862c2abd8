import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';
import once from 'lodash/once';
import union from 'lodash/union';

import { foldText } from '@/models/text-folding';

import { findSpans, type Span } from '../labels/text/spans';
import { MONTH } from './filing-date';
import { getNameShape, isEnglish, type NameShape } from './name-shapes';
import { anyOf, APPLICATION, compileCues, FUNCTION_WORD, PRODUCT_NOUN } from './patterns';
import type { NameType } from './statement';

/** `unknown` is a coined name that the document shows to be neither a medicine nor anything else. */
type WordClass = NameType | 'unknown' | 'other';
export type WordClassifier = (word: string) => WordClass;

export const WORD =
  /\b[A-Z]{2,5} (?!19\d\d|20\d\d|505)\d{3,5}(?![\w%-]|[.,]\d| m[gL]| mcg)|[A-Za-z]{7,}(?=\d+\b|-[A-Z]{4})|(?:[A-Z]\/)?[A-Za-z][A-Za-z\d]*(?:-[A-Za-z\d]+)*/g;

const CONTEXT_LENGTH = 100;
/** A filing introduces a name early, and may repeat it a thousand times. */
const MAX_OCCURRENCE_COUNT = 40;

// Each cue is matched against an occurrence's context, in which `<name>` replaces the word.

const MODIFIERS = `(?:${anyOf(`the, its, our, an?, \\w+'s, investigational, lead, product, drug,
  candidate, novel, oral, topical, subcutaneous, intravenous, intranasal, inhaled, SC, I\\.?V\\.?,
  new, once[ -]\\w+, \\w+-(?:dose|release|acting|tablet), (?:use|formulation|combination|regimen) of`)},? ){0,5}`;
const REVIEW_WORDS = `(?:${anyOf(`and MAA, was, has been, accepted, filed, submitted, for, under,
  priority, review, by, to, with, the, U\\.S\\., Food and Drug Administration, \\W*FDA\\W*`)} )*`;

const QUALIFIERS = `(?:${anyOf(`[\\d.]+(?:%| ?mg)(?: \\w{2,3})?, [ECSX]R, SC, U\\.S\\., 505\\(b\\)\\(2\\),
  supplemental, new drug, biologics? licen[sc]e`)} )*`;
const BEFORE_SUBJECT =
  anyOf(`(?:approval|acceptance) (?:of|for), approval to market, review (?:of|period for),
  ${APPLICATION}["')]* ${REVIEW_WORDS}(?:for|of|relating to|seeking|to (?:market|approve|switch|expand)),
  response(?: letter)? (?:for|regarding), priority review (?:granted |status |designation )?(?:for|to), (?:expand|broaden) the (?:\\w+ )?(?:use of|label\\w* (?:for|of))`);

const APPLICATION_CUE = compileCues(
  `${BEFORE_SUBJECT} ${MODIFIERS}<name>`,
  `<name>\\)?(?:'s)? ${QUALIFIERS}(?:s?NDA|s?BLA|resubmission|(?:(?<=(?:drug|licen[sc]e) )|marketing )application|label expansion)`,
  `<name>\\)?(?:,(?= currently))? (?:is |remains )?(?:currently )?under (?:\\S+ ){0,2}review`,
  '(?:\\bfor|… of) <name> (?:for [^,]* )?(?:has been|was) accepted',
);
/** Any adjectives may precede a word that is known to be a medicine. */
const MODIFIED_SUBJECT_CUE = compileCues(
  `${BEFORE_SUBJECT} (?:(?!${FUNCTION_WORD})[a-z-]+(?<!ing|s),? ){1,4}<name>`,
  '\\b(?:the|our|its) <name> (?:application|submission)',
  `<name> (?:(?!${FUNCTION_WORD})[\\w+]{2,5} ){1,3}s(?:NDA|BLA)|if approved, <name>`,
);

/** Weaker than an application's cue, since a date may be "for" a trial or a company. */
const DATE_CUE = /(?:PDUFA|action|goal|target)\W* date(?:(?: \S+){1,5} 20\d\d,?)? for <name>/i;
const MIXED_CASE = /^[A-Z][a-z]{2,}[A-Z]{2}/;

/** This suffices for any word that no dictionary has. */
const DECISIVE_CUE = compileCues(
  `<name>(?:,| is) (?:\\S+ ){1,2}investigational(?! use)|investigational (?:\\S+ ){0,2}${PRODUCT_NOUN},? <name>`,
  '<name> \\([a-z -]{8,}\\) (?:\\S+-release |\\d\\S* |oral )?(?:tablets|capsules|injection|patch|cream|gel|solution)',
);
const DEFINITION_CUE = compileCues(
  DECISIVE_CUE.source,
  `(?:launch|commerciali[sz]ation|efficacy) of <name>(?:\\.| ${FUNCTION_WORD})|<name> (?:tablets|capsules)`,
  `<name>(?:,| is) (?:an?|our|its) (?:(?!${FUNCTION_WORD}|company)\\S+ ){0,6}${PRODUCT_NOUN}(?:[,.]| ${FUNCTION_WORD}| (?:designed|targeting|being) )`,
  '(?:^\\W*|\\b(?:for|of|that) )<name> (?:for the (?:\\S+ )?(?:treatment|prevention) of|to treat|as a treatment|in combination with|plus)',
  '(?:brand|trade|proprietary)[ -]?named?,? "?<name>|marketed as <name>',
);

const USAGE_CUE = compileCues(
  DATE_CUE.source,
  `\\b${anyOf(`sales, launch, commerciali[sz]ation, use, dos(?:es?|ing), efficacy, safety,
    benefits?, profile, administration, formulation, adoption, availability, trials?, stud(?:y|ies)`)} of ${MODIFIERS}<name>`,
  `\\b${anyOf(`launch(?:ing)?, commerciali[sz](?:e|ing), (?:to|we|will) market, evaluating, treat(?:ed|ment) with,
    FDA (?:\\w+ ){0,2}approve[ds]?, (?:indication|extension) for, called, candidate,?, (?:lead|our|its|first) (?:asset|compound|drug|medicine|product),?, to review, resubmitted`)} ${MODIFIERS}<name>`,
  `<name> ${anyOf(`cream, foam, gel, ointment, (?:auto|subcutaneous )?inject(?:ion|or), tablets?, capsules?, nasal spray,
    inhalation, ophthalmic, sublingual, buccal, transdermal, topical, to patients, (?:to|will) be (?:commercially )?available, alfa, clinical program, will receive \\w* ?approval, [ECSX]R, \\w+-release, oral, label, REMS, for the treatment, monotherapy, (?:net )?(?:product )?(?:sales|revenues?), prescri\\w+, launch,
    is (?:indicated|intended|(?:not (?:yet )?)?approved|being developed|(?:currently |also )?in Phase), has been designated, (?:would|will|could) (?:be|become|represent) the first`)}\\b`,
  '<name> (?:has an? )?(?:[A-Z]{2,4} )?(?:PDUFA|Prescription Drug User)',
  `[®™] \\(<name>|(?:for|of|and|,) (?:oral|intravenous|IV) <name>(?! (?!${FUNCTION_WORD})\\w)`,
  '(?:granted <name>|<name> (?:was |has been )?granted(?: FDA)?) priority review(?! (?:\\w+ )?(?:for|of))',
  '<name> [a-z]+(?:vec|cel)\\b',
);

const PERSON_CUE =
  /\b(?:Dr\.|M[rs]\.|said) (?:[A-Z]\S* ){0,3}<name>|<name>,? (?:M\.D|Ph\.D|Chief|President|said|added,|stated|commented)/;

/** The word names a trial, a disease, a technology, a company or a person. */
const OTHER_CUE = compileCues(
  '<name>\\)? (?:Phase \\S+ |pivotal |clinical )*(?:trial|stud[yi])',
  '(?:Phase [\\dI]\\S*|(?:on|in|from) Study) <name>|the <name> Phase \\S+ (?:data|results)',
  `<name>(?:,| is| was) an? (?:(?!${FUNCTION_WORD})\\S+ ){0,8}(?:trial|study)`,
  `(?:^|\\n)(?:\\w+ )?<name>,(?: [\\w.]+,| (?!on|in|by)\\w\\w){0,2} ${MONTH}\\b`,
  '<name>, (?:Calif|Mass|Conn|Colo|Fla|Pa|Md|Wash|N\\.[CJY])\\.',
  "<name>(?:'s)? (?:disease|syndrome|vaccine|virus|infection|patient|indication)",
  '<name> (?:platform|technology|(?:drug )?delivery)|<name>(?:,? (?!manufact|product)\\w+)? facility',
  `<name>,? ${anyOf(`Inc\\b, Ltd, LLC, plc, Corp, Lab(?:s|orator), Pharma(?!co), Therapeutics,
    Bio(?!logic), \\([a-z ]+: , s\\w+holder, (?:has |today |also )?(?:announce|(?:re)?submitted (?:an?|the|its) )`)}`,
  PERSON_CUE.source,
  '(?:partner,?|(?:agreement|collaboration|partnership) with) (?:\\w+ (?:\\w\\. )?)?<name>',
);

/** A company has applications, sales and launches too, so this outweighs any number of those cues. */
const COMPANY_CUE =
  /<name>,? (?:Inc\b|Ltd|LLC|Laboratories|Pharmaceutical|Therapeutics|expects|anticipates|believes|intends|will (?:run|lead (?!to)|manage|handle|commerciali[sz]e|market|distribute|(?:co-)?promote|sell|pay|fund))/;

/** "The Lumiqor® lamp" is no medicine. */
const AFTER_DETERMINER = /\b(?:the|our|its|proprietary) <name>/i;
/** "X's NDA" may be a medicine's or a company's, unless X is in capitals. */
const POSSESSIVE = /^[a-z](?: and(?: [A-Z]\w+){1,2})?'/;

function getContext(text: string, { start, end }: Span): string {
  const before = text.slice(Math.max(0, start - CONTEXT_LENGTH), start);
  const after = text.slice(end, end + CONTEXT_LENGTH);
  return `${before}<name>${after.replace(/^(?: [A-Z]{2,3})?[®™*]+/, '')}`;
}

/** Whether the name at `span` is the subject of an application: "the NDA for X", "the X NDA". */
export function isApplicationSubject(text: string, span: Span): boolean {
  return [APPLICATION_CUE, MODIFIED_SUBJECT_CUE].some((cue) => cue.test(getContext(text, span)));
}

/** Classifies a word by its spelling and by how the whole of `text` uses it. */
export function createWordClassifier(text: string, filer: string): WordClassifier {
  const getKey = ({ start, end }: Span): string => text.slice(start, end).toLowerCase();
  const getSpansByWord = once(() => groupBy(findSpans(WORD, text), getKey));
  const filerWords = foldText(filer).split(' ');
  return memoize((word: string) => {
    const shape = filerWords.includes(word.toLowerCase()) ? null : getNameShape(word);
    return shape ? classifyWord(text, shape, getSpansByWord()[word.toLowerCase()] ?? []) : 'other';
  });
}

/** The more common the spelling, the more evidence a name needs. */
function classifyWord(text: string, { type, spelling }: NameShape, allSpans: Span[]): WordClass {
  const spans = allSpans.slice(0, MAX_OCCURRENCE_COUNT);
  const words = spans.map(({ start, end }) => text.slice(start, end));
  const isCapitalised = words.every((word) => /[A-Z]/.test(word));
  if (spelling === 'common' && !isCapitalised) return 'other';

  // An excerpt may end within a word.
  const uses = spans.filter((span) => span.end < text.length);
  const hasCue = (cue: RegExp) => (span: Span) => cue.test(getContext(text, span));
  const isPerson = isCapitalised && uses.some(hasCue(PERSON_CUE));
  if (spelling === 'evident' && type === 'ingredient' && !isPerson) return type;
  const otherUses = uses.filter(hasCue(OTHER_CUE));
  const isPossessive = (span: Span): boolean => POSSESSIVE.test(text.slice(span.end - 1));
  const medicineUses = uses.filter((span) => !otherUses.includes(span) && !isPossessive(span));
  const definitions = medicineUses.filter((span) => isDefinition(text, span));
  const isSubject = medicineUses.some(hasCue(APPLICATION_CUE));
  const isSpacedSubject = isSubject && words.some((word) => word.includes(' '));
  const isRareCode = spelling === 'coined' && type === 'code' && spans.length === 1;
  if (spelling === 'common' || (isRareCode && !isSpacedSubject)) {
    const isReviewed = isSubject || uses.some(hasCue(DATE_CUE)) || MIXED_CASE.test(words.join(' '));
    const isDecisive = medicineUses.some(hasCue(DECISIVE_CUE)) && !words.some(isEnglish);
    return definitions.length > 0 && (isReviewed || isDecisive) ? type : 'other';
  }
  if (uses.some(hasCue(COMPANY_CUE))) return 'other';
  const cueCount = union(definitions, medicineUses.filter(hasCue(USAGE_CUE))).length;
  if (isSubject || cueCount > otherUses.length) return type;
  if (otherUses.length > 0 || uses.length === 0) return 'other';
  return spelling === 'evident' ? type : 'unknown';
}

/** A trademark, a description or an ingredient beside it: "Veltrana (oral veltranib)". */
function isDefinition(text: string, span: Span): boolean {
  const context = getContext(text, span);
  const [neighbour = ''] =
    /(?<=<name> ?\()[A-Za-z][a-z /-]*|\w+(?= \(<name>\))/.exec(context) ?? [];
  return (
    (/[®™]/.test(text.charAt(span.end)) && !AFTER_DETERMINER.test(context)) ||
    DEFINITION_CUE.test(context) ||
    neighbour.split(/[ /]/).some((word) => getNameShape(word)?.type === 'ingredient')
  );
}
