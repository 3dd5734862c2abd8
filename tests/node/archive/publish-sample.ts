import { archiveSnapshots } from '@dev/archive-snapshots';
import { createSampleSnapshots } from '@dev/sample/sample-snapshots';
import { loadSnapshots } from '@release/archive/snapshot-store';
import { withArchive, type ReleaseDirectories } from '@release/archive/with-archive';
import { buildAndPublish } from '@release/commands/build-and-publish';
import { SOURCES } from '@release/sources';

const TODAY = '2026-09-01';

/** A whole run of the builder, with the sample in place of the downloads. */
export function publishSample(directories: ReleaseDirectories) {
  const { archiveDirectory } = directories;
  return withArchive(directories, async () => {
    await archiveSnapshots(archiveDirectory, createSampleSnapshots(TODAY), TODAY);
    await buildAndPublish(
      await loadSnapshots(archiveDirectory, SOURCES),
      directories,
      new Date(TODAY),
    );
  });
}
