import type { ReactNode } from 'react';

import { useIsOffline } from '@/hooks/use-connection';
import type { LiveRecordState } from '@/hooks/use-live-record';
import { getProviderName } from '@/models/live/live-query';
import { getLiveList } from '@/models/live/live-record';
import type { RecordCopy } from '@/models/live/record-copy';
import { describeFailure } from '@/services/failure-description';

import { Caption } from '../components/app-text';
import { Banner } from '../components/banner';
import { TextButton } from '../components/button';
import { Column, Row } from '../components/stacks';
import { formatTimestamp, joinDetails } from '../formatting';
import { describeCopyDate } from './live-facts';

interface CopyStatusProps {
  copy: RecordCopy;
  update: LiveRecordState['update'];
}

/** The date of the copy on screen, and the button that asks its provider for a newer one. */
export function CopyStatus({ copy, update }: CopyStatusProps): ReactNode {
  const isOffline = useIsOffline();
  const providerName = getProviderName(getLiveList(copy.record));
  return (
    <>
      <Row>
        <Column fill gap="xxs">
          <Caption>{joinDetails(describeCopyDate(copy), providerName)}</Caption>
          {copy.retrievedAt !== null && (
            <Caption>{`Retrieved ${formatTimestamp(copy.retrievedAt)}`}</Caption>
          )}
        </Column>
        {update.isPending && <Caption role="status">Updating…</Caption>}
        {!update.isPending && !isOffline && (
          <TextButton label="Update" onPress={() => update.mutate()} />
        )}
      </Row>
      {isOffline && (
        <Banner icon="offline" message="Offline — showing the copy stored on this phone" />
      )}
      {update.isError && !isOffline && (
        <Banner tone="danger" message={`Not updated. ${describeFailure(update.error)}`} />
      )}
      {update.data === null && (
        <Banner
          message={`${providerName} no longer returns this record, so this copy may be out of date. Check its page, linked below.`}
        />
      )}
    </>
  );
}
