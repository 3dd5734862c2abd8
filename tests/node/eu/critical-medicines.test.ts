import { listCriticalEntries } from '@/storage/release/critical-repository';
import { findMedicineDetail } from '@/storage/release/medicine-detail-repository';
import { insertMedicines, saveMedicines } from '@/storage/release/medicine-repository';
import { matchCriticalProducts } from '@release/records/eu/critical-products';
import { writeCriticalEntries } from '@release/records/eu/write-critical-entries';
import { criticalMedicinesSource } from '@release/sources/eu/critical-medicines';

import {
  buildEmaMedicine,
  buildEuFetchContext,
  buildEuInput,
  buildEuRecord,
  buildEuRelease,
  setRows,
} from '../../support/eu-builders';
import { createReleaseDatabase } from '../../support/release-database';
import { buildWorkbook } from '../../support/workbook';

const SUBSTANCE = {
  atcCode: 'L01EX99',
  substance: 'Velmoranib',
  route: 'oral use',
  groupHeading: 'L01E - Kinase inhibitors',
  inclusionDate: '2023-12-01',
};

describe('the workbook reader', () => {
  const HEADER_ROW = [
    'ATC level 5',
    'ATC description\n(active substance)',
    'Route of administration',
    'Date of inclusion',
  ];
  const ENTRY_ROW = ['L01EX99\u00a0', 'Velmoranib', 'oral use', new Date('2023-12-01T00:00:00Z')];

  async function readList(sheet) {
    const bytes = await buildWorkbook(sheet);
    return criticalMedicinesSource.fetchSnapshot(
      buildEuFetchContext({ downloadBytes: async () => bytes }),
    );
  }

  test('reads an entry under its nearest heading, and skips the footer', async () => {
    const snapshot = await readList([
      HEADER_ROW,
      [null, 'L - Cancer medicines'],
      [null, 'L01E - Kinase inhibitors'],
      ENTRY_ROW,
      ['Send us a question'],
    ]);
    expect(snapshot).toMatchObject({ rows: [SUBSTANCE], rejections: [] });
  });

  test('dates the snapshot by the title block', async () => {
    const snapshot = await readList([
      ['EMA/1234/2026'],
      ['9 February 2026'],
      HEADER_ROW,
      ENTRY_ROW,
    ]);
    expect(snapshot.dataDate).toBe('2026-02-09');
  });

  test('rejects only the entry with a malformed code', async () => {
    const snapshot = await readList([HEADER_ROW, ENTRY_ROW, ['L01', 'Tessaprine', 'oral use']]);
    expect(snapshot.rows).toHaveLength(1);
    expect(snapshot.rejections).toEqual([expect.stringContaining('L01 Tessaprine')]);
  });

  test('refuses another layout by name', async () => {
    await expect(readList([HEADER_ROW.slice(0, 3), ENTRY_ROW])).rejects.toThrow(
      'Union list of critical medicines has an unknown layout: no column "Date of inclusion"',
    );
  });
});

describe('the join with EMA products', () => {
  async function writeRelease(medicineOverrides, substances = [SUBSTANCE]) {
    const input = buildEuInput({ medicines: [buildEmaMedicine(medicineOverrides)] });
    setRows(input.snapshots, criticalMedicinesSource, substances);
    const { medicines } = buildEuRelease(input);
    const database = await createReleaseDatabase();
    await insertMedicines(database, medicines);
    await writeCriticalEntries(database, medicines, input);
    return database;
  }

  test('lists an entry with the product that has its code', async () => {
    const products = [
      { medicineId: 'eu-009001', name: 'Velmora', company: 'Northfield Pharma B.V.' },
    ];
    expect(await listCriticalEntries(await writeRelease({}))).toEqual([{ ...SUBSTANCE, products }]);
  });

  test('lists an entry whose only product is withdrawn without products', async () => {
    const database = await writeRelease({ status: 'withdrawn' });
    expect(await listCriticalEntries(database)).toEqual([{ ...SUBSTANCE, products: [] }]);
  });

  test.each([
    ['a former code of the same subgroup', ['L01XE98'], true],
    ['no code', [], true],
    ['the code of another use', ['S01XA98'], false],
  ])('a product of the substance with %s', async (_description, atcCodes, expected) => {
    expect(
      (await findMedicineDetail(await writeRelease({ atcCodes }), 'eu-009001')).isCritical,
    ).toBe(expected);
  });

  test('leaves out a delisted product', () => {
    const listed = buildEuRecord({ atcCodes: [SUBSTANCE.atcCode] });
    const delisted = {
      ...listed,
      delisting: { sourceId: 'ema-medicines', lastListedDate: '2026-09-01' },
    };
    expect(matchCriticalProducts([SUBSTANCE], [listed, delisted])).toEqual([[listed]]);
  });

  test('keeps a product off a second line of its substance that has another code', async () => {
    const database = await writeRelease({}, [SUBSTANCE, { ...SUBSTANCE, atcCode: 'L01EX98' }]);
    const entries = await listCriticalEntries(database);
    expect(entries.map((entry) => entry.products.length)).toEqual([1, 0]);
  });

  test('follows a medicine that the app merges under another id', async () => {
    const database = await writeRelease({});
    await saveMedicines(database, [
      { id: 'us-1', aliases: ['eu-009001'], us: null, eu: buildEuRecord() },
    ]);
    expect((await findMedicineDetail(database, 'us-1')).isCritical).toBe(true);
  });
});
