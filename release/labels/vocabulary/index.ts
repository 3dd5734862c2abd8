import type { BadgeCategory } from '@/models/label/passage';
import { AGE_GROUP_TERMS } from '@/models/glance/vocabulary/age-groups';
import { CONDITION_TERMS } from './conditions';
import { NON_CONDITION_TERMS } from './conditions/non-conditions';
import { LINE_TERMS } from './lines';
import { NON_QUALIFIER_TERMS } from './non-qualifiers';
import { POPULATION_TERMS } from './populations';
import { PURPOSE_TERMS } from './purposes';
import type { QualifierTerm } from './qualifier-term';
import { REGIMEN_TERMS } from './regimens';
import { SEVERITY_TERMS, STAGE_TERMS } from './stages';

export interface VocabularyTerm extends QualifierTerm {
  /** Null for a phrase that only hides the shorter terms inside it. */
  category: BadgeCategory | null;
}

function assignCategory(category: BadgeCategory | null, terms: QualifierTerm[]): VocabularyTerm[] {
  return terms.map((term) => ({ ...term, category }));
}

/** Every term but the biomarkers, whose wordings have a grammar of their own. */
export const VOCABULARY: VocabularyTerm[] = [
  ...assignCategory('condition', CONDITION_TERMS),
  ...assignCategory('population', [...AGE_GROUP_TERMS, ...POPULATION_TERMS]),
  ...assignCategory('purpose', PURPOSE_TERMS),
  ...assignCategory('line', LINE_TERMS),
  ...assignCategory('stage', [...STAGE_TERMS, ...SEVERITY_TERMS]),
  ...assignCategory('regimen', REGIMEN_TERMS),
  ...assignCategory(null, [...NON_CONDITION_TERMS, ...NON_QUALIFIER_TERMS]),
];
