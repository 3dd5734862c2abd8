const MAX_ROW_LOSS_PERCENT = 10;

/** A cumulative source that has lost a tenth of its rows is broken, not updated. */
export function hasLostTooManyRows(previousRowCount: number, rowCount: number): boolean {
  const lostRowCount = previousRowCount - rowCount;
  return lostRowCount > 0 && lostRowCount * 100 >= previousRowCount * MAX_ROW_LOSS_PERCENT;
}
