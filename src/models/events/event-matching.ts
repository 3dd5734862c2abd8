import sortBy from 'lodash/sortBy';

import { countDaysBetween } from '../calendar-date';
import { indexByKeys } from '../key-index';
import { getApplicationDigits } from '../us/application-number';
import { getEventTopic, type RecordEvent } from './event';
import { APPROVAL_TOPIC } from './event-kinds';

/** Sources date one decision up to 16 days apart, and EMA's committee meets every four weeks. */
const MAX_CORRECTION_DAYS = 20;

/**
 * The predecessor of each of `events` among `previousEvents`, all of one medicine and region. An
 * event that appeared succeeds one that disappeared, if both can describe the same decision.
 */
export function matchEvents(
  events: RecordEvent[],
  previousEvents: RecordEvent[],
): Map<RecordEvent, RecordEvent> {
  const predecessors = new Map<RecordEvent, RecordEvent>();
  const previousBySignature = indexByKeys(previousEvents, (event) => [getSignature(event)]);
  for (const event of events) {
    const previous = previousBySignature.get(getSignature(event))?.shift();
    if (previous) predecessors.set(event, previous);
  }

  const unmatchedPrevious = new Set([...previousBySignature.values()].flat());
  const candidatePairs = events
    .filter((event) => !predecessors.has(event))
    .flatMap((event) =>
      [...unmatchedPrevious]
        .filter((previous) => canSucceed(event, previous))
        .map((previous) => ({ event, previous })),
    );
  for (const { event, previous } of sortBy(
    candidatePairs,
    (pair) => countGapDays(pair.event, pair.previous) ?? MAX_CORRECTION_DAYS,
    (pair) => pair.event.sourceUrl !== pair.previous.sourceUrl,
    (pair) => pair.event.use !== pair.previous.use,
  )) {
    if (!predecessors.has(event) && unmatchedPrevious.delete(previous)) {
      predecessors.set(event, previous);
    }
  }
  return predecessors;
}

function getSignature(event: RecordEvent): string {
  const { date, applicationNumber, sourceUrl, use } = event;
  return [getEventTopic(event), date, applicationNumber, sourceUrl, use].join();
}

function canSucceed(event: RecordEvent, previous: RecordEvent): boolean {
  const topic = getEventTopic(event);
  if (topic !== getEventTopic(previous)) return false;
  const [digits, previousDigits] = [event, previous].map(({ applicationNumber }) =>
    getApplicationDigits(applicationNumber ?? ''),
  );
  if (digits && previousDigits && digits !== previousDigits) return false;
  if (topic === APPROVAL_TOPIC || previous.kind === 'uncertainOpinion') return true;
  return (countGapDays(event, previous) ?? 0) <= MAX_CORRECTION_DAYS;
}

/** Zero when the events' bounds overlap, and null when either is undated. */
export function countGapDays(first: RecordEvent, second: RecordEvent): number | null {
  if (first.date === null || second.date === null) return null;
  return Math.max(
    0,
    countDaysBetween(first.date, second.earliestDate ?? second.date),
    countDaysBetween(second.date, first.earliestDate ?? first.date),
  );
}
