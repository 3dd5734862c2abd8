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

/** Partners that are no medicines, by their badge. */
const OTHER_PARTNERS = {
  'Adjunct to diet': 'diet|nutrition|in a regiment? of weight',
  'Diagnostic adjunct':
    'diagnostic|tests|biopsy|(?:in|for) (?:\\w+ )?(?:evaluation|diagnosis|visuali|identif|locali|detect)',
  'With other measures':
    'safer|measures|fluid intake|light|physical|rest\\b|counsel|percutaneous|scaling',
};

export const REGIMEN_TERMS: Term[] = [
  { label: 'Monotherapy', synonyms: ['mono-therapy', 'single agent'] },
  {
    label: 'alone',
    meaning: 'Monotherapy',
    requiredContext: '(?<=(?:or|used|given|indicated|,) alone)',
  },
  EITHER_REGIMEN_TERM,
  { label: 'Conversion to monotherapy' },
  ...Object.entries(OTHER_PARTNERS).map(([meaning, partner]) => ({
    label: 'in combination',
    synonyms: ['adjunct', 'adjunctive', 'adjunctively', 'concomitantly'],
    meaning,
    requiredContext: `(?: (?!in\\b|for\\b|and\\b|of\\b)[\\w-]+){0,5} (?:${partner})`,
  })),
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
    requiredContext: ' to\\b(?! (?:the above|the indications?|these|this))',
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
