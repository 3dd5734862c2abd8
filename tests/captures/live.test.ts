import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { livePageSchema } from '@/models/live/live-page';
import { type LiveList } from '@/models/live/live-query';
import { MAX_SEARCH_LENGTH } from '@/models/search-text';
import { getLiveList, getLiveTitle } from '@/models/live/live-record';
import { createHttpClient } from '@/services/http-client';
import { queryOpenFda } from '@/services/open-fda';

import {
  buildLiveQuery,
  buildOpenFdaReply,
  createLiveSearchWithReply,
  setUpProviders,
} from '../support/live-builders';
import { CAPTURES_DIRECTORY } from './support';

const LIVE_DIRECTORY = join(CAPTURES_DIRECTORY, 'live');

function listFiles(directory: string) {
  return readdirSync(join(LIVE_DIRECTORY, directory)).map((name) => join(directory, name));
}

function readText(file: string) {
  return readFileSync(join(LIVE_DIRECTORY, file), 'utf8');
}

/** The converted PMA files are bare arrays. */
function readOpenFdaReply(file: string) {
  const capture = JSON.parse(readText(file));
  return Array.isArray(capture) ? buildOpenFdaReply(capture) : capture;
}

function readRegistryReply(file: string) {
  const capture = JSON.parse(readText(file));
  return capture.studies ? capture : { studies: [capture].flat() };
}

async function readRecords(list: LiveList, reply: unknown) {
  const page = await createLiveSearchWithReply(reply).searchRecords(buildLiveQuery(list), null);
  return livePageSchema.parse(page).records;
}

describe.each([
  ['pma', 'openfda/pma'],
  ['510k', 'openfda/510k'],
  ['recalls', 'openfda/enforcement'],
] as const)('%s captures', (list, directory) => {
  test.each(listFiles(directory))('%s loses only supplements', async (file) => {
    const reply = readOpenFdaReply(file);
    const originals = reply.results.filter((record: any) => !record.supplement_number);
    expect(await readRecords(list, reply)).toHaveLength(originals.length);
  });
});

test.each([...listFiles('ctgov/pages'), ...listFiles('ctgov/merged')])(
  '%s loses only trials before phase 3',
  async (file) => {
    const reply = readRegistryReply(file);
    const lateStageStudies = reply.studies.filter((study: any) =>
      /PHASE[34]/.test(String(study.protocolSection.designModule?.phases)),
    );
    expect(await readRecords('trials', reply)).toHaveLength(lateStageStudies.length);
  },
);

test.each(listFiles('openfda/errors'))('%s is an empty list', async (file) => {
  const httpClient = createHttpClient(async () => new Response(readText(file), { status: 404 }));
  const page = await queryOpenFda(httpClient, 'https://openfda.test', 'device/pma', { limit: 1 });
  expect(page.results).toEqual([]);
});

describe('a search of real records', () => {
  const clearanceReply = readOpenFdaReply('openfda/510k/unsorted-100_2026-01.json');
  const pmaReply = readOpenFdaReply('openfda/pma/converted_all-originals_2026-08.json');
  const { getLiveSearch } = setUpProviders({
    records: { 'device/510k': clearanceReply.results, 'device/pma': pmaReply.results },
  });

  test.each([
    ['defib', /\bdefib/i],
    ['medtr', /\bmedtr/i],
    ['W.L. Gore', /\bW\. ?L\. Gore/i],
  ])('%s finds every PMA that names it', async (term, pattern) => {
    const expectedCount = pmaReply.results.filter((record: any) =>
      pattern.test([record.trade_name, record.generic_name, record.applicant].join(' ')),
    ).length;
    const page = await getLiveSearch().searchRecords(buildLiveQuery('pma', { term }), null);
    expect([page.totalCount, expectedCount > 0]).toEqual([expectedCount, true]);
  });

  test('finds a clearance by its product code', async () => {
    const page = await getLiveSearch().searchRecords(buildLiveQuery('510k', { term: 'QSZ' }), null);
    expect(page.records).toMatchObject([{ productCode: 'QSZ' }]);
  });

  test('finds each clearance by the name that the app shows', async () => {
    const records = await readRecords('510k', clearanceReply);
    const searchable = records.filter((record) => getLiveTitle(record).length <= MAX_SEARCH_LENGTH);
    for (const record of searchable) {
      const query = buildLiveQuery(getLiveList(record), { term: getLiveTitle(record) });
      expect((await getLiveSearch().searchRecords(query, null)).records).toContainEqual(record);
    }
    expect.hasAssertions();
  });
});
