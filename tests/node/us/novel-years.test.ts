import { formatYearRanges, listMissingNovelYears } from '@/models/us/novel-years';

test('a year between the compilation and the yearly tables is missing', () => {
  expect(listMissingNovelYears('2024-12-31', [2024, 2026], '2026-11-03')).toEqual([2025]);
});

test.each([
  ['2027-02-28', []],
  ['2027-03-01', [2027]],
])('on %s a new year without approvals gives %j', (today, expectedYears) => {
  expect(listMissingNovelYears('2026-12-31', [2026], today)).toEqual(expectedYears);
});

test('without the compilation, every year before the tables is missing', () => {
  const years = listMissingNovelYears(null, [2025], '2026-11-03');
  expect(formatYearRanges(years)).toBe('1985 to 2024, 2026');
});
