import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIncrementalItems } from '@/hooks/use-incremental-items';
import { DATA_SOURCES } from '@/models/data-source';
import type { MedicineEvent } from '@/models/events/event';
import type { MedicineDetail } from '@/models/medicine-detail';

import { AppText, Caption } from '../components/app-text';
import { Disclosure } from '../components/disclosure';
import { Touchable } from '../components/touchable';
import { formatCount, joinDetails } from '../formatting';
import { Icon } from '../icons';
import { openWebPage } from '../navigation';
import { createStyleHook, useColors } from '../theme';
import { radii, sizes, spacing, tones } from '../tokens';
import { describeEventDate, getEventTitle, getEventTone } from '../tracking/event-facts';
import { formatApplicationNumbers } from '../tracking/record-facts';
import { NamesakeLinks } from './namesake-links';

const ENTRY_BATCH_SIZE = 12;

export function HistoryTimeline({ detail }: { detail: MedicineDetail }): ReactNode {
  const entries = [...detail.events].reverse();
  return (
    <>
      {entries.length > 0 && (
        <Disclosure
          title={joinDetails(
            'Authorisation history',
            formatCount(entries.length, 'entry', 'entries'),
          )}
        >
          <TimelineEntries entries={entries} />
        </Disclosure>
      )}
      {detail.medicine.eu && <NamesakeLinks record={detail.medicine.eu} />}
    </>
  );
}

function TimelineEntries({ entries }: { entries: MedicineEvent[] }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View>
      {useIncrementalItems(entries, ENTRY_BATCH_SIZE).map((event, index) => (
        <Touchable
          key={event.id}
          role="link"
          onPress={() => openWebPage(event.sourceUrl)}
          style={styles.entry}
        >
          <View style={styles.rail}>
            <View
              style={[
                styles.dot,
                { backgroundColor: colors[tones[getEventTone(event)].foreground] },
              ]}
            />
            {index < entries.length - 1 && <View style={styles.line} />}
          </View>
          <View style={styles.text}>
            <AppText variant="control">{joinDetails(event.region, getEventTitle(event))}</AppText>
            <Caption>
              {joinDetails(
                describeEventDate(event),
                event.applicationNumber && formatApplicationNumbers([event.applicationNumber]),
                DATA_SOURCES[event.sourceId].title,
              )}
            </Caption>
            {event.detail ? <Caption>{event.detail}</Caption> : null}
          </View>
          <Icon name="externalLink" color="brand" size={sizes.smallIcon} />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  entry: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.xs },
  dot: { width: sizes.timelineDot, height: sizes.timelineDot, borderRadius: radii.pill },
  line: { flex: 1, width: sizes.border, backgroundColor: colors.border },
  text: { flex: 1, paddingBottom: spacing.md },
}));
