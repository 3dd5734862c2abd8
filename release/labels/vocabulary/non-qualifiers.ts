import type { Term } from './term';

/** Phrases that contain a population, line, stage or regimen term without meaning it. */
export const NON_QUALIFIER_TERMS: Term[] = [
  { label: 'Adult height' },
  { label: 'Birth of an infant', synonyms: ['birth of the infant', 'delivery of the infant'] },
  { label: 'Paediatric use information' },
  {
    label: 'Pre- and postmenopausal',
    synonyms: ['pre- or postmenopausal', 'pre- and post-menopausal'],
  },
  {
    label: 'Treatment-naive or -experienced',
    synonyms: [
      'treatment-naive and -experienced',
      'treatment-naive and treatment-experienced',
      'treatment-naive or treatment-experienced',
    ],
  },
  {
    label: 'Previously untreated and previously treated',
    synonyms: ['previously treated and untreated'],
  },
  { label: 'Inhibitor treatment-naive' },
  { label: 'Refractory anaemia' },
  { label: 'Advanced illness' },
  { label: 'Product for maintenance treatment' },
  { label: 'Relapsed or progressed' },
  { label: 'No more than two prior', synonyms: ['no more than 2 prior'] },
  {
    label: 'Moderate to advanced',
    synonyms: [
      'moderate to high',
      'intermediate to high',
      'low to moderate',
      'low to intermediate',
    ],
  },
];
