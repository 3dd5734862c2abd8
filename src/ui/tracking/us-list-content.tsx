import xor from 'lodash/xor';
import type { ReactNode } from 'react';

import type { FilterState } from '@/hooks/filter-store';
import type { RegionalList } from '@/hooks/use-regional-list';
import { getChangeMark } from '@/models/change-mark';
import { SUPPORTING_SOURCE_IDS } from '@/models/data-source';
import { usFlagSchema } from '@/models/list-filters';

import { Banner } from '../components/banner';
import { Chip, ChipRow } from '../components/chip';
import { SearchField } from '../components/search-field';
import { formatMatchCount } from '../formatting';
import { FirstRecordPreloader } from '../preloaders';
import { ReleaseListScreen } from '../release/release-list-screen';
import { ClearFiltersButton } from '../watchlist/filter-buttons';
import { DateRangePicker } from './date-range-picker';
import { NovelCoverageBanner } from './novel-coverage-banner';
import { getRecordKey, RecordRow } from './record-row';
import { US_FLAG_LABELS } from './status-labels';

export function UsListContent({
  list,
  filters,
  updateFilters,
}: FilterState<'us'> & { list: RegionalList }): ReactNode {
  return (
    <ReleaseListScreen
      countText={formatMatchCount(list.matchCount, list.totalCount, 'brands')}
      coverage="Brands approved under an NDA or a BLA. Generics are not listed."
      sourceIds={['drugs-fda']}
      supportingSourceIds={SUPPORTING_SOURCE_IDS.US}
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
      <ChipRow>
        <DateRangePicker
          value={filters.dayCount}
          onChange={(dayCount) => updateFilters({ dayCount })}
        />
        <Chip
          label="Novel only"
          isChecked={filters.isNovelOnly}
          onPress={() => updateFilters({ isNovelOnly: !filters.isNovelOnly })}
        />
        {usFlagSchema.options.map((flag) => (
          <Chip
            key={flag}
            label={US_FLAG_LABELS[flag]}
            isChecked={filters.flags.includes(flag)}
            onPress={() => updateFilters({ flags: xor(filters.flags, [flag]) })}
          />
        ))}
      </ChipRow>
      <NovelCoverageBanner />
      {filters.flags.includes('isAccelerated') && (
        <Banner
          tone="neutral"
          icon="info"
          message="The label puts at least one use under accelerated approval. Without a newer label, FDA’s approval says so, and a later conversion may be missing."
        />
      )}
      <FirstRecordPreloader records={list.items} />
    </ReleaseListScreen>
  );
}
