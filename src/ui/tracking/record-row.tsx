import compact from 'lodash/compact';
import { memo, type ReactNode } from 'react';

import { formatDate } from '@/models/calendar-date';
import type { ChangeMark } from '@/models/change-mark';
import type { ListedRecord } from '@/models/medicine';

import { ListRow } from '../components/list-row';
import type { TagProps } from '../components/tag';
import { joinDetails, joinLines } from '../formatting';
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

function getSubtitle(listed: ListedRecord): string {
  const { region, record } = listed;
  if (region === 'US')
    return joinDetails(record.ingredient, formatApplicationNumbers(record.applicationNumbers, 1));
  const { opinionDate } = record;
  const isOpinionDateShown = opinionDate === getRecordDate(listed).value;
  return joinLines(
    record.ingredient,
    opinionDate && !isOpinionDateShown && `Opinion ${formatDate(opinionDate)}`,
  );
}
