import type { CalendarDate } from '../calendar-date';
import {
  getSourceState,
  MAIN_SOURCE_IDS,
  SUPPORTING_SOURCE_IDS,
  type SourceId,
  type SourceReport,
} from '../data-source';
import type { Region } from '../region';
import { getSourceReport, type ReleaseMetadata } from '../release';
import type { Week } from './week';

/** A region whose main source ends before a week does. `dataDate` is null if it was never supplied. */
export interface CoverageGap {
  region: Region;
  dataDate: CalendarDate | null;
}

export function listCoverageGaps(
  release: ReleaseMetadata,
  regions: Region[],
  week: Week,
): CoverageGap[] {
  return regions.flatMap((region) => {
    const report = getSourceReport(release, MAIN_SOURCE_IDS[region]);
    return coversWeek(report, week) ? [] : { region, dataDate: report.dataDate };
  });
}

/** The supporting sources of `regions` that do not cover `week`. */
export function listLaggingSources(
  release: ReleaseMetadata,
  regions: Region[],
  week: Week,
): SourceId[] {
  return regions
    .flatMap((region) => SUPPORTING_SOURCE_IDS[region])
    .filter((sourceId) => !coversWeek(getSourceReport(release, sourceId), week));
}

/** No source has the end of the current week yet, so it is enough to reach into it on schedule. */
function coversWeek(report: SourceReport, { offset, startDate, endDate }: Week): boolean {
  if (report.dataDate === null) return false;
  const isOnSchedule = offset === 0 && getSourceState(report, endDate) === 'current';
  return report.dataDate >= (isOnSchedule ? startDate : endDate);
}
