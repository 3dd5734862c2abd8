import { formatDate } from '@/models/calendar-date';
import type { MedicineEvent, RecordEvent } from '@/models/events/event';
import { EVENT_KINDS } from '@/models/events/event-kinds';

import type { Tone } from '../tokens';
import { AUTHORISATION_TYPE_LABELS } from './status-labels';

export function getEventTitle({ kind, fromType, toType, isAccelerated }: RecordEvent): string {
  if (isAccelerated) return `${EVENT_KINDS[kind].title} (accelerated)`;
  return fromType && toType
    ? `${AUTHORISATION_TYPE_LABELS[fromType]} → ${AUTHORISATION_TYPE_LABELS[toType].toLowerCase()}`
    : EVENT_KINDS[kind].title;
}

export function getEventTone({ kind, region }: Pick<MedicineEvent, 'kind' | 'region'>): Tone {
  const { tone } = EVENT_KINDS[kind];
  return tone === 'region' ? region : tone;
}

export function describeEventDate({ date, earliestDate }: RecordEvent): string {
  if (date === null) return 'date unknown';
  return earliestDate
    ? `listed between ${formatDate(earliestDate)} and ${formatDate(date)}`
    : formatDate(date);
}
