import uniq from 'lodash/uniq';
import type { ReactNode } from 'react';

import { useIsOffline } from '@/hooks/use-connection';
import type { LiveListState } from '@/hooks/use-live-list';
import { getProviderName } from '@/models/live/live-query';
import { haveSameRecallDetails, type LiveRecord } from '@/models/live/live-record';
import { getCopyDate } from '@/models/live/record-copy';

import { Banner } from '../components/banner';
import type { EmptyStateProps } from '../components/empty-state';
import { ListScreen } from '../components/list-screen';
import { LiveListFooter } from './live-list-footer';
import { LiveProvenance } from './live-provenance';
import { LiveRow } from './live-row';
import { getNoMatchState } from './no-match-state';

interface LiveListScreenProps {
  list: LiveListState;
  children: ReactNode;
}

export function LiveListScreen({ list, children }: LiveListScreenProps): ReactNode {
  const isOffline = useIsOffline();
  const copyDates = uniq(list.items?.map(getCopyDate));
  const rows = list.items?.map((copy, index, copies) => ({
    copy,
    isNameOnly: haveSameRecallDetails(copy.record, copies[index - 1]?.record),
  }));
  return (
    <ListScreen
      // The footer shows a failed next page, where the user is looking.
      list={{ ...list, items: rows, error: list.hasNextPageFailed ? null : list.error }}
      getKey={({ copy }) => copy.record.id}
      getSectionKey={({ copy }) => getEventKey(copy.record)}
      renderItem={(row) => <LiveRow {...row} showsCopyDate={copyDates.length > 1} />}
      listFooter={<LiveListFooter list={list} />}
      emptyState={getUnsearchedState(list, isOffline) ?? getNoMatchState(list.query)}
      onRefresh={list.reload}
    >
      {isOffline && <Banner icon="offline" message="Offline — showing cached results" />}
      {children}
      {list.unsendableReason === null && <LiveProvenance list={list} copyDates={copyDates} />}
    </ListScreen>
  );
}

/** The empty state of a search that did not reach the provider. */
function getUnsearchedState(
  { query, unsendableReason }: LiveListState,
  isOffline: boolean,
): EmptyStateProps | null {
  if (unsendableReason)
    return { icon: 'warning', title: 'This search was not sent', message: unsendableReason };
  if (!isOffline) return null;
  return {
    icon: 'offline',
    message: `Nothing cached on this phone matches. Connect to search ${getProviderName(query.list)}.`,
  };
}

/** Empty for a device or a trial. */
function getEventKey(record: LiveRecord): string {
  return record.type === 'recall' ? (record.eventId ?? record.id) : '';
}
