import type { ReactNode } from 'react';

import type { ListState } from '@/hooks/list-state';
import { formatMonth, type CalendarDate } from '@/models/calendar-date';
import { isDecisionPending, type UpcomingDate } from '@/models/upcoming-dates';

import { Caption } from '../components/app-text';
import { formatCount } from '../formatting';
import { ReleaseListScreen } from '../release/release-list-screen';
import { getUpcomingKey, UpcomingRow } from './upcoming-row';

interface UpcomingContentProps {
  list: ListState<UpcomingDate>;
  today: CalendarDate;
}

export function UpcomingContent({ list, today }: UpcomingContentProps): ReactNode {
  const actionDateCount = list.items?.filter((item) => item.region === 'US').length;
  return (
    <ReleaseListScreen
      coverage="Estimated EC decisions on new medicines and new uses, and the US action dates that companies have reported. FDA publishes no action dates."
      sourceIds={['ema-medicines', 'action-dates']}
      supportingSourceIds={['union-register', 'ema-post-authorisation', 'drugs-fda', 'sec-filings']}
      list={list}
      getKey={getUpcomingKey}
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
        <Caption>{`US: ${formatCount(actionDateCount, 'company-reported date')}, which is not all of them.`}</Caption>
      )}
    </ReleaseListScreen>
  );
}
