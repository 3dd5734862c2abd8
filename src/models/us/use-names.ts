import intersection from 'lodash/intersection';

import type { RecordEvent } from '../events/event';

/** A comma within one name is followed by lower case: "Ovarian, fallopian tube or … cancer". */
const USE_SEPARATOR = /, (?=[A-Z])/;

export function joinUses(names: string[]): string | undefined {
  return names.join(', ') || undefined;
}

export function splitUses(use: RecordEvent['use']): string[] {
  return use ? use.split(USE_SEPARATOR) : [];
}

/** False when either use is unknown. */
export function areUsesDistinct(first: RecordEvent['use'], second: RecordEvent['use']): boolean {
  return Boolean(first && second) && intersection(splitUses(first), splitUses(second)).length === 0;
}
