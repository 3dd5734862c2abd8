import type { ConditionTerm } from './condition-term';

export const IMMUNODEFICIENCY_TERMS: ConditionTerm[] = [
  { label: 'Adenosine deaminase deficiency', synonyms: ['ADA deficiency'] },
  { label: 'CHAPLE disease', synonyms: ['CD55-deficient protein-losing enteropathy'] },
  { label: 'DiGeorge syndrome' },
  { label: 'Hypogammaglobulinaemia' },
  { label: 'Immunodeficiency', synonyms: ['immune deficiency'], isGeneral: true },
  { label: 'Antibody deficiency', parents: ['Immunodeficiency'] },
  { label: 'IgA deficiency', parents: ['Antibody deficiency'] },
  { label: 'IgG subclass deficiency', parents: ['Antibody deficiency'] },
  {
    label: 'Primary immunodeficiency',
    parents: ['Immunodeficiency'],
    synonyms: [
      'primary immunodeficiency syndrome',
      'primary immunodeficiencies',
      'primary immune deficiency',
      'primary immunodeficiency disease',
      'primary immunodeficiency disorder',
      'primary immune deficiency disorder',
      'primary immune deficiency disease',
    ],
  },
  {
    label: 'Activated PI3K delta syndrome',
    parents: ['Primary immunodeficiency'],
    synonyms: ['activated phosphoinositide 3-kinase delta syndrome'],
    abbreviations: ['APDS'],
  },
  { label: 'Chronic granulomatous disease', parents: ['Primary immunodeficiency'] },
  { label: 'Congenital athymia', parents: ['Primary immunodeficiency'] },
  { label: 'Hyper-IgM syndrome', parents: ['Primary immunodeficiency'] },
  { label: 'Leukocyte adhesion deficiency', parents: ['Primary immunodeficiency'] },
  { label: 'Primary humoral immunodeficiency', parents: ['Primary immunodeficiency'] },
  {
    label: 'Agammaglobulinaemia',
    parents: ['Primary humoral immunodeficiency'],
    synonyms: ['congenital agammaglobulinaemia'],
  },
  {
    label: 'X-linked agammaglobulinaemia',
    parents: ['Agammaglobulinaemia'],
    synonyms: ["Bruton's agammaglobulinaemia"],
  },
  {
    label: 'Common variable immunodeficiency',
    parents: ['Primary humoral immunodeficiency'],
    abbreviations: ['CVID'],
  },
  {
    label: 'Severe combined immunodeficiency',
    parents: ['Primary immunodeficiency'],
    synonyms: ['severe combined immune deficiency'],
    abbreviations: ['SCID'],
  },
  { label: 'WHIM syndrome', parents: ['Primary immunodeficiency'] },
  { label: 'Wiskott-Aldrich syndrome', parents: ['Primary immunodeficiency'] },
  {
    label: 'Secondary immunodeficiency',
    parents: ['Immunodeficiency'],
    synonyms: ['secondary immunodeficiencies'],
  },
];
