import { getTableName, gt, sql } from 'drizzle-orm';
import { z } from 'zod';

import { euRecordSchema } from '@/models/eu/eu-record';

import type { Database } from '../database';
import { euRecords } from './schema/tracking';
import { buildDelistedSql } from './status-conditions';

const BATCH_SIZE = 500;

const checkedProductSchema = euRecordSchema
  .pick({
    key: true,
    productNumber: true,
    name: true,
    status: true,
    authorisationDate: true,
    firstSeenInRegisterDate: true,
    isConfirmedInRegister: true,
  })
  .extend({ medicineId: z.string(), isDelisted: z.boolean() });
export type CheckedProduct = z.infer<typeof checkedProductSchema>;

/** The few fields that the Union Register check compares, so that a refresh parses no whole record. */
export async function listCheckedProducts(database: Database): Promise<CheckedProduct[]> {
  const products: CheckedProduct[] = [];
  // In batches, because each row is copied three times on its way from SQLite.
  for (;;) {
    const batch = await listBatch(database, products.at(-1)?.key ?? '');
    products.push(...batch);
    if (batch.length < BATCH_SIZE) return products;
  }
}

async function listBatch(database: Database, previousKey: string): Promise<CheckedProduct[]> {
  const rows = await database
    .select({
      key: euRecords.key,
      medicineId: euRecords.medicineId,
      status: euRecords.status,
      isConfirmedInRegister: euRecords.isConfirmedInRegister,
      isDelisted: sql.raw(buildDelistedSql(getTableName(euRecords))).mapWith(Boolean),
      productNumber: sql`json_extract(${euRecords.record}, '$.productNumber')`,
      name: sql`json_extract(${euRecords.record}, '$.name')`,
      authorisationDate: sql`json_extract(${euRecords.record}, '$.authorisationDate')`,
      firstSeenInRegisterDate: sql`json_extract(${euRecords.record}, '$.firstSeenInRegisterDate')`,
    })
    .from(euRecords)
    .where(gt(euRecords.key, previousKey))
    .orderBy(euRecords.key)
    .limit(BATCH_SIZE);
  return z.array(checkedProductSchema).parse(rows);
}
