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

test('a stray value far from the table is refused by its address', async () => {
  await expect(
    readWorkbookWithRow('<row r="3000"><c r="XFD3000"><v>1</v></c></row>'),
  ).rejects.toThrow(
    'The table is too large: Cell XFD3000 extends a sheet to 3000 rows by 16384 columns, over the limit of 5000000 cells',
  );
});

test('a distant cell that holds only formatting is ignored', async () => {
  expect(await readWorkbookWithRow('<row r="3000"><c r="XFD3000" s="0"/></row>')).toEqual([
    ['Name'],
  ]);
});

test("the limit of a zip applies to the sum of its files' sizes", () => {
  const zipFile = zipSync({ first: new Uint8Array(600_000), second: new Uint8Array(600_000) });
  expect(() => unzipFiles(zipFile, 1_000_000)).toThrow(
    'The unzipped content is larger than the limit of 1 MB',
  );
});
