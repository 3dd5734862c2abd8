import { and, eq, getTableName, gt, inArray, isNotNull, max, or, sql } from 'drizzle-orm';
import { z } from 'zod';

import { euRecordSchema } from '@/models/eu/eu-record';
import { OPINION_STATUSES } from '@/models/eu/eu-status';
import type { RegisterEntry } from '@/models/eu/register-list';
import { RegisterMatcher, type RegisterCandidate } from '@/models/eu/register-matching';

import type { Database } from '../database';
import { buildValueList } from '../value-list';
import { euRecords } from './schema/tracking';
import { buildDelistedSql } from './status-conditions';

const BATCH_SIZE = 100;
const PRODUCT_NUMBER = sql`json_extract(${euRecords.record}, '$.productNumber')`;

const { shape } = euRecordSchema;
const candidateSchema = z
  .tuple([shape.productNumber, shape.name, shape.status, shape.authorisationDate])
  .transform(([productNumber, name, status, authorisationDate]) => ({
    productNumber,
    name,
    status,
    authorisationDate,
  }));

const checkedProductSchema = euRecordSchema
  .pick({
    productNumber: true,
    status: true,
    firstSeenInRegisterDate: true,
    isConfirmedInRegister: true,
  })
  .extend({ medicineId: z.string(), isDelisted: z.boolean() });
type CheckedProduct = z.infer<typeof checkedProductSchema>;

export interface ProductMatches<Entry> {
  /** By product number. */
  entriesByProduct: Map<string, Entry>;
  /** The only products that the Register can change. */
  unconfirmedProducts: CheckedProduct[];
}

/** Matches the Union Register's `entries` with the EU records, of which it holds one batch at a time. */
export async function matchStoredProducts<Entry extends RegisterEntry>(
  database: Database,
  entries: Entry[],
): Promise<ProductMatches<Entry>> {
  const matcher = new RegisterMatcher(entries);
  let previousKey: string | null = '';
  while (previousKey !== null) {
    const { candidates, lastKey } = await readCandidateBatch(database, previousKey);
    matcher.addProducts(candidates);
    previousKey = lastKey;
  }
  const entriesByProduct = matcher.getEntriesByProduct();
  return {
    entriesByProduct,
    unconfirmedProducts: await listUnconfirmedProducts(database, [...entriesByProduct.keys()]),
  };
}

async function readCandidateBatch(
  database: Database,
  previousKey: string,
): Promise<{ candidates: RegisterCandidate[]; lastKey: string | null }> {
  const batch = database
    .select({ key: euRecords.key, record: euRecords.record })
    .from(euRecords)
    .where(gt(euRecords.key, previousKey))
    .orderBy(euRecords.key)
    .limit(BATCH_SIZE)
    .as('batch');
  // One JSON text, because each value of a result is copied separately from SQLite's thread.
  const [row] = await database
    .select({
      lastKey: max(batch.key),
      json: sql<string>`json_group_array(
        json_extract(${batch.record}, '$.productNumber', '$.name', '$.status', '$.authorisationDate'))`,
    })
    .from(batch);
  return {
    candidates: z.array(candidateSchema).parse(JSON.parse(row?.json ?? '[]')),
    lastKey: row?.lastKey ?? null,
  };
}

/** Opinions, authorisations without a date, and authorisations whose tag differs from the list. */
async function listUnconfirmedProducts(
  database: Database,
  listedProductNumbers: string[],
): Promise<CheckedProduct[]> {
  const isListed = inArray(PRODUCT_NUMBER, buildValueList(listedProductNumbers));
  const firstSeenDate = sql`json_extract(${euRecords.record}, '$.firstSeenInRegisterDate')`;
  const rows = await database
    .select({
      medicineId: euRecords.medicineId,
      productNumber: PRODUCT_NUMBER,
      status: euRecords.status,
      firstSeenInRegisterDate: firstSeenDate,
      isConfirmedInRegister: euRecords.isConfirmedInRegister,
      isDelisted: sql.raw(buildDelistedSql(getTableName(euRecords))).mapWith(Boolean),
    })
    .from(euRecords)
    .where(
      or(
        inArray(euRecords.status, OPINION_STATUSES),
        isNotNull(firstSeenDate),
        and(
          eq(euRecords.status, 'authorised'),
          sql`${euRecords.isConfirmedInRegister} IS NOT (${isListed})`,
        ),
      ),
    )
    .orderBy(euRecords.key);
  return z.array(checkedProductSchema).parse(rows);
}
