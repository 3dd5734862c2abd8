import { readFileSync } from 'node:fs';
import path from 'node:path';

import { getApplicationDigits } from '@/models/us/application-number';
import { createApplicationRecords } from '@/models/us/application-records';
import { confirmApprovals } from '@/models/us/confirm-approvals';
import { isGenericApplication, parseDrugsFdaApplication } from '@/models/us/drugs-fda-application';
import { reconcileUsRecords } from '@/models/us/reconcile-records';
import { createRecordIndex } from '@/models/us/record-index';
import { listRecordKeys, type UsRecord } from '@/models/us/us-record';
import { loadUsCaptures } from '@dev/captures/us-captures';
import { SnapshotSet } from '@release/sources/snapshot-set';
import { US_SOURCES } from '@release/sources/us';
import { drugsFdaSource } from '@release/sources/us/drugs-fda';
import { novelCompilationSource } from '@release/sources/us/novel-compilation';
import { pressReleasesSource } from '@release/sources/us/press-releases';
import { readPurpleBook } from '@release/sources/us/purple-book';
import { buildUsRecords } from '@release/records/us/build-us-records';

import { buildUsMedicine } from '../support/us-sources';
import { CAPTURES_DIRECTORY } from './support';

const snapshots = new SnapshotSet();
let records: UsRecord[];

const findRecords = (name: string) => records.filter((record) => record.name === name);
const readCapture = (file: string) =>
  readFileSync(path.join(CAPTURES_DIRECTORY, 'us', file), 'utf8');

beforeAll(async () => {
  await loadUsCaptures(snapshots, { capturesDirectory: CAPTURES_DIRECTORY });
  records = buildUsRecords({ snapshots, previousRelease: null, today: '2026-11-03' });
});

test.each([
  ['Fayuvi', { statusDate: '2026-09-17', isCellGeneTherapy: true }],
  ['Arzerra', { approvalDate: '2009-10-26', isNovel: true }],
  ['Lantus', { approvalDate: '2000-04-20', applicationNumbers: ['BLA021081'] }],
  ['Lartruvo', { status: 'revoked' }],
  ['Fluzone', { approvalDate: null }],
  [
    'Abecma',
    {
      events: [
        {
          date: '2021-03-26',
          sourceId: 'cell-gene-products',
          detail: 'The Purple Book gives 3 Mar 2021',
        },
      ],
    },
  ],
  ['Voxzogo', { openActionDates: [{ date: '2027-02-28' }, { date: '2027-05-30' }] }],
  ['Arikayce', { openActionDates: [{ kind: 'newUse' }] }],
])('%s is one record with %j', (name, expected) => {
  expect(findRecords(name)).toMatchObject([expected]);
});

test('no row of any source is rejected', () => {
  expect(US_SOURCES.flatMap((source) => snapshots.getSnapshot(source)?.rejections)).toEqual([]);
});

test('the press feed yields the human medicines, and neither the heart valve nor an animal drug', () => {
  const names = snapshots.getRows(pressReleasesSource).map((row) => row.name);
  expect(names.join(' ')).toBe(
    'Ezplaz Orzeyful Tudriqev Genglycos Rasonque Lisraya Mimrylo Zanvastro Fayuvi Emcitate',
  );
});

test('nothing older than the Drugs@FDA capture is still announced', () => {
  const { dataDate } = snapshots.getSnapshot(drugsFdaSource)!;
  expect(
    records.filter((record) => record.status === 'announced' && record.statusDate! <= dataDate),
  ).toEqual([]);
});

test('every approved NDA and BLA is in a record', () => {
  const numbers = new Set(records.flatMap((record) => record.applicationNumbers));
  const applications = snapshots
    .getRows(drugsFdaSource)
    .filter((row) => !isGenericApplication(row));
  expect(applications.filter((row) => !numbers.has(row.applicationNumber))).toEqual([]);
});

test('approval dates agree with the compilation, except where Drugs@FDA contradicts it', () => {
  const index = createRecordIndex(records);
  const conflicts = snapshots.getRows(novelCompilationSource).filter((row) => {
    const events = index
      .findByApplicationDigits(getApplicationDigits(row.applicationNumbers[0]!))
      .flatMap((record) => record.events);
    return !events.some((event) => event.kind === 'approved' && event.date === row.approvalDate);
  });
  expect(conflicts.map((row) => row.name)).toEqual([
    'Ifex',
    'Oculinum',
    'Macugen',
    'Nexavar',
    'Lusedra',
  ]);
});

test('no key belongs to two records', () => {
  const keys = records.flatMap(listRecordKeys);
  expect(new Set(keys).size).toBe(keys.length);
});

test('reconciling a second time changes nothing', () => {
  expect(reconcileUsRecords(records)).toEqual(records);
});

test("openFDA's reply for Pixclara confirms its announcement", () => {
  const [result] = JSON.parse(
    readCapture('drugsfda-api/NDA218592_pixclara_2026-09-17.json'),
  ).results;
  const newRecords = createApplicationRecords({ application: parseDrugsFdaApplication(result)! });
  expect(confirmApprovals(records.map(buildUsMedicine), newRecords)).toMatchObject([
    {
      id: 'us-name-pixclara',
      us: { status: 'approved', approvalDate: '2026-09-11', isNovel: true },
    },
  ]);
});

test("the Purple Book's 2026 layout is read", () => {
  // The sample has only one of the file's two sections.
  const csv = readCapture('cber/purplebook_2026-layout.trimmed.csv').replace(
    /^N\/R\/U,.*\r?\n/m,
    '$&$&',
  );
  const dates = readPurpleBook(csv, '2026-05-31').rows.map((row) => row.approvalDate);
  expect(dates).toEqual(['2014-09-04', '2026-04-23', '2001-09-17', '2003-08-27']);
});

test('every Purple Book date keeps its century when written with a two-digit year', () => {
  const csv = readCapture('cber/purplebook_2025-04.csv').replace(
    /"(\w{3})\w* (\d+), \d\d(\d\d)"/g,
    '$2-$1-$3',
  );
  expect(readPurpleBook(csv, '2026-12-31').rows).toEqual(
    readPurpleBook(readCapture('cber/purplebook_2025-04.csv'), '2025-04-30').rows,
  );
});
