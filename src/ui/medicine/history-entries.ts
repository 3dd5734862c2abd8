import sortBy from 'lodash/sortBy';

import { formatDate } from '@/models/calendar-date';
import type { EuEvent } from '@/models/eu/eu-record';
import type { Medicine } from '@/models/medicine';
import type { Region } from '@/models/region';
import type { UsEvent } from '@/models/us/us-record';

import { AUTHORISATION_TYPE_LABELS, EU_STATUS_LABELS } from '../tracking/status-labels';

export interface HistoryEntry {
  region: Region;
  title: string;
  event: EuEvent | UsEvent;
}

const US_EVENT_TITLES: Record<UsEvent['kind'], string> = {
  announced: 'Approval announced',
  approved: 'Approved',
  newUseAnnounced: 'New use announced',
  efficacySupplement: 'Efficacy supplement approved',
  completeResponse: 'Complete response letter',
  applicationWithdrawn: 'Application withdrawn',
};

/** Both regions' events, newest first. */
export function listHistoryEntries({ us, eu }: Medicine): HistoryEntry[] {
  const usEntries = (us?.events ?? []).map((event): HistoryEntry => ({
    region: 'US',
    title: US_EVENT_TITLES[event.kind],
    event,
  }));
  const euEntries = (eu?.events ?? []).map((event): HistoryEntry => ({
    region: 'EU',
    title: getEuEventTitle(event),
    event,
  }));
  return sortBy([...usEntries, ...euEntries], ({ event }) => event.date ?? '').reverse();
}

export function describeTypeChange({
  fromType,
  toType,
}: Extract<EuEvent, { kind: 'typeChange' }>): string {
  return `${AUTHORISATION_TYPE_LABELS[fromType]} → ${AUTHORISATION_TYPE_LABELS[toType].toLowerCase()}`;
}

export function describeEventDate(event: EuEvent | UsEvent): string {
  if (event.date === null) return 'date unknown';
  if (event.kind === 'typeChange' && event.earliestDate) {
    return `listed between ${formatDate(event.earliestDate)} and ${formatDate(event.date)}`;
  }
  return formatDate(event.date);
}

function getEuEventTitle(event: EuEvent): string {
  if (event.kind === 'typeChange') return describeTypeChange(event);
  return event.kind === 'firstSeenInRegister'
    ? 'First seen in the Union Register'
    : EU_STATUS_LABELS[event.kind];
}
