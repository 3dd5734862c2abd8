import { countDaysBetween, type CalendarDate } from '@/models/calendar-date';
import type { EuRecord } from '@/models/eu/eu-record';
import { wasEverAuthorised } from '@/models/eu/eu-status';
import { getEventTopic, type RecordEvent } from '@/models/events/event';
import { APPROVAL_TOPIC } from '@/models/events/event-kinds';
import { isOpinionEvent } from '@/models/events/event-order';
import { describeUses, summariseUses } from '@/models/use-summary';

import type { RecordLabel } from '../../labels/record-label';
import { listUses } from '../../labels/stated-indications';

const OUTCOME_TOPICS = [APPROVAL_TOPIC, 'refusal', 'withdrawal'];
/** The review of an extension takes longer, so a label this young still has only its first uses. */
const MAX_LABEL_AGE_DAYS = 120;
const MAX_NAME_COUNT = 2;

/** Names the use of a first EU application on its events. Later indications never replace it. */
export function addApplicationUse(
  record: EuRecord,
  label: RecordLabel | undefined,
  previousEvents: RecordEvent[],
  today: CalendarDate,
): EuRecord {
  const use = hasOnlyFirstUses(record, today)
    ? describeUses(summariseUses(listUses(label?.tableIndication?.text ?? '')), MAX_NAME_COUNT)
    : previousEvents.findLast(isApplicationEvent)?.use;
  if (!use) return record;
  return {
    ...record,
    events: record.events.map((event) => (isApplicationEvent(event) ? { ...event, use } : event)),
  };
}

function isApplicationEvent(event: RecordEvent): boolean {
  return isOpinionEvent(event) || OUTCOME_TOPICS.includes(getEventTopic(event));
}

function hasOnlyFirstUses({ status, authorisationDate }: EuRecord, today: CalendarDate): boolean {
  if (!wasEverAuthorised(status)) return true;
  return (
    authorisationDate !== null && countDaysBetween(authorisationDate, today) <= MAX_LABEL_AGE_DAYS
  );
}
