import { useStore } from 'zustand';

import { useServices } from '@/providers/services-context';
import type { RefreshProgress } from '@/services/refresh/refresh-state';
import { getCheckTimes, type CheckTimes } from '@/storage/release/confirmation-repository';

import { queryKeys } from './query-keys';
import { useReleaseQuery } from './use-release-query';

export function useRefreshProgress(): RefreshProgress | null {
  return useStore(useServices().refreshService.store, (state) => state.progress);
}

/** The returned promise never rejects: a failure is shown as a toast. */
export function useManualRefresh(): () => Promise<boolean> {
  const { refreshService } = useServices();
  return () => refreshService.refreshNow();
}

export function useCheckTimes(): CheckTimes {
  return useReleaseQuery(queryKeys.release.checkTimes, getCheckTimes).data ?? {};
}
