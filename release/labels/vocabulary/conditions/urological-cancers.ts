import type { ConditionTerm } from './condition-term';

export const UROLOGICAL_CANCER_TERMS: ConditionTerm[] = [
  {
    label: 'Bladder cancer',
    parents: ['Solid tumours'],
    synonyms: [
      'carcinoma of the bladder',
      'cancer of the bladder',
      'bladder carcinoma',
      'carcinoma of the urinary bladder',
      'urinary bladder cancer',
      'cancer of the urinary bladder',
    ],
  },
  {
    label: 'Bladder carcinoma in situ',
    parents: ['Bladder cancer'],
    synonyms: ['carcinoma in situ of the urinary bladder', 'carcinoma in situ of the bladder'],
  },
  { label: 'Muscle-invasive bladder cancer', parents: ['Bladder cancer'], abbreviations: ['MIBC'] },
  {
    label: 'Non-muscle-invasive bladder cancer',
    parents: ['Bladder cancer'],
    synonyms: ['nonmuscle invasive bladder cancer'],
    abbreviations: ['NMIBC'],
  },
  {
    label: 'Papillary bladder cancer',
    parents: ['Bladder cancer'],
    synonyms: [
      'papillary carcinoma of the urinary bladder',
      'papillary carcinoma of the bladder',
      'papillary cancer of the bladder',
    ],
  },
  {
    label: 'Urothelial bladder cancer',
    parents: ['Bladder cancer', 'Urothelial carcinoma'],
    synonyms: [
      'transitional cell bladder cancer',
      'transitional cell bladder carcinoma',
      'transitional cell carcinoma of the bladder',
      'transitional cell carcinoma of the urinary bladder',
      'urothelial carcinoma of the bladder',
    ],
  },
  { label: 'Germ cell tumours', parents: ['Solid tumours'], synonyms: ['germ cell cancer'] },
  {
    label: 'Embryonal carcinoma',
    parents: ['Germ cell tumours'],
    synonyms: ['embryonal cell carcinoma'],
  },
  { label: 'Teratocarcinoma', parents: ['Germ cell tumours'] },
  {
    label: 'Kidney cancer',
    parents: ['Solid tumours'],
    synonyms: [
      'renal cancer',
      'renal carcinoma',
      'cancer of the kidney',
      'carcinoma of the kidney',
    ],
  },
  {
    label: 'Renal cell carcinoma',
    parents: ['Kidney cancer'],
    synonyms: ['renal cell cancer', 'hypernephroma'],
    abbreviations: ['RCC', 'ccRCC'],
  },
  { label: "Wilms' tumour", parents: ['Kidney cancer'], synonyms: ['nephroblastoma'] },
  {
    label: 'Penile cancer',
    parents: ['Solid tumours'],
    synonyms: ['carcinoma of the penis', 'penile carcinoma'],
  },
  {
    label: 'Prostate cancer',
    parents: ['Solid tumours'],
    synonyms: [
      'prostatic cancer',
      'carcinoma of the prostate',
      'prostatic carcinoma',
      'prostate carcinoma',
      'adenocarcinoma of the prostate',
      'cancer of the prostate',
      'prostatic adenocarcinoma',
      'prostate adenocarcinoma',
    ],
    abbreviations: ['CRPC', 'mCRPC', 'nmCRPC', 'mHSPC', 'mCSPC', 'nmHSPC', 'nmCSPC'],
  },
  { label: 'Renal angiomyolipoma' },
  {
    label: 'Testicular cancer',
    parents: ['Solid tumours'],
    synonyms: [
      'testicular tumour',
      'testicular carcinoma',
      'carcinoma of the testis',
      'cancer of the testis',
      'testicular neoplasm',
    ],
  },
  {
    label: 'Non-seminomatous testicular cancer',
    parents: ['Testicular cancer', 'Germ cell tumours'],
    synonyms: ['nonseminomatous testicular cancer', 'nonseminomatous testicular carcinoma'],
  },
  { label: 'Seminoma', parents: ['Testicular cancer', 'Germ cell tumours'] },
  {
    label: 'Urothelial carcinoma',
    parents: ['Solid tumours'],
    synonyms: [
      'urothelial cancer',
      'transitional cell carcinoma of the urothelial tract',
      'transitional cell carcinoma of the urothelium',
      'transitional cell carcinoma',
      'transitional cell cancer',
      'urothelial cell carcinoma',
    ],
    abbreviations: ['mUC'],
  },
  {
    label: 'Upper tract urothelial cancer',
    parents: ['Urothelial carcinoma'],
    synonyms: ['upper tract urothelial carcinoma'],
    abbreviations: ['UTUC'],
  },
];
