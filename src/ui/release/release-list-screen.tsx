import type { ReactNode } from 'react';

import { useManualRefresh } from '@/hooks/use-refresh';
import { useInstalledRelease } from '@/hooks/use-release-query';
import { formatDate } from '@/models/calendar-date';
import { DATA_SOURCES, type SourceId } from '@/models/data-source';
import { getSourceReport, type ReleaseMetadata } from '@/models/release';

import { ListScreen, type ListScreenProps } from '../components/list-screen';
import { ScreenTitle, ScrollScreen } from '../components/screen';
import { joinLines } from '../formatting';
import { NoReleaseState } from './no-release-state';
import { DataAgeBanner, SourceBanner } from './release-banners';

interface ReleaseListScreenProps<Item> extends ListScreenProps<Item> {
  /** Named with their dates after the subtitle. */
  sourceIds: SourceId[];
  /** Named only when they are out of date. */
  supportingSourceIds?: SourceId[];
}

/** A list that reads the release: it says whose data it shows, and can be pulled to refresh. */
export function ReleaseListScreen<Item>({
  sourceIds,
  supportingSourceIds = [],
  subtitle,
  children,
  ...listProps
}: ReleaseListScreenProps<Item>): ReactNode {
  const release = useInstalledRelease();
  const refreshNow = useManualRefresh();
  if (release === null) {
    return (
      <ScrollScreen>
        <ScreenTitle title={listProps.title} />
        <NoReleaseState />
      </ScrollScreen>
    );
  }
  const credits = release ? sourceIds.map((sourceId) => describeSource(release, sourceId)) : [];
  return (
    <ListScreen {...listProps} subtitle={joinLines(subtitle, ...credits)} onRefresh={refreshNow}>
      <DataAgeBanner />
      <SourceBanner sourceIds={[...sourceIds, ...supportingSourceIds]} />
      {children}
    </ListScreen>
  );
}

function describeSource(release: ReleaseMetadata, sourceId: SourceId): string | null {
  const { dataDate } = getSourceReport(release, sourceId);
  return dataDate && `${DATA_SOURCES[sourceId].title} of ${formatDate(dataDate)}`;
}
