import { defineMeanings, defineTerm, type Term } from './term';

export const PERSON_TERMS: Term[] = [
  defineTerm(
    'patients',
    `individuals, persons, people, subjects, population, those, recipients, outpatients,
     inpatients, males, females, girls, boys, men and women, women and men, men or women,
     women or men, groups`,
  ),
];

/** Nouns that stand for the condition which they belong to: "attacks of gout", "gout attacks". */
export const INSTANCE_TERMS: Term[] = [
  { label: 'attacks' },
  { label: 'recurrence' },
  defineTerm(
    'episodes',
    `forms, cases, types, subtype, stages, phase, period, grades, frequency, rate,
     incidence, occurrence, onset, development, precipitation, number, evidence, appearance,
     formation, re-infection, reactivation, transmission, acquisition, virus, infestation, events,
     reactions, procedures, examinations, elevations, levels, diagnosis, techniques,
     behaviours, bouts, paroxysms, sites, foci`,
  ),
];

/** As instances, except that to prevent these is not to prevent the condition. */
export const SYMPTOM_NOUN_TERMS: Term[] = [
  { label: 'exacerbations' },
  { label: 'flares' },
  { label: 'relapse' },
  defineTerm(
    'symptoms',
    `signs, signs and symptoms, symptom complex, manifestations, crises, remission,
     progression, severity, duration, clinical response, physical function, structural damage,
     disease activity, lesions, papules, pustules, discomfort, obsessions, compulsions,
     obsessions and compulsions, nasal symptoms, nasal and non-nasal symptoms,
     cutaneous lesions, binge eating, degree`,
  ),
];

/** The instances and symptoms that a badge quotes after a name: `Migraine attacks`. */
export const EVENTS = ['attacks', 'recurrence', 'exacerbations', 'flares', 'relapse'];

/** Nouns for an illness that they do not name. */
export const DISEASE_TERMS: Term[] = [
  defineTerm(
    'disease',
    'disorders, conditions, states, syndromes, tumours, neoplasms, illness, renal diseases',
  ),
];

/** Nouns for the medicine or its use, which say nothing of what it is for. */
export const THERAPY_TERMS: Term[] = [
  defineTerm(
    'therapy',
    `use, be used, administration, application, injection, infusion, regimen, agent, medication,
     aid, part, component, option, alternative, enzyme replacement,
     supplement, supplementation, indications, situations, settings, programme, chemotherapy,
     antidote, analgesic, anticonvulsant, bronchodilator, disease-modifying, initiation, course,
     standard of care, weeks, diet, physical activity, method, initial therapy, oral administration,
     inotropic support, conjunction, to be used, testosterone replacement,
     androgen replacement, stimulant, expectorant, antitussive, decongestant, antiemetic,
     antispasmodic, laxative, mucolytic`,
  ),
  defineTerm('replacement', 'replacement therapy, substitution'),
];

/**
 * What a medicine changes when it treats the condition of the key, or a narrower one. "To improve
 * glycaemic control in type 2 diabetes" therefore treats the diabetes.
 */
const MEASURES = {
  'Diabetes mellitus': 'glycaemic control, blood glucose, blood sugar',
  Dyslipidaemia:
    'cholesterol, LDL-C, total-C, triglycerides, TG, lipid levels, low-density lipoprotein',
  'Weight management': 'excess body weight, weight reduction, weight loss',
  'Chronic obstructive pulmonary disease': 'airflow obstruction',
  Hypertension: 'blood pressure, arterial pressure',
  Hyperphenylalaninaemia: 'phenylalanine, blood phenylalanine, Phe',
  Neutropenia: 'neutrophil counts',
  Anaemia: 'haemoglobin concentration, haemoglobin levels',
  Periodontitis: 'pocket depth',
  'Alcohol dependence': 'abstinence from alcohol, alcohol consumption',
  'Metabolic acidosis': 'plasma pH',
  'Excessive sleepiness': 'wakefulness, alertness',
  'Pulmonary hypertension':
    'exercise ability, exercise capacity, walk distance, clinical worsening, clinical deterioration',
  Osteoporosis: 'bone mass, bone density, bone mineral density',
  Achondroplasia: 'linear growth, growth velocity',
  'Kidney disease':
    'kidney function, renal function, kidney function decline, decline in eGFR, eGFR decline',
  'Interstitial lung disease': 'pulmonary function, lung function',
  'Dry eye disease': 'tear production, tear secretion',
  Angina: 'exercise tolerance, exercise time',
};

export const MEASURE_TERMS: Term[] = [
  {
    ...defineTerm('blood pressure', 'mean arterial blood pressure, mean arterial pressure'),
    meaning: 'Hypotension',
    requiredContext: '(?<=(?:increas|rais)\\w+ (?:\\w+ ){1,3}pressure)',
  },
  ...defineMeanings(MEASURES),
];
