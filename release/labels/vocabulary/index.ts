import { compilePattern } from '../text/patterns';
import { AGE_GROUP_TERMS, UNREAD_AGE_TERM } from './age-groups';
import { CONDITION_TERMS } from './conditions';
import { NON_CONDITION_TERMS } from './conditions/non-conditions';
import * as connectives from './connectives';
import { INTOLERANCE_TERM, LINE_TERMS, PREVIOUSLY_TREATED_TERM } from './lines';
import { MODIFIER_TERMS, RESTRICTOR_TERMS } from './modifiers';
import { NON_QUALIFIER_TERMS } from './non-qualifiers';
import * as nouns from './nouns';
import { POPULATION_TERMS } from './populations';
import { PURPOSE_TERMS } from './purposes';
import { REGIMEN_TERMS } from './regimens';
import { SEVERITY_TERMS, STAGE_TERMS } from './stages';
import type { Term } from './term';

const MEDICAL_TERMS = {
  condition: CONDITION_TERMS,
  age: [...AGE_GROUP_TERMS, UNREAD_AGE_TERM],
  population: POPULATION_TERMS,
  line: LINE_TERMS,
  stage: STAGE_TERMS,
  severity: SEVERITY_TERMS,
};

/** Each of these opens a phrase. Of two in a row, the kind that is listed first counts. */
const CONNECTIVE_TERMS = {
  digression: connectives.DIGRESSION_TERMS,
  history: [PREVIOUSLY_TREATED_TERM, INTOLERANCE_TERM],
  aside: connectives.ASIDE_TERMS,
  setting: connectives.SETTING_TERMS,
  association: connectives.ASSOCIATION_TERMS,
  cause: connectives.CAUSE_TERMS,
  example: connectives.EXAMPLE_TERMS,
  preposition: connectives.PREPOSITION_TERMS,
  clause: connectives.CLAUSE_TERMS,
};
export const CONNECTIVE_KINDS = Object.keys(CONNECTIVE_TERMS);
const CONNECTIVE_KIND_SET = new Set(CONNECTIVE_KINDS);

export function isConnective({ kind }: { kind: string }): boolean {
  return CONNECTIVE_KIND_SET.has(kind);
}

// Of two terms with one wording, the first whose context fits is taken.
const TERMS_BY_KIND = {
  ...MEDICAL_TERMS,
  ...CONNECTIVE_TERMS,
  regimen: REGIMEN_TERMS,
  purpose: PURPOSE_TERMS,
  person: nouns.PERSON_TERMS,
  instance: nouns.INSTANCE_TERMS,
  symptom: nouns.SYMPTOM_NOUN_TERMS,
  disease: nouns.DISEASE_TERMS,
  therapy: nouns.THERAPY_TERMS,
  measure: nouns.MEASURE_TERMS,
  modifier: [...MODIFIER_TERMS, ...NON_QUALIFIER_TERMS],
  restrictor: RESTRICTOR_TERMS,
  conjunction: connectives.CONJUNCTION_TERMS,
  announcement: connectives.ANNOUNCEMENT_TERMS,
  filler: connectives.FILLER_TERMS,
  // These only hide the shorter terms inside them, and then count as any unknown word does.
  unknown: NON_CONDITION_TERMS,
};

export type TermKind = keyof typeof TERMS_BY_KIND;

export interface VocabularyTerm extends Term {
  kind: TermKind;
  isMedical: boolean;
  contextPattern: RegExp | null;
}

/** Every term but the biomarkers, whose wordings have a grammar of their own. */
export const VOCABULARY: VocabularyTerm[] = Object.entries(TERMS_BY_KIND).flatMap(([kind, terms]) =>
  // One shape for all terms keeps their lookup fast.
  terms.map(({ label, synonyms, abbreviations, meaning, requiredContext }: Term) => ({
    label,
    synonyms,
    abbreviations,
    meaning,
    contextPattern: requiredContext ? compilePattern(requiredContext, 'iy') : null,
    kind: kind as TermKind,
    isMedical: kind in MEDICAL_TERMS,
  })),
);
