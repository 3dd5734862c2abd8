import { existsSync } from 'node:fs';

import { Command } from 'commander';

import { fetchSources } from '../archive/fetch-sources';
import { OFFLINE_ENVIRONMENT } from '../archive/offline-environment';
import { loadSnapshots } from '../archive/snapshot-store';
import { withArchive } from '../archive/with-archive';
import { SOURCES } from '../sources';
import { createDownloadClient } from '../sources/http/download-client';
import { actionDatesSource } from '../sources/us/action-dates';
import { buildAndPublish } from './build-and-publish';
import { printProgress, runCommand } from './command-line';
import { addFetchOptions, createFetchEnvironment, type FetchOptions } from './fetch-options';
import { importSourceFiles } from './import-source-files';

interface ReleaseOptions extends FetchOptions {
  sources: string;
  out: string;
  fetch: boolean;
}

async function runRelease(options: ReleaseOptions): Promise<void> {
  if (!options.fetch && !options.sourceFile && !existsSync(options.sources)) {
    throw new Error(`--no-fetch needs fetched sources, and ${options.sources} does not exist`);
  }
  const directories = { archiveDirectory: options.sources, outputDirectory: options.out };
  await withArchive(directories, async () => {
    await updateSources(options);
    await buildAndPublish(await loadSnapshots(options.sources, SOURCES), directories, new Date());
  });
}

async function updateSources(options: ReleaseOptions): Promise<void> {
  const environment = createFetchEnvironment(
    options,
    options.fetch
      ? createDownloadClient({ contact: options.contact, reportProgress: printProgress })
      : OFFLINE_ENVIRONMENT.downloadBytes,
  );
  const sources = await importSourceFiles(options.sources, options.sourceFile ?? {}, environment);
  if (options.fetch) {
    await fetchSources(options.sources, sources, environment);
  } else if (options.actionDates) {
    await fetchSources(options.sources, [actionDatesSource], environment);
  }
}

const command = new Command('npm run release --')
  .description("Fetches the regulators' files and builds a data release.")
  .requiredOption('--sources <dir>', 'the archive: documents, last good rows, ids and history')
  .requiredOption('--out <dir>', 'receives the release')
  .option('--no-fetch', 'build from --sources and the files given, without a network')
  .action(runRelease);

runCommand(addFetchOptions(command));
