import { Command } from 'commander';

import { listMedicineEvents } from '@/models/events/event-identity';
import { sortEvents } from '@/models/events/event-order';
import { getPrimaryRecord } from '@/models/medicine';
import type { Database } from '@/storage/database';
import { listLinkedMedicines } from '@/storage/release/medicine-repository';
import { getReleaseMetadata } from '@/storage/release/metadata-repository';

import { queryRelease } from '../publish/query-release';
import { readPublishedRelease } from '../publish/release-directory';
import { runCommand } from './command-line';
import { summariseMedicine } from './medicine-summary';

async function printMedicines(database: Database): Promise<void> {
  const metadata = await getReleaseMetadata(database);
  for (const medicine of await listLinkedMedicines(database)) {
    console.log(JSON.stringify(await summariseMedicine(database, medicine, metadata)));
  }
}

async function printEvents(database: Database): Promise<void> {
  for (const medicine of await listLinkedMedicines(database)) {
    const events = listMedicineEvents(medicine).filter(({ isDuplicate }) => !isDuplicate);
    for (const event of sortEvents(events)) {
      const { medicineId, region, kind, date, use = null, applicationNumber = null } = event;
      const { name } = getPrimaryRecord(medicine, region);
      console.log(JSON.stringify({ medicineId, name, region, kind, date, use, applicationNumber }));
    }
  }
}

async function inspectRelease(directory: string, options: { events?: boolean }): Promise<void> {
  await queryRelease(
    await readPublishedRelease(directory),
    options.events ? printEvents : printMedicines,
  );
}

runCommand(
  new Command('npm run --silent release:inspect --')
    .description('Prints one JSON line for each medicine of a release.')
    .argument('<dir>', 'the directory that holds the release')
    .option('--events', 'print one line for each event instead')
    .action(inspectRelease),
);
