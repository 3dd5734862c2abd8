import { noteSchema, type WatchItem, type WatchTarget } from '@/models/user/watch-item';
import { useServices } from '@/providers/services-context';
import {
  listWatchItems,
  removeWatchItems,
  saveNote,
  starTarget,
} from '@/storage/user/watchlist-repository';

import { getListState, type ListState } from './list-state';
import { queryKeys } from './query-keys';
import { attemptWrite, useUndoableWrite, useUserQuery, useUserWrite } from './use-user-data';

export interface Watchlist extends ListState<WatchItem> {
  addTarget: (target: WatchTarget) => void;
  removeItems: (items: WatchItem[]) => void;
  /** Stars a target that has no item yet. Rejects if the write fails. */
  saveNote: (subject: WatchItem | WatchTarget, note: string) => Promise<void>;
}

export function useWatchlist(): Watchlist {
  const { createId } = useServices();
  const query = useUserQuery(queryKeys.user.watchItems, listWatchItems);
  const runWrite = useUserWrite(queryKeys.user.records);
  const runUndoableWrite = useUndoableWrite();

  function buildItem(subject: WatchItem | WatchTarget, note: string): WatchItem {
    const now = new Date().toISOString();
    return {
      id: createId(),
      createdAt: now,
      ...subject,
      note: noteSchema.parse(note),
      updatedAt: now,
    };
  }

  return {
    ...getListState(query, query.data),
    addTarget: (target) =>
      attemptWrite(() => runWrite((database) => starTarget(database, buildItem(target, '')))),
    saveNote: (subject, note) =>
      runUndoableWrite(
        (database) => saveNote(database, buildItem(subject, note)),
        note.trim() === '' ? 'Note removed.' : 'Note changed.',
      ),
    removeItems: (items) =>
      attemptWrite(() =>
        runUndoableWrite(
          (database) => removeWatchItems(database, items),
          'Removed from the watchlist.',
        ),
      ),
  };
}
