import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DATA_SOURCES } from '@/models/data-source';
import type { MedicineEvent } from '@/models/events/event';
import type { HistoryEntry } from '@/models/events/history-entries';

import { AppText, Caption } from '../components/app-text';
import { Column } from '../components/stacks';
import { Touchable } from '../components/touchable';
import { joinDetails } from '../formatting';
import { Icon } from '../icons';
import { openWebPage } from '../navigation';
import { createStyleHook, useColors } from '../theme';
import { radii, sizes, spacing, tones } from '../tokens';
import { describeEventDate, getEventTitle, getEventTone } from '../tracking/event-facts';
import { formatApplicationNumbers } from '../tracking/record-facts';
import { RecommendedWording } from './recommended-wording';

interface HistoryEntryViewProps {
  entry: HistoryEntry;
  isLast: boolean;
  /** Replaces the link to the event's source. */
  onPress: (() => void) | undefined;
}

export function HistoryEntryView({
  entry: { event, duplicates },
  isLast,
  onPress,
}: HistoryEntryViewProps): ReactNode {
  const styles = useStyles();
  const dotColor = useColors()[tones[getEventTone(event)].foreground];
  return (
    <View style={styles.row}>
      <View style={styles.rail}>
        <View style={[styles.dot, { backgroundColor: dotColor }]} />
        {!isLast && <View style={styles.line} />}
      </View>
      <Column fill gap="xs" style={styles.content}>
        <EventLink event={event} onPress={onPress}>
          <AppText variant="control">{joinDetails(event.region, getEventTitle(event))}</AppText>
          {event.use ? <Caption color="text">{event.use}</Caption> : null}
        </EventLink>
        {duplicates.map((duplicate) => (
          <EventLink key={duplicate.id} event={duplicate} />
        ))}
        <RecommendedWording event={event} />
      </Column>
    </View>
  );
}

interface EventLinkProps {
  event: MedicineEvent;
  onPress?: () => void;
  children?: ReactNode;
}

function EventLink({ event, onPress, children }: EventLinkProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={onPress ? 'button' : 'link'}
      onPress={onPress ?? (() => openWebPage(event.sourceUrl))}
      style={styles.row}
    >
      <View style={styles.text}>
        {children}
        <Caption>
          {joinDetails(
            describeEventDate(event),
            event.applicationNumber && formatApplicationNumbers([event.applicationNumber]),
            DATA_SOURCES[event.sourceId].title,
          )}
        </Caption>
        {event.detail ? <Caption>{event.detail}</Caption> : null}
      </View>
      <Icon name={onPress ? 'next' : 'externalLink'} color="brand" size="small" />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.xs },
  dot: { width: sizes.timelineDot, height: sizes.timelineDot, borderRadius: radii.pill },
  line: { flex: 1, width: sizes.border, backgroundColor: colors.border },
  content: { paddingBottom: spacing.md },
  text: { flex: 1 },
}));
