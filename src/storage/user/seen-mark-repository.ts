import { and, inArray, sql } from 'drizzle-orm';

import type { SeenMark } from '@/models/user/seen-mark';

import type { Database } from '../database';
import { insertRows } from '../insert-rows';
import { buildValueList } from '../value-list';
import { seenMarks } from './schema';

// A malformed mark reads as absent, and the next refresh replaces it.
const IS_WELL_FORMED = sql`json_valid(${seenMarks.eventIds})`;

/** The marks of `medicineIds`, or all of them. */
export async function listSeenMarks(
  database: Database,
  medicineIds?: string[],
): Promise<SeenMark[]> {
  return database
    .select()
    .from(seenMarks)
    .where(
      and(
        medicineIds && inArray(seenMarks.medicineId, buildValueList(medicineIds)),
        IS_WELL_FORMED,
      ),
    );
}

/** Each mark's `releaseDate` by medicine id, as JSON text, which crosses from SQLite as one value. */
export async function getSeenDatesJson(database: Database): Promise<string> {
  const [row] = await database
    .select({
      json: sql<string>`json_group_object(${seenMarks.medicineId}, ${seenMarks.releaseDate})`,
    })
    .from(seenMarks)
    .where(IS_WELL_FORMED);
  return row?.json ?? '{}';
}

/** Inserts or replaces by medicine id. */
export async function saveSeenMarks(database: Database, marks: SeenMark[]): Promise<void> {
  await deleteSeenMarks(
    database,
    marks.map(({ medicineId }) => medicineId),
  );
  await insertRows(database, seenMarks, marks);
}

export async function deleteSeenMarks(database: Database, medicineIds: string[]): Promise<void> {
  await database
    .delete(seenMarks)
    .where(inArray(seenMarks.medicineId, buildValueList(medicineIds)));
}
