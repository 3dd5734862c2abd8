import compact from 'lodash/compact';
import max from 'lodash/max';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useEarlierNewsWeek, type Brief } from '@/hooks/use-brief';
import { useInstalledRelease } from '@/hooks/use-release-query';
import { useToday } from '@/hooks/use-today';
import { findWeek } from '@/models/brief/week';
import {
  listCoverageGaps,
  listLaggingSources,
  type CoverageGap,
} from '@/models/brief/week-coverage';
import { DATA_SOURCES, type SourceId } from '@/models/data-source';
import { regionSchema } from '@/models/region';

import { AppText, Heading } from '../components/app-text';
import { Banner } from '../components/banner';
import { Button } from '../components/button';
import { Column } from '../components/stacks';
import { spacing } from '../tokens';
import { describeCoverageGap, describeUncoveredWeek, formatWeek } from './brief-wording';

interface Coverage {
  gaps: CoverageGap[];
  regionCount: number;
  laggingSourceIds: SourceId[];
}

/** Stands above a week's entries when a region's source does not reach its end. */
export function CoverageBanner({ brief }: { brief: Brief }): ReactNode {
  const today = useToday();
  const { gaps } = useCoverage(brief);
  if (gaps.length === 0) return null;
  const weekOffset = findWeek(today, max(gaps.map(({ dataDate }) => dataDate)) ?? today).offset;
  const action = { label: 'Go there', onPress: () => brief.updateFilters({ weekOffset }) };
  return (
    <Banner
      message={describeCoverageGaps(gaps)}
      action={weekOffset > brief.week.offset ? action : undefined}
    />
  );
}

/** Says why a week has no entries, and leads to the last one that has. */
export function NoEntriesNotice({ brief }: { brief: Brief }): ReactNode {
  const { week, scope, updateFilters } = brief;
  const { title, message } = describeEmptyWeek(brief, useCoverage(brief));
  const newsWeek = useEarlierNewsWeek(week, scope);
  return (
    <Column gap="sm" style={styles.notice}>
      <Heading>{title}</Heading>
      <AppText color="secondary">{message}</AppText>
      {newsWeek && (
        <Button
          tone="brand"
          label={`News of ${formatWeek(newsWeek)}`}
          onPress={() => updateFilters({ weekOffset: newsWeek.offset })}
        />
      )}
    </Column>
  );
}

function useCoverage({ week, scope }: Brief): Coverage {
  const release = useInstalledRelease();
  const regions = scope.region ? [scope.region] : regionSchema.options;
  return {
    gaps: release ? listCoverageGaps(release, regions, week) : [],
    regionCount: regions.length,
    laggingSourceIds: release ? listLaggingSources(release, regions, week) : [],
  };
}

function describeEmptyWeek(
  { week, scope }: Brief,
  { gaps, regionCount, laggingSourceIds }: Coverage,
): { title: string; message: string } {
  if (scope.medicineIds?.length === 0) {
    return {
      title: 'No starred medicines',
      message: 'Tap the star on a medicine’s page to follow it here.',
    };
  }
  if (gaps.length > 0) {
    return {
      title: describeUncoveredWeek(gaps, regionCount, week),
      message: `${describeCoverageGaps(gaps)} Pull down to check for new data.`,
    };
  }
  const laggingTitles = laggingSourceIds.map((sourceId) => DATA_SOURCES[sourceId].title).join(', ');
  return {
    title: scope.medicineIds ? 'Nothing listed for your stars' : 'Nothing listed for this week',
    message: compact([
      'A decision can reach its source some weeks late.',
      laggingTitles && `These sources do not cover the week: ${laggingTitles}.`,
    ]).join(' '),
  };
}

function describeCoverageGaps(gaps: CoverageGap[]): string {
  return `${gaps.map(describeCoverageGap).join(' and ')}, so decisions may be missing.`;
}

const styles = StyleSheet.create({ notice: { padding: spacing.lg } });
