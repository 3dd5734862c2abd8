import memoize from 'lodash/memoize';
import once from 'lodash/once';
import union from 'lodash/union';

import { foldText } from '@/models/text-folding';

import type { Span } from '../labels/text/spans';
import { getNameShape, type NameShape } from './name-shapes';
import { anyOf, APPLICATION } from './patterns';
import type { NameType } from './statement';

/** `unknown` is a coined name that the document shows to be neither a medicine nor anything else. */
export type WordClass = NameType | 'unknown' | 'other';

export const WORD =
  /\b[A-Z]{2,5} (?!19\d\d|20\d\d|505)\d{3,5}(?![\w%-]|[.,]\d| m[gL]| mcg)|(?:[A-Z]\/)?[A-Za-z][A-Za-z\d]*(?:-[A-Za-z\d]+)*/g;

const CONTEXT_LENGTH = 100;
/** A filing introduces a name early, and may repeat it a thousand times. */
const MAX_OCCURRENCE_COUNT = 40;

// Each cue is matched against an occurrence's context, in which `<name>` replaces the word.

const MODIFIERS = `(?:${anyOf(`the, its, our, an?, \\w+'s, investigational, lead, product, drug,
  candidate, novel, oral, topical, subcutaneous, intravenous, intranasal, inhaled, SC, I\\.?V\\.?,
  new, once[ -]\\w+, \\w+-(?:dose|release|acting), (?:use|formulation|combination) of`)},? ){0,5}`;
const REVIEW_WORDS = `(?:${anyOf(`and MAA, was, has been, accepted, filed, submitted, for, under,
  priority, review, by, to, with, the, U\\.S\\., Food and Drug Administration, \\W*FDA\\W*`)} )*`;

const APPLICATION_CUE = compileCues([
  `${APPLICATION}["')]* ${REVIEW_WORDS}(?:for|of|relating to|seeking|to (?:market|approve|switch|expand)) ${MODIFIERS}<name>`,
  `${anyOf(`approval (?:of|for|to market), review (?:of|period for), acceptance (?:of|for),
    response(?: letter)? (?:for|regarding),
    priority review (?:granted |status |designation )?(?:for|to), expand the use of`)} ${MODIFIERS}<name>`,
  `<name>\\)?(?:'s)? (?:${anyOf(`[ECSX]R, U\\.S\\., 505\\(b\\)\\(2\\), supplemental, new drug,
    biologics? licen[sc]e`)} )*(?:s?NDA|s?BLA|resubmission|(?:(?<=(?:drug|licen[sc]e) )|marketing )application|label expansion)`,
  `<name>\\)? (?:is |remains )?(?:currently )?under (?:\\S+ ){0,2}review`,
]);

/** Weaker than an application's cue, since a date may be "for" a trial or a company. */
const DATE_CUE = /(?:PDUFA|action|goal|target)\W* date(?:(?: \S+){1,5} 20\d\d,?)? for <name>/i;

const DEFINITION_CUE = compileCues([
  '<name>(?:,| is) (?:(?:\\S+ ){1,2}investigational|(?:our|its) (?:\\S+ ){1,3}candidate)',
  '(?:^\\W*|\\b(?:for|of|that) )<name> (?:for the treatment of|in combination with|plus)',
  '(?:brand|trade|proprietary) name,? "?<name>',
]);

const USAGE_CUE = compileCues([
  DATE_CUE.source,
  `\\b${anyOf(`sales, launch, commerciali[sz]ation, use, dos(?:es?|ing), efficacy, safety,
    formulation, adoption, availability, trials?, stud(?:y|ies)`)} of ${MODIFIERS}<name>`,
  `\\b${anyOf(`launch(?:ing)?, commerciali[sz](?:e|ing), to market, evaluating, treated with,
    FDA approved, called, candidate,?`)} ${MODIFIERS}<name>`,
  `<name> ${anyOf(`cream, foam, gel, ointment, injection, tablets?, capsules?, nasal spray,
    inhalation, ophthalmic, [ECSX]R, \\w+-release, oral, label, for the treatment, monotherapy, (?:net )?(?:product )?(?:sales|revenues?), prescri\\w+, launch,
    is (?:indicated|approved|being developed), (?:would|will|could) (?:be|become|represent) the first,
    has an? (?:FDA )?(?:PDUFA|Prescription Drug User)`)}\\b`,
  '<name> (?:[A-Z]{2,4} )?(?:PDUFA|Prescription Drug User)',
  '[®™] \\(<name>',
  '<name> [a-z]+(?:vec|cel)\\b',
]);

/** The word names a trial, a disease, a technology, a company or a person. */
const OTHER_CUE = compileCues([
  '<name>\\)? (?:Phase \\S+ |pivotal |clinical )*(?:trial|stud[yi])',
  'Phase [\\dI]\\S* <name>',
  "<name>(?:'s)? (?:disease|syndrome|vaccine|virus|infection|patient|indication)",
  '<name> (?:platform|technology|(?:drug )?delivery)',
  `<name>,? ${anyOf(`Inc\\b, Ltd, LLC, plc, Corp, Lab(?:s|orator), Pharma(?!co), Therapeutics,
    Bio(?!logic), \\([a-z ]+: , s\\w+holder, (?:has |today |also )?(?:announce|(?:re)?submitted (?:an?|the|its) ),
    M\\.D, Ph\\.D, Chief, President`)}`,
  '(?:\\bDr\\.|\\bsaid|partner,?|(?:agreement|collaboration|partnership) with) (?:\\w+ (?:\\w\\. )?)?<name>',
]);

/** A division has sales and launches too, so this outweighs any number of usage cues. */
const COMPANY_CUE = /<name> (?:Pharmaceutical|Therapeutics|expects|anticipates|believes|intends)/;

/** "The Lumiqor® lamp" is no medicine. */
const AFTER_DETERMINER = /\b(?:the|our|its|proprietary) <name>/i;
/** "X's NDA" may be a medicine's or a company's, unless X is in capitals. */
const POSSESSIVE = /^[a-z](?: and(?: [A-Z]\w+){1,2})?'/;

function compileCues(cues: string[]): RegExp {
  return new RegExp(cues.join('|'), 'i');
}

function getContext(text: string, { start, end }: Span): string {
  const before = text.slice(Math.max(0, start - CONTEXT_LENGTH), start);
  const after = text.slice(end, end + CONTEXT_LENGTH);
  return `${before}<name>${after.replace(/^(?: [A-Z]{2,3})?[®™]+/, '')}`;
}

/** Whether the name at `span` is the subject of an application: "the NDA for X", "the X NDA". */
export function isApplicationSubject(text: string, span: Span): boolean {
  return APPLICATION_CUE.test(getContext(text, span));
}

/** Classifies a word by its spelling and by how the whole of `text` uses it. */
export function createWordClassifier(text: string, filer: string): (word: string) => WordClass {
  const getOccurrences = once(() => indexOccurrences(text));
  const filerWords = foldText(filer).split(' ');
  return memoize((word: string) => {
    const key = word.toLowerCase();
    const shape = filerWords.includes(key) ? null : getNameShape(word);
    return shape ? classifyWord(text, shape, getOccurrences().get(key) ?? []) : 'other';
  });
}

function indexOccurrences(text: string): Map<string, Span[]> {
  const spansByWord = new Map<string, Span[]>();
  for (const { 0: word, index } of text.matchAll(WORD)) {
    const key = word.toLowerCase();
    const spans = spansByWord.get(key) ?? [];
    if (spans.length === MAX_OCCURRENCE_COUNT) continue;
    spans.push({ start: index, end: index + word.length });
    spansByWord.set(key, spans);
  }
  return spansByWord;
}

/** The more common the spelling, the more evidence a name needs. */
function classifyWord(text: string, { type, spelling }: NameShape, spans: Span[]): WordClass {
  if (spelling === 'evident' && type === 'ingredient') return type;
  const isLowerCase = ({ start, end }: Span): boolean => !/[A-Z]/.test(text.slice(start, end));
  if (spelling === 'common' && spans.some(isLowerCase)) return 'other';

  // An excerpt may end within a word.
  const uses = spans.filter((span) => span.end < text.length);
  const hasCue = (cue: RegExp) => (span: Span) => cue.test(getContext(text, span));
  const otherUses = uses.filter(hasCue(OTHER_CUE));
  const isPossessive = (span: Span): boolean => POSSESSIVE.test(text.slice(span.end - 1));
  const medicineUses = uses.filter((span) => !otherUses.includes(span) && !isPossessive(span));
  const definitions = medicineUses.filter((span) => isDefinition(text, span));
  const isSubject = medicineUses.some(hasCue(APPLICATION_CUE));
  if (spelling === 'common' || (spelling === 'coined' && type === 'code' && spans.length === 1)) {
    return definitions.length > 0 && (isSubject || uses.some(hasCue(DATE_CUE))) ? type : 'other';
  }
  const cueCount = union(definitions, medicineUses.filter(hasCue(USAGE_CUE))).length;
  if (isSubject) return type;
  const isDoubtful = definitions.length === 0 && uses.some(hasCue(COMPANY_CUE));
  if (cueCount > otherUses.length) return isDoubtful ? 'unknown' : type;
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
