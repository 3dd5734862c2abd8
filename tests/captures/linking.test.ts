import { getBrandKey } from '@/models/brand';
import { findCounterparts } from '@/storage/release/counterpart-repository';
import { insertMedicines } from '@/storage/release/medicine-repository';
import { loadEuCaptures } from '@dev/captures/eu-captures';
import { loadUsCaptures } from '@dev/captures/us-captures';
import { writeCounterparts } from '@release/records/linking/write-counterparts';
import { SnapshotSet } from '@release/sources/snapshot-set';
import { buildUsRecords } from '@release/records/us/build-us-records';

import { buildEuRelease } from '../support/eu-builders';
import { createReleaseDatabase } from '../support/release-database';
import { CAPTURES_DIRECTORY } from './support';

const input = { snapshots: new SnapshotSet(), previousRelease: null, today: '2026-11-01' };
let release;
let database;

beforeAll(async () => {
  await loadEuCaptures(input.snapshots, { capturesDirectory: CAPTURES_DIRECTORY });
  await loadUsCaptures(input.snapshots, { capturesDirectory: CAPTURES_DIRECTORY });
  release = buildEuRelease(input, buildUsRecords(input));
  database = await createReleaseDatabase();
  await insertMedicines(database, release.medicines);
  await writeCounterparts(database, release.medicines, input);
});

function findEuMedicine(name, status = 'authorised') {
  return release.medicines.find(({ eu }) => eu?.name === name && eu.status === status);
}

test.each([
  ['Jakavi', 'jakafi'],
  ['Blenrep', 'blenrep'],
  ['Advate', 'advate'],
  ['Fampyra', 'ampyra'],
  ['MabThera', 'rituxan'],
  ['Revolade', 'promacta'],
  ['Metalyse', 'tnkase'],
  ['Amgevita', 'amjevita'],
  ['Glivec', 'gleevec'],
  ['Brilique', 'brilinta'],
  ['Prevenar 13', 'prevnar 13'],
])('%s pairs with %s', (euName, expectedUsBrand) => {
  expect(getBrandKey(findEuMedicine(euName).us.name)).toBe(expectedUsBrand);
});

test.each([
  ['Blenrep', 'expired'],
  ['Arepanrix', 'withdrawn'],
  ['Aerinaze', 'authorised'],
  ['Komboglyze', 'authorised'],
  ['Xigduo', 'authorised'],
  ['NovoMix', 'authorised'],
  ['Zyprexa Velotab', 'authorised'],
  ['Rekambys', 'authorised'],
  ['Dectova', 'authorised'],
  ['Fendrix', 'authorised'],
  ['Imatinib Accord', 'authorised'],
])('%s (%s) has no pair', (name, status) => {
  expect(findEuMedicine(name, status).us).toBeNull();
});

test('nothing in the US has the ingredient of Valdoxan', async () => {
  expect(await findCounterparts(database, findEuMedicine('Valdoxan'), 'US')).toEqual({
    medicines: [],
    parts: [],
    hasUsGenerics: false,
  });
});

test('US generics of glyburide count for glibenclamide', async () => {
  expect((await findCounterparts(database, findEuMedicine('Amglidia'), 'US')).hasUsGenerics).toBe(
    true,
  );
});

test.each([
  ['Imatinib Accord', 'gleevec'],
  ['Refixia', 'benefix'],
  ['HBVaxPro', 'engerix b'],
  ['Agilus', 'ryanodex'],
])('the counterparts of %s include %s', async (euName, expectedUsBrand) => {
  const { medicines } = await findCounterparts(database, findEuMedicine(euName), 'US');
  expect(medicines.map(({ us }) => getBrandKey(us.name))).toContain(expectedUsBrand);
});

test('the counterparts of the withdrawn Enzepi, pancreas powder, include Zenpep', async () => {
  const { medicines } = await findCounterparts(
    database,
    findEuMedicine('Enzepi', 'withdrawn'),
    'US',
  );
  expect(medicines.map(({ us }) => us.name)).toContain('Zenpep');
});

test('the refused Albrioza pairs with Relyvrio', () => {
  expect(findEuMedicine('Albrioza', 'refused').us.name).toBe('Relyvrio');
});
