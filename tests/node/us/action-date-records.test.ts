import {
  buildActionDate,
  buildAnnouncement,
  buildApplication,
  buildProduct,
} from '../../support/us-builders';
import { buildRecords, type UsRows } from '../../support/us-sources';

const listOpenDates = (rows: UsRows) =>
  buildRecords(rows).flatMap((record) => record.openActionDates);

describe('a date that matches no medicine', () => {
  test('is a pending record without a list date', () => {
    const actionDates = [buildActionDate()];
    expect(buildRecords({ actionDates })).toMatchObject([
      { status: 'pending', statusDate: null, openActionDates: actionDates },
    ]);
  });

  test.each([
    ['completeResponse', 'completeResponse'],
    ['withdrawn', 'applicationWithdrawn'],
    ['approved', 'announced'],
  ] as const)('with the outcome %s is %s, on an unknown day', (outcome, status) => {
    expect(buildRecords({ actionDates: [buildActionDate({ outcome })] })).toMatchObject([
      { status, openActionDates: [], events: [{ kind: status, date: null }] },
    ]);
  });

  test('is pending again after a resubmission', () => {
    const actionDates = [
      buildActionDate({ outcome: 'completeResponse' }),
      buildActionDate({ date: '2025-01-21' }),
    ];
    expect(buildRecords({ actionDates })).toMatchObject([
      { status: 'pending', openActionDates: [{ date: '2025-01-21' }] },
    ]);
  });
});

describe('a date for a first approval', () => {
  const codeNameDate = buildActionDate({ product: 'NV-204', otherNames: ['veltranib mesylate'] });

  test.each([
    [
      'an approval of the brand',
      { applications: [buildApplication()], actionDates: [buildActionDate()] },
    ],
    [
      'an approval of the ingredient',
      { applications: [buildApplication({ company: 'NVN' })], actionDates: [codeNameDate] },
    ],
    ['an announcement', { novel: [buildAnnouncement()], actionDates: [codeNameDate] }],
  ])('is resolved by %s', (_, rows) => {
    expect(buildRecords(rows)).toMatchObject([{ name: 'Veltrana', openActionDates: [] }]);
  });

  test('is not merged with an old medicine of the same ingredient', () => {
    const applications = [buildApplication({ approvalDate: '2022-11-08' })];
    expect(buildRecords({ applications, actionDates: [codeNameDate] })).toMatchObject([
      { status: 'approved' },
      { status: 'pending' },
    ]);
  });

  test("is not resolved by a competitor's approval of a known ingredient", () => {
    const applications = [
      buildApplication({ approvalDate: '2010-02-09', company: 'ALDANE' }),
      buildApplication({
        applicationNumber: 'NDA900005',
        company: 'ARBEX',
        products: [buildProduct('TEMBRIO')],
      }),
    ];
    expect(listOpenDates({ applications, actionDates: [codeNameDate] })).toEqual([codeNameDate]);
  });
});

describe('a date for a new use', () => {
  const newUseDate = buildActionDate({
    kind: 'newUse',
    date: '2026-05-20',
    asOfDate: '2026-01-12',
  });
  const buildSupplemented = (date: string) => [
    buildApplication({ efficacySupplementDates: [date] }),
  ];

  test('is not resolved by the first approval', () => {
    const actionDates = [buildActionDate({ kind: 'newUse' })];
    expect(
      listOpenDates({
        applications: [buildApplication()],
        press: [buildAnnouncement({ date: '2024-03-15' })],
        actionDates,
      }),
    ).toEqual(actionDates);
  });

  test('is resolved by an efficacy supplement close to it', () => {
    expect(
      listOpenDates({ applications: buildSupplemented('2026-05-18'), actionDates: [newUseDate] }),
    ).toEqual([]);
  });

  test('is resolved by an announced new use close to it', () => {
    const press = [buildAnnouncement({ date: '2026-05-20' })];
    expect(
      listOpenDates({ applications: [buildApplication()], press, actionDates: [newUseDate] }),
    ).toEqual([]);
  });

  test('is not resolved by a supplement months earlier', () => {
    expect(
      listOpenDates({ applications: buildSupplemented('2026-02-17'), actionDates: [newUseDate] }),
    ).toEqual([newUseDate]);
  });

  test('is not resolved by a supplement before its as-of date', () => {
    const actionDates = [{ ...newUseDate, asOfDate: '2026-05-19' }];
    expect(listOpenDates({ applications: buildSupplemented('2026-05-18'), actionDates })).toEqual(
      actionDates,
    );
  });

  test('leaves the medicine approved after a complete response', () => {
    expect(
      buildRecords({
        applications: [buildApplication()],
        actionDates: [{ ...newUseDate, outcome: 'completeResponse' }],
      }),
    ).toMatchObject([
      { status: 'approved', events: [{ kind: 'approved' }, { kind: 'completeResponse' }] },
    ]);
  });
});
