import { truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Command } from 'commander';

import { OFFLINE_ENVIRONMENT } from '@release/archive/offline-environment';
import { loadSnapshots } from '@release/archive/snapshot-store';
import { addFetchOptions } from '@release/commands/fetch-options';
import { importSourceFiles } from '@release/commands/import-source-files';
import { SOURCES } from '@release/sources';

import { buildNovelPage, buildPurpleBookCsv } from '../../support/provider-files';
import { setUpTemporaryDirectories } from '../../support/temporary-directory';
import { buildProviderReplies } from './provider-replies';

const createDirectory = setUpTemporaryDirectories();

function saveFile(content: string | Uint8Array, fileName = 'saved') {
  const filePath = path.join(createDirectory(), fileName);
  writeFileSync(filePath, content);
  return filePath;
}

function saveNovelPage(year: number) {
  return saveFile(
    `<title>Novel Drug Approvals for ${year}</title>${buildNovelPage(`6/9/${year}`, `Orbexa ${year}`)}`,
  );
}

function savePurpleBook(edition: string) {
  return saveFile(`\uFEFFPurple Book Report - ${edition},,\r\n${buildPurpleBookCsv({})}`);
}

async function importFiles(sourceId: string, ...filePaths: string[]) {
  const directory = createDirectory();
  const environment = { ...OFFLINE_ENVIRONMENT, today: '2026-07-06' };
  const otherSources = await importSourceFiles(directory, { [sourceId]: filePaths }, environment);
  return { otherSources, ...(await loadSnapshots(directory, SOURCES)).getReport(sourceId) };
}

function parseOptions(...args: string[]) {
  const command = new Command().exitOverride().configureOutput({ writeErr: () => {} });
  return addFetchOptions(command).parse(args, { from: 'user' }).opts();
}

test.each([
  ['ema-medicines', 'medicines-report'],
  ['union-register', 'reg_hum_act'],
  ['critical-medicines', 'critical-medicines'],
  ['drugs-fda', '.json.zip'],
  ['novel-compilation', '177921'],
  ['press-releases', 'rss.xml'],
  ['cell-gene-products', 'gene-therapy'],
  ['companion-diagnostics', 'companion-diagnostic'],
])('%s is read from a file without a network', async (sourceId, urlPart) => {
  const [, content] = Object.entries(await buildProviderReplies()).find(([url]) =>
    url.includes(urlPart),
  );
  expect(await importFiles(sourceId, saveFile(content))).toMatchObject({
    keptCount: 1,
    fetchError: null,
  });
});

test('a source that has a file is left out of those to download', async () => {
  const { otherSources } = await importFiles('purple-book', savePurpleBook('May 2026'));
  expect(otherSources).toEqual(SOURCES.filter(({ id }) => id !== 'purple-book'));
});

test('the Purple Book is dated by its title line', async () => {
  expect((await importFiles('purple-book', savePurpleBook('May 2026'))).dataDate).toBe(
    '2026-05-31',
  );
});

test('each novel approvals page is read as the year of its title', async () => {
  expect(
    await importFiles('novel-approvals', saveNovelPage(2026), saveNovelPage(2025)),
  ).toMatchObject({
    keptCount: 2,
    fetchError: null,
  });
});

test("one year's page is kept, and the other year is reported as failed", async () => {
  expect(await importFiles('novel-approvals', saveNovelPage(2026))).toMatchObject({
    keptCount: 1,
    fetchError: expect.stringContaining('novel-drug-approvals-2025'),
  });
});

test.each([
  [
    'ema-medicines',
    [saveFile('<html>')],
    /^--source-file ema-medicines=.*saved: .* damaged workbook/,
  ],
  ['novel-approvals', [saveFile('<html>')], 'no title "Novel Drug Approvals for YEAR"'],
  ['novel-approvals', [saveNovelPage(2019)], '2019, which is not a current one'],
  ['purple-book', [savePurpleBook('April 2025')], 'which is not a current one'],
  ['union-register', [saveFile(''), saveFile('')], 'Two files were given for the same download'],
])('%s refuses wrong files (%#)', async (sourceId, filePaths, cause) => {
  await expect(importFiles(sourceId, ...filePaths)).rejects.toThrow(cause);
});

test('a file over the size limit is refused', async () => {
  const filePath = saveFile('');
  truncateSync(filePath, 100_000_001);
  await expect(importFiles('drugs-fda', filePath)).rejects.toThrow(
    'larger than the limit of 100 MB',
  );
});

test('--source-file can be repeated, and a path may hold "="', () => {
  const filePaths = [saveFile('', 'year=2025.html'), saveFile('', 'year=2026.html')];
  const args = filePaths.flatMap((filePath) => ['--source-file', `novel-approvals=${filePath}`]);
  expect(parseOptions(...args).sourceFile).toEqual({ 'novel-approvals': filePaths });
});

test.each([
  ['--source-file', 'page.html', 'Expected ID=PATH, where ID is one of: ema-medicines, '],
  ['--source-file', 'us-labels=package.json', 'Expected ID=PATH'],
  ['--source-file', 'purple-book=missing.csv', 'No such file'],
  ['--source-file', 'novel-approvals=page.mhtml', 'Save the page as HTML'],
  ['--contact', 'Norvane', 'Expected an e-mail address or URL'],
  ['--contact', 'publisher@example.org\nsecond line', 'Expected an e-mail address or URL'],
])('%s refuses %j', (option, value, cause) => {
  expect(() => parseOptions(option, value)).toThrow(cause);
});
