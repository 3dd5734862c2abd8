import {
  buildAnnouncement,
  buildApplication,
  buildCellGeneProduct,
  buildProduct,
} from '../../support/us-builders';
import { buildRecords } from '../../support/us-sources';

const unbrandedApplication = buildApplication({
  products: [buildProduct('VELTRANIB', 'VELTRANIB SODIUM')],
});

test('an announcement that no dataset confirms is announced', () => {
  expect(buildRecords({ press: [buildAnnouncement()] })).toMatchObject([
    { status: 'announced', statusDate: '2024-03-14', approvalDate: null, isNovel: false },
  ]);
});

test('the novel table and a press release make one record', () => {
  expect(
    buildRecords({
      novel: [buildAnnouncement()],
      press: [buildAnnouncement({ date: '2024-03-15' })],
    }),
  ).toMatchObject([{ statusDate: '2024-03-14', isNovel: true, isNewUse: false }]);
});

test('a listed gene therapy stays announced until the Purple Book has it', () => {
  expect(
    buildRecords({
      press: [buildAnnouncement({ name: 'Dermavex' })],
      cellGene: [buildCellGeneProduct()],
    }),
  ).toMatchObject([{ status: 'announced', company: 'Aldane Biologics' }]);
});

test('an announcement merges on the application number', () => {
  const novel = [
    buildAnnouncement({ name: 'Tembrio', date: '2024-02-01', applicationDigits: '900001' }),
  ];
  expect(buildRecords({ applications: [buildApplication()], novel })).toMatchObject([
    { name: 'Veltrana', isNovel: true },
  ]);
});

test('an announcement merges on the brand, however the ingredient is worded', () => {
  const press = [buildAnnouncement({ ingredient: 'kinase blocker' })];
  expect(buildRecords({ applications: [buildApplication()], press })).toMatchObject([
    { status: 'approved', aliasKeys: ['us-name-veltrana'] },
  ]);
});

test('a novel drug does not merge with an old medicine of the same brand', () => {
  const novel = [buildAnnouncement({ ingredient: 'tembrastat', date: '2026-05-12' })];
  expect(buildRecords({ applications: [buildApplication()], novel })).toHaveLength(2);
});

describe('merging on the ingredient', () => {
  test('gives an unbranded application the announced brand, within 7 days', () => {
    const novel = [buildAnnouncement({ ingredient: 'veltranib mesylate', date: '2024-03-07' })];
    expect(buildRecords({ applications: [unbrandedApplication], novel })).toMatchObject([
      { name: 'Veltrana', status: 'approved', approvalDate: '2024-03-14' },
    ]);
  });

  test('does not happen after 8 days', () => {
    expect(
      buildRecords({
        applications: [unbrandedApplication],
        novel: [buildAnnouncement({ date: '2024-03-22' })],
      }),
    ).toHaveLength(2);
  });

  test('does not happen when two medicines qualify', () => {
    const competitor = {
      ...unbrandedApplication,
      applicationNumber: 'NDA900005',
      company: 'ARBEX',
    };
    expect(
      buildRecords({
        applications: [unbrandedApplication, competitor],
        novel: [buildAnnouncement()],
      }),
    ).toHaveLength(3);
  });

  test('does not join two biosimilars', () => {
    const applications = [
      buildApplication({ products: [buildProduct('TEMBRIO', 'QUORZELIMAB-ABCD')] }),
    ];
    expect(
      buildRecords({
        applications,
        press: [buildAnnouncement({ ingredient: 'quorzelimab-wxyz' })],
      }),
    ).toHaveLength(2);
  });
});

describe('an announcement long after the approval', () => {
  test('is listed as a new use and leaves the approval date alone', () => {
    expect(
      buildRecords({
        applications: [buildApplication()],
        press: [buildAnnouncement({ date: '2026-05-12' })],
      }),
    ).toMatchObject([
      {
        status: 'approved',
        isNewUse: true,
        statusDate: '2026-05-12',
        approvalDate: '2024-03-14',
        events: [{ kind: 'approved' }, { kind: 'newUseAnnounced' }],
      },
    ]);
  });

  test('finds the brand by the name of a presentation', () => {
    const applications = [
      buildApplication({ products: [buildProduct(), buildProduct('VELTRANA HD')] }),
    ];
    const press = [buildAnnouncement({ name: 'Veltrana HD', date: '2026-05-12' })];
    expect(buildRecords({ applications, press })).toMatchObject([
      { name: 'Veltrana', isNewUse: true },
    ]);
  });
});
