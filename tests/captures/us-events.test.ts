import countBy from 'lodash/countBy';
import difference from 'lodash/difference';

import { EVENT_KINDS } from '@/models/events/event-kinds';
import { isMarketingUnknown } from '@/models/us/us-status';
import { loadUsCaptures } from '@dev/captures/us-captures';
import { buildUsRecords } from '@release/records/us/build-us-records';
import { SnapshotSet } from '@release/sources/snapshot-set';

import { CAPTURES_DIRECTORY } from './support';
import { formatDecision, listApprovals, listSupplements, originals } from './us-decisions';

/** The builder takes one date from an approval letter, which no capture has. */
const LETTER_DATES = { '2021-03-03 125736': '2021-03-26 125736' };

let records;
let events;

const findRecord = (name) => records.find((record) => record.name === name);

function listCountedDecisions(...sections) {
  return events
    .filter(
      ({ kind, date, applicationNumber }) =>
        date && applicationNumber && sections.includes(EVENT_KINDS[kind].section),
    )
    .map(({ date, applicationNumber }) => formatDecision(date, applicationNumber));
}

beforeAll(async () => {
  const snapshots = new SnapshotSet();
  await loadUsCaptures(snapshots, { capturesDirectory: CAPTURES_DIRECTORY });
  records = buildUsRecords({ snapshots, previousRelease: null, today: '2027-01-09' });
  events = records
    .flatMap((record) => record.events.map((event) => ({ ...event, name: record.name })))
    .filter(({ isDuplicate }) => !isDuplicate);
});

test('every original approval in Drugs@FDA is an event on its own day', () => {
  expect(difference(originals, listCountedDecisions('authorised'))).toEqual([]);
});

test("each day's approvals are those of Drugs@FDA, the compilation and the Purple Book", async () => {
  const expected = (await listApprovals()).map((decision) => LETTER_DATES[decision] ?? decision);
  expect(countBy(listCountedDecisions('authorised'))).toEqual(countBy(expected));
});

test('each application and day with an efficacy supplement is exactly one event', () => {
  expect(countBy(listCountedDecisions('newUses', 'conversions'))).toEqual(
    countBy(listSupplements()),
  );
});

test("only the biologics centre's new uses lack a supplement while that capture lasts", () => {
  const announcements = events.filter(
    ({ kind, date, applicationNumber }) =>
      EVENT_KINDS[kind].topic === 'use' && !applicationNumber && date <= '2026-09-11',
  );
  expect(announcements.map(({ name }) => name)).toEqual(['Breyanzi', 'Breyanzi', 'Breyanzi']);
});

test.each([
  ['Wegovy', '2025-12-22', { kind: 'approved', applicationNumber: 'NDA218316' }],
  ['Blenrep', '2025-10-23', { kind: 'approved', use: 'Multiple myeloma' }],
  ['Saphnelo', '2026-04-24', { kind: 'approved' }],
  ['Cyklx', '2025-08-15', { kind: 'approved' }],
  ['Jubereq', '2025-10-29', { kind: 'approved' }],
  ['Grafapex', '2025-01-21', { kind: 'approved' }],
  ['Lumakras', '2021-05-28', { kind: 'approved', isAccelerated: true }],
  ['Keytruda', '2020-04-28', { kind: 'efficacySupplement' }],
  [
    'Krazati',
    '2024-06-21',
    { kind: 'newUseApproved', use: 'Colorectal cancer', isAccelerated: true },
  ],
  ['Jaypirca', '2025-12-02', { kind: 'traditionalApproval' }],
  ['Joenja', '2026-09-11', { kind: 'newUseApproved', use: 'Activated PI3K delta syndrome' }],
  ['Wilserdly', '2026-11-23', { kind: 'newUseAnnounced', use: 'Breast cancer' }],
])('%s has one event on %s, with %j', (name, date, expectedEvent) => {
  expect(events.filter((event) => event.name === name && event.date === date)).toMatchObject([
    expectedEvent,
  ]);
});

test.each([
  ['Wegovy', { statusDate: '2025-12-22', approvalDate: '2021-06-04' }],
  ['Blenrep', { status: 'approved', revokedApplicationNumbers: ['BLA761158'] }],
  ['Humira', { novelDate: '2002-12-31' }],
  ['Jubereq', { referenceProducts: ['Xgeva'], interchangeability: 'all' }],
  ['Aqvesme', { approvalDate: null }],
  ['Velexbru', { status: 'announced', company: 'Deciphera Pharmaceuticals, LLC' }],
])('%s has %j', (name, expectedRecord) => {
  expect(findRecord(name)).toMatchObject(expectedRecord);
});

test("Seldane's marketing status is unknown", () => {
  expect(isMarketingUnknown(findRecord('Seldane'))).toBe(true);
});
