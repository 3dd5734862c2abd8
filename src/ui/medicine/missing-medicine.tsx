import type { ReactNode } from 'react';

import { useWatchlist } from '@/hooks/use-watchlist';

import { EmptyState } from '../components/empty-state';
import { ScreenTitle, ScrollScreen } from '../components/screen';
import { NoReleaseState } from '../release/no-release-state';
import { WatchActions, WatchNotes } from '../watchlist/watch-controls';

/** A starred medicine keeps its name and note here when the release no longer holds it. */
export function MissingMedicine({
  id,
  hasRelease,
}: {
  id: string;
  hasRelease: boolean;
}): ReactNode {
  const watchItem = useWatchlist().items?.find((item) => item.targetId === id);
  return (
    <ScrollScreen actions={watchItem && <WatchActions target={watchItem} />}>
      <ScreenTitle title={watchItem?.name ?? 'Medicine'} subtitle={watchItem?.description} />
      {watchItem && <WatchNotes target={watchItem} />}
      {hasRelease ? (
        <EmptyState
          icon="search"
          message="The current release has no such medicine. Search for it by name on Home."
        />
      ) : (
        <NoReleaseState />
      )}
    </ScrollScreen>
  );
}
