import { extractFilingText } from '@release/filings/filing-text';

import { readRelease } from './read-dates';

function readTable(...rows) {
  const html = rows.map((row) => `<tr><td>${row.replaceAll('|', '</td><td></td><td>')}</td></tr>`);
  return readRelease(extractFilingText(`<table>${html.join('')}</table>`));
}

test("reads each row's date in the column of action dates", () => {
  expect(
    readTable(
      'Product|Panel|PDUFA Date',
      'veltranib|January 12, 2027|March 18, 2027',
      'quorzelimab|None|May 3, 2027',
    ),
  ).toEqual(['veltranib 2027-03-18', 'quorzelimab 2027-05-03']);
});

test('reads a date in the cell after the term', () => {
  expect(readTable('veltranib|PDUFA date|March 18, 2027')).toEqual(['veltranib 2027-03-18']);
});

test('reads a list that is laid out as a table', () => {
  expect(readTable('•|veltranib:', '◦|The FDA set a PDUFA date of March 18, 2027.')).toEqual([
    'veltranib 2027-03-18',
  ]);
});

test.each([
  [
    'names no medicine',
    'Product|Use|PDUFA Date',
    'veltranib|Gout|None',
    'Undisclosed|Asthma|March 18, 2027',
  ],
  [
    'names its medicine last',
    'Timing|Event|Product',
    'May|Data|veltranib',
    'PDUFA date March 18, 2027|Decision|quorzelimab',
  ],
  [
    'dates something else',
    'Warrant|Trigger|Expiration',
    'Series A|veltranib PDUFA date|March 18, 2027',
  ],
  [
    'also dates the approval',
    'Product|PDUFA date|Approval date',
    'veltranib|March 18, 2027|August 20, 2026',
  ],
])('takes no date from a row that %s', (_, ...rows) => {
  expect(readTable(...rows)).toEqual([]);
});

test('does not count a cell of invisible characters', () => {
  const item = '&#8203;|◦|The FDA set a PDUFA date of March 18, 2027.';
  expect(readTable('•|veltranib:', item)).toEqual(['veltranib 2027-03-18']);
});

const LONG_CELLS = `Gout|${'Enrolled more patients. '.repeat(9)}|–Report data<br>–FDA decision on sBLA for the pen (target action date of March 18, 2027)`;

test('gives a date in a long row to the medicine of its first cell', () => {
  const row = `<p>Veltrana (veltranib)<sup>(a)</sup></p><p>Oral inhibitor</p>|${LONG_CELLS}`;
  expect(readTable('quorzelimab|Asthma|None|None', row)).toEqual(['Veltrana 2027-03-18']);
});

test.each([
  '',
  '(continued)',
  'Duo',
  'veltranib + quorzelimab',
  '<p>veltranib</p><p>quorzelimab</p>',
  'Successor to veltranib',
])('takes no date from a long row whose first cell is "%s"', (firstCell) => {
  expect(readTable('veltranib|Gout|NDA accepted|None', `${firstCell}|${LONG_CELLS}`)).toEqual([]);
});
