import memoize from 'lodash/memoize';
import uniq from 'lodash/uniq';

import { CONDITION_TERMS } from '.';

const TERMS_BY_LABEL = new Map(CONDITION_TERMS.map((term) => [term.label, term]));

/** The labels of all conditions that are broader than `condition`. */
export const listAncestors = memoize((condition: string): string[] => {
  const parents = TERMS_BY_LABEL.get(condition)?.parents ?? [];
  return uniq([...parents, ...parents.flatMap((parent) => listAncestors(parent))]);
});

export function isNarrower(condition: string, broaderCondition: string): boolean {
  return listAncestors(condition).includes(broaderCondition);
}

export function areRelated(first: string, second: string): boolean {
  return first === second || isNarrower(first, second) || isNarrower(second, first);
}

export function isGeneral(condition: string): boolean {
  return TERMS_BY_LABEL.get(condition)?.isGeneral ?? false;
}

export function isInfection(condition: string): boolean {
  return isNarrower(condition, 'Infections');
}

export function isSettingOnly(condition: string): boolean {
  return TERMS_BY_LABEL.get(condition)?.isSettingOnly ?? false;
}
