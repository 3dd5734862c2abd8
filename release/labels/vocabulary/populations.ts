import type { Term } from './term';

/** Populations that are not defined by age. */
export const POPULATION_TERMS: Term[] = [
  { label: 'Postmenopausal', synonyms: ['post-menopausal'] },
  { label: 'Premenopausal', synonyms: ['pre-menopausal'] },
  { label: 'Postmenopausal women', synonyms: ['post-menopausal women'] },
  { label: 'Premenopausal women', synonyms: ['pre-menopausal women'] },
  { label: 'Menopausal women' },
  { label: 'Women', synonyms: ['woman'] },
  { label: 'Men' },
  { label: 'Pregnant women', synonyms: ['pregnant individuals'] },
  { label: 'pregnancy', meaning: 'In pregnancy', requiredContext: '(?<=\\bin pregnancy)' },
];
