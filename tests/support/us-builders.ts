import type { ActionDate } from '@/models/us/action-date';
import type { DrugsFdaApplication } from '@/models/us/drugs-fda-application';
import type {
  Announcement,
  CellGeneProduct,
  CompilationRow,
  PurpleBookRow,
} from '@/models/us/source-rows';
import type { UsRecord } from '@/models/us/us-record';

export function buildUsRecord(overrides: Partial<UsRecord> = {}): UsRecord {
  return {
    key: 'us-900001-veltrana',
    aliasKeys: [],
    name: 'Veltrana',
    otherNames: [],
    announcedApplicationDigits: null,
    hasMarketingStatus: true,
    actionDates: [],
    ingredient: 'veltranib',
    company: 'Norvane',
    applicationNumbers: ['NDA900001'],
    status: 'approved',
    statusDate: '2024-03-14',
    approvalDate: '2024-03-14',
    isNewUse: false,
    isNovel: false,
    isBiosimilar: false,
    isCellGeneTherapy: false,
    openActionDates: [],
    sourceUrl: 'https://example.org/us/900001',
    events: [],
    ...overrides,
  };
}

export function buildProduct(name = 'VELTRANA', ingredient = 'VELTRANIB', isDiscontinued = false) {
  return { name, ingredient, isDiscontinued };
}

export function buildApplication(
  overrides: Partial<DrugsFdaApplication> = {},
): DrugsFdaApplication {
  return {
    applicationNumber: 'NDA900001',
    company: 'NORVANE',
    approvalDate: '2024-03-14',
    efficacySupplementDates: [],
    products: [buildProduct()],
    ...overrides,
  };
}

export function buildSubmission(date: string, type = 'ORIG', status = 'AP', classCode = 'TYPE 1') {
  return {
    submission_type: type,
    submission_status: status,
    submission_status_date: date.replaceAll('-', ''),
    submission_class_code: classCode,
  };
}

export function buildOpenFdaProduct(overrides = {}) {
  return {
    product_number: '001',
    brand_name: 'VELTRANA',
    active_ingredients: [{ name: 'VELTRANIB' }],
    marketing_status: 'Prescription',
    ...overrides,
  };
}

/** A drug/drugsfda result in openFDA's wire format. */
export function buildOpenFdaApplication(overrides = {}) {
  return {
    application_number: 'NDA900001',
    sponsor_name: 'NORVANE',
    submissions: [buildSubmission('2024-03-14')],
    products: [buildOpenFdaProduct()],
    ...overrides,
  };
}

export function buildPurpleBookRow(overrides: Partial<PurpleBookRow> = {}): PurpleBookRow {
  return {
    applicationNumber: 'BLA900002',
    name: 'Quorzel',
    ingredient: 'quorzelimab',
    company: 'Aldane Biologics',
    approvalDate: '2015-06-17',
    isOriginal: true,
    isBiosimilar: false,
    status: 'approved',
    ...overrides,
  };
}

export function buildCompilationRow(overrides: Partial<CompilationRow> = {}): CompilationRow {
  return {
    applicationNumbers: ['NDA900001'],
    name: 'Veltrana',
    ingredient: 'veltranib',
    company: 'Norvane',
    approvalDate: '2024-03-14',
    ...overrides,
  };
}

export function buildAnnouncement(overrides: Partial<Announcement> = {}): Announcement {
  return {
    name: 'Veltrana',
    ingredient: 'veltranib',
    date: '2024-03-14',
    summary: 'To treat gout',
    sourceUrl: 'https://example.org/announcement',
    ...overrides,
  };
}

export function buildCellGeneProduct(overrides: Partial<CellGeneProduct> = {}): CellGeneProduct {
  return {
    name: 'DERMAVEX',
    ingredient: 'cultured skin tissue',
    company: 'Aldane Biologics',
    sourceUrl: 'https://example.org/dermavex',
    ...overrides,
  };
}

export function buildActionDate(overrides: Partial<ActionDate> = {}): ActionDate {
  return {
    product: 'Veltrana',
    otherNames: [],
    company: 'Norvane',
    use: 'gout',
    kind: 'firstApproval',
    date: '2024-03-20',
    sourceUrl: 'https://example.org/filing',
    asOfDate: '2024-01-15',
    outcome: null,
    ...overrides,
  };
}
