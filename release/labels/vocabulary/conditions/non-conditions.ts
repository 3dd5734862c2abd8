import type { Term } from '../term';

/**
 * Phrases that contain a condition's name but denote a protein, gene, organism, scale or side
 * effect. They are matched beside the conditions so that the longer match wins, and give no badge.
 */
export const NON_CONDITION_TERMS: Term[] = [
  { label: 'Anaplastic lymphoma kinase' },
  { label: 'B-cell lymphoma 2' },
  { label: 'Promyelocytic leukaemia/retinoic', synonyms: ['pro-myelocytic leukaemia/retinoic'] },
  { label: 'Breast cancer gene', synonyms: ['breast cancer susceptibility'] },
  { label: 'Breast cancer resistance protein' },
  { label: 'Cystic fibrosis transmembrane' },
  { label: 'Melanoma-associated antigen' },
  { label: 'Hepatitis B surface antigen' },
  { label: 'Lupus anticoagulant' },
  { label: 'Diphtheria toxin' },
  { label: 'Diphtheria toxoid' },
  { label: 'Tetanus toxoid' },
  { label: 'Klebsiella pneumonia' },
  { label: 'Streptococcus pneumonia' },
  { label: 'Haemophilus influenza' },
  { label: 'Neisseria gonorrhoea' },
  { label: 'Stroke volume' },
  { label: 'Psoriasis area and severity index' },
  { label: 'Central nervous system depression', synonyms: ['CNS depression'] },
  { label: 'ST-segment depression', synonyms: ['ST depression'] },
  { label: 'Bone marrow depression' },
  { label: 'Opioid depression', synonyms: ['narcotic depression'] },
  { label: 'Myocardial depression', synonyms: ['circulatory depression'] },
  { label: 'Bleeding risk' },
  { label: 'Myelodysplasia-related' },
  { label: 'Wound sepsis' },
  { label: 'Pain-free' },
  { label: 'Seizure-free' },
];
