import { defineMeanings, defineTerm, type Term } from './term';

export const PERSON_TERMS: Term[] = [
  defineTerm(
    'patients',
    `individuals, persons, people, subjects, population, those, recipients, outpatients, inpatients,
     males, females, girls, boys, men and women, women and men, men or women, women or men`,
  ),
];

/** Nouns that leave open what the medicine is for: "relief of the symptoms of …". */
export const GENERIC_TERMS: Term[] = [
  defineTerm(
    'symptoms',
    `signs, signs and symptoms, manifestations, episodes, attacks, exacerbations, flares, relapses,
     recurrence, remission, progression, forms, cases, types, stages, phase, severity, frequency,
     duration, rate, incidence, occurrence, onset, clinical response, clinical remission,
     physical function,
     structural damage, disease activity, inflammatory lesions, papules, pustules, discomfort,
     development, precipitation, number, grades, symptom complex, subtype, volume, evidence, appearance, source, elevation, levels`,
  ),
  defineTerm('disease', 'disorders, conditions, tumours, illness'),
  defineTerm(
    'therapy',
    `use, administration, application, regimen, agent, aid, part, component, option, alternative,
     substitution therapy, replacement, supplement, indications, situations, programme,
     chemotherapy, antidote, be used`,
  ),
];

/**
 * What a medicine changes when it treats the condition of the key, or a narrower one. "To improve
 * glycaemic control in type 2 diabetes" therefore treats the diabetes.
 */
export const MEASURE_TERMS: Term[] = defineMeanings({
  'Diabetes mellitus': 'glycaemic control, blood glucose, blood sugar',
  Dyslipidaemia:
    'cholesterol, LDL-C, total-C, triglycerides, TG, lipid levels, low-density lipoprotein',
  'Weight management': 'excess body weight, weight reduction, weight loss',
  'Chronic obstructive pulmonary disease': 'airflow obstruction',
  Hypertension: 'blood pressure, arterial pressure',
  Phenylketonuria: 'phenylalanine, Phe',
  'Excessive daytime sleepiness': 'wakefulness, alertness',
  'Pulmonary hypertension': 'exercise ability, exercise capacity, clinical worsening',
  Osteoporosis: 'bone mass, bone density, bone mineral density',
  Achondroplasia: 'linear growth, growth velocity',
  'Kidney disease': 'kidney function, renal function',
  'Interstitial lung disease': 'pulmonary function, lung function',
  'Dry eye disease': 'tear production, tear secretion',
  Angina: 'exercise tolerance, exercise time',
});

/** Nouns after a condition that leave its meaning as it is: "influenza infection". */
export const CONDITION_NOUNS = `infection re-infection virus infestation genotype serogroup serotype
  group type syndrome lesion procedure examination reactivation transmission formation injury activity
  behavior behaviour crise major grade class event`.split(/\s+/);
