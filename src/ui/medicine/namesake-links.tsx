import type { ReactNode } from 'react';

import { formatDate } from '@/models/calendar-date';
import type { EuNamesake, StoredEuRecord } from '@/models/eu/eu-record';
import { wasEverAuthorised } from '@/models/eu/eu-status';

import { TextButton } from '../components/button';
import { joinDetails } from '../formatting';
import { openMedicine } from '../navigation';
import { EU_STATUS_LABELS } from '../tracking/status-labels';

export function NamesakeLinks({ record }: { record: StoredEuRecord }): ReactNode {
  return record.namesakes?.map((namesake) => (
    <TextButton
      key={namesake.key}
      role="link"
      icon="next"
      label={describeNamesake(namesake, record)}
      onPress={() => openMedicine(namesake.key, 'EU')}
    />
  ));
}

/** A later application's status is left out, since a refresh may have changed it. */
function describeNamesake(
  { key, productNumber, status, statusDate }: EuNamesake,
  record: StoredEuRecord,
): string {
  if (key > record.key) return joinDetails('Later EU application', productNumber);
  return joinDetails(
    `Earlier EU ${wasEverAuthorised(status) ? 'authorisation' : 'application'}`,
    EU_STATUS_LABELS[status],
    statusDate && formatDate(statusDate),
  );
}
