import minBy from 'lodash/minBy';

import type { MedicineEvent } from './event';
import { EVENT_KINDS } from './event-kinds';
import { countGapDays } from './event-matching';

/** The topics of the decisions that a regulator announces. */
const DECISION_TOPICS = [EVENT_KINDS.announced.topic, EVENT_KINDS.newUseAnnounced.topic];

export interface HistoryEntry {
  event: MedicineEvent;
  /** Other sources' reports of `event`. */
  duplicates: MedicineEvent[];
}

/** Newest first, from `events` that are oldest first. A duplicate joins the decision nearest to it. */
export function listHistoryEntries(events: MedicineEvent[]): HistoryEntry[] {
  const entries = events
    .filter(({ isDuplicate }) => !isDuplicate)
    .map((event): HistoryEntry => ({ event, duplicates: [] }));
  const decisions = entries.filter(({ event }) =>
    DECISION_TOPICS.includes(EVENT_KINDS[event.kind].topic),
  );
  for (const duplicate of events.filter(({ isDuplicate }) => isDuplicate)) {
    const candidates = decisions.filter(({ event }) => event.region === duplicate.region);
    const nearest = minBy(candidates, ({ event }) => countGapDays(event, duplicate) ?? Infinity);
    nearest?.duplicates.push(duplicate);
  }
  return entries.reverse();
}
