import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import { parse } from 'csv-parse/sync';
import { strFromU8, unzipSync } from 'fflate';
import countBy from 'lodash/countBy';
import difference from 'lodash/difference';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import moment from 'moment';

import { EVENT_KINDS } from '@/models/events/event-kinds';
import { isMarketingUnknown } from '@/models/us/us-status';
import { loadUsCaptures } from '@dev/captures/us-captures';
import { buildUsRecords } from '@release/records/us/build-us-records';
import { SnapshotSet } from '@release/sources/snapshot-set';

import { CAPTURES_DIRECTORY } from './support';

// A decision is written "DATE DIGITS". The expected ones are read without the builder's readers.

/** Before it, the bulk capture lacks applications that the compilation supplies. */
const COMPLETE_SINCE_DATE = '2021-01-01';
/** Only the compilation has Pepaxto, which was withdrawn. */
const PEPAXTO_APPROVAL = '2021-02-26 214383';
/** The Purple Book misdates Abecma. */
const CORRECTIONS = { '2021-03-03 125736': '2021-03-26 125736' };

const readCapture = (file) => readFileSync(path.join(CAPTURES_DIRECTORY, file));
const formatDecision = (date, number) => `${date} ${number.replace(/\D/g, '').padStart(6, '0')}`;
const countByWeek = (decisions) =>
  countBy(decisions, (decision) => moment.utc(decision.slice(0, 10)).format('GGGG-WW'));

const [bulkJson] = Object.values(
  unzipSync(readCapture('us/drugsfda-bulk/drug-drugsfda_2026-07.converted.json.zip')),
);
const applications = JSON.parse(strFromU8(bulkJson)).results.filter(
  ({ application_number }) => !application_number.startsWith('ANDA'),
);

function listSubmissions({ application_number, submissions = [] }, predicate) {
  return submissions
    .filter(
      (submission) =>
        submission.submission_status === 'AP' &&
        submission.submission_status_date > '19000101' &&
        predicate(submission),
    )
    .map((submission) =>
      formatDecision(
        submission.submission_status_date.replace(/(....)(..)/, '$1-$2-'),
        application_number,
      ),
    )
    .sort();
}

const originals = applications.flatMap((application) =>
  listSubmissions(application, ({ submission_type }) => submission_type === 'ORIG').slice(0, 1),
);

function listSupplements() {
  const [earlierSupplements, efficacyOriginals] = ['SUPPL', 'ORIG'].map((type) =>
    applications.flatMap((application) =>
      listSubmissions(
        application,
        (submission) =>
          submission.submission_type === type && submission.submission_class_code === 'EFFICACY',
      ),
    ),
  );
  const laterSupplements = gunzipSync(
    readCapture('events/us/efficacy/efficacy-supplements_2019-2026.converted.jsonl.gz'),
  )
    .toString()
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line))
    .map((row) => formatDecision(row.decision_date, row.application_number));
  return uniq([
    ...earlierSupplements,
    ...difference(efficacyOriginals, originals),
    ...laterSupplements,
  ]);
}

/** Each licence's brands, other than the first brand of a licence that Drugs@FDA has. */
function listPurpleBookApprovals() {
  const csv = gunzipSync(
    readCapture('labels/us/purple-book/purplebook-november-2026.trimmed.csv.gz'),
  ).toString();
  const rows = parse(csv.slice(csv.lastIndexOf('N/R/U')), { columns: true })
    .filter((row) => row['Approval Date'])
    .map((row) => ({
      digits: row['BLA Number'].padStart(6, '0'),
      brand: row['Proprietary Name'].toLowerCase().split(/[ ,]/)[0],
      ingredient: row['Proper Name'].toLowerCase(),
      date: moment.utc(row['Approval Date'], 'MMMM D, YYYY').format('YYYY-MM-DD'),
    }));
  const sortedRows = sortBy(rows, 'date');
  const brands = uniqBy(
    sortedRows.filter(({ brand, ingredient }) => brand !== 'n/a' && !ingredient.includes(brand)),
    ({ digits, brand }) => digits + brand,
  );
  const bulkDigits = new Set(originals.map((decision) => decision.slice(-6)));
  return [
    ...uniqBy(sortedRows, 'digits').filter(({ digits }) => !bulkDigits.has(digits)),
    ...difference(brands, uniqBy(brands, 'digits')),
  ]
    .map(({ date, digits }) => formatDecision(date, digits))
    .map((decision) => CORRECTIONS[decision] ?? decision);
}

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

test("each week's approvals equal the count from Drugs@FDA and the Purple Book", () => {
  const countRecent = (decisions) =>
    countByWeek(decisions.filter((decision) => decision >= COMPLETE_SINCE_DATE));
  expect(countRecent(listCountedDecisions('authorised'))).toEqual(
    countRecent([...originals, ...listPurpleBookApprovals(), PEPAXTO_APPROVAL]),
  );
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
