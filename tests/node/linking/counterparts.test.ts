import { findCounterparts } from '@/storage/release/counterpart-repository';
import { insertMedicines, saveMedicines } from '@/storage/release/medicine-repository';
import { writeCounterparts } from '@release/records/linking/write-counterparts';
import { drugsFdaSource } from '@release/sources/us/drugs-fda';

import { buildEuInput, buildEuRecord, setRows } from '../../support/eu-builders';
import { createReleaseDatabase } from '../../support/release-database';
import { buildUsRecord } from '../../support/us-builders';

function buildEuMedicine(key, overrides = {}) {
  return { id: key, aliases: [key], us: null, eu: buildEuRecord({ key, ...overrides }) };
}

function buildUsMedicine(key, overrides = {}) {
  return {
    id: key,
    aliases: [key],
    us: buildUsRecord({ key, ingredient: 'velmoranib mesylate', ...overrides }),
    eu: null,
  };
}

async function writeRelease(medicines, applications = []) {
  const database = await createReleaseDatabase();
  const input = buildEuInput();
  setRows(input.snapshots, drugsFdaSource, applications);
  await insertMedicines(database, medicines);
  await writeCounterparts(database, medicines, input);
  return database;
}

async function listCounterpartIds(database, medicineId) {
  return (await findCounterparts(database, medicineId)).medicines.map((medicine) => medicine.id);
}

test('finds nothing when only the same region has the ingredients', async () => {
  const database = await writeRelease([
    buildEuMedicine('eu-1'),
    buildEuMedicine('eu-2'),
    buildUsMedicine('us-1', { ingredient: 'tessaprine' }),
  ]);
  expect(await findCounterparts(database, 'eu-1')).toEqual({ medicines: [], hasUsGenerics: false });
});

test('offers marketed US products before discontinued ones, and no pending one', async () => {
  const database = await writeRelease([
    buildEuMedicine('eu-1'),
    buildUsMedicine('us-1', { status: 'discontinued' }),
    buildUsMedicine('us-2'),
    buildUsMedicine('us-3', { status: 'pending' }),
  ]);
  expect(await listCounterpartIds(database, 'eu-1')).toEqual(['us-2', 'us-1']);
});

test('offers authorised EU products for a medicine whose own EU record is withdrawn', async () => {
  const database = await writeRelease([
    {
      ...buildUsMedicine('us-1'),
      aliases: ['us-1', 'eu-1'],
      eu: buildEuRecord({ key: 'eu-1', status: 'withdrawn' }),
    },
    buildEuMedicine('eu-2'),
    buildEuMedicine('eu-3', { status: 'refused' }),
  ]);
  expect(await listCounterpartIds(database, 'us-1')).toEqual(['eu-2']);
});

test('reports US generics, which have no record', async () => {
  const application = {
    applicationNumber: 'ANDA900002',
    company: 'NORVANE',
    approvalDate: '2025-02-03',
    efficacySupplementDates: [],
    products: [{ name: 'VELMORANIB', ingredient: 'VELMORANIB MESYLATE', isDiscontinued: false }],
  };
  const database = await writeRelease([buildEuMedicine('eu-1')], [application]);
  expect(await findCounterparts(database, 'eu-1')).toEqual({ medicines: [], hasUsGenerics: true });
});

test('searches by name for a record without an ingredient', async () => {
  const database = await writeRelease([
    buildEuMedicine('eu-1', { name: 'Velmoranib Nordic', ingredient: '' }),
    buildUsMedicine('us-1'),
  ]);
  expect(await listCounterpartIds(database, 'eu-1')).toEqual(['us-1']);
});

test.each([
  ['us-1', 'eu-1'],
  ['eu-1', 'us-1'],
])('after the app adds us-1, %s finds %s', async (medicineId, expectedId) => {
  const database = await writeRelease([buildEuMedicine('eu-1')]);
  await saveMedicines(database, [buildUsMedicine('us-1')]);
  expect(await listCounterpartIds(database, medicineId)).toEqual([expectedId]);
});
