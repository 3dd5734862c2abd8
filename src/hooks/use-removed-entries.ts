import type { RemovedEntry } from '@/models/user/removed-entry';
import { deleteRemovedEntries, listRemovedEntries } from '@/storage/user/removed-entry-repository';
import { restoreEntries } from '@/storage/user/restore-entries';

import { getListState, type ListState } from './list-state';
import { queryKeys } from './query-keys';
import { showToast } from './toast-store';
import { attemptWrite, useUserQuery, useUserWrite } from './use-user-data';

export interface RemovedEntries extends ListState<RemovedEntry> {
  restoreEntry: (entry: RemovedEntry) => void;
  /** Cannot be undone. */
  eraseEntries: (entries: RemovedEntry[]) => void;
}

export function useRemovedEntries(): RemovedEntries {
  const query = useUserQuery(queryKeys.user.removedEntries, listRemovedEntries);
  const runWrite = useUserWrite(queryKeys.user.records);
  return {
    ...getListState(query, query.data),
    restoreEntry: (entry) =>
      attemptWrite(async () => {
        await runWrite((database) => restoreEntries(database, [entry.id]));
        showToast({ source: 'userWrite', message: 'Restored to your watchlist.' });
      }),
    eraseEntries(entries) {
      const entryIds = entries.map((entry) => entry.id);
      attemptWrite(() => runWrite((database) => deleteRemovedEntries(database, entryIds)));
    },
  };
}
