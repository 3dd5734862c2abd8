import { router } from 'expo-router';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';
import type { ReactNode } from 'react';

import { useMedicineBatch, useWatchedMedicines } from '@/hooks/use-watched-medicines';
import { getListedRecord } from '@/models/medicine';

import { getEventKey, HeadlineRow } from '../brief/entry-rows';
import { LinkRow } from '../brief/link-row';
import { RowCard } from '../components/row-card';
import { Section } from '../components/section';
import { Tag } from '../components/tag';
import { formatCount, formatNumber } from '../formatting';

const MAX_ROW_COUNT = 2;

/** Home's count of unseen events, with the newest one of the first medicines. */
export function WatchlistChanges(): ReactNode {
  const { items = [] } = useWatchedMedicines();
  const medicinesById = useMedicineBatch(items[0]?.batchIds);
  const changedMedicines = uniqBy(
    items.filter(({ unseenEvents }) => unseenEvents.length > 0),
    ({ item }) => item.targetId,
  );
  const eventCount = sumBy(changedMedicines, ({ unseenEvents }) => unseenEvents.length);
  if (eventCount === 0) return null;

  const newestEvents = changedMedicines
    .slice(0, MAX_ROW_COUNT)
    .flatMap(({ item, unseenEvents: [event] }) => {
      const medicine = medicinesById[item.targetId];
      const listed = event && medicine && getListedRecord(medicine, event.region);
      return listed ? { ...listed, event } : [];
    });
  return (
    <Section
      title="Changed on your watchlist"
      accessory={<Tag label={`${formatNumber(eventCount)} new`} tone="notice" />}
    >
      <RowCard>
        {newestEvents.map((listed) => (
          <HeadlineRow key={getEventKey(listed)} listed={listed} />
        ))}
        {eventCount > newestEvents.length && (
          <LinkRow
            label={`See ${formatCount(eventCount, 'change')}`}
            icon="next"
            onPress={() => router.navigate('/watchlist')}
          />
        )}
      </RowCard>
    </Section>
  );
}
