import compact from 'lodash/compact';
import type { ReactNode } from 'react';

import type { FilterState } from '@/hooks/filter-store';
import type { ListState } from '@/hooks/list-state';
import type { CellGeneRecord } from '@/hooks/use-reference-lists';
import { regionSchema } from '@/models/region';

import { Segments } from '../components/chip';
import { ListRow } from '../components/list-row';
import { SearchField } from '../components/search-field';
import type { TagProps } from '../components/tag';
import { useMedicineNavigation } from '../navigation';
import { ReleaseListScreen } from '../release/release-list-screen';
import { ProductDetail } from '../tracking/product-detail';
import { formatApplicationNumbers, getRecordDate, getStatusTag } from '../tracking/record-facts';
import { describeRecordUse, getRecordKey } from '../tracking/record-row';
import { ConditionsOfUse } from './conditions-of-use';

const REGION_OPTIONS = [
  { label: 'Both regions', value: null },
  ...regionSchema.options.map((region) => ({ label: region, value: region })),
];

export function CellGeneContent({
  list,
  filters,
  updateFilters,
}: FilterState<'cell-gene'> & { list: ListState<CellGeneRecord> }): ReactNode {
  return (
    <ReleaseListScreen
      coverage="US-licensed cell and gene therapies, and EU advanced therapies."
      sourceIds={['cell-gene-products', 'ema-medicines']}
      supportingSourceIds={['purple-book']}
      list={list}
      getKey={getRecordKey}
      renderItem={(listed) => <CellGeneRow listed={listed} />}
      emptyState={{ icon: 'cellGene', message: 'No cell or gene therapy in this data matches.' }}
    >
      <SearchField
        label="Search therapies"
        value={filters.search}
        onChange={(search) => updateFilters({ search })}
      />
      <Segments
        label="Region"
        options={REGION_OPTIONS}
        value={filters.region}
        onChange={(region) => updateFilters({ region })}
      />
    </ReleaseListScreen>
  );
}

function CellGeneRow({ listed }: { listed: CellGeneRecord }): ReactNode {
  const openMedicine = useMedicineNavigation();
  const { region, record, indications } = listed;
  const reference =
    region === 'US' ? formatApplicationNumbers(record.applicationNumbers) : record.productNumber;
  return (
    <ListRow
      title={record.name}
      use={indications.length === 0 ? describeRecordUse(listed) : null}
      subtitle={indications.length === 0 ? 'conditions of use not available here' : ''}
      date={getRecordDate(listed)}
      tags={compact<TagProps>([{ label: region, tone: region }, getStatusTag(listed)])}
      onPress={() => openMedicine(listed.medicineId, region)}
    >
      <ProductDetail record={record} suffix={reference} />
      <ConditionsOfUse indications={indications} />
    </ListRow>
  );
}
