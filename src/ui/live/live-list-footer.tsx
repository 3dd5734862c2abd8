import type { ReactNode } from 'react';

import type { LiveListState } from '@/hooks/use-live-list';
import { getProviderName } from '@/models/live/live-query';
import { describeFailure } from '@/services/failure-description';

import { Caption } from '../components/app-text';
import { Banner } from '../components/banner';
import { formatNumber } from '../formatting';

/** Says why the rows end, unless they are all that match. */
export function LiveListFooter({ list }: { list: LiveListState }): ReactNode {
  const rowCount = list.items?.length ?? 0;
  const totalCount = list.totalCount ?? rowCount;
  const providerName = getProviderName(list.query.list);
  const shownCount = `${formatNumber(rowCount)} of ${formatNumber(totalCount)} shown`;

  // A failed reload stops the paging too.
  if (list.hasNextPageFailed || (list.error && rowCount < totalCount)) {
    return (
      <Banner
        tone="danger"
        title={`${shownCount}. More could not be loaded`}
        message={describeFailure(list.error)}
        action={{ label: 'Try again', onPress: list.retry }}
      />
    );
  }
  if (list.loadMore) return null;
  if (list.origin === 'cache') {
    return (
      rowCount > 0 && (
        <Caption>{`These are the results cached on this phone. ${providerName} may have more.`}</Caption>
      )
    );
  }
  if (rowCount >= totalCount) return null;
  return (
    <Banner
      title={shownCount}
      message={
        list.isAtPagingLimit
          ? `${providerName} sends no more than this for one search. Narrow the search to reach older records.`
          : `The others came from ${providerName} incomplete, or changed while you scrolled. Pull down to reload.`
      }
    />
  );
}
