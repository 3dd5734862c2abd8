import { eq, inArray, type SQL } from 'drizzle-orm';
import compact from 'lodash/compact';
import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import uniq from 'lodash/uniq';

import { getUtcDate } from '@/models/calendar-date';
import { storedEuRecordSchema } from '@/models/eu/eu-record';
import { identifyEvents, listMedicineEvents } from '@/models/events/event-identity';
import { sortEvents } from '@/models/events/event-order';
import type { LinkedMedicine, Medicine } from '@/models/medicine';
import { buildCompanyTopics } from '@/models/search/topic';
import { storedUsRecordSchema } from '@/models/us/us-record';

import type { Database } from '../database';
import { insertRows } from '../insert-rows';
import { buildValueList } from '../value-list';
import { insertEvents, listEvents } from './event-repository';
import {
  buildEuRow,
  buildMedicineRow,
  buildUsRow,
  MEDICINE_COLUMNS,
  parseMedicineRow,
} from './medicine-rows';
import { events } from './schema/events';
import { searchTopics } from './schema/search';
import { aliases, euRecords, medicines, usRecords } from './schema/tracking';

/** Validates and inserts medicines that the database does not hold yet. */
export async function insertMedicines(database: Database, items: LinkedMedicine[]): Promise<void> {
  const usRows = items.flatMap((item) =>
    item.us ? [buildUsRow(item, storedUsRecordSchema.parse(item.us))] : [],
  );
  const euRows = items.flatMap((item) =>
    item.eu ? [buildEuRow(item, storedEuRecordSchema.parse(item.eu))] : [],
  );
  const aliasRows = items.flatMap((item) =>
    uniq([item.id, ...item.aliases]).map((alias) => ({ alias, medicineId: item.id })),
  );
  await insertRows(database, medicines, items.map(buildMedicineRow));
  await insertRows(database, usRecords, usRows);
  await insertRows(database, euRecords, euRows);
  await insertRows(database, aliases, aliasRows);
  await insertEvents(database, items.flatMap(listMedicineEvents));
  await insertNewCompanies(database, items);
}

async function insertNewCompanies(database: Database, items: Medicine[]): Promise<void> {
  const spellings = items.flatMap(({ us, eu }) => compact([us?.company, eu?.company]));
  for (const topic of buildCompanyTopics(spellings)) {
    await database.insert(searchTopics).values(topic).onConflictDoNothing();
  }
}

/**
 * Inserts or replaces. A stored medicine whose id is an alias of a saved one is merged away. Stored
 * events keep their ids, and a new one counts as reported today.
 */
export async function saveMedicines(database: Database, items: LinkedMedicine[]): Promise<void> {
  const replacedIds = items.flatMap((item) => [item.id, ...item.aliases]);
  const storedItems = await listLinkedMedicines(database, replacedIds);
  await database.delete(medicines).where(inArray(medicines.id, buildValueList(replacedIds)));
  for (const table of [usRecords, euRecords, aliases, events]) {
    await database.delete(table).where(inArray(table.medicineId, buildValueList(replacedIds)));
  }
  await insertMedicines(
    database,
    identifyEvents(items, storedItems, () => getUtcDate(new Date())),
  );
}

/** `alias` is any id or record key that the medicine has ever had. */
export async function findMedicine(database: Database, alias: string): Promise<Medicine | null> {
  const medicineId = database
    .select({ id: aliases.medicineId })
    .from(aliases)
    .where(eq(aliases.alias, alias));
  const [medicine] = await selectMedicines(database, inArray(medicines.id, medicineId));
  return medicine ?? null;
}

/** In the order of `ids`; unknown ids are left out. */
export async function listMedicines(database: Database, ids: string[]): Promise<Medicine[]> {
  if (ids.length === 0) return [];
  const medicinesById = keyBy(
    await selectMedicines(database, inArray(medicines.id, buildValueList(ids))),
    'id',
  );
  return ids.flatMap((id) => medicinesById[id] ?? []);
}

/** The medicines with the given `ids`, or all of them. */
export async function listLinkedMedicines(
  database: Database,
  ids?: string[],
): Promise<LinkedMedicine[]> {
  const idList = ids && buildValueList(ids);
  const items = await selectMedicines(database, idList && inArray(medicines.id, idList));
  const aliasRows = await database
    .select()
    .from(aliases)
    .where(idList && inArray(aliases.medicineId, idList))
    .orderBy(aliases.alias);
  const aliasRowsById = groupBy(aliasRows, 'medicineId');
  const eventsByRecord = groupBy(
    await listEvents(database, { medicineIds: ids }),
    ({ medicineId, region }) => `${region} ${medicineId}`,
  );
  return items.map(({ id, us, eu }) => ({
    id,
    us: us && { ...us, events: sortEvents(eventsByRecord[`US ${id}`] ?? []) },
    eu: eu && { ...eu, events: sortEvents(eventsByRecord[`EU ${id}`] ?? []) },
    aliases: (aliasRowsById[id] ?? []).map((row) => row.alias),
  }));
}

async function selectMedicines(
  database: Database,
  condition: SQL | undefined,
): Promise<Medicine[]> {
  const rows = await database
    .select(MEDICINE_COLUMNS)
    .from(medicines)
    .leftJoin(usRecords, eq(usRecords.medicineId, medicines.id))
    .leftJoin(euRecords, eq(euRecords.medicineId, medicines.id))
    .where(condition)
    .orderBy(medicines.id);
  return rows.map(parseMedicineRow);
}
