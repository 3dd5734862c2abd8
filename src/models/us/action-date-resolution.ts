import { countDaysBetween, formatDate, type CalendarDate } from '../calendar-date';
import type { RecordEvent } from '../events/event';
import { isLabelEvent } from '../events/label-event-kinds';
import type { ActionDate } from './action-date';
import type { UsRecord, UsStatus } from './us-record';

/** FDA sets an action date at most ten months ahead: an earlier approval is of another application. */
const LONGEST_REVIEW_DAYS = 310;
/** FDA's data does not name a new use, so only a decision close to the action date is taken for it. */
const NEW_USE_LEAD_DAYS = 30;

const STATUS_BY_OUTCOME = {
  completeResponse: 'completeResponse',
  withdrawn: 'applicationWithdrawn',
  // Only FDA's own data makes a record "approved".
  approved: 'announced',
} as const;

export function isAfterReviewStart(date: CalendarDate | null, actionDate: ActionDate): boolean {
  return date !== null && countDaysBetween(date, actionDate.date) <= LONGEST_REVIEW_DAYS;
}

function isFirstApprovalResolved(actionDate: ActionDate, record: UsRecord): boolean {
  const isApprovedOnUnknownDate = record.status === 'approved' && record.approvalDate === null;
  return (
    isApprovedOnUnknownDate ||
    record.events.some(
      (event) => !isLabelEvent(event) && isAfterReviewStart(event.date, actionDate),
    )
  );
}

function isNewUseResolved(actionDate: ActionDate, record: UsRecord): boolean {
  return record.events.some((event) => {
    const { kind, date } = event;
    const isFirstApproval = kind === 'announced' || date === record.approvalDate;
    if (date === null || isFirstApproval || isLabelEvent(event)) return false;
    return (
      date >= actionDate.asOfDate && countDaysBetween(date, actionDate.date) <= NEW_USE_LEAD_DAYS
    );
  });
}

export function listOpenActionDates(record: UsRecord): ActionDate[] {
  if (record.delisting?.sourceId === 'action-dates') return [];
  return record.actionDates.filter((actionDate) => {
    const isResolved = actionDate.kind === 'newUse' ? isNewUseResolved : isFirstApprovalResolved;
    return actionDate.outcome === null && !isResolved(actionDate, record);
  });
}

/** The status of a record known only from `actionDates`, which are sorted by date. */
export function getActionDateStatus(actionDates: ActionDate[]): UsStatus {
  const outcomes = actionDates.map((actionDate) => actionDate.outcome);
  if (outcomes.includes('approved')) return STATUS_BY_OUTCOME.approved;
  const latestOutcome = outcomes.at(-1);
  return !latestOutcome || outcomes.includes(null) ? 'pending' : STATUS_BY_OUTCOME[latestOutcome];
}

/** Undated: the table holds the day that FDA was due to act, not the day that it did. */
export function listOutcomeEvents(actionDates: ActionDate[]): RecordEvent[] {
  return actionDates.flatMap(({ outcome, kind, use, asOfDate, sourceUrl }) => {
    if (outcome === null) return [];
    const isNewUseApproval = outcome === 'approved' && kind === 'newUse';
    return {
      kind: isNewUseApproval ? 'newUseAnnounced' : STATUS_BY_OUTCOME[outcome],
      date: null,
      detail: [`Company-reported, as of ${formatDate(asOfDate)}`, use].filter(Boolean).join(': '),
      sourceId: 'action-dates',
      sourceUrl,
    };
  });
}
