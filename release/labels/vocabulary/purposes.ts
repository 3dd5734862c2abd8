import { defineMeanings, defineTerm, type Term } from './term';

/** The usual purpose, which needs no badge. */
export const TREATMENT = 'Treatment';
/** A change that the medicine brings about. It keeps the purpose before it: "prophylaxis to reduce". */
const EFFECT = 'Effect';
/** These effects get a badge, because their object may be forestalled and not treated. */
const NAMED_EFFECTS = {
  Reduction: 'reduce, reduces, reducing, reduction, decrease, decreasing',
  'Frequency reduction': `reduce the frequency, reducing the frequency, reduction in the frequency,
    reduction of the frequency, decrease the frequency`,
  'Severity reduction': 'reduce the severity, reducing the severity, decrease the severity',
  Inhibition: 'inhibit, inhibiting, inhibition',
  Suppression: 'suppress, suppression',
  Mitigation: 'mitigate, mitigation',
  Delay: 'delay, delaying',
  'Slowing progression': `slow the progression, slow progression, slowing the progression,
    delay the progression, delay progression`,
};

/** A medicine of these classes does not treat the disease of its patients. */
export const NON_TREATING_CLASS_PATTERN =
  /\b(?:diagnostic|contrast|imaging)\s(?:agent|drug|medium|radiopharm)|\ba vaccine/;

export function isNamedEffect(purpose?: { label: string }): boolean {
  return !!purpose && purpose.label in NAMED_EFFECTS;
}

export function isEffect(purpose: { label: string }): boolean {
  return purpose.label === EFFECT || isNamedEffect(purpose);
}

export function isTreatment(purpose?: { label: string }): boolean {
  return !purpose || purpose.label === TREATMENT || isEffect(purpose);
}

export const PURPOSE_TERMS: Term[] = [
  // The medicine may only support the treatment that such patients receive.
  {
    label: 'management',
    meaning: TREATMENT,
    requiredContext: '(?! of [^.]{0,30}patients with [^.]{1,120} who are (?:receiving|undergoing))',
  },
  { label: 'management', meaning: 'Supportive care' },
  {
    label: 'symptomatic treatment',
    meaning: 'Supportive care',
    requiredContext: ' of [^.]{0,30}patients with [^.]{0,40}(?:tumou?r|cancer|carcinoma)',
  },
  { label: 'symptomatic treatment', meaning: TREATMENT },
  {
    label: 'reduction',
    synonyms: ['reduce', 'reducing', 'decrease'],
    meaning: 'Risk reduction',
    requiredContext:
      '(?: of| in)? (?:\\w+ ){0,2}(?:events|morbidity|mortality|death|hospitali|number of new|relapse|recurrence|exacerbations)',
  },
  defineTerm(
    TREATMENT,
    `treat, treating, manage, managing, relief, relieve, relieves, relieving, palliation,
     alleviation, alleviate, alleviating, amelioration, correction, correct, healing, eradication,
     eradicate, rescue treatment, cures, resolution, control, controlling,
     tide the patient over a critical period of the disease`,
  ),
  defineTerm(
    EFFECT,
    `lowering, improve, improving, improvement, slow, slowing, maintain, maintaining, provide,
     produce, production, facilitate, shorten, induction, maintenance, repair, close, closure,
     dissolution, enhance, increase, ameliorate, induce, inducing, stabilisation, prolongation,
     conversion, mobilisation, increasing`,
  ),
  defineTerm(
    'Prevention',
    `prophylaxis, chemoprophylaxis, thromboprophylaxis, prophylactic, prophylactically,
     prophylactic treatment, prophylactic management, preventive, preventive treatment,
     preventative treatment, prevent, prevents, preventing, protection, protect, avoid,
     delay the onset`,
  ),
  defineTerm(
    'Risk reduction',
    `reduce the risk, reduce risk, reduces the risk, reducing the risk, reducing risk,
     lower the risk, decrease the risk, reduction in the risk, reduction of the risk,
     reduction in risk, reduction of risk, reduce the combined risk, reduce the incidence,
     reducing the incidence, decrease the incidence, reduction in the incidence,
     reduction of the incidence, reduce the rate, decrease the rate, reduction in the occurrence,
     reduce recurrence, reduce the recurrence, decrease the recurrence,
     decrease the incidence and duration, decreasing the risk, decreases the risk,
     lowering the risk, decreasing the incidence, minimise the risk`,
  ),
  {
    label: 'the risk',
    meaning: 'Risk reduction',
    requiredContext: '(?<=reduce[^.]{1,80} and the risk)',
  },
  // After an adjective: "acute and preventive treatment".
  ...defineMeanings({
    'Treatment and prevention': 'and prophylactic treatment, and preventive treatment',
    'Treatment or prevention': 'or prophylactic treatment, or preventive treatment',
  }),
  { label: 'abort', meaning: TREATMENT, requiredContext: ' (?:and|or) prevent' },
  { label: 'lower', meaning: EFFECT, requiredContext: '(?<=to lower)' },
  { label: 'enhancing', meaning: EFFECT, requiredContext: '(?<=(?:in|for) enhancing)' },
  ...defineMeanings(NAMED_EFFECTS),
  { label: 'Radical cure' },
  { label: 'Prevention and reversal' },
  defineTerm('Reduction of transmission', 'reduce transmission, reduce the transmission'),
  // These presuppose the diagnosis.
  { label: 'Localisation' },
  { label: 'Staging' },
  defineTerm('Immunisation', 'vaccination, revaccination'),
  // "A confirmed diagnosis of X" is what the patients have.
  {
    ...defineTerm(
      'Diagnosis',
      `diagnose, diagnosing, diagnostic, detection, detect, detecting, visualisation, visualise,
     evaluation, evaluate, evaluating, assessment, assess, screening, testing, identification,
     identify, imaging`,
    ),
    requiredContext:
      '(?<!(?:confirmed|\\ba|established|existing) diagnosis)(?!(?<=diagnostic)(?:(?:,| and| or) therapeutic| testing substance)| substance)',
  },
];
