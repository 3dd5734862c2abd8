import type { OpenFdaEndpoint } from '@/services/open-fda';

export type FieldType = 'text' | 'keyword' | 'date' | 'long';

/** `exactText` is a text field with a keyword sub-field named `.exact`. */
type Mapping = Record<string, FieldType | 'exactText'>;

const EXACT_SUFFIX = /\.exact$/;

const DECISION_MAPPING: Mapping = {
  applicant: 'exactText',
  product_code: 'keyword',
  decision_date: 'date',
  date_received: 'date',
};

const HARMONISED_DRUG_MAPPING: Mapping = {
  'openfda.application_number': 'exactText',
  'openfda.brand_name': 'exactText',
  'openfda.generic_name': 'exactText',
  'openfda.manufacturer_name': 'exactText',
  'openfda.product_type': 'exactText',
  'openfda.substance_name': 'exactText',
};

/** Part of openFDA's published index mappings. A client that queries another field adds it here. */
const MAPPINGS: Record<OpenFdaEndpoint, Mapping> = {
  'device/pma': {
    ...DECISION_MAPPING,
    pma_number: 'keyword',
    supplement_number: 'keyword',
    decision_code: 'keyword',
    trade_name: 'exactText',
    generic_name: 'exactText',
  },
  'device/510k': {
    ...DECISION_MAPPING,
    k_number: 'exactText',
    decision_code: 'exactText',
    device_name: 'exactText',
  },
  'device/enforcement': {
    recall_number: 'exactText',
    event_id: 'long',
    recalling_firm: 'exactText',
    classification: 'exactText',
    product_type: 'exactText',
    product_description: 'text',
    reason_for_recall: 'text',
    report_date: 'date',
  },
  'drug/drugsfda': {
    ...HARMONISED_DRUG_MAPPING,
    application_number: 'keyword',
    sponsor_name: 'keyword',
    'products.brand_name': 'exactText',
    'products.active_ingredients.name': 'exactText',
    'submissions.submission_type': 'keyword',
    'submissions.submission_status': 'keyword',
    'submissions.submission_class_code': 'keyword',
    'submissions.submission_status_date': 'date',
  },
  'drug/label': {
    ...HARMONISED_DRUG_MAPPING,
    id: 'keyword',
    set_id: 'keyword',
    'openfda.is_original_packager': 'keyword',
    effective_time: 'date',
    indications_and_usage: 'text',
  },
};

export const ENDPOINTS = Object.keys(MAPPINGS) as OpenFdaEndpoint[];

/** Throws for an unknown field, where openFDA would hide the typo behind "No matches found!". */
export function getFieldType(endpoint: OpenFdaEndpoint, field: string): FieldType {
  const mappedType = MAPPINGS[endpoint][getFieldPath(field)];
  const isExact = EXACT_SUFFIX.test(field);
  if (mappedType === 'exactText') return isExact ? 'keyword' : 'text';
  if (!mappedType || isExact) throw new Error(`Unknown field of ${endpoint}: ${field}`);
  return mappedType;
}

export function getFieldPath(field: string): string {
  return field.replace(EXACT_SUFFIX, '');
}
