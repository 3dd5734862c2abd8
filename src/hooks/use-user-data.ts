import {
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useServices } from '@/providers/services-context';
import { describeFailure } from '@/services/failure-description';
import type { DatabaseOperation } from '@/storage/sqlite-store';
import { restoreEntries } from '@/storage/user/restore-entries';

import { queryKeys } from './query-keys';
import { dismissToastFrom, showToast } from './toast-store';

export function useUserQuery<Result>(
  queryKey: QueryKey,
  operation: DatabaseOperation<Result>,
): UseQueryResult<Result> {
  const { userStore } = useServices();
  return useQuery({ queryKey, queryFn: () => userStore.runQuery(operation) });
}

/**
 * The returned function commits `operation`, calls `onCommit` and reloads `queryKey`. It rejects if
 * the write fails.
 */
export function useUserWrite(
  queryKey: QueryKey,
): <Result>(
  operation: DatabaseOperation<Result>,
  onCommit?: (result: Result) => void,
) => Promise<Result> {
  const { userStore } = useServices();
  const queryClient = useQueryClient();
  return async (operation, onCommit) => {
    const result = await userStore.runTransaction(operation);
    dismissToastFrom('userWrite');
    onCommit?.(result);
    await queryClient.invalidateQueries({ queryKey });
    return result;
  };
}

/** As `useUserWrite`. If `operation` resolves to any ids of removed entries, a toast offers Undo. */
export function useUndoableWrite(): (
  operation: DatabaseOperation<number[]>,
  message: string,
) => Promise<void> {
  const runWrite = useUserWrite(queryKeys.user.records);

  function offerUndo(entryIds: number[], message: string): void {
    if (entryIds.length === 0) return;
    const undoRemoval = (): void =>
      attemptWrite(() => runWrite((database) => restoreEntries(database, entryIds)));
    showToast({ source: 'userWrite', message, action: { label: 'Undo', onPress: undoRemoval } });
  }

  return async (operation, message) => {
    await runWrite(operation, (entryIds) => offerUndo(entryIds, message));
  };
}

/** If `write` rejects, a toast names the cause and offers to run it again. */
export function attemptWrite(write: () => Promise<unknown>): void {
  write().catch((error: unknown) =>
    showToast({
      source: 'userWrite',
      message: describeWriteFailure(error),
      action: { label: 'Retry', onPress: () => attemptWrite(write) },
    }),
  );
}

export function describeWriteFailure(error: unknown): string {
  return `Not saved. ${describeFailure(error)}`;
}
