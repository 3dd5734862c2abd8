import compact from 'lodash/compact';
import type { ReactNode } from 'react';

import type { ListState } from '@/hooks/list-state';
import { countDaysBetween, formatMonth, type CalendarDate } from '@/models/calendar-date';
import { isDecisionPending, type UpcomingDate } from '@/models/upcoming-dates';

import { Caption } from '../components/app-text';
import { ListRow } from '../components/list-row';
import type { TagProps } from '../components/tag';
import { formatCount, joinDetails } from '../formatting';
import { openMedicine } from '../navigation';
import { ReleaseListScreen } from '../release/release-list-screen';
import { DecisionProgress } from './decision-progress';

interface UpcomingContentProps {
  list: ListState<UpcomingDate>;
  today: CalendarDate;
}

export function UpcomingContent({ list, today }: UpcomingContentProps): ReactNode {
  const actionDateCount = list.items?.filter((item) => item.region === 'US').length;
  return (
    <ReleaseListScreen
      title="Upcoming dates"
      coverage="Estimated EC decisions, and the US action dates that companies have reported."
      sourceIds={['ema-medicines', 'action-dates']}
      supportingSourceIds={['union-register', 'drugs-fda']}
      list={list}
      getKey={({ record, date, actionDate }) => joinDetails(record.key, date, actionDate?.use)}
      getSectionTitle={({ date }) =>
        isDecisionPending(date, today) ? 'Decision pending' : formatMonth(date)
      }
      renderItem={(item) => <UpcomingRow item={item} today={today} />}
      emptyState={{
        icon: 'upcoming',
        message: 'No date that is still to be decided is listed. Pull down to check for new data.',
      }}
    >
      {actionDateCount !== undefined && (
        <Caption>{`FDA publishes no action dates. This list has ${formatCount(actionDateCount, 'company-reported date')}, which is not all of them.`}</Caption>
      )}
    </ReleaseListScreen>
  );
}

function UpcomingRow({ item, today }: { item: UpcomingDate; today: CalendarDate }): ReactNode {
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
      use={actionDate?.use}
      subtitle={joinDetails(record.ingredient || record.company)}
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
