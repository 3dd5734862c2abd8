import type { CriticalEntry } from '@/models/critical-entry';
import { wasEverAuthorised } from '@/models/eu/eu-status';
import type { StatedIndication } from '@/models/label/stated-indication';
import type { Filters } from '@/models/list-filters';
import type { ListedRecord } from '@/models/medicine';
import { buildProductText } from '@/models/search/product-text';
import { matchesReadings, parseSearchQuery } from '@/models/search/search-query';
import { listCriticalEntries } from '@/storage/release/critical-repository';
import { listIndications } from '@/storage/release/indication-repository';
import { listRecordsAcrossRegions } from '@/storage/release/record-list-repository';
import { buildCellGeneQueries } from '@/storage/release/record-queries';

import { getListState, type ListState } from './list-state';
import { queryKeys } from './query-keys';
import { useReleaseQuery } from './use-release-query';

export type CellGeneRecord = ListedRecord & { indications: StatedIndication[] };

export function useCriticalEntries(
  search: string,
): ListState<CriticalEntry> & { totalCount: number | undefined } {
  const query = useReleaseQuery(queryKeys.release.criticalEntries, async (database) =>
    (await listCriticalEntries(database)).map((entry) => ({
      ...entry,
      searchText: buildProductText({
        names: entry.products.map((product) => product.name),
        ingredient: entry.substance,
        codes: [entry.atcCode],
      }),
    })),
  );
  const { readings } = parseSearchQuery(search);
  const entries =
    search.trim() === ''
      ? query.data
      : query.data?.filter(({ searchText }) => matchesReadings(searchText, readings));
  return { ...getListState(query, entries), totalCount: query.data?.length };
}

export function useCellGeneRecords(filters: Filters['cell-gene']): ListState<CellGeneRecord> {
  const queries = buildCellGeneQueries(filters);
  const query = useReleaseQuery(queryKeys.release.cellGeneRecords(queries), async (database) => {
    const records = await listRecordsAcrossRegions(database, queries);
    // The text of an application that was refused or withdrawn states no conditions of use.
    const authorisedRecords = records.filter(
      ({ region, record }) => region === 'US' || wasEverAuthorised(record.status),
    );
    const indicationsByKey = await listIndications(
      database,
      authorisedRecords.map(({ record }) => record.key),
    );
    return records.map((listed) => ({
      ...listed,
      indications: indicationsByKey.get(listed.record.key) ?? [],
    }));
  });
  return getListState(query, query.data);
}
