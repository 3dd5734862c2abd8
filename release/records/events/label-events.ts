import uniqBy from 'lodash/uniqBy';

import type { RecordEvent } from '@/models/events/event';
import { isLabelEvent, LABEL_EVENT_KINDS } from '@/models/events/label-event-kinds';

import type { RecordLabel } from '../../labels/record-label';

/**
 * `record` with one event for each section and day on which `label` changed. Those of
 * `previousEvents` stay, although a label lists its changes for only a year.
 */
export function addLabelEvents<RegionalRecord extends { events: RecordEvent[] }>(
  record: RegionalRecord,
  label: RecordLabel | undefined,
  previousEvents: RecordEvent[],
): RegionalRecord {
  const currentEvents = (label?.changes ?? []).map(({ section, date, sourceUrl }): RecordEvent => ({
    kind: LABEL_EVENT_KINDS[section],
    date,
    detail: null,
    sourceId: label?.region === 'US' ? 'us-labels' : 'eu-labels',
    sourceUrl,
  }));
  const events = [
    ...record.events.filter((event) => !isLabelEvent(event)),
    ...uniqBy(
      [...previousEvents.filter(isLabelEvent), ...currentEvents],
      ({ kind, date }) => `${kind} ${date}`,
    ),
  ];
  return { ...record, events };
}
