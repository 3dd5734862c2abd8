import { addDays, getUtcDate } from '@/models/calendar-date';
import type { SourceId } from '@/models/data-source';
import type { RecordEvent } from '@/models/events/event';
import { isLabelEvent } from '@/models/events/label-event-kinds';
import { getSourceReport } from '@/models/release';

import { getReaderVersion } from '../../archive/archived-source';
import type { PreviousRelease } from '../../build-input';
import { SOURCES } from '../../sources';

/** Increment it when the rules make further events of the same rows. */
const EVENT_RULES_VERSION = 2;

/** What turns each source's documents into events, by source id. The history stores it. */
export const READER_VERSIONS: Record<string, string> = Object.fromEntries(
  SOURCES.map((source) => [source.id, `${EVENT_RULES_VERSION}.${getReaderVersion(source)}`]),
);

const DEFAULT_MAX_DELAY_DAYS = 365;
/** Pages and labels are read over many runs, so a first read yields events of any age. */
const MAX_DELAY_DAYS: Partial<Record<SourceId, number>> = {
  'union-register-pages': 60,
  'eu-labels': 60,
};

/** Whether an event that `previousRelease` lacks is old history, as opposed to news or a late report. */
export function isBackfill(event: RecordEvent, previousRelease: PreviousRelease | null): boolean {
  if (!previousRelease) return true;
  // Neither a new reader nor a first download makes a label change.
  if (isLabelEvent(event)) return false;
  const { date, sourceId } = event;
  const { metadata, readerVersions } = previousRelease;
  if (date !== null && date >= getUtcDate(new Date(metadata.publishedAt))) return false;

  const { dataDate } = getSourceReport(metadata, sourceId);
  if (dataDate === null) return true;
  if (readerVersions?.[sourceId] !== READER_VERSIONS[sourceId]) {
    return date === null || date <= dataDate;
  }
  const maxDelayDays = MAX_DELAY_DAYS[sourceId] ?? DEFAULT_MAX_DELAY_DAYS;
  return date !== null && date < addDays(dataDate, -maxDelayDays);
}
