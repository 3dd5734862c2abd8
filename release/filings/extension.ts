import inRange from 'lodash/inRange';

import { countDaysBetween, type CalendarDate } from '@/models/calendar-date';

import type { DateStatement } from './statement';

const THREE_MONTHS_IN_DAYS = [87, 95] as const;

/** Unless the filing names the previous date, an extension is taken to last the usual three months. */
export function isExtensionOf(
  { date, previousDate }: Pick<DateStatement, 'date' | 'previousDate'>,
  earlierDate: CalendarDate,
): boolean {
  if (previousDate) return previousDate === earlierDate;
  return inRange(countDaysBetween(earlierDate, date), ...THREE_MONTHS_IN_DAYS);
}
