import { addDays, getLocalDate, type CalendarDate } from '../calendar-date';
import type { SavedFilter } from './saved-filter';
import { hasSameTarget, type WatchItem, type WatchTarget } from './watch-item';

export const RETENTION_DAYS = 30;

/** A `note` is the item as it was before an edit emptied or overwrote its note. */
export type RemovedContent =
  | { kind: 'watchItem' | 'note'; content: WatchItem }
  | { kind: 'savedFilter'; content: SavedFilter };

export type RemovedEntry = RemovedContent & { id: number; removedAt: string };

/** The entries that starring `target` again restores. */
export function findRemovedItems(
  entries: RemovedEntry[],
  target: WatchTarget,
): Extract<RemovedEntry, { content: WatchItem }>[] {
  return entries.flatMap((entry) =>
    entry.kind === 'watchItem' && hasSameTarget(entry.content, target) ? entry : [],
  );
}

/** The day on which `entry` is erased. */
export function getExpiryDate(entry: RemovedEntry): CalendarDate {
  return addDays(getLocalDate(new Date(entry.removedAt)), RETENTION_DAYS);
}
