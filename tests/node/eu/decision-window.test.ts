import range from 'lodash/range';

import { addDays } from '@/models/calendar-date';
import { computeDecisionWindow } from '@/models/eu/decision-window';
import { buildTableRecord } from '@release/records/eu/table-record';

import { buildEmaMedicine } from '../../support/eu-builders';

const TODAY = '2026-09-01';

function buildDecision(dayCount, opinionDate = '2025-01-30', overrides = {}) {
  return buildTableRecord(
    buildEmaMedicine({
      opinionDate,
      authorisationDate: addDays(opinionDate, dayCount),
      ...overrides,
    }),
  );
}

const DECISIONS = range(51, 71).map((dayCount) => buildDecision(dayCount));

test('spans the 10th to the 90th percentile', () => {
  expect(computeDecisionWindow(DECISIONS, TODAY)).toEqual({
    startDay: 52,
    medianDay: 60,
    endDay: 68,
    sampleCount: 20,
  });
});

test.each([
  ['older than three years', buildDecision(60, '2023-01-26')],
  ['later than today', buildDecision(60, '2026-07-23')],
  [
    'whose only known opinion is negative',
    buildDecision(180, '2025-01-30', { opinionOutcome: 'negative' }),
  ],
])('ignores a decision %s', (_description, decision) => {
  expect(computeDecisionWindow([...DECISIONS, decision], TODAY).sampleCount).toBe(20);
});

test('is unknown with fewer than ten decisions', () => {
  expect(computeDecisionWindow(DECISIONS.slice(0, 9), TODAY)).toBeNull();
});
