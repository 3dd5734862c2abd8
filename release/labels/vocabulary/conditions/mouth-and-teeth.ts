import type { ConditionTerm } from './condition-term';

export const MOUTH_AND_TEETH_TERMS: ConditionTerm[] = [
  { label: 'Cheilitis' },
  {
    label: 'Angular cheilitis',
    parents: ['Cheilitis'],
    synonyms: ['perlèche', 'angular stomatitis'],
  },
  {
    label: 'Dental caries',
    synonyms: ['caries', 'tooth decay', 'dental decay', 'dental cavities'],
  },
  { label: 'Dental plaque' },
  {
    label: 'Dentine hypersensitivity',
    synonyms: [
      'dentinal hypersensitivity',
      'dentin hypersensitivity',
      'sensitive teeth',
      'tooth sensitivity',
    ],
  },
  { label: 'Dry mouth', synonyms: ['xerostomia', 'dryness of the mouth'] },
  { label: 'Dry socket', synonyms: ['alveolar osteitis'] },
  { label: 'Gingival bleeding', parents: ['Bleeding'], synonyms: ['bleeding gums'] },
  { label: 'Glossitis' },
  { label: 'Mucositis' },
  { label: 'Oral mucositis', parents: ['Mucositis'] },
  { label: 'Oral leukoplakia' },
  { label: 'Oral ulcers', synonyms: ['mouth ulcer'] },
  {
    label: 'Aphthous ulcers',
    parents: ['Oral ulcers'],
    synonyms: ['aphthous stomatitis', 'canker sores', 'aphthae'],
  },
  { label: 'Pericoronitis' },
  { label: 'Periodontal disease', synonyms: ['gum disease'] },
  { label: 'Gingivitis', parents: ['Periodontal disease'] },
  {
    label: "Vincent's infection",
    parents: ['Gingivitis', 'Bacterial infections'],
    synonyms: ['necrotising ulcerative gingivitis', "Vincent's gingivitis", 'trench mouth'],
  },
  { label: 'Periodontitis', parents: ['Periodontal disease'], synonyms: ['adult periodontitis'] },
  { label: 'Salivary gland hypofunction', synonyms: ['hyposalivation'] },
  {
    label: 'Sialorrhoea',
    synonyms: ['drooling', 'hypersalivation', 'excessive salivation', 'ptyalism'],
  },
  { label: 'Sore mouth' },
  { label: 'Stomatitis' },
  { label: 'Denture stomatitis', parents: ['Stomatitis'] },
  { label: 'Teething' },
  { label: "Vincent's angina", parents: ['Bacterial infections'] },
];
