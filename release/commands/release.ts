import { Command } from 'commander';

import { getUtcDate } from '@/models/calendar-date';
import { createHttpClient, sleep } from '@/services/http-client';

import { version } from '../../package.json';
import { fetchSources } from '../fetch-sources';
import { SOURCES } from '../sources';
import { loadSnapshots } from '../sources/snapshot-store';
import { buildAndPublish } from './build-and-publish';
import { parseCountOption, printProgress, runCommand } from './command-line';

// EMA and FDA refuse some clients that do not identify themselves.
const REQUEST_HEADERS = { 'User-Agent': `Twindocket-release-builder/${version}` };

interface ReleaseOptions {
  sources: string;
  out: string;
  actionDates: string;
  labelBudget: number;
  registerPageBudget: number;
  fetch: boolean;
}

async function runRelease(options: ReleaseOptions): Promise<void> {
  const httpClient = createHttpClient((url, init) =>
    fetch(url, { ...init, headers: REQUEST_HEADERS }),
  );
  const snapshots = options.fetch
    ? await fetchSources(options.sources, SOURCES, {
        today: getUtcDate(new Date()),
        actionDatesFile: options.actionDates,
        labelBudget: options.labelBudget,
        registerPageBudget: options.registerPageBudget,
        downloadBytes: httpClient.getBytes,
        sleep,
        reportProgress: printProgress,
      })
    : await loadSnapshots(options.sources, SOURCES);
  await buildAndPublish(snapshots, options.out, new Date());
}

runCommand(
  new Command('npm run release --')
    .description("Fetches the regulators' files and builds a data release.")
    .requiredOption('--sources <dir>', 'keeps the last good copy of each source between runs')
    .requiredOption(
      '--out <dir>',
      'receives the release; the one already there is the previous one',
    )
    .option(
      '--action-dates <file>',
      'CSV of company-reported US action dates',
      'release/action-dates.csv',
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
    .option('--no-fetch', 'build from --sources as it is, without a network')
    .action(runRelease),
);
