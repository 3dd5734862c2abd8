import type { UseQueryResult } from '@tanstack/react-query';

import type { ConditionListing } from '@/models/search/condition-listing';
import type { MedicineMatch, SearchResult } from '@/models/search/search-result';
import { findConditionListing } from '@/storage/release/search/condition-repository';
import {
  countGroupMembers,
  listGroupMembers,
  type GroupMember,
  type MedicineGroup,
} from '@/storage/release/search/group-repository';
import { searchMedicines, searchRelease } from '@/storage/release/search/search-repository';

import type { CountedListState, ListState } from './list-state';
import { queryKeys } from './query-keys';
import { useReleasePages, useReleaseQuery } from './use-release-query';
import { useToday } from './use-today';

export function useReleaseSearch(search: string): ListState<SearchResult> {
  return useReleasePages(queryKeys.release.search(search), (database, page) =>
    searchRelease(database, search, page),
  );
}

export function useMedicineSearch(search: string): ListState<MedicineMatch> {
  return useReleasePages(queryKeys.release.medicineSearch(search), (database, page) =>
    searchMedicines(database, search, page),
  );
}

export function useConditionListing(name: string): UseQueryResult<ConditionListing | null> {
  const today = useToday();
  return useReleaseQuery(queryKeys.release.condition(name, today), (database) =>
    findConditionListing(database, name, today),
  );
}

export function useGroupMembers(group: MedicineGroup): CountedListState<GroupMember> {
  return useReleasePages(
    queryKeys.release.groupMembers(group.field, group.name),
    (database, page) => listGroupMembers(database, group, page),
    (database) => countGroupMembers(database, group),
  );
}
