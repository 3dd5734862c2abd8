import max from 'lodash/max';

import { isOpinionStatus } from '@/models/eu/eu-status';
import type { EuRecord } from '@/models/eu/eu-record';
import {
  applyRegisterFinding,
  checkRegister,
  setAuthorisationDate,
} from '@/models/eu/register-check';
import {
  getRegisterPageUrl,
  getRegisterSerialNumber,
  parseRegisterList,
  REGISTER_LIST_PATH,
  type RegisterList,
} from '@/models/eu/register-list';
import { isNamesakePage, readRegisterPage } from '@/models/eu/register-procedures';
import { getSourceReport, type ReleaseMetadata } from '@/models/release';
import { hasLostTooManyRows } from '@/models/row-loss';
import type { Database } from '@/storage/database';
import { listLinkedMedicines, saveMedicines } from '@/storage/release/medicine-repository';
import { getReleaseMetadata } from '@/storage/release/metadata-repository';
import {
  matchStoredProducts,
  type ProductMatches,
} from '@/storage/release/register-check-repository';

import type { HttpClient } from '../http-client';
import { createInvalidBodyError, RequestError } from '../request-error';
import type { Confirmation } from './confirmation';
import {
  buildRegisterPayload,
  registerPayloadSchema,
  type CheckedEntry,
  type RegisterPayload,
} from './register-payload';

const SOURCE_ID = 'union-register';
const MAX_PAGES_PER_REFRESH = 10;

export function createUnionRegisterConfirmation(
  httpClient: HttpClient,
  registerUrl: string,
): Confirmation {
  return {
    sourceId: SOURCE_ID,
    async fetchPayload(metadata, today, storedPayload, queryRelease) {
      const register = readRegisterList(await httpClient.getText(registerUrl + REGISTER_LIST_PATH));
      checkCompleteness(register, metadata);
      const payload = buildRegisterPayload(
        register,
        registerPayloadSchema.safeParse(storedPayload).data,
        today,
      );
      const matches = await queryRelease((database) =>
        matchStoredProducts(database, payload.entries),
      );
      return addProductPages(payload, matches, (serialNumber) =>
        httpClient.getText(getRegisterPageUrl(serialNumber, registerUrl)),
      );
    },
    applyPayload: async (database, payload) =>
      applyRegisterList(database, registerPayloadSchema.parse(payload)),
  };
}

function readRegisterList(html: string): RegisterList {
  try {
    return parseRegisterList(html);
  } catch {
    throw createInvalidBodyError('The Union Register');
  }
}

function checkCompleteness({ entries }: RegisterList, metadata: ReleaseMetadata): void {
  const expectedCount = getSourceReport(metadata, SOURCE_ID).keptCount;
  if (hasLostTooManyRows(expectedCount, entries.length)) {
    throw new RequestError(
      'invalidBody',
      `The Union Register's list is incomplete: it has ${entries.length} products, and had ${expectedCount}. Try again later.`,
    );
  }
}

function lacksAuthorisationDate({
  status,
  firstSeenInRegisterDate,
}: Pick<EuRecord, 'status' | 'firstSeenInRegisterDate'>): boolean {
  return isOpinionStatus(status) || firstSeenInRegisterDate !== null;
}

/** The list has no dates. A page that cannot be read leaves its product "first seen" until a later refresh. */
async function addProductPages(
  payload: RegisterPayload,
  { entriesByProduct, unconfirmedProducts }: ProductMatches<CheckedEntry>,
  downloadPage: (serialNumber: string) => Promise<string>,
): Promise<RegisterPayload> {
  const undatedEntries = unconfirmedProducts
    .filter(lacksAuthorisationDate)
    .flatMap(({ productNumber }) => entriesByProduct.get(productNumber) ?? [])
    .filter(({ page }) => !page);
  const datedEntries = new Map<CheckedEntry, CheckedEntry>();
  for (const entry of undatedEntries.slice(0, MAX_PAGES_PER_REFRESH)) {
    const page = await downloadPage(getRegisterSerialNumber(entry.euNumber))
      .then(readRegisterPage)
      .catch(() => null);
    if (!page) break;
    if (page.authorisationDate) datedEntries.set(entry, { ...entry, page });
  }
  return { ...payload, entries: payload.entries.map((entry) => datedEntries.get(entry) ?? entry) };
}

function applyProductPage(record: EuRecord, { euNumber, page }: CheckedEntry): EuRecord {
  if (
    !page?.authorisationDate ||
    !lacksAuthorisationDate(record) ||
    isNamesakePage(page, record.key)
  )
    return record;
  const pageUrl = getRegisterPageUrl(getRegisterSerialNumber(euNumber));
  return setAuthorisationDate(record, page.authorisationDate, pageUrl);
}

async function applyRegisterList(database: Database, register: RegisterPayload): Promise<void> {
  const releaseListDate = getSourceReport(await getReleaseMetadata(database), SOURCE_ID).dataDate;
  // An older list would tag every product that was authorised since.
  if (releaseListDate && register.date < releaseListDate) return;

  const { entriesByProduct, unconfirmedProducts } = await matchStoredProducts(
    database,
    register.entries,
  );
  const findings = checkRegister(unconfirmedProducts, entriesByProduct);
  const changedIds = unconfirmedProducts
    .filter(
      (product) =>
        findings.has(product.productNumber) ||
        (lacksAuthorisationDate(product) && entriesByProduct.get(product.productNumber)?.page),
    )
    .map((product) => product.medicineId);
  if (changedIds.length === 0) return;

  const applyFinding = (record: EuRecord): EuRecord => {
    const entry = entriesByProduct.get(record.productNumber);
    const date = entry?.firstSeenDate ?? register.date;
    // The release's own list lacked every product that it still calls an opinion.
    const absentDates = [entry?.lastAbsentDate, releaseListDate];
    const earliestDate = max(absentDates.filter((absentDate) => absentDate && absentDate <= date));
    const checkedRecord = applyRegisterFinding(record, findings.get(record.productNumber), {
      date,
      earliestDate,
    });
    return entry
      ? applyProductPage({ ...checkedRecord, euNumber: entry.euNumber }, entry)
      : checkedRecord;
  };
  const medicines = await listLinkedMedicines(database, changedIds);
  await saveMedicines(
    database,
    medicines.map(({ eu, ...medicine }) => ({ ...medicine, eu: eu && applyFinding(eu) })),
  );
}
