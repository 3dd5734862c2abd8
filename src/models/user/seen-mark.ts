import union from 'lodash/union';

import type { CalendarDate } from '../calendar-date';
import type { MedicineEvent } from '../events/event';

/** What the release held of a starred medicine when the user last looked at it. */
export interface SeenMark {
  medicineId: string;
  /** The day on which that release was published, so the phone's clock plays no part. */
  releaseDate: CalendarDate;
  eventIds: string[];
}

/** The unseen events of each starred medicine that has any, newest first, by medicine id. */
export type UnseenEvents = Record<string, MedicineEvent[]>;

/** The mark of two merged medicines: an event stays unseen unless either mark has it. */
export function mergeSeenMarks(first: SeenMark, second: SeenMark): SeenMark {
  const earlierMark = first.releaseDate <= second.releaseDate ? first : second;
  return { ...earlierMark, eventIds: union(first.eventIds, second.eventIds) };
}
