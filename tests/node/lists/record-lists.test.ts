import { getChangeMark } from '@/models/change-mark';
import { DEFAULT_FILTERS, type Filters } from '@/models/list-filters';
import type { UsRecord } from '@/models/us/us-record';
import type { Database } from '@/storage/database';
import { insertMedicines } from '@/storage/release/medicine-repository';
import { getFingerprintsJson, listRecords } from '@/storage/release/record-list-repository';
import { buildUsListQuery } from '@/storage/release/record-queries';

import { createReleaseDatabase } from '../../support/release-database';
import { buildUsRecord } from '../../support/us-builders';

const TODAY = '2027-01-08';
const RECORDS: Partial<UsRecord>[] = [
  { name: 'Undated', statusDate: null },
  { name: 'EightDays', statusDate: '2027-01-01', company: 'Société Véral' },
  { name: 'SevenDays', statusDate: '2027-01-02', isNovel: true, novelDate: '2027-01-02' },
  {
    name: 'NewUse',
    statusDate: '2027-01-05',
    isNovel: true,
    novelDate: '2019-05-06',
    isNewUse: true,
  },
  { name: 'Announced', statusDate: TODAY, status: 'announced' },
  { name: 'Pending', statusDate: null, status: 'pending' },
];

let database: Database;

beforeAll(async () => {
  database = await createReleaseDatabase();
  const records = RECORDS.map((fields) =>
    buildUsRecord({ key: `us-${fields.name}`, isNovel: false, ...fields }),
  );
  await insertMedicines(
    database,
    records.map((us) => ({ id: us.key, aliases: [], us, eu: null })),
  );
});

async function listNames(
  filters: Partial<Filters['us']>,
  page?: { limit: number; offset: number },
) {
  const rows = await listRecords(
    database,
    buildUsListQuery({ ...DEFAULT_FILTERS.us, ...filters }, TODAY),
    page,
  );
  return rows.map(({ record }) => record.name);
}

test('the US list is newest first, with unknown dates last and no pending application', async () => {
  expect(await listNames({})).toEqual(['Announced', 'NewUse', 'SevenDays', 'EightDays', 'Undated']);
});

test('a page continues at its offset', async () => {
  expect(await listNames({}, { limit: 2, offset: 2 })).toEqual(['SevenDays', 'EightDays']);
});

test('the last 7 days are today and the six days before', async () => {
  expect(await listNames({ dayCount: 7 })).toEqual(['Announced', 'NewUse', 'SevenDays']);
});

test('a new use of an old novel drug is not a novel approval of the period', async () => {
  expect(await listNames({ dayCount: 7, isNovelOnly: true })).toEqual(['SevenDays']);
});

test('a search ignores case, accents and word order', async () => {
  expect(await listNames({ search: 'VERAL societe' })).toEqual(['EightDays']);
});

test.each(['%', '_', "'; DROP TABLE us_records; --", '药'])(
  'the search %p is plain text',
  async (search) => {
    expect(await listNames({ search })).toEqual([]);
  },
);

test.each([
  ['the same record', 'us-Announced', 'announced', null],
  ['another status', 'us-Announced', 'approved', 'Changed'],
  ['an unseen medicine', 'us-Other', 'announced', 'New'],
] as const)(
  'since the last visit, %s is marked accordingly',
  async (_description, medicineId, status, expectedMark) => {
    const viewedFingerprints = JSON.parse(await getFingerprintsJson(database, 'US'));
    const record = buildUsRecord({ status, statusDate: TODAY });
    expect(getChangeMark({ region: 'US', medicineId, record }, viewedFingerprints)).toBe(
      expectedMark,
    );
  },
);
