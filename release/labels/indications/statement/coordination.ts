import difference from 'lodash/difference';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import { sortSpans } from '../../text/spans';
import { isKind } from '../keywords/keyword';
import { joinLabels } from './alternatives';
import type { Criterion } from './criteria';
import type { ParsedPhrase } from './phrase-roles';
import { holdsKind } from './phrases';

/** The two sides of one conjunction. `right` starts with the phrase that carries it. */
interface Coordination {
  conjunction: string;
  phrase: ParsedPhrase;
  left: ParsedPhrase[];
  right: ParsedPhrase[];
}

export type Comprehension = 'whole' | 'conditionsOnly' | 'severalIndications';

export const MAX_EVIDENCE_LENGTH = 120;

/** The part of a statement that a phrase fills. Each side of a conjunction fills the same parts. */
function getPart(phrase: ParsedPhrase): string | null {
  if (phrase.role === 'object' && holdsKind(phrase, 'condition')) return 'condition';
  if (phrase.isLeadIn) return 'leadIn';
  return phrase.role === 'patients' || phrase.role === 'manner' ? phrase.role : null;
}

function isAdjacent({ isBare, parallel, index }: ParsedPhrase): boolean {
  return isBare && parallel?.index === index - 1;
}

/** True when `next` is about both sides, or starts a third. In doubt it is about the right only. */
function endsRightSide(
  { conjunction, phrase, left }: Coordination,
  next: ParsedPhrase,
  conjunctions: Map<ParsedPhrase, string>,
): boolean {
  const isNextMember =
    conjunctions.get(next) === conjunction && (next.parallel?.index ?? Infinity) <= phrase.index;
  if (isNextMember && (isAdjacent(phrase) || !isAdjacent(next) || conjunction === ';')) return true;
  if (conjunction === ';') return false;
  const part = getPart(next);
  if (part && !isAdjacent(next) && !left.some((other) => getPart(other) === part)) {
    return isAdjacent(phrase) || !left.some((other) => getPart(other) === 'condition');
  }
  if (!isAdjacent(phrase)) return false;
  const isNoun = phrase.head === 'person' || phrase.head === 'condition';
  const sharesRest =
    (phrase.role === 'object' && phrase.parallel?.head !== 'condition') ||
    (isNoun &&
      next.opener?.label !== 'of' &&
      !(phrase.followsPunctuation && next.role === 'setting'));
  return sharesRest || part !== null || next.opener?.label === 'who';
}

/** A comma takes the conjunction that ends its list. Conditions form a list without one, too. */
function findConjunctions(phrases: ParsedPhrase[]): Map<ParsedPhrase, string> {
  const conjunctions = new Map<ParsedPhrase, string>();
  for (const phrase of phrases.toReversed()) {
    const { parallel, head } = phrase;
    const isList =
      (head === 'condition' || head === 'person') &&
      head === parallel?.head &&
      phrase.opener?.label === parallel.opener?.label;
    const own =
      phrase.conjunction === ','
        ? (conjunctions.get(phrase) ?? (isList ? 'or' : ''))
        : phrase.conjunction;
    if (!own || phrase.index === 0) continue;
    conjunctions.set(phrase, own);
    if (parallel?.conjunction === ',' && parallel.parallel && (parallel.isBare || !phrase.isBare))
      conjunctions.set(parallel, own);
  }
  return conjunctions;
}

/** Inner coordinations come first. */
function findCoordinations(phrases: ParsedPhrase[]): Coordination[] {
  const conjunctions = findConjunctions(phrases);
  const coordinations = Array.from(conjunctions, ([phrase, conjunction]) => {
    const left = phrases.slice(phrase.parallel?.index ?? 0, phrase.index);
    const coordination = { conjunction, phrase, left, right: [phrase] };
    for (const next of phrases.slice(phrase.index + 1)) {
      if (phrase.parallel && endsRightSide(coordination, next, conjunctions)) break;
      coordination.right.push(next);
    }
    return coordination;
  });
  return sortBy(
    coordinations,
    ({ phrase, conjunction }) => (conjunction === ';' ? 2 : Number(!isAdjacent(phrase))),
    'phrase.index',
  );
}

/** Two uses in one sentence may share its qualifiers or not, so that only their conditions are sure. */
function judgeUses({ phrase, left, right }: Coordination): Comprehension {
  const bothHave = (test: (each: ParsedPhrase) => unknown): boolean =>
    left.some(test) && right.some(test);
  const areUses =
    bothHave(({ isLeadIn }) => isLeadIn) &&
    (bothHave((each) => getPart(each) === 'condition') ||
      bothHave(({ role }) => role === 'patients'));
  const isSecondStatement = !phrase.isBare && phrase.opener?.label === 'indicated';
  if (isSecondStatement || bothHave(({ isLeadIn, hasLeadInNoun }) => isLeadIn && hasLeadInNoun))
    return 'severalIndications';
  if (phrase.parallel && !areUses) return 'whole';
  return bothHave(({ role }) => role === 'patients') ? 'severalIndications' : 'conditionsOnly';
}

/** A regimen with its patients, twice over and with no conjunction, is a list that lost its bullets. */
function isRunOnList(phrases: ParsedPhrase[]): boolean {
  const shape = phrases.map(({ opener, isBare, role, conjunction, startsItem }) => {
    if (opener?.label === 'who' && !isBare) return conjunction || (startsItem ? 'I' : 'W');
    if (isKind(opener, 'regimen') && !isBare) return 'R';
    return role === 'patients' ? 'P' : '';
  });
  return /RP[^R]*R+P|IW/.test(shape.join(''));
}

function mergeCriteria(criteria: Criterion[], { phrase, conjunction }: Coordination): Criterion {
  return criteria.reduce((merged, next) => {
    const isNear =
      (isAdjacent(phrase) || next.start - merged.end <= ' and in '.length) &&
      next.end - merged.start <= MAX_EVIDENCE_LENGTH;
    const separator = /\w/.test(phrase.conjunction) ? conjunction : ',';
    return {
      ...merged,
      end: isNear ? next.end : merged.end,
      label:
        merged.label === next.label ? next.label : joinLabels(merged.label, separator, next.label),
      members: [...merged.members, ...next.members],
      phrases: [...merged.phrases, ...next.phrases],
      isPartial: merged.isPartial || next.isPartial,
    };
  });
}

function describe(criteria: Criterion[]): string {
  return uniq(criteria.map(({ label }) => label)).join();
}

/** What holds on both sides of a choice. Null when the sides are two indications. */
function resolveChoice(
  coordination: Coordination,
  left: Criterion[],
  right: Criterion[],
): Criterion[] | null {
  const { phrase, conjunction } = coordination;
  const pairs = uniq([...left, ...right].map(({ kind }) => kind)).map((kind) => {
    const [first = [], second = []] = [left, right].map((side) =>
      side.filter((criterion) => criterion.kind === kind),
    );
    return {
      kind,
      both: [...first, ...second],
      isPaired: first.length > 0 && second.length > 0,
      differs: describe(first) !== describe(second),
    };
  });
  const differences = pairs.filter(
    ({ differs, kind }) => differs && kind !== 'weight' && kind !== 'exclusion',
  );
  const hasOwnPatients = [coordination.left, coordination.right].every((side) =>
    side.some(({ role }) => role === 'patients'),
  );
  const differsInUse = differences.some(({ kind, isPaired }) => kind === 'condition' && isPaired);
  if (hasOwnPatients && differsInUse && differences.length > 1) return null;

  return pairs.flatMap(({ kind, both, isPaired, differs }) => {
    if (kind === 'condition' || (kind === 'weight' && !isPaired && isAdjacent(phrase))) return both;
    const merged = mergeCriteria(both, coordination);
    if (kind === 'age' || kind === 'exclusion')
      return isPaired && kind === 'age' && (isAdjacent(phrase) || differences.length === 1)
        ? merged
        : [];
    if (kind === 'context' && differs) {
      if (differences.length > 1 || (!isPaired && !isAdjacent(phrase))) return [];
      return phrase.role === 'object' && !isPaired
        ? []
        : {
            ...merged,
            phrases: [...merged.phrases, phrase],
            isPartial: merged.isPartial || !isPaired,
          };
    }
    const isLikeForLike =
      conjunction !== ';' && (!phrase.isBare || phrase.head === phrase.parallel?.head);
    return isPaired &&
      both.length === 2 &&
      (!differs || (differences.length === 1 && isLikeForLike))
      ? merged
      : [];
  });
}

/** Applies every conjunction of `phrases` to `allCriteria`. This is the only place that reads one. */
export function applyConjunctions(
  phrases: ParsedPhrase[],
  allCriteria: Criterion[],
): { criteria: Criterion[]; comprehension: Comprehension } {
  let criteria = allCriteria;
  let comprehension: Comprehension = 'whole';
  if (isRunOnList(phrases)) return { criteria, comprehension: 'severalIndications' };
  for (const coordination of findCoordinations(phrases)) {
    const { phrase, conjunction } = coordination;
    const verdict = judgeUses(coordination);
    if (verdict === 'severalIndications') return { criteria: allCriteria, comprehension: verdict };
    if (verdict !== 'whole') comprehension = verdict;
    const selectWithin = (side: ParsedPhrase[]): Criterion[] =>
      criteria.filter((criterion) => criterion.phrases.some((each) => side.includes(each)));
    const left = selectWithin(coordination.left);
    const right = difference(selectWithin(coordination.right), left);
    // "With A and B" requires both, but "for A and B" and "in men and boys" offer a choice.
    const requiresBoth =
      /and|but/.test(conjunction) &&
      !getPart(phrase) &&
      phrase.role !== 'object' &&
      (phrase.role !== 'setting' || !phrase.isBare);
    if (requiresBoth || !phrase.parallel || left.length + right.length === 0) continue;
    const resolved = resolveChoice(coordination, left, right);
    if (!resolved) return { criteria: allCriteria, comprehension: 'severalIndications' };
    criteria = sortSpans([...difference(criteria, left, right), ...resolved]);
  }
  return { criteria: comprehension === 'whole' ? criteria : allCriteria, comprehension };
}
