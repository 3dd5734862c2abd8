import mapKeys from 'lodash/mapKeys';
import omit from 'lodash/omit';

import { readEmaMedicines } from '@release/sources/eu/ema-medicines';

import { buildEmaReport, buildEmaWorkbook, EMA_ROW } from '../../support/provider-files';

async function readTable(rows, titleRow?) {
  return readEmaMedicines(await buildEmaWorkbook(rows, titleRow));
}

async function readRow(overrides) {
  return (await readTable([{ ...EMA_ROW, ...overrides }])).rows[0];
}

test('dates the snapshot by the first row of the workbook', async () => {
  expect((await readTable([EMA_ROW])).dataDate).toBe('2026-07-06');
});

test('reads the same snapshot from the JSON edition', async () => {
  const jsonRow = mapKeys(EMA_ROW, (_value, header) =>
    header.replace(' (INN)', '').toLowerCase().match(/\w+/g).join('_'),
  );
  expect(await readEmaMedicines(buildEmaReport([jsonRow]))).toEqual(await readTable([EMA_ROW]));
});

test('refuses a JSON edition that is cut off', async () => {
  await expect(readEmaMedicines(buildEmaReport([{}]).subarray(0, 40))).rejects.toThrow('damaged');
});

test('takes the authorisation date, not the latest Commission decision', async () => {
  expect((await readRow({})).authorisationDate).toBe('2024-03-04');
});

test('reads a date that a spreadsheet program stored as a date cell', async () => {
  const row = await readRow({ 'Marketing authorisation date': new Date('2024-03-04T00:00:00Z') });
  expect(row.authorisationDate).toBe('2024-03-04');
});

test('skips veterinary rows without rejecting them', async () => {
  const snapshot = await readTable([EMA_ROW, { ...EMA_ROW, Category: 'Veterinary' }]);
  expect(snapshot).toMatchObject({ readCount: 2, rows: [{ name: 'Velmora' }], rejections: [] });
});

test('decodes entities in the indication', async () => {
  const row = await readRow({ 'Therapeutic indication': 'Children&nbsp;&lt;12 years' });
  expect(row.indication).toBe('Children <12 years');
});

test.each([null, 'velmora'])(
  'uses the active substance when the common name is %s',
  async (commonName) => {
    const row = await readRow({
      'International non-proprietary name (INN) / common name': commonName,
    });
    expect(row.ingredient).toBe('velmoranib mesilate');
  },
);

test('keeps only well-formed ATC codes', async () => {
  const row = await readRow({ 'ATC code (human)': 'N04;N04BX99;Not yet assigned;L01XE3' });
  expect(row.atcCodes).toEqual(['N04', 'N04BX99']);
});

test('ignores a refusal date on an authorised row', async () => {
  const row = await readRow({ 'Refusal of marketing authorisation date': '26/01/2024' });
  expect(row).toMatchObject({ status: 'authorised', endDate: null });
});

test('accepts the former header of the generic column', async () => {
  const snapshot = await readTable([{ ...omit(EMA_ROW, 'Generic'), 'Generic or hybrid': 'Yes' }]);
  expect(snapshot.rows[0].isGeneric).toBe(true);
});

test.each([
  [{ 'Medicine status': 'Paused' }, 'unknown status "Paused"'],
  [{ 'Opinion adopted date': '31/02/2024' }, '"31/02/2024" is not a date'],
  [{ 'Orphan medicine': 'Maybe' }, 'neither Yes nor No'],
  [{ 'EMA product number': 'EMEA/H/C009001' }, 'same product number'],
  [{ 'Medicine URL': 'javascript:void(0)' }, 'url'],
])('rejects only the row with %j', async (overrides, expectedCause) => {
  const malformedRow = { ...EMA_ROW, 'EMA product number': 'EMEA/H/C/009002', ...overrides };
  const snapshot = await readTable([EMA_ROW, malformedRow]);
  expect(snapshot.rows).toHaveLength(1);
  expect(snapshot.rejections).toEqual([expect.stringContaining(expectedCause)]);
});

test('refuses a layout without a required column, and names it', async () => {
  await expect(readTable([omit(EMA_ROW, 'Opinion status')])).rejects.toThrow(
    'no column "Opinion status"',
  );
});

test('refuses a workbook that states no date', async () => {
  await expect(readTable([EMA_ROW], ['Medicine'])).rejects.toThrow('no date in the first row');
});

test('refuses an error page sent as the workbook', async () => {
  await expect(readEmaMedicines(Buffer.from('<html>Error 429</html>'))).rejects.toThrow(
    'error page',
  );
});

test.each([
  ['18/04/2025', '2025-04-18'],
  ['18/02/2026', null],
])(
  'reads the authorisation date %s of a page published in January 2024 as %s',
  async (cell, expectedDate) => {
    const row = await readRow({ 'Marketing authorisation date': cell });
    expect(row.authorisationDate).toBe(expectedDate);
  },
);
