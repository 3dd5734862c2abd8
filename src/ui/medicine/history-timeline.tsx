import type { ReactNode } from 'react';

import { useIncrementalItems } from '@/hooks/use-incremental-items';
import type { MedicineEvent } from '@/models/events/event';
import { listHistoryEntries } from '@/models/events/history-entries';

import { Card } from '../components/card';
import { HistoryEntryView } from './history-entry';

const ENTRY_BATCH_SIZE = 4;

interface HistoryTimelineProps {
  events: MedicineEvent[];
  /** An event that has an action runs it, instead of opening its source. */
  getEventAction: (event: MedicineEvent) => (() => void) | undefined;
}

export function HistoryTimeline({ events, getEventAction }: HistoryTimelineProps): ReactNode {
  const entries = listHistoryEntries(events);
  return (
    <Card role="group" aria-label="Authorisation history" gap="xxs">
      {useIncrementalItems(entries, ENTRY_BATCH_SIZE).map((entry, index) => (
        <HistoryEntryView
          key={entry.event.id}
          entry={entry}
          isLast={index === entries.length - 1}
          onPress={getEventAction(entry.event)}
        />
      ))}
    </Card>
  );
}
