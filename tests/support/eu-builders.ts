import type { EmaMedicine } from '@/models/eu/ema-medicine';
import type { EuRecord } from '@/models/eu/eu-record';
import type { RegisterEntry } from '@/models/eu/register-list';
import type { RegisterPage } from '@release/records/eu/register-page';
import { buildTableRecord } from '@release/records/eu/table-record';
import { RELEASE_FORMAT_VERSION } from '@/models/release';
import type { UsRecord } from '@/models/us/us-record';
import { createSnapshot } from '@dev/create-snapshot';
import type { BuildInput, PreviousRelease } from '@release/build-input';
import { buildEuRecords } from '@release/records/eu/build-eu-records';
import { linkMedicines } from '@release/records/linking/link-medicines';
import { EU_SOURCES } from '@release/sources/eu';
import { emaMedicinesSource } from '@release/sources/eu/ema-medicines';
import { unionRegisterSource } from '@release/sources/eu/union-register';
import { unionRegisterPagesSource } from '@release/sources/eu/union-register-pages';
import { SnapshotSet } from '@release/sources/snapshot-set';
import type { FetchContext, Source } from '@release/sources/source';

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

export function buildRegisterEntry(overrides: Partial<RegisterEntry> = {}): RegisterEntry {
  return { euNumber: 'EU/1/26/9001', name: 'Velmora', ...overrides };
}

export function setRows<Row>(
  snapshots: SnapshotSet,
  source: Source<Row>,
  rows: Row[],
  dataDate = '2026-09-01',
) {
  snapshots.setSnapshot(source, createSnapshot(rows, dataDate));
}

interface EuSources {
  date?: string;
  medicines?: EmaMedicine[];
  entries?: RegisterEntry[];
  pages?: RegisterPage[];
  previousRelease?: PreviousRelease | null;
}

/** A source that is left out was never supplied. */
export function buildEuInput(sources: EuSources = {}): BuildInput {
  const { date = '2026-09-01', medicines, entries, pages, previousRelease = null } = sources;
  const snapshots = new SnapshotSet();
  if (medicines) setRows(snapshots, emaMedicinesSource, medicines, date);
  if (entries) setRows(snapshots, unionRegisterSource, entries, date);
  if (pages) setRows(snapshots, unionRegisterPagesSource, pages, date);
  return { snapshots, previousRelease, today: date };
}

export function buildEuRelease(input: BuildInput, usRecords: UsRecord[] = []): PreviousRelease {
  return {
    medicines: linkMedicines(usRecords, buildEuRecords(input), input),
    metadata: {
      version: input.today,
      publishedAt: `${input.today}T06:00:00.000Z`,
      formatVersion: RELEASE_FORMAT_VERSION,
      sources: EU_SOURCES.map((source) => input.snapshots.getReport(source.id)),
      decisionWindow: null,
    },
  };
}

function createMemoryDocumentStore() {
  const documents: Uint8Array[] = [];
  return {
    saveDocument: async (bytes: Uint8Array) => String(documents.push(bytes) - 1),
    loadDocument: async (hash: string) => documents[Number(hash)],
  };
}

export function buildEuFetchContext(overrides: Partial<FetchContext>): FetchContext {
  return {
    today: '2026-09-01',
    snapshots: new SnapshotSet(),
    actionDatesFile: '',
    labelBudget: 0,
    registerPageBudget: 10,
    downloadBytes: (url) => Promise.reject(new Error(`Unexpected download of ${url}`)),
    reportProgress: () => {},
    documents: createMemoryDocumentStore(),
    saveCheckpoint: async () => {},
    ...overrides,
  };
}
