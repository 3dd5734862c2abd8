import { coversThisWeek } from '@/models/week-coverage';

const TODAY = '2027-01-08';
const CHECKED_TODAY = '2027-01-08T07:00:00.000Z';

test.each([
  ['data of the first day of the week', '2027-01-02', undefined, true],
  ['data that ends before the week', '2027-01-01', undefined, false],
  ['the same data, confirmed by the phone since', '2027-01-01', CHECKED_TODAY, true],
  ['a stalled source', '2026-07-17', CHECKED_TODAY, false],
  ['a source that was never supplied', null, CHECKED_TODAY, false],
])('whether %s covers this week', (_description, dataDate, checkedAt, expectedCoverage) => {
  const report = {
    id: 'drugs-fda' as const,
    dataDate,
    readCount: 1,
    keptCount: 1,
    rejectedCount: 0,
    fetchError: null,
  };
  expect(coversThisWeek(report, checkedAt, TODAY)).toBe(expectedCoverage);
});
