import differenceWith from 'lodash/differenceWith';
import intersectionBy from 'lodash/intersectionBy';

import type { CalendarDate } from '@/models/calendar-date';
import { foldText } from '@/models/text-folding';
import type { ActionDate } from '@/models/us/action-date';
import { isActionDateExpired } from '@/models/us/action-date-resolution';
import { listActionDateNames } from '@/models/us/record-matching';

import type { Snapshot } from '../snapshot';

/** Adds the `storedRows` whose line was deleted and that are events: those with an outcome, or expired. */
export function addDeletedOutcomes<Row extends ActionDate & { isHidden?: boolean }>(
  snapshot: Snapshot<Row>,
  today: CalendarDate,
  storedRows: Row[] = [],
): Snapshot<Row> {
  const addedRows = differenceWith(snapshot.rows, storedRows, isSameReview);
  const isKept = (stored: Row): boolean => {
    if (addedRows.some((row) => isCorrection(row, stored))) return false;
    if (stored.outcome !== null) return true;
    // A moved date comes with a new source link.
    const isMoved = addedRows.some((row) => isSameProduct(row, stored) && row.use === stored.use);
    return !stored.isHidden && !isMoved && isActionDateExpired(stored, today);
  };
  const deletedRows = differenceWith(storedRows, snapshot.rows, isSameReview).filter(isKept);
  return { ...snapshot, rows: [...snapshot.rows, ...deletedRows] };
}

function isSameProduct(first: ActionDate, second: ActionDate): boolean {
  return (
    intersectionBy(listActionDateNames(first), listActionDateNames(second), foldText).length > 0
  );
}

function isSameReview(first: ActionDate, second: ActionDate): boolean {
  return first.date === second.date && isSameProduct(first, second);
}

/** A corrected name or date keeps its source link, whereas a resubmission has a new one. */
function isCorrection(row: ActionDate, stored: ActionDate): boolean {
  return (
    row.sourceUrl === stored.sourceUrl && (row.date === stored.date || isSameProduct(row, stored))
  );
}
