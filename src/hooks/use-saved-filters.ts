import type { SavedFilter } from '@/models/user/saved-filter';
import { useServices } from '@/providers/services-context';
import {
  insertSavedFilter,
  listSavedFilters,
  removeSavedFilter,
} from '@/storage/user/saved-filter-repository';

import { getListState, type ListState } from './list-state';
import { queryKeys } from './query-keys';
import { attemptWrite, useUndoableWrite, useUserQuery, useUserWrite } from './use-user-data';

export interface SavedFilters extends ListState<SavedFilter> {
  /** Rejects if the write fails. */
  saveFilter: (filter: Omit<SavedFilter, 'id' | 'createdAt'>) => Promise<void>;
  removeFilter: (filter: SavedFilter) => void;
}

export function useSavedFilters(): SavedFilters {
  const { createId } = useServices();
  const query = useUserQuery(queryKeys.user.savedFilters, listSavedFilters);
  const runWrite = useUserWrite(queryKeys.user.savedFilters);
  const runUndoableWrite = useUndoableWrite();

  return {
    ...getListState(query, query.data),
    saveFilter: (filter) =>
      runWrite((database) =>
        insertSavedFilter(database, {
          ...filter,
          id: createId(),
          createdAt: new Date().toISOString(),
        }),
      ),
    removeFilter: (filter) =>
      attemptWrite(() =>
        runUndoableWrite(
          (database) => removeSavedFilter(database, filter),
          'Saved filter deleted.',
        ),
      ),
  };
}
