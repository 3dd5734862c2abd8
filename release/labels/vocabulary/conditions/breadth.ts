// Names that mean another use once the words that limit them are gone. Each is a condition's label.
import { CONDITION_TERMS } from '.';
import { isInfection, isNarrower } from './hierarchy';

/** Signs and symptoms. They have many causes, and are not themselves listed as one. */
export const SYMPTOM_NAMES =
  `Abdominal pain, Acute pain, Aggression, Agitation, Amenorrhoea, Anorexia, Apnoea, Belching,
  Bleeding, Blood loss, Bone pain, Breakthrough pain, Bronchospasm, Chorea, Chronic pain, Colic,
  Coma, Combativeness, Confusion, Constipation, Cough, Cramps, Cyanosis, Delusions, Diarrhoea,
  Dizziness, Drowsiness, Dyskinesia, Dysphagia, Dyspnoea, Dysuria, Erythema, Fatigue, Fever,
  Flushing, Hallucinations, Headache, Hostility, Hyperactivity, Hyperexcitability,
  Hyperpigmentation, Hypopigmentation, Inflammation, Irritability, Jaundice, Malaise,
  Muscle weakness, Nausea, Nausea and vomiting, Nocturia, Oedema, Pain, Paraesthesia, Polydipsia,
  Polyuria, Postoperative pain, Proteinuria, Pruritus, Rash, Restlessness, Rigidity, Soreness,
  Splenomegaly, Stiffness, Tachycardia, Tenesmus, Tics, Tremor, Vocal tics, Vomiting, Wasting,
  Weakness`.split(/,\s+/);

/** Infections, cancers and names of several words that are broad all the same. */
export const SYNDROME_NAMES =
  `Abdominal cramps, Abdominal distension, Abscess, Acute kidney injury, Acute leukaemia,
  Adrenal hyperplasia, Airway obstruction, Allergic reactions, Back pain, Bacteraemia,
  Bacteriuria, Behavioural problems, Bladder pain, Bone loss, Bone metastases, Brain metastases,
  Brain tumours, Candidiasis, Cardiac arrest, Cardiac arrhythmia, Cardiovascular disease,
  Chest pain, Chronic liver disease, Chronic lung disease, Coagulation disorders,
  Cognitive impairment, Congenital heart disease, Corneal injury, Corneal ulcer,
  Diagnostic imaging, Dry mouth, Electrolyte imbalance, Endocarditis,
  Excessive daytime sleepiness, Excessive sleepiness, Gastrointestinal bleeding,
  Genital ulcer disease, Growth disturbance, Growth failure, Haematological malignancies,
  Haemolytic anaemia, Head injury, Hearing loss, Hepatic impairment, Interstitial lung disease,
  Intra-abdominal abscess, Joint pain, Kidney disease, Kidney failure,
  Left ventricular dysfunction, Leukaemia, Liver failure, Liver fibrosis, Liver injury,
  Lower respiratory tract disease, Lymphoma, Meningitis, Mild cognitive impairment,
  Muscle cramps, Muscle spasm, Neurological deficits, Nutritional deficiency, Ocular pain,
  Pelvic pain, Peripheral neuropathy, Peripheral thyrotoxicosis, Peritonitis, Pleural effusion,
  Pneumonia, Postoperative inflammation, Pulmonary hypertension, Pulmonary infection,
  Renal impairment, Respiratory depression, Respiratory failure, Sepsis, Septicaemia,
  Sexual dysfunction, Short stature, Skin necrosis, Skin ulcers, Solid tumours,
  Spinal cord injury, Steroid-responsive inflammation, Urinary incontinence, Urinary obstruction,
  Urinary retention, Uterine bleeding,
  Ventricular arrhythmia, Visual impairment, Vitamin deficiency, Weight management`.split(/,\s+/);

/** The diseases and uses whose name of one word may stand alone. Any other such name is broad. */
export const SPECIFIC_NAMES =
  `Achondroplasia, Acne, Acromegaly, Alkaptonuria, Alpha-mannosidosis, Alpha-thalassaemia,
  Anaphylaxis, Angina, Angiocardiography, Angiography, Aortography, Arteriography, Arthrography,
  Asthma, Atherosclerosis, Berylliosis, Beta-thalassaemia, Blepharospasm, Bronchospasm, Bursitis,
  Cataplexy, Cholangiography, Cholangiopancreatography, Chorioretinitis, Choroiditis,
  Cisternography, Contraception, Cryptitis, Cyclitis, Cycloplegia, Cystinosis, Cystinuria,
  Cystourethrography, Dandruff, Depression, Dermatographism, Dermatomyositis,
  Dysbetalipoproteinaemia, Dyslipidaemia, Dysmenorrhoea, Eczema, Emphysema, Endometriosis,
  Enuresis, Epicondylitis, Epilepsy, Fibromyalgia, Frostbite, Gingivitis, Glaucoma, Gout,
  Haemophilia, Haemorrhoids, Heartburn, Herniography, Hiccups, Homocystinuria,
  Hypercholesterolaemia, Hyperkalaemia, Hyperlipidaemia, Hypertension, Hyperthyroidism,
  Hypertriglyceridaemia, Hypoparathyroidism, Hypophosphatasia, Hypothyroidism,
  Hysterosalpingography, Insomnia, Iridocyclitis, Iritis, Keloids, Lymphangioleiomyomatosis,
  Melasma, Methaemoglobinaemia, Migraine, Mydriasis, Myelography, Myopia, Narcolepsy, Obesity,
  Oesophagitis, Osteoarthritis, Osteopetrosis, Osteoporosis, Pancreatography, Pemphigus,
  Periodontitis, Phenylketonuria, Polymyositis, Porphyria, Pouchitis, Premedication, Presbyopia,
  Prostatitis, Psoriasis, Radiolabelling, Rosacea, Sarcoidosis, Schizophrenia, Scurvy, Sedation,
  Sinusitis, Sitosterolaemia, Strabismus, Stroke, Tendinitis, Tenosynovitis, Urography,
  Urticaria, Uveitis, Venography, Vitiligo`.split(/,\s+/);

const SYMPTOMS = new Set(SYMPTOM_NAMES);
const SYNDROMES = new Set(SYNDROME_NAMES);
const SPECIFIC = new Set(SPECIFIC_NAMES);
const GENERAL = selectLabels('isGeneral');
const SETTING_ONLY = selectLabels('isSettingOnly');

function selectLabels(flag: 'isGeneral' | 'isSettingOnly'): Set<string> {
  return new Set(CONDITION_TERMS.filter((term) => term[flag]).map(({ label }) => label));
}

export function isGeneral(condition: string): boolean {
  return GENERAL.has(condition);
}

export function isSettingOnly(condition: string): boolean {
  return SETTING_ONLY.has(condition);
}

/** The bare name of an infection already suggests these causes. */
const BACTERIA_PATTERN =
  /cocc(?!al men|us neo)|(?<!myco)bacter(?!a?emia|iuria)|(?<!tubercle\s)bacill|coli\b|aureus|pneumoniae|influenzae|pyogenes|aeruginosa|Klebsiella|Proteus|viridans|epidermidis|MRSA|Gram-|anaerob|susceptible (?:strains|isolates|(?:micro)?organisms)(?! of (?!the|designated|(?:micro)?organisms))/i;

const CAUSE_PATTERN = /caused|due\s|associat|candid|fung|vir[au]|occur|when\s|during/i;

/** True when `name` is the infection of a site, and `wording` gives it a bacterial cause or none. */
export function hasUsualCause(name: string, wording: string): boolean {
  const isOfSite = isInfection(name)
    ? name !== 'Bacterial infections'
    : name.endsWith('itis') && !isBroad(name);
  return isOfSite && (BACTERIA_PATTERN.test(wording) || !CAUSE_PATTERN.test(wording));
}

export function isSymptom(condition?: { label: string }): boolean {
  return !!condition && SYMPTOMS.has(condition.label);
}

export function isBroad(condition: string): boolean {
  if (SYMPTOMS.has(condition) || SYNDROMES.has(condition) || isGeneral(condition)) return true;
  if (/tomography|resonance imaging|^Ultra/.test(condition)) return true;
  if (condition.includes(' ')) return condition.endsWith(' infections');
  return !SPECIFIC.has(condition) && !isInfection(condition) && !isNarrower(condition, 'Cancer');
}
