import * as fc from 'fast-check';

import { addDays } from '@/models/calendar-date';
import { createApplicationRecords } from '@/models/us/application-records';
import { createActionDateRecord } from '@release/records/us/action-date-records';
import { createAnnouncedRecord } from '@release/records/us/provisional-records';
import { reconcileUsRecords } from '@/models/us/reconcile-records';
import { listRecordKeys, type UsRecord } from '@/models/us/us-record';

import {
  buildActionDate,
  buildAnnouncement,
  buildApplication,
  buildPurpleBookRow,
} from '../../support/us-builders';
import { buildRecords, type UsRows } from '../../support/us-sources';

const RUN_OPTIONS = { seed: 1938, numRuns: 300 };

// Small pools, so that names, ingredients and dates often collide.
const name = fc.constantFrom('Veltrana', 'VELTRANA HD', 'Tembrio', 'Quorzel', 'veltranib');
const ingredient = fc.constantFrom(
  'veltranib',
  'VELTRANIB SODIUM',
  'tembrastat',
  'veltranib; tembrastat',
);
const company = fc.constantFrom('Norvane', 'ARBEX');
const date = fc
  .constantFrom(0, 1, 7, 8, 40, 900)
  .map((dayCount) => addDays('2024-03-14', dayCount));
const applicationNumber = fc.integer({ min: 900001, max: 900006 }).map((digits) => `BLA${digits}`);
const products = fc.array(fc.record({ name, ingredient, isDiscontinued: fc.boolean() }), {
  minLength: 1,
  maxLength: 3,
});
const announcements = fc.array(fc.record({ name, ingredient, date }).map(buildAnnouncement), {
  maxLength: 3,
});

const sourceRows = fc.record({
  applications: fc.uniqueArray(
    fc
      .record({ applicationNumber, company, products, approvalDate: fc.option(date) })
      .map(buildApplication),
    {
      selector: (application) => application.applicationNumber,
      maxLength: 5,
    },
  ),
  purpleBook: fc.array(
    fc
      .record({ applicationNumber, name, ingredient, approvalDate: date, isOriginal: fc.boolean() })
      .map(buildPurpleBookRow),
    { maxLength: 4 },
  ),
  novel: announcements,
  press: announcements,
  actionDates: fc.array(
    fc
      .record({
        product: name,
        company,
        date,
        kind: fc.constantFrom('firstApproval', 'newUse'),
        outcome: fc.constantFrom(null, 'completeResponse', 'approved'),
      })
      .map(buildActionDate),
    { maxLength: 3 },
  ),
});

function createUnreconciledRecords({
  applications = [],
  novel = [],
  press = [],
  actionDates = [],
}: UsRows) {
  return [
    ...applications.flatMap((application) => createApplicationRecords({ application })),
    ...novel.map((row) => createAnnouncedRecord(row, 'novel-approvals')),
    ...press.map((row) => createAnnouncedRecord(row, 'press-releases')),
    ...actionDates.map(createActionDateRecord),
  ];
}

const unreconciledRecords = sourceRows.map(createUnreconciledRecords);
const listKeys = (records: UsRecord[]) => records.flatMap(listRecordKeys).sort();

function createPermutations<Item>(items: Item[]) {
  return fc.shuffledSubarray(items, { minLength: items.length });
}

test('reconciling a second time changes nothing', () => {
  fc.assert(
    fc.property(sourceRows, (rows) => {
      const records = buildRecords(rows);
      expect(reconcileUsRecords(records)).toEqual(records);
    }),
    RUN_OPTIONS,
  );
});

test('the order of the sources does not matter', () => {
  fc.assert(
    fc.property(unreconciledRecords, fc.gen(), (records, generate) => {
      const shuffledRecords = generate(createPermutations<UsRecord>, records);
      expect(reconcileUsRecords(shuffledRecords)).toEqual(reconcileUsRecords(records));
    }),
    RUN_OPTIONS,
  );
});

test('the order of the rows in each source does not matter', () => {
  fc.assert(
    fc.property(sourceRows, (rows) => {
      const reversedRows = Object.fromEntries(
        Object.entries(rows).map(([source, items]) => [source, [...items].reverse()]),
      );
      expect(buildRecords(reversedRows)).toEqual(buildRecords(rows));
    }),
    RUN_OPTIONS,
  );
});

test('every key ends up in exactly one record', () => {
  fc.assert(
    fc.property(unreconciledRecords, (records) => {
      expect(listKeys(reconcileUsRecords(records))).toEqual([...new Set(listKeys(records))]);
    }),
    RUN_OPTIONS,
  );
});

test('a key made by the app is in the next release, which never saw it', () => {
  fc.assert(
    fc.property(sourceRows, ({ applications, novel, press, actionDates }) => {
      const installedRecords = buildRecords({ novel, press, actionDates });
      const confirmedRecords = reconcileUsRecords([
        ...installedRecords,
        ...createUnreconciledRecords({ applications }),
      ]);
      expect(listKeys(buildRecords({ applications, novel, press, actionDates }))).toEqual(
        listKeys(confirmedRecords),
      );
    }),
    RUN_OPTIONS,
  );
});

test('no key belongs to two records, whatever the previous release held', () => {
  fc.assert(
    fc.property(sourceRows, sourceRows, (previousRows, rows) => {
      const keys = listKeys(buildRecords(rows, buildRecords(previousRows)));
      expect(keys).toEqual([...new Set(keys)]);
    }),
    RUN_OPTIONS,
  );
});
