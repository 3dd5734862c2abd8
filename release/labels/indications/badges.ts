import { badgeCategorySchema, type Badge, type Span } from '@/models/label/passage';
import { formatCondition } from '@/models/label/stated-indication';

import { listDistinct } from '../text/distinct-labels';
import { isNarrower } from '../vocabulary/conditions/hierarchy';
import { MAX_EVIDENCE_LENGTH, type Keyword, type Kind } from './keywords/keywords';
import { CAVEAT, type Condition } from './statement/conditions';
import type { Statement } from './statement/read-statement';

const CATEGORIES = badgeCategorySchema.options;
const getRank = ({ category }: Badge): number => CATEGORIES.indexOf(category);
/** The category of each kind of qualifier that is not a category itself. */
const CATEGORY_BY_KIND: Partial<Record<Kind, Badge['category']>> = {
  weight: 'population',
  severity: 'stage',
  history: 'line',
};
// After "adults and children", a weight may be the children's only.
const MIXED_AGES_PATTERN = /^Adults,? [a-z]| (?:and|or) adults$/;

function createBadge(category: Badge['category'], span: Span, label: string): Badge {
  const end = Math.min(span.end, span.start + MAX_EVIDENCE_LENGTH);
  return { start: span.start, end, label, category };
}

/** "Pain: migraine" is for migraine only. "Migraine and other pain" names two uses. */
function introduces(broad: Condition, exact: Condition): boolean {
  const later = broad.start < exact.start ? exact : broad;
  return !later.isListed && isNarrower(exact.name, broad.name);
}

/** "Pain, including migraine" and "pain or migraine" are for all pain. */
function covers({ name, label, purpose }: Condition, later: Condition): boolean {
  const isRepeated = name === later.name && (later.label.startsWith(label) || later.label === name);
  if (later.purpose && later.purpose.label !== purpose?.label) return false;
  return isRepeated || isNarrower(later.name, name);
}

/** No broad name stands beside an exact one. A name's evidence takes in the next names that it covers. */
export function selectBadgedConditions({ conditions }: Statement): Condition[] {
  const shown: Condition[] = [];
  for (const condition of conditions) {
    if (!condition.label || conditions.some((other) => introduces(condition, other))) continue;
    const earlier = shown.findLast((each) => covers(each, condition));
    if (!earlier) shown.push({ ...condition });
    else if (condition.end - earlier.start <= MAX_EVIDENCE_LENGTH) earlier.end = condition.end;
  }
  return shown;
}

/** The words that follow the label of the qualifier `word` in its badge. */
function findLimit(word: Keyword, { phrases, qualifiers }: Statement): string {
  const { words, next } = phrases.find((each) => each.words.includes(word)) ?? {};
  // A mutation "that is amenable to …" is not every mutation.
  if (word.label.endsWith('mutation') && next?.opensClause && next.link === 'aside') return CAVEAT;
  if (word.kind !== 'weight' || words?.[0] === word) return '';
  return qualifiers.some(({ label }) => MIXED_AGES_PATTERN.test(label)) ? ' if under 18' : '';
}

export function listBadges(statement: Statement, approval?: Span): Badge[] {
  const { phrases, qualifiers, age, isMultiple } = statement;
  if (isMultiple) return [];
  const conditions = selectBadgedConditions(statement);
  // One purpose gets a badge of its own. Different purposes are named beside their conditions.
  const { purpose } = conditions[0] ?? {};
  const isShared = conditions.every((each) => each.purpose?.label === purpose?.label);
  const badges = conditions.map((each) => {
    const named = { name: each.label, purpose: (!isShared && each.purpose?.label) || null };
    return createBadge('condition', each, formatCondition(named));
  });
  if (purpose && isShared) badges.push(createBadge('purpose', purpose, purpose.label));
  for (const word of qualifiers) {
    const category = CATEGORY_BY_KIND[word.kind] ?? CATEGORIES.find((each) => each === word.kind);
    const label = word.kind === 'age' ? age?.label : word.label + findLimit(word, statement);
    // Without its condition, a stage would read as that of a context.
    if (category === 'stage' && !conditions[0]) continue;
    if (category && label) badges.push(createBadge(category, word, label));
  }
  // Unread patients may be a second use, and the one that a note is about.
  const unread = phrases.filter(({ role, head }) => role === 'unread' && head === 'person');
  const isMarked = approval && badges[0] && !unread.some(({ next }) => next?.condition);
  if (isMarked) badges.push(createBadge('approval', approval, 'Accelerated approval'));
  return listDistinct(badges).sort((one, other) => getRank(one) - getRank(other));
}
