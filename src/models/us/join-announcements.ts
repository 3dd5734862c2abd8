import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import type { SourceId } from '../data-source';
import type { RecordEvent } from '../events/event';
import { EVENT_KINDS, type EventKind } from '../events/event-kinds';
import {
  isOriginalApproval,
  matchDecisions,
  type DatedEvent,
  type Decision,
} from './announcement-matching';
import { joinUses, splitUses } from './use-names';

/** The source that words a use most exactly comes first. */
const ANNOUNCEMENT_SOURCE_IDS: SourceId[] = [
  'oncology-notifications',
  'novel-approvals',
  'drug-bulletins',
  'press-releases',
];

/**
 * Gives each decision among a record's `events` the use and pathway that its announcements state,
 * and marks them as duplicates. A decision that no dataset has yet is its earliest announcement.
 */
export function joinAnnouncements(events: RecordEvent[]): RecordEvent[] {
  const [decisionEvents, otherEvents] = partition(events, isDatedDecision);
  const [announcements, datasetEvents] = partition(decisionEvents, isAnnouncement);
  const decisions: Decision[] = datasetEvents.map((event) => ({ event, announcements: [] }));
  const hasUndatedApproval = otherEvents.some(({ kind }) => kind === 'approved');

  const duplicates: RecordEvent[] = [];
  for (const announcement of sortBy(announcements, 'date', getSourceRank, 'sourceUrl', 'detail')) {
    const matches = matchDecisions(announcement, decisions);
    for (const decision of matches) decision.announcements.push(announcement);
    if (matches.length > 0) {
      const isNewUse = !matches.some(({ event }) => isOriginalApproval(event));
      duplicates.push({ ...classifyAnnouncement(announcement, isNewUse), isDuplicate: true });
    } else {
      const isNewUse =
        hasUndatedApproval || decisions.some(({ event }) => event.date < announcement.date);
      const event = classifyAnnouncement(announcement, isNewUse);
      decisions.push({ event, announcements: [event] });
    }
  }
  return [...decisions.map(describeDecision), ...duplicates, ...otherEvents];
}

function isDatedDecision(event: RecordEvent): event is DatedEvent {
  return (
    event.date !== null && (isOriginalApproval(event) || EVENT_KINDS[event.kind].topic === 'use')
  );
}

function isAnnouncement({ sourceId }: RecordEvent): boolean {
  return ANNOUNCEMENT_SOURCE_IDS.includes(sourceId);
}

function getSourceRank({ sourceId }: RecordEvent): number {
  return ANNOUNCEMENT_SOURCE_IDS.indexOf(sourceId);
}

function classifyAnnouncement(announcement: DatedEvent, isNewUse: boolean): DatedEvent {
  const event = { ...announcement, isDuplicate: undefined };
  if (event.kind === 'traditionalApproval' || event.sourceId === 'novel-approvals') return event;
  return { ...event, kind: isNewUse ? 'newUseAnnounced' : 'announced' };
}

function describeDecision(decision: Decision): RecordEvent {
  const { event, announcements } = decision;
  if (announcements.length === 0) return event;
  const datasetUse = isAnnouncement(event) ? null : event.use;
  return {
    ...event,
    kind: getDecisionKind(decision),
    use: datasetUse ?? getAnnouncedUse(announcements),
    isAccelerated: [event, ...announcements].some((report) => report.isAccelerated) || undefined,
  };
}

function getDecisionKind({ event, announcements }: Decision): EventKind {
  if (isOriginalApproval(event)) return event.kind;
  if (announcements.some(({ kind }) => kind === 'traditionalApproval'))
    return 'traditionalApproval';
  return isAnnouncement(event) ? 'newUseAnnounced' : 'newUseApproved';
}

/** From one source only, because two sources word one use differently. */
function getAnnouncedUse(announcements: DatedEvent[]): string | undefined {
  const statingAnnouncements = sortBy(
    announcements.filter(({ use }) => use),
    getSourceRank,
  );
  const uses = statingAnnouncements
    .filter(({ sourceId }) => sourceId === statingAnnouncements[0]?.sourceId)
    .flatMap(({ use }) => splitUses(use));
  return joinUses(uniq(uses));
}
