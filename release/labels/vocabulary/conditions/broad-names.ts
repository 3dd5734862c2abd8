// Names that mean another use once the words that limit them are gone. Each is a condition's label.
import { isGeneral } from './hierarchy';

/** Signs and symptoms. They have many causes, and are not themselves listed as one. */
export const SYMPTOM_NAMES =
  `Abdominal pain, Acute pain, Aggression, Agitation, Amenorrhoea, Anorexia,
  Apnoea, Bleeding, Blood loss, Bone pain, Breakthrough pain, Chorea, Chronic pain, Coma,
  Constipation, Cough, Diarrhoea, Dizziness, Dyskinesia, Dysphagia, Dyspnoea, Dysuria, Erythema, Fatigue,
  Fever, Flushing, Hallucinations, Headache, Hyperactivity, Hyperpigmentation, Hypopigmentation,
  Inflammation, Irritability, Jaundice, Muscle weakness, Nausea, Nausea and vomiting, Nocturia, Oedema, Pain,
  Polydipsia, Polyuria, Proteinuria, Pruritus, Rash, Restlessness, Splenomegaly, Tachycardia, Tics,
  Tremor, Vomiting, Wasting`.split(/,\s+/);

/** Syndromes, sites of infection and uses whose bare name suggests their commonest form. */
export const SYNDROME_NAMES =
  `Abscess, Acidosis, Allergic reactions, Alopecia, Anaemia, Anaesthesia, Angioedema, Arthritis,
     Blepharitis, Bone loss, Bradycardia, Cardiac arrhythmia, Cardiomyopathy,
     Cognitive impairment, Conjunctivitis, Contraception, Corneal ulcer, Dementia, Depression,
     Dermatitis, Encephalitis, Endocarditis, Enterocolitis, Fractures, Gastroenteritis,
     Growth failure, Heart failure, Hypercalcaemia, Hyperglycaemia, Hypertension, Hypoglycaemia,
     Hypotension, Intra-abdominal abscess, Keratitis, Keratoconjunctivitis, Malabsorption,
     Meningitis, Mild cognitive impairment, Obesity, Peritonitis, Pneumonia, Polyneuropathy,
     Psychosis, Pulmonary infection, Respiratory depression, Retinitis, Seizures, Sepsis,
     Septicaemia, Skin ulcers, Solid tumours, Thrombocytopenia, Thrombosis, Urinary obstruction,
     Vaginitis, Visual impairment, Neutropenia, Parkinsonism, Muscle spasm`.split(/,\s+/);

const SYMPTOMS = new Set(SYMPTOM_NAMES);
const SYNDROMES = new Set(SYNDROME_NAMES);

/** The bare name of an infection already suggests these causes. */
export const BACTERIA_PATTERN =
  /cocc(?!al men|us neo)|bacter|bacill|coli\b|aureus|pneumoniae|influenzae|pyogenes|aeruginosa|Klebsiella|Proteus|viridans|epidermidis|MRSA|susceptible (?:strains|isolates|(?:micro)?organisms)/i;

export function isSymptom(condition = ''): boolean {
  return SYMPTOMS.has(condition);
}

export function isBroad(condition: string): boolean {
  return (
    isSymptom(condition) ||
    SYNDROMES.has(condition) ||
    condition.endsWith(' infections') ||
    isGeneral(condition)
  );
}
