import type { ReactNode } from 'react';

import { useRemovedEntries } from '@/hooks/use-removed-entries';
import { RemovedContent } from '@/ui/watchlist/removed-content';

export default function RemovedRoute(): ReactNode {
  return <RemovedContent removedEntries={useRemovedEntries()} />;
}
