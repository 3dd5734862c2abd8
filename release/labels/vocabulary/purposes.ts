import { defineMeanings, defineTerm, type Term } from './term';

/** The usual purpose, which needs no badge. */
const TREATMENT = 'Treatment';
/** Care that need not be aimed at the disease which the patients have. */
export const MANAGEMENT = 'Management';
const UNBADGED_PURPOSES = [TREATMENT, MANAGEMENT];
/** These effects get a badge, because their object may be forestalled and not treated. */
const NAMED_EFFECTS = {
  Reduction: `reduce, reduces, reducing, reduction, decrease, decreasing, lessen, diminish,
    diminishing, attenuate, minimise`,
  'Frequency reduction': `reduce the frequency, reducing the frequency, reduction in the frequency,
    reduction of the frequency, decrease the frequency`,
  'Severity reduction': 'reduce the severity, reducing the severity, decrease the severity',
  Inhibition: 'inhibit, inhibiting, inhibition',
  Suppression: 'suppress, suppression',
  Induction: 'induce, inducing, induction, produce, production, obtain, obtaining',
  Reversal: 'reversal, reverse, reversing',
  Mitigation: 'mitigate, mitigation',
  Delay: 'delay, delaying, prolong the time to',
  'Slowing progression': `slow the progression, slow progression, slowing the progression,
    delay the progression, delay progression`,
};

/** The purposes that names imply, unless the label gives another. */
export const PURPOSE_BY_NAME: Partial<Record<string, string>> = {
  Amnesia: 'Induction',
  'Controlled hypotension': 'Induction',
  Cycloplegia: 'Induction',
  Miosis: 'Induction',
  Mydriasis: 'Induction',
  'Post-exposure inhalational anthrax': 'Prevention',
};

export function isNamedEffect(purpose?: { label: string }): boolean {
  return !!purpose && purpose.label in NAMED_EFFECTS;
}

export function isTreatment(purpose?: { label: string }): boolean {
  return !purpose || UNBADGED_PURPOSES.includes(purpose.label) || isNamedEffect(purpose);
}

const INDUCED_STATE = ' (?:\\w+ ){0,2}(?:mydriasis|miosis|controlled hypotension)';
const PREVENTION = '(?:prophylaxis|prevention)';

export const PURPOSE_TERMS: Term[] = [
  { ...defineTerm('Maintenance', 'maintain, maintaining'), requiredContext: INDUCED_STATE },
  // Nothing prevents a disease that the patients were born with.
  { label: 'Prophylactic treatment', requiredContext: ' of (?:congenital|hereditary|inherited)' },
  // As a purpose, the recurrence holds for every member of a list.
  ...defineMeanings({
    'Recurrence reduction': `reduce the risk of recurrence, reduction in the risk of recurrence,
      reduction of the risk of recurrence, reducing the risk of recurrence, reduction in risk of recurrence,
      recurrence reduction, reduce recurrence, reduce the recurrence, decrease the recurrence`,
    'Prevention of recurrence':
      'prevention of recurrence, prevent recurrence, prevent the recurrence',
    'Prevention of relapse': 'prevention of relapse, prophylaxis of relapse, prevent relapse',
  }),
  {
    label: 'reduction',
    synonyms: ['reduce', 'reducing', 'decrease'],
    meaning: 'Risk reduction',
    requiredContext:
      '(?: of| in)? (?:\\w+ ){0,2}(?:events|morbidity|mortality|death|hospitali|number of new|relapse|recurrence|exacerbations)',
  },
  defineTerm(
    TREATMENT,
    `treat, treating, relief, relieve, relieves, relieving, palliation, alleviation, alleviate,
     alleviating, amelioration, correction, correct, correcting, abolish, healing, eradication,
     eradicate, rescue treatment, cures, resolution, control, controlling, lowering, improve,
     improving, improvement, slow, slowing, maintain, maintaining, provide, facilitate, abort,
     lysis, elimination, eliminate, eliminating, counteract, combat, restore, sustain,
     sustaining, promote, shorten, maintenance, repair, close, closure, dissolution, enhance,
     increase, ameliorate, stabilisation, prolongation, conversion, mobilisation, increasing,
     interrupt, terminate, termination, conversion to sinus rhythm, detoxification treatment,
     initiate treatment, raise, retreatment, extend life`,
  ),
  defineTerm(MANAGEMENT, 'manage, managing, symptomatic treatment, supportive treatment'),
  defineTerm(
    'Prevention',
    `prophylaxis, chemoprophylaxis, thromboprophylaxis, prophylactic, prophylactically,
     prophylactic treatment, prophylactic management, preventive, preventive treatment,
     preventative treatment, prevent, prevents, preventing, protection, protect, avoid`,
  ),
  defineTerm(
    'Risk reduction',
    `reduce the risk, reduce risk, reduces the risk, reducing the risk, reducing risk,
     lower the risk, decrease the risk, reduction in the risk, reduction of the risk,
     reduction in risk, reduction of risk, reduce the combined risk, reduce the incidence,
     reducing the incidence, decrease the incidence, reduction in the incidence,
     reduction of the incidence, reduce the rate, decrease the rate,
     reduction in the occurrence, decreasing the risk, decreases the risk, lowering the risk,
     decreasing the incidence, minimise the risk`,
  ),
  {
    label: 'the risk',
    meaning: 'Risk reduction',
    requiredContext: '(?<=reduce[^.]{1,80} and the risk|reduce:? [•-](?:[^]{1,900}[•-])? the risk)',
  },
  // After an adjective: "acute and preventive treatment".
  ...defineMeanings({
    'Treatment and prevention': 'and prophylactic treatment, and preventive treatment',
    'Treatment or prevention': 'or prophylactic treatment, or preventive treatment',
  }),
  {
    label: 'therapy',
    meaning: TREATMENT,
    requiredContext: `(?<=${PREVENTION} (?:and|or) therapy)|(?<=(?:for|in|the) therapy) (?:and|or) ${PREVENTION}`,
  },
  { label: 'lower', meaning: TREATMENT, requiredContext: '(?<=to lower)' },
  { label: 'enhancing', meaning: TREATMENT, requiredContext: '(?<=(?:in|for) enhancing)' },
  // "Induction" would read as the first phase of anaesthesia.
  {
    label: 'produce',
    synonyms: ['production'],
    meaning: TREATMENT,
    requiredContext: '[^.]{1,40}ana?esthesia',
  },
  ...defineMeanings(NAMED_EFFECTS),
  { label: 'Radical cure' },
  defineTerm('Maintenance of healing', 'maintain healing, maintaining healing'),
  defineTerm('Prevention or suppression', 'prophylactic or suppressive treatment'),
  defineTerm('Perioperative management', 'peri-operative management'),
  defineTerm('Delay of onset', 'delay the onset'),
  defineTerm('Reduction of transmission', 'reduce transmission, reduce the transmission'),
  // These presuppose the diagnosis.
  defineTerm('Localisation', 'localise, localising'),
  { label: 'Staging' },
  // Such a medicine does not treat the disease of its patients.
  { label: 'contrast agent', synonyms: ['contrast medium'], meaning: 'Diagnosis' },
  defineTerm('Immunisation', 'vaccination, revaccination'),
  // "A confirmed diagnosis of X" is what the patients have.
  {
    ...defineTerm(
      'Diagnosis',
      `establishing the diagnosis, diagnose, diagnosing, diagnostic, detection, detect,
     detecting, visualisation, visualise, evaluation, evaluate, evaluating, assessment, assess,
     screening, testing, identification, identify, imaging`,
    ),
    requiredContext:
      '(?<!, diagnostic|(?:confirmed|\\ba|established|existing) diagnosis)(?!(?<=diagnostic)(?:,| and| or) therapeutic)',
  },
];
