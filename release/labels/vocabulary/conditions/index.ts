import type { ConditionTerm } from './condition-term';
import { BACTERIAL_INFECTION_TERMS } from './bacterial-infections';
import { BLOOD_CANCER_TERMS } from './blood-cancers';
import { BLOOD_DISORDER_TERMS } from './blood-disorders';
import { CARDIOVASCULAR_TERMS } from './cardiovascular';
import { DIGESTIVE_TERMS } from './digestive';
import { EYE_TERMS } from './eye';
import { FUNGAL_AND_PARASITIC_INFECTION_TERMS } from './fungal-and-parasitic-infections';
import { IMMUNE_TERMS } from './immune';
import { INHERITED_METABOLIC_TERMS } from './inherited-metabolic';
import { KIDNEY_AND_URINARY_TERMS } from './kidney-and-urinary';
import { METABOLIC_AND_ENDOCRINE_TERMS } from './metabolic-and-endocrine';
import { MUSCULOSKELETAL_TERMS } from './musculoskeletal';
import { NEUROLOGICAL_TERMS } from './neurological';
import { PAIN_AND_POISONING_TERMS } from './pain-and-poisoning';
import { PROCEDURE_TERMS } from './procedures';
import { PSYCHIATRIC_AND_SLEEP_TERMS } from './psychiatric-and-sleep';
import { RARE_INHERITED_TERMS } from './rare-inherited';
import { REPRODUCTIVE_TERMS } from './reproductive';
import { RESPIRATORY_TERMS } from './respiratory';
import { SKIN_TERMS } from './skin';
import { SOLID_TUMOUR_TERMS } from './solid-tumours';
import { SYMPTOM_TERMS } from './symptoms';
import { VIRAL_INFECTION_TERMS } from './viral-infections';

/**
 * Conditions, and the uses that stand in for one (contraception, anaesthesia, imaging).
 *
 * The longest match wins, so a phrase that contains a term but means something else has an entry
 * of its own ("diabetes insipidus", "ocular hypertension"). An abbreviation is left out when it is
 * also a word (ALL, CAPS), a gene (DMD, PAH, VHL) or a second condition (UC, MCL, CAD).
 */
export const CONDITION_TERMS: ConditionTerm[] = [
  ...BACTERIAL_INFECTION_TERMS,
  ...BLOOD_CANCER_TERMS,
  ...BLOOD_DISORDER_TERMS,
  ...CARDIOVASCULAR_TERMS,
  ...DIGESTIVE_TERMS,
  ...EYE_TERMS,
  ...FUNGAL_AND_PARASITIC_INFECTION_TERMS,
  ...IMMUNE_TERMS,
  ...INHERITED_METABOLIC_TERMS,
  ...KIDNEY_AND_URINARY_TERMS,
  ...METABOLIC_AND_ENDOCRINE_TERMS,
  ...MUSCULOSKELETAL_TERMS,
  ...NEUROLOGICAL_TERMS,
  ...PAIN_AND_POISONING_TERMS,
  ...PROCEDURE_TERMS,
  ...PSYCHIATRIC_AND_SLEEP_TERMS,
  ...RARE_INHERITED_TERMS,
  ...REPRODUCTIVE_TERMS,
  ...RESPIRATORY_TERMS,
  ...SKIN_TERMS,
  ...SOLID_TUMOUR_TERMS,
  ...SYMPTOM_TERMS,
  ...VIRAL_INFECTION_TERMS,
];
