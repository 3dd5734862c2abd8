import compact from 'lodash/compact';
import type { ReactNode } from 'react';

import { countDaysBetween, type CalendarDate } from '@/models/calendar-date';
import { isDecisionPending, type UpcomingDate } from '@/models/upcoming-dates';
import { describeUses } from '@/models/use-summary';

import { ListRow } from '../components/list-row';
import type { TagProps } from '../components/tag';
import { formatCount, joinDetails } from '../formatting';
import { useMedicineNavigation } from '../navigation';
import { DecisionProgress } from './decision-progress';
import { ProductDetail } from './product-detail';

export function getUpcomingKey({ record, date, actionDate, variation }: UpcomingDate): string {
  return joinDetails(record.key, date, actionDate?.use, variation?.id);
}

export function UpcomingRow({
  item,
  today,
}: {
  item: UpcomingDate;
  today: CalendarDate;
}): ReactNode {
  const openMedicine = useMedicineNavigation();
  const { region, record, date, actionDate, variation } = item;
  const isPending = isDecisionPending(date, today);
  const tags = compact<TagProps>([
    { label: region, tone: region },
    isPending && {
      label: `${formatCount(countDaysBetween(date, today), 'day')} past`,
      tone: 'notice',
    },
    actionDate && { label: 'Company-reported' },
    actionDate?.kind === 'newUse' && { label: 'New use' },
    variation && { label: variation.kind === 'newUseRecommended' ? 'New use' : 'Change' },
  ]);
  return (
    <ListRow
      title={record.name}
      use={getUse(item)}
      subtitle=""
      date={{ value: date, caption: actionDate ? 'action date' : 'estimated' }}
      tags={tags}
      onPress={() => openMedicine(item.medicineId, region)}
    >
      <ProductDetail record={record} />
      {region === 'EU' && !isPending && (
        <DecisionProgress
          opinionDate={variation ? variation.date : record.opinionDate}
          today={today}
        />
      )}
    </ListRow>
  );
}

/** What a medicine is already for says nothing of a new use. */
function getUse({ record, actionDate, variation }: UpcomingDate): string | null | undefined {
  if (variation) return variation.use;
  if (actionDate?.kind === 'newUse') return actionDate.use;
  return actionDate?.use ?? describeUses(record.useSummary);
}
