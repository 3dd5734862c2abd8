import { router } from 'expo-router';
import countBy from 'lodash/countBy';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useEarlierNewsWeek, useWeekEntries } from '@/hooks/use-brief';
import { useToday } from '@/hooks/use-today';
import { getWeek, type Week } from '@/models/brief/week';
import { listCoverageGaps, type CoverageGap } from '@/models/brief/week-coverage';
import type { BriefSection } from '@/models/events/event-kinds';
import { regionSchema } from '@/models/region';
import type { ReleaseMetadata } from '@/models/release';

import { AppText, Caption } from '../components/app-text';
import { FailedState, LoadingState } from '../components/empty-state';
import { RowCard } from '../components/row-card';
import { Column } from '../components/stacks';
import { Touchable } from '../components/touchable';
import { formatCount, joinDetails } from '../formatting';
import { Icon } from '../icons';
import { useColors } from '../theme';
import { spacing, tones } from '../tokens';
import { describeCoverageGap, describeUncoveredWeek, formatWeek } from './brief-wording';
import { getEventKey, HeadlineRow } from './entry-rows';
import { LinkRow } from './link-row';

const MAX_ROW_COUNT = 3;

const COUNT_NOUNS: Record<
  Exclude<BriefSection, 'authorised'>,
  [singular: string, plural?: string]
> = {
  newUses: ['new use'],
  recommended: ['recommended', 'recommended'],
  negativeOrWithdrawn: ['negative or withdrawn', 'negative or withdrawn'],
  otherOpinions: ['other opinion'],
  labelChanges: ['label change'],
  conversions: ['conversion'],
  newlyConfirmed: ['newly confirmed', 'newly confirmed'],
};

/** Home's summary of the current week: its counts, and its newest entries. */
export function WeekCard({ release }: { release: ReleaseMetadata }): ReactNode {
  const colors = useColors();
  const week = getWeek(useToday());
  const { items: entries, error, retry } = useWeekEntries(week);
  const newsWeek = useEarlierNewsWeek(week);
  if (!entries) return error ? <FailedState error={error} onRetry={retry} /> : <LoadingState />;

  const gaps = listCoverageGaps(release, regionSchema.options, week);
  const counts = countBy(entries, 'section');
  const otherCounts = Object.entries(COUNT_NOUNS).map(([section, nouns]) =>
    counts[section] ? formatCount(counts[section], ...nouns) : null,
  );
  const newestEntries = entries
    .filter(({ section }) => section !== 'newlyConfirmed')
    .slice(0, MAX_ROW_COUNT);
  // A row that arrived later would move Home's tiles under the user's finger.
  if (newestEntries.length === 0 && newsWeek === undefined) return <LoadingState />;

  const { foreground, background } = tones[gaps.length > 0 ? 'notice' : 'brand'];
  return (
    <RowCard>
      <Touchable
        onPress={() => router.navigate('/this-week')}
        style={[styles.summary, { backgroundColor: colors[background] }]}
      >
        <Column fill gap="xxs">
          <AppText variant="title" color={foreground}>
            {getHeadline(counts.authorised ?? 0, gaps, week)}
          </AppText>
          <Caption color={foreground}>
            {joinDetails(...otherCounts, ...gaps.map(describeCoverageGap)) || formatWeek(week)}
          </Caption>
        </Column>
        <Icon name="next" color={foreground} />
      </Touchable>
      {newestEntries.map((entry) => (
        <HeadlineRow key={getEventKey(entry)} listed={entry} />
      ))}
      {newestEntries.length === 0 && newsWeek && (
        <LinkRow
          label={`Latest news: ${formatWeek(newsWeek)}`}
          icon="next"
          onPress={() =>
            router.navigate({ pathname: '/this-week', params: { date: newsWeek.endDate } })
          }
        />
      )}
    </RowCard>
  );
}

function getHeadline(authorisedCount: number, gaps: CoverageGap[], week: Week): string {
  if (gaps.length === 0) return `${authorisedCount} authorised this week`;
  return authorisedCount > 0
    ? `At least ${authorisedCount} authorised this week`
    : describeUncoveredWeek(gaps, regionSchema.options.length, week);
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
