import type { MolecularSearchResult } from '@/models/molecular/molecular-search';
import { searchMolecularNames } from '@/storage/release/molecular-repository';

import { getListState, type ListState } from './list-state';
import { queryKeys } from './query-keys';
import { useReleaseQuery } from './use-release-query';

export function useTargetSearch(search: string): ListState<MolecularSearchResult> {
  const query = useReleaseQuery(queryKeys.release.targetSearch(search), (database) =>
    searchMolecularNames(database, search),
  );
  return getListState(query, query.data);
}
