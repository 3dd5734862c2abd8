import { buildTableRecord } from '@release/records/eu/table-record';

import { buildEmaMedicine, buildEmaOpinion } from '../../support/eu-builders';

test.each(['EMEA/H/C/009001', 'EMEA/H/C009001', 'H/C/009001'])(
  '%s has the key eu-009001',
  (productNumber) => {
    expect(buildTableRecord(buildEmaMedicine({ productNumber })).key).toBe('eu-009001');
  },
);

test('estimates the decision 67 days after a positive opinion', () => {
  expect(buildTableRecord(buildEmaOpinion({ opinionDate: '2026-06-25' }))).toMatchObject({
    status: 'positiveOpinion',
    statusDate: '2026-06-25',
    estimatedDecisionDate: '2026-08-31',
  });
});

test.each([
  ['negativeOpinion', { opinionOutcome: 'negative' }],
  ['opinion', { opinionOutcome: null }],
  ['reexamination', { status: 'reexamination' }],
  ['applicationWithdrawn', { status: 'applicationWithdrawn' }],
  ['positiveOpinion', { opinionDate: null }],
])('gives no estimate for %s with %j', (status, overrides) => {
  expect(buildTableRecord(buildEmaOpinion(overrides))).toMatchObject({
    status,
    estimatedDecisionDate: null,
  });
});

test('lists the opinion, the authorisation and the withdrawal in order', () => {
  const record = buildTableRecord(buildEmaMedicine({ status: 'withdrawn', endDate: '2026-02-01' }));
  expect(record.events).toMatchObject([
    { kind: 'positiveOpinion', date: '2024-01-25' },
    { kind: 'authorised', date: '2024-03-21' },
    { kind: 'withdrawn', date: '2026-02-01' },
  ]);
});

test.each([
  ['2026-02-01', '2026-02-01'],
  [null, null],
  ['2024-03-21', null],
])(
  'a withdrawal dated %s, of an authorisation of 2024-03-21, sorts by %s',
  (endDate, expectedDate) => {
    expect(buildTableRecord(buildEmaMedicine({ status: 'withdrawn', endDate })).statusDate).toBe(
      expectedDate,
    );
  },
);

test('leaves a re-examination undated in the history', () => {
  const record = buildTableRecord(
    buildEmaOpinion({ status: 'reexamination', opinionOutcome: 'negative' }),
  );
  expect(record.events).toMatchObject([
    { kind: 'negativeOpinion', date: '2026-06-25' },
    { kind: 'reexamination', date: null },
  ]);
});

describe.each([
  ['2024-03-21', 'not before the authorisation'],
  ['2025-09-18', 'not before the authorisation'],
  ['2023-01-25', 'over a year before the authorisation'],
])('the opinion date %s, which is %s,', (opinionDate, expectedRemark) => {
  const record = buildTableRecord(buildEmaMedicine({ opinionDate }));

  test("is not the record's opinion date", () => {
    expect(record.opinionDate).toBeNull();
  });

  test('is an uncertain opinion on its own day', () => {
    expect(record.events.filter(({ kind }) => kind !== 'authorised')).toMatchObject([
      {
        kind: 'uncertainOpinion',
        date: opinionDate,
        detail: expect.stringContaining(expectedRemark),
      },
    ]);
  });
});

test('drops the authorisation date of an application that was withdrawn', () => {
  expect(
    buildTableRecord(buildEmaMedicine({ status: 'applicationWithdrawn' })).authorisationDate,
  ).toBeNull();
});

test.each([
  [{}, 'standard'],
  [{ isConditional: true }, 'conditional'],
  [{ isExceptional: true }, 'exceptional'],
  [{ status: 'withdrawn' }, null],
  [{ status: 'opinion', isConditional: true }, null],
])('the authorisation type of %j is %s', (overrides, expectedType) => {
  expect(buildTableRecord(buildEmaMedicine(overrides)).authorisationType).toBe(expectedType);
});

test.each([
  ['2018-12-28', expect.stringContaining('can be a day early')],
  ['2019-01-02', null],
])('remarks on the authorisation date %s only if it precedes 2019', (authorisationDate, detail) => {
  const record = buildTableRecord(buildEmaMedicine({ opinionDate: null, authorisationDate }));
  expect(record.events).toMatchObject([{ kind: 'authorised', detail }]);
});
