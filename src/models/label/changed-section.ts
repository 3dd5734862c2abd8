import type { RecordEvent } from '../events/event';
import { LABEL_EVENT_KINDS } from '../events/label-event-kinds';
import { labelChangeSchema, type LabelChange } from './label-change';

/** Undefined unless the event is a change of a label. */
export function getChangedSection({ kind }: RecordEvent): LabelChange['section'] | undefined {
  return labelChangeSchema.shape.section.options.find(
    (section) => LABEL_EVENT_KINDS[section] === kind,
  );
}
