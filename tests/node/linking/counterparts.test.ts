import { findCounterparts } from '@/storage/release/counterpart-repository';
import { findMedicine, saveMedicines } from '@/storage/release/medicine-repository';

import { buildEuMedicine, buildUsMedicine, writeRelease } from '../../support/counterpart-release';
import { buildEuRecord } from '../../support/eu-builders';

async function searchOtherRegion(database, medicineId) {
  const region = medicineId.startsWith('eu-') ? 'US' : 'EU';
  return findCounterparts(database, await findMedicine(database, medicineId), region);
}

async function listCounterpartIds(database, medicineId) {
  return (await searchOtherRegion(database, medicineId)).medicines.map((medicine) => medicine.id);
}

test('finds nothing when only the same region has the ingredients', async () => {
  const database = await writeRelease([
    buildEuMedicine('eu-1'),
    buildEuMedicine('eu-2'),
    buildUsMedicine('us-1', { ingredient: 'tessaprine' }),
  ]);
  expect(await searchOtherRegion(database, 'eu-1')).toEqual({
    medicines: [],
    parts: [],
    hasUsGenerics: false,
  });
});

test('offers marketed US products before discontinued ones', async () => {
  const database = await writeRelease([
    buildEuMedicine('eu-1'),
    buildUsMedicine('us-1', { status: 'discontinued' }),
    buildUsMedicine('us-2'),
  ]);
  expect(await listCounterpartIds(database, 'eu-1')).toEqual(['us-2', 'us-1']);
});

test('offers other EU products for a medicine whose own EU record is withdrawn', async () => {
  const database = await writeRelease([
    {
      ...buildUsMedicine('us-1'),
      aliases: ['us-1', 'eu-1'],
      eu: buildEuRecord({ key: 'eu-1', status: 'withdrawn' }),
    },
    buildEuMedicine('eu-2'),
    buildEuMedicine('eu-3', { status: 'refused' }),
  ]);
  expect(await listCounterpartIds(database, 'us-1')).toEqual(['eu-2', 'eu-3']);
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
  expect(await searchOtherRegion(database, 'eu-1')).toEqual({
    medicines: [],
    parts: [],
    hasUsGenerics: true,
  });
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
