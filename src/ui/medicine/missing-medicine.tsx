import type { ReactNode } from 'react';

import { useWatchlist } from '@/hooks/use-watchlist';

import { Caption } from '../components/app-text';
import { EmptyState } from '../components/empty-state';
import { ScrollScreen } from '../components/screen';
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
    <ScrollScreen
      title={watchItem?.name ?? 'Medicine'}
      actions={watchItem && <WatchActions target={watchItem} />}
    >
      {watchItem && <Caption>{watchItem.description}</Caption>}
      {watchItem && <WatchNotes target={watchItem} />}
      {hasRelease ? (
        <EmptyState
          icon="search"
          message="This medicine is not in the current data. Search for it by name on Home."
        />
      ) : (
        <NoReleaseState />
      )}
    </ScrollScreen>
  );
}
