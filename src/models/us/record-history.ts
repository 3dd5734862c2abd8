import sortBy from 'lodash/sortBy';

import type { RecordEvent } from '../events/event';
import type { EventKind } from '../events/event-kinds';
import { sortEvents } from '../events/event-order';
import { listOpenActionDates } from './action-date-resolution';
import { isOriginalApproval } from './announcement-matching';
import { joinAnnouncements } from './join-announcements';
import type { UsRecord } from './us-record';

/** A supplement that no source explains may be no new use, so it does not move a record up the list. */
const LISTED_KINDS: EventKind[] = ['approved', 'announced', 'newUseApproved', 'newUseAnnounced'];

/** Derives the fields that depend on all the events of a merged record. */
export function completeHistory(record: UsRecord): UsRecord {
  // A brand is discontinued once, and only while all of its applications are.
  const discontinuation =
    record.status === 'discontinued' && record.events.find(({ kind }) => kind === 'discontinued');
  const joinedEvents = joinAnnouncements(
    record.events.filter((event) => event.kind !== 'discontinued' || event === discontinuation),
  );
  const events = sortEvents(
    sortBy(
      joinedEvents,
      'applicationNumber',
      ({ isDuplicate }) => Boolean(isDuplicate),
      'sourceId',
    ),
  );
  const completed = {
    ...record,
    ...describeLatestDecision(events, record),
    novelDate: record.novelDate ?? findNovelListDate(events, record.approvalDate),
    events,
  };
  return { ...completed, openActionDates: listOpenActionDates(completed) };
}

function describeLatestDecision(
  events: RecordEvent[],
  { approvalDate, applicationNumbers }: UsRecord,
): Pick<UsRecord, 'statusDate' | 'isNewUse' | 'isNewApplication' | 'applicationNumbers'> {
  const decisions = events.filter(
    (event) => LISTED_KINDS.includes(event.kind) && !event.isDuplicate,
  );
  const latest = sortBy(
    decisions.filter(({ date }) => date),
    'date',
    isOriginalApproval,
  ).at(-1);
  const isNewApplication = latest?.kind === 'approved' && latest.date !== approvalDate;
  return {
    statusDate: latest?.date ?? null,
    isNewUse: latest !== undefined && !isOriginalApproval(latest),
    isNewApplication: isNewApplication || undefined,
    applicationNumbers: sortBy(
      applicationNumbers,
      (number) => isNewApplication && number === latest.applicationNumber,
    ),
  };
}

function findNovelListDate(
  events: RecordEvent[],
  approvalDate: UsRecord['approvalDate'],
): UsRecord['novelDate'] {
  const listing = events.find(({ sourceId }) => sourceId === 'novel-approvals');
  return (listing?.isDuplicate ? approvalDate : null) ?? listing?.date ?? undefined;
}
