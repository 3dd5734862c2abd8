import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useThisWeek, useUpcomingDates } from '@/hooks/use-dated-records';
import { useCheckTimes } from '@/hooks/use-refresh';
import { useToday } from '@/hooks/use-today';
import { countDaysBetween, formatDate, type CalendarDate } from '@/models/calendar-date';
import { MAIN_SOURCE_IDS } from '@/models/data-source';
import { regionSchema, type Region } from '@/models/region';
import { getSourceReport, type ReleaseMetadata } from '@/models/release';
import { isDecisionPending } from '@/models/upcoming-dates';
import { coversThisWeek } from '@/models/week-coverage';
import type { CheckTimes } from '@/storage/user/confirmation-repository';

import { AppText, Caption } from '../components/app-text';
import { Card } from '../components/card';
import { FailedState } from '../components/empty-state';
import { Touchable } from '../components/touchable';
import { formatCount, joinDetails } from '../formatting';
import { tones } from '../tokens';

export function WeekSummary({ release }: { release: ReleaseMetadata }): ReactNode {
  const today = useToday();
  const checkTimes = useCheckTimes();
  const { items: records, error, retry } = useThisWeek();
  const nextDate = useUpcomingDates().items?.find(
    ({ date }) => !isDecisionPending(date, today),
  )?.date;
  if (!records) return error && <FailedState error={error} onRetry={retry} />;

  const gaps = regionSchema.options.flatMap(
    (region) => describeGap(release, region, checkTimes, today) ?? [],
  );
  const isCountUnknown = gaps.length > 0 && records.length === 0;
  const regionalCounts = regionSchema.options.map(
    (region) => `${records.filter((listed) => listed.region === region).length} in the ${region}`,
  );
  const tone = gaps.length > 0 ? 'notice' : 'brand';
  const color = tones[tone].foreground;
  return (
    <Touchable onPress={() => router.navigate('/this-week')}>
      <Card tone={tone} gap="xxs">
        <AppText variant="title" color={color}>
          {isCountUnknown ? 'This week is not covered' : `${records.length} authorised this week`}
        </AppText>
        <Caption color={color}>
          {joinDetails(
            ...(isCountUnknown ? [] : regionalCounts),
            ...gaps,
            nextDate && describeNextDate(nextDate, today),
          )}
        </Caption>
      </Card>
    </Touchable>
  );
}

function describeGap(
  release: ReleaseMetadata,
  region: Region,
  checkTimes: CheckTimes,
  today: CalendarDate,
): string | null {
  const report = getSourceReport(release, MAIN_SOURCE_IDS[region]);
  if (report.dataDate === null) return `no ${region} data`;
  return coversThisWeek(report, checkTimes[region === 'US' ? 'drugs-fda' : 'union-register'], today)
    ? null
    : `${region} data ends ${formatDate(report.dataDate)}`;
}

function describeNextDate(nextDate: CalendarDate, today: CalendarDate): string {
  return nextDate === today
    ? 'next date today'
    : `next date in ${formatCount(countDaysBetween(today, nextDate), 'day')}`;
}
