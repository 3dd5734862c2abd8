import { Command } from 'commander';

import { getUtcDate, type CalendarDate } from '@/models/calendar-date';
import { withArchive } from '@release/archive/with-archive';
import { buildAndPublish } from '@release/commands/build-and-publish';
import { printProgress, runCommand } from '@release/commands/command-line';
import { parseDateOption, parseFileOption } from '@release/commands/option-parsers';

import { archiveCaptures, checkCaptures, prepareHistoryCache } from './archive-captures';
import { loadCaptures } from './load-captures';

interface CapturesCommandOptions {
  captures: string;
  out: string;
  today: CalendarDate;
  emaTable?: string;
  sources?: string;
}

async function buildCaptures(options: CapturesCommandOptions): Promise<void> {
  printProgress(`Reading ${options.captures}`);
  const captures = await loadCaptures({
    capturesDirectory: options.captures,
    emaTableFile: options.emaTable,
  });
  const archiveDirectory = options.sources ?? (await prepareHistoryCache(options.out));
  const directories = { archiveDirectory, outputDirectory: options.out };
  await withArchive(directories, async () => {
    const snapshots = options.sources
      ? await archiveCaptures(archiveDirectory, captures, options)
      : checkCaptures(captures, options);
    await buildAndPublish(snapshots, directories, new Date(options.today));
  });
}

runCommand(
  new Command('npm run release:captures --')
    .description("Builds a data release from captured copies of the providers' files.")
    .requiredOption(
      '--captures <dir>',
      'the directory that holds eu/, us/, events/, formats/ and labels/',
    )
    .requiredOption('--out <dir>', 'receives the release')
    .option(
      '--ema-table <file>',
      'EMA’s table, as xlsx or JSON, to use instead of the newest captured one',
      parseFileOption,
    )
    .option('--today <date>', 'the day of the release', parseDateOption, getUtcDate(new Date()))
    .option('--sources <dir>', 'the archive, to which each run adds one day')
    .action(buildCaptures),
);
