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
