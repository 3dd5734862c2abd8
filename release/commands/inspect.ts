import { Command, InvalidArgumentError, Option } from 'commander';

import { getUtcDate } from '@/models/calendar-date';
import { listMedicineEvents } from '@/models/events/event-identity';
import { sortEvents } from '@/models/events/event-order';
import { DEFAULT_FILTERS } from '@/models/list-filters';
import { getPrimaryRecord } from '@/models/medicine';
import { MAX_SEARCH_LENGTH } from '@/models/search-text';
import { buildConditionView } from '@/models/search/condition-listing';
import type { Database } from '@/storage/database';
import { listLinkedMedicines } from '@/storage/release/medicine-repository';
import { getReleaseMetadata } from '@/storage/release/metadata-repository';
import { findConditionListing } from '@/storage/release/search/condition-repository';
import { searchRelease } from '@/storage/release/search/search-repository';
import { listTopicMatches } from '@/storage/release/search/topic-search';

import { queryRelease } from '../publish/query-release';
import { readPublishedRelease } from '../publish/release-directory';
import { runCommand } from './command-line';
import { summariseMedicine } from './medicine-summary';
import { loadRecordLookups } from './record-lookups';

const ALL_ROWS = { limit: Number.MAX_SAFE_INTEGER, offset: 0 };

interface InspectOptions {
  events?: boolean;
  search?: string;
  condition?: string;
}

async function printMedicines(database: Database): Promise<void> {
  const metadata = await getReleaseMetadata(database);
  const lookups = await loadRecordLookups(database);
  for (const medicine of await listLinkedMedicines(database)) {
    console.log(JSON.stringify(summariseMedicine(medicine, lookups, metadata)));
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

async function printSearchResults(database: Database, search: string): Promise<void> {
  for (const { type, name, id } of await searchRelease(database, search, ALL_ROWS)) {
    console.log(JSON.stringify({ type, name, id }));
  }
}

async function printConditionMedicines(database: Database, text: string): Promise<void> {
  const [topic] = await listTopicMatches(database, text, ['condition']);
  const listing =
    topic && (await findConditionListing(database, topic.name, getUtcDate(new Date())));
  if (!listing) return console.error(`No condition matches --condition "${text}".`);
  const { medicines } = buildConditionView(listing, DEFAULT_FILTERS.condition);
  for (const { id, titleRecord, records } of medicines) {
    const regions = records.map(({ region }) => region);
    console.log(JSON.stringify({ id, name: titleRecord.record.name, regions }));
  }
}

async function inspectRelease(directory: string, options: InspectOptions): Promise<void> {
  const { events, search, condition } = options;
  await queryRelease(await readPublishedRelease(directory), (database) => {
    if (search !== undefined) return printSearchResults(database, search);
    if (condition !== undefined) return printConditionMedicines(database, condition);
    return events ? printEvents(database) : printMedicines(database);
  });
}

function parseSearchText(text: string): string {
  if (text.length > MAX_SEARCH_LENGTH)
    throw new InvalidArgumentError(`Expected at most ${MAX_SEARCH_LENGTH} characters.`);
  return text;
}

runCommand(
  new Command('npm run --silent release:inspect --')
    .description('Prints one JSON line for each medicine of a release.')
    .argument('<dir>', 'the directory that holds the release')
    .option('--events', 'print one line for each event instead')
    .addOption(
      new Option('--search <text>', 'print the results of Home’s search instead, in order')
        .argParser(parseSearchText)
        .conflicts(['events', 'condition']),
    )
    .addOption(
      new Option(
        '--condition <text>',
        'print the medicines for the best-matching condition instead',
      )
        .argParser(parseSearchText)
        .conflicts('events'),
    )
    .action(inspectRelease),
);
