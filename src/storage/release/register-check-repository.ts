import { sql } from 'drizzle-orm';
import { z } from 'zod';

import { euRecordSchema } from '@/models/eu/eu-record';

import type { Database } from '../database';
import { euRecords } from './schema/tracking';

const checkedProductSchema = euRecordSchema
  .pick({
    productNumber: true,
    name: true,
    status: true,
    authorisationDate: true,
    isConfirmedInRegister: true,
  })
  .extend({ medicineId: z.string() });

/** The few fields that the Union Register check compares, so that a refresh parses no whole record. */
export async function listCheckedProducts(
  database: Database,
): Promise<z.infer<typeof checkedProductSchema>[]> {
  const rows = await database
    .select({
      medicineId: euRecords.medicineId,
      status: euRecords.status,
      isConfirmedInRegister: euRecords.isConfirmedInRegister,
      productNumber: sql`json_extract(${euRecords.record}, '$.productNumber')`,
      name: sql`json_extract(${euRecords.record}, '$.name')`,
      authorisationDate: sql`json_extract(${euRecords.record}, '$.authorisationDate')`,
    })
    .from(euRecords);
  return z.array(checkedProductSchema).parse(rows);
}
