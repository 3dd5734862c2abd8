import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';
import uniqWith from 'lodash/uniqWith';

import type { IndicationAge } from '../label/stated-indication';
import type { Verdict } from './verdict';

const ADULT_AGE_DAYS = 18 * 365.25;
/** Equates "4 weeks" and "1 month". */
const TOLERANCE_DAYS = 3;

type AgeRange = Omit<IndicationAge, 'label'>;

/** Compares two labels' indications for one condition. An indication without a known age is null. */
export function compareAges(first: (AgeRange | null)[], second: (AgeRange | null)[]): Verdict {
  if (extendsBeyond(first, second) || extendsBeyond(second, first)) return 'differs';
  if ([...first, ...second].includes(null)) return 'unknown';
  // Equal outer limits are not enough: one label may keep a second use for adults.
  const [firstRanges, secondRanges] = [joinAdjacent(compact(first)), joinAdjacent(compact(second))];
  return includesAll(firstRanges, secondRanges) && includesAll(secondRanges, firstRanges)
    ? 'same'
    : 'unknown';
}

/** An indication of unknown age in `otherAges` may cover anyone. */
function extendsBeyond(ages: (AgeRange | null)[], otherAges: (AgeRange | null)[]): boolean {
  return compact(ages).some(
    (age) =>
      otherAges.every((other) => other && startsEarlier(age, other)) ||
      otherAges.every((other) => other && getEndDays(age) > getEndDays(other) + TOLERANCE_DAYS),
  );
}

function startsEarlier(age: AgeRange, other: AgeRange): boolean {
  const otherStartDays = other.minimumDays ?? 0;
  // "Children" start on an unstated day before adulthood.
  if (age.minimumDays === null) return (age.maximumDays ?? ADULT_AGE_DAYS) <= otherStartDays;
  return age.minimumDays + TOLERANCE_DAYS < otherStartDays;
}

function getEndDays({ maximumDays }: AgeRange): number {
  return maximumDays ?? Infinity;
}

/** "6 to 11 years" and "from 12 years" become "from 6 years". */
function joinAdjacent(ages: AgeRange[]): AgeRange[] {
  const ranges: AgeRange[] = [];
  for (const age of sortBy(uniqWith(ages, isSameRange), ({ minimumDays }) => minimumDays ?? 0)) {
    const previous = ranges.find(
      ({ maximumDays }) => maximumDays !== null && isSameLimit(maximumDays, age.minimumDays),
    );
    if (previous) previous.maximumDays = age.maximumDays;
    else ranges.push({ ...age });
  }
  return ranges;
}

function includesAll(ranges: AgeRange[], otherRanges: AgeRange[]): boolean {
  return otherRanges.every((other) => ranges.some((range) => isSameRange(range, other)));
}

function isSameRange(first: AgeRange, second: AgeRange): boolean {
  return (
    isSameLimit(first.minimumDays, second.minimumDays) &&
    isSameLimit(first.maximumDays, second.maximumDays)
  );
}

function isSameLimit(firstDays: number | null, secondDays: number | null): boolean {
  if (firstDays === null || secondDays === null) return firstDays === secondDays;
  return Math.abs(firstDays - secondDays) <= TOLERANCE_DAYS;
}
