import compact from 'lodash/compact';
import { memo, type ReactNode } from 'react';

import type { ChangeMark } from '@/models/change-mark';
import type { ListedRecord } from '@/models/medicine';
import { describeUses } from '@/models/use-summary';

import { ListRow } from '../components/list-row';
import type { TagProps } from '../components/tag';
import { joinDetails } from '../formatting';
import { openMedicine } from '../navigation';
import { describeProduct } from './product-line';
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
  const { region, record } = listed;
  const tags = compact<TagProps>([
    changeMark && { label: changeMark, tone: 'selected' },
    getStatusTag(listed),
    ...(region === 'US' ? listUsTags(record) : listEuTags(record)),
  ]);
  return (
    <ListRow
      title={record.name}
      use={describeUses(record.useSummary)}
      subtitle={getSubtitle(listed)}
      date={getRecordDate(listed)}
      tags={tags}
      onPress={() => openMedicine(listed.medicineId, region)}
    />
  );
});

export function getRecordKey({ record }: ListedRecord): string {
  return record.key;
}

function getSubtitle({ region, record }: ListedRecord): string {
  return joinDetails(
    describeProduct(record),
    region === 'US'
      ? formatApplicationNumbers(
          record.isNewApplication
            ? [...record.applicationNumbers].reverse()
            : record.applicationNumbers,
          1,
        )
      : describeRelatedDate(record),
  );
}
