import type { ListedRecord } from '@/models/medicine';
import {
  countRecords,
  listRecords,
  type RecordQuery,
} from '@/storage/release/record-list-repository';

import type { CountedListState } from './list-state';
import { queryKeys } from './query-keys';
import { useReleasePages, useReleaseQuery } from './use-release-query';

export function useRecordPages(query: RecordQuery): CountedListState<ListedRecord> {
  return useReleasePages(
    queryKeys.release.recordPages(query),
    (database, page) => listRecords(database, query, page),
    (database) => countRecords(database, query),
  );
}

export function useRecordCount(query: RecordQuery): number | undefined {
  return useReleaseQuery(queryKeys.release.recordCount(query), (database) =>
    countRecords(database, query),
  ).data;
}
