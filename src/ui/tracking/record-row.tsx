import compact from 'lodash/compact';
import { memo, type ReactNode } from 'react';

import { formatDate } from '@/models/calendar-date';
import type { ChangeMark } from '@/models/change-mark';
import type { ListedRecord } from '@/models/medicine';

import { ListRow } from '../components/list-row';
import type { TagProps } from '../components/tag';
import { joinDetails } from '../formatting';
import { openMedicine } from '../navigation';
import {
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
    changeMark && { label: changeMark, tone: 'brand' },
    getStatusTag(listed),
    ...(region === 'US' ? listUsTags(record) : listEuTags(record)),
  ]);
  return (
    <ListRow
      title={record.name}
      subtitle={joinDetails(record.ingredient, describeReference(listed))}
      date={getRecordDate(listed)}
      tags={tags}
      onPress={() => openMedicine(listed.medicineId)}
    />
  );
});

export function getRecordKey({ record }: ListedRecord): string {
  return record.key;
}

function describeReference(listed: ListedRecord): string | null {
  if (listed.region === 'US') return formatApplicationNumbers(listed.record.applicationNumbers, 1);
  const { opinionDate } = listed.record;
  return opinionDate && opinionDate !== getRecordDate(listed).value
    ? `opinion ${formatDate(opinionDate)}`
    : null;
}
