import sumBy from 'lodash/sumBy';

import { getUtcDate } from '@/models/calendar-date';

import { loadHistory, saveHistory } from '../archive/history-store';
import type { ReleaseDirectories } from '../archive/with-archive';
import { buildRelease } from '../build-release';
import { publishRelease } from '../publish/publish-release';
import { printSourceReport } from './source-report';
import type { SnapshotSet } from '../sources/snapshot-set';
import { printProgress } from './command-line';

/** Call it inside `withArchive`. */
export async function buildAndPublish(
  snapshots: SnapshotSet,
  { archiveDirectory, outputDirectory }: ReleaseDirectories,
  publishedAt: Date,
): Promise<void> {
  try {
    const release = await buildRelease({
      snapshots,
      previousRelease: await loadHistory(archiveDirectory),
      publishedAt,
      reportProgress: printProgress,
    });
    await saveHistory(archiveDirectory, release.history);
    const { manifest, index } = await publishRelease(release, {
      archiveDirectory,
      outputDirectory,
      reportProgress: printProgress,
    });
    printProgress(
      `Published ${manifest.version} (${manifest.file}, ${sumBy(index.parts, 'bytes')} bytes) in ${outputDirectory}`,
    );
  } finally {
    // The report also explains a build that had nothing to publish.
    printSourceReport(snapshots, getUtcDate(publishedAt));
  }
}
