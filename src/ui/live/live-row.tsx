import type { ReactNode } from 'react';

import { formatDate } from '@/models/calendar-date';
import { getLiveNumber, getLiveTitle, type LiveRecord } from '@/models/live/live-record';
import type { RecordCopy } from '@/models/live/record-copy';

import { Caption } from '../components/app-text';
import { ListRow, type RowDate } from '../components/list-row';
import { joinDetails, shortenTitle } from '../formatting';
import { openLiveRecord } from '../navigation';
import { useIsLargeText } from '../theme';
import { describeCopyDate, listLiveTags } from './live-facts';

interface LiveRowProps {
  copy: RecordCopy;
  /** The reason for a recall. */
  reason: string | null;
  showsCopyDate: boolean;
}

export function LiveRow({ copy, reason, showsCopyDate }: LiveRowProps): ReactNode {
  const { record } = copy;
  const detailLineCount = useIsLargeText() ? undefined : 1;
  return (
    <ListRow
      title={shortenTitle(getLiveTitle(record))}
      tags={listLiveTags(record)}
      date={getRowDate(record)}
      subtitle={reason ?? ''}
      onPress={() => openLiveRecord(record)}
    >
      <Caption numberOfLines={detailLineCount}>{describeRecord(record)}</Caption>
      {showsCopyDate && <Caption>{describeCopyDate(copy)}</Caption>}
    </ListRow>
  );
}

/** A trial has none, because a date beside its status would read as the date of that status. */
function getRowDate(record: LiveRecord): RowDate | undefined {
  if (record.type === 'trial') return undefined;
  return { value: record.type === 'device' ? record.decisionDate : record.reportDate };
}

function describeRecord(record: LiveRecord): string {
  if (record.type === 'device') return joinDetails(record.id, record.applicant);
  if (record.type === 'recall')
    return joinDetails(getLiveNumber(record) ?? 'No recall number', record.firm);
  return joinDetails(
    record.id,
    record.lastUpdateDate && `updated ${formatDate(record.lastUpdateDate)}`,
    record.sponsor,
  );
}
