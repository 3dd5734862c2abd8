import { readFile } from 'node:fs/promises';
import path from 'node:path';

import filter from 'lodash/filter';

import { computeDecisionWindow } from '@/models/eu/decision-window';
import { listCriticalEntries } from '@/storage/release/critical-repository';
import { insertMedicines } from '@/storage/release/medicine-repository';
import { listEmaTableFiles, loadEuCaptures } from '@dev/captures/eu-captures';
import { writeCriticalEntries } from '@release/records/eu/write-critical-entries';
import { readEmaMedicines } from '@release/sources/eu/ema-medicines';
import { readUnionRegister } from '@release/sources/eu/union-register';
import { unionRegisterPagesSource } from '@release/sources/eu/union-register-pages';
import { SnapshotSet } from '@release/sources/snapshot-set';

import { buildEuRelease } from '../support/eu-builders';
import { createReleaseDatabase } from '../support/release-database';
import { CAPTURES_DIRECTORY } from './support';

const OLDEST_TABLE = '2025-07-15';
const NEWEST_TABLE = '2026-10-04';

/** By table date. Each release is built on the one before it. */
const builds = {};

beforeAll(async () => {
  let previousRelease = null;
  for (const emaTableFile of await listEmaTableFiles(CAPTURES_DIRECTORY)) {
    const snapshots = new SnapshotSet();
    await loadEuCaptures(snapshots, { capturesDirectory: CAPTURES_DIRECTORY, emaTableFile });
    const input = {
      snapshots,
      previousRelease,
      today: snapshots.getReport('ema-medicines').dataDate,
    };
    previousRelease = buildEuRelease(input);
    builds[input.today] = { input, medicines: previousRelease.medicines };
  }
});

function listRecords(properties, tableDate = NEWEST_TABLE) {
  return filter(
    builds[tableDate].medicines.map(({ eu }) => eu),
    properties,
  );
}

test.each([
  [OLDEST_TABLE, 2576],
  ['2026-01-29', 2650],
  ['2026-07-06', 2712],
  ['2026-09-04', 2732],
  [NEWEST_TABLE, 2746],
])('of the table of %s, none of the %i rows is rejected', (tableDate, readCount) => {
  expect(builds[tableDate].input.snapshots.getReport('ema-medicines')).toMatchObject({
    readCount,
    rejectedCount: 0,
  });
});

test('the usual window is day 55 to day 67', () => {
  expect(computeDecisionWindow(listRecords({}), NEWEST_TABLE)).toMatchObject({
    startDay: 55,
    medianDay: 57,
    endDay: 67,
  });
});

describe('the Union Register', () => {
  const FIRST_SEEN = { status: 'authorised', firstSeenInRegisterDate: '2025-11-12' };

  test('authorises two negative opinions of the oldest table', () => {
    const records = listRecords(
      { ...FIRST_SEEN, events: [{ kind: 'negativeOpinion' }] },
      OLDEST_TABLE,
    );
    expect(records.map(({ name }) => name).sort()).toEqual(['Kisunla', 'Winlevi']);
  });

  test('authorises the new Blenrep and does not revive the expired one', () => {
    expect(listRecords({ name: 'Blenrep' }, OLDEST_TABLE)).toMatchObject([
      { status: 'expired' },
      { status: 'authorised' },
    ]);
  });

  test('lacks 94 authorised records of the newest table', () => {
    expect(listRecords({ isConfirmedInRegister: false })).toHaveLength(94);
  });

  test.each([
    'Briviact',
    'Clopidogrel Teva (hydrogen',
    'Irbesartan Hydrochlorothiazide Zentiva',
    'Tocilizumab STADA',
    'Lutetium',
  ])('confirms %s, which it names differently', (namePrefix) => {
    expect(listRecords(({ name }) => name.startsWith(namePrefix))).toMatchObject([
      { isConfirmedInRegister: true },
    ]);
  });

  test.each([
    ['eu-000071', '1995-10-20'],
    ['eu-006435', '2025-09-17'],
  ])('dates %s to %s on its product page', (recordKey, authorisationDate) => {
    const pages = builds[NEWEST_TABLE].input.snapshots.getRows(unionRegisterPagesSource);
    expect(filter(pages, { recordKey })).toMatchObject([{ authorisationDate }]);
  });
});

test('Carvykti went from conditional to standard between two tables', () => {
  const [{ events }] = listRecords({ name: 'Carvykti' });
  expect(filter(events, { kind: 'typeChange' })).toMatchObject([
    { toType: 'standard', earliestDate: OLDEST_TABLE, date: '2026-01-29' },
  ]);
});

test("Kisunla's history keeps the opinion that was reversed", () => {
  expect(listRecords({ name: 'Kisunla' })[0].events).toMatchObject([
    { kind: 'negativeOpinion', date: '2025-03-27' },
    { kind: 'positiveOpinion', date: '2025-07-24' },
    { kind: 'authorised', date: '2025-09-24' },
  ]);
});

test.each([readEmaMedicines, readUnionRegister])(
  "%p refuses EMA's error page",
  async (readSource) => {
    const bytes = await readFile(path.join(CAPTURES_DIRECTORY, 'eu/ema-errors/429-body.html'));
    await expect(async () => readSource(bytes)).rejects.toThrow('error page');
  },
);

describe('the critical list', () => {
  let entries;

  beforeAll(async () => {
    const { input, medicines } = builds[NEWEST_TABLE];
    const database = await createReleaseDatabase();
    await insertMedicines(database, medicines);
    await writeCriticalEntries(database, medicines, input);
    entries = await listCriticalEntries(database);
  });

  test('has 299 entries', () => {
    expect(entries).toHaveLength(299);
  });

  test.each([
    ['Durvalumab', ['Imfinzi']],
    ['Ciclosporin', []],
  ])('joins %s, whose products have other codes, to %j', (substance, expectedNames) => {
    const [{ products }] = filter(entries, { substance });
    expect(products.map(({ name }) => name)).toEqual(expectedNames);
  });
});
