import { getUtcDate } from '@/models/calendar-date';

import { buildRelease } from '../build-release';
import { publishRelease, readPreviousRelease } from '../publish/release-directory';
import { printSourceReport } from './source-report';
import type { SnapshotSet } from '../sources/snapshot-set';
import { printProgress } from './command-line';

/** The release already in `outputDirectory` is the previous one. */
export async function buildAndPublish(
  snapshots: SnapshotSet,
  outputDirectory: string,
  publishedAt: Date,
): Promise<void> {
  try {
    const release = await buildRelease({
      snapshots,
      previousRelease: await readPreviousRelease(outputDirectory),
      publishedAt,
      reportProgress: printProgress,
    });
    const manifest = await publishRelease(outputDirectory, release);
    printProgress(
      `Published ${manifest.version} (${manifest.file}, ${manifest.bytes} bytes) in ${outputDirectory}`,
    );
  } finally {
    // The report also explains a build that had nothing to publish.
    printSourceReport(snapshots, getUtcDate(publishedAt));
  }
}
