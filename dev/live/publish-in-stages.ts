import { setTimeout } from 'node:timers/promises';

import partition from 'lodash/partition';

import { MAIN_SOURCE_IDS, type SourceId } from '@/models/data-source';
import { fetchSources } from '@release/archive/fetch-sources';
import { loadSnapshots } from '@release/archive/snapshot-store';
import { withArchive, type ReleaseDirectories } from '@release/archive/with-archive';
import { buildAndPublish } from '@release/commands/build-and-publish';
import { importSourceFiles, type SourceFilePaths } from '@release/commands/import-source-files';
import { SOURCES } from '@release/sources';
import type { FetchEnvironment } from '@release/sources/source';

/** No host gets a second request for these, so they wait for no pacing. */
const FIRST_SOURCE_IDS: SourceId[] = [
  ...Object.values(MAIN_SOURCE_IDS),
  'union-register',
  'action-dates',
];

interface StagedRun {
  directories: ReleaseDirectories;
  environment: FetchEnvironment;
  sourceFilePaths: SourceFilePaths;
  publishIntervalMilliseconds: number;
  onPublished(): void;
}

/** Publishes the main lists, and then whatever has arrived at each interval, until all is fetched. */
export function publishInStages(run: StagedRun): Promise<void> {
  const { directories, environment } = run;
  const { archiveDirectory } = directories;
  const publishArchive = async (): Promise<void> => {
    await buildAndPublish(await loadSnapshots(archiveDirectory, SOURCES), directories, new Date());
    run.onPublished();
  };

  return withArchive(directories, async () => {
    const [firstSources, laterSources] = partition(
      await importSourceFiles(archiveDirectory, run.sourceFilePaths, environment),
      ({ id }) => FIRST_SOURCE_IDS.includes(id),
    );
    environment.reportProgress('First the US and EU lists');
    await fetchSources(archiveDirectory, firstSources, environment);
    await publishArchive();

    environment.reportProgress('Now the other lists and the labels, while the app runs');
    const laterFetch = fetchSources(archiveDirectory, laterSources, environment).then(() => true);
    let isFetchComplete = false;
    while (!isFetchComplete) {
      const interval = setTimeout(run.publishIntervalMilliseconds, false, { ref: false });
      isFetchComplete = await Promise.race([laterFetch, interval]);
      await publishArchive();
    }
    environment.reportProgress('The fetch has ended. The next start fetches what has changed');
  });
}
