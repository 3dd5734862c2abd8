import { readFileSync } from 'node:fs';

import { SnapshotSet } from '@release/sources/snapshot-set';
import { actionDatesSource, readActionDates } from '@release/sources/us/action-dates';

import { buildEuFetchContext } from '../../support/eu-builders';
import { buildActionDate } from '../../support/us-builders';

const HEADER = 'Product,Other names,Company,Use,Kind,Action date,Source link,As of,Outcome';
const ROW =
  'Veltrana,,Norvane,gout,first approval,2024-03-20,https://example.org/filing,2024-01-15,';
const CSV = `${HEADER}\n${ROW}\n`;

const readCsv = (csv: string, encoding?: BufferEncoding) =>
  readActionDates(Buffer.from(csv, encoding), '2024-02-01');
const reverseCells = (line: string) => line.split(',').reverse().join();

test('the committed table is valid', () => {
  expect(readCsv(readFileSync('release/action-dates.csv', 'utf8')).rejections).toEqual([]);
});

test('dates the table by its newest as-of date', () => {
  expect(readCsv(CSV).dataDate).toBe('2024-01-15');
});

test.each([
  ['a clean file', CSV],
  ['a byte order mark and CRLF', `\uFEFF${CSV.replaceAll('\n', '\r\n')}`],
  ['semicolons', CSV.replaceAll(',', ';')],
  ['tabs', CSV.replaceAll(',', '\t')],
  ['a title and empty rows', `Action dates, 2024\n\n${HEADER}\n,,,\n${ROW}\n\n`],
  ['spaces around cells', CSV.replaceAll(',', ' , ')],
  [
    'other letter cases',
    CSV.replace('Action date', 'ACTION_DATE').replace('first approval', 'First Approval'),
  ],
  ['reordered columns', [HEADER, ROW].map(reverseCells).join('\n')],
  ['"n/a" for an empty cell', `${HEADER}\n${ROW}n/a`],
  ['trailing empty cells', `${HEADER}\n${ROW},,`],
  ['a control character', CSV.replace('gout', 'gout\0')],
])('reads %s', (_, csv) => {
  expect(readCsv(csv).rows).toEqual([buildActionDate()]);
});

test.each([
  '20/03/2024',
  '3/20/2024',
  '20.03.2024',
  '2024/3/20',
  '20 Mar 2024',
  'March 20th, 2024',
  '20-Mar-24',
  '2024-03-20 00:00:00',
])('reads the date %s', (date) => {
  expect(readCsv(CSV.replace('2024-03-20', `"${date}"`)).rows).toEqual([buildActionDate()]);
});

test('splits other names', () => {
  expect(readCsv(CSV.replace(',,', ',veltranib; NV-204,')).rows).toMatchObject([
    { otherNames: ['veltranib', 'NV-204'] },
  ]);
});

test.each([
  ['2024-03-20', '04/03/2024', 'Action date "04/03/2024" could be 2024-03-04 or 2024-04-03'],
  ['2024-03-20', 'March 2024', 'Action date "March 2024" is not a full date'],
  ['2024-03-20', '2024-02-30', 'Action date "2024-02-30" is not a full date'],
  ['2024-03-20', '20/03/24', 'Action date "20/03/24" is not a full date'],
  ['2024-01-15', '2025-01-15', 'As of "2025-01-15" is in the future'],
  ['2024-03-20', '0224-03-20', 'Action date "0224-03-20" has an implausible year'],
  ['2024-03-20', '2204-03-20', 'Action date "2204-03-20" has an implausible year'],
  ['2024-01-15', '0224-01-15', 'As of "0224-01-15" has an implausible year'],
  ['2024-01-15,', '2024-01-15,,withdrawn', 'The row has more cells than the header'],
  ['first approval', 'sNDA', 'Kind "sNDA" is not one of: first approval, new use'],
  ['2024-01-15,', '2024-01-15,delayed', 'Outcome "delayed" is not one of'],
  ['https://example.org/filing', 'see the filing', 'Source link "see the filing" is not an http'],
  ['Norvane', '', 'Company "" holds no name'],
])('rejects only the row where %s is replaced by "%s"', (original, replacement, message) => {
  expect(readCsv(CSV + ROW.replace(original, replacement))).toMatchObject({
    rows: [buildActionDate()],
    rejections: [expect.stringContaining(`Line 3 (Veltrana): ${message}`)],
  });
});

test.each([
  ['an empty file', '', 'is empty'],
  ['a missing column', CSV.replace('Kind', 'Type'), 'no column "Kind"'],
  ['an unclosed quote', CSV.replace('gout', '"gout'), 'Quote Not Closed'],
  ['a table without a valid row', CSV.replace('2024-03-20', 'Q1'), 'has no valid row. Line 2'],
  ['a file over the size limit', 'x'.repeat(5_000_001), 'the limit is 5000000'],
])('refuses %s', (_, csv, message) => {
  expect(() => readCsv(csv)).toThrow(message);
});

test('refuses an encoding that would corrupt names', () => {
  expect(() => readCsv(CSV.replace('Norvane', 'Société'), 'latin1')).toThrow('not UTF-8 on line 2');
});

test('reads the lines of a cell as separate names', () => {
  const csv = CSV.replace('Veltrana,,', '"Veltrana\nVeltra","veltranib\r\nNV-204",');
  expect(readCsv(csv).rows).toMatchObject([
    { product: 'Veltrana', otherNames: ['Veltra', 'veltranib', 'NV-204'] },
  ]);
});

test('rejects an outcome under a header cell that has no name', () => {
  expect(() => readCsv(`${HEADER},\n${ROW},withdrawn`)).toThrow('displaces "withdrawn"');
});

test('reads "hidden" as a row that hides an entry', () => {
  expect(readCsv(`${HEADER}\n${ROW}Hidden`).rows).toMatchObject([{ isHidden: true }]);
});

test.each([
  ['day first', ['27/11/2024'], ['2024-11-27', '2024-12-01']],
  ['month first', ['11/27/2024'], ['2024-11-27', '2024-01-12']],
  ['neither, when they disagree', ['27/11/2024', '11/28/2024'], ['2024-11-27', '2024-11-28']],
])("the file's other dates settle 01/12/2024 as %s", (_, otherDates, expectedDates) => {
  const lines = [...otherDates, '01/12/2024'].map((date) => ROW.replace('2024-03-20', date));
  const { rows } = readCsv([HEADER, ...lines].join('\n'));
  expect(rows.map((row) => row.date)).toEqual(expectedDates);
});

test.each([
  ['without --action-dates keeps', undefined, [buildActionDate()]],
  ['with an empty --action-dates file removes', 'release/action-dates.csv', []],
])('a run %s the stored open rows', async (_, actionDatesFile, expectedRows) => {
  const snapshots = new SnapshotSet();
  snapshots.setSnapshot(actionDatesSource, readCsv(CSV));
  const context = buildEuFetchContext({ snapshots, actionDatesFile, today: '2024-02-01' });
  expect((await actionDatesSource.fetchSnapshot(context)).rows).toEqual(expectedRows);
});
