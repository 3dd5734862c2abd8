import { isCounterpartIn } from '@/models/counterparts';
import { DEFAULT_FILTERS } from '@/models/list-filters';
import { searchMolecularNames } from '@/storage/release/molecular-repository';
import { listRecords } from '@/storage/release/record-list-repository';
import { buildEuListQuery } from '@/storage/release/record-queries';
import { findConditionListing } from '@/storage/release/search/condition-repository';

import { buildEuRecord } from '../../support/eu-builders';
import { createSearchDatabase, TODAY } from '../search/search-database';

const DELISTING = { sourceId: 'ema-medicines', lastListedDate: '2026-09-01' } as const;
const LABEL = { use: 'the treatment of melanoma', target: 'BRAF' };

let database;

beforeAll(async () => {
  database = await createSearchDatabase([
    { eu: { name: 'Listed', ...LABEL } },
    { eu: { name: 'Delisted', delisting: DELISTING, ...LABEL } },
    { us: { name: 'Delisted', delisting: { ...DELISTING, sourceId: 'drugs-fda' }, ...LABEL } },
    { us: { name: 'Unknown', hasMarketingStatus: false, ...LABEL } },
  ]);
});

test.each([
  ['authorised', ['Listed']],
  [null, ['Delisted', 'Listed']],
] as const)('the EU status filter %p lists %p', async (status, expectedNames) => {
  const query = buildEuListQuery({ ...DEFAULT_FILTERS.eu, status }, TODAY);
  const rows = await listRecords(database, query);
  expect(rows.map(({ record }) => record.name)).toEqual(expectedNames);
});

test('a condition lists no record whose present status is unknown', async () => {
  const listing = await findConditionListing(database, 'Melanoma', TODAY);
  expect(listing?.records).toMatchObject([{ record: { name: 'Listed' } }]);
});

test('a target lists no record whose present status is unknown', async () => {
  expect(await searchMolecularNames(database, 'BRAF')).toMatchObject([
    { medicine: { eu: { name: 'Listed' } } },
  ]);
});

test('a delisted authorisation rules out "not authorised"', () => {
  const eu = buildEuRecord({ delisting: DELISTING });
  expect(isCounterpartIn({ id: eu.key, us: null, eu }, 'EU')).toBe(true);
});
