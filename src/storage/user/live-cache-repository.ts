import { and, desc, eq, inArray, max, notInArray } from 'drizzle-orm';
import getMaximum from 'lodash/max';
import uniqBy from 'lodash/uniqBy';

import type { LivePage } from '@/models/live/live-page';
import type { LiveList, LiveQuery } from '@/models/live/live-query';
import {
  getLiveSearchText,
  getLiveSortDate,
  liveRecordSchema,
  type DatedLiveRecord,
} from '@/models/live/live-record';

import type { Database } from '../database';
import { insertRows } from '../insert-rows';
import { buildSearchCondition } from '../search-condition';
import { cachedLiveRecords as cache } from './schema';

export const MAX_CACHED_RECORDS_PER_LIST = 500;

/** Beyond `MAX_CACHED_RECORDS_PER_LIST`, the records fetched longest ago are evicted. */
export async function cacheLivePage(
  database: Database,
  list: LiveList,
  page: LivePage,
): Promise<void> {
  const isInList = eq(cache.list, list);
  const [latest] = await database
    .select({ batchNumber: max(cache.batchNumber) })
    .from(cache)
    .where(isInList);
  const rows = uniqBy(page.records, 'id').map((record) => ({
    list,
    id: record.id,
    status: record.type === 'trial' ? record.status : null,
    sortDate: getLiveSortDate(record),
    dataDate: page.dataDate,
    batchNumber: (latest?.batchNumber ?? 0) + 1,
    searchText: getLiveSearchText(record),
    record,
  }));
  await database.delete(cache).where(
    and(
      isInList,
      inArray(
        cache.id,
        rows.map((row) => row.id),
      ),
    ),
  );
  await insertRows(database, cache, rows);

  const keptIds = database
    .select({ id: cache.id })
    .from(cache)
    .where(isInList)
    .orderBy(desc(cache.batchNumber))
    .limit(MAX_CACHED_RECORDS_PER_LIST);
  await database.delete(cache).where(and(isInList, notInArray(cache.id, keptIds)));
}

/** All cached matches, as one page. */
export async function searchLiveCache(database: Database, query: LiveQuery): Promise<LivePage> {
  const rows = await database
    .select({ record: cache.record, dataDate: cache.dataDate })
    .from(cache)
    .where(
      and(
        eq(cache.list, query.list),
        query.status ? eq(cache.status, query.status) : undefined,
        buildSearchCondition(cache.searchText, query.term),
      ),
    )
    .orderBy(desc(cache.sortDate), desc(cache.id));
  const records = rows.flatMap((row) => liveRecordSchema.safeParse(row.record).data ?? []);
  return {
    records,
    nextCursor: null,
    totalCount: records.length,
    dataDate: getMaximum(rows.map((row) => row.dataDate)) ?? null,
  };
}

export async function findCachedLiveRecord(
  database: Database,
  id: string,
): Promise<DatedLiveRecord | null> {
  const [row] = await database.select().from(cache).where(eq(cache.id, id));
  const record = liveRecordSchema.safeParse(row?.record).data;
  return row && record ? { record, dataDate: row.dataDate } : null;
}
