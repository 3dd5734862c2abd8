import type { ReactNode } from 'react';

import type { FilterState } from '@/hooks/filter-store';
import type { RegionalList } from '@/hooks/use-regional-list';
import { getChangeMark } from '@/models/change-mark';
import { SUPPORTING_SOURCE_IDS } from '@/models/data-source';

import { Chip } from '../components/chip';
import { SearchField } from '../components/search-field';
import { Column, Row } from '../components/stacks';
import { formatMatchCount } from '../formatting';
import { ReleaseListScreen } from '../release/release-list-screen';
import { ClearFiltersButton, SavedFiltersButton } from '../watchlist/filter-buttons';
import { DateRangePicker } from './date-range-picker';
import { getRecordKey, RecordRow } from './record-row';

export function UsListContent({
  list,
  filters,
  updateFilters,
}: FilterState<'us'> & { list: RegionalList }): ReactNode {
  return (
    <ReleaseListScreen
      title="US drug approvals"
      subtitle={formatMatchCount(
        list.matchCount,
        list.totalCount,
        'NDA and BLA brands, no generics',
      )}
      sourceIds={['drugs-fda']}
      supportingSourceIds={SUPPORTING_SOURCE_IDS.US}
      actions={<SavedFiltersButton screen="us" />}
      list={list}
      getKey={getRecordKey}
      renderItem={(listed) => (
        <RecordRow listed={listed} changeMark={getChangeMark(listed, list.viewedFingerprints)} />
      )}
      emptyState={{
        icon: 'usDrugs',
        message: 'No US approvals in this data match these filters.',
        children: <ClearFiltersButton screen="us" />,
      }}
    >
      <SearchField
        label="Search US drugs"
        value={filters.search}
        onChange={(search) => updateFilters({ search })}
      />
      <Row wrap>
        <Column>
          <Chip
            label="Novel only"
            isChecked={filters.isNovelOnly}
            onPress={() => updateFilters({ isNovelOnly: !filters.isNovelOnly })}
          />
        </Column>
        <DateRangePicker
          value={filters.dayCount}
          onChange={(dayCount) => updateFilters({ dayCount })}
        />
      </Row>
    </ReleaseListScreen>
  );
}
