import { readFiling } from '@release/filings/read-filing';

const FILED_DATE = '2026-09-01';
const NEWS = 'The FDA has issued a complete response letter for the veltranib NDA.';

const readText = (text) => readFiling({ company: 'Norvane Inc.', filedDate: FILED_DATE, text });

test.each([
  [NEWS, FILED_DATE],
  [
    'Norvane today announced that it received a Complete Response Letter (CRL) from the U.S. Food and Drug Administration (FDA) in relation to the resubmitted New Drug Application (NDA) seeking approval of veltranib.',
    FILED_DATE,
  ],
  [
    'Norvane today announced that the FDA issued a CRL on August 28, 2026, regarding the NDA for veltranib.',
    '2026-08-28',
  ],
  [
    'On August 28, 2026, we received a complete response letter from the FDA regarding the veltranib NDA.',
    '2026-08-28',
  ],
  ['In May 2025, we received a complete response letter for veltranib.', '2025-05-31'],
  [
    'In August 2026, investors sued over our receipt of a complete response letter for veltranib in May 2025.',
    '2025-05-31',
  ],
])('dates the complete response in "%s"', (text, latestDate) => {
  expect(readText(text).completeResponses).toMatchObject([
    { names: [{ text: 'veltranib' }], latestDate },
  ]);
});

test.each([
  ['an undated report', 'We received a complete response letter for the veltranib NDA.'],
  [
    'a denial',
    'As of today, we have not received a complete response letter for the veltranib NDA.',
  ],
  [
    'a resubmission',
    'Today we resubmitted the NDA for veltranib, having received a complete response letter.',
  ],
  [
    "another clause's date",
    'Norvane today announced a new trial of veltranib, for which the FDA issued a complete response letter.',
  ],
  [
    'a vague date',
    'Norvane today announced that it received a complete response letter for veltranib last year.',
  ],
  ['undated text far into a report', `${'Sales rose.\n'.repeat(500)}${NEWS}`],
  [
    'another company',
    'In May 2026, Aldane announced that it received a complete response letter for quorzelimab.',
  ],
])('takes no complete response from %s', (_, text) => {
  expect(readText(text).completeResponses).toEqual([]);
});

test.each([
  [
    'Norvane today announced that, in consultation with the FDA, the Company has voluntarily withdrawn the pending BLA for veltranib.',
    FILED_DATE,
  ],
  [
    'Norvane today announced the voluntary withdrawal of its U.S. New Drug Application (NDA) for veltranib.',
    FILED_DATE,
  ],
  ['In July 2026, we withdrew our NDA for veltranib from review by the FDA.', '2026-07-31'],
])('dates the withdrawal in "%s"', (text, latestDate) => {
  expect(readText(text).withdrawals).toMatchObject([
    { names: [{ text: 'veltranib' }], latestDate },
  ]);
});

test.each([
  ['another country', 'In July 2026, we withdrew our NDA for veltranib in Japan.'],
  [
    'a risk',
    'In July 2026, the FDA said that it could ask for the withdrawal of our NDA for veltranib.',
  ],
])('takes no withdrawal from %s', (_, text) => {
  expect(readText(text).withdrawals).toEqual([]);
});
