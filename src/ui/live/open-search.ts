import { router } from 'expo-router';

import { replaceFilters } from '@/hooks/filter-store';
import type { LiveQuery } from '@/models/live/live-query';
import { MAX_SEARCH_LENGTH } from '@/models/search-text';

export function openLiveSearch({ list, term }: LiveQuery): void {
  const screen = list === 'trials' ? 'trials' : 'devices';
  replaceFilters(screen, { list, search: term.slice(0, MAX_SEARCH_LENGTH) });
  router.navigate(`/${screen}`);
}
