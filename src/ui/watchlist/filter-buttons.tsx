import { useState, type ReactNode } from 'react';

import { replaceFilters, useFilters } from '@/hooks/filter-store';
import { showToast } from '@/hooks/toast-store';
import { useSavedFilters } from '@/hooks/use-saved-filters';
import { parseFilters, type Filters, type FilterScreen } from '@/models/list-filters';
import {
  createFilterNameSchema,
  MAX_FILTER_NAME_LENGTH,
  type SavedFilter,
} from '@/models/user/saved-filter';

import { Caption } from '../components/app-text';
import { Button, IconButton } from '../components/button';
import { Row } from '../components/stacks';
import { TextFormSheet } from '../components/text-form-sheet';

export function ClearFiltersButton({ screen }: { screen: FilterScreen }): ReactNode {
  return <Button tone="brand" label="Clear filters" onPress={() => replaceFilters(screen, {})} />;
}

/** For a list whose filters are in the filter store. */
export function SavedFiltersButton({ screen }: { screen: FilterScreen }): ReactNode {
  const { filters, updateFilters } = useFilters(screen);
  return <SavedFiltersControl screen={screen} filters={filters} onApply={updateFilters} />;
}

interface SavedFiltersProps<Screen extends FilterScreen> {
  screen: Screen;
  filters: Filters[Screen];
  onApply: (filters: Filters[Screen]) => void;
}

export function SavedFiltersControl<Screen extends FilterScreen>(
  props: SavedFiltersProps<Screen>,
): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton label="Saved filters" icon="savedFilter" onPress={() => setIsOpen(true)} />
      {isOpen && <SavedFiltersSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function SavedFiltersSheet<Screen extends FilterScreen>({
  screen,
  filters,
  onApply,
  onClose,
}: SavedFiltersProps<Screen> & { onClose: () => void }): ReactNode {
  const { items = [], saveFilter } = useSavedFilters();
  const savedFilters = items.filter((savedFilter) => savedFilter.screen === screen);

  function applyFilter(savedFilter: SavedFilter): void {
    onApply(parseFilters(screen, savedFilter.params));
    onClose();
  }

  async function saveCurrentFilters(name: string): Promise<void> {
    await saveFilter({ screen, name, params: filters });
    showToast({ message: `“${name}” is saved in your watchlist.` });
  }

  return (
    <TextFormSheet
      title="Saved filters"
      field={{ label: 'Filter name', characterLimit: MAX_FILTER_NAME_LENGTH }}
      initialText=""
      schema={createFilterNameSchema(savedFilters.map((savedFilter) => savedFilter.name))}
      submitLabel="Save current filters"
      onSave={saveCurrentFilters}
      onClose={onClose}
    >
      {savedFilters.length > 0 && (
        <Row wrap>
          {savedFilters.map((savedFilter) => (
            <Button
              key={savedFilter.id}
              tone="brand"
              icon="savedFilter"
              label={savedFilter.name}
              onPress={() => applyFilter(savedFilter)}
            />
          ))}
        </Row>
      )}
      <Caption>Name this list’s current search and filters to open them again later.</Caption>
    </TextFormSheet>
  );
}
