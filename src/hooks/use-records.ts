import type { ListedRecord } from '@/models/medicine';
import {
  countRecords,
  listRecords,
  listRecordsAcrossRegions,
  type RecordQuery,
} from '@/storage/release/record-list-repository';

import { getListState, type CountedListState, type ListState } from './list-state';
import { queryKeys } from './query-keys';
import { useReleasePages, useReleaseQuery } from './use-release-query';

export function useRecordPages(query: RecordQuery): CountedListState<ListedRecord> {
  return useReleasePages(
    queryKeys.release.recordPages(query),
    (database, page) => listRecords(database, query, page),
    (database) => countRecords(database, query),
  );
}

/** Unpaged, for queries that match few records. */
export function useRecords(queries: RecordQuery[]): ListState<ListedRecord> {
  const query = useReleaseQuery(queryKeys.release.records(queries), (database) =>
    listRecordsAcrossRegions(database, queries),
  );
  return getListState(query, query.data);
}

export function useRecordCount(query: RecordQuery): number | undefined {
  return useReleaseQuery(queryKeys.release.recordCount(query), (database) =>
    countRecords(database, query),
  ).data;
}
