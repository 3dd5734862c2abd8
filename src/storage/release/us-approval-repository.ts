import { inArray, isNotNull, notInArray, or, sql } from 'drizzle-orm';

import { US_DATASET_STATUSES } from '@/models/us/us-status';

import type { Database } from '../database';
import { aliases, usRecords } from './schema/tracking';

/** Those of `recordKeys` that already resolve to a medicine. */
export async function listStoredKeys(database: Database, recordKeys: string[]): Promise<string[]> {
  const rows = await database.select().from(aliases).where(inArray(aliases.alias, recordKeys));
  return rows.map((row) => row.alias);
}

/** Medicines whose US record awaits confirmation, or holds one of the folded `terms`. */
export async function listMergeCandidateIds(
  database: Database,
  terms: string[],
): Promise<string[]> {
  const termConditions = terms.map((term) => sql`instr(${usRecords.searchText}, ${term}) > 0`);
  // The subquery reads only the list's covering index, not the records.
  const keys = database
    .select({ key: usRecords.key })
    .from(usRecords)
    .where(or(notInArray(usRecords.status, US_DATASET_STATUSES), ...termConditions));
  const rows = await database
    .select({ id: usRecords.medicineId })
    .from(usRecords)
    .where(inArray(usRecords.key, keys));
  return rows.map((row) => row.id);
}

/** The years in which the release has a novel approval. */
export async function listNovelYears(database: Database): Promise<number[]> {
  const rows = await database
    .selectDistinct({ year: sql`substr(${usRecords.novelDate}, 1, 4)`.mapWith(Number) })
    .from(usRecords)
    .where(isNotNull(usRecords.novelDate));
  return rows.map(({ year }) => year);
}
