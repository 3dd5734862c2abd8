import uniqBy from 'lodash/uniqBy';
import type { ReactNode } from 'react';

import { useCompareStore } from '@/hooks/compare-store';
import type { FilterState } from '@/hooks/filter-store';
import type { ListState } from '@/hooks/list-state';
import {
  MINIMUM_MOLECULAR_QUERY_LENGTH,
  type MolecularMatch,
  type MolecularSearchResult,
} from '@/models/molecular/molecular-search';

import { SelectableMedicineRow, SelectionFooter } from '../compare/selection';
import { SearchField } from '../components/search-field';
import type { TagProps } from '../components/tag';
import { ReleaseListScreen } from '../release/release-list-screen';

const GROUP_TITLES: Record<MolecularMatch['kind'], string> = {
  target: 'Acts on the target',
  biomarker: 'Positive biomarker',
  negativeBiomarker: 'Negative biomarker',
};

export function TargetSearchContent({
  list,
  filters,
  updateFilters,
}: FilterState<'targets'> & { list: ListState<MolecularSearchResult> }): ReactNode {
  const selection = useCompareStore((state) => state.selection);
  const isSearching = filters.search.trim().length >= MINIMUM_MOLECULAR_QUERY_LENGTH;
  return (
    <ReleaseListScreen
      coverage="Authorised medicines whose label is available in Twindocket. Others may name the same target."
      sourceIds={['eu-labels', 'us-labels']}
      list={isSearching ? list : { ...list, items: [], loadMore: undefined }}
      getKey={({ group, medicine }) => `${group} ${medicine.id}`}
      getSectionTitle={({ group }) => GROUP_TITLES[group]}
      renderItem={({ medicine, matches }) => (
        <SelectableMedicineRow
          medicine={medicine}
          tags={uniqBy(matches, 'label').map(getMatchTag)}
        />
      )}
      emptyState={{
        icon: 'targets',
        message: isSearching
          ? 'No label available here names that target or biomarker.'
          : `Type at least ${MINIMUM_MOLECULAR_QUERY_LENGTH} characters, such as KRAS, HER2 or PD-1. Then select up to 3 medicines to compare.`,
      }}
      footer={selection.length > 0 && <SelectionFooter selection={selection} />}
    >
      <SearchField
        label="Target or biomarker"
        value={filters.search}
        onChange={(search) => updateFilters({ search })}
      />
    </ReleaseListScreen>
  );
}

function getMatchTag({ kind, label }: MolecularMatch): TagProps {
  return kind === 'target' ? { label: `Target: ${label}`, tone: 'brand' } : { label };
}
