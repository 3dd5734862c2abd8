import { useIsFetching } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { useUpcomingDates } from '@/hooks/use-dated-records';
import { useIncrementalItems } from '@/hooks/use-incremental-items';
import { useCacheSearch } from '@/hooks/use-live-list';
import { useMissingNovelYears } from '@/hooks/use-missing-novel-years';
import { useRecordCount, useRecordPages } from '@/hooks/use-records';
import { useCellGeneRecords, useCriticalEntries } from '@/hooks/use-reference-lists';
import { useCheckTimes } from '@/hooks/use-refresh';
import { useRemovedEntries } from '@/hooks/use-removed-entries';
import { useSavedFilters } from '@/hooks/use-saved-filters';
import { useToday } from '@/hooks/use-today';
import { DEFAULT_FILTERS } from '@/models/list-filters';
import {
  buildEuListQuery,
  buildUsListQuery,
  REGISTER_MISMATCH_QUERY,
} from '@/storage/release/record-queries';

const PRELOADERS = [
  UsListPreloader,
  EuListPreloader,
  UpcomingAndWatchlistPreloader,
  CriticalPreloader,
  CellGenePreloader,
  LiveListPreloader,
  ShortQueryPreloader,
];

/**
 * Preloads the screens behind Home's tiles. A database answers in order, so it starts each one only
 * while Home is shown and no other query is running.
 */
export function AreaPreloader(): ReactNode {
  const isFocused = useIsFocused();
  const isPaused = useIsFetching() > 0 || !isFocused;
  return useIncrementalItems(PRELOADERS, 1, 1, isPaused).map((Preloader, index) => (
    <Preloader key={index} />
  ));
}

function UsListPreloader(): null {
  useRecordPages(buildUsListQuery(DEFAULT_FILTERS.us, useToday()));
  return null;
}

function EuListPreloader(): null {
  useRecordPages(buildEuListQuery(DEFAULT_FILTERS.eu, useToday()));
  return null;
}

function UpcomingAndWatchlistPreloader(): null {
  useUpcomingDates();
  useSavedFilters();
  useRemovedEntries();
  return null;
}

function CriticalPreloader(): null {
  useCriticalEntries(DEFAULT_FILTERS.critical.search);
  return null;
}

function CellGenePreloader(): null {
  useCellGeneRecords(DEFAULT_FILTERS['cell-gene']);
  return null;
}

function LiveListPreloader(): null {
  useCacheSearch({ list: DEFAULT_FILTERS.devices.list, term: '', recallClass: null });
  useCacheSearch({ list: 'trials', term: '', status: null });
  return null;
}

function ShortQueryPreloader(): null {
  useRecordCount(REGISTER_MISMATCH_QUERY);
  useCheckTimes();
  useMissingNovelYears();
  return null;
}
