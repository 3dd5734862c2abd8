import { defineMeanings, defineTerm, type Term } from './term';

/** The usual purpose, which needs no badge. */
const TREATMENT = 'Treatment';
/** A change that the medicine brings about. It keeps the purpose before it: "prophylaxis to reduce". */
export const EFFECT = 'Effect';

export function isTreatment(purpose?: { label: string }): boolean {
  return !purpose || purpose.label === TREATMENT || purpose.label === EFFECT;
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
    label: 'reduction',
    synonyms: ['reduce', 'reducing'],
    meaning: 'Risk reduction',
    requiredContext: '(?: of| in)? (?:\\w+ ){0,2}(?:events|morbidity|mortality|death|hospitali)',
  },
  defineTerm(
    TREATMENT,
    `treat, treating, manage, managing, relief, relieve, relieves, relieving, palliation,
     alleviation, alleviate, alleviating, amelioration, correction, correct, healing, eradication, eradicate,
     rescue treatment, cures, resolution, control, controlling`,
  ),
  defineTerm(
    EFFECT,
    `reduce, reduces, reducing, reduction, decrease, decreasing, lowering, improve, improving,
     improvement, slow, slowing, suppression, suppress, inhibiting, maintain, maintaining,
     provide, produce, production, facilitate, shorten, induction, maintenance, inhibition,
     mitigation, repair, close, closure, dissolution, delay, enhance, increase, ameliorate,
     induce, inducing, stabilisation, prolongation, conversion, mobilisation`,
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
    `reduce the risk, reduce risk, reduces the risk, reducing the risk, reducing risk, lower the risk,
     decrease the risk, reduction in the risk, reduction of the risk, reduction in risk,
     reduction of risk, reduce the combined risk, reduce the incidence, reducing the incidence,
     decrease the incidence, reduction in the incidence, reduction of the incidence, reduce the rate,
     decrease the rate, reduction in the occurrence, reduce recurrence, reduce the recurrence,
     decrease the recurrence, decrease the incidence and duration`,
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
  { label: 'lower', meaning: EFFECT, requiredContext: '(?<=to lower)' },
  { label: 'Radical cure' },
  defineTerm('Immunisation', 'vaccination, revaccination'),
  // "A confirmed diagnosis of X" is what the patients have.
  {
    ...defineTerm(
      'Diagnosis',
      `diagnose, diagnosing, diagnostic, detection, detect, detecting, visualisation, visualise,
     evaluation, evaluate, evaluating, assessment, assess, localisation, staging, screening, testing,
     identification, identify, imaging`,
    ),
    requiredContext:
      '(?<!(?:confirmed|\\ba|established|existing) diagnosis)(?!(?<=diagnostic)(?:(?:,| and| or) therapeutic| testing substance)| substance)',
  },
];
