import { isKind } from '../keywords/keywords';
import { statesPurpose } from './lead-ins';
import type { Phrase } from './phrases';

function isCriterion({ opener, role, governor, isBare }: Phrase): boolean {
  if (opener.label === 'with') return !isBare && (role === 'attribute' || role === 'object');
  return (
    !isBare &&
    governor.role !== 'aside' &&
    isKind(opener, 'clause', 'setting', 'cause', 'history', 'aside')
  );
}

/** "A due to X and B due to Y" lists A and B, but "A due to X or B" lists X and B. */
function continuesObjects(phrase: Phrase, previous: Phrase, object: Phrase): boolean {
  const { head, conjunction, next } = phrase;
  if (conjunction === ';') return previous.role !== 'digression';
  const repeatsShape =
    !!next &&
    !object.awaitsObject &&
    !next.conjunction &&
    object.next?.opener.label === next.opener.label &&
    (object.next.head === 'person') === (next.head === 'person');
  const followsPatients = previous.role === 'patients' && !previous.condition;
  const closesOuterList =
    phrase.followsPunctuation && conjunction !== ',' && previous.conjunction !== ',';
  const leavesAside = previous.role === 'aside' && previous.head !== 'condition';
  if (head !== 'condition')
    return closesOuterList && leavesAside && isKind(previous.opener, 'clause', 'exclusion');
  return (
    followsPatients ||
    repeatsShape ||
    (closesOuterList && (previous.role !== 'aside' || leavesAside)) ||
    (leavesAside && conjunction === ',' && object.conjunction !== '' && !previous.conjunction)
  );
}

/** The earlier phrase that the conjunction of `phrase` joins it to, if one has its shape. */
export function findParallel(phrase: Phrase, earlier: Phrase[]): Phrase | undefined {
  const { opener, isBare, head, next } = phrase;
  const previous = earlier.at(-1);
  const object = earlier.findLast(
    (other) => (other.role === 'object' && other.head) || other.startsItem,
  );
  if (!previous || (phrase.conjunction === 'but' && opener.kind !== 'clause')) return undefined;
  // In "acute and maintenance treatment", the left side is only an adjective of the right.
  const followsAdjective =
    isBare &&
    !previous.holds('condition', 'purpose', 'person', 'age') &&
    (previous.opensWith('in', 'for') || (previous.opensWith('with') && !phrase.hasLeadInNoun));
  const isOutcome =
    isBare &&
    (previous.opener.label === 'to' || previous.role === 'digression') &&
    previous.role !== 'object' &&
    !phrase.hasLeadInNoun;
  // "After induction or consolidation treatment of X" is one setting.
  const continuesSetting = isBare && phrase.conjunction === 'or' && !phrase.followsPunctuation;
  if (continuesSetting && previous.opensWith('After') && head === 'purpose') return previous;
  if (statesPurpose(phrase) && object && !followsAdjective && !isOutcome) {
    return earlier.findLast(({ isLeadIn }) => isLeadIn) ?? object;
  }
  // An age may be one member of a list of risk factors.
  if (isBare && previous.role === 'digression' && head === 'person' && !phrase.holds('person'))
    return previous;
  const patients = head === 'person' && earlier.findLast(({ role }) => role === 'patients');
  if (patients && !followsAdjective && (isBare || opener.kind === 'preposition')) return patients;
  // "Due to A, B of the liver, and C" goes on with the list that holds B.
  const member = earlier.findLast((other) => other.head === 'condition');
  const continuesList = member?.conjunction === ',' && member.isBare && phrase.followsPunctuation;
  if (isBare && head === 'condition' && continuesList && previous.opensWith('of')) return member;
  if (isBare) return object && continuesObjects(phrase, previous, object) ? object : previous;
  if (opener.kind === 'regimen' || (!head && next?.opener.kind === 'regimen')) {
    return earlier.findLast((other) => other.role === 'manner' || other.opener.kind === 'regimen');
  }
  if (opener.label === 'with' && previous.opener.kind === 'exclusion') return previous;
  // "Who failed A or for whom it is unsuitable" offers a choice between two clauses.
  const relative = earlier.findLast((other) => !other.isBare && other.opensWith('who'));
  if (relative && phrase.opensWith('when') && next?.opener.kind === 'exclusion') return relative;
  const continuesAside =
    previous.role === 'aside' && !(phrase.followsPunctuation && opener.kind === 'aside');
  if (isKind(opener, 'history', 'aside') && continuesAside) return previous;
  const twins = earlier.filter((other) => !other.isBare && other.opener.label === opener.label);
  const twin =
    twins.findLast((other) => head === 'condition' && other.head === head) ?? twins.at(-1);
  const opensCriterion = opener.kind !== 'preposition' || opener.label === 'with';
  const clause =
    opener.kind === 'clause'
      ? earlier.findLast((other) => !other.isBare && other.opener.kind === 'clause')
      : undefined;
  return twin ?? clause ?? (opensCriterion ? earlier.findLast(isCriterion) : undefined);
}
