import { listUpcomingDates, type UpcomingDate } from '@/models/upcoming-dates';
import { UPCOMING_QUERIES } from '@/storage/release/record-queries';

import type { ListState } from './list-state';
import { useRecords } from './use-records';

export function useUpcomingDates(): ListState<UpcomingDate> {
  const records = useRecords(UPCOMING_QUERIES);
  return { ...records, items: records.items && listUpcomingDates(records.items) };
}
