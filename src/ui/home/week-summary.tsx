import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useThisWeek, useUpcomingDates } from '@/hooks/use-dated-records';
import { useCheckTimes } from '@/hooks/use-refresh';
import { useToday } from '@/hooks/use-today';
import { countDaysBetween, formatDate, type CalendarDate } from '@/models/calendar-date';
import { MAIN_SOURCE_IDS } from '@/models/data-source';
import type { ListedRecord } from '@/models/medicine';
import { regionSchema, type Region } from '@/models/region';
import { getSourceReport, type ReleaseMetadata } from '@/models/release';
import { isDecisionPending } from '@/models/upcoming-dates';
import { coversThisWeek } from '@/models/week-coverage';
import type { CheckTimes } from '@/storage/release/confirmation-repository';

import { AppText, Caption } from '../components/app-text';
import { Divider } from '../components/card';
import { FailedState, LoadingState } from '../components/empty-state';
import { ListRow } from '../components/list-row';
import { Column } from '../components/stacks';
import { Touchable } from '../components/touchable';
import { formatCount, joinDetails } from '../formatting';
import { Icon } from '../icons';
import { openMedicine } from '../navigation';
import { createStyleHook, useColors } from '../theme';
import { radii, spacing, tones } from '../tokens';
import { getRecordDate, getStatusTag } from '../tracking/record-facts';

const MAX_ROW_COUNT = 3;

export function WeekSummary({ release }: { release: ReleaseMetadata }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const today = useToday();
  const checkTimes = useCheckTimes();
  const { items: records, error, retry } = useThisWeek();
  const nextDate = useUpcomingDates().items?.find(
    ({ date }) => !isDecisionPending(date, today),
  )?.date;
  if (!records) return error ? <FailedState error={error} onRetry={retry} /> : <LoadingState />;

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
    <View style={styles.card}>
      <Touchable
        onPress={() => router.navigate('/this-week')}
        style={[styles.summary, { backgroundColor: colors[tones[tone].background] }]}
      >
        <Column fill gap="xxs">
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
        </Column>
        <Icon name="next" color={color} />
      </Touchable>
      {records.slice(0, MAX_ROW_COUNT).map((listed, index) => (
        <Fragment key={listed.record.key}>
          {index > 0 && <Divider />}
          <WeekRow listed={listed} />
        </Fragment>
      ))}
    </View>
  );
}

function WeekRow({ listed }: { listed: ListedRecord }): ReactNode {
  const { region, record, medicineId } = listed;
  return (
    <ListRow
      title={record.name}
      tags={[{ label: region, tone: region }]}
      date={getRecordDate(listed)}
      subtitle={joinDetails(getStatusTag(listed).label, record.ingredient)}
      onPress={() => openMedicine(medicineId, region)}
    />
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

const useStyles = createStyleHook((colors) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radii.lg,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
}));
