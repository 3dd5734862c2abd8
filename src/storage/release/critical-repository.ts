import { eq, sql } from 'drizzle-orm';
import groupBy from 'lodash/groupBy';

import type { CriticalEntry } from '@/models/critical-entry';
import { euRecordSchema } from '@/models/eu/eu-record';

import type { Database } from '../database';
import { criticalEntries, criticalProducts } from './schema/critical';
import { euRecords } from './schema/tracking';

const productSchema = euRecordSchema.pick({ name: true, company: true, useSummary: true });

/** In the order of the Union list, each with its products by name. */
export async function listCriticalEntries(database: Database): Promise<CriticalEntry[]> {
  const entryRows = await database
    .select()
    .from(criticalEntries)
    .orderBy(criticalEntries.entryIndex);
  const productRows = await database
    .select({
      entryIndex: criticalProducts.entryIndex,
      medicineId: euRecords.medicineId,
      name: sql`${euRecords.record} ->> 'name'`,
      company: sql`${euRecords.record} ->> 'company'`,
      useSummary: sql`${euRecords.record} -> 'useSummary'`.mapWith(euRecords.record),
    })
    .from(criticalProducts)
    .innerJoin(euRecords, eq(euRecords.key, criticalProducts.euRecordKey))
    .orderBy(euRecords.sortName, euRecords.key);
  const productRowsByEntry = groupBy(productRows, 'entryIndex');
  return entryRows.map(({ entryIndex, ...substance }) => ({
    ...substance,
    products: (productRowsByEntry[entryIndex] ?? []).map((row) => ({
      medicineId: row.medicineId,
      ...productSchema.parse({ ...row, useSummary: row.useSummary ?? undefined }),
    })),
  }));
}
