import moment from 'moment';

import type { Week } from '@/models/brief/week';
import type { CoverageGap } from '@/models/brief/week-coverage';
import { formatDate } from '@/models/calendar-date';
import type { BriefSection } from '@/models/events/event-kinds';

export const SECTION_TITLES: Record<BriefSection | 'dueNext', string> = {
  authorised: 'Authorised',
  newUses: 'New uses',
  recommended: 'Recommended by CHMP',
  negativeOrWithdrawn: 'Negative or withdrawn',
  otherOpinions: 'Other CHMP opinions',
  labelChanges: 'Label changes',
  conversions: 'Type of approval changed',
  newlyConfirmed: 'Newly confirmed',
  dueNext: 'Due next',
};

export function getWeekTitle(offset: number): string {
  return ['This week', 'Last week'][offset] ?? `${offset} weeks ago`;
}

/** "5 to 11 Jan 2027", "29 Jun to 5 Jul 2026" or "27 Dec 2026 to 2 Jan 2027". */
export function formatWeek({ startDate, endDate }: Week): string {
  const [start, end] = [moment.utc(startDate), moment.utc(endDate)];
  if (!start.isSame(end, 'year')) return `${formatDate(startDate)} to ${formatDate(endDate)}`;
  return `${start.format(start.isSame(end, 'month') ? 'D' : 'D MMM')} to ${formatDate(endDate)}`;
}

export function describeCoverageGap({ region, dataDate }: CoverageGap): string {
  return dataDate
    ? `${region} data ends ${formatDate(dataDate)}`
    : `${region} data was not supplied`;
}

/** The headline of a week that has `gaps` and nothing to count. */
export function describeUncoveredWeek(
  gaps: CoverageGap[],
  regionCount: number,
  week: Week,
): string {
  const wholeGaps = gaps.filter(({ dataDate }) => dataDate === null || dataDate < week.startDate);
  return wholeGaps.length === regionCount
    ? 'This week is not covered'
    : 'This week is partly covered';
}
