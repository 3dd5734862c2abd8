import uniq from 'lodash/uniq';

import { CONDITION_TERMS } from '.';

const TERMS_BY_LABEL = new Map(CONDITION_TERMS.map((term) => [term.label, term]));

const ancestorsByLabel = new Map<string, string[]>();

/** The labels of all conditions that are broader than `condition`. */
export function listAncestors(condition: string): string[] {
  const cached = ancestorsByLabel.get(condition);
  if (cached) return cached;
  const parents = TERMS_BY_LABEL.get(condition)?.parents ?? [];
  const ancestors = uniq([...parents, ...parents.flatMap(listAncestors)]);
  ancestorsByLabel.set(condition, ancestors);
  return ancestors;
}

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
