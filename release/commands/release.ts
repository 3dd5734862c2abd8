import { existsSync } from 'node:fs';

import { Command } from 'commander';

import { getUtcDate } from '@/models/calendar-date';
import { createHttpClient, sleep } from '@/services/http-client';

import { version } from '../../package.json';
import { fetchSources } from '../archive/fetch-sources';
import { withArchive } from '../archive/with-archive';
import { SOURCES } from '../sources';
import type { SnapshotSet } from '../sources/snapshot-set';
import { loadSnapshots } from '../archive/snapshot-store';
import { actionDatesSource } from '../sources/us/action-dates';
import { buildAndPublish } from './build-and-publish';
import { parseCountOption, parseFileOption, printProgress, runCommand } from './command-line';

// EMA and FDA refuse some clients that do not identify themselves.
const REQUEST_HEADERS = { 'User-Agent': `Twindocket-release-builder/${version}` };
const DEFAULT_ACTION_DATES_FILE = 'release/action-dates.csv';

interface ReleaseOptions {
  sources: string;
  out: string;
  actionDates?: string;
  labelBudget: number;
  registerPageBudget: number;
  fetch: boolean;
}

async function runRelease(options: ReleaseOptions): Promise<void> {
  if (!options.fetch && !existsSync(options.sources)) {
    throw new Error(`--no-fetch needs fetched sources, and ${options.sources} does not exist`);
  }
  const directories = { archiveDirectory: options.sources, outputDirectory: options.out };
  await withArchive(directories, async () =>
    buildAndPublish(await updateSources(options), directories, new Date()),
  );
}

async function updateSources(options: ReleaseOptions): Promise<SnapshotSet> {
  const httpClient = createHttpClient((url, init) =>
    fetch(url, { ...init, headers: REQUEST_HEADERS }),
  );
  const environment = {
    today: getUtcDate(new Date()),
    actionDatesFile: options.actionDates ?? DEFAULT_ACTION_DATES_FILE,
    labelBudget: options.labelBudget,
    registerPageBudget: options.registerPageBudget,
    downloadBytes: httpClient.getBytes,
    sleep,
    reportProgress: printProgress,
  };
  if (options.fetch) return fetchSources(options.sources, SOURCES, environment);
  // The table of action dates is a local file, so --no-fetch reads one that is named.
  if (options.actionDates) await fetchSources(options.sources, [actionDatesSource], environment);
  return loadSnapshots(options.sources, SOURCES);
}

runCommand(
  new Command('npm run release --')
    .description("Fetches the regulators' files and builds a data release.")
    .requiredOption('--sources <dir>', 'the archive: documents, last good rows, ids and history')
    .requiredOption('--out <dir>', 'receives the release')
    .option(
      '--action-dates <file>',
      `CSV of company-reported US action dates (default: ${DEFAULT_ACTION_DATES_FILE})`,
      parseFileOption,
    )
    .option(
      '--label-budget <count>',
      'maximum number of EU label PDFs to download',
      parseCountOption,
      8,
    )
    .option(
      '--register-page-budget <count>',
      'maximum number of Union Register pages to download',
      parseCountOption,
      25,
    )
    .option('--no-fetch', 'build from --sources, and --action-dates if given, without a network')
    .action(runRelease),
);
