import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useMedicineBatch, type WatchedMedicine } from '@/hooks/use-watched-medicines';
import { formatDate, type CalendarDate } from '@/models/calendar-date';
import type { MedicineEvent } from '@/models/events/event';
import { isLabelEvent } from '@/models/events/label-event-kinds';
import { getPrimaryRecord, listOtherBrands } from '@/models/medicine';
import { isDecisionPending, type UpcomingDate } from '@/models/upcoming-dates';

import { Caption } from '../components/app-text';
import { joinDetails } from '../formatting';
import { getMedicineRowText } from '../medicine/medicine-row';
import { openEvent } from '../navigation';
import { createStyleHook } from '../theme';
import { radii, spacing, tones } from '../tokens';
import { describeEventDate, getEventTitle } from '../tracking/event-facts';
import { ProductDetail } from '../tracking/product-detail';
import { WatchItemRow } from './watch-item-row';

const MAX_EVENT_COUNT = 3;

interface WatchedMedicineRowProps {
  watched: WatchedMedicine;
  /** The medicine's own, earliest first. */
  upcomingDates: UpcomingDate[];
  today: CalendarDate;
  onDelete: () => void;
}

export function WatchedMedicineRow({
  watched: { item, unseenEvents, batchIds },
  upcomingDates,
  today,
  onDelete,
}: WatchedMedicineRowProps): ReactNode {
  const medicine = useMedicineBatch(batchIds)[item.targetId];
  const region = item.region ?? undefined;
  const nextDate =
    upcomingDates.find(({ date }) => !isDecisionPending(date, today)) ?? upcomingDates.at(-1);
  const labelEvent = unseenEvents.find(isLabelEvent);
  return (
    <WatchItemRow
      item={item}
      onOpen={labelEvent && (() => openEvent(labelEvent))}
      onDelete={onDelete}
      {...(medicine && {
        ...getMedicineRowText(medicine, region),
        subtitle: joinDetails(...listOtherBrands(medicine, item.name)),
      })}
    >
      {medicine && <ProductDetail record={getPrimaryRecord(medicine, region)} />}
      {nextDate && <Caption color="text">{describeNextDate(nextDate, today)}</Caption>}
      {unseenEvents.length > 0 && <UnseenEventList events={unseenEvents} />}
    </WatchItemRow>
  );
}

function UnseenEventList({ events }: { events: MedicineEvent[] }): ReactNode {
  const hiddenCount = events.length - MAX_EVENT_COUNT;
  return (
    <View style={useStyles().events}>
      {events.slice(0, MAX_EVENT_COUNT).map((event) => (
        <Caption key={event.id} color="notice">
          <Caption variant="strongCaption" color="notice">
            {getEventTitle(event)}
          </Caption>
          {` · ${joinDetails(event.use, event.region, describeEventDate(event))}`}
        </Caption>
      ))}
      {hiddenCount > 0 && (
        <Caption color="notice">{`and ${hiddenCount} more in its history`}</Caption>
      )}
    </View>
  );
}

function describeNextDate(
  { region, date, actionDate, variation }: UpcomingDate,
  today: CalendarDate,
): string {
  return joinDetails(
    region === 'US'
      ? `US action date ${formatDate(date)}, company-reported`
      : `EC decision estimated ${formatDate(date)}`,
    isDecisionPending(date, today) && 'pending',
    actionDate?.kind === 'newUse' ? actionDate.use : variation?.use,
  );
}

const useStyles = createStyleHook((colors) => ({
  events: {
    gap: spacing.xxs,
    marginVertical: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.sm,
    backgroundColor: colors[tones.notice.background],
  },
}));
