import type { UpcomingDate } from '@/models/upcoming-dates';
import { findUpcomingDates } from '@/storage/release/upcoming-repository';

import { getListState, type ListState } from './list-state';
import { queryKeys } from './query-keys';
import { useReleaseQuery } from './use-release-query';
import { useToday } from './use-today';

export function useUpcomingDates(): ListState<UpcomingDate> {
  const today = useToday();
  const query = useReleaseQuery(queryKeys.release.upcomingDates(today), (database) =>
    findUpcomingDates(database, today),
  );
  return getListState(query, query.data);
}
