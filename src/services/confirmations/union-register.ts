import min from 'lodash/min';
import { z } from 'zod';

import { calendarDateSchema, type CalendarDate } from '@/models/calendar-date';
import { applyRegisterFinding, checkRegister } from '@/models/eu/register-check';
import {
  parseRegisterList,
  REGISTER_LIST_PATH,
  registerEntrySchema,
  registerListSchema,
  type RegisterList,
} from '@/models/eu/register-list';
import { matchRegisterEntries } from '@/models/eu/register-matching';
import { getSourceReport, type ReleaseMetadata } from '@/models/release';
import { hasLostTooManyRows } from '@/models/row-loss';
import type { Database } from '@/storage/database';
import { listLinkedMedicines, saveMedicines } from '@/storage/release/medicine-repository';
import { getReleaseMetadata } from '@/storage/release/metadata-repository';
import { listCheckedProducts } from '@/storage/release/register-check-repository';

import type { HttpClient } from '../http-client';
import { createInvalidBodyError, RequestError } from '../request-error';
import type { Confirmation } from './confirmation';

const SOURCE_ID = 'union-register';

const payloadSchema = registerListSchema.extend({
  /** Each with the date of the first list in which this phone saw it. */
  entries: z.array(registerEntrySchema.extend({ firstSeenDate: calendarDateSchema })),
});
type Payload = z.infer<typeof payloadSchema>;

export function createUnionRegisterConfirmation(
  httpClient: HttpClient,
  registerUrl: string,
): Confirmation {
  return {
    sourceId: SOURCE_ID,
    async fetchPayload(metadata, today, storedPayload) {
      const register = readRegisterList(await httpClient.getText(registerUrl + REGISTER_LIST_PATH));
      checkCompleteness(register, metadata);
      return buildPayload(register, payloadSchema.safeParse(storedPayload).data, today);
    },
    applyPayload: async (database, payload) =>
      applyRegisterList(database, payloadSchema.parse(payload)),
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

function buildPayload(
  { date, entries }: RegisterList,
  storedPayload: Payload | undefined,
  today: CalendarDate,
): Payload {
  // An older list would turn an authorisation back into an opinion.
  if (storedPayload && date < storedPayload.date && storedPayload.date <= today)
    return storedPayload;
  const firstSeenDates = new Map(
    storedPayload?.entries.map((entry) => [entry.euNumber, entry.firstSeenDate]),
  );
  return {
    date,
    entries: entries.map((entry) => ({
      ...entry,
      firstSeenDate: min([firstSeenDates.get(entry.euNumber), date]) ?? date,
    })),
  };
}

async function applyRegisterList(database: Database, register: Payload): Promise<void> {
  const releaseListDate = getSourceReport(await getReleaseMetadata(database), SOURCE_ID).dataDate;
  // An older list would tag every product that was authorised since.
  if (releaseListDate && register.date < releaseListDate) return;

  const products = await listCheckedProducts(database);
  const findings = checkRegister(products, register.entries);
  if (findings.size === 0) return;

  const entriesByProduct = matchRegisterEntries(products, register.entries);
  const changedIds = products
    .filter((product) => findings.has(product.productNumber))
    .map((product) => product.medicineId);
  const medicines = await listLinkedMedicines(database, changedIds);
  await saveMedicines(
    database,
    medicines.map(({ eu, ...medicine }) => ({
      ...medicine,
      eu:
        eu &&
        applyRegisterFinding(
          eu,
          findings.get(eu.productNumber),
          entriesByProduct.get(eu.productNumber)?.firstSeenDate ?? register.date,
        ),
    })),
  );
}
