import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useToday } from '@/hooks/use-today';
import { formatDate, type CalendarDate } from '@/models/calendar-date';
import { getLiveTitle, type LiveRecord } from '@/models/live/live-record';
import type { RecordCopy } from '@/models/live/record-copy';

import { Caption } from '../components/app-text';
import { ListRow } from '../components/list-row';
import { Row } from '../components/stacks';
import { Tag } from '../components/tag';
import { formatShortDate, joinDetails, shortenTitle } from '../formatting';
import { openLiveRecord } from '../navigation';
import { useIsLargeText } from '../theme';
import { describeCopyDate, listLiveTags } from './live-facts';

interface LiveRowProps {
  copy: RecordCopy;
  /** True for a recalled product whose class, date, firm and reason the row above has given. */
  isNameOnly: boolean;
  showsCopyDate: boolean;
}

/** Names are long here, so the title has the row's whole width and the tags stand below it. */
export function LiveRow({ copy, isNameOnly, showsCopyDate }: LiveRowProps): ReactNode {
  const { record } = copy;
  return (
    <ListRow
      title={shortenTitle(getLiveTitle(record))}
      subtitle=""
      onPress={() => openLiveRecord(record)}
    >
      {!isNameOnly && <RecordDetails record={record} />}
      {showsCopyDate && <Caption>{describeCopyDate(copy)}</Caption>}
    </ListRow>
  );
}

function RecordDetails({ record }: { record: LiveRecord }): ReactNode {
  const isLargeText = useIsLargeText();
  const today = useToday();
  const isRecall = record.type === 'recall';
  const lineCount = isLargeText ? undefined : 1;
  return (
    <>
      <Row gap="xs" wrap={isLargeText || !isRecall}>
        {listLiveTags(record).map((tag) => (
          <View key={tag.label} style={styles.tag}>
            <Tag {...tag} />
          </View>
        ))}
        <Caption numberOfLines={lineCount}>
          {joinDetails(describeDate(record), isRecall && record.firm)}
        </Caption>
      </Row>
      <Caption numberOfLines={lineCount}>{describeRecord(record, today)}</Caption>
    </>
  );
}

/** None for a trial, because a date beside its status would read as the date of that status. */
function describeDate(record: LiveRecord): string | null {
  if (record.type === 'trial') return null;
  return formatDate(record.type === 'device' ? record.decisionDate : record.reportDate);
}

/** The company comes last, because the end of the line may be shortened. */
function describeRecord(record: LiveRecord, today: CalendarDate): string {
  if (record.type === 'recall') return record.reason ?? 'Reason not stated';
  if (record.type === 'device') return joinDetails(record.id, record.applicant);
  return joinDetails(
    record.id,
    record.lastUpdateDate && `updated ${formatShortDate(record.lastUpdateDate, today)}`,
    record.sponsor,
  );
}

// The text beside a tag is shortened, never the tag.
const styles = StyleSheet.create({ tag: { flexShrink: 0, maxWidth: '100%' } });
