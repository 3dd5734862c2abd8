import type { ConditionTerm } from './condition-term';

export const DIAGNOSTIC_TEST_TERMS: ConditionTerm[] = [
  { label: 'Allergy skin testing', synonyms: ['allergy testing', 'skin prick testing'] },
  { label: 'Amniocentesis', isSettingOnly: true },
  {
    label: 'Bronchial challenge testing',
    synonyms: [
      'bronchial challenge test',
      'bronchial provocation test',
      'methacholine challenge test',
    ],
  },
  {
    label: 'Endoscopy',
    synonyms: ['endoscopic procedures', 'endoscopic examination'],
    isSettingOnly: true,
  },
  { label: 'Arthroscopy', parents: ['Endoscopy'], isSettingOnly: true },
  { label: 'Bronchoscopy', parents: ['Endoscopy'], isSettingOnly: true },
  { label: 'Colonoscopy', parents: ['Endoscopy'], isSettingOnly: true },
  {
    label: 'Cystoscopy',
    parents: ['Endoscopy'],
    synonyms: ['cystoscopic assessment'],
    isSettingOnly: true,
  },
  { label: 'Gastroscopy', parents: ['Endoscopy'], isSettingOnly: true },
  { label: 'Hysteroscopy', parents: ['Endoscopy'], isSettingOnly: true },
  { label: 'Laparoscopy', parents: ['Endoscopy'], isSettingOnly: true },
  { label: 'Laryngoscopy', parents: ['Endoscopy'], isSettingOnly: true },
  { label: 'Sigmoidoscopy', parents: ['Endoscopy'], isSettingOnly: true },
  { label: 'Glucose tolerance test' },
  { label: 'Gonioscopy', isSettingOnly: true },
  { label: 'Lumbar puncture', isSettingOnly: true },
  { label: 'Ophthalmoscopy', synonyms: ['funduscopy', 'fundoscopy'], isSettingOnly: true },
  { label: 'Patch testing', synonyms: ['patch test'] },
  {
    label: 'Pharmacological stress testing',
    synonyms: [
      'pharmacologic stress testing',
      'pharmacologic stress agent',
      'pharmacological stress agent',
    ],
  },
  {
    label: 'Radioiodine uptake test',
    synonyms: [
      'radioactive iodine uptake test',
      'radioactive iodide uptake test',
      'thyroid uptake test',
    ],
  },
  { label: 'Schilling test', synonyms: ['vitamin B12 absorption test'] },
  { label: 'Thyroid suppression test' },
  { label: 'Tonometry', synonyms: ['applanation tonometry'], isSettingOnly: true },
  { label: 'Tuberculin skin testing', synonyms: ['tuberculin testing', 'Mantoux test'] },
];
