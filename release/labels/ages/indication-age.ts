import type { IndicationAge } from '@/models/label/stated-indication';

import { listDistinct } from '../text/distinct-labels';
import { AGE_GROUP_TERMS, UNREAD_AGE_TERM } from '../vocabulary/age-groups';
import { formatList, toRunningText } from '../vocabulary/running-text';
import { ADULT_AGE_DAYS, DAYS_PER_UNIT, formatAgeRange, type AgeRange } from './age-range';

/** An age group by its label, or an age in numbers. */
interface AgeWord {
  label: string;
  ageLimit: AgeRange | null;
}

const GROUPS_BY_LABEL = new Map(AGE_GROUP_TERMS.map((term) => [term.label, term]));
/** A limit that ends before this age is about the young, even where it reaches past 18 years. */
const YOUTH_END_DAYS = 30 * DAYS_PER_UNIT.year;

function isLimit({ label }: { label: string }): boolean {
  return /\d|birth/.test(label);
}

// Not spans: one fractional or infinite end makes the engine box the offsets of every span of text.
function getStartDay({ minimumDays }: AgeRange): number {
  return minimumDays ?? 0;
}

function getEndDay({ maximumDays }: AgeRange): number {
  return maximumDays ?? Infinity;
}

function overlaps(first: AgeRange, second: AgeRange): boolean {
  return getStartDay(first) < getEndDay(second) && getStartDay(second) < getEndDay(first);
}

function contains(outer: AgeRange, inner: AgeRange): boolean {
  return getStartDay(outer) <= getStartDay(inner) && getEndDay(inner) <= getEndDay(outer);
}

function areContiguous(ages: AgeRange[]): boolean {
  const starts = ages.map(getStartDay);
  return starts
    .filter((start) => start > Math.min(...starts))
    .every((start) => ages.some((age) => getStartDay(age) < start && start <= getEndDay(age)));
}

function getCoveringRange(ages: AgeRange[]): AgeRange {
  const end = Math.max(...ages.map(getEndDay));
  const start = Math.min(...ages.map(getStartDay));
  const isStartStated = ages.some(({ minimumDays }) => minimumDays === start);
  return { minimumDays: isStartStated ? start : null, maximumDays: end === Infinity ? null : end };
}

/** "Children from 6 years" ends at adulthood, and "adults under 65 years" starts there. */
function boundLimit(limit: IndicationAge, groups: IndicationAge[]): IndicationAge {
  if (groups.length === 0) return limit;
  const { minimumDays, maximumDays } = getCoveringRange(groups);
  const boundingGroup = groups.find((group) =>
    limit.maximumDays === null
      ? maximumDays !== null &&
        group.maximumDays === maximumDays &&
        overlaps(group, { ...limit, maximumDays: (limit.minimumDays ?? 0) + 1 })
      : limit.minimumDays === null && !!minimumDays && group.minimumDays === minimumDays,
  );
  const coveringName = maximumDays === ADULT_AGE_DAYS ? 'Children' : formatList(groups);
  const name =
    boundingGroup?.label ?? (limit.maximumDays === null && maximumDays !== null && coveringName);
  return {
    label: name ? `${name} ${toRunningText(limit.label)}` : limit.label,
    minimumDays: limit.minimumDays ?? minimumDays,
    maximumDays: limit.maximumDays ?? maximumDays,
  };
}

/** The ages of one list, such as "adults and children from 6 years". Null when its limits clash. */
function uniteAges(words: AgeWord[]): IndicationAge | null {
  const ages = listDistinct(words).flatMap(({ label, ageLimit }): IndicationAge[] => {
    const range = ageLimit ?? GROUPS_BY_LABEL.get(label);
    return range ? [{ label, minimumDays: range.minimumDays, maximumDays: range.maximumDays }] : [];
  });
  if (words.some(({ label }) => label === UNREAD_AGE_TERM.label)) return null;
  const allLimits = ages.filter(isLimit);
  const groups = ages.filter((age) => !isLimit(age));
  const youngLimits = allLimits.filter(({ label }) => label !== '≥18 years');
  const isQualified = (group: AgeRange, limit: AgeRange): boolean =>
    overlaps(group, limit) &&
    (groups.length === 1 || group.maximumDays !== null || getEndDay(limit) > YOUTH_END_DAYS);
  const limits = allLimits
    .filter(
      (limit) =>
        youngLimits.includes(limit) || !youngLimits.some((other) => contains(other, limit)),
    )
    .map((limit) =>
      boundLimit(
        limit,
        groups.filter((group) => isQualified(group, limit)),
      ),
    );
  if (limits.some((limit) => limits.some((other) => other !== limit && overlaps(limit, other))))
    return null;

  const freeGroups = groups.filter(
    (group) => !allLimits.some((limit) => isQualified(group, limit)),
  );
  const parts = [...freeGroups, ...limits].filter(
    (age, _, others) =>
      !others.some(
        (other) =>
          (isLimit(age) || isLimit(other)) && contains(other, age) && !contains(age, other),
      ),
  );
  const range = getCoveringRange(parts);
  const isOneRange =
    parts.length > 1 &&
    areContiguous(parts) &&
    limits.some(({ minimumDays }) => minimumDays !== null && minimumDays === range.minimumDays);
  return { label: isOneRange ? formatAgeRange(range) : formatList(parts), ...range };
}

/**
 * The one age of an indication that names ages in several places. A later list must narrow the
 * earlier ones: "children with gout who are over 6 years". Otherwise the age is not understood.
 */
function findNarrowestAge(lists: AgeWord[][]): IndicationAge | null {
  const countLists = (test: (word: AgeWord) => boolean): number =>
    lists.filter((words) => words.some(test)).length;
  const isOneList = countLists(isLimit) <= 1 && countLists((word) => !isLimit(word)) <= 1;
  // Two limits in two places belong to two groups of patients, even where one holds the other.
  if (countLists(isLimit) > 1 && listDistinct(lists.flat().filter(isLimit)).length > 1) return null;
  const ages = (isOneList ? [lists.flat()] : lists).map(uniteAges);
  return (
    ages.findLast((age) => ages.every((other) => age && other && contains(other, age))) ?? null
  );
}

// lodash's `memoize` would add its many modules to start-up.
const ageByLabels = new Map<string, IndicationAge | null>();

/** Labels repeat a few dozen ages, and an age's label decides its range. */
export function summariseAges(lists: AgeWord[][]): IndicationAge | null {
  const key = lists.map((words) => words.map(({ label }) => label).join()).join(';');
  if (!ageByLabels.has(key)) ageByLabels.set(key, findNarrowestAge(lists));
  return ageByLabels.get(key) ?? null;
}

/** "Under 65 years" states no start, and so does not say that children are included. */
export function includesChildren({ minimumDays, maximumDays }: AgeRange): boolean {
  if (minimumDays !== null) return minimumDays < ADULT_AGE_DAYS;
  return maximumDays === null || maximumDays <= YOUTH_END_DAYS;
}
