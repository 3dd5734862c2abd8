import type { ReactNode } from 'react';

import type { LiveRecordState } from '@/hooks/use-live-record';
import { getLiveSourceUrl, getLiveTitle } from '@/models/live/live-record';
import type { RecordCopy } from '@/models/live/record-copy';
import { getLiveTarget } from '@/models/user/watch-item';

import { AppText, Caption } from '../components/app-text';
import { Card } from '../components/card';
import { EmptyState } from '../components/empty-state';
import { ExternalLink } from '../components/external-link';
import { Fact } from '../components/fact';
import { QueryContent } from '../components/query-content';
import { ScrollScreen } from '../components/screen';
import { Row } from '../components/stacks';
import { TagList } from '../components/tag';
import { Touchable } from '../components/touchable';
import { shortenTitle } from '../formatting';
import { Icon } from '../icons';
import { WatchActions, WatchNotes } from '../watchlist/watch-controls';
import { CopyStatus } from './copy-status';
import { getLiveFacts, listLiveTags, type SearchLink } from './live-facts';
import { openLiveSearch } from './open-search';

const TITLES = { device: 'US device', recall: 'Device recall', trial: 'Trial' };

export function LiveRecordContent({ type, query, update }: LiveRecordState): ReactNode {
  return (
    <ScrollScreen
      title={TITLES[type]}
      actions={query.data && <WatchActions target={getLiveTarget(query.data)} />}
    >
      <QueryContent query={query}>
        {(copy) =>
          copy ? (
            <LiveRecordSections copy={copy} update={update} />
          ) : (
            <EmptyState
              icon="search"
              message="No record that Twindocket covers has this number. Check it, or search by name."
            />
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
      <AppText selectable variant="title">
        {title}
      </AppText>
      <TagList tags={listLiveTags(record)} />
      <CopyStatus copy={copy} update={update} />
      <WatchNotes target={getLiveTarget(copy)} />
      <Card>
        {Object.entries(getLiveFacts(record)).map(([name, value]) =>
          value === null || typeof value === 'string' ? (
            <Fact key={name} name={name} value={value} />
          ) : (
            <SearchFact key={name} name={name} {...value} />
          ),
        )}
        {title !== fullTitle && <Fact name="Full name" value={fullTitle} />}
        <ExternalLink
          label={record.type === 'trial' ? 'Open on ClinicalTrials.gov' : 'Open FDA’s page'}
          url={getLiveSourceUrl(record)}
        />
      </Card>
    </>
  );
}

function SearchFact({ name, label, query }: SearchLink & { name: string }): ReactNode {
  return (
    <Touchable accessibilityHint="Searches for it" onPress={() => openLiveSearch(query)}>
      <Caption>{name}</Caption>
      <Row gap="xs">
        <AppText color="brand">{label}</AppText>
        <Icon name="search" color="brand" size="small" />
      </Row>
    </Touchable>
  );
}
