import type { QualifierTerm } from './qualifier-term';

export const EITHER_REGIMEN_TERM: QualifierTerm = {
  label: 'Alone or in combination',
  synonyms: [
    'alone, or in combination',
    'monotherapy or in combination',
    'monotherapy or in conjunction',
    'single agent or in combination',
    'single agent or in established combination',
  ],
};

export const REGIMEN_TERMS: QualifierTerm[] = [
  { label: 'Monotherapy', synonyms: ['mono-therapy', 'single agent'] },
  {
    label: 'alone',
    meaning: 'Monotherapy',
    labelFollowedBy: '(?<=(?:or|used|given|indicated|,) alone)',
  },
  EITHER_REGIMEN_TERM,
  {
    label: 'In combination',
    synonyms: [
      'as combination therapy',
      'in combination therapy',
      'in established combination therapy',
      'combination regimen',
      'in conjunction',
      'co-administered',
      'coadministered',
      'concomitantly',
    ],
  },
  { label: 'Add-on', synonyms: ['adjunct', 'adjunctive'] },
  { label: 'in addition', meaning: 'Add-on', labelFollowedBy: ' to\\b' },
  {
    label: 'Adjunct to diet',
    synonyms: [
      'adjunctive therapy to diet',
      'adjunct to a reduced-calorie diet',
      'adjunct to a low-fat diet',
      'in combination with a reduced-calorie diet',
    ],
  },
];
