import compact from 'lodash/compact';
import { memo, type ReactNode } from 'react';

import type { ChangeMark } from '@/models/change-mark';
import type { ListedRecord } from '@/models/medicine';
import { describeUses } from '@/models/use-summary';

import { ListRow } from '../components/list-row';
import type { TagProps } from '../components/tag';
import { useMedicineNavigation } from '../navigation';
import { ProductDetail } from './product-detail';
import {
  describeRelatedDate,
  formatApplicationNumbers,
  getRecordDate,
  getStatusTag,
  listEuTags,
  listUsTags,
} from './record-facts';

interface RecordRowProps {
  listed: ListedRecord;
  changeMark?: ChangeMark | null;
}

export const RecordRow = memo(function RecordRow({
  listed,
  changeMark,
}: RecordRowProps): ReactNode {
  const openMedicine = useMedicineNavigation();
  const { region, record } = listed;
  const tags = compact<TagProps>([
    changeMark && { label: changeMark, tone: 'selected' },
    getStatusTag(listed),
    ...(region === 'US' ? listUsTags(record) : listEuTags(record)),
  ]);
  return (
    <ListRow
      title={record.name}
      use={describeRecordUse(listed)}
      subtitle=""
      date={getRecordDate(listed)}
      tags={tags}
      onPress={() => openMedicine(listed.medicineId, region)}
    >
      <ProductDetail record={record} suffix={getDetailSuffix(listed)} />
    </ListRow>
  );
});

export function getRecordKey({ record }: ListedRecord): string {
  return record.key;
}

/** Beside the date of a new use, the medicine's first use would read as the new one. */
export function describeRecordUse({ region, record }: ListedRecord): string | null {
  if (region === 'US' && record.isNewUse) return record.useSummary?.newUse ?? null;
  return describeUses(record.useSummary);
}

function getDetailSuffix({ region, record }: ListedRecord): string | null {
  return region === 'US'
    ? formatApplicationNumbers(
        record.isNewApplication
          ? [...record.applicationNumbers].reverse()
          : record.applicationNumbers,
        1,
      )
    : describeRelatedDate(record);
}
