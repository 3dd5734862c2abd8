import { getTableName, sql } from 'drizzle-orm';
import { z } from 'zod';

import { euRecordSchema } from '@/models/eu/eu-record';

import type { Database } from '../database';
import { euRecords } from './schema/tracking';
import { buildDelistedSql } from './status-conditions';

const checkedProductSchema = euRecordSchema
  .pick({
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
  const rows = await database
    .select({
      medicineId: euRecords.medicineId,
      status: euRecords.status,
      isConfirmedInRegister: euRecords.isConfirmedInRegister,
      isDelisted: sql.raw(buildDelistedSql(getTableName(euRecords))).mapWith(Boolean),
      productNumber: sql`json_extract(${euRecords.record}, '$.productNumber')`,
      name: sql`json_extract(${euRecords.record}, '$.name')`,
      authorisationDate: sql`json_extract(${euRecords.record}, '$.authorisationDate')`,
      firstSeenInRegisterDate: sql`json_extract(${euRecords.record}, '$.firstSeenInRegisterDate')`,
    })
    .from(euRecords);
  return z.array(checkedProductSchema).parse(rows);
}
