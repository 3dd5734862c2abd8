import { archiveSnapshots } from '@dev/archive-snapshots';
import { createSampleSnapshots } from '@dev/sample/sample-snapshots';
import { loadSnapshots } from '@release/archive/snapshot-store';
import { buildRecords } from '@release/records/build-records';
import { SOURCES } from '@release/sources';
import { unionRegisterSource } from '@release/sources/eu/union-register';
import { SnapshotSet } from '@release/sources/snapshot-set';
import { cellGeneProductsSource } from '@release/sources/us/cell-gene-products';
import { novelApprovalsSource } from '@release/sources/us/novel-approvals';
import { purpleBookSource } from '@release/sources/us/purple-book';

import { buildRegisterEntry, setRows } from '../../support/eu-builders';
import { setUpTemporaryDirectories } from '../../support/temporary-directory';
import {
  buildAnnouncement,
  buildCellGeneProduct,
  buildPurpleBookRow,
} from '../../support/us-builders';
import { getDate } from './publisher';

const createDirectory = setUpTemporaryDirectories();
const sampleSnapshots = createSampleSnapshots(getDate(0));

/** Archives the rows of each day, without the check that refuses the loss of a tenth. */
async function archiveDays(source, rowsByDay) {
  const directory = createDirectory();
  for (const [day, rows] of Object.entries(rowsByDay)) {
    const snapshots = new SnapshotSet();
    const today = getDate(Number(day));
    setRows(snapshots, source, rows, today);
    await archiveSnapshots(directory, snapshots, today, [{ ...source, isCumulative: false }]);
  }
  return loadSnapshots(directory, [source]);
}

async function buildUsRecordsAfter(source, rowsByDay) {
  const snapshots = await archiveDays(source, rowsByDay);
  return buildRecords({ snapshots, previousRelease: null, today: getDate(31) }).usRecords;
}

test.each(SOURCES.filter((source) => source.retention))(
  '$id keeps an omitted row',
  async (source) => {
    const [omittedRow, ...rows] = sampleSnapshots.getRows(source);
    const snapshots = await archiveDays(source, { 0: [omittedRow, ...rows], 1: rows });
    expect(snapshots.getRows(source)).toEqual([...rows, omittedRow]);
  },
);

test.each([
  [{ name: 'Veltranna' }, novelApprovalsSource, buildAnnouncement()],
  [{ date: '2024-03-15' }, novelApprovalsSource, buildAnnouncement()],
  [{ name: 'DERMAVIX' }, cellGeneProductsSource, buildCellGeneProduct()],
  [{ name: 'Quorzela' }, purpleBookSource, buildPurpleBookRow()],
  [{ approvalDate: '2015-06-18' }, purpleBookSource, buildPurpleBookRow()],
])('the correction %j replaces its row', async (correction, source, row) => {
  const correctedRow = { ...row, ...correction };
  const snapshots = await archiveDays(source, { 0: [row], 1: [correctedRow] });
  expect(snapshots.getRows(source)).toEqual([correctedRow]);
});

test('an entry that has left the Register confirms nothing after 30 days', async () => {
  const snapshots = await archiveDays(unionRegisterSource, {
    0: [buildRegisterEntry()],
    1: [],
    31: [],
  });
  expect(snapshots.getRows(unionRegisterSource)).toEqual([]);
});

describe('the Purple Book', () => {
  const original = buildPurpleBookRow();
  const supplement = buildPurpleBookRow({ isOriginal: false, approvalDate: '2019-02-01' });

  test("gives an omitted presentation's date, and the listed one's status", async () => {
    const rowsByDay = { 0: [original, supplement], 1: [{ ...supplement, status: 'revoked' }] };
    expect(await buildUsRecordsAfter(purpleBookSource, rowsByDay)).toMatchObject([
      { approvalDate: original.approvalDate, status: 'revoked' },
    ]);
  });

  test('delists only the brand that a licence has lost', async () => {
    const rowsByDay = {
      0: [original, { ...supplement, name: 'Tembrio' }],
      1: [original],
      31: [original],
    };
    expect(await buildUsRecordsAfter(purpleBookSource, rowsByDay)).toMatchObject([
      { name: 'Quorzel', delisting: undefined },
      { name: 'Tembrio', delisting: { sourceId: 'purple-book' } },
    ]);
  });
});
