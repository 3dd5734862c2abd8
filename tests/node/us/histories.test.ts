import { strToU8, zipSync } from 'fflate';

import { shortenCompanyName } from '@/models/company-name';
import { parseDrugsFdaApplication } from '@/models/us/drugs-fda-application';
import { formatCompanyName } from '@/models/us/readable-case';
import { getRecordDate, getStatusTag, listUsTags } from '@/ui/tracking/record-facts';
import { addUses } from '@release/labels/add-uses';
import { readIndicationText } from '@release/labels/label-summary';
import { readDrugsFda } from '@release/sources/us/drugs-fda';

import { buildEvent } from '../../support/event-builders';
import {
  buildAnnouncement,
  buildApplication,
  buildCompilationRow,
  buildOpenFdaApplication,
  buildOpenFdaProduct,
  buildProduct,
  buildPurpleBookRow,
  buildSubmission,
  buildUsRecord,
} from '../../support/us-builders';
import { buildRecords, buildUsMedicine } from '../../support/us-sources';

const LATER_APPLICATION = buildApplication({
  applicationNumber: 'NDA900005',
  approvalDate: '2025-12-22',
});
const DISCONTINUED_APPLICATION = buildApplication({
  products: [buildProduct('VELTRANA', 'VELTRANIB', true)],
});

const buildListedRecord = (rows) => ({
  region: 'US',
  medicineId: '',
  record: buildRecords(rows)[0],
});
const listKinds = (rows) => buildRecords(rows)[0].events.map(({ kind }) => kind);

describe('a later application of a brand', () => {
  const listed = buildListedRecord({ applications: [buildApplication(), LATER_APPLICATION] });

  test('dates its row', () => {
    expect(getRecordDate(listed)).toEqual({ value: '2025-12-22', caption: 'latest approval' });
  });

  test('leaves the first approval alone', () => {
    expect(listed.record.approvalDate).toBe('2024-03-14');
  });
});

describe('a second brand', () => {
  const products = [
    buildOpenFdaProduct(),
    buildOpenFdaProduct({ product_number: '002', brand_name: 'TEMBRIO' }),
  ];
  const original = buildSubmission('2024-03-14');
  const supplement = buildSubmission('2024-06-03', 'SUPPL', 'AP', 'LABELING');

  function readApplications(submissions, dataDate = '2024-09-02') {
    const results = [buildOpenFdaApplication({ products, submissions })];
    const json = JSON.stringify({ meta: { last_updated: dataDate }, results });
    return {
      applications: readDrugsFda([zipSync({ 'a.json': new Uint8Array(strToU8(json)) })]).rows,
    };
  }

  test('has the date of an application without supplements', () => {
    expect(buildRecords(readApplications([original]))[1].approvalDate).toBe('2024-03-14');
  });

  test('is undated when a supplement may have added it', () => {
    expect(buildRecords(readApplications([original, supplement]))[1].approvalDate).toBeNull();
  });

  test('is undated when the application lists no supplement after a year', () => {
    expect(buildRecords(readApplications([original], '2025-09-01'))[1].approvalDate).toBeNull();
  });

  test('keeps its date when a supplement arrives', () => {
    const previousRecords = buildRecords(readApplications([original]));
    const records = buildRecords(readApplications([original, supplement]), previousRecords);
    expect(records[1].approvalDate).toBe('2024-03-14');
  });
});

test('a second original of the efficacy class counts as a supplement', () => {
  const submissions = [
    buildSubmission('2024-03-14'),
    buildSubmission('2024-06-03', 'ORIG', 'AP', 'EFFICACY'),
  ];
  expect(parseDrugsFdaApplication(buildOpenFdaApplication({ submissions }))).toMatchObject({
    approvalDate: '2024-03-14',
    efficacySupplementDates: ['2024-06-03'],
  });
});

describe('a revoked licence', () => {
  const revokedRow = buildPurpleBookRow({ status: 'revoked' });
  const laterRow = buildPurpleBookRow({
    applicationNumber: 'BLA900007',
    approvalDate: '2025-10-23',
  });

  test('ends the history', () => {
    expect(listKinds({ purpleBook: [revokedRow] })).toEqual(['approved', 'revoked']);
  });

  test('precedes the licence that replaced it', () => {
    expect(listKinds({ purpleBook: [revokedRow, laterRow] })).toEqual([
      'approved',
      'revoked',
      'approved',
    ]);
  });

  test("is not the record's link", () => {
    const applications = [
      buildApplication({
        applicationNumber: 'BLA900007',
        approvalDate: '2025-10-23',
        products: [buildProduct('QUORZEL', 'QUORZELIMAB')],
      }),
    ];
    expect(buildRecords({ applications, purpleBook: [revokedRow] })[0].sourceUrl).toContain(
      '900007',
    );
  });

  test('is named by the approved record', () => {
    expect(buildRecords({ purpleBook: [revokedRow, laterRow] })).toMatchObject([
      { status: 'approved', revokedApplicationNumbers: ['BLA900002'] },
    ]);
  });
});

describe('a discontinuation', () => {
  test('ends the history', () => {
    expect(listKinds({ applications: [DISCONTINUED_APPLICATION] })).toEqual([
      'approved',
      'discontinued',
    ]);
  });

  test('is no event while another application is marketed', () => {
    expect(listKinds({ applications: [DISCONTINUED_APPLICATION, LATER_APPLICATION] })).toEqual([
      'approved',
      'approved',
    ]);
  });

  test('is not hidden by an earlier new use', () => {
    const listed = buildListedRecord({
      applications: [DISCONTINUED_APPLICATION],
      press: [buildAnnouncement({ date: '2025-05-12' })],
    });
    expect(getStatusTag(listed).label).toBe('Discontinued');
  });
});

test('a medicine that only the compilation has does not read "Approved"', () => {
  expect(getStatusTag(buildListedRecord({ compilation: [buildCompilationRow()] }))).toEqual({
    label: 'Marketing status unknown',
    tone: 'neutral',
  });
});

test.each([
  ['the compilation', { compilation: [buildCompilationRow()] }],
  ['a yearly table', { novel: [buildAnnouncement()] }],
])('a novel drug of %s is tagged with the year of that approval', (_, rows) => {
  const [record] = buildRecords({ applications: [buildApplication(), LATER_APPLICATION], ...rows });
  expect(listUsTags(record)).toMatchObject([{ label: 'Novel 2024' }]);
});

test.each([
  [[true, true], 'all'],
  [[true, false], 'some'],
  [[false], 'none'],
  [[undefined], undefined],
])('presentations with isInterchangeable %j give %s', (flags, expectedValue) => {
  const purpleBook = flags.map((isInterchangeable) =>
    buildPurpleBookRow({ isBiosimilar: true, isInterchangeable }),
  );
  expect(buildRecords({ purpleBook })[0].interchangeability).toBe(expectedValue);
});

test.each([
  ['NORVANE PHARM INDS INC', 'Norvane Pharma Industries'],
  ['NOVO', 'Novo Nordisk'],
  ['Arbex Pharma GmbH & Co. KG', 'Arbex Pharma'],
  ['Aldane Inc., a subsidiary of Norvane', 'Aldane'],
  ['Norvane A/S', 'Norvane'],
  ['Laboratoires A Norvane', 'Laboratoires A Norvane'],
])('the company "%s" reads "%s" in a row', (company, expectedName) => {
  expect(shortenCompanyName(formatCompanyName(company))).toBe(expectedName);
});

describe('an accelerated approval', () => {
  const approval = buildEvent('approved', '2024-03-14', { use: 'Gout', isAccelerated: true });

  function isFlagged(events, labelDate?) {
    const us = buildUsRecord({ events });
    const presentations = labelDate ? [{ indicationText: '', retrievedDate: labelDate }] : [];
    const labels = new Map([[us.key, { presentations }]]);
    const [medicine] = addUses([buildUsMedicine(us)], labels, readIndicationText);
    return medicine.us.isAccelerated === true;
  }

  test.each([
    ['Gout', false],
    ['Melanoma', true],
  ])('after a conversion for %s, is flagged: %s', (use, expectedFlag) => {
    expect(isFlagged([approval, buildEvent('traditionalApproval', '2026-01-05', { use })])).toBe(
      expectedFlag,
    );
  });

  test.each([
    ['2024-01-08', true],
    ['2026-01-05', false],
  ])('that a label of %s lacks, is flagged: %s', (labelDate, expectedFlag) => {
    expect(isFlagged([approval], labelDate)).toBe(expectedFlag);
  });
});
