import { useMemo, useState } from 'react';

import type { BriefEntry } from '@/models/brief/brief-entry';
import { findWeek, getWeek, type Week } from '@/models/brief/week';
import type { CalendarDate } from '@/models/calendar-date';
import type { ListedRecord } from '@/models/medicine';
import type { Region } from '@/models/region';
import { isDecisionPending, type UpcomingDate } from '@/models/upcoming-dates';
import { listStarredMedicineIds } from '@/models/user/watch-item';
import {
  findEarlierNewsDate,
  listBriefEntries,
  type BriefScope,
} from '@/storage/release/brief-repository';

import { getListState, type ListState } from './list-state';
import { queryKeys } from './query-keys';
import { useUpcomingDates } from './use-dated-records';
import { useReleaseQuery } from './use-release-query';
import { useToday } from './use-today';
import { useWatchlist } from './use-watchlist';

interface BriefFilters {
  weekOffset: number;
  region: Region | undefined;
  isStarredOnly: boolean;
}

export interface Brief extends ListState<BriefEntry> {
  week: Week;
  scope: BriefScope;
  /** Empty for an earlier week. */
  dueDates: UpcomingDate[];
  filters: BriefFilters;
  updateFilters: (changes: Partial<BriefFilters>) => void;
}

/** Starts on the week that holds `initialDate`, or on the current one. */
export function useBrief(initialDate?: CalendarDate): Brief {
  const today = useToday();
  const [filters, setFilters] = useState<BriefFilters>(() => ({
    weekOffset: findWeek(today, initialDate ?? today).offset,
    region: undefined,
    isStarredOnly: false,
  }));
  const { weekOffset, region, isStarredOnly } = filters;
  const week = getWeek(today, weekOffset);
  const entries = useWeekEntries(week);
  const upcomingDates = useUpcomingDates();
  const watchlist = useWatchlist();
  const starredIds = useMemo(
    () => (isStarredOnly ? new Set(listStarredMedicineIds(watchlist.items ?? [])) : undefined),
    [isStarredOnly, watchlist.items],
  );

  const isInScope = (listed: ListedRecord): boolean =>
    (!region || listed.region === region) && (starredIds?.has(listed.medicineId) ?? true);
  const isDue = ({ date }: UpcomingDate): boolean =>
    weekOffset === 0 && !isDecisionPending(date, today);
  const lists = [entries, upcomingDates, ...(isStarredOnly ? [watchlist] : [])];
  return {
    items: lists.every(({ items }) => items) ? entries.items?.filter(isInScope) : undefined,
    error: lists.find(({ error }) => error)?.error ?? null,
    retry: () => lists.forEach(({ retry }) => retry()),
    week,
    scope: { region, medicineIds: starredIds && [...starredIds] },
    dueDates: upcomingDates.items?.filter(isDue).filter(isInScope) ?? [],
    filters,
    updateFilters: (changes) => setFilters((previous) => ({ ...previous, ...changes })),
  };
}

/** While `week` loads there are no items, so that another week's never stand under its dates. */
export function useWeekEntries(week: Week): ListState<BriefEntry> {
  const query = useReleaseQuery(queryKeys.release.briefEntries(week), (database) =>
    listBriefEntries(database, week),
  );
  return getListState(query, query.isPlaceholderData ? undefined : query.data);
}

/** The latest week before `week` that has an entry in `scope`. Undefined while loading. */
export function useEarlierNewsWeek(week: Week, scope: BriefScope = {}): Week | null | undefined {
  const today = useToday();
  const query = useReleaseQuery(queryKeys.release.earlierNews(week, scope), (database) =>
    findEarlierNewsDate(database, week, scope),
  );
  if (query.isPending || query.isPlaceholderData) return undefined;
  return query.data ? findWeek(today, query.data) : null;
}
