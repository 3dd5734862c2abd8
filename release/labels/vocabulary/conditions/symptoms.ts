import type { ConditionTerm } from './condition-term';

export const SYMPTOM_TERMS: ConditionTerm[] = [
  { label: 'Abdominal distension', synonyms: ['abdominal distention'] },
  { label: 'Bloating' },
  { label: 'Chest congestion', synonyms: ['bronchial congestion'] },
  { label: 'Coma' },
  { label: 'Dizziness' },
  {
    label: 'Dysphagia',
    synonyms: ['difficulty swallowing', 'difficulty in swallowing', 'swallowing difficulties'],
  },
  {
    label: 'Dyspnoea',
    synonyms: ['shortness of breath', 'breathlessness', 'difficulty breathing'],
  },
  { label: 'Erythema', synonyms: ['skin redness'] },
  { label: 'Fatigue' },
  { label: 'Fever', synonyms: ['pyrexia'] },
  { label: 'Flushing' },
  { label: 'Inflammation', isGeneral: true },
  { label: 'Muscle weakness' },
  { label: 'Palpitations' },
  { label: 'Polydipsia', synonyms: ['excessive thirst'] },
  {
    label: 'Postoperative inflammation',
    synonyms: [
      'post-operative inflammation',
      'postsurgical inflammation',
      'post-surgical inflammation',
    ],
  },
  { label: 'Rash', synonyms: ['skin rash'] },
  { label: 'Shivering' },
  { label: 'Syncope', synonyms: ['fainting'] },
  { label: 'Wheezing' },
];
