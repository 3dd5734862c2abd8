import { AGE_GROUP_TERMS } from './age-groups';
import { CONDITION_TERMS } from './conditions';
import type { ConditionTerm } from './conditions/condition-term';
import { NON_CONDITION_TERMS } from './conditions/non-conditions';
import * as connectives from './connectives';
import { LINE_TERMS, PREVIOUSLY_TREATED_TERM } from './lines';
import { NON_QUALIFIER_TERMS } from './non-qualifiers';
import { GENERIC_TERMS, MEASURE_TERMS, PERSON_TERMS } from './nouns';
import { POPULATION_TERMS } from './populations';
import { PURPOSE_TERMS } from './purposes';
import type { QualifierTerm } from './qualifier-term';
import { REGIMEN_TERMS } from './regimens';
import { SEVERITY_TERMS, STAGE_TERMS } from './stages';

const TERMS_BY_KIND = {
  condition: CONDITION_TERMS,
  age: AGE_GROUP_TERMS,
  population: POPULATION_TERMS,
  purpose: PURPOSE_TERMS,
  line: LINE_TERMS,
  history: [PREVIOUSLY_TREATED_TERM],
  stage: STAGE_TERMS,
  severity: SEVERITY_TERMS,
  regimen: REGIMEN_TERMS,
  person: PERSON_TERMS,
  generic: GENERIC_TERMS,
  measure: MEASURE_TERMS,
  conjunction: connectives.CONJUNCTION_TERMS,
  preposition: connectives.PREPOSITION_TERMS,
  clause: connectives.CLAUSE_TERMS,
  example: connectives.EXAMPLE_TERMS,
  setting: connectives.SETTING_TERMS,
  cause: connectives.CAUSE_TERMS,
  aside: connectives.ASIDE_TERMS,
  digression: connectives.DIGRESSION_TERMS,
  announcement: connectives.ANNOUNCEMENT_TERMS,
  filler: connectives.FILLER_TERMS,
  // These only hide the shorter terms inside them, and then count as any unknown word does.
  word: [...NON_CONDITION_TERMS, ...NON_QUALIFIER_TERMS],
};

export type TermKind = keyof typeof TERMS_BY_KIND;

export interface VocabularyTerm extends QualifierTerm, ConditionTerm {
  kind: TermKind;
}

/** Every term but the biomarkers, whose wordings have a grammar of their own. */
export const VOCABULARY: VocabularyTerm[] = Object.entries(TERMS_BY_KIND).flatMap(([kind, terms]) =>
  terms.map((term) => ({ ...term, kind: kind as TermKind })),
);
