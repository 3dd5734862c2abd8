import type { ReactNode } from 'react';

import type { FilterState } from '@/hooks/filter-store';
import type { LiveListState } from '@/hooks/use-live-list';
import { deviceListSchema } from '@/models/list-filters';
import { formatRecallClass, recallClassSchema } from '@/models/live/recall';
import { getListForNumber } from '@/models/live/search-term';
import { hasGreekLetter } from '@/models/live/search-words';

import { Caption } from '../components/app-text';
import { Chip, ChipRow, Segments } from '../components/chip';
import { SearchField } from '../components/search-field';
import { Column } from '../components/stacks';
import { LIST_DESCRIPTIONS } from './list-descriptions';
import { LiveListScreen } from './live-list-screen';

const SEGMENT_OPTIONS = deviceListSchema.options.map((list) => ({
  label: LIST_DESCRIPTIONS[list].label,
  value: list,
}));

export function DevicesContent({
  list,
  filters,
  updateFilters,
}: FilterState<'devices'> & { list: LiveListState }): ReactNode {
  function changeSearch(search: string): void {
    const numberList = deviceListSchema.safeParse(getListForNumber(search)).data;
    updateFilters(numberList ? { search, list: numberList, recallClass: null } : { search });
  }

  return (
    <LiveListScreen list={list}>
      <SearchField
        label="Device, company or number"
        value={filters.search}
        onChange={changeSearch}
        onSubmit={list.submitSearch}
      />
      <Column gap="xs">
        <Segments
          label="List"
          options={SEGMENT_OPTIONS}
          value={filters.list}
          onChange={(deviceList) => updateFilters({ list: deviceList })}
        />
        {filters.list === 'recalls' && (
          <ChipRow role="group" aria-label="Recall class">
            {recallClassSchema.options.map((recallClass) => (
              <Chip
                key={recallClass}
                label={formatRecallClass(recallClass)}
                isChecked={filters.recallClass === recallClass}
                onPress={() =>
                  updateFilters({
                    recallClass: filters.recallClass === recallClass ? null : recallClass,
                  })
                }
              />
            ))}
          </ChipRow>
        )}
      </Column>
      {hasGreekLetter(filters.search) && (
        <Caption>
          openFDA cannot search for Greek letters, so they are spelled out. Leave them out to find
          every spelling.
        </Caption>
      )}
    </LiveListScreen>
  );
}
