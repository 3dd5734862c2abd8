import type { ReactNode } from 'react';

import { useSavedFilters } from '@/hooks/use-saved-filters';
import { useWatchlist } from '@/hooks/use-watchlist';
import { WatchlistContent } from '@/ui/watchlist/watchlist-content';

export default function WatchlistRoute(): ReactNode {
  const watchlist = useWatchlist();
  const savedFilters = useSavedFilters();
  return <WatchlistContent watchlist={watchlist} savedFilters={savedFilters} />;
}
