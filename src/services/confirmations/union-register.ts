import { applyRegisterFinding, checkRegister } from '@/models/eu/register-check';
import {
  parseRegisterList,
  REGISTER_LIST_PATH,
  registerListSchema,
  type RegisterList,
} from '@/models/eu/register-list';
import { getSourceReport, type ReleaseMetadata } from '@/models/release';
import { hasLostTooManyRows } from '@/models/row-loss';
import type { Database } from '@/storage/database';
import { listLinkedMedicines, saveMedicines } from '@/storage/release/medicine-repository';
import { getReleaseMetadata } from '@/storage/release/metadata-repository';
import { listCheckedProducts } from '@/storage/release/register-check-repository';

import type { HttpClient } from '../http-client';
import type { Confirmation } from './confirmation';

const SOURCE_ID = 'union-register';

export function createUnionRegisterConfirmation(
  httpClient: HttpClient,
  registerUrl: string,
): Confirmation {
  return {
    sourceId: SOURCE_ID,
    fetchPayload: async (metadata) =>
      readPayload(await httpClient.getText(registerUrl + REGISTER_LIST_PATH), metadata),
    applyPayload: async (database, payload) =>
      applyRegisterList(database, registerListSchema.parse(payload)),
  };
}

function readPayload(html: string, metadata: ReleaseMetadata): RegisterList {
  const { date, entries } = parseRegisterList(html);
  const expectedCount = getSourceReport(metadata, SOURCE_ID).keptCount;
  if (hasLostTooManyRows(expectedCount, entries.length)) {
    throw new Error(
      `The Union Register's list is incomplete: it has ${entries.length} products, and had ${expectedCount}.`,
    );
  }
  return { date, entries };
}

async function applyRegisterList(database: Database, register: RegisterList): Promise<void> {
  const releaseListDate = getSourceReport(await getReleaseMetadata(database), SOURCE_ID).dataDate;
  // An older list would tag every product that was authorised since.
  if (releaseListDate && register.date < releaseListDate) return;

  const products = await listCheckedProducts(database);
  const findings = checkRegister(products, register.entries);
  if (findings.size === 0) return;

  const changedIds = products
    .filter((product) => findings.has(product.productNumber))
    .map((product) => product.medicineId);
  const medicines = await listLinkedMedicines(database, changedIds);
  await saveMedicines(
    database,
    medicines.map(({ eu, ...medicine }) => ({
      ...medicine,
      eu: eu && applyRegisterFinding(eu, findings.get(eu.productNumber), register.date),
    })),
  );
}
