import type { ReactNode } from 'react';

import type { LiveRecordState } from '@/hooks/use-live-record';
import { getLiveSourceUrl, getLiveTitle } from '@/models/live/live-record';
import type { RecordCopy } from '@/models/live/record-copy';
import { getLiveTarget } from '@/models/user/watch-item';

import { Card } from '../components/card';
import { EmptyState } from '../components/empty-state';
import { ExternalLink } from '../components/external-link';
import { Fact } from '../components/fact';
import { QueryContent } from '../components/query-content';
import { ScreenTitle, ScrollScreen } from '../components/screen';
import { TagList } from '../components/tag';
import { shortenTitle } from '../formatting';
import { WatchActions, WatchNotes } from '../watchlist/watch-controls';
import { CopyStatus } from './copy-status';
import { getLiveFacts } from './live-facts';
import { listLiveTags } from './live-row';

const OVERLINES = { device: 'US device', recall: 'US device recall', trial: 'Late-stage trial' };

export function LiveRecordContent({ query, update }: LiveRecordState): ReactNode {
  return (
    <ScrollScreen actions={query.data && <WatchActions target={getLiveTarget(query.data)} />}>
      <QueryContent query={query}>
        {(copy) =>
          copy ? (
            <LiveRecordSections copy={copy} update={update} />
          ) : (
            <EmptyState icon="search" message="No record that Twindocket covers has this number." />
          )
        }
      </QueryContent>
    </ScrollScreen>
  );
}

function LiveRecordSections({
  copy,
  update,
}: {
  copy: RecordCopy;
  update: LiveRecordState['update'];
}): ReactNode {
  const { record } = copy;
  const fullTitle = getLiveTitle(record);
  const title = shortenTitle(fullTitle);
  return (
    <>
      <ScreenTitle overline={OVERLINES[record.type]} title={title} />
      <TagList tags={listLiveTags(record)} />
      <CopyStatus copy={copy} update={update} />
      <WatchNotes target={getLiveTarget(copy)} />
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
