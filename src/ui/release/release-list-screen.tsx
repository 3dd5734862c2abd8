import type { ReactNode } from 'react';

import { useManualRefresh } from '@/hooks/use-refresh';
import { useInstalledRelease } from '@/hooks/use-release-query';

import { ListScreen, type ListScreenProps } from '../components/list-screen';
import { ScrollScreen } from '../components/screen';
import { NoReleaseState } from './no-release-state';
import { DataAgeBanner } from './release-banners';
import { SourceLine, type SourceLineProps } from './source-line';

/** A list that reads the release: it says whose data it shows, and can be pulled to refresh. */
export function ReleaseListScreen<Item>({
  countText,
  sourceIds,
  supportingSourceIds,
  coverage,
  details,
  children,
  ...listProps
}: ListScreenProps<Item> & SourceLineProps): ReactNode {
  const release = useInstalledRelease();
  const refreshNow = useManualRefresh();
  if (release === null) {
    return (
      <ScrollScreen title={listProps.title}>
        <NoReleaseState />
      </ScrollScreen>
    );
  }
  return (
    <ListScreen {...listProps} onRefresh={refreshNow}>
      <DataAgeBanner />
      {children}
      <SourceLine
        countText={countText}
        sourceIds={sourceIds}
        supportingSourceIds={supportingSourceIds}
        coverage={coverage}
        details={details}
      />
    </ListScreen>
  );
}
