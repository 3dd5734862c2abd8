import type { ReactNode } from 'react';

import type { FilterState } from '@/hooks/filter-store';
import type { LiveListState } from '@/hooks/use-live-list';
import { TRIAL_STATUS_LABELS, trialStatusSchema } from '@/models/live/trial';

import { ChipRow } from '../components/chip';
import { Picker } from '../components/picker';
import { SearchField } from '../components/search-field';
import { LiveListScreen } from './live-list-screen';

const STATUS_OPTIONS = [
  { label: 'All statuses', value: null },
  ...trialStatusSchema.options.map((status) => ({
    label: TRIAL_STATUS_LABELS[status],
    value: status,
  })),
];

export function TrialsContent({
  list,
  filters,
  updateFilters,
}: FilterState<'trials'> & { list: LiveListState }): ReactNode {
  return (
    <LiveListScreen list={list}>
      <SearchField
        label="Condition, drug, sponsor or ID"
        value={filters.search}
        onChange={(search) => updateFilters({ search })}
        onSubmit={list.submitSearch}
      />
      <ChipRow>
        <Picker
          label="Status"
          options={STATUS_OPTIONS}
          value={filters.status}
          onChange={(status) => updateFilters({ status })}
        />
      </ChipRow>
    </LiveListScreen>
  );
}
