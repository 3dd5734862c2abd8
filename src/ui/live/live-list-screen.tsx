import min from 'lodash/min';
import type { ReactNode } from 'react';

import { useIsOffline } from '@/hooks/use-connection';
import type { LiveListState } from '@/hooks/use-live-list';
import { formatDate } from '@/models/calendar-date';
import type { LiveRecord } from '@/models/live/live-record';
import { sortByRecallEvent } from '@/models/live/record-copy';

import { Banner } from '../components/banner';
import { ListScreen, type ListScreenProps } from '../components/list-screen';
import { formatCount, joinDetails, joinLines } from '../formatting';
import { LiveRow } from './live-row';

interface LiveListScreenProps extends Pick<
  ListScreenProps<LiveRecord>,
  'title' | 'subtitle' | 'actions' | 'emptyState' | 'children'
> {
  provider: string;
  list: LiveListState;
}

export function LiveListScreen({
  provider,
  list,
  subtitle,
  emptyState,
  children,
  ...screenProps
}: LiveListScreenProps): ReactNode {
  const isOffline = useIsOffline();
  const { totalCount, origin } = list;
  const dataDate = min(list.items?.map((copy) => copy.dataDate));
  const resultCount =
    totalCount !== null && formatCount(totalCount, origin === 'cache' ? 'cached result' : 'result');
  return (
    <ListScreen
      {...screenProps}
      subtitle={joinLines(
        joinDetails(subtitle, list.items && resultCount),
        dataDate ? `${provider} data of ${formatDate(dataDate)}` : provider,
      )}
      list={{
        ...list,
        items: list.items && sortByRecallEvent(list.items).map((copy) => copy.record),
      }}
      getKey={(record) => record.id}
      getSectionTitle={getEventTitle}
      renderItem={(record) => <LiveRow record={record} />}
      emptyState={
        isOffline
          ? {
              icon: 'offline',
              message: `Nothing cached on this phone matches. Connect to search ${provider}.`,
            }
          : emptyState
      }
      onRefresh={list.reload}
    >
      {isOffline && <Banner icon="offline" message="Offline — showing cached results" />}
      {children}
    </ListScreen>
  );
}

function getEventTitle(record: LiveRecord): string {
  return record.type === 'recall' ? `Recall event ${record.eventId ?? record.id}` : '';
}
