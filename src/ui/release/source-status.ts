import { formatDate, type CalendarDate } from '@/models/calendar-date';
import {
  getSourceState,
  type SourceId,
  type SourceReport,
  type SourceState,
} from '@/models/data-source';
import { getSourceReport, type ReleaseMetadata } from '@/models/release';

const STATE_SUFFIXES: Record<SourceState, string> = {
  current: '',
  missing: '',
  stale: ', no update since',
  failed: ', its last update failed',
};

export function describeSourceStatus(report: SourceReport, today: CalendarDate): string {
  if (report.dataDate === null) return 'no data supplied';
  return `data of ${formatDate(report.dataDate)}${STATE_SUFFIXES[getSourceState(report, today)]}`;
}

export function listOutdatedSources(
  release: ReleaseMetadata,
  sourceIds: SourceId[],
  today: CalendarDate,
): SourceReport[] {
  return sourceIds
    .map((sourceId) => getSourceReport(release, sourceId))
    .filter((report) => getSourceState(report, today) !== 'current');
}
