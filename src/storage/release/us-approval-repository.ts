import { inArray, notInArray, or, sql, type SQL } from 'drizzle-orm';

import type { UsStatus } from '@/models/us/us-record';

import type { Database } from '../database';
import { usRecords } from './schema/tracking';

const DATASET_STATUSES: UsStatus[] = ['approved', 'discontinued', 'revoked'];

/** Those of `applicationDigits` that a stored record has. Its search text holds every number. */
export async function listStoredApplicationDigits(
  database: Database,
  applicationDigits: string[],
): Promise<string[]> {
  const rows = await database
    .select({ searchText: usRecords.searchText })
    .from(usRecords)
    .where(buildAnyTermCondition(applicationDigits));
  return applicationDigits.filter((digits) => rows.some((row) => row.searchText.includes(digits)));
}

/** Medicines whose US record awaits confirmation, or holds one of the folded `terms`. */
export async function listMergeCandidateIds(
  database: Database,
  terms: string[],
): Promise<string[]> {
  // The subquery reads only the list's covering index, not the records.
  const keys = database
    .select({ key: usRecords.key })
    .from(usRecords)
    .where(or(notInArray(usRecords.status, DATASET_STATUSES), buildAnyTermCondition(terms)));
  const rows = await database
    .select({ id: usRecords.medicineId })
    .from(usRecords)
    .where(inArray(usRecords.key, keys));
  return rows.map((row) => row.id);
}

function buildAnyTermCondition(terms: string[]): SQL {
  return or(...terms.map((term) => sql`instr(${usRecords.searchText}, ${term}) > 0`)) ?? sql`false`;
}
