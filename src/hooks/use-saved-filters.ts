import type { SavedFilter } from '@/models/user/saved-filter';
import { useServices } from '@/providers/services-context';
import {
  deleteSavedFilter,
  insertSavedFilter,
  listSavedFilters,
} from '@/storage/user/saved-filter-repository';

import { getListState, type ListState } from './list-state';
import { queryKeys } from './query-keys';
import { offerUndo, useUserQuery, useUserWrite } from './use-user-data';

export interface SavedFilters extends ListState<SavedFilter> {
  /** Rejects if the write fails. */
  saveFilter: (filter: Omit<SavedFilter, 'id' | 'createdAt'>) => Promise<void>;
  removeFilter: (filter: SavedFilter) => void;
}

export function useSavedFilters(): SavedFilters {
  const { createId } = useServices();
  const query = useUserQuery(queryKeys.user.savedFilters, listSavedFilters);
  const runWrite = useUserWrite(queryKeys.user.savedFilters);
  const insertFilter = (filter: SavedFilter): Promise<void> =>
    runWrite((database) => insertSavedFilter(database, filter));

  return {
    ...getListState(query, query.data),
    saveFilter: (filter) =>
      insertFilter({ ...filter, id: createId(), createdAt: new Date().toISOString() }),
    removeFilter: (filter) =>
      offerUndo(
        runWrite((database) => deleteSavedFilter(database, filter)),
        'Saved filter deleted.',
        () => insertFilter(filter),
      ),
  };
}
