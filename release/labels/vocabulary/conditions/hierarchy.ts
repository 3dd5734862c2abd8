import memoize from 'lodash/memoize';
import uniq from 'lodash/uniq';

import { CONDITION_TERMS } from '.';

const PARENTS_BY_CONDITION = new Map(CONDITION_TERMS.map(({ label, parents }) => [label, parents]));

/** The labels of all conditions that are broader than `condition`. */
export const listAncestors = memoize((condition: string): string[] => {
  const parents = PARENTS_BY_CONDITION.get(condition) ?? [];
  return uniq([...parents, ...parents.flatMap((parent) => listAncestors(parent))]);
});

export function isNarrower(condition: string, broaderCondition: string): boolean {
  return listAncestors(condition).includes(broaderCondition);
}
