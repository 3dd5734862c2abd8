import { isCounterpartIn } from '@/models/counterparts';
import { checkRegister } from '@/models/eu/register-check';
import { DEFAULT_FILTERS } from '@/models/list-filters';
import { parseSearchQuery } from '@/models/search/search-query';
import { searchMolecularNames } from '@/storage/release/molecular-repository';
import { listRecords } from '@/storage/release/record-list-repository';
import { buildEuListQuery } from '@/storage/release/record-queries';
import { matchStoredProducts } from '@/storage/release/register-check-repository';
import { findConditionListing } from '@/storage/release/search/condition-repository';
import { listMedicineMatches } from '@/storage/release/search/medicine-search';

import { buildEuRecord } from '../../support/eu-builders';
import { createSearchDatabase, FIRST_PAGE, TODAY } from '../search/search-database';

const DELISTING = { sourceId: 'ema-medicines', lastListedDate: '2026-09-01' } as const;
const LABEL = { use: 'the treatment of melanoma', target: 'BRAF' };

let database;
let unlabelledDatabase;

beforeAll(async () => {
  database = await createSearchDatabase([
    { eu: { name: 'Listed', ...LABEL } },
    { eu: { name: 'Delisted', delisting: DELISTING, ...LABEL } },
    { us: { name: 'Delisted', delisting: { ...DELISTING, sourceId: 'drugs-fda' }, ...LABEL } },
    { us: { name: 'Unknown', hasMarketingStatus: false, ...LABEL } },
  ]);
  unlabelledDatabase = await createSearchDatabase([
    { us: { name: 'Labelled', ...LABEL } },
    { eu: { name: 'Quora', productNumber: 'EMEA/H/C/009101', delisting: DELISTING } },
    { us: { name: 'Quorb', delisting: { ...DELISTING, sourceId: 'drugs-fda' } } },
    { us: { name: 'Quorc', hasMarketingStatus: false } },
    { eu: { name: 'Quord', productNumber: 'EMEA/H/C/009102' } },
    { us: { name: 'Quore' } },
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

test('"labels not held" counts no record whose present status is unknown', async () => {
  const listing = await findConditionListing(unlabelledDatabase, 'Melanoma', TODAY);
  expect(listing?.missingLabelCounts).toEqual({ US: 1, EU: 1 });
});

test('search ranks the records whose present status is unknown last', async () => {
  const matches = await listMedicineMatches(
    unlabelledDatabase,
    parseSearchQuery('quor'),
    FIRST_PAGE,
  );
  expect(matches.map(({ medicine }) => (medicine.us ?? medicine.eu)?.name)).toEqual([
    'Quord',
    'Quore',
    'Quora',
    'Quorb',
    'Quorc',
  ]);
});

test("the app's Register check finds no mismatch in a delisted record", async () => {
  const { unconfirmedProducts } = await matchStoredProducts(unlabelledDatabase, []);
  const findings = checkRegister(unconfirmedProducts, new Map());
  expect([...findings]).toEqual([['EMEA/H/C/009102', 'missing']]);
});
