import {
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useServices } from '@/providers/services-context';
import { describeFailure } from '@/services/failure-description';
import type { DatabaseOperation } from '@/storage/sqlite-store';

import { showToast } from './toast-store';

export function useUserQuery<Result>(
  queryKey: QueryKey,
  operation: DatabaseOperation<Result>,
): UseQueryResult<Result> {
  const { userStore } = useServices();
  return useQuery({ queryKey, queryFn: () => userStore.runQuery(operation) });
}

/** The returned function commits `operation` and reloads `queryKey`. It rejects if the write fails. */
export function useUserWrite(
  queryKey: QueryKey,
): (operation: DatabaseOperation<void>) => Promise<void> {
  const { userStore } = useServices();
  const queryClient = useQueryClient();
  return async (operation) => {
    await userStore.runTransaction(operation);
    await queryClient.invalidateQueries({ queryKey });
  };
}

export function describeWriteFailure(error: unknown): string {
  return `Not saved. ${describeFailure(error)}`;
}

export function reportWriteFailure(error: unknown): void {
  showToast({ message: describeWriteFailure(error) });
}

/** Offers Undo once `deletion` has succeeded. */
export function offerUndo(
  deletion: Promise<void>,
  message: string,
  restore: () => Promise<void>,
): void {
  const action = { label: 'Undo', onPress: () => void restore().catch(reportWriteFailure) };
  deletion.then(() => showToast({ message, action }), reportWriteFailure);
}
