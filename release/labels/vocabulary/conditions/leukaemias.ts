import type { ConditionTerm } from './condition-term';

export const LEUKAEMIA_TERMS: ConditionTerm[] = [
  { label: 'Leukaemia', parents: ['Haematological malignancies'] },
  { label: 'Acute leukaemia', parents: ['Leukaemia'] },
  { label: 'Mature B-cell acute leukaemia', parents: ['Acute leukaemia'] },
  {
    label: 'Acute lymphoblastic leukaemia',
    parents: ['Acute leukaemia'],
    synonyms: [
      'acute lymphocytic leukaemia',
      'acute lymphatic leukaemia',
      'acute lymphoid leukaemia',
    ],
    abbreviations: ['B-ALL', 'B-cell ALL', 'B-cell precursor ALL'],
  },
  {
    label: 'T-cell acute lymphoblastic leukaemia',
    parents: ['Acute lymphoblastic leukaemia'],
    abbreviations: ['T-ALL'],
  },
  {
    label: 'Acute myeloid leukaemia',
    parents: ['Acute leukaemia'],
    synonyms: [
      'acute myelogenous leukaemia',
      'acute myeloblastic leukaemia',
      'acute myelocytic leukaemia',
      'acute granulocytic leukaemia',
    ],
    abbreviations: ['AML'],
  },
  {
    label: 'Acute erythroid leukaemia',
    parents: ['Acute myeloid leukaemia'],
    synonyms: ['erythroleukaemia'],
  },
  { label: 'Acute monocytic leukaemia', parents: ['Acute myeloid leukaemia'] },
  {
    label: 'Acute myeloid leukaemia with myelodysplasia-related changes',
    parents: ['Acute myeloid leukaemia'],
    synonyms: ['AML with myelodysplasia-related changes'],
    abbreviations: ['AML-MRC'],
  },
  { label: 'Acute myelomonocytic leukaemia', parents: ['Acute myeloid leukaemia'] },
  {
    label: 'Acute promyelocytic leukaemia',
    parents: ['Acute myeloid leukaemia'],
    synonyms: ['acute pro-myelocytic leukaemia'],
    abbreviations: ['APL'],
  },
  {
    label: 'Therapy-related acute myeloid leukaemia',
    parents: ['Acute myeloid leukaemia'],
    abbreviations: ['t-AML'],
  },
  {
    label: 'Acute non-lymphocytic leukaemia',
    parents: ['Acute leukaemia'],
    synonyms: ['acute nonlymphocytic leukaemia'],
    abbreviations: ['ANLL'],
  },
  { label: 'Burkitt leukaemia', parents: ['Acute leukaemia'] },
  { label: 'Chronic eosinophilic leukaemia', parents: ['Leukaemia'] },
  {
    label: 'Chronic lymphocytic leukaemia',
    parents: ['Leukaemia'],
    synonyms: ['chronic lymphatic leukaemia'],
    abbreviations: ['CLL'],
  },
  {
    label: 'Chronic myeloid leukaemia',
    parents: ['Leukaemia'],
    synonyms: [
      'chronic myelogenous leukaemia',
      'chronic myelocytic leukaemia',
      'chronic granulocytic leukaemia',
    ],
    abbreviations: ['CML'],
  },
  {
    label: 'Chronic myelomonocytic leukaemia',
    parents: ['Leukaemia'],
    abbreviations: ['CMML', 'CMMoL'],
  },
  { label: 'Chronic neutrophilic leukaemia', parents: ['Leukaemia'] },
  { label: 'Hairy cell leukaemia', parents: ['Leukaemia'] },
  { label: 'Juvenile myelomonocytic leukaemia', parents: ['Leukaemia'], abbreviations: ['JMML'] },
  { label: 'Large granular lymphocytic leukaemia', parents: ['Leukaemia'] },
  { label: 'Mast cell leukaemia', parents: ['Leukaemia', 'Advanced systemic mastocytosis'] },
  { label: 'Meningeal leukaemia', parents: ['Leukaemia'], synonyms: ['leukaemic meningitis'] },
  { label: 'Plasma cell leukaemia', parents: ['Leukaemia'] },
  { label: 'Prolymphocytic leukaemia', parents: ['Leukaemia'] },
];
