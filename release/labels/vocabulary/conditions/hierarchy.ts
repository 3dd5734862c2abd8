import { CONDITION_TERMS, TERMS_BY_SUBJECT } from '.';

const TERMS_BY_LABEL = new Map(CONDITION_TERMS.map((term) => [term.label, term]));
const SUBJECT_BY_LABEL = new Map(
  TERMS_BY_SUBJECT.flatMap((terms) => terms.map(({ label }) => [label, terms] as const)),
);

const ancestorsByLabel = new Map<string, string[]>();

/** The labels of all conditions that are broader than `condition`. */
export function listAncestors(condition: string): string[] {
  const cached = ancestorsByLabel.get(condition);
  if (cached) return cached;
  const parents = TERMS_BY_LABEL.get(condition)?.parents ?? [];
  const ancestors = [...new Set([...parents, ...parents.flatMap(listAncestors)])];
  ancestorsByLabel.set(condition, ancestors);
  return ancestors;
}

export function isNarrower(condition: string, broaderCondition: string): boolean {
  return listAncestors(condition).includes(broaderCondition);
}

export function areRelated(first: string, second: string): boolean {
  return first === second || isNarrower(first, second) || isNarrower(second, first);
}

/** True for two conditions of one family, such as two infections. */
export function areAlike(first?: { label: string }, second?: { label: string }): boolean {
  if (!first || !second) return false;
  const family = [first.label, ...listAncestors(first.label)];
  return [second.label, ...listAncestors(second.label)].some((name) => family.includes(name));
}

/** False when `example` is of another family and subject, and so rather a cause or a symptom. */
export function mayExemplify(example?: { label: string }, condition?: { label: string }): boolean {
  if (!example || !condition) return true;
  const isSameSubject =
    SUBJECT_BY_LABEL.get(example.label) === SUBJECT_BY_LABEL.get(condition.label);
  return isSameSubject || isGeneral(condition.label) || areAlike(example, condition);
}

export function isGeneral(condition: string): boolean {
  return TERMS_BY_LABEL.get(condition)?.isGeneral ?? false;
}

export function isSettingOnly(condition: string): boolean {
  return TERMS_BY_LABEL.get(condition)?.isSettingOnly ?? false;
}

export function isInfection(condition = ''): boolean {
  return isNarrower(condition, 'Infections');
}
