import type { CalendarDate } from '@/models/calendar-date';
import type { Snapshot } from '@release/sources/snapshot';

/** A snapshot of rows that did not pass through a reader. */
export function createSnapshot<Row>(rows: Row[], dataDate: CalendarDate): Snapshot<Row> {
  return { dataDate, rows, readCount: rows.length, rejections: [] };
}
