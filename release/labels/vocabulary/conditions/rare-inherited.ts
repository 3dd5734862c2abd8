import type { ConditionTerm } from './condition-term';

export const RARE_INHERITED_TERMS: ConditionTerm[] = [
  { label: 'Amyloidosis' },
  { label: 'Light chain amyloidosis', parents: ['Amyloidosis'], synonyms: ['AL amyloidosis'] },
  // "Wild-type or hereditary" covers both forms.
  {
    label: 'Transthyretin amyloidosis',
    parents: ['Amyloidosis'],
    synonyms: [
      'transthyretin-mediated amyloidosis',
      'ATTR amyloidosis',
      'or hereditary transthyretin amyloidosis',
      'or hereditary transthyretin-mediated amyloidosis',
    ],
  },
  {
    label: 'Hereditary transthyretin amyloidosis',
    parents: ['Transthyretin amyloidosis'],
    synonyms: ['hereditary transthyretin-mediated amyloidosis', 'hATTR amyloidosis'],
    abbreviations: ['hATTR', 'ATTRv'],
  },
  {
    label: 'Transthyretin amyloid cardiomyopathy',
    parents: ['Cardiomyopathy', 'Transthyretin amyloidosis'],
    abbreviations: ['ATTR-CM'],
  },
  { label: 'Hereditary angioedema', parents: ['Angioedema'], abbreviations: ['HAE'] },
  { label: 'C1 esterase inhibitor deficiency', synonyms: ['C1 inhibitor deficiency'] },
  {
    label: 'Alpha-1 antitrypsin deficiency',
    synonyms: ['alpha1-antitrypsin deficiency', 'alpha1-proteinase inhibitor deficiency'],
  },
  { label: 'Achondroplasia' },
  { label: 'Osteogenesis imperfecta' },
  { label: 'Fibrodysplasia ossificans progressiva' },
  { label: 'X-linked hypophosphataemia', parents: ['Hypophosphataemia'], abbreviations: ['XLH'] },
  { label: 'Osteopetrosis' },
  { label: 'Hutchinson-Gilford progeria syndrome', abbreviations: ['HGPS'] },
  { label: 'Progeroid laminopathies', synonyms: ['progeroid laminopathy'] },
  { label: 'Prader-Willi syndrome', abbreviations: ['PWS'] },
  { label: 'Turner syndrome' },
  { label: 'Noonan syndrome' },
  { label: 'SHOX deficiency' },
  { label: 'Bardet-Biedl syndrome' },
  { label: 'Rett syndrome' },
  { label: 'Fragile X syndrome' },
  { label: 'Angelman syndrome' },
  { label: 'Tuberous sclerosis complex', synonyms: ['tuberous sclerosis'] },
  { label: 'Neurofibromatosis type 1', synonyms: ['neurofibromatosis 1'] },
  { label: 'Von Hippel-Lindau disease', synonyms: ['VHL disease'] },
  { label: 'PIK3CA-related overgrowth spectrum' },
  {
    label: 'Allan-Herndon-Dudley syndrome',
    synonyms: ['MCT8 deficiency', 'monocarboxylate transporter 8 deficiency'],
  },
  { label: 'Fanconi anaemia' },
];
