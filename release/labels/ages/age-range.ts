import type { Span } from '@/models/label/passage';

export const DAYS_PER_UNIT = { year: 365.25, month: 365.25 / 12, week: 7, day: 1 };
export type AgeUnit = keyof typeof DAYS_PER_UNIT;

export const ADULT_AGE_DAYS = 18 * DAYS_PER_UNIT.year;

/** A bound is null when the wording states none. */
export interface AgeRange {
  minimumDays: number | null;
  /** Exclusive: "6 to 17 years" ends at 18 years. */
  maximumDays: number | null;
}

const UNITS_LARGEST_FIRST: AgeUnit[] = ['year', 'month', 'week'];

export function formatAge(count: number, unit: AgeUnit): string {
  return `${count} ${unit}${count === 1 ? '' : 's'}`;
}

function formatDays(days: number): string {
  const unit = UNITS_LARGEST_FIRST.find((each) => days % DAYS_PER_UNIT[each] === 0) ?? 'day';
  return formatAge(days / DAYS_PER_UNIT[unit], unit);
}

/** The normalised wording, such as `≥12 years` or `6 months to <18 years`. */
export function formatAgeRange({ minimumDays, maximumDays }: AgeRange): string {
  if (maximumDays === null) return minimumDays ? `≥${formatDays(minimumDays)}` : 'All ages';
  const maximum = `<${formatDays(maximumDays)}`;
  return minimumDays ? `${formatDays(minimumDays)} to ${maximum}` : maximum;
}

export function getDayRange({ minimumDays, maximumDays }: AgeRange): Span {
  return { start: minimumDays ?? 0, end: maximumDays ?? Infinity };
}
