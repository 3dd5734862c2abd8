import { writeFileSync } from 'node:fs';
import path from 'node:path';

import find from 'lodash/find';

import { getUtcDate } from '@/models/calendar-date';
import { archiveSnapshots } from '@dev/archive-snapshots';
import { actionDatesSource } from '@release/sources/us/action-dates';
import { drugsFdaSource } from '@release/sources/us/drugs-fda';

import { inspectRelease, runNpmScript } from '../../support/child-processes';
import {
  buildEmaMedicine,
  buildEmaOpinion,
  buildEuInput,
  setRows,
} from '../../support/eu-builders';
import { buildHtmlTable } from '../../support/provider-files';
import { setUpTemporaryDirectories } from '../../support/temporary-directory';
import { buildActionDate, buildApplication } from '../../support/us-builders';

const ACTION_DATES_HEADER =
  'Product,Other names,Company,Use,Kind,Action date,Source link,As of,Outcome';

// The command runs on the real clock, and an old action date would no longer be pending.
const ACTION_DATE = getUtcDate(new Date());

const createDirectory = setUpTemporaryDirectories();
let sourcesDirectory;
let outputDirectory;

/** Always passes --no-fetch, so that no test contacts a provider. A repeated option overrides. */
function runRelease(...args) {
  return runNpmScript(
    'release',
    '--no-fetch',
    '--sources',
    sourcesDirectory,
    '--out',
    outputDirectory,
    ...args,
  );
}

function writeActionDates(...lines) {
  const file = path.join(createDirectory(), 'action-dates.csv');
  writeFileSync(file, lines.join('\n'));
  return file;
}

const listPublishedNames = () => inspectRelease(outputDirectory).map(({ name }) => name);
const describeFailure = (cause) => ({ status: 1, stderr: expect.stringContaining(cause) });

beforeEach(async () => {
  sourcesDirectory = createDirectory();
  outputDirectory = createDirectory();
  const { snapshots } = buildEuInput({ medicines: [buildEmaOpinion()] });
  setRows(snapshots, drugsFdaSource, [buildApplication()], '2026-08-28');
  setRows(
    snapshots,
    actionDatesSource,
    [buildActionDate({ product: 'Tessaprin', date: ACTION_DATE })],
    '2026-08-15',
  );
  await archiveSnapshots(sourcesDirectory, snapshots, '2026-09-01');
});

describe('release', () => {
  test('ends with the date and counts of each source', () => {
    expect(runRelease()).toMatchObject({
      status: 0,
      stdout: expect.stringMatching(/Drugs@FDA .*2026-08-28.* 1 .* 1 .* 0 /),
    });
  });

  test.each([
    [['--label-budget', 'many'], 'Expected a non-negative integer'],
    [['--sources', 'missing-directory'], 'missing-directory does not exist'],
    [['--action-dates', 'missing.csv'], "'missing.csv' is invalid. No such file"],
  ])('refuses %j', (args, cause) => {
    expect(runRelease(...args)).toMatchObject(describeFailure(cause));
  });

  test('reads --action-dates although it fetches nothing', () => {
    const row = 'Orbexa,,Norvane,gout,first approval,2027-03-18,https://example.org,2024-01-15,';
    runRelease('--action-dates', writeActionDates(ACTION_DATES_HEADER, row));
    expect(listPublishedNames()).toEqual(['Velmora', 'Veltrana', 'Orbexa']);
  });

  test('reads --source-file although it fetches nothing', () => {
    const file = path.join(createDirectory(), 'products.html');
    writeFileSync(
      file,
      buildHtmlTable(
        ['Product &amp; Trade Name', 'Manufacturer'],
        ['DERMAVEX (aldastemcel)', 'Aldane'],
      ),
    );
    runRelease('--source-file', `cell-gene-products=${file}`);
    expect(listPublishedNames()).toContain('Dermavex');
  });

  test('reports a malformed --action-dates file and publishes its last good copy', () => {
    const { stdout } = runRelease('--action-dates', writeActionDates('<html>Error</html>'));
    expect(stdout).toMatch(/US action dates failed: .*no column "Product"/);
    expect(listPublishedNames()).toContain('Tessaprin');
  });
});

describe('release:inspect', () => {
  test('refuses a directory without a release', () => {
    expect(runNpmScript('release:inspect', outputDirectory)).toMatchObject(
      describeFailure('holds no release'),
    );
  });

  test("--search prints Home's results", () => {
    runRelease();
    expect(inspectRelease(outputDirectory, '--search', 'tessaprim')).toEqual([
      { type: 'suggestion', name: 'Tessaprin', id: 'us-action-norvane-tessaprin' },
    ]);
  });

  test('--condition prints the medicines for the best-matching condition', async () => {
    const medicine = buildEmaMedicine({ indication: 'Treatment of multiple myeloma in adults.' });
    await archiveSnapshots(
      sourcesDirectory,
      buildEuInput({ medicines: [medicine] }).snapshots,
      '2026-09-01',
    );
    runRelease();
    expect(inspectRelease(outputDirectory, '--condition', 'myel')).toEqual([
      { id: 'eu-009001', name: 'Velmora', regions: ['EU'] },
    ]);
  });

  test('prints null for each unknown value', () => {
    runRelease();
    expect(find(inspectRelease(outputDirectory), { name: 'Tessaprin' })).toEqual({
      id: 'us-action-norvane-tessaprin',
      name: 'Tessaprin',
      inn: null,
      regions: ['US'],
      usAppNo: null,
      usAppNos: [],
      euProductNo: null,
      flags: { orphan: null, prime: null, atmp: null, generic: null, drugDevice: null },
      novel: false,
      novelDate: null,
      authType: null,
      authHistory: [],
      usApprovalDate: null,
      opinionDate: null,
      euDecisionDate: null,
      estEcDecisionDate: null,
      pdufaDate: ACTION_DATE,
      status: 'pending',
      usStatus: 'pending',
      usMarketingStatusKnown: false,
      euStatus: null,
      unionRegisterConfirmed: null,
      targets: [],
      tableAgeLimit: null,
      critical: false,
      cgt: false,
      sourceUpdated: '2026-08-15',
    });
  });
});

test.each([
  [[], 'holds no captures: eu/ is missing'],
  [['--today', '2026-02-30'], 'Expected a date as YYYY-MM-DD'],
  [['--ema-table', 'missing.xlsx'], "'missing.xlsx' is invalid. No such file"],
])('release:captures refuses an empty directory with %j', (args, cause) => {
  expect(
    runNpmScript(
      'release:captures',
      '--captures',
      createDirectory(),
      '--out',
      outputDirectory,
      ...args,
    ),
  ).toMatchObject(describeFailure(cause));
});
