import type { RecordEvent } from '../events/event';
import { LABEL_EVENT_KINDS } from '../events/label-event-kinds';
import { labelChangeSchema, type LabelChange } from './label-change';

export type LabelSection = LabelChange['section'];

/** Undefined unless the event is a change of a label. */
export function getChangedSection({ kind }: RecordEvent): LabelSection | undefined {
  return labelChangeSchema.shape.section.options.find(
    (section) => LABEL_EVENT_KINDS[section] === kind,
  );
}
