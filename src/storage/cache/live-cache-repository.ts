import { and, desc, eq, inArray, max, notInArray } from 'drizzle-orm';
import uniqBy from 'lodash/uniqBy';

import { isUnfiltered, type LiveList, type LiveQuery } from '@/models/live/live-query';
import { getLiveList, getLiveSearchText, getLiveSortDate } from '@/models/live/live-record';
import { parseRecordCopy, type RecordCopy } from '@/models/live/record-copy';
import { matchesFieldTerm, parseFieldTerm } from '@/models/live/search-term';
import { spellGreekLetters } from '@/models/live/search-words';

import type { Database } from '../database';
import { insertRows } from '../insert-rows';
import { buildSearchCondition } from '../search-condition';
import { cachedLiveRecords as cache } from './schema';

export const MAX_CACHED_RECORDS_PER_LIST = 500;

const COPY_COLUMNS = {
  record: cache.record,
  dataDate: cache.dataDate,
  retrievedAt: cache.retrievedAt,
};

export interface FetchedPage {
  query: LiveQuery;
  isFirstPage: boolean;
  copies: RecordCopy[];
}

export async function cacheLivePage(
  database: Database,
  { query, isFirstPage, copies }: FetchedPage,
): Promise<void> {
  const isInList = eq(cache.list, query.list);
  const isPinned = isFirstPage && isUnfiltered(query);
  if (isPinned)
    await database
      .update(cache)
      .set({ isPinned: false })
      .where(and(isInList, eq(cache.isPinned, true)));

  const [latest] = await database
    .select({ searchNumber: max(cache.searchNumber) })
    .from(cache)
    .where(isInList);
  const searchNumber = (latest?.searchNumber ?? 0) + (isFirstPage ? 1 : 0);
  const ids = copies.map(({ record }) => record.id);
  const replacedRows = await database
    .delete(cache)
    .where(and(isInList, inArray(cache.id, ids)))
    .returning({ id: cache.id, isPinned: cache.isPinned });
  const rows = uniqBy(copies, 'record.id').map((copy) => ({
    ...buildCacheRow(copy),
    searchNumber,
    isPinned: isPinned || replacedRows.some((row) => row.isPinned && row.id === copy.record.id),
  }));
  await insertRows(database, cache, rows);
  await evictRecords(database, query.list);
}

export function buildCacheRow(copy: RecordCopy): typeof cache.$inferInsert {
  const { record } = copy;
  return {
    ...copy,
    list: getLiveList(record),
    id: record.id,
    status: record.type === 'trial' ? record.status : null,
    recallClass: record.type === 'recall' ? record.recallClass : null,
    sortDate: getLiveSortDate(record),
    searchText: getLiveSearchText(record),
    searchNumber: 0,
    isPinned: false,
  };
}

/** The oldest search goes first, and within a search the last page. */
async function evictRecords(database: Database, list: LiveList): Promise<void> {
  const isInList = eq(cache.list, list);
  const keptIds = database
    .select({ id: cache.id })
    .from(cache)
    .where(isInList)
    .orderBy(desc(cache.isPinned), desc(cache.searchNumber), desc(cache.sortDate), desc(cache.id))
    .limit(MAX_CACHED_RECORDS_PER_LIST);
  await database.delete(cache).where(and(isInList, notInArray(cache.id, keptIds)));
}

export async function searchLiveCache(database: Database, query: LiveQuery): Promise<RecordCopy[]> {
  const fieldTerm = parseFieldTerm(query.term);
  const rows = await database
    .select(COPY_COLUMNS)
    .from(cache)
    .where(
      and(
        eq(cache.list, query.list),
        query.status ? eq(cache.status, query.status) : undefined,
        query.recallClass ? eq(cache.recallClass, query.recallClass) : undefined,
        fieldTerm
          ? undefined
          : buildSearchCondition(cache.searchText, spellGreekLetters(query.term)),
      ),
    )
    .orderBy(desc(cache.sortDate), desc(cache.id));
  return rows
    .flatMap((row) => parseRecordCopy(row) ?? [])
    .filter(({ record }) => !fieldTerm || matchesFieldTerm(record, fieldTerm));
}

export async function findCachedCopy(database: Database, id: string): Promise<RecordCopy | null> {
  const [row] = await database.select(COPY_COLUMNS).from(cache).where(eq(cache.id, id));
  return parseRecordCopy(row);
}

/** The first record of the unfiltered `list`, as last retrieved. */
export async function findNewestCopy(
  database: Database,
  list: LiveList,
): Promise<RecordCopy | null> {
  const [row] = await database
    .select(COPY_COLUMNS)
    .from(cache)
    .where(and(eq(cache.list, list), eq(cache.isPinned, true)))
    .orderBy(desc(cache.sortDate))
    .limit(1);
  return parseRecordCopy(row);
}
