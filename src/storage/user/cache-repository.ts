import { sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Database } from '../database';
import { cachedConfirmations, cachedLiveRecords, viewedLists } from './schema';

/** The size of the cache tables, which share `user.db` with the user's own records. */
export async function getCacheByteCount(database: Database): Promise<number> {
  const [confirmations] = await database
    .select({ byteCount: sumByteCounts(cachedConfirmations.payload) })
    .from(cachedConfirmations);
  const [liveRecords] = await database
    .select({ byteCount: sumByteCounts(cachedLiveRecords.record) })
    .from(cachedLiveRecords);
  return (confirmations?.byteCount ?? 0) + (liveRecords?.byteCount ?? 0);
}

export async function clearCacheTables(database: Database): Promise<void> {
  await database.delete(cachedConfirmations);
  await database.delete(cachedLiveRecords);
  await database.delete(viewedLists);
}

function sumByteCounts(column: SQLiteColumn): SQL<number> {
  return sql`total(octet_length(${column}))`;
}
