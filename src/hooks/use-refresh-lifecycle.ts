import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { describeError } from '@/models/error-description';
import { useServices } from '@/providers/services-context';
import { setBackgroundRefresh } from '@/services/background-refresh';
import type { RefreshService } from '@/services/refresh/refresh-service';

import { queryKeys } from './query-keys';
import { showToast } from './toast-store';
import { subscribeToConnection, useIsOnline } from './use-connection';

const RELEASE_KEY_ROOTS: unknown[] = [...queryKeys.installedRelease, ...queryKeys.release.root];

/** Connects the refresh service to the app's foreground state, queries and toasts. Call it once. */
export function useRefreshLifecycle(isBackgroundRefreshEnabled: boolean): void {
  const { refreshService } = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();

  useEffect(() => subscribeToConnection(), []);
  useEffect(
    () => subscribeToRefreshState(refreshService, queryClient),
    [refreshService, queryClient],
  );
  useEffect(() => repairOnFailedRead(refreshService, queryClient), [refreshService, queryClient]);
  useEffect(
    () => (isOnline ? refreshOnForeground(refreshService) : undefined),
    [refreshService, isOnline],
  );
  useEffect(() => {
    setBackgroundRefresh(isBackgroundRefreshEnabled).catch((error: unknown) =>
      showToast({ message: `Background refresh could not be changed. ${describeError(error)}` }),
    );
  }, [isBackgroundRefreshEnabled]);
}

function refreshOnForeground(refreshService: RefreshService): () => void {
  void refreshService.refreshIfDue();
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void refreshService.refreshIfDue();
  });
  return () => subscription.remove();
}

function subscribeToRefreshState(
  refreshService: RefreshService,
  queryClient: QueryClient,
): () => void {
  const retryAction = { label: 'Retry', onPress: () => void refreshService.refreshNow() };
  return refreshService.store.subscribe(({ dataRevision, notice }, previousState) => {
    if (dataRevision !== previousState.dataRevision) void reloadStoredData(queryClient);
    if (notice && notice !== previousState.notice) {
      showToast({ message: notice.message, action: notice.canRetry ? retryAction : undefined });
    }
  });
}

function repairOnFailedRead(refreshService: RefreshService, queryClient: QueryClient): () => void {
  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'error') return;
    if (RELEASE_KEY_ROOTS.includes(event.query.queryKey[0])) {
      void refreshService.repairRelease(event.action.error);
    }
  });
}

async function reloadStoredData(queryClient: QueryClient): Promise<void> {
  void queryClient.invalidateQueries({ queryKey: queryKeys.user.root });
  await queryClient.invalidateQueries({ queryKey: queryKeys.installedRelease, refetchType: 'all' });
  const releaseQueries = { queryKey: queryKeys.release.root };
  if (queryClient.getQueryData(queryKeys.installedRelease))
    await queryClient.invalidateQueries(releaseQueries);
  else queryClient.removeQueries(releaseQueries);
}
