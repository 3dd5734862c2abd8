import compact from 'lodash/compact';
import truncate from 'lodash/truncate';
import { memo, type ReactNode } from 'react';

import type { ChangeMark } from '@/models/change-mark';
import type { ListedRecord } from '@/models/medicine';

import { ListRow } from '../components/list-row';
import type { TagProps } from '../components/tag';
import { joinDetails } from '../formatting';
import { openMedicine } from '../navigation';
import {
  describeRelatedDate,
  formatApplicationNumbers,
  getRecordDate,
  getStatusTag,
  listEuTags,
  listUsTags,
} from './record-facts';

// A vaccine's ingredients would otherwise push the number or date out of the detail line.
const MAX_INGREDIENT_LENGTH = 48;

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
    truncate(record.ingredient, { length: MAX_INGREDIENT_LENGTH, separator: ' ', omission: '…' }),
    region === 'US'
      ? formatApplicationNumbers(record.applicationNumbers, 1)
      : describeRelatedDate(record),
  );
}
