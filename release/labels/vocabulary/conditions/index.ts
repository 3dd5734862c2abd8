import type { ConditionTerm } from './condition-term';
import { AESTHETIC_TERMS } from './aesthetic';
import { ALLERGY_TERMS } from './allergies';
import { ANAESTHESIA_TERMS } from './anaesthesia';
import { ARRHYTHMIA_TERMS } from './arrhythmias';
import { BACTERIAL_INFECTION_TERMS } from './bacterial-infections';
import { BLEEDING_AND_CLOTTING_DISORDER_TERMS } from './bleeding-and-clotting-disorders';
import { BLOOD_CANCER_TERMS } from './blood-cancers';
import { BLOOD_DISORDER_TERMS } from './blood-disorders';
import { BONE_TERMS } from './bone';
import { BOWEL_TERMS } from './bowel';
import { BREAST_AND_GYNAECOLOGICAL_CANCER_TERMS } from './breast-and-gynaecological-cancers';
import { DIAGNOSTIC_TEST_TERMS } from './diagnostic-tests';
import { DIGESTIVE_CANCER_TERMS } from './digestive-cancers';
import { EAR_NOSE_AND_THROAT_TERMS } from './ear-nose-and-throat';
import { ENDOCRINE_TERMS } from './endocrine';
import { ENDOCRINE_TUMOUR_TERMS } from './endocrine-tumours';
import { EPILEPSY_TERMS } from './epilepsy';
import { EYE_TERMS } from './eye';
import { FEMALE_REPRODUCTIVE_TERMS } from './female-reproductive';
import { FLUIDS_AND_ELECTROLYTE_TERMS } from './fluids-and-electrolytes';
import { FUNGAL_INFECTION_TERMS } from './fungal-infections';
import { GENITOURINARY_INFECTION_TERMS } from './genitourinary-infections';
import { HAIR_AND_PIGMENT_TERMS } from './hair-and-pigment';
import { HEART_TERMS } from './heart';
import { IMAGING_TERMS } from './imaging';
import { IMMUNE_TERMS } from './immune';
import { IMMUNODEFICIENCY_TERMS } from './immunodeficiencies';
import { INFECTIONS_BY_SITE_TERMS } from './infections-by-site';
import { INHERITED_METABOLIC_TERMS } from './inherited-metabolic';
import { JOINTS_AND_MUSCLE_TERMS } from './joints-and-muscles';
import { KIDNEY_TERMS } from './kidney';
import { LEUKAEMIA_TERMS } from './leukaemias';
import { LIVER_AND_BILIARY_TERMS } from './liver-and-biliary';
import { LYMPHOMA_TERMS } from './lymphomas';
import { LYSOSOMAL_STORAGE_DISORDER_TERMS } from './lysosomal-storage-disorders';
import { MALE_REPRODUCTIVE_TERMS } from './male-reproductive';
import { METABOLIC_TERMS } from './metabolic';
import { MOUTH_AND_TEETH_TERMS } from './mouth-and-teeth';
import { MOVEMENT_DISORDER_TERMS } from './movement-disorders';
import { MYCOBACTERIAL_INFECTION_TERMS } from './mycobacterial-infections';
import { NERVOUS_SYSTEM_TUMOUR_TERMS } from './nervous-system-tumours';
import { NEUROLOGICAL_TERMS } from './neurological';
import { NEUROMUSCULAR_TERMS } from './neuromuscular';
import { NUTRITION_TERMS } from './nutrition';
import { PAIN_TERMS } from './pain';
import { PARASITIC_INFECTION_TERMS } from './parasitic-infections';
import { POISONING_TERMS } from './poisoning';
import { PREGNANCY_AND_BIRTH_TERMS } from './pregnancy-and-birth';
import { PROCEDURE_TERMS } from './procedures';
import { PSYCHIATRIC_TERMS } from './psychiatric';
import { RARE_INHERITED_TERMS } from './rare-inherited';
import { RESPIRATORY_TERMS } from './respiratory';
import { RESPIRATORY_INFECTION_TERMS } from './respiratory-infections';
import { RETINA_AND_OPTIC_NERVE_TERMS } from './retina-and-optic-nerve';
import { SARCOMA_TERMS } from './sarcomas';
import { SKIN_TERMS } from './skin';
import { SKIN_INFECTION_TERMS } from './skin-infections';
import { SLEEP_TERMS } from './sleep';
import { SOLID_TUMOUR_TERMS } from './solid-tumours';
import { SUBSTANCE_USE_TERMS } from './substance-use';
import { SURGERY_TERMS } from './surgery';
import { SYMPTOM_TERMS } from './symptoms';
import { THROMBOSIS_AND_STROKE_TERMS } from './thrombosis-and-stroke';
import { TRANSPLANT_TERMS } from './transplants';
import { UPPER_DIGESTIVE_TERMS } from './upper-digestive';
import { URINARY_TERMS } from './urinary';
import { UROLOGICAL_CANCER_TERMS } from './urological-cancers';
import { VASCULAR_TERMS } from './vascular';
import { VIRAL_INFECTION_TERMS } from './viral-infections';
import { WOUNDS_AND_INJURY_TERMS } from './wounds-and-injuries';

export const TERMS_BY_SUBJECT: ConditionTerm[][] = [
  AESTHETIC_TERMS,
  ALLERGY_TERMS,
  ANAESTHESIA_TERMS,
  ARRHYTHMIA_TERMS,
  BACTERIAL_INFECTION_TERMS,
  BLEEDING_AND_CLOTTING_DISORDER_TERMS,
  BLOOD_CANCER_TERMS,
  BLOOD_DISORDER_TERMS,
  BONE_TERMS,
  BOWEL_TERMS,
  BREAST_AND_GYNAECOLOGICAL_CANCER_TERMS,
  DIAGNOSTIC_TEST_TERMS,
  DIGESTIVE_CANCER_TERMS,
  EAR_NOSE_AND_THROAT_TERMS,
  ENDOCRINE_TERMS,
  ENDOCRINE_TUMOUR_TERMS,
  EPILEPSY_TERMS,
  EYE_TERMS,
  FEMALE_REPRODUCTIVE_TERMS,
  FLUIDS_AND_ELECTROLYTE_TERMS,
  FUNGAL_INFECTION_TERMS,
  GENITOURINARY_INFECTION_TERMS,
  HAIR_AND_PIGMENT_TERMS,
  HEART_TERMS,
  IMAGING_TERMS,
  IMMUNE_TERMS,
  IMMUNODEFICIENCY_TERMS,
  INFECTIONS_BY_SITE_TERMS,
  INHERITED_METABOLIC_TERMS,
  JOINTS_AND_MUSCLE_TERMS,
  KIDNEY_TERMS,
  LEUKAEMIA_TERMS,
  LIVER_AND_BILIARY_TERMS,
  LYMPHOMA_TERMS,
  LYSOSOMAL_STORAGE_DISORDER_TERMS,
  MALE_REPRODUCTIVE_TERMS,
  METABOLIC_TERMS,
  MOUTH_AND_TEETH_TERMS,
  MOVEMENT_DISORDER_TERMS,
  MYCOBACTERIAL_INFECTION_TERMS,
  NERVOUS_SYSTEM_TUMOUR_TERMS,
  NEUROLOGICAL_TERMS,
  NEUROMUSCULAR_TERMS,
  NUTRITION_TERMS,
  PAIN_TERMS,
  PARASITIC_INFECTION_TERMS,
  POISONING_TERMS,
  PREGNANCY_AND_BIRTH_TERMS,
  PROCEDURE_TERMS,
  PSYCHIATRIC_TERMS,
  RARE_INHERITED_TERMS,
  RESPIRATORY_TERMS,
  RESPIRATORY_INFECTION_TERMS,
  RETINA_AND_OPTIC_NERVE_TERMS,
  SARCOMA_TERMS,
  SKIN_TERMS,
  SKIN_INFECTION_TERMS,
  SLEEP_TERMS,
  SOLID_TUMOUR_TERMS,
  SUBSTANCE_USE_TERMS,
  SURGERY_TERMS,
  SYMPTOM_TERMS,
  THROMBOSIS_AND_STROKE_TERMS,
  TRANSPLANT_TERMS,
  UPPER_DIGESTIVE_TERMS,
  URINARY_TERMS,
  UROLOGICAL_CANCER_TERMS,
  VASCULAR_TERMS,
  VIRAL_INFECTION_TERMS,
  WOUNDS_AND_INJURY_TERMS,
];

/**
 * Conditions, and the uses that stand in for one (contraception, anaesthesia, imaging).
 *
 * The longest match wins, so a phrase that contains a term but means something else has an entry
 * of its own ("diabetes insipidus", "ocular hypertension"). An abbreviation is left out when it is
 * also a word (ALL, CAPS), a gene (DMD, PAH, VHL) or a second condition (UC, MCL, CAD).
 */
export const CONDITION_TERMS = TERMS_BY_SUBJECT.flat();
