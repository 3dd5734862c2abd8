import sortBy from 'lodash/sortBy';
import type { ReactNode } from 'react';

import type { ListState } from '@/hooks/list-state';
import { MAIN_SOURCE_IDS, SUPPORTING_SOURCE_IDS } from '@/models/data-source';
import type { ListedRecord } from '@/models/medicine';

import { ReleaseListScreen } from '../release/release-list-screen';
import { getRecordKey, RecordRow } from './record-row';

export function ThisWeekContent({ list }: { list: ListState<ListedRecord> }): ReactNode {
  return (
    <ReleaseListScreen
      title="This week"
      coverage="First authorisations of the last seven days."
      sourceIds={Object.values(MAIN_SOURCE_IDS)}
      supportingSourceIds={Object.values(SUPPORTING_SOURCE_IDS).flat()}
      list={{ ...list, items: list.items && sortBy(list.items, ({ region }) => region === 'EU') }}
      getKey={getRecordKey}
      getSectionTitle={({ region }) => `In the ${region}`}
      renderItem={(listed) => <RecordRow listed={listed} />}
      emptyState={{
        icon: 'upcoming',
        message:
          'No authorisation from the last seven days is listed. Pull down to check for new data.',
      }}
    />
  );
}
