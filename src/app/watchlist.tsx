import type { ReactNode } from 'react';

import { useRemovedEntries } from '@/hooks/use-removed-entries';
import { useSavedFilters } from '@/hooks/use-saved-filters';
import { useWatchedMedicines } from '@/hooks/use-watched-medicines';
import { useWatchlist } from '@/hooks/use-watchlist';
import { WatchlistContent } from '@/ui/watchlist/watchlist-content';

export default function WatchlistRoute(): ReactNode {
  const watchlist = useWatchlist();
  const medicines = useWatchedMedicines();
  const savedFilters = useSavedFilters();
  const removedCount = useRemovedEntries().items?.length ?? 0;
  return (
    <WatchlistContent
      watchlist={watchlist}
      medicines={medicines}
      savedFilters={savedFilters}
      removedCount={removedCount}
    />
  );
}
