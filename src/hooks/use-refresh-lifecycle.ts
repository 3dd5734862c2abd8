import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/providers/services-context';
import { setBackgroundRefresh } from '@/services/background-refresh';
import type { RefreshService } from '@/services/refresh/refresh-service';
import type { RefreshState } from '@/services/refresh/refresh-state';

import { queryKeys } from './query-keys';
import { dismissToastFrom, showToast } from './toast-store';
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
  useEffect(() => applyBackgroundRefresh(isBackgroundRefreshEnabled), [isBackgroundRefreshEnabled]);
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
  return refreshService.store.subscribe(({ dataRevision, notice, progress }, previousState) => {
    if (dataRevision !== previousState.dataRevision) void reloadStoredData(queryClient);
    if (notice !== previousState.notice) showNotice(notice);
    // The refresh has stored newer rows than those that the live lists reuse from memory.
    if (previousState.progress && !progress) {
      void queryClient.resetQueries({ queryKey: queryKeys.live.lists });
      void queryClient.invalidateQueries({ queryKey: queryKeys.live.records });
    }
  });
}

function showNotice(notice: RefreshState['notice']): void {
  if (!notice) return dismissToastFrom('refresh');
  const { message, retry } = notice;
  showToast({ source: 'refresh', message, action: retry && { label: 'Retry', onPress: retry } });
}

function applyBackgroundRefresh(isEnabled: boolean): void {
  dismissToastFrom('backgroundRefresh');
  setBackgroundRefresh(isEnabled).catch(() =>
    showToast({
      source: 'backgroundRefresh',
      message:
        'This phone refused to change background refresh. Check its settings for Twindocket, then try again.',
      action: { label: 'Retry', onPress: () => applyBackgroundRefresh(isEnabled) },
    }),
  );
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
