import { desc, eq, inArray, sql, type SQL } from 'drizzle-orm';
import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import uniq from 'lodash/uniq';

import { euRecordSchema } from '@/models/eu/eu-record';
import type { LinkedMedicine, Medicine } from '@/models/medicine';
import { parsePublishedValue } from '@/models/published-value';
import { foldText } from '@/models/text-folding';
import { usRecordSchema } from '@/models/us/us-record';

import type { Database, Page } from '../database';
import { insertRows } from '../insert-rows';
import { buildSearchCondition } from '../search-condition';
import { buildEuRow, buildMedicineRow, buildUsRow } from './medicine-rows';
import { aliases, euRecords, medicines, usRecords } from './schema/tracking';

/** Validates and inserts medicines that the database does not hold yet. */
export async function insertMedicines(database: Database, items: LinkedMedicine[]): Promise<void> {
  const usRows = items.flatMap((item) =>
    item.us ? [buildUsRow(item, usRecordSchema.parse(item.us))] : [],
  );
  const euRows = items.flatMap((item) =>
    item.eu ? [buildEuRow(item, euRecordSchema.parse(item.eu))] : [],
  );
  const aliasRows = items.flatMap((item) =>
    uniq([item.id, ...item.aliases]).map((alias) => ({ alias, medicineId: item.id })),
  );
  await insertRows(database, medicines, items.map(buildMedicineRow));
  await insertRows(database, usRecords, usRows);
  await insertRows(database, euRecords, euRows);
  await insertRows(database, aliases, aliasRows);
}

/** Inserts or replaces. A stored medicine whose id is an alias of a saved one is merged away. */
export async function saveMedicines(database: Database, items: LinkedMedicine[]): Promise<void> {
  const replacedIds = buildValueList(items.flatMap((item) => [item.id, ...item.aliases]));
  await database.delete(medicines).where(inArray(medicines.id, replacedIds));
  for (const table of [usRecords, euRecords, aliases]) {
    await database.delete(table).where(inArray(table.medicineId, replacedIds));
  }
  await insertMedicines(database, items);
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
  return items.map((item) => ({
    ...item,
    aliases: (aliasRowsById[item.id] ?? []).map((row) => row.alias),
  }));
}

/** Names that begin with `search` come first. A blank `search` matches nothing. */
export async function searchMedicines(
  database: Database,
  search: string,
  page: Page,
): Promise<Medicine[]> {
  if (search.trim() === '') return [];
  const rows = await database
    .select({ id: medicines.id })
    .from(medicines)
    .where(buildSearchCondition(medicines.searchText, search))
    .orderBy(
      desc(sql`instr(${medicines.sortName}, ${foldText(search)}) = 1`),
      medicines.sortName,
      medicines.id,
    )
    .limit(page.limit)
    .offset(page.offset);
  return listMedicines(
    database,
    rows.map((row) => row.id),
  );
}

async function selectMedicines(
  database: Database,
  condition: SQL | undefined,
): Promise<Medicine[]> {
  const rows = await database
    .select({ id: medicines.id, us: usRecords.record, eu: euRecords.record })
    .from(medicines)
    .leftJoin(usRecords, eq(usRecords.medicineId, medicines.id))
    .leftJoin(euRecords, eq(euRecords.medicineId, medicines.id))
    .where(condition)
    .orderBy(medicines.id);
  return rows.map(({ id, us, eu }) => ({
    id,
    us: us === null ? null : parsePublishedValue(usRecordSchema, us),
    eu: eu === null ? null : parsePublishedValue(euRecordSchema, eu),
  }));
}

/** One JSON parameter, so that the length of `values` is not bound by SQLite's parameter limit. */
function buildValueList(values: string[]): SQL {
  return sql`(select value from json_each(${JSON.stringify(values)}))`;
}
