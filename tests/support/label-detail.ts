import { sql } from 'drizzle-orm';

import { parseLabelDetail, selectLabelRows } from '@/storage/release/label-detail';

/** What a medicine's page reads for `recordKey`, whose record need not be in `database`. */
export async function readLabelDetail(database, recordKey) {
  const columns = selectLabelRows(sql`${recordKey}`.inlineParams());
  const [rows] = await database.select(columns).from(sql`(select 1)`);
  return parseLabelDetail(rows);
}

export async function findLabel(database, recordKey) {
  return (await readLabelDetail(database, recordKey)).label;
}

export async function findMolecularProfile(database, recordKey) {
  return (await readLabelDetail(database, recordKey)).profile;
}
