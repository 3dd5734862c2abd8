import { addDays, countDaysBetween, formatDate, type CalendarDate } from '../calendar-date';
import { isCompanyReported } from '../data-source';
import type { RecordEvent } from '../events/event';
import { isLabelEvent } from '../events/label-event-kinds';
import type { ActionDate } from './action-date';
import type { UsRecord, UsStatus } from './us-record';
import { areUsesDistinct } from './use-names';

/** FDA sets an action date at most ten months ahead: an earlier approval is of another application. */
const LONGEST_REVIEW_DAYS = 310;
/** FDA's data does not name a new use, so only a decision close to the action date is taken for it. */
const NEW_USE_LEAD_DAYS = 30;
/** An entry without news for this long after its date is no longer due. */
const UNKNOWN_OUTCOME_DAYS = 90;

const STATUS_BY_OUTCOME = {
  completeResponse: 'completeResponse',
  withdrawn: 'applicationWithdrawn',
  // Only FDA's own data makes a record "approved".
  approved: 'announced',
  unknown: 'outcomeUnknown',
} as const;

export function isAfterReviewStart(
  date: CalendarDate | null,
  actionDate: Pick<ActionDate, 'date'>,
): boolean {
  return date !== null && countDaysBetween(date, actionDate.date) <= LONGEST_REVIEW_DAYS;
}

export function isActionDateExpired({ date }: ActionDate, today: CalendarDate): boolean {
  return countDaysBetween(date, today) >= UNKNOWN_OUTCOME_DAYS;
}

function listFdaDecisions(record: UsRecord): RecordEvent[] {
  return record.events.filter(
    (event) => !isLabelEvent(event) && !isCompanyReported(event.sourceId),
  );
}

function isFirstApprovalResolved(actionDate: ActionDate, record: UsRecord): boolean {
  const isApprovedOnUnknownDate = record.status === 'approved' && record.approvalDate === null;
  return (
    isApprovedOnUnknownDate ||
    listFdaDecisions(record).some((event) => isAfterReviewStart(event.date, actionDate))
  );
}

function isNewUseResolved(actionDate: ActionDate, record: UsRecord): boolean {
  return listFdaDecisions(record).some(({ kind, date, use, isDuplicate }) => {
    const isFirstApproval = kind === 'announced' || date === record.approvalDate;
    if (date === null || isFirstApproval || isDuplicate || date < actionDate.asOfDate) return false;
    if (countDaysBetween(date, actionDate.date) <= NEW_USE_LEAD_DAYS) return true;
    // Nobody enters the outcome of a filing's entry, and a filing that repeats its date reopens it.
    if (!actionDate.filing || kind === 'sharedSupplement') return false;
    if (use && actionDate.use) return !areUsesDistinct(use, actionDate.use);
    return !record.actionDates.some((other) => other.date >= date && other.date < actionDate.date);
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

/** A filing's complete response is not among them: the builder makes a dated event of it. */
export function listOutcomeEvents(actionDates: ActionDate[]): RecordEvent[] {
  return actionDates.flatMap((actionDate) => {
    const { outcome, kind, use, asOfDate, sourceUrl, filing } = actionDate;
    if (outcome === 'unknown') return createUnknownOutcomeEvent(actionDate);
    if (outcome === null || filing) return [];
    const isNewUseApproval = outcome === 'approved' && kind === 'newUse';
    return {
      kind: isNewUseApproval ? 'newUseAnnounced' : STATUS_BY_OUTCOME[outcome],
      // The table holds the day that FDA was due to act, not the day that it did.
      date: null,
      detail: [`Company-reported, as of ${formatDate(asOfDate)}`, use].filter(Boolean).join(': '),
      sourceId: 'action-dates',
      sourceUrl,
    };
  });
}

function createUnknownOutcomeEvent({ date, use, sourceUrl }: ActionDate): RecordEvent {
  return {
    kind: 'outcomeUnknown',
    date: addDays(date, UNKNOWN_OUTCOME_DAYS),
    use: use || undefined,
    detail: `No decision was found in the ${UNKNOWN_OUTCOME_DAYS} days after the company-reported action date, ${formatDate(date)}`,
    sourceId: 'action-dates',
    sourceUrl,
  };
}
