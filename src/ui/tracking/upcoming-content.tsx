import type { ReactNode } from 'react';

import type { ListState } from '@/hooks/list-state';
import { useInstalledRelease } from '@/hooks/use-release-query';
import { formatMonth, type CalendarDate } from '@/models/calendar-date';
import { ACTION_DATE_SOURCE_IDS } from '@/models/data-source';
import { getSourceReport } from '@/models/release';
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
  const release = useInstalledRelease();
  const hasFilings = release && getSourceReport(release, 'sec-filings').dataDate !== null;
  const actionDateCount = list.items?.filter((item) => item.region === 'US').length;
  return (
    <ReleaseListScreen
      coverage="Estimated EC decisions on new medicines and new uses, and the US action dates that companies have reported. FDA publishes no action dates."
      // The publisher's table is not named here, because an empty one has the date of the build.
      sourceIds={hasFilings ? ['ema-medicines', 'sec-filings'] : ['ema-medicines']}
      supportingSourceIds={[
        'union-register',
        'ema-post-authorisation',
        'drugs-fda',
        ...ACTION_DATE_SOURCE_IDS,
      ]}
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
