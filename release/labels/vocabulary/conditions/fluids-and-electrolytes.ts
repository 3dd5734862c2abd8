import type { ConditionTerm } from './condition-term';

export const FLUIDS_AND_ELECTROLYTE_TERMS: ConditionTerm[] = [
  { label: 'Acidosis' },
  { label: 'Metabolic acidosis', parents: ['Acidosis'] },
  { label: 'Lactic acidosis', parents: ['Metabolic acidosis'] },
  { label: 'Respiratory acidosis', parents: ['Acidosis'] },
  { label: 'Alkalosis' },
  { label: 'Metabolic alkalosis', parents: ['Alkalosis'] },
  { label: 'Hypochloraemic alkalosis', parents: ['Metabolic alkalosis'] },
  { label: 'Dehydration' },
  {
    label: 'Electrolyte imbalance',
    synonyms: ['electrolyte disturbances', 'electrolyte abnormalities'],
  },
  {
    label: 'Electrolyte depletion',
    parents: ['Electrolyte imbalance'],
    synonyms: ['electrolyte loss', 'electrolyte deficits'],
  },
  {
    label: 'Fluid and calorie replacement',
    synonyms: ['source of water and calories', 'source of calories and water'],
  },
  {
    label: 'Fluid and electrolyte loss',
    synonyms: ['losses of fluid and electrolytes', 'loss of water and electrolytes'],
  },
  {
    label: 'Fluid and electrolyte replacement',
    synonyms: [
      'source of water and electrolytes',
      'source of water, electrolytes',
      'fluid and electrolyte requirements',
      'fluid and electrolyte replenishment',
      'replenishment of fluid and electrolytes',
      'source of electrolytes and water',
    ],
  },
  {
    label: 'Fluid, electrolyte and calorie replacement',
    parents: ['Fluid and electrolyte replacement', 'Fluid and calorie replacement'],
    synonyms: [
      'source of water, electrolytes and calories',
      'source of water, electrolytes, and calories',
      'source of electrolytes, calories and water',
      'source of electrolytes, calories, and water',
    ],
  },
  { label: 'Fluid loss', synonyms: ['extracellular fluid loss'] },
  { label: 'Fluid overload', synonyms: ['volume overload', 'hypervolaemia'] },
  {
    label: 'Fluid replacement',
    synonyms: ['rehydration', 'fluid replenishment', 'fluid resuscitation'],
  },
  { label: 'Fluid retention', synonyms: ['salt and fluid retention', 'water retention'] },
  { label: 'Hypercalcaemia' },
  {
    label: 'Hypercalcaemia of malignancy',
    parents: ['Hypercalcaemia'],
    synonyms: [
      'tumour-induced hypercalcaemia',
      'cancer-related hypercalcaemia',
      'malignancy-associated hypercalcaemia',
      'malignant hypercalcaemia',
    ],
  },
  { label: 'Hyperkalaemia' },
  { label: 'Hypermagnesaemia', synonyms: ['magnesium intoxication', 'magnesium toxicity'] },
  { label: 'Hypernatraemia' },
  // A serum level that is only measured is not elevated.
  {
    label: 'Hyperphosphataemia',
    synonyms: [
      'elevated serum phosphorus',
      'elevated serum phosphorous',
      'serum phosphorus',
      'serum phosphate',
    ],
    requiredContext: '(?<=emia|(?:elevat|reduc|lower|control)[^.]{0,60})',
  },
  { label: 'Hypocalcaemia' },
  { label: 'Hypochloraemia' },
  { label: 'Hypokalaemia' },
  { label: 'Hypomagnesaemia' },
  { label: 'Hyponatraemia' },
  { label: 'Hypophosphataemia' },
  {
    label: 'Hypovolaemia',
    synonyms: [
      'volume depletion',
      'volume deficiency',
      'blood volume deficit',
      'plasma volume deficit',
    ],
  },
  { label: 'Magnesium deficiency' },
  { label: 'Plasma volume expansion', synonyms: ['volume expansion', 'plasma volume replacement'] },
  {
    label: 'Potassium depletion',
    synonyms: ['potassium deficiency', 'potassium deficiency states', 'potassium loss'],
  },
  { label: 'Sodium depletion', synonyms: ['salt depletion', 'sodium deficiency'] },
  { label: 'Tetany' },
  { label: 'Hypocalcaemic tetany', parents: ['Tetany', 'Hypocalcaemia'] },
  { label: 'Sodium retention', synonyms: ['salt retention'] },
];
