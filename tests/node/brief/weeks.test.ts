import { findWeek, getWeek } from '@/models/brief/week';
import { listCoverageGaps, listLaggingSources } from '@/models/brief/week-coverage';
import { formatWeek } from '@/ui/brief/brief-wording';

const TODAY = '2027-01-08';

const buildMetadata = (dataDate, overrides = {}) => ({
  sources: [{ id: 'drugs-fda', dataDate, fetchError: null, ...overrides }],
});

test.each([
  ['2027-03-01', '2 to 8 Jan 2027'],
  ['2027-01-02', '2 to 8 Jan 2027'],
  ['2027-01-01', '26 Dec 2026 to 1 Jan 2027'],
  ['2026-12-01', '28 Nov to 4 Dec 2026'],
])('%s opens the week of %s', (date, expectedText) => {
  expect(formatWeek(findWeek(TODAY, date))).toBe(expectedText);
});

test.each([
  ['data of its first day covers the current week', 0, '2027-01-02', 0],
  ['data that ends before the current week is a gap', 0, '2027-01-01', 1],
  ['data of its last day covers an earlier week', 1, '2027-01-01', 0],
  ['data that ends within an earlier week is a gap', 1, '2026-12-31', 1],
  ['a stalled source covers the weeks before it stalled', 28, '2026-07-17', 0],
  ['a source that was never supplied is a gap', 28, null, 1],
])('%s', (_description, weekOffset, dataDate, expectedGapCount) => {
  const gaps = listCoverageGaps(buildMetadata(dataDate), ['US'], getWeek(TODAY, weekOffset));
  expect(gaps).toHaveLength(expectedGapCount);
});

test('a failed fetch within the current week is a gap', () => {
  const metadata = buildMetadata('2027-01-04', { fetchError: 'HTTP 503' });
  expect(listCoverageGaps(metadata, ['US'], getWeek(TODAY))).toEqual([
    { region: 'US', dataDate: '2027-01-04' },
  ]);
});

test('a supporting source that ends before the week lags', () => {
  const metadata = buildMetadata('2026-12-01', { id: 'purple-book' });
  expect(listLaggingSources(metadata, ['US'], getWeek(TODAY))).toContain('purple-book');
  expect(listLaggingSources(metadata, ['US'], getWeek(TODAY, 8))).not.toContain('purple-book');
});
