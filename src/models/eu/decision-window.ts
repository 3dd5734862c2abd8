import sortBy from 'lodash/sortBy';

import { addDays, countDaysBetween, type CalendarDate } from '../calendar-date';
import type { DecisionWindow } from '../release';
import type { EuRecord } from './eu-record';

/** The Commission is due to decide within this many days of a positive opinion. */
export const EC_DECISION_DAYS = 67;

/** EMA's committee meets once a month, so two closer dates name one opinion. */
export const MIN_DAYS_BETWEEN_OPINIONS = 14;

const LOOKBACK_DAYS = 3 * 365;
const MIN_SAMPLE_COUNT = 10;
const PERCENTILES = { start: 10, median: 50, end: 90 };

/** The days after an opinion within which 8 in 10 recent decisions came. Null on too few. */
export function computeDecisionWindow(
  euRecords: EuRecord[],
  today: CalendarDate,
): DecisionWindow | null {
  const earliestDate = addDays(today, -LOOKBACK_DAYS);
  const dayCounts = sortBy(
    euRecords.flatMap((record) => {
      const { opinionDate, authorisationDate } = record;
      if (opinionDate === null || authorisationDate === null) return [];
      const isRecent = authorisationDate >= earliestDate && authorisationDate <= today;
      const isEmergency = authorisationDate === opinionDate;
      return isRecent && !isEmergency && hasPositiveOpinion(record)
        ? countDaysBetween(opinionDate, authorisationDate)
        : [];
    }),
  );
  if (dayCounts.length < MIN_SAMPLE_COUNT) return null;
  return {
    startDay: getPercentile(dayCounts, PERCENTILES.start),
    medianDay: getPercentile(dayCounts, PERCENTILES.median),
    endDay: getPercentile(dayCounts, PERCENTILES.end),
    sampleCount: dayCounts.length,
  };
}

function hasPositiveOpinion(record: EuRecord): boolean {
  return record.events.some((event) => event.kind === 'positiveOpinion');
}

/** The nearest-rank percentile, which is always one of `sortedValues`. */
export function getPercentile(sortedValues: number[], percentile: number): number {
  const value = sortedValues[Math.ceil((sortedValues.length * percentile) / 100) - 1];
  if (value === undefined)
    throw new Error(`No percentile ${percentile} of ${sortedValues.length} values`);
  return value;
}
