import type { Term } from './term';

/** Extent, course and severity of the condition. */
export const STAGE_TERMS: Term[] = [
  {
    label: 'Early',
    requiredContext:
      '(?<=stage)(?![^]{1,250}late.stage)| (?:invasive |symptomatic )?(?:breast|Alzheimer|Parkinson)',
    synonyms: ['early-stage'],
  },
  { label: 'Localised', requiredContext: ' (?:and|or) (?:locally|advanced|metastatic)' },
  { label: 'Locally advanced' },
  { label: 'Locally or regionally advanced' },
  { label: 'Locally recurrent' },
  { label: 'Locally recurrent unresectable' },
  { label: 'Recurrent locally advanced' },
  { label: 'Unresectable recurrent' },
  { label: 'Advanced', synonyms: ['advanced stage'] },
  { label: 'Metastatic' },
  { label: 'Non-metastatic', synonyms: ['nonmetastatic'] },
  { label: 'Resectable', synonyms: ['operable'] },
  { label: 'Unresectable', synonyms: ['inoperable', 'non-resectable'] },
  { label: 'Limited stage' },
  { label: 'Extensive stage' },
  { label: 'Node-positive', synonyms: ['involvement of lymph nodes'] },
  { label: 'Node-negative' },
  { label: 'Non-squamous', synonyms: ['nonsquamous'] },
  { label: 'Squamous', requiredContext: ',? (?:non|NSCLC)' },
  { label: 'Persistent', requiredContext: '(?:,| or| ?/) ?recurrent' },
  // The recurrence that a medicine prevents is not the patient's stage.
  { label: 'Recurrent', requiredContext: '(?<!(?:risk|prevention|prophylaxis) of recurrent)' },
  {
    label: 'Relapsed or refractory',
    synonyms: ['relapsed/refractory', 'refractory or relapsed', 'r/r'],
  },
  { label: 'Relapsed and refractory' },
  { label: 'Relapsed' },
  { label: 'Refractory', synonyms: ['treatment-refractory'], requiredContext: '(?! to\\b)' },
  { label: 'Chronic phase' },
  { label: 'Accelerated phase' },
  { label: 'Blast phase', synonyms: ['blast crisis'] },
  { label: 'Castration-resistant', synonyms: ['castrate-resistant', 'hormone-refractory'] },
  { label: 'Hormone-sensitive', synonyms: ['castration-sensitive'] },
  { label: 'Platinum-resistant' },
  { label: 'Platinum-sensitive' },
  { label: 'Transfusion-dependent' },
  { label: 'Non-transfusion-dependent' },
];

/** These words also qualify symptoms and risks, so they count only just before a condition. */
export const SEVERITY_TERMS: Term[] = [
  { label: 'Mild' },
  {
    label: 'Mild to moderate',
    synonyms: ['mild or moderate', 'mildly to moderately', 'mild to moderately'],
  },
  { label: 'Mild to moderately severe' },
  { label: 'Mild to severe' },
  { label: 'Moderate' },
  {
    label: 'Moderate to severe',
    synonyms: [
      'moderate or severe',
      'moderate and severe',
      'moderate/severe',
      'moderately to severely',
      'moderate to severely',
      'moderately or severely',
    ],
  },
  { label: 'Moderately severe' },
  { label: 'Moderately severe to severe' },
  { label: 'Moderate to moderately severe' },
  { label: 'Severe or life-threatening' },
  { label: 'Severe' },
];
