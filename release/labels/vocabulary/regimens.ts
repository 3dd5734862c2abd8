import type { Term } from './term';

const EITHER_REGIMEN = 'Alone or in combination';

const EITHER_REGIMEN_TERM: Term = {
  label: EITHER_REGIMEN,
  synonyms: [
    'alone, or in combination',
    'monotherapy or in combination',
    'monotherapy or in conjunction',
    'single agent or in combination',
  ],
};

export const REGIMEN_TERMS: Term[] = [
  { label: 'Monotherapy', synonyms: ['mono-therapy', 'single agent'] },
  {
    label: 'alone',
    meaning: 'Monotherapy',
    requiredContext: '(?<=(?:or|used|given|indicated|,) alone)',
  },
  EITHER_REGIMEN_TERM,
  {
    label: 'In combination',
    synonyms: [
      'as combination therapy',
      'in combination therapy',
      'combination regimen',
      'treatment regimen with',
      'co-administered',
      'coadministered',
      'concomitantly',
    ],
  },
  {
    label: 'Add-on',
    synonyms: ['adjunct', 'adjunctive', 'adjunctively', 'adjuvant'],
    requiredContext: '(?<!with adjunctive)',
  },
  {
    label: 'in addition',
    meaning: 'Add-on',
    requiredContext: ' to\\b(?! (?:the above|these|this))',
  },
  {
    label: 'Adjunct to diet',
    synonyms: [
      'adjunctive therapy to diet',
      'adjunct therapy to diet',
      'adjunct to diet and exercise',
      'adjunct to a reduced-calorie diet',
      'adjunct to a low-fat diet',
      'adjunct in a regimen of weight reduction',
      'in combination with diet',
      'in addition to diet',
      'in combination with a reduced-calorie diet',
    ],
  },
];
