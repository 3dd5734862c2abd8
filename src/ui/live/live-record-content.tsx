import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useIsOffline } from '@/hooks/use-connection';
import { formatDate } from '@/models/calendar-date';
import { getLiveSourceUrl, getLiveTitle } from '@/models/live/live-record';
import { getLiveTarget } from '@/models/user/watch-item';
import type { FoundLiveRecord } from '@/services/cached-live-search';

import { Banner } from '../components/banner';
import { Card } from '../components/card';
import { EmptyState } from '../components/empty-state';
import { ExternalLink } from '../components/external-link';
import { Fact } from '../components/fact';
import { QueryContent } from '../components/query-content';
import { ScreenTitle, ScrollScreen } from '../components/screen';
import { TagList } from '../components/tag';
import { shortenTitle } from '../formatting';
import { WatchActions, WatchNotes } from '../watchlist/watch-controls';
import { getLiveFacts } from './live-facts';
import { listLiveTags } from './live-row';

const OVERLINES = { device: 'US device', recall: 'US device recall', trial: 'Late-stage trial' };

export function LiveRecordContent({
  query,
}: {
  query: UseQueryResult<FoundLiveRecord | null>;
}): ReactNode {
  return (
    <ScrollScreen
      actions={query.data && <WatchActions target={getLiveTarget(query.data.record)} />}
    >
      <QueryContent query={query}>
        {(found) =>
          found ? (
            <LiveRecordSections {...found} />
          ) : (
            <EmptyState icon="search" message="No record that Twindocket covers has this number." />
          )
        }
      </QueryContent>
    </ScrollScreen>
  );
}

function LiveRecordSections({ record, dataDate, isStarredCopy }: FoundLiveRecord): ReactNode {
  const isOffline = useIsOffline();
  const fullTitle = getLiveTitle(record);
  const title = shortenTitle(fullTitle);
  return (
    <>
      <ScreenTitle
        overline={OVERLINES[record.type]}
        title={title}
        subtitle={dataDate ? `As of ${formatDate(dataDate)}` : undefined}
      />
      {isStarredCopy && (
        <Banner
          tone="neutral"
          icon="info"
          message="This is the copy saved with your star. Search for its number to get the latest."
        />
      )}
      {isOffline && (
        <Banner icon="offline" message="Offline — showing the copy stored on this phone" />
      )}
      <TagList tags={listLiveTags(record)} />
      <WatchNotes target={getLiveTarget(record)} />
      <Card>
        {Object.entries(getLiveFacts(record)).map(([name, value]) => (
          <Fact key={name} name={name} value={value} />
        ))}
        {title !== fullTitle && <Fact name="Full name" value={fullTitle} />}
        <ExternalLink
          label={record.type === 'trial' ? 'Open on ClinicalTrials.gov' : 'Open FDA’s page'}
          url={getLiveSourceUrl(record)}
        />
      </Card>
    </>
  );
}
