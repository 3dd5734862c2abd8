import compact from 'lodash/compact';

import type { BriefEntry, ListedEvent } from '@/models/brief/brief-entry';
import type { CalendarDate } from '@/models/calendar-date';
import { isCompanyReported } from '@/models/data-source';
import type { MedicineEvent } from '@/models/events/event';
import { APPROVAL_TOPIC, EVENT_KINDS, type EventKind } from '@/models/events/event-kinds';
import { describeUses } from '@/models/use-summary';

import type { RowDate } from '../components/list-row';
import type { TagProps } from '../components/tag';
import { formatShortDate } from '../formatting';
import { getEventTitle, getEventTone } from '../tracking/event-facts';
import { formatApplicationNumbers } from '../tracking/record-facts';

/** Replaces a kind's title in its own section. Null where the section's heading says it all. */
const SECTION_TAG_LABELS: Partial<Record<EventKind, string | null>> = {
  approved: null,
  authorised: null,
  firstSeenInRegister: null,
  announced: 'Announced',
  efficacySupplement: null,
  newUseApproved: null,
  newUseAuthorised: null,
  newUseAnnounced: 'Announced',
  variationAuthorised: 'Changed indication',
  positiveOpinion: null,
  newUseRecommended: 'New use',
  variationRecommended: 'Change',
  opinion: 'Outcome not stated',
  uncertainOpinion: 'Date or subject uncertain',
  variationOpinion: 'Change, outcome not stated',
};

/** An event about one use never borrows the medicine's uses, which would be a guess. */
export function findEventUse({ event, record }: ListedEvent): string | null {
  return event.use ?? (mayConcernOneUse(event) ? null : describeUses(record.useSummary));
}

export function describeEntryUse(entry: BriefEntry): string | null {
  const { event } = entry;
  if (event.use || !mayConcernOneUse(event)) return findEventUse(entry);
  return event.kind === 'efficacySupplement' ? getEventTitle(event) : 'Use not stated here';
}

function mayConcernOneUse({ kind, sourceId }: MedicineEvent): boolean {
  if (kind === 'uncertainOpinion') return true;
  return EVENT_KINDS[kind].topic.startsWith('use') || isCompanyReported(sourceId);
}

/** The caption keeps a sighting from reading as the day of the decision. */
export function getEventRowDate({ kind, date, earliestDate }: MedicineEvent): RowDate {
  const isSighting = Boolean(earliestDate) || kind === 'firstSeenInRegister';
  return { value: date, caption: isSighting ? 'first seen' : undefined };
}

export function getDetailSuffix(
  { event, region, record }: BriefEntry,
  today: CalendarDate,
): string {
  const estimatedDate =
    region === 'EU' && event.kind === 'positiveOpinion'
      ? record.estimatedDecisionDate
      : event.estimatedDecisionDate;
  if (estimatedDate) return `decision estimated ${formatShortDate(estimatedDate, today)}`;
  return event.applicationNumber ? formatApplicationNumbers([event.applicationNumber]) : '';
}

export function listEntryTags(entry: BriefEntry): TagProps[] {
  const { event, region } = entry;
  return compact<TagProps>([
    { label: region, tone: region },
    getKindTag(entry),
    isCompanyReported(event.sourceId) && { label: 'Company-reported' },
    event.isAccelerated && { label: 'Accelerated' },
    ...listProductLabels(entry).map((label) => ({ label })),
  ]);
}

function getKindTag({ event, section }: BriefEntry): TagProps | null {
  const isInOwnSection = section !== 'newlyConfirmed' || event.kind === 'firstSeenInRegister';
  const shortLabel = isInOwnSection ? SECTION_TAG_LABELS[event.kind] : undefined;
  if (shortLabel === null) return null;
  return { label: shortLabel ?? getEventTitle(event), tone: getEventTone(event) };
}

/** These describe a product's first authorisation, so no later event has them. */
function listProductLabels({ event, region, record }: BriefEntry): string[] {
  if (![APPROVAL_TOPIC, 'opinion'].includes(EVENT_KINDS[event.kind].topic)) return [];
  return compact([
    region === 'US' && event.date === record.novelDate && 'Novel',
    region === 'EU' && record.isOrphan && 'Orphan',
    region === 'EU' && record.isGeneric && 'Generic',
    record.isBiosimilar && 'Biosimilar',
  ]);
}
