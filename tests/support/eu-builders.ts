import type { EmaMedicine } from '@/models/eu/ema-medicine';
import type { EuRecord } from '@/models/eu/eu-record';
import type { RegisterPage } from '@/models/eu/register-page';
import { buildTableRecord } from '@/models/eu/table-record';

export function buildEmaMedicine(overrides: Partial<EmaMedicine> = {}): EmaMedicine {
  return {
    productNumber: 'EMEA/H/C/009001',
    name: 'Velmora',
    ingredient: 'velmoranib',
    company: 'Northfield Pharma B.V.',
    status: 'authorised',
    opinionOutcome: null,
    opinionDate: '2024-01-25',
    authorisationDate: '2024-03-21',
    endDate: null,
    lastUpdatedDate: '2024-04-02',
    isConditional: false,
    isExceptional: false,
    isOrphan: false,
    isPrime: false,
    isAtmp: false,
    isGeneric: false,
    isBiosimilar: false,
    atcCodes: ['L01EX99'],
    indication: 'Velmora is indicated for the treatment of adults with advanced melanoma.',
    url: 'https://www.ema.europa.eu/en/medicines/human/EPAR/velmora',
    ...overrides,
  };
}

export function buildEmaOpinion(overrides: Partial<EmaMedicine> = {}): EmaMedicine {
  return buildEmaMedicine({
    status: 'opinion',
    opinionOutcome: 'positive',
    opinionDate: '2026-06-25',
    authorisationDate: null,
    ...overrides,
  });
}

export function buildEuRecord(overrides: Partial<EuRecord> = {}): EuRecord {
  return { ...buildTableRecord(buildEmaMedicine()), ...overrides };
}

export function buildRegisterPage(overrides: Partial<RegisterPage> = {}): RegisterPage {
  return {
    serialNumber: '9001',
    recordKey: 'eu-009001',
    authorisationDate: '2024-03-21',
    switchDate: null,
    readDate: '2026-08-01',
    wasConditional: false,
    ...overrides,
  };
}
