import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import {
  badgeCategorySchema,
  type Badge,
  type BadgeCategory,
  type Span,
} from '@/models/label/passage';
import { formatCondition } from '@/models/label/stated-indication';

import { isNarrower } from '../vocabulary/conditions/hierarchy';
import { EFFECT, TREATMENT } from '../vocabulary/purposes';
import type { Keyword } from './keywords/keyword';
import { MAX_EVIDENCE_LENGTH } from './statement/coordination';
import { isExample, type Criterion } from './statement/criteria';
import type { ParsedPhrase } from './statement/phrase-roles';
import type { Statement } from './statement/read-statement';

const CATEGORY_BY_KIND: Partial<Record<Criterion['kind'], BadgeCategory>> = {
  biomarker: 'biomarker',
  population: 'population',
  weight: 'population',
  stage: 'stage',
  severity: 'stage',
  line: 'line',
  history: 'line',
  regimen: 'regimen',
};

export function createBadge(category: BadgeCategory, { start, end }: Span, label: string): Badge {
  return { start, end: Math.min(end, start + MAX_EVIDENCE_LENGTH), label, category };
}

/** The purpose of a condition, unless it is plain treatment. */
export function getPurpose({ phrases: [phrase] }: Criterion): Keyword | undefined {
  return [TREATMENT, EFFECT].includes(phrase?.purpose?.label ?? '') ? undefined : phrase?.purpose;
}

function isIllustration({ members, phrases }: Criterion): boolean {
  return members[0]?.isBracketed === true || isExample(phrases[0]);
}

/** "Pain, including migraine" and "pain or migraine" are for all pain. "Pain: migraine" is not. */
function isCaseOf(exact: Criterion, broad: Criterion): boolean {
  const [exactPhrase, broadPhrase] = [exact.phrases[0], broad.phrases[0]];
  if (!isNarrower(exact.label, broad.label) || isIllustration(broad)) return false;
  const areListed =
    exactPhrase !== broadPhrase && (exactPhrase?.conjunction || exactPhrase?.governor?.conjunction);
  return isIllustration(exact) || (!!areListed && broadPhrase?.words[0]?.kind === 'condition');
}

/** No broad name stands beside an exact one. The evidence of a broad one covers its cases. */
export function selectBadgedConditions({ criteria }: Statement): Criterion[] {
  const all = criteria.filter(({ kind }) => kind === 'condition');
  const conditions = all.filter((each) => !all.some((other) => isCaseOf(each, other)));
  const exactConditions = conditions.filter(
    ({ label }) => !conditions.some((other) => isNarrower(other.label, label)),
  );
  return uniqBy(exactConditions, 'label').map((condition) => {
    const limit =
      criteria.find(({ kind, start }) => kind !== 'condition' && start > condition.start)?.start ??
      Infinity;
    const lastCase = all.findLast(
      (each) =>
        isCaseOf(each, condition) &&
        each.end <= Math.min(limit, condition.start + MAX_EVIDENCE_LENGTH),
    );
    return { ...condition, end: Math.max(condition.end, lastCase?.end ?? 0) };
  });
}

/** One purpose gets a badge of its own. Different purposes are named beside their conditions. */
function listConditionBadges(conditions: Criterion[]): Badge[] {
  const purposes = uniqBy(conditions.map(getPurpose), 'label');
  const shared = purposes.length === 1 ? compact(purposes) : [];
  return [
    ...conditions.map((condition) => {
      const purpose = shared.length > 0 ? null : (getPurpose(condition)?.label ?? null);
      return createBadge(
        'condition',
        condition,
        formatCondition({ name: condition.label, purpose }),
      );
    }),
    ...shared.map((purpose) => createBadge('purpose', purpose, purpose.label)),
  ];
}

function findPrefix(phrase: ParsedPhrase | undefined): string {
  const { opener, governor } = phrase ?? {};
  if (opener?.kind === 'setting') return opener.label;
  if (opener?.kind === 'example' || opener?.label === 'of') return findPrefix(governor);
  if (opener?.label === 'on') return 'On';
  return opener?.label === 'with' && governor?.head === 'condition' ? 'With' : 'In';
}

function formatContext({ label, isPartial, phrases }: Criterion): string {
  return `${findPrefix(phrases[0])} ${label}${isPartial ? ', among others' : ''}`;
}

/** The badges of a statement, in the order of their categories. */
export function listBadges(statement: Statement): Badge[] {
  const { criteria, age } = statement;
  const badges = criteria.flatMap((criterion) => {
    if (criterion.kind === 'context')
      return createBadge('context', criterion, formatContext(criterion));
    if (criterion.kind === 'age' && age) return createBadge('age', criterion, age.label);
    const category = CATEGORY_BY_KIND[criterion.kind];
    return category ? createBadge(category, criterion, criterion.label) : [];
  });
  const conditions = listConditionBadges(selectBadgedConditions(statement));
  return sortBy(uniqBy([...conditions, ...badges], 'label'), ({ category }) =>
    badgeCategorySchema.options.indexOf(category),
  );
}
