import { DATA_SOURCES, MAIN_SOURCE_IDS, type SourceReport } from '@/models/data-source';
import { getSourceReport, type ReleaseMetadata } from '@/models/release';
import { hasLostTooManyRows } from '@/models/row-loss';

import type { SnapshotSet } from '../sources/snapshot-set';

/** Throws when `current` is older than `previous`, or has lost a tenth of its rows. */
export function checkNoRegression(
  previous: SourceReport,
  current: Pick<SourceReport, 'dataDate' | 'keptCount'>,
  previousName: 'the last good copy' | "the previous release's",
): void {
  if (previous.dataDate === null || current.dataDate === null) return;
  const { title } = DATA_SOURCES[previous.id];
  if (current.dataDate < previous.dataDate) {
    throw new Error(
      `${title} of ${current.dataDate} is older than ${previousName}, of ${previous.dataDate}`,
    );
  }
  if (hasLostTooManyRows(previous.keptCount, current.keptCount)) {
    throw new Error(
      `${title} has ${current.keptCount} rows, at least a tenth fewer than ${previousName}, which has ${previous.keptCount}`,
    );
  }
}

/** Throws when a release built from `snapshots` would remove records and history from every phone. */
export function checkAgainstPreviousRelease(
  snapshots: SnapshotSet,
  previousMetadata: ReleaseMetadata,
): void {
  const lostTitles = previousMetadata.sources
    .filter((report) => report.keptCount > 0 && snapshots.getReport(report.id).dataDate === null)
    .map((report) => DATA_SOURCES[report.id].title);
  if (lostTitles.length > 0) {
    throw new Error(
      `The previous release has sources of which this build has no copy: ${lostTitles.join(', ')}`,
    );
  }
  for (const sourceId of Object.values(MAIN_SOURCE_IDS)) {
    checkNoRegression(
      getSourceReport(previousMetadata, sourceId),
      snapshots.getReport(sourceId),
      "the previous release's",
    );
  }
}
