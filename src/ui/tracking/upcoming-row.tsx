import compact from 'lodash/compact';
import type { ReactNode } from 'react';

import { countDaysBetween, type CalendarDate } from '@/models/calendar-date';
import { isDecisionPending, type UpcomingDate } from '@/models/upcoming-dates';
import { describeUses } from '@/models/use-summary';

import { ListRow } from '../components/list-row';
import type { TagProps } from '../components/tag';
import { formatCount, joinDetails } from '../formatting';
import { openMedicine } from '../navigation';
import { DecisionProgress } from './decision-progress';
import { describeProduct } from './product-line';

export function getUpcomingKey({ record, date, actionDate }: UpcomingDate): string {
  return joinDetails(record.key, date, actionDate?.use);
}

export function UpcomingRow({
  item,
  today,
}: {
  item: UpcomingDate;
  today: CalendarDate;
}): ReactNode {
  const { region, record, date, actionDate } = item;
  const isPending = isDecisionPending(date, today);
  const tags = compact<TagProps>([
    { label: region, tone: region },
    isPending && {
      label: `${formatCount(countDaysBetween(date, today), 'day')} past`,
      tone: 'notice',
    },
    actionDate && { label: 'Company-reported' },
    actionDate?.kind === 'newUse' && { label: 'New use' },
  ]);
  return (
    <ListRow
      title={record.name}
      use={
        actionDate?.use ?? (actionDate?.kind === 'newUse' ? null : describeUses(record.useSummary))
      }
      subtitle={describeProduct(record)}
      date={{ value: date, caption: actionDate ? 'action date' : 'estimated' }}
      tags={tags}
      onPress={() => openMedicine(item.medicineId, region)}
    >
      {region === 'EU' && !isPending && (
        <DecisionProgress opinionDate={record.opinionDate} today={today} />
      )}
    </ListRow>
  );
}
