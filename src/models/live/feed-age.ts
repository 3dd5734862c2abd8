import { countDaysBetween, getLocalDate, type CalendarDate } from '../calendar-date';
import type { LiveList } from './live-query';
import { getLiveList, getLiveSortDate } from './live-record';
import type { RecordCopy } from './record-copy';

// Decisions are published monthly and recalls weekly. FDA grants about three PMAs and De Novos a month.
const MAX_NEWEST_RECORD_AGE_DAYS: Record<LiveList, number> = {
  pma: 90,
  '510k': 60,
  deNovo: 90,
  recalls: 30,
  trials: 14,
};

/** The date of `newestCopy`, the first record of a whole list, if it was unusually old when retrieved. */
export function getStaleFeedDate({ record, retrievedAt }: RecordCopy): CalendarDate | null {
  const recordDate = getLiveSortDate(record);
  if (recordDate === null || retrievedAt === null) return null;
  const ageDays = countDaysBetween(recordDate, getLocalDate(new Date(retrievedAt)));
  return ageDays > MAX_NEWEST_RECORD_AGE_DAYS[getLiveList(record)] ? recordDate : null;
}
