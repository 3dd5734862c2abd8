import type { MolecularSearchResult } from '@/models/molecular/molecular-search';
import { searchMolecularNames } from '@/storage/release/molecular-repository';

import type { ListState } from './list-state';
import { queryKeys } from './query-keys';
import { useReleasePages } from './use-release-query';

export function useTargetSearch(search: string): ListState<MolecularSearchResult> {
  return useReleasePages(queryKeys.release.targetSearch(search), (database, page) =>
    searchMolecularNames(database, search, page),
  );
}
