import { listRecordKeys } from '@/models/us/us-record';
import { loadUsCaptures } from '@dev/captures/us-captures';
import { buildUsRecords } from '@release/records/us/build-us-records';
import { SnapshotSet } from '@release/sources/snapshot-set';

import { CAPTURES_DIRECTORY } from './support';

let records;

beforeAll(async () => {
  const snapshots = new SnapshotSet();
  await loadUsCaptures(snapshots, { capturesDirectory: CAPTURES_DIRECTORY });
  records = buildUsRecords({ snapshots, previousRelease: null, today: '2027-01-09' });
});

test.each([
  [
    /relutrigine/,
    { openActionDates: [{ date: '2026-12-27' }], events: [{ kind: 'actionDateMoved' }] },
  ],
  [/imsidolimab|Quimilza/, { name: 'Quimilza', openActionDates: [{ date: '2026-12-12' }] }],
  [/MR-141|phentolamine/, { openActionDates: [{ date: '2026-10-17', kind: 'newUse' }] }],
  [
    /mitapivat/,
    { openActionDates: [{ date: '2027-02-01' }], events: [{ kind: 'actionDateMoved' }] },
  ],
  [/lonvo/, { openActionDates: [{ date: '2027-03-10' }] }],
  [/apitegromab/, { approvalDate: '2026-09-11', openActionDates: [] }],
  [
    /zidesamtinib/,
    { actionDates: [{ kind: 'firstApproval', outcome: null }], openActionDates: [] },
  ],
  [/reproxalap/, { status: 'outcomeUnknown', openActionDates: [] }],
])('the filings on %s give one record with %j', (name, expected) => {
  const isNamed = ({ product, otherNames }) => name.test([product, ...otherNames].join());
  expect(records.filter(({ actionDates }) => actionDates.some(isNamed))).toMatchObject([expected]);
});

test('no two records share a key', () => {
  const keys = records.flatMap(listRecordKeys);
  expect(new Set(keys).size).toBe(keys.length);
});
