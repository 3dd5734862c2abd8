import { readFileSync } from 'node:fs';
import path from 'node:path';

import { strFromU8, unzipSync, zipSync } from 'fflate';

import { archiveSnapshots } from '@dev/archive-snapshots';
import { loadSnapshots } from '@release/archive/snapshot-store';
import { buildMedicines } from '@release/build-medicines';
import { emaMedicinesSource, readEmaMedicines } from '@release/sources/eu/ema-medicines';
import { SnapshotSet } from '@release/sources/snapshot-set';
import { drugsFdaSource, readDrugsFda } from '@release/sources/us/drugs-fda';
import { readWorkbookText } from '@release/sources/workbook';

import { setUpTemporaryDirectories } from '../support/temporary-directory';
import { buildWorkbook } from '../support/workbook';
import { CAPTURES_DIRECTORY } from './support';

const MAIN_SOURCES = [emaMedicinesSource, drugsFdaSource];

const directory = setUpTemporaryDirectories()();
/** Each day is built on the one before it. */
const days = {};
let previousRelease = null;

const readCapture = (file) => readFileSync(path.join(CAPTURES_DIRECTORY, file));
const readTableFile = (date) =>
  readCapture(`eu/ema-medicines/${date}/medicines-output-medicines-report_en.xlsx`);
const findMedicine = ({ medicines }, name) => medicines.find(({ eu }) => eu?.name === name);

async function runDay(today, { table, applications }) {
  const downloads = new SnapshotSet();
  if (table) downloads.setSnapshot(emaMedicinesSource, table);
  if (applications) downloads.setSnapshot(drugsFdaSource, applications);
  await archiveSnapshots(directory, downloads, today);
  const snapshots = await loadSnapshots(directory, MAIN_SOURCES);
  const { medicines, absences } = buildMedicines({ snapshots, previousRelease, today });
  const sources = MAIN_SOURCES.map(({ id }) => snapshots.getReport(id));
  previousRelease = { metadata: { sources }, medicines, absences };
  return { medicines, snapshots };
}

async function blankCell(workbook, name, column) {
  const sheet = await readWorkbookText(workbook, 'The table');
  const columnIndex = sheet.find((cells) => cells.includes(column)).indexOf(column);
  sheet.find((cells) => cells.includes(name))[columnIndex] = '';
  return buildWorkbook(sheet);
}

function renameField(zipFile, field) {
  const json = strFromU8(Object.values(unzipSync(zipFile))[0]).replaceAll(field, 'renamed');
  return zipSync({ 'drugsfda.json': new Uint8Array(Buffer.from(json)) }, { level: 0 });
}

beforeAll(async () => {
  const bulkFile = readCapture('us/drugsfda-bulk/drug-drugsfda_2026-07.converted.json.zip');
  const applications = readDrugsFda([bulkFile]);
  const withoutDovato = {
    ...applications,
    rows: applications.rows.filter(({ products }) => products[0].name !== 'DOVATO'),
  };
  const workbook = readTableFile('2026-07-06');
  const table = await readEmaMedicines(workbook);

  await runDay('2026-08-01', {
    table: await readEmaMedicines(readTableFile('2026-01-29')),
    applications,
  });
  days.sound = await runDay('2026-08-02', { table });
  days.blankCell = await runDay('2026-08-03', {
    table: await readEmaMedicines(await blankCell(workbook, 'Retsevmo', 'Orphan medicine')),
    applications: withoutDovato,
  });
  days.shorterTable = await runDay('2026-08-04', {
    table: { ...table, rows: table.rows.slice(0, -119) },
    applications: readDrugsFda([renameField(bulkFile, 'submission_status_date')]),
  });
  days.monthLater = await runDay('2026-09-02', { table, applications: withoutDovato });
});

test.each(['Retsevmo', 'Dovato'])('%s is unchanged on the day that a source loses it', (name) => {
  expect(findMedicine(days.blankCell, name)).toEqual(findMedicine(days.sound, name));
});

test.each([
  ['Retsevmo', emaMedicinesSource],
  ['DOVATO', drugsFdaSource],
])('the report names %s', (name, source) => {
  expect(days.blankCell.snapshots.getSnapshot(source).notes).toEqual([
    expect.stringContaining(name),
  ]);
});

test('Retsevmo still has its change to a standard authorisation a month later', () => {
  expect(findMedicine(days.monthLater, 'Retsevmo').eu.events).toContainEqual(
    expect.objectContaining({
      fromType: 'conditional',
      earliestDate: '2026-01-29',
      date: '2026-07-06',
    }),
  );
});

test('Dovato says after 30 days that Drugs@FDA no longer lists it, and no other record does', () => {
  const delisted = days.monthLater.medicines.filter(({ us, eu }) => us?.delisting || eu?.delisting);
  expect(delisted).toMatchObject([
    { us: { name: 'Dovato', delisting: { sourceId: 'drugs-fda' } } },
  ]);
});

test('a table that is 5% shorter, and a renamed date field, change no medicine', () => {
  expect(days.shorterTable.medicines).toEqual(days.sound.medicines);
});

test('the report counts the 119 medicines of the shorter table', () => {
  expect(days.shorterTable.snapshots.getSnapshot(emaMedicinesSource).notes).toEqual([
    expect.stringContaining('last good row kept (119)'),
  ]);
});

test('Drugs@FDA is refused without submission_status_date', () => {
  expect(days.shorterTable.snapshots.getReport('drugs-fda').fetchError).toContain(
    'emptied field: "approvalDate"',
  );
});
