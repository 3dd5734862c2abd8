import { memo, type ReactNode } from 'react';

import { useToday } from '@/hooks/use-today';
import type { BriefEntry, ListedEvent } from '@/models/brief/brief-entry';
import { shortenCompanyName } from '@/models/company-name';

import { ListRow } from '../components/list-row';
import { joinDetails } from '../formatting';
import { openEvent } from '../navigation';
import { describeEventDate, getEventTitle } from '../tracking/event-facts';
import { ProductDetail } from '../tracking/product-detail';
import {
  describeEntryUse,
  findEventUse,
  getDetailSuffix,
  getEventRowDate,
  listEntryTags,
} from './entry-facts';

/** For the brief, where a section's heading says what happened. */
export const EntryRow = memo(function EntryRow({ entry }: { entry: BriefEntry }): ReactNode {
  const today = useToday();
  return (
    <ListRow
      title={entry.record.name}
      tags={listEntryTags(entry)}
      date={getEventRowDate(entry.event)}
      // The week's heading gives the year.
      referenceDate={entry.event.date ?? today}
      use={describeEntryUse(entry)}
      subtitle={entry.event.earliestDate ? describeEventDate(entry.event) : ''}
      onPress={() => openEvent(entry.event)}
    >
      <ProductDetail record={entry.record} suffix={getDetailSuffix(entry, today)} />
    </ListRow>
  );
});

/** For Home, where the row itself says what happened. */
export function HeadlineRow({ listed }: { listed: ListedEvent }): ReactNode {
  const { event, region, record } = listed;
  const today = useToday();
  return (
    <ListRow
      title={record.name}
      tags={[{ label: region, tone: region }]}
      date={getEventRowDate(event)}
      referenceDate={today}
      subtitle={joinDetails(
        getEventTitle(event),
        findEventUse(listed),
        record.company && shortenCompanyName(record.company),
      )}
      onPress={() => openEvent(event)}
    />
  );
}

export function getEventKey({ event }: ListedEvent): string {
  return `${event.medicineId} ${event.id}`;
}
