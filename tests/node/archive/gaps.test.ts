import { rmSync } from 'node:fs';
import path from 'node:path';

import { setUpTemporaryDirectories } from '../../support/temporary-directory';
import {
  buildOpenFdaApplication,
  buildOpenFdaProduct,
  buildSubmission,
} from '../../support/us-builders';
import { ACTION_DATE_LINE, buildApplications, buildEmaRows, getDate, runDay } from './publisher';

const VELMORA = 'eu-009001';
const TESSAPRIN = 'us-action-norvane-tessaprin';
const CONDITIONAL = { emaRows: buildEmaRows({ 'Conditional approval': 'Yes' }) };
const BLANK_FLAG = { emaRows: buildEmaRows({ 'Orphan medicine': null }) };
const SHORTER_TABLE = { emaRows: buildEmaRows().slice(1) };
const OMITTED_APPLICATION = { applications: buildApplications().slice(1) };

const createDirectory = setUpTemporaryDirectories();
let directory;

beforeEach(() => {
  directory = createDirectory();
});

describe.each([
  ['a blank flag', BLANK_FLAG, 'Velmora (EMEA/H/C/009001)'],
  ['a blank name', { emaRows: buildEmaRows({ 'Name of medicine': null }) }, 'Velmora'],
  [
    'a blank ingredient',
    {
      emaRows: buildEmaRows({
        'International non-proprietary name (INN) / common name': null,
        'Active substance': null,
      }),
    },
    'Velmora',
  ],
  ['a shorter table', SHORTER_TABLE, 'Velmora (EMEA/H/C/009001)'],
  ['a blank date', { emaRows: buildEmaRows({ 'Marketing authorisation date': null }) }, 'Velmora'],
  [
    'a mistyped year',
    { emaRows: buildEmaRows({ 'Opinion adopted date': '25/01/2204' }) },
    'Velmora',
  ],
  ['a procedure number', { emaRows: buildEmaRows({ 'EMA product number': 'R/0023' }) }, 'Velmora'],
  ['an omitted application', OMITTED_APPLICATION, 'Velmora (NDA900001)'],
  [
    'an application without submissions',
    { applications: buildApplications({ submissions: [] }) },
    'Velmora',
  ],
  [
    'a rejected action date',
    {
      actionDateLines: [
        ACTION_DATE_LINE.replace('2027-03-18', 'spring'),
        ACTION_DATE_LINE.replace('Tessaprin', 'Ferrolix'),
      ],
    },
    'Tessaprin',
  ],
])('on a day with %s', (_, files, expectedName) => {
  test('no medicine changes', async () => {
    const { medicines } = await runDay(directory, 0);
    expect((await runDay(directory, 1, files)).medicines).toEqual(
      expect.arrayContaining(medicines),
    );
  });

  test('the report names the row', async () => {
    await runDay(directory, 0);
    expect((await runDay(directory, 1, files)).notes).toEqual([
      expect.stringContaining(expectedName),
    ]);
  });
});

describe('a change from conditional to standard', () => {
  const listTypeChanges = ({ findMedicine }) =>
    findMedicine(VELMORA).eu.events.filter(({ kind }) => kind === 'typeChange');

  test('outlasts a day on which its row is rejected', async () => {
    await runDay(directory, 0, CONDITIONAL);
    await runDay(directory, 1);
    await runDay(directory, 2, BLANK_FLAG);
    expect(listTypeChanges(await runDay(directory, 3))).toMatchObject([
      { earliestDate: getDate(0), date: getDate(1) },
    ]);
  });

  test('during a gap is dated from the last table that had the row', async () => {
    await runDay(directory, 0, CONDITIONAL);
    await runDay(directory, 5, BLANK_FLAG);
    expect(listTypeChanges(await runDay(directory, 6))).toMatchObject([
      { earliestDate: getDate(0), date: getDate(6) },
    ]);
  });
});

describe.each([
  ['ema-medicines', 'eu', SHORTER_TABLE],
  ['drugs-fda', 'us', OMITTED_APPLICATION],
])('a record that %s omits', (sourceId, region, files) => {
  const getRecord = async (day, dayFiles) =>
    (await runDay(directory, day, dayFiles)).findMedicine(VELMORA)[region];
  let listedRecord;

  beforeEach(async () => {
    listedRecord = await getRecord(0);
    await runDay(directory, 1, files);
  });

  test('is unchanged after 29 days', async () => {
    expect(await getRecord(30, files)).toEqual(listedRecord);
  });

  test('says after 30 days that the source no longer lists it', async () => {
    expect(await getRecord(31, files)).toEqual({
      ...listedRecord,
      delisting: { sourceId, lastListedDate: getDate(0) },
    });
  });

  test('is not delisted by days without a download', async () => {
    expect(await getRecord(40, { isHostDown: true })).toEqual(listedRecord);
  });

  test('is listed again when its row returns', async () => {
    await runDay(directory, 31, files);
    expect(await getRecord(32)).toEqual(listedRecord);
  });

  test("outlasts the deletion of the source's file", async () => {
    rmSync(path.join(directory, `${sourceId}.json`));
    expect(await getRecord(31, files)).toEqual({
      ...listedRecord,
      delisting: { sourceId, lastListedDate: getDate(0) },
    });
  });
});

describe.each([
  ['ema-medicines', 'eu', BLANK_FLAG],
  ['drugs-fda', 'us', { applications: buildApplications({ sponsor_name: undefined }) }],
])('a row of %s that has been rejected for 30 days', (sourceId, region, files) => {
  let result;

  beforeEach(async () => {
    await runDay(directory, 0);
    await runDay(directory, 1, files);
    result = await runDay(directory, 31, files);
  });

  test('marks its record as rejected', () => {
    expect(result.findMedicine(VELMORA)[region].delisting).toEqual({
      sourceId,
      lastListedDate: getDate(0),
      isRejected: true,
    });
  });

  test('is not reported as no longer listed', () => {
    expect(result.notes).toEqual([expect.stringContaining('last good row kept')]);
  });
});

test('a corrected supplement date replaces the earlier one', async () => {
  await runDay(directory, 0);
  const submissions = [
    buildSubmission('2024-03-14'),
    buildSubmission('2025-05-07', 'SUPPL', 'AP', 'EFFICACY'),
  ];
  const { findMedicine } = await runDay(directory, 1, {
    applications: buildApplications({ submissions }),
  });
  expect(findMedicine(VELMORA).us.events.map(({ date }) => date)).toEqual([
    '2024-03-14',
    '2025-05-07',
  ]);
});

describe('a medicine that first appears under a procedure number', () => {
  const emaRows = buildEmaRows().map((row, index) =>
    index < 2 ? { ...row, 'EMA product number': 'R/0023' } : row,
  );

  test('is in the release, also when another has the same number', async () => {
    const { findMedicine } = await runDay(directory, 0, { emaRows });
    expect(['eu-page-velmora', 'eu-page-quorzel'].map(findMedicine)).toMatchObject([
      { eu: { name: 'Velmora', status: 'authorised' }, us: { name: 'Velmora' } },
      { eu: { name: 'Quorzel', status: 'authorised' }, us: { name: 'Quorzel' } },
    ]);
  });

  test('keeps its id when the number is corrected', async () => {
    await runDay(directory, 0, { emaRows });
    const { medicines } = await runDay(directory, 1);
    expect(medicines.filter(({ eu }) => eu?.name === 'Velmora')).toMatchObject([
      { id: 'eu-page-velmora', eu: { productNumber: 'EMEA/H/C/009001' } },
    ]);
  });
});

describe('the id of a deleted action date', () => {
  beforeEach(() => runDay(directory, 0));

  test('resolves to a delisted record with nothing due', async () => {
    const { findMedicine } = await runDay(directory, 1, { actionDateLines: [] });
    expect(findMedicine(TESSAPRIN).us).toMatchObject({
      delisting: { sourceId: 'action-dates' },
      openActionDates: [],
    });
  });

  test('passes to an approval that comes later', async () => {
    await runDay(directory, 1, { actionDateLines: [] });
    const approval = buildOpenFdaApplication({
      application_number: 'NDA900099',
      submissions: [buildSubmission(getDate(200))],
      products: [buildOpenFdaProduct({ brand_name: 'TESSAPRIN' })],
    });
    const { findMedicine } = await runDay(directory, 200, {
      actionDateLines: [],
      applications: [...buildApplications(), approval],
    });
    expect(findMedicine(TESSAPRIN)).toMatchObject({
      id: TESSAPRIN,
      us: { status: 'approved', delisting: undefined },
    });
  });
});
