import { useQuery, useQueryClient } from '@tanstack/react-query';
import chunk from 'lodash/chunk';
import keyBy from 'lodash/keyBy';
import noop from 'lodash/noop';
import sortBy from 'lodash/sortBy';
import { useCallback, useEffect, useMemo } from 'react';

import type { MedicineEvent } from '@/models/events/event';
import type { Medicine } from '@/models/medicine';
import type { UnseenEvents } from '@/models/user/seen-mark';
import type { WatchItem } from '@/models/user/watch-item';
import { useServices } from '@/providers/services-context';
import { findUnseenEvents, markEventsSeen } from '@/services/unseen-events';
import { listMedicines } from '@/storage/release/medicine-repository';

import { getListState, type ListState } from './list-state';
import { queryKeys } from './query-keys';
import { useInstalledRelease, useReleaseQuery } from './use-release-query';
import { useWatchlist } from './use-watchlist';

const BATCH_SIZE = 30;

export interface WatchedMedicine {
  item: WatchItem;
  /** Newest first. */
  unseenEvents: MedicineEvent[];
  /** The ids of the medicines that are read with this one, so that a long list reads only what it shows. */
  batchIds: string[];
}

/** The starred medicines, those with the newest unseen events first. A failed search for events hides no star. */
export function useWatchedMedicines(): ListState<WatchedMedicine> {
  const services = useServices();
  const { items } = useWatchlist();
  const query = useQuery({
    queryKey: queryKeys.user.unseenEvents,
    queryFn: () => findUnseenEvents(services),
    structuralSharing: false,
  });
  const watchedMedicines = useMemo(
    () => items && listWatchedMedicines(items, query.data ?? {}),
    [items, query.data],
  );
  return getListState(query, watchedMedicines);
}

/** By id. It lacks a medicine that is still loading, or that the release does not hold. */
export function useMedicineBatch(ids: string[] = []): Record<string, Medicine> {
  const query = useReleaseQuery(queryKeys.release.medicines(ids), async (database) =>
    keyBy(await listMedicines(database, ids), 'id'),
  );
  return (useInstalledRelease() && query.data) || {};
}

/** The returned function rejects if the write fails. */
export function useSeenWrite(): (medicineIds: string[]) => Promise<void> {
  const { userStore, releaseStore } = useServices();
  const queryClient = useQueryClient();
  return useCallback(
    async (medicineIds) => {
      await userStore.runTransaction((database) =>
        markEventsSeen(database, releaseStore, medicineIds),
      );
      await queryClient.invalidateQueries({ queryKey: queryKeys.user.unseenEvents });
    },
    [userStore, releaseStore, queryClient],
  );
}

/** Marks the events of `medicineId` as seen once, so that those of a later refresh stay unseen. */
export function useMarkSeenOnce(medicineId: string | null): void {
  const markSeen = useSeenWrite();
  const hasRelease = Boolean(useInstalledRelease());
  useEffect(() => {
    // On a full disk the events stay unseen, and the next visit marks them.
    if (medicineId && hasRelease) markSeen([medicineId]).catch(noop);
  }, [medicineId, hasRelease, markSeen]);
}

function listWatchedMedicines(items: WatchItem[], unseenEvents: UnseenEvents): WatchedMedicine[] {
  const ranksById = new Map(Object.keys(unseenEvents).map((id, rank) => [id, rank]));
  const medicineItems = sortBy(
    items.filter(({ targetType }) => targetType === 'medicine'),
    ({ targetId }) => ranksById.get(targetId),
  );
  return chunk(medicineItems, BATCH_SIZE).flatMap((batch) => {
    const batchIds = batch.map(({ targetId }) => targetId);
    return batch.map((item) => ({
      item,
      unseenEvents: unseenEvents[item.targetId] ?? [],
      batchIds,
    }));
  });
}
