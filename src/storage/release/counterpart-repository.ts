import { eq, inArray, notInArray } from 'drizzle-orm';
import compact from 'lodash/compact';
import differenceBy from 'lodash/differenceBy';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import uniqBy from 'lodash/uniqBy';
import zip from 'lodash/zip';

import { isAuthorisedIn, type Counterparts } from '@/models/counterparts';
import { getPrimaryRecord, getRegionalRecord, type Medicine } from '@/models/medicine';
import { parsePublishedValue } from '@/models/published-value';
import type { Region } from '@/models/region';
import { listCounterpartKeys, listMoietyKeys } from '@/models/substances/counterpart-keys';
import { foldText } from '@/models/text-folding';
import { storedUsRecordSchema } from '@/models/us/us-record';

import type { Database } from '../database';
import { listMedicines } from './medicine-repository';
import {
  recordSubstances,
  usEstablishedMoieties,
  usGenericSubstances,
} from './schema/counterparts';
import { aliases, usRecords } from './schema/tracking';

/** What else has the ingredients of `medicine` in `region`. */
export async function findCounterparts(
  database: Database,
  medicine: Medicine,
  region: Region,
): Promise<Counterparts> {
  const keys = compact([medicine.us, medicine.eu]).flatMap(listCounterpartKeys);
  const medicines = await listMedicinesByKeys(database, keys, region);
  const parts = await listAuthorisedParts(database, medicine, region);
  return {
    medicines: differenceBy(medicines, [medicine], 'id'),
    parts: differenceBy(parts, medicines, 'id'),
    hasUsGenerics: region === 'US' && (await hasUsGenerics(database, keys)),
  };
}

/** Whether the US approved every ingredient before 2006 or on an unknown day. */
export async function isEstablishedSubstance(
  database: Database,
  medicine: Medicine,
): Promise<boolean> {
  const moietyKeys = listMoietyKeys(getPrimaryRecord(medicine, 'US'));
  const establishedCount = await database.$count(
    usEstablishedMoieties,
    inArray(usEstablishedMoieties.moietyKey, moietyKeys),
  );
  return establishedCount === moietyKeys.length;
}

/** Alternates between the ingredients, so that a shortened list has a product of each. */
async function listAuthorisedParts(
  database: Database,
  medicine: Medicine,
  region: Region,
): Promise<Medicine[]> {
  const moietyKeys = listMoietyKeys(getPrimaryRecord(medicine));
  if (moietyKeys.length < 2) return [];
  const productLists = await Promise.all(
    moietyKeys.map(async (key) => {
      const products = await listMedicinesByKeys(database, [key], region);
      return products.filter((product) => isAuthorisedIn(product, region));
    }),
  );
  return uniqBy(compact(zip(...productLists).flat()), 'id');
}

async function listMedicinesByKeys(
  database: Database,
  keys: string[],
  region: Region,
): Promise<Medicine[]> {
  const unindexedIds = region === 'US' ? await listUnindexedIds(database, keys) : [];
  const ids = union(await listIndexedIds(database, keys), unindexedIds);
  const medicines = await listMedicines(database, ids);
  return sortBy(
    medicines.filter((medicine) => getRegionalRecord(medicine, region)),
    [
      (medicine) => !isAuthorisedIn(medicine, region),
      (medicine) => foldText(getPrimaryRecord(medicine, region).name),
    ],
  );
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
      listCounterpartKeys(parsePublishedValue(storedUsRecordSchema, row.record)).some((key) =>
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
