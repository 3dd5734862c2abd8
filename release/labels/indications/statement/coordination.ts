import groupBy from 'lodash/groupBy';
import uniq from 'lodash/uniq';

import { sortSpans } from '../../text/spans';
import { mergeCriteria, type Criterion } from './criteria';
import type { Phrase } from './phrases';

export type Comprehension = 'whole' | 'conditionsOnly' | 'severalIndications';
type Sides<T> = [left: T[], right: T[]];

/** The part of a statement that a phrase fills. Both sides of a conjunction fill the same parts. */
function getPart({ role, condition, isLeadIn }: Phrase): string | null {
  if (role === 'object' && condition) return 'condition';
  return isLeadIn || role === 'patients' || role === 'manner' ? role : null;
}

function fillsPart(side: Phrase[], part: string): boolean {
  return side.some((phrase) => getPart(phrase) === part);
}

function isAdjacent(phrase: Phrase): boolean {
  return phrase.isBare && phrase.parallel?.next === phrase;
}

/** Maps phrases to their conjunctions, inner lists first. A comma takes the one that ends its list. */
function findConjunctions(phrases: Phrase[]): Map<Phrase, string> {
  const conjunctions = new Map<Phrase, string>();
  for (const phrase of phrases.slice(1).reverse()) {
    const { parallel, head, conjunction, opener } = phrase;
    const isList =
      (head === 'condition' || head === 'person') &&
      head === parallel?.head &&
      opener.label === parallel.opener.label;
    const own = conjunction === ',' ? (conjunctions.get(phrase) ?? (isList && 'or')) : conjunction;
    if (!own) continue;
    conjunctions.set(phrase, own);
    // The first member may lack the others' connective: "refractory, in relapse or in remission".
    if (parallel?.conjunction === ',' && parallel.governor.role === 'attribute')
      parallel.parallel ??= parallel.governor;
    if (parallel?.conjunction === ',' && parallel.parallel && (parallel.isBare || !phrase.isBare))
      conjunctions.set(parallel, own);
  }
  const getRank = ([phrase, own]: [Phrase, string]): number =>
    (own === ';' ? 2 : Number(!isAdjacent(phrase))) * phrases.length + phrase.index;
  return new Map(
    Array.from(conjunctions).sort((first, second) => getRank(first) - getRank(second)),
  );
}

/** True when `next` is about both sides of the conjunction of `phrase`. In doubt it is not. */
function isShared(next: Phrase, phrase: Phrase, left: Phrase[]): boolean {
  const part = getPart(next);
  // "In adults and in children with X".
  if (left.length === 1 && phrase.role === 'patients' && next.head === 'condition') return true;
  if (!isAdjacent(phrase))
    return !!part && !isAdjacent(next) && !fillsPart(left, part) && !fillsPart(left, 'condition');
  if (
    part ||
    next.opener.label === 'who' ||
    (phrase.role === 'object' && phrase.parallel?.head !== 'condition')
  )
    return true;
  const isOwn =
    next.opener.label === 'of' || (phrase.followsPunctuation && next.role === 'setting');
  return (phrase.head === 'person' || phrase.head === 'condition') && !isOwn;
}

function findSides(
  phrases: Phrase[],
  phrase: Phrase,
  conjunctions: Map<Phrase, string>,
): Sides<Phrase> {
  const conjunction = conjunctions.get(phrase);
  const left = phrases.slice(phrase.parallel?.index, phrase.index);
  const end = phrases.find((next) => {
    if (next.index <= phrase.index || !phrase.parallel) return false;
    const isNextMember =
      conjunctions.get(next) === conjunction && (next.parallel?.index ?? Infinity) <= phrase.index;
    if (conjunction === ';') return isNextMember;
    return (
      (isNextMember && (isAdjacent(phrase) || !isAdjacent(next))) || isShared(next, phrase, left)
    );
  });
  return [left, phrases.slice(phrase.index, end?.index)];
}

/** Two uses in one sentence may share its qualifiers or not, so that only their conditions are sure. */
function judgeSides(phrase: Phrase, sides: Sides<Phrase>): Comprehension {
  const leadIns = sides.map((side) => side.filter(({ isLeadIn }) => isLeadIn));
  const joinsLeadIns = leadIns.every((side) => side.some(({ hasLeadInNoun }) => hasLeadInNoun));
  if (joinsLeadIns || (!phrase.isBare && phrase.opener.label === 'indicated'))
    return 'severalIndications';
  const [havePatients, haveConditions] = ['patients', 'condition'].map((part) =>
    sides.every((side) => fillsPart(side, part)),
  );
  const areUses = leadIns.every((side) => side.length > 0) && (havePatients || haveConditions);
  if (phrase.parallel && !areUses)
    return havePatients && haveConditions ? 'conditionsOnly' : 'whole';
  return havePatients ? 'severalIndications' : 'conditionsOnly';
}

/** What holds on both sides of a choice, or as one badge for both. */
function resolveChoice(
  phrase: Phrase,
  sides: Sides<Phrase>,
  [left, right]: Sides<Criterion>,
): Criterion[] {
  const comparisons = uniq([...left, ...right].map(({ kind }) => kind)).map((kind) => {
    const [first = [], second = []] = [left, right].map((side) =>
      side.filter((each) => each.kind === kind),
    );
    const members = [...first, ...second];
    const isPaired = first.length > 0 && second.length > 0;
    return {
      kind,
      members,
      isPaired,
      differs: !isPaired || members.some(({ label }) => label !== first[0]?.label),
    };
  });
  const differences = comparisons.filter(
    ({ kind, differs }) => differs && kind !== 'weight' && kind !== 'exclusion',
  );
  const contrasts = differences.filter(({ isPaired }) => isPaired).map(({ kind }) => kind);

  return comparisons.flatMap(({ kind, members, isPaired, differs }) => {
    // "Adults and children weighing …" share the weight.
    const isSharedWeight =
      kind === 'weight' && sides[0].length === 1 && !left.some((each) => each.kind === kind);
    if (kind === 'condition' || isSharedWeight) return members;
    const merged = members.reduce((first, second) =>
      mergeCriteria(first, second, phrase.conjunction.replace(';', ',')),
    );
    if (kind === 'age')
      return isPaired && contrasts.every((other) => other === 'age' || other === 'population')
        ? merged
        : [];
    if (kind === 'context' && differs) {
      // A list of contexts may have members without a term, and its badge then says so.
      const isListed =
        phrase.role === 'object'
          ? comparisons.some((other) => other.kind === 'condition' && !other.differs)
          : isAdjacent(phrase);
      if (contrasts.some((other) => other !== kind) || !(isPaired || isListed)) return [];
      // It is unclear where the list after "with or without" ends.
      if (phrase.opensWith('With or without')) return [];
      merged.phrases = [...merged.phrases, phrase];
      merged.isPartial ||= !isPaired;
      return merged;
    }
    const isLikeForLike =
      phrase.conjunction !== ';' && (!phrase.isBare || phrase.head === phrase.parallel?.head);
    const isOneChoice = members.length === 2 && differences.length === 1 && isLikeForLike;
    return isPaired && kind !== 'exclusion' && (!differs || isOneChoice) ? merged : [];
  });
}

/** "With A and B" requires both, but "for A and B" and "in men and boys" offer a choice. */
function isChoice(phrase: Phrase, conjunction: string): boolean {
  const { role, isBare, head, parallel } = phrase;
  if (!/and|but/.test(conjunction) || getPart(phrase) || role === 'object') return true;
  return isBare && (role === 'setting' || (head === 'condition' && parallel?.head === head));
}

function applyChoice(phrase: Phrase, sides: Sides<Phrase>, criteria: Criterion[]): Criterion[] {
  const {
    outside = [],
    left = [],
    right = [],
  } = groupBy(criteria, ({ phrases }) => {
    if (phrases.some((each) => sides[0].includes(each))) return 'left';
    return phrases.some((each) => sides[1].includes(each)) ? 'right' : 'outside';
  });
  if (outside.length === criteria.length) return criteria;
  return sortSpans(outside.concat(resolveChoice(phrase, sides, [left, right])));
}

/** Applies every conjunction of `phrases` to what they mention. */
export function applyConjunctions(
  phrases: Phrase[],
  mentions: Criterion[],
): Criterion[] | Exclude<Comprehension, 'whole'> {
  if (!phrases.some(({ conjunction }) => conjunction)) return mentions;
  const conjunctions = findConjunctions(phrases);
  let criteria = mentions;
  let isWhole = true;
  for (const [phrase, conjunction] of conjunctions) {
    const sides = findSides(phrases, phrase, conjunctions);
    const verdict = judgeSides(phrase, sides);
    if (verdict === 'severalIndications') return verdict;
    isWhole &&= verdict === 'whole';
    if (isChoice(phrase, conjunction)) criteria = applyChoice(phrase, sides, criteria);
  }
  return isWhole ? criteria : 'conditionsOnly';
}
