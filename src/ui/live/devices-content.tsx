import type { ReactNode } from 'react';

import type { FilterState } from '@/hooks/filter-store';
import type { LiveListState } from '@/hooks/use-live-list';
import { deviceListSchema } from '@/models/list-filters';
import { DEVICE_KIND_LABELS } from '@/models/live/device';

import { Segments } from '../components/chip';
import { SearchField } from '../components/search-field';
import { SavedFiltersButton } from '../watchlist/filter-buttons';
import { LiveListScreen } from './live-list-screen';

const SEGMENT_LABELS = { ...DEVICE_KIND_LABELS, recalls: 'Recalls' };
const SEGMENT_OPTIONS = deviceListSchema.options.map((list) => ({
  label: SEGMENT_LABELS[list],
  value: list,
}));
const COVERAGE = {
  pma: 'original PMA approvals',
  '510k': '510(k) clearances',
  deNovo: 'De Novo grants',
  recalls: 'device recalls',
};

export function DevicesContent({
  list,
  filters,
  updateFilters,
}: FilterState<'devices'> & { list: LiveListState }): ReactNode {
  const coverage = COVERAGE[filters.list];
  return (
    <LiveListScreen
      title="Devices"
      subtitle={`US ${coverage}`}
      provider="openFDA"
      actions={<SavedFiltersButton screen="devices" />}
      list={list}
      emptyState={{ icon: 'devices', message: `No ${coverage} match this search.` }}
    >
      <SearchField
        label="Device, company or number"
        value={filters.search}
        onChange={(search) => updateFilters({ search })}
        onSubmit={list.submitSearch}
      />
      <Segments
        label="List"
        options={SEGMENT_OPTIONS}
        value={filters.list}
        onChange={(deviceList) => updateFilters({ list: deviceList })}
      />
    </LiveListScreen>
  );
}
