// Names that mean another use once the words that limit them are gone. Each is a condition's label.
import { isGeneral, isInfection, isNarrower } from './hierarchy';

/** Signs and symptoms. They have many causes, and are not themselves listed as one. */
export const SYMPTOM_NAMES =
  `Abdominal pain, Acute pain, Aggression, Agitation, Amenorrhoea, Anorexia, Apnoea, Belching,
  Bleeding, Blood loss, Bone pain, Breakthrough pain, Bronchospasm, Chorea, Chronic pain, Colic,
  Coma, Combativeness, Confusion, Constipation, Cough, Cramps, Cyanosis, Delusions, Diarrhoea,
  Dizziness, Drowsiness, Dyskinesia, Dysphagia, Dyspnoea, Dysuria, Erythema, Fatigue, Fever,
  Flushing, Hallucinations, Headache, Hostility, Hyperactivity, Hyperexcitability,
  Hyperpigmentation, Hypopigmentation, Inflammation, Irritability, Jaundice, Malaise,
  Muscle weakness, Nausea, Nausea and vomiting, Nocturia, Oedema, Pain, Paraesthesia,
  Polydipsia, Polyuria, Postoperative pain, Proteinuria, Pruritus, Rash, Restlessness, Rigidity,
  Soreness, Splenomegaly, Stiffness, Tachycardia, Tenesmus, Tics, Tremor, Vocal tics, Vomiting,
  Wasting, Weakness`.split(/,\s+/);

/** Infections, cancers and names of several words that are broad all the same. */
export const SYNDROME_NAMES =
  `Abdominal cramps, Abdominal distension, Abscess, Acute kidney injury, Acute leukaemia,
  Adrenal hyperplasia, Airway obstruction, Allergic reactions, Back pain, Bacteraemia,
  Bacteriuria, Behavioural problems, Bladder pain, Bone loss, Bone metastases, Brain metastases,
  Brain tumours, Candidiasis, Cardiac arrest, Cardiac arrhythmia, Cardiovascular disease,
  Chest pain, Chronic liver disease, Chronic lung disease, Coagulation disorders,
  Cognitive impairment, Congenital heart disease, Corneal injury, Corneal ulcer,
  Diagnostic imaging, Dry mouth, Electrolyte imbalance, Endocarditis, Enterocutaneous fistulas,
  Excessive daytime sleepiness, Excessive sleepiness, Fluid overload, Gastrointestinal bleeding,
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
  Spinal cord injury, Steroid-responsive inflammation, Urinary incontinence,
  Urinary obstruction, Urinary retention, Uterine bleeding, Ventricular arrhythmia,
  Visual impairment, Vitamin deficiency, Weight management`.split(/,\s+/);

/** The diseases and uses whose name of one word may stand alone. Any other such name is broad. */
export const SPECIFIC_NAMES =
  `Abetalipoproteinaemia, Achalasia, Achondroplasia, Achromatopsia, Acne, Acromegaly, Adenomyosis,
  Adrenoleukodystrophy, Afibrinogenaemia, Agammaglobulinaemia, Agoraphobia, Alkaptonuria,
  Alpha-mannosidosis, Alpha-thalassaemia, Amblyopia, Anaphylaxis, Angina, Angiocardiography,
  Angiography, Aortography, Arteriography, Arthrography, Asbestosis, Asthma, Astigmatism,
  Ataxia-telangiectasia, Atherosclerosis, Beriberi, Berylliosis, Beta-thalassaemia, Blepharitis,
  Blepharoconjunctivitis, Blepharoptosis, Blepharospasm, Botulism, Bronchiectasis,
  Bronchiolitis, Bursitis, Calciphylaxis, Cardioplegia, Cataplexy, Cataract,
  Cellulite, Chalazion, Chilblains, Cholangiography, Cholangiopancreatography, Cholecystography,
  Chorioretinitis, Choroideraemia, Choroiditis, Cisternography, Citrullinaemia, Contraception,
  Croup, Cryptitis, Cryptorchidism, Cyclitis, Cycloplegia, Cystinosis, Cystinuria, Cystography,
  Cystourethrography, Dacryocystitis, Dacryoscintigraphy, Dandruff, Depression, Dermatographism,
  Dermatomyositis, Discography, Diverticulitis, Dysbetalipoproteinaemia, Dysfibrinogenaemia,
  Dyslipidaemia, Dysmenorrhoea, Dyspepsia, Dysthymia, Echocardiography, Eclampsia, Eczema,
  Emphysema, Endometriosis, Enuresis, Epicondylitis, Epilepsy, Episcleritis, Fibromyalgia,
  Frostbite, Galactosaemia, Gallstones, Gastroparesis, Gigantism, Gingivitis, Glaucoma, Gout,
  Haemangioblastoma, Haemochromatosis, Haemophilia, Haemorrhoids, Heartburn, Herniography,
  Hiccups, Hirsutism, Homocystinuria, Hypercholesterolaemia, Hyperkalaemia, Hyperlipidaemia,
  Hyperphenylalaninaemia, Hyperphosphataemia, Hyperprolactinaemia, Hypertension,
  Hyperthyroidism, Hypertriglyceridaemia, Hypochondroplasia, Hypofibrinogenaemia, Hypokalaemia,
  Hypomagnesaemia, Hypoparathyroidism, Hypophosphatasia, Hypothyroidism, Hysterosalpingography,
  Ichthyosis, Insomnia, Intertrigo, Iridocyclitis, Iritis, Keloids, Keratoconus,
  Lymphangioleiomyomatosis, Lymphography, Lymphoscintigraphy, Mammography, Meibomianitis,
  Melasma, Methaemoglobinaemia, Migraine, Mydriasis, Myelography, Myopia, Myxoedema, Narcolepsy,
  Nephrotomography, Oesophagitis, Oesophagography, Osteoarthritis, Osteomalacia, Osteopetrosis,
  Osteoporosis, Pancreatography, Panuveitis, Pellagra, Pemphigoid, Pemphigus, Periodontitis,
  Phenylketonuria, Pleurodesis, Polymyositis, Porphyria, Pouchitis, Pre-eclampsia,
  Premedication, Presbyopia, Prolactinoma, Prostatitis, Pseudogout, Pseudohypoparathyroidism,
  Psoriasis, Pterygium, Pyelography, Radiolabelling, Rosacea, Sarcoidosis, Schizophrenia,
  Sciatica, Scleritis, Scleroderma, Scurvy, Sedation, Sialography, Sinusitis, Sitosterolaemia,
  Sonohysterosalpingography, Strabismus, Stroke, Stye, Sunburn, Tendinitis, Tenosynovitis,
  Urethrography, Urography, Urticaria, Uveitis, Venography, Vitiligo, Warts`.split(/,\s+/);

const SYMPTOMS = new Set(SYMPTOM_NAMES);
const SYNDROMES = new Set(SYNDROME_NAMES);
const SPECIFIC = new Set(SPECIFIC_NAMES);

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
