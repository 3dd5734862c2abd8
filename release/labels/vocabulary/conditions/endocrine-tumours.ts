import type { ConditionTerm } from './condition-term';

export const ENDOCRINE_TUMOUR_TERMS: ConditionTerm[] = [
  { label: 'Adrenal adenoma', synonyms: ['adrenocortical adenoma'] },
  {
    label: 'Aldosterone-producing adenoma',
    parents: ['Adrenal adenoma'],
    synonyms: ['aldosterone-producing adrenal adenoma'],
  },
  {
    label: 'Adrenocortical carcinoma',
    parents: ['Solid tumours'],
    synonyms: [
      'adrenal cortical carcinoma',
      'adrenocortical cancer',
      'carcinoma of the adrenal cortex',
      'adrenal carcinoma',
    ],
  },
  { label: 'Carcinoid syndrome' },
  { label: 'Islet cell adenoma' },
  { label: 'Multiple endocrine neoplasia', synonyms: ['multiple endocrine adenomas'] },
  {
    label: 'Neuroendocrine tumours',
    parents: ['Solid tumours'],
    synonyms: ['neuroendocrine neoplasms', 'neuro-endocrine tumours'],
  },
  { label: 'Carcinoid tumours', parents: ['Neuroendocrine tumours'] },
  {
    label: 'Extra-pancreatic neuroendocrine tumours',
    parents: ['Neuroendocrine tumours'],
    abbreviations: ['epNET'],
  },
  {
    label: 'Gastroenteropancreatic neuroendocrine tumours',
    parents: ['Neuroendocrine tumours'],
    synonyms: [
      'gastro-entero-pancreatic neuroendocrine tumour',
      'gastro-enteropancreatic neuroendocrine tumour',
    ],
    abbreviations: ['GEP-NET'],
  },
  { label: 'Gastrinoma', parents: ['Gastroenteropancreatic neuroendocrine tumours'] },
  { label: 'Glucagonoma', parents: ['Gastroenteropancreatic neuroendocrine tumours'] },
  { label: 'Insulinoma', parents: ['Gastroenteropancreatic neuroendocrine tumours'] },
  {
    label: 'Pancreatic neuroendocrine tumours',
    parents: ['Gastroenteropancreatic neuroendocrine tumours'],
    synonyms: ['neuroendocrine tumours of pancreatic origin', 'islet cell carcinoma'],
    abbreviations: ['pNET'],
  },
  {
    label: 'VIPoma',
    parents: ['Gastroenteropancreatic neuroendocrine tumours'],
    synonyms: [
      'vasoactive intestinal peptide-secreting tumour',
      'vasoactive intestinal peptide tumour',
    ],
  },
  { label: 'Neuroendocrine carcinoma', parents: ['Neuroendocrine tumours'] },
  { label: 'Paraganglioma', parents: ['Neuroendocrine tumours'] },
  { label: 'Phaeochromocytoma', parents: ['Neuroendocrine tumours'] },
  { label: 'Parathyroid adenoma' },
  { label: 'Parathyroid carcinoma', parents: ['Solid tumours'], synonyms: ['parathyroid cancer'] },
  { label: 'Pituitary tumours' },
  { label: 'Pituitary adenoma', parents: ['Pituitary tumours'] },
  {
    label: 'Prolactinoma',
    parents: ['Pituitary adenoma'],
    synonyms: [
      'prolactin-secreting adenoma',
      'prolactin-secreting pituitary adenoma',
      'prolactin-secreting tumour',
    ],
  },
  {
    label: 'TSH-secreting pituitary adenoma',
    parents: ['Pituitary adenoma'],
    synonyms: ['thyrotropinoma'],
  },
  {
    label: 'Thyroid cancer',
    parents: ['Solid tumours'],
    synonyms: [
      'thyroid carcinoma',
      'carcinoma of the thyroid',
      'cancer of the thyroid',
      'thyroid malignancy',
    ],
  },
  {
    label: 'Anaplastic thyroid cancer',
    parents: ['Thyroid cancer'],
    synonyms: ['anaplastic thyroid carcinoma'],
  },
  {
    label: 'Differentiated thyroid cancer',
    parents: ['Thyroid cancer'],
    synonyms: ['differentiated thyroid carcinoma'],
  },
  {
    label: 'Follicular thyroid cancer',
    parents: ['Differentiated thyroid cancer'],
    synonyms: ['follicular thyroid carcinoma', 'follicular carcinoma of the thyroid'],
  },
  {
    label: 'Papillary thyroid cancer',
    parents: ['Differentiated thyroid cancer'],
    synonyms: ['papillary thyroid carcinoma', 'papillary carcinoma of the thyroid'],
  },
  {
    label: 'Medullary thyroid cancer',
    parents: ['Thyroid cancer'],
    synonyms: ['medullary thyroid carcinoma'],
    abbreviations: ['MTC'],
  },
  { label: 'Thyroid remnants', synonyms: ['thyroid tissue remnant'] },
];
