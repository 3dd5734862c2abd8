import flatMap from 'lodash/flatMap';
import keyBy from 'lodash/keyBy';
import takeWhile from 'lodash/takeWhile';
import uniqBy from 'lodash/uniqBy';

import { badgeCategorySchema, type Badge, type Span } from '@/models/label/passage';
import { formatCondition } from '@/models/label/stated-indication';

import { isNarrower } from '../vocabulary/conditions/hierarchy';
import { isTreatment } from '../vocabulary/purposes';
import { MAX_EVIDENCE_LENGTH, selectKind, type Criterion } from './statement/criteria';
import type { Phrase } from './statement/phrases';
import type { Statement } from './statement/read-sentence';

const CATEGORIES = badgeCategorySchema.options;
const CATEGORY_BY_KIND: Partial<Record<Criterion['kind'], Badge['category']>> = {
  ...keyBy(CATEGORIES.filter((category) => category !== 'condition')),
  weight: 'population',
  severity: 'stage',
  history: 'line',
};

export function createBadge(
  category: Badge['category'],
  { start, end }: Span,
  label: string,
): Badge {
  return { start, end: Math.min(end, start + MAX_EVIDENCE_LENGTH), label, category };
}

/** The purpose of a condition, or null for plain treatment. */
export function getPurpose({ phrases }: Criterion): string | null {
  const { purpose } = phrases[0];
  return purpose && !isTreatment(purpose) ? purpose.label : null;
}

/** "Pain, including migraine" and "pain or migraine" are for all pain. "Pain: migraine" is not. */
function isCaseOf(
  { label, isPartial, start, phrases: [phrase] }: Criterion,
  broad: Criterion,
): boolean {
  if (broad.isPartial || !isNarrower(label, broad.label)) return false;
  const isListed = [phrase, phrase.governor].some(
    (each) => each.conjunction && each.governor === broad.phrases[0].governor,
  );
  return isPartial || (isListed && broad.start < start);
}

/** "Migraine and other pain" names two uses, and neither replaces the other. */
function isReplacedBy(
  { label, start, isPartial, phrases: [phrase] }: Criterion,
  exact: Criterion,
): boolean {
  const isOwnUse =
    start > exact.start && !isPartial && (phrase.conjunction || phrase.governor.conjunction);
  return isNarrower(exact.label, label) && !isOwnUse;
}

/** No broad name stands beside an exact one. A name's evidence covers the next names that it replaces. */
export function selectBadgedConditions({ criteria, mentions }: Statement): Criterion[] {
  // "The following infections" only announces the names after it.
  const all = selectKind(criteria, 'condition').filter(
    ({ phrases }, index, { length }) => index === length - 1 || !phrases[0].holds('announcement'),
  );
  if (all.length < 2) return all;
  const general = all.filter((each) => !all.some((other) => isCaseOf(each, other)));
  const shown = uniqBy(
    general.filter((each) => !general.some((other) => isReplacedBy(each, other))),
    'label',
  );
  return shown.map((condition) => {
    // A badge that covered "non-Q-wave infarction" would seem to drop its sign.
    const replaced = takeWhile(
      mentions.slice(mentions.indexOf(condition) + 1),
      (next) =>
        next.kind === 'condition' && !shown.includes(next) && !next.label.startsWith('Non-'),
    ).findLast(({ end }) => end <= condition.start + MAX_EVIDENCE_LENGTH);
    return replaced ? { ...condition, end: replaced.end } : condition;
  });
}

function findContextPrefix({ opener, governor }: Phrase): string {
  if (opener.kind === 'setting') return opener.label;
  if (opener.label === 'of') return findContextPrefix(governor);
  return opener.label === 'with' && governor.head === 'condition' ? 'With' : 'In';
}

function formatQualifier(
  { kind, label, isPartial, phrases }: Criterion,
  { age }: Statement,
): string {
  if (kind === 'context')
    return `${findContextPrefix(phrases[0])} ${label}${isPartial ? ', among others' : ''}`;
  return kind === 'age' && age ? age.label : label;
}

/** Without a condition, several contexts or a partial one are a sign that the roles were misread. */
function isPlainSetting([context, ...others]: Criterion[]): boolean {
  if (context?.phrases[0].opensWith('with', 'of')) return true;
  return others.length === 0 && !context?.isPartial && !context?.phrases[0].opensWith('for');
}

/** One purpose gets a badge of its own. Different purposes are named beside their conditions. */
function listConditionBadges(conditions: Criterion[]): Badge[] {
  const isOnePurpose = uniqBy(conditions, getPurpose).length === 1;
  return flatMap(conditions, (condition) => {
    const { label: name, phrases } = condition;
    const purpose = getPurpose(condition);
    if (!purpose || !isOnePurpose)
      return createBadge('condition', condition, formatCondition({ name, purpose }));
    return [
      createBadge('condition', condition, name),
      createBadge('purpose', phrases[0].purpose ?? condition, purpose),
    ];
  });
}

function isPartOfName({ members }: Criterion, { label }: Criterion): boolean {
  return members.every((member) => label.toLowerCase().endsWith(member.label.toLowerCase()));
}

export function listBadges(statement: Statement): Badge[] {
  const conditions = selectBadgedConditions(statement);
  if (conditions.length === 0 && !isPlainSetting(selectKind(statement.criteria, 'context')))
    return [];
  const badges = listConditionBadges(conditions);
  for (const criterion of statement.criteria) {
    const category = CATEGORY_BY_KIND[criterion.kind];
    if (category && !conditions.some((condition) => isPartOfName(criterion, condition)))
      badges.push(createBadge(category, criterion, formatQualifier(criterion, statement)));
  }
  return uniqBy(badges, ({ label }) => label).sort(
    (first, second) => CATEGORIES.indexOf(first.category) - CATEGORIES.indexOf(second.category),
  );
}
