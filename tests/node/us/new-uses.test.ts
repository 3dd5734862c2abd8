import {
  buildAnnouncement,
  buildApplication,
  buildCompilationRow,
  buildProduct,
  buildPurpleBookRow,
} from '../../support/us-builders';
import { buildRecords } from '../../support/us-sources';

const SUPPLEMENT_DATE = '2026-05-08';

const applications = [buildApplication({ efficacySupplementDates: [SUPPLEMENT_DATE] })];

const buildNewUse = (overrides = {}) =>
  buildAnnouncement({
    date: SUPPLEMENT_DATE,
    summary: 'FDA approves veltranib',
    indication: 'for adults with melanoma.',
    ...overrides,
  });

const listDecisions = (rows) =>
  buildRecords(rows)
    .flatMap(({ name, events }) => events.map((event) => ({ name, ...event })))
    .filter(({ isDuplicate }) => !isDuplicate);

const listNewUses = (rows) => listDecisions(rows).filter(({ kind }) => kind !== 'approved');

test('a supplement that no source explains has no use', () => {
  expect(listNewUses({ applications }).map(({ kind, use }) => [kind, use])).toEqual([
    ['efficacySupplement', undefined],
  ]);
});

test('three announcements of a supplement are one event, on the day of the supplement', () => {
  expect(
    listNewUses({
      applications,
      oncology: [buildNewUse({ sourceUrl: 'https://example.org/1' })],
      press: [buildNewUse({ sourceUrl: 'https://example.org/2' })],
      bulletins: [buildNewUse({ date: '2026-05-11' })],
    }),
  ).toMatchObject([
    {
      kind: 'newUseApproved',
      date: SUPPLEMENT_DATE,
      use: 'Melanoma',
      applicationNumber: 'NDA900001',
    },
  ]);
});

test('two announcements are one event before Drugs@FDA has the supplement', () => {
  expect(
    listNewUses({
      applications: [buildApplication()],
      oncology: [buildNewUse()],
      bulletins: [buildNewUse({ date: '2026-05-11' })],
    }),
  ).toMatchObject([{ kind: 'newUseAnnounced', date: SUPPLEMENT_DATE, use: 'Melanoma' }]);
});

test('an announcement five days later does not explain a supplement', () => {
  expect(listNewUses({ applications, press: [buildNewUse({ date: '2026-05-13' })] })).toMatchObject(
    [{ kind: 'efficacySupplement' }, { kind: 'newUseAnnounced' }],
  );
});

test('an announcement of another use on a later day is another event', () => {
  const press = [buildNewUse({ date: '2026-05-11', indication: 'for adults with gout.' })];
  expect(listNewUses({ applications, oncology: [buildNewUse()], press })).toMatchObject([
    { use: 'Melanoma' },
    { use: 'Gout' },
  ]);
});

test('two uses of one application and day are one event', () => {
  const oncology = [
    buildNewUse(),
    buildNewUse({ indication: 'for adults with gout.', sourceUrl: 'https://example.org/gout' }),
  ];
  expect(listNewUses({ applications, oncology })).toMatchObject([{ use: 'Melanoma, Gout' }]);
});

test("each of a brand's applications has its own event", () => {
  const solution = { ...applications[0], applicationNumber: 'NDA900005' };
  expect(
    listNewUses({ applications: [...applications, solution], oncology: [buildNewUse()] }),
  ).toMatchObject([
    { applicationNumber: 'NDA900001', use: 'Melanoma' },
    { applicationNumber: 'NDA900005', use: 'Melanoma' },
  ]);
});

test.each([
  'for adults with melanoma, excluding those with breast cancer.',
  'for adults with melanoma who do not have breast cancer.',
])('the use of "%s" leaves out the exclusion', (indication) => {
  expect(listNewUses({ applications, oncology: [buildNewUse({ indication })] })).toMatchObject([
    { use: 'Melanoma' },
  ]);
});

test('the title gives the use where the sentence names none', () => {
  const oncology = [
    buildNewUse({ indication: 'for the same use.', summary: 'FDA approves veltranib for gout' }),
  ];
  expect(listNewUses({ applications, oncology })).toMatchObject([{ use: 'Gout' }]);
});

test.each([
  ['accelerated', { kind: 'newUseApproved', isAccelerated: true }],
  ['traditional', { kind: 'traditionalApproval', use: 'Melanoma' }],
])('a supplement takes the %s pathway from its announcement', (pathway, expectedEvent) => {
  expect(listNewUses({ applications, oncology: [buildNewUse({ pathway })] })).toMatchObject([
    expectedEvent,
  ]);
});

describe('the partner of a combination', () => {
  const oncology = [buildNewUse({ isCombinationPartner: true })];

  test('has its own supplement of that day explained', () => {
    expect(listNewUses({ applications, oncology })).toMatchObject([{ use: 'Melanoma' }]);
  });

  test('gets no event without a supplement', () => {
    expect(listNewUses({ applications: [buildApplication()], oncology })).toEqual([]);
  });
});

describe('a supplement of an application with two brands', () => {
  const applicationNumber = 'BLA900001';
  const rows = {
    applications: [
      {
        ...applications[0],
        applicationNumber,
        products: [buildProduct(), buildProduct('TEMBRIO')],
      },
    ],
    purpleBook: [
      buildPurpleBookRow({
        applicationNumber,
        name: 'Tembrio',
        approvalDate: '2025-01-06',
        isOriginal: false,
      }),
    ],
  };

  test('is in both histories and counts once', () => {
    expect(listNewUses(rows)).toMatchObject([
      { name: 'Veltrana', kind: 'efficacySupplement' },
      { name: 'Tembrio', kind: 'sharedSupplement' },
    ]);
  });

  test('counts for the brand that is announced', () => {
    expect(listNewUses({ ...rows, press: [buildNewUse({ name: 'Tembrio' })] })).toMatchObject([
      { name: 'Veltrana', kind: 'sharedSupplement' },
      { name: 'Tembrio', kind: 'newUseApproved' },
    ]);
  });
});

describe('a first approval', () => {
  test('has the use and the pathway that the compilation states', () => {
    const compilation = [
      buildCompilationRow({ indication: 'treatment of gout', acceleratedUses: 'all' }),
    ];
    expect(listDecisions({ compilation })).toMatchObject([
      { kind: 'approved', use: 'Gout', isAccelerated: true },
    ]);
  });

  test.each(['novel', 'press', 'oncology'])(
    'stays one event when the %s source dates it nine days later',
    (source) => {
      const announcements = [buildNewUse({ date: '2024-03-23', summary: 'To treat melanoma' })];
      expect(
        listDecisions({ applications: [buildApplication()], [source]: announcements }),
      ).toMatchObject([{ kind: 'approved', date: '2024-03-14', use: 'Melanoma' }]);
    },
  );

  test('is followed by a new use when a second notification states another day', () => {
    const oncology = [buildNewUse(), buildNewUse({ date: '2026-05-15' })];
    expect(listDecisions({ oncology })).toMatchObject([
      { kind: 'announced' },
      { kind: 'newUseAnnounced' },
    ]);
  });

  test('that is undated makes an announcement a new use', () => {
    expect(
      listNewUses({
        applications: [buildApplication({ approvalDate: null })],
        press: [buildNewUse()],
      }),
    ).toMatchObject([{ kind: 'newUseAnnounced' }]);
  });
});
