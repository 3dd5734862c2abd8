import type { CalendarDate } from '@/models/calendar-date';
import { DATA_SOURCES, getSourceState } from '@/models/data-source';

import { SOURCES } from '../sources';
import type { SnapshotSet } from '../sources/snapshot-set';

const MAX_PRINTED_REJECTIONS = 10;

export function printSourceReport(snapshots: SnapshotSet, today: CalendarDate): void {
  const tableRows = SOURCES.map((source) => {
    const report = snapshots.getReport(source.id);
    const columns = {
      date: report.dataDate,
      state: getSourceState(report, today),
      read: report.readCount,
      kept: report.keptCount,
      rejected: report.rejectedCount,
    };
    return [DATA_SOURCES[source.id].title, columns];
  });
  console.table(Object.fromEntries(tableRows));

  for (const source of SOURCES) {
    const { title } = DATA_SOURCES[source.id];
    const { fetchError } = snapshots.getReport(source.id);
    if (fetchError) console.log(`${title} failed: ${fetchError}`);
    const { rejections = [], notes = [] } = snapshots.getSnapshot(source) ?? {};
    for (const rejection of rejections.slice(0, MAX_PRINTED_REJECTIONS)) {
      console.log(`${title} rejected ${rejection}`);
    }
    for (const note of notes) console.log(`${title}: ${note}`);
  }
}
