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
  off: '',
  stale: ', no update since',
  failed: ', its last update failed',
};

export function describeSourceStatus(report: SourceReport, today: CalendarDate): string {
  const state = getSourceState(report, today);
  if (state === 'off') return 'not used by this publisher';
  if (report.dataDate === null) return 'no data supplied';
  return `data of ${formatDate(report.dataDate)}${STATE_SUFFIXES[state]}`;
}

export function listOutdatedSources(
  release: ReleaseMetadata,
  sourceIds: SourceId[],
  today: CalendarDate,
): SourceReport[] {
  return sourceIds
    .map((sourceId) => getSourceReport(release, sourceId))
    .filter((report) => !['current', 'off'].includes(getSourceState(report, today)));
}
