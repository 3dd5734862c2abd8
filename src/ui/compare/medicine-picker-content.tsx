import type { ReactNode } from 'react';

import { useCompareStore } from '@/hooks/compare-store';
import type { ListState } from '@/hooks/list-state';
import type { MedicineMatch } from '@/models/search/search-result';

import type { EmptyStateProps } from '../components/empty-state';
import { SearchField } from '../components/search-field';
import { NO_MEDICINE_FOUND } from '../medicine/medicine-row';
import { ReleaseListScreen } from '../release/release-list-screen';
import { SelectableMedicineRow, SelectionFooter } from './selection';

const SEARCH_PROMPT: EmptyStateProps = {
  icon: 'compare',
  message:
    'Search for the medicines to compare. Pick two or three, or one to set its EU label against its US label.',
};

interface MedicinePickerContentProps {
  search: string;
  onSearchChange: (search: string) => void;
  results: ListState<MedicineMatch>;
}

export function MedicinePickerContent({
  search,
  onSearchChange,
  results,
}: MedicinePickerContentProps): ReactNode {
  const selection = useCompareStore((state) => state.selection);
  return (
    <ReleaseListScreen
      sourceIds={[]}
      list={results}
      getKey={({ id }) => id}
      renderItem={({ medicine, titleRegion }) => (
        <SelectableMedicineRow medicine={medicine} titleRegion={titleRegion} />
      )}
      emptyState={search.trim() === '' ? SEARCH_PROMPT : NO_MEDICINE_FOUND}
      footer={selection.length > 0 && <SelectionFooter selection={selection} />}
    >
      <SearchField label="Search medicines" value={search} onChange={onSearchChange} />
    </ReleaseListScreen>
  );
}
