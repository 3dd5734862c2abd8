import type { LabelChange } from '../label/label-change';
import type { RecordEvent } from './event';
import type { EventKind } from './event-kinds';

export const LABEL_EVENT_KINDS: Record<LabelChange['section'], EventKind> = {
  indications: 'indicationsChanged',
  boxedWarning: 'boxedWarningChanged',
  dosing: 'dosingChanged',
};

export function isLabelEvent({ kind }: RecordEvent): boolean {
  return Object.values(LABEL_EVENT_KINDS).includes(kind);
}
