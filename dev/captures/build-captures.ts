import { Command } from 'commander';

import { getUtcDate, type CalendarDate } from '@/models/calendar-date';
import { buildAndPublish } from '@release/commands/build-and-publish';
import {
  parseDateOption,
  parseFileOption,
  printProgress,
  runCommand,
} from '@release/commands/command-line';
import { SOURCES } from '@release/sources';
import { saveSource } from '@release/archive/snapshot-store';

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
  const snapshots = await loadCaptures({
    capturesDirectory: options.captures,
    emaTableFile: options.emaTable,
  });
  if (options.sources) {
    for (const source of SOURCES) await saveSource(options.sources, source, snapshots);
  }
  await buildAndPublish(snapshots, options.out, new Date(options.today));
}

runCommand(
  new Command('npm run release:captures --')
    .description("Builds a data release from captured copies of the providers' files.")
    .requiredOption('--captures <dir>', 'the directory that holds eu/ and us/')
    .requiredOption(
      '--out <dir>',
      'receives the release; the one already there is the previous one',
    )
    .option(
      '--ema-table <file>',
      'an EMA workbook to use instead of the newest captured one',
      parseFileOption,
    )
    .option('--today <date>', 'the day of the release', parseDateOption, getUtcDate(new Date()))
    .option('--sources <dir>', 'also stores the captures as fetched sources')
    .action(buildCaptures),
);
