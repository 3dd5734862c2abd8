import compact from 'lodash/compact';
import round from 'lodash/round';
import upperFirst from 'lodash/upperFirst';

import { findAuthorisationGap, type AuthorisationGap } from '@/models/authorisation-gap';
import { formatDate, type CalendarDate } from '@/models/calendar-date';
import { DATA_SOURCES } from '@/models/data-source';
import type { Delisting } from '@/models/delisting';
import type { StoredEuRecord } from '@/models/eu/eu-record';
import type { MedicineEvent } from '@/models/events/event';
import type { MedicineDetail } from '@/models/medicine-detail';
import type { Region } from '@/models/region';
import type { StoredUsRecord } from '@/models/us/us-record';
import { isMarketingUnknown, US_DATASET_STATUSES } from '@/models/us/us-status';

import { formatCount } from '../formatting';
import { describeEventDate, getEventTitle } from '../tracking/event-facts';
import {
  describeRegionalStatus,
  formatApplicationNumbers,
  getEuDate,
} from '../tracking/record-facts';
import { EU_STATUS_LABELS, US_STATUS_LABELS } from '../tracking/status-labels';

const DAYS_PER_MONTH = 365.25 / 12;
const MAX_SHOWN_APPLICATIONS = 6;
const INTERCHANGEABILITY_LABELS = {
  all: 'interchangeable',
  some: 'interchangeable in some presentations',
  none: 'not listed as interchangeable',
};

/** The lines of a region's card, below its status. */
export function listRegionLines(detail: MedicineDetail, region: Region): string[] {
  const { medicine, events } = detail;
  const status = describeRegionalStatus(medicine, region);
  const gap = findAuthorisationGap(detail);
  const gapLine = gap?.laterRegion === region ? describeAuthorisationGap(gap) : null;
  const lines =
    region === 'US'
      ? medicine.us && listUsLines(medicine.us, status, gapLine)
      : medicine.eu && listEuLines(medicine.eu, status, gapLine, events);
  return lines ?? [];
}

function listUsLines(record: StoredUsRecord, status: string, gapLine: string | null): string[] {
  return compact([
    record.delisting && describeDelisting(record.delisting, US_STATUS_LABELS[record.status]),
    US_DATASET_STATUSES.includes(record.status) &&
      describeDate('Approved', record.approvalDate, status),
    gapLine,
    record.status === 'announced' &&
      !record.isNewUse &&
      describeDate('Announced', record.statusDate, status),
    record.isNewUse && describeDate('New use', record.statusDate),
    record.isNewApplication && describeDate('Latest application approved', record.statusDate),
    record.status === 'announced' && 'Not yet in FDA’s datasets',
    record.status === 'discontinued' && 'FDA lists no marketed product',
    isMarketingUnknown(record) && 'It may have been withdrawn since',
    describeBiosimilarity(record),
    formatApplicationNumbers(record.applicationNumbers, MAX_SHOWN_APPLICATIONS),
    record.status !== 'revoked' &&
      record.revokedApplicationNumbers &&
      `Licence revoked: ${formatApplicationNumbers(record.revokedApplicationNumbers)}`,
  ]);
}

function describeBiosimilarity({
  referenceProducts = [],
  interchangeability,
}: StoredUsRecord): string | null {
  if (!interchangeability) return null;
  const reference = referenceProducts.length > 0 ? ` to ${referenceProducts.join(' and ')}` : '';
  return `Biosimilar${reference}, ${INTERCHANGEABILITY_LABELS[interchangeability]}`;
}

function listEuLines(
  record: StoredEuRecord,
  status: string,
  gapLine: string | null,
  events: MedicineEvent[],
): string[] {
  const { value, caption } = getEuDate(record);
  const typeChanges = events.filter((event) => event.kind === 'typeChange');
  return compact([
    record.delisting && describeDelisting(record.delisting, EU_STATUS_LABELS[record.status]),
    record.authorisationDate
      ? describeDate('Authorised', record.authorisationDate, status)
      : describeDate(upperFirst(caption), value, status),
    gapLine,
    record.authorisationDate &&
      record.status !== 'authorised' &&
      describeDate(upperFirst(caption), value),
    ...typeChanges.map((event) => `${getEventTitle(event)}, ${describeEventDate(event)}`),
    record.productNumber,
  ]);
}

function describeDelisting(
  { sourceId, lastListedDate, isRejected }: Delisting,
  statusLabel: string,
): string {
  const source = sourceId ? `The source (${DATA_SOURCES[sourceId].title})` : 'The source';
  const finding = isRejected ? 'no longer has a readable entry for it' : 'no longer lists it';
  return `${source} ${finding}. Last readable entry: ${statusLabel}, as of ${formatDate(lastListedDate)}`;
}

/** Leaves out a `caption` that the card's `status` already says. */
function describeDate(caption: string, date: CalendarDate | null, status = ''): string {
  if (!date) return `${caption}, date unknown`;
  return status.endsWith(caption) ? formatDate(date) : `${caption} ${formatDate(date)}`;
}

function describeAuthorisationGap({ laterRegion, dayCount }: AuthorisationGap): string {
  const earlierRegion = laterRegion === 'EU' ? 'US' : 'EU';
  return dayCount === 0
    ? `Same day as the ${earlierRegion}`
    : `${formatDuration(dayCount)} after the ${earlierRegion}`;
}

function formatDuration(dayCount: number): string {
  if (dayCount < 2 * DAYS_PER_MONTH) return formatCount(dayCount, 'day');
  const monthCount = Math.round(dayCount / DAYS_PER_MONTH);
  return monthCount < 24 ? `${monthCount} months` : `${round(monthCount / 12, 1)} years`;
}
