import { Command } from 'commander';

import { listLinkedMedicines } from '@/storage/release/medicine-repository';
import { getReleaseMetadata } from '@/storage/release/metadata-repository';

import { queryRelease } from '../publish/query-release';
import { readPublishedRelease } from '../publish/release-directory';
import { runCommand } from './command-line';
import { summariseMedicine } from './medicine-summary';

async function printMedicines(directory: string): Promise<void> {
  await queryRelease(await readPublishedRelease(directory), async (database) => {
    const metadata = await getReleaseMetadata(database);
    for (const medicine of await listLinkedMedicines(database)) {
      console.log(JSON.stringify(await summariseMedicine(database, medicine, metadata)));
    }
  });
}

runCommand(
  new Command('npm run --silent release:inspect --')
    .description('Prints one JSON line for each medicine of a release.')
    .argument('<dir>', 'the directory that holds the release')
    .action(printMedicines),
);
