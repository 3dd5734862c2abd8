import { Command } from 'commander';

import { createDatabase } from '@/storage/database';
import { listLinkedMedicines } from '@/storage/release/medicine-repository';
import { getReleaseMetadata } from '@/storage/release/metadata-repository';

import { createSqlJsDriver, openSqlJsConnection } from '../publish/sql-js-driver';
import { summariseMedicine } from './medicine-summary';
import { readPublishedRelease } from '../publish/release-directory';
import { runCommand } from './command-line';

async function printMedicines(directory: string): Promise<void> {
  const { bytes } = await readPublishedRelease(directory);
  const database = createDatabase(createSqlJsDriver(await openSqlJsConnection(bytes)));
  const metadata = await getReleaseMetadata(database);
  for (const medicine of await listLinkedMedicines(database)) {
    console.log(JSON.stringify(await summariseMedicine(database, medicine, metadata)));
  }
}

runCommand(
  new Command('npm run --silent release:inspect --')
    .description('Prints one JSON line for each medicine of a release.')
    .argument('<dir>', 'the directory that holds the release')
    .action(printMedicines),
);
