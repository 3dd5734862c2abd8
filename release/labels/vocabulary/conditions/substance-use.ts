import type { ConditionTerm } from './condition-term';

export const SUBSTANCE_USE_TERMS: ConditionTerm[] = [
  { label: 'Alcohol withdrawal', synonyms: ['alcohol withdrawal syndrome'] },
  { label: 'Delirium tremens', parents: ['Alcohol withdrawal'] },
  { label: 'Alcoholic hallucinosis' },
  { label: 'Neonatal abstinence syndrome' },
  {
    label: 'Neonatal opioid withdrawal syndrome',
    parents: ['Neonatal abstinence syndrome', 'Opioid withdrawal'],
  },
  { label: 'Nicotine withdrawal' },
  {
    label: 'Opioid withdrawal',
    synonyms: ['opiate withdrawal', 'narcotic withdrawal', 'opioid withdrawal syndrome'],
  },
  {
    label: 'Smoking cessation',
    synonyms: ['quitting smoking', 'cessation of smoking', 'stop smoking', 'quit smoking'],
  },
  {
    label: 'Substance use disorder',
    synonyms: ['drug dependence', 'drug addiction', 'substance dependence'],
    isGeneral: true,
  },
  { label: 'Alcohol use disorder', parents: ['Substance use disorder'] },
  {
    label: 'Alcohol dependence',
    parents: ['Alcohol use disorder'],
    synonyms: ['alcoholism', 'alcohol addiction'],
  },
  { label: 'Cannabis use disorder', parents: ['Substance use disorder'] },
  { label: 'Cocaine dependence', parents: ['Substance use disorder'] },
  {
    label: 'Nicotine dependence',
    parents: ['Substance use disorder'],
    synonyms: ['tobacco dependence', 'nicotine addiction', 'tobacco use disorder'],
  },
  { label: 'Opioid use disorder', parents: ['Substance use disorder'], abbreviations: ['OUD'] },
  {
    label: 'Opioid dependence',
    parents: ['Opioid use disorder'],
    synonyms: [
      'opioid drug dependence',
      'opioid addiction',
      'opiate dependence',
      'opiate addiction',
      'narcotic addiction',
      'narcotic dependence',
      'dependence on opioids',
    ],
  },
  { label: 'Heroin dependence', parents: ['Opioid dependence'], synonyms: ['heroin addiction'] },
];
