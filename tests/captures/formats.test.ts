import { readFileSync } from 'node:fs';
import path from 'node:path';

import { checkDownload } from '@release/archive/source-checks';
import { companionDiagnosticsSource } from '@release/sources/companion-diagnostics';
import { criticalMedicinesSource } from '@release/sources/eu/critical-medicines';
import { cellGeneProductsSource } from '@release/sources/us/cell-gene-products';
import { readNovelApprovals } from '@release/sources/us/novel-approvals-page';
import { novelCompilationSource } from '@release/sources/us/novel-compilation';
import { purpleBookSource } from '@release/sources/us/purple-book';

import { buildHtmlTable } from '../support/provider-files';
import { fetchFromReplies } from '../support/us-sources';
import { CAPTURES_DIRECTORY } from './support';

const TODAY = '2027-01-09';

const readFormat = (fileName) => readFileSync(path.join(CAPTURES_DIRECTORY, 'formats', fileName));

async function readSource(source, reply) {
  return checkDownload(
    source,
    await fetchFromReplies(source, { '': reply }, { today: TODAY }),
    null,
    TODAY,
  );
}

function readCellGeneProducts() {
  const products = JSON.parse(readFormat('cell-gene-products.cells.json'));
  const rows = products.map((product) => [product.product_name, product.manufacturer]);
  return readSource(
    cellGeneProductsSource,
    buildHtmlTable(['Product &amp; Trade Name', 'Manufacturer'], ...rows),
  );
}

test.each([
  ['union-list-critical-medicines-en.xlsx', 299, criticalMedicinesSource],
  ['union-list-critical-medicines.trimmed.xlsx', 13, criticalMedicinesSource],
  ['purple-book_2026-09.trimmed.csv', 6, purpleBookSource],
  ['companion-diagnostics.tables.html', 243, companionDiagnosticsSource],
  ['nme-compilation-1985-2025.xlsx', 1387, novelCompilationSource],
])('%s gives %i rows and no rejection', async (fileName, rowCount, source) => {
  const { rows, rejections } = await readSource(source, readFormat(fileName));
  expect([rows.length, rejections]).toEqual([rowCount, []]);
});

test('the whole novel approvals page gives its date and 40 rows', () => {
  const html = readFormat('novel-drug-approvals-2026.html').toString();
  expect(readNovelApprovals(html, 2026, TODAY)).toMatchObject({
    dataDate: '2026-09-14',
    rows: { length: 40 },
    rejections: [],
  });
});

test("Ojemda's diagnostic is read although it lacks a closing parenthesis", async () => {
  const { rows } = await readSource(
    companionDiagnosticsSource,
    readFormat('companion-diagnostics.tables.html'),
  );
  expect(rows.filter(({ drugNames }) => drugNames.startsWith('Ojemda'))).toMatchObject([
    { diagnostic: { name: 'FoundationOne CDx', manufacturer: 'Foundation Medicine, Inc.' } },
  ]);
});

test('all 53 cell and gene products are read', async () => {
  expect(await readCellGeneProducts()).toMatchObject({ rows: { length: 53 }, rejections: [] });
});

test('"Ducord, HPC Cord Blood" is a brand and its proper name', async () => {
  expect((await readCellGeneProducts()).rows).toContainEqual(
    expect.objectContaining({ name: 'Ducord', ingredient: 'HPC Cord Blood' }),
  );
});
