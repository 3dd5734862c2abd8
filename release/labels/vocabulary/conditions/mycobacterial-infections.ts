import type { ConditionTerm } from './condition-term';

export const MYCOBACTERIAL_INFECTION_TERMS: ConditionTerm[] = [
  { label: 'Erythema nodosum leprosum', abbreviations: ['ENL'] },
  { label: 'Mycobacterial infections', parents: ['Bacterial infections'] },
  { label: 'Leprosy', parents: ['Mycobacterial infections'], synonyms: ["Hansen's disease"] },
  { label: 'Multibacillary leprosy', parents: ['Leprosy'] },
  { label: 'Paucibacillary leprosy', parents: ['Leprosy'] },
  {
    label: 'Non-tuberculous mycobacterial infection',
    parents: ['Mycobacterial infections'],
    synonyms: [
      'non-tuberculous mycobacterial lung infection',
      'nontuberculous mycobacterial infection',
      'nontuberculous mycobacterial disease',
      'atypical mycobacterial infection',
    ],
  },
  { label: 'Buruli ulcer', parents: ['Non-tuberculous mycobacterial infection'] },
  {
    label: 'Mycobacterium avium complex',
    parents: ['Non-tuberculous mycobacterial infection'],
    synonyms: [
      'Mycobacterium avium complex disease',
      'Mycobacterium avium complex infection',
      'Mycobacterium avium-intracellulare',
      'MAC disease',
      'MAC infection',
    ],
  },
  {
    label: 'Mycobacterium avium complex lung disease',
    parents: ['Mycobacterium avium complex'],
    synonyms: ['MAC lung disease'],
  },
  {
    label: 'Tuberculosis',
    parents: ['Mycobacterial infections'],
    synonyms: ['Mycobacterium tuberculosis infection', 'tuberculous infection'],
    abbreviations: ['TB'],
  },
  {
    label: 'Extrapulmonary tuberculosis',
    parents: ['Tuberculosis'],
    synonyms: ['extra-pulmonary tuberculosis'],
  },
  {
    label: 'Latent tuberculosis',
    parents: ['Tuberculosis'],
    synonyms: ['latent tuberculosis infection', 'latent TB'],
    abbreviations: ['LTBI'],
  },
  { label: 'Miliary tuberculosis', parents: ['Tuberculosis'] },
  {
    label: 'Multidrug-resistant tuberculosis',
    parents: ['Tuberculosis'],
    synonyms: ['multi-drug resistant tuberculosis'],
    abbreviations: ['MDR-TB'],
  },
  {
    label: 'Extensively drug-resistant tuberculosis',
    parents: ['Multidrug-resistant tuberculosis'],
    abbreviations: ['XDR-TB'],
  },
  {
    label: 'Pulmonary tuberculosis',
    parents: ['Tuberculosis'],
    synonyms: ['pulmonary TB', 'tuberculosis of the lung'],
  },
  { label: 'Tuberculous meningitis', parents: ['Meningitis', 'Tuberculosis'] },
];
