import type { ConditionTerm } from './condition-term';

export const SLEEP_TERMS: ConditionTerm[] = [
  { label: 'Cataplexy' },
  { label: 'Delayed sleep phase syndrome', synonyms: ['delayed sleep-wake phase disorder'] },
  { label: 'Excessive sleepiness' },
  { label: 'Excessive daytime sleepiness', parents: ['Excessive sleepiness'] },
  { label: 'Hypersomnia', synonyms: ['hypersomnolence'] },
  { label: 'Idiopathic hypersomnia', parents: ['Hypersomnia'] },
  { label: 'Insomnia', synonyms: ['sleeplessness'] },
  { label: 'Jet lag', synonyms: ['jet lag disorder'] },
  { label: 'Narcolepsy' },
  { label: 'Narcolepsy type 1', parents: ['Narcolepsy'], synonyms: ['type 1 narcolepsy'] },
  { label: 'Non-24-hour sleep-wake disorder' },
  { label: 'Shift work disorder', synonyms: ['shift work sleep disorder'] },
  { label: 'Sleep apnoea' },
  { label: 'Central sleep apnoea', parents: ['Sleep apnoea'] },
  {
    label: 'Obstructive sleep apnoea',
    parents: ['Sleep apnoea'],
    synonyms: ['obstructive sleep apnoea/hypopnoea syndrome', 'obstructive sleep apnoea syndrome'],
    abbreviations: ['OSA', 'OSAHS'],
  },
  { label: 'Smith-Magenis syndrome' },
  { label: 'Sleep disturbances' },
];
