const MAX_ROW_LOSS_PERCENT = 10;

/** A cumulative source that has lost a tenth of its rows is broken, not updated. */
export function hasLostTooManyRows(previousRowCount: number, rowCount: number): boolean {
  return (previousRowCount - rowCount) * 100 >= previousRowCount * MAX_ROW_LOSS_PERCENT;
}
