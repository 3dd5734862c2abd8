import type { ConditionTerm } from './condition-term';

export const BREAST_AND_GYNAECOLOGICAL_CANCER_TERMS: ConditionTerm[] = [
  {
    label: 'Breast cancer',
    parents: ['Solid tumours'],
    synonyms: [
      'breast carcinoma',
      'carcinoma of the breast',
      'cancer of the breast',
      'adenocarcinoma of the breast',
      'mammary cancer',
      'mammary carcinoma',
      'breast adenocarcinoma',
      'mammary adenocarcinoma',
      'mammary carcinoma',
    ],
  },
  { label: 'Ductal carcinoma in situ', parents: ['Breast cancer'], abbreviations: ['DCIS'] },
  { label: 'Inflammatory breast cancer', parents: ['Breast cancer'] },
  { label: 'Triple-negative breast cancer', parents: ['Breast cancer'], abbreviations: ['TNBC'] },
  { label: 'Cervical adenocarcinoma in situ', parents: ['Premalignant genital lesions'] },
  {
    label: 'Cervical cancer',
    parents: ['Solid tumours'],
    synonyms: [
      'carcinoma of the cervix',
      'cervical carcinoma',
      'cancer of the cervix',
      'carcinoma of the uterine cervix',
    ],
  },
  {
    label: 'Cervical intraepithelial neoplasia',
    parents: ['Premalignant genital lesions'],
    synonyms: ['cervical dysplasia'],
  },
  { label: 'Choriocarcinoma', parents: ['Solid tumours'] },
  {
    label: 'Gestational choriocarcinoma',
    parents: ['Choriocarcinoma', 'Gestational trophoblastic neoplasia'],
  },
  {
    label: 'Fallopian tube cancer',
    parents: ['Solid tumours'],
    synonyms: ['fallopian tube carcinoma'],
  },
  { label: 'Gestational trophoblastic disease', synonyms: ['trophoblastic disease'] },
  {
    label: 'Gestational trophoblastic neoplasia',
    parents: ['Solid tumours', 'Gestational trophoblastic disease'],
    synonyms: [
      'gestational trophoblastic neoplasm',
      'trophoblastic tumours',
      'trophoblastic neoplasms',
    ],
  },
  {
    label: 'Invasive mole',
    parents: ['Gestational trophoblastic neoplasia'],
    synonyms: ['chorioadenoma destruens'],
  },
  {
    label: 'Hydatidiform mole',
    parents: ['Gestational trophoblastic disease'],
    synonyms: ['molar pregnancy'],
  },
  { label: 'Lobular carcinoma in situ', abbreviations: ['LCIS'] },
  {
    label: 'Ovarian cancer',
    parents: ['Solid tumours'],
    synonyms: [
      'ovarian carcinoma',
      'carcinoma of the ovary',
      'cancer of the ovary',
      'adenocarcinoma of the ovary',
      'ovarian adenocarcinoma',
      'ovarian malignancy',
    ],
  },
  {
    label: 'Low-grade serous ovarian cancer',
    parents: ['Ovarian cancer'],
    abbreviations: ['LGSOC'],
  },
  {
    label: 'Ovarian, fallopian tube or primary peritoneal cancer',
    parents: ['Ovarian cancer', 'Fallopian tube cancer', 'Primary peritoneal cancer'],
    synonyms: [
      'ovarian, fallopian tube, or primary peritoneal cancer',
      'ovarian, fallopian tube, or primary peritoneal carcinoma',
      'ovarian, fallopian tube or primary peritoneal carcinoma',
    ],
  },
  {
    label: 'Primary peritoneal cancer',
    parents: ['Solid tumours'],
    synonyms: ['primary peritoneal carcinoma'],
  },
  {
    label: 'Uterine cancer',
    parents: ['Solid tumours'],
    synonyms: ['cancer of the uterus', 'carcinoma of the uterus'],
  },
  {
    label: 'Endometrial cancer',
    parents: ['Uterine cancer'],
    synonyms: [
      'endometrial carcinoma',
      'carcinoma of the endometrium',
      'cancer of the endometrium',
      'endometrial adenocarcinoma',
      'adenocarcinoma of the endometrium',
    ],
  },
  { label: 'Uterine sarcoma', parents: ['Uterine cancer', 'Sarcoma'] },
  { label: 'Vaginal cancer', parents: ['Solid tumours'], synonyms: ['carcinoma of the vagina'] },
  { label: 'Vaginal intraepithelial neoplasia', parents: ['Premalignant genital lesions'] },
  {
    label: 'Vulvar cancer',
    parents: ['Solid tumours'],
    synonyms: ['vulval cancer', 'carcinoma of the vulva', 'vulvar carcinoma'],
  },
  { label: 'Vulvar intraepithelial neoplasia', parents: ['Premalignant genital lesions'] },
];
