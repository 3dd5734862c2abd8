import difference from 'lodash/difference';
import range from 'lodash/range';

import { addDays, getYear, type CalendarDate } from '../calendar-date';

const FIRST_COMPILED_YEAR = 1985;
/** A year's first novel approval can come as late as February. */
const FIRST_APPROVAL_DAYS = 59;

/** The years since 1985 that follow the compilation's edition and are not among `listedYears`. */
export function listMissingNovelYears(
  compilationDate: CalendarDate | null,
  listedYears: number[],
  today: CalendarDate,
): number[] {
  const firstYear = compilationDate ? getYear(compilationDate) + 1 : FIRST_COMPILED_YEAR;
  const lastYear = getYear(addDays(today, -FIRST_APPROVAL_DAYS));
  return difference(range(firstYear, lastYear + 1, 1), listedYears);
}

/** "1985 to 2024, 2027". `years` is in ascending order. */
export function formatYearRanges(years: number[]): string {
  const lastYears = years.filter((year) => !years.includes(year + 1));
  return years
    .filter((year) => !years.includes(year - 1))
    .map((year, index) => (year === lastYears[index] ? year : `${year} to ${lastYears[index]}`))
    .join(', ');
}
