import type { QualifierTerm } from './qualifier-term';

export const PURPOSE_TERMS: QualifierTerm[] = [
  {
    label: 'Treatment',
    labelFollowedBy:
      '(?<!during treatment)(?: \\([^()]{1,60}\\))?(?: (?:of|in|for)\\b| ?:|(?: and| or|,) (?:\\w+ )?(?:prevention|prophylaxis|control))',
    synonyms: [
      'to treat',
      'or treat',
      'and treat',
      'or correct',
      'for treating',
      'management of',
      'relief of',
    ],
  },
  {
    label: 'Prevention',
    synonyms: [
      'prophylaxis',
      'prophylactic',
      'prophylactic treatment',
      'preventive',
      'preventive treatment',
      'prevent',
      'preventing',
    ],
  },
  {
    label: 'Risk reduction',
    synonyms: [
      'reduce the risk',
      'reducing the risk',
      'reduction in the risk',
      'reduction of the risk',
      'reduction in risk',
      'reduction of risk',
      'reduce the incidence',
      'decrease the incidence',
    ],
  },
  {
    label: 'Immunisation',
    synonyms: [
      'active immunisation',
      'vaccination against',
      'booster vaccination',
      'booster immunisation',
    ],
  },
  {
    label: 'Diagnosis',
    labelFollowedBy: '(?<=(?:the|for|in) diagnosis) (?:of|and)\\b',
    synonyms: [
      'diagnostic use',
      'diagnostic agent',
      'diagnostic aid',
      'diagnostic assessment',
      'for detection of',
      'for the detection of',
      'to detect',
      'visualisation of',
      'to visualise',
    ],
  },
  {
    label: 'Imaging',
    labelFollowedBy: '(?: \\(\\w+\\))? (?:of|in|for|to)\\b',
    synonyms: ['scintigraphy', 'positron emission tomography'],
  },
  {
    label: 'Replacement therapy',
    labelFollowedBy: '(?<!renal replacement therapy) (?:in|for|of|to|\\()',
    synonyms: ['enzyme replacement therapy'],
  },
];
