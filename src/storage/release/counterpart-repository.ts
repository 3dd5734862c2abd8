import { eq, inArray, notInArray } from 'drizzle-orm';
import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';

import {
  isAuthorisedIn,
  isCounterpartIn,
  listUnauthorisedRegions,
  type Counterparts,
} from '@/models/counterparts';
import { getPrimaryRecord } from '@/models/medicine';
import { parsePublishedValue } from '@/models/published-value';
import { listCounterpartKeys } from '@/models/substances/counterpart-keys';
import { foldText } from '@/models/text-folding';
import { usRecordSchema } from '@/models/us/us-record';

import type { Database } from '../database';
import { findMedicine, listMedicines } from './medicine-repository';
import { recordSubstances, usGenericSubstances } from './schema/counterparts';
import { aliases, usRecords } from './schema/tracking';

/** What has the medicine's ingredients in each region where the medicine itself is not authorised. */
export async function findCounterparts(
  database: Database,
  medicineId: string,
): Promise<Counterparts> {
  const medicine = await findMedicine(database, medicineId);
  const regions = medicine ? listUnauthorisedRegions(medicine) : [];
  if (!medicine || regions.length === 0) return { medicines: [], hasUsGenerics: false };

  const keys = compact([medicine.us, medicine.eu]).flatMap(listCounterpartKeys);
  const ids = union(await listIndexedIds(database, keys), await listUnindexedIds(database, keys));
  const counterparts = (await listMedicines(database, ids)).filter(
    (candidate) =>
      candidate.id !== medicine.id && regions.some((region) => isCounterpartIn(candidate, region)),
  );
  return {
    medicines: sortBy(counterparts, [
      (counterpart) => !regions.some((region) => isAuthorisedIn(counterpart, region)),
      (counterpart) => foldText(getPrimaryRecord(counterpart).name),
    ]),
    hasUsGenerics: regions.includes('US') && (await hasUsGenerics(database, keys)),
  };
}

async function listIndexedIds(database: Database, keys: string[]): Promise<string[]> {
  const rows = await database
    .select({ medicineId: aliases.medicineId })
    .from(recordSubstances)
    .innerJoin(aliases, eq(aliases.alias, recordSubstances.recordKey))
    .where(inArray(recordSubstances.counterpartKey, keys));
  return rows.map((row) => row.medicineId);
}

/** The few US records that the app has added since the release are not in its index. */
async function listUnindexedIds(database: Database, keys: string[]): Promise<string[]> {
  const indexedKeys = database.select({ key: recordSubstances.recordKey }).from(recordSubstances);
  const rows = await database
    .select({ medicineId: usRecords.medicineId, record: usRecords.record })
    .from(usRecords)
    .where(notInArray(usRecords.key, indexedKeys));
  return rows
    .filter((row) =>
      listCounterpartKeys(parsePublishedValue(usRecordSchema, row.record)).some((key) =>
        keys.includes(key),
      ),
    )
    .map((row) => row.medicineId);
}

async function hasUsGenerics(database: Database, keys: string[]): Promise<boolean> {
  const rows = await database
    .select()
    .from(usGenericSubstances)
    .where(inArray(usGenericSubstances.counterpartKey, keys))
    .limit(1);
  return rows.length > 0;
}
