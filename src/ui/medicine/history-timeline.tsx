import type { ReactNode } from 'react';

import { useIncrementalItems } from '@/hooks/use-incremental-items';
import type { MedicineEvent } from '@/models/events/event';
import { listHistoryEntries, type HistoryEntry } from '@/models/events/history-entries';
import type { MedicineDetail } from '@/models/medicine-detail';

import { Disclosure } from '../components/disclosure';
import { Column } from '../components/stacks';
import { formatCount, joinDetails } from '../formatting';
import { HistoryEntryView } from './history-entry';
import { NamesakeLinks } from './namesake-links';

const ENTRY_BATCH_SIZE = 12;

interface TimelineProps {
  /** An event that has an action runs it, instead of opening its source. */
  getEventAction?: (event: MedicineEvent) => (() => void) | undefined;
}

export function HistoryTimeline({
  detail,
  getEventAction,
}: TimelineProps & { detail: MedicineDetail }): ReactNode {
  const entries = listHistoryEntries(detail.events);
  return (
    <>
      {entries.length > 0 && (
        <Disclosure
          title={joinDetails(
            'Authorisation history',
            formatCount(entries.length, 'entry', 'entries'),
          )}
        >
          <TimelineEntries entries={entries} getEventAction={getEventAction} />
        </Disclosure>
      )}
      {detail.medicine.eu && <NamesakeLinks record={detail.medicine.eu} />}
    </>
  );
}

function TimelineEntries({
  entries,
  getEventAction,
}: TimelineProps & { entries: HistoryEntry[] }): ReactNode {
  return (
    <Column gap="xxs">
      {useIncrementalItems(entries, ENTRY_BATCH_SIZE).map((entry, index) => (
        <HistoryEntryView
          key={entry.event.id}
          entry={entry}
          isLast={index === entries.length - 1}
          onPress={getEventAction?.(entry.event)}
        />
      ))}
    </Column>
  );
}
