import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { readWorkbookText } from '@release/sources/workbook';
import { unzipFiles } from '@release/sources/zip';

import { buildWorkbook } from '../../support/workbook';

const SHEET_PATH = 'xl/worksheets/sheet1.xml';

async function readWorkbookWithRow(rowXml: string) {
  const files = unzipSync(await buildWorkbook([['Name']]));
  const sheetXml = strFromU8(files[SHEET_PATH]).replace('</sheetData>', `${rowXml}</sheetData>`);
  const bytes = zipSync({ ...files, [SHEET_PATH]: Uint8Array.from(strToU8(sheetXml)) });
  return readWorkbookText(bytes, 'The table');
}

test.each([
  ['value', '<row r="3000"><c r="XFD3000"><v>1</v></c></row>'],
  ['format', '<row r="1000000"><c r="Z1000000" s="0"/><c r="XFD1000000" s="0"/></row>'],
])('a stray %s far from the table is ignored', async (_name, rowXml) => {
  expect(await readWorkbookWithRow(rowXml)).toEqual([['Name']]);
});

test('a row that runs past the column limit keeps its first cells', async () => {
  const rowXml = '<row r="2"><c r="A2"><v>1</v></c><c r="XA2" s="0"/><c r="XB2"><v>2</v></c></row>';
  expect(await readWorkbookWithRow(rowXml)).toEqual([['Name'], ['1']]);
});

test('a sheet over the cell limit is refused', async () => {
  await expect(
    readWorkbookWithRow('<row r="900000"><c r="C900000"><v>1</v></c></row>'),
  ).rejects.toThrow(
    'The table is too large: A sheet of 900000 rows by 3 columns is over the limit of 2000000 cells',
  );
});

test("the limit of a zip applies to the sum of its files' sizes", () => {
  const zipFile = zipSync({ first: new Uint8Array(600_000), second: new Uint8Array(600_000) });
  expect(() => unzipFiles(zipFile, 1_000_000)).toThrow(
    'The unzipped content is larger than the limit of 1 MB',
  );
});
