import { create } from 'zustand';

import {
  DEFAULT_FILTERS,
  parseFilters,
  type Filters,
  type FilterScreen,
} from '@/models/list-filters';

const useFilterStore = create<Filters>(() => DEFAULT_FILTERS);

export interface FilterState<Screen extends FilterScreen> {
  filters: Filters[Screen];
  updateFilters: (changes: Partial<Filters[Screen]>) => void;
}

export function useFilters<Screen extends FilterScreen>(screen: Screen): FilterState<Screen> {
  return {
    filters: useFilterStore((state) => state[screen]),
    updateFilters: (changes) =>
      useFilterStore.setState((state) => ({ [screen]: { ...state[screen], ...changes } })),
  };
}

/** A field that `params` lacks returns to its default. */
export function replaceFilters(screen: FilterScreen, params: unknown): void {
  useFilterStore.setState({ [screen]: parseFilters(screen, params) });
}
