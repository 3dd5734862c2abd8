import type { ListedRecord } from '@/models/medicine';
import { listUpcomingDates, type UpcomingDate } from '@/models/upcoming-dates';
import { buildThisWeekQueries, UPCOMING_QUERIES } from '@/storage/release/record-queries';

import type { ListState } from './list-state';
import { useRecords } from './use-records';
import { useToday } from './use-today';

export function useThisWeek(): ListState<ListedRecord> {
  return useRecords(buildThisWeekQueries(useToday()));
}

export function useUpcomingDates(): ListState<UpcomingDate> {
  const records = useRecords(UPCOMING_QUERIES);
  return { ...records, items: records.items && listUpcomingDates(records.items) };
}
