import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import countBy from 'lodash/countBy';
import difference from 'lodash/difference';
import filter from 'lodash/filter';

import { listEmaTableFiles } from '@dev/captures/eu-captures';
import { listLinkedMedicines } from '@/storage/release/medicine-repository';
import { queryRelease } from '@release/publish/query-release';
import { readPublishedRelease } from '@release/publish/release-directory';
import { readEmaMedicines } from '@release/sources/eu/ema-medicines';

import { inspectRelease, runNpmScript } from '../support/child-processes';
import { hashFiles, setUpTemporaryDirectories } from '../support/temporary-directory';
import { CAPTURES_DIRECTORY } from './support';

const OLDEST_TABLE = '2025-07-15';
const MIDDLE_TABLE = '2026-01-29';
const NEWEST_TABLE = '2026-10-04';

const createDirectory = setUpTemporaryDirectories();
const outputDirectory = createDirectory();
/** By table date. Each release is built on the one before it. */
const builds = {};

function runCapturesBuild(...args) {
  return runNpmScript(
    'release:captures',
    '--captures',
    CAPTURES_DIRECTORY,
    '--out',
    outputDirectory,
    ...args,
  );
}

function listMedicines(properties, tableDate = NEWEST_TABLE) {
  return filter(builds[tableDate].medicines, properties);
}

beforeAll(async () => {
  for (const tableFile of await listEmaTableFiles(CAPTURES_DIRECTORY)) {
    const tableDate = path.basename(path.dirname(tableFile));
    if (![OLDEST_TABLE, MIDDLE_TABLE, NEWEST_TABLE].includes(tableDate)) continue;
    const { status, stderr } = runCapturesBuild('--ema-table', tableFile, '--today', tableDate);
    if (status !== 0) throw new Error(stderr);
    builds[tableDate] = { tableFile, medicines: inspectRelease(outputDirectory) };
  }
});

test.each([
  ['Keytruda', { euDecisionDate: '2015-07-17', usApprovalDate: '2014-09-04' }],
  ['Oxbryta', { usStatus: 'discontinued' }],
  ['Lipfendra', { status: 'approved', novel: true, usAppNos: ['NDA220848'] }],
  ['Ezplaz', { status: 'announced', usApprovalDate: null, sourceUpdated: '2026-10-05' }],
  ['Zolgensma', { usStatus: 'approved', usApprovalDate: '2019-05-24', cgt: true }],
  ['Viagra', { usStatus: 'approved', usApprovalDate: '1998-03-27' }],
  ['Kesimpta', { usApprovalDate: '2020-08-20', novel: false }],
  ['Nylaspeg', { euStatus: 'opinion', estEcDecisionDate: '2026-08-31' }],
  // Lumakras in the US.
  ['Lumykras', { usAppNos: ['NDA214665'] }],
  ['Kadcyla', { usAppNos: ['BLA125427'], euProductNo: 'EMEA/H/C/002389' }],
  ['Herceptin', { usAppNos: ['BLA103792'], euProductNo: 'EMEA/H/C/000278' }],
  [
    'Tagrisso',
    { authHistory: [{ type: 'conditional' }, { type: 'standard', date: '2017-04-24' }] },
  ],
  // The table dates the opinion ten years before the authorisation.
  ['Cresemba', { opinionDate: null, euDecisionDate: '2015-10-15' }],
])('%s is one medicine with %j', (name, expected) => {
  expect(listMedicines({ name })).toMatchObject([expected]);
});

test('the application of Lipfendra makes no second medicine under its ingredient', () => {
  expect(listMedicines(({ inn }) => inn?.includes('enlicitide'))).toHaveLength(1);
});

test('the announcements add only human medicines to the novel approvals', () => {
  expect(
    listMedicines({ usStatus: 'announced', novel: false })
      .map(({ name }) => name)
      .sort(),
  ).toEqual(['Ekitna', 'Ezplaz', 'Nelkarmi', 'Pimjetmi', 'Velexbru', 'Wilserdly', 'Zenddmya']);
});

test.each([
  [OLDEST_TABLE, 2210],
  [MIDDLE_TABLE, 2271],
  [NEWEST_TABLE, 2351],
])('the release from the table of %s holds its %i human records', (tableDate, expectedCount) => {
  expect(listMedicines('euProductNo', tableDate)).toHaveLength(expectedCount);
});

test('no product number is veterinary', () => {
  expect(listMedicines(({ euProductNo }) => euProductNo?.includes('/V/'))).toEqual([]);
});

test('exactly the 19 dated positive opinions have an estimate', () => {
  expect(countBy(listMedicines('estEcDecisionDate'), 'euStatus')).toEqual({ opinion: 19 });
});

test('4 negative opinions have no estimate', () => {
  expect(listMedicines({ euStatus: 'negativeOpinion', estEcDecisionDate: null })).toHaveLength(4);
});

test('17 authorised medicines are orphan and ATMP', () => {
  expect(
    listMedicines({ euStatus: 'authorised', flags: { orphan: true, atmp: true } }),
  ).toHaveLength(17);
});

test('the Register authorises 39 opinions of the oldest table, two of them negative', async () => {
  const { rows } = await readEmaMedicines(readFileSync(builds[OLDEST_TABLE].tableFile));
  const authorisedNumbers = listMedicines({ euStatus: 'authorised' }, OLDEST_TABLE).map(
    ({ euProductNo }) => euProductNo,
  );
  const opinions = rows.filter(
    (row) => row.status !== 'authorised' && authorisedNumbers.includes(row.productNumber),
  );
  expect(countBy(opinions, 'opinionOutcome')).toEqual({ positive: 37, negative: 2 });
});

test('no value is an empty string', () => {
  expect(listMedicines((medicine) => Object.values(medicine).flat().includes(''))).toEqual([]);
});

test('every medicine has the date of a source', () => {
  expect(listMedicines({ sourceUpdated: null })).toEqual([]);
});

describe('across the three releases', () => {
  test.each([OLDEST_TABLE, MIDDLE_TABLE])('every id of %s still resolves', async (tableDate) => {
    const medicines = await queryRelease(await readPublishedRelease(outputDirectory), (database) =>
      listLinkedMedicines(database),
    );
    const ids = builds[tableDate].medicines.map(({ id }) => id);
    expect(
      difference(
        ids,
        medicines.flatMap(({ aliases }) => aliases),
      ),
    ).toEqual([]);
  });

  test('Vijoice keeps its id when a new EU application replaces the withdrawn one', () => {
    const [{ id }] = listMedicines({ usAppNo: 'NDA215039' }, OLDEST_TABLE);
    expect(listMedicines({ id })).toMatchObject([{ usAppNo: 'NDA215039', euStatus: 'authorised' }]);
  });

  test('a repeated build is byte-identical', () => {
    const readManifest = () => readFileSync(path.join(outputDirectory, 'manifest.json'), 'utf8');
    const expectedManifest = readManifest();
    expect(runCapturesBuild('--today', NEWEST_TABLE).status).toBe(0);
    expect(readManifest()).toBe(expectedManifest);
  });
});

test.each([
  [
    "EMA's error page",
    () => readFileSync(path.join(CAPTURES_DIRECTORY, 'eu/ema-errors/429-body.html')),
    'is an error page or a damaged workbook',
  ],
  [
    'a truncated workbook',
    () => readFileSync(builds[NEWEST_TABLE].tableFile).subarray(0, 400_000),
    'is an error page or a damaged workbook',
  ],
  [
    'an older table',
    () => readFileSync(builds[MIDDLE_TABLE].tableFile),
    "of 2026-01-29 is older than the previous release's, of 2026-10-04",
  ],
])('%s as --ema-table is refused, and --out is unchanged', (_, readTable, cause) => {
  const tableFile = path.join(createDirectory(), 'table.xlsx');
  writeFileSync(tableFile, readTable());
  const expectedHashes = hashFiles(outputDirectory);
  expect(runCapturesBuild('--ema-table', tableFile)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(`error: EMA medicines table ${cause}`),
  });
  expect(hashFiles(outputDirectory)).toEqual(expectedHashes);
});
