import mapKeys from 'lodash/mapKeys';
import times from 'lodash/times';

import { describeEmptiedField } from '@release/archive/emptied-fields';

import { setUpTemporaryDirectories } from '../../support/temporary-directory';
import { buildSubmission } from '../../support/us-builders';
import { buildApplications, buildEmaRows, getDate, runDay } from './publisher';

const RENAMED_DATE_FIELD = {
  applications: buildApplications().map((application) => ({
    ...application,
    submissions: application.submissions.map((submission) =>
      mapKeys(submission, (_, field) => field.replace('status_date', 'action_date')),
    ),
  })),
};

const createDirectory = setUpTemporaryDirectories();
let directory;

beforeEach(() => {
  directory = createDirectory();
});

test.each([
  ['Drugs@FDA has an emptied field: "approvalDate" is filled in 0 of 12 rows', RENAMED_DATE_FIELD],
  [
    'EMA medicines table has an emptied field: "opinionDate"',
    { emaRows: buildEmaRows().map((row) => ({ ...row, 'Opinion adopted date': null })) },
  ],
  ['EMA medicines table is dated 2031-01-01, which is in the future', { dataDate: '2031-01-01' }],
  [
    'Drugs@FDA has 12 rows dated in the future',
    {
      applications: buildApplications().map((row) => ({
        ...row,
        submissions: [buildSubmission('2124-03-14')],
      })),
    },
  ],
])('a download is refused: %s', async (cause, files) => {
  const { medicines } = await runDay(directory, 0);
  expect(await runDay(directory, 1, files)).toMatchObject({
    errors: expect.arrayContaining([expect.stringContaining(cause)]),
    medicines,
  });
});

test('a renamed date field is refused in a first run too', async () => {
  await expect(runDay(directory, 0, RENAMED_DATE_FIELD)).rejects.toThrow('no copy: Drugs@FDA');
});

test("a source that is one day ahead of the builder's clock is accepted", async () => {
  expect((await runDay(directory, 0, { dataDate: getDate(1) })).errors).toEqual([]);
});

test('an action date and the end of an authorisation may lie in the future', async () => {
  const emaRows = buildEmaRows({
    'Medicine status': 'Withdrawn',
    'Withdrawal / expiry / revocation / lapse of marketing authorisation date': '31/12/2026',
  });
  const { findMedicine } = await runDay(directory, 0, { emaRows });
  expect(['eu-009001', 'us-action-norvane-tessaprin'].map(findMedicine)).toMatchObject([
    { eu: { statusDate: '2026-12-31' } },
    { us: { openActionDates: [{ date: '2027-03-18' }] } },
  ]);
});

describe('after a day on which the clock and the sources were years ahead', () => {
  const emaRows = buildEmaRows().slice(1);

  beforeEach(async () => {
    await runDay(directory, 0);
    await runDay(directory, 2000, { emaRows });
  });

  test('no download counts as older', async () => {
    expect((await runDay(directory, 2)).errors).toEqual([]);
  });

  test('the 30 days of an omitted row are counted on the right clock', async () => {
    await runDay(directory, 2, { emaRows });
    const { findMedicine } = await runDay(directory, 32, { emaRows });
    expect(findMedicine('eu-009001').eu.delisting).toMatchObject({ lastListedDate: getDate(0) });
  });
});

describe('describeEmptiedField', () => {
  const buildRows = (discontinuedCount) =>
    times(500, (index) => ({
      name: 'Velmora',
      products: [{ isDiscontinued: index < discontinuedCount }],
    }));

  test('names a nested flag that many rows had and none has', () => {
    expect(describeEmptiedField(buildRows(0), buildRows(100), [])).toContain(
      '"products.isDiscontinued"',
    );
  });

  test('lets a field of a few rows come and go', () => {
    expect(describeEmptiedField(buildRows(0), buildRows(20), [])).toBeNull();
  });
});
