import xor from 'lodash/xor';
import type { ReactNode } from 'react';

import type { FilterState } from '@/hooks/filter-store';
import { useRecordCount } from '@/hooks/use-records';
import type { RegionalList } from '@/hooks/use-regional-list';
import { getChangeMark } from '@/models/change-mark';
import { SUPPORTING_SOURCE_IDS } from '@/models/data-source';
import { euStatusSchema } from '@/models/eu/eu-record';
import { euFlagSchema } from '@/models/list-filters';
import { UNKNOWN_DOSE_FORM_QUERY } from '@/storage/release/record-queries';

import { Banner } from '../components/banner';
import { Chip, ChipRow } from '../components/chip';
import { Picker } from '../components/picker';
import { SearchField } from '../components/search-field';
import { formatCount, formatMatchCount } from '../formatting';
import { FirstRecordPreloader } from '../preloaders';
import { ReleaseListScreen } from '../release/release-list-screen';
import { ClearFiltersButton } from '../watchlist/filter-buttons';
import { DateRangePicker } from './date-range-picker';
import { getRecordKey, RecordRow } from './record-row';
import { EU_FLAG_LABELS, EU_STATUS_LABELS } from './status-labels';

const STATUS_OPTIONS = [
  { label: 'All statuses', value: null },
  ...euStatusSchema.options.map((status) => ({ label: EU_STATUS_LABELS[status], value: status })),
];

export function EuListContent({
  list,
  filters,
  updateFilters,
}: FilterState<'eu'> & { list: RegionalList }): ReactNode {
  return (
    <ReleaseListScreen
      countText={formatMatchCount(list.matchCount, list.totalCount, 'medicines')}
      coverage="Centrally assessed human medicines. National authorisations are not covered."
      sourceIds={['ema-medicines']}
      supportingSourceIds={SUPPORTING_SOURCE_IDS.EU}
      list={list}
      getKey={getRecordKey}
      renderItem={(listed) => (
        <RecordRow listed={listed} changeMark={getChangeMark(listed, list.viewedFingerprints)} />
      )}
      emptyState={{
        icon: 'euMedicines',
        message: 'No EU medicines in this data match all of these filters.',
        children: <ClearFiltersButton screen="eu" />,
      }}
    >
      <SearchField
        label="Search EU medicines"
        value={filters.search}
        onChange={(search) => updateFilters({ search })}
      />
      <ChipRow>
        <Picker
          label="Status"
          options={STATUS_OPTIONS}
          value={filters.status}
          onChange={(status) => updateFilters({ status })}
        />
        <DateRangePicker
          value={filters.dayCount}
          onChange={(dayCount) => updateFilters({ dayCount })}
        />
        {euFlagSchema.options.map((flag) => (
          <Chip
            key={flag}
            label={EU_FLAG_LABELS[flag]}
            isChecked={filters.flags.includes(flag)}
            onPress={() => updateFilters({ flags: xor(filters.flags, [flag]) })}
          />
        ))}
      </ChipRow>
      {filters.flags.includes('isDrugDevice') && <DrugDeviceBanner />}
      <FirstRecordPreloader records={list.items} />
    </ReleaseListScreen>
  );
}

function DrugDeviceBanner(): ReactNode {
  const unknownCount = useRecordCount(UNKNOWN_DOSE_FORM_QUERY);
  if (unknownCount === undefined) return null;
  return (
    <Banner
      tone="neutral"
      icon="info"
      message={`Drug+Device is read from the dose form in the label, such as a pre-filled pen, an inhaler or an implant. The form is unknown for ${formatCount(unknownCount, 'medicine')}.`}
    />
  );
}
