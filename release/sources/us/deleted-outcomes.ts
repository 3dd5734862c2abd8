import differenceWith from 'lodash/differenceWith';
import intersectionBy from 'lodash/intersectionBy';

import { foldText } from '@/models/text-folding';
import type { ActionDate } from '@/models/us/action-date';
import { listActionDateNames } from '@/models/us/record-matching';

import type { Snapshot } from '../snapshot';

/** Adds the `storedRows` that have an outcome and whose line was deleted, since each is an event. */
export function addDeletedOutcomes<Row extends ActionDate>(
  snapshot: Snapshot<Row>,
  storedRows: Row[] = [],
): Snapshot<Row> {
  const addedRows = differenceWith(snapshot.rows, storedRows, isSameReview);
  const deletedRows = differenceWith(storedRows, snapshot.rows, isSameReview).filter(
    (stored) => stored.outcome !== null && !addedRows.some((row) => isCorrection(row, stored)),
  );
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
