import sortBy from 'lodash/sortBy';

import type { CalendarDate } from './calendar-date';
import type { MedicineEvent } from './events/event';
import type { ListedRecord } from './medicine';
import type { ActionDate } from './us/action-date';

export type UpcomingDate = ListedRecord & {
  date: CalendarDate;
  /** Null for an estimated EC decision. */
  actionDate: ActionDate | null;
  /** The opinion, when the decision is on a change to an EU authorisation. */
  variation?: MedicineEvent;
};

/** Every unresolved date of `records`, and `variationDates`, earliest first. */
export function listUpcomingDates(
  records: ListedRecord[],
  variationDates: UpcomingDate[] = [],
): UpcomingDate[] {
  const dates = records.flatMap((listed): UpcomingDate[] => {
    if (listed.region === 'US') {
      return listed.record.openActionDates.map((actionDate) => ({
        ...listed,
        date: actionDate.date,
        actionDate,
      }));
    }
    const date = listed.record.estimatedDecisionDate;
    return date ? [{ ...listed, date, actionDate: null }] : [];
  });
  return sortBy([...dates, ...variationDates], 'date', 'record.name');
}

/** A date is due through the day itself, and pending from the day after. */
export function isDecisionPending(date: CalendarDate, today: CalendarDate): boolean {
  return date < today;
}
