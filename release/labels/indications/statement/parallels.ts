import { isKind } from '../keywords/keyword';
import type { ParsedPhrase } from './phrase-roles';
import { holdsKind, type Phrase } from './phrases';

function isCriterion({ opener, role, governor }: ParsedPhrase): boolean {
  if (opener?.label === 'with') return role === 'attribute' || role === 'object';
  const opensCriterion = isKind(
    opener,
    'clause',
    'setting',
    'cause',
    'history',
    'aside',
    'exclusion',
  );
  return opensCriterion && governor?.role !== 'aside';
}

function findByOpener(
  phrase: Phrase,
  earlier: ParsedPhrase[],
  next?: Phrase,
): ParsedPhrase | undefined {
  const { opener, head } = phrase;
  if (isKind(opener, 'regimen') || (!head && isKind(next?.opener, 'regimen'))) {
    return earlier.findLast(({ role, opener }) => role === 'manner' || isKind(opener, 'regimen'));
  }
  if (isKind(opener, 'history', 'aside') && earlier.at(-1)?.role === 'aside') return earlier.at(-1);
  const twin = earlier.findLast(
    (other) =>
      other.opener?.kind === opener?.kind && other.opener?.label === opener?.label && !other.isBare,
  );
  if (isKind(opener, 'preposition') && opener?.label !== 'with') return twin;
  return twin ?? earlier.findLast((other) => !other.isBare && isCriterion(other));
}

/** "A due to X and B due to Y" lists A and B, but "A due to X or B" lists X and B. */
function findEarlierCondition(
  phrase: Phrase,
  earlier: ParsedPhrase[],
  next?: Phrase,
): ParsedPhrase | undefined {
  const previous = earlier.at(-1);
  const object = earlier.findLast(({ role, head }) => role === 'object' && head);
  if (!previous || !object || previous === object) return previous;
  if (phrase.conjunction === ';') return previous.role === 'digression' ? previous : object;
  const repeatsOpener = earlier
    .slice(object.index + 1)
    .some(
      ({ opener, head, governor }) =>
        governor === object &&
        opener?.label === next?.opener?.label &&
        (head === 'person') === (next?.head === 'person') &&
        !next?.conjunction,
    );
  const followsPatients = previous.role === 'patients' && !holdsKind(previous, 'condition');
  const closesOuterList =
    phrase.followsPunctuation && phrase.conjunction !== ',' && previous.conjunction !== ',';
  const leavesClause =
    closesOuterList &&
    phrase.conjunction === 'or' &&
    previous.opener?.label === 'have' &&
    previous.role === 'aside';
  if (phrase.head !== 'condition')
    return (repeatsOpener && followsPatients) || leavesClause ? object : previous;
  return followsPatients || repeatsOpener || closesOuterList ? object : previous;
}

/** The earlier phrase that the conjunction of `phrase` joins it to, if there is one of its shape. */
export function findParallel(
  phrase: Phrase,
  earlier: ParsedPhrase[],
  next?: Phrase,
): ParsedPhrase | undefined {
  const previous = earlier.at(-1);
  if (phrase.conjunction === 'but' && !isKind(phrase.opener, 'clause', 'exclusion'))
    return undefined;
  if (
    statesPurpose(phrase, next) &&
    (phrase.opener ||
      previous?.role !== 'object' ||
      previous.head === 'condition' ||
      previous.opener?.label === 'of')
  ) {
    const leadIn = earlier.findLast(
      ({ role, opener }) => role === 'object' && opener?.label !== 'of',
    );
    if (leadIn) return earlier.findLast(({ isLeadIn }) => isLeadIn) ?? leadIn;
  }
  if (phrase.head === 'person' && (!phrase.opener || phrase.opener.kind === 'preposition')) {
    const isModifier =
      !phrase.opener && previous?.opener?.label === 'in' && previous.head !== 'condition';
    const patients = earlier.findLast(({ role }) => role === 'patients');
    if (patients && !isModifier && previous?.head !== 'person') return patients;
    if (previous?.head === 'person') return previous;
  }
  return phrase.opener
    ? findByOpener(phrase, earlier, next)
    : findEarlierCondition(phrase, earlier, next);
}

/** True for "treatment of X" and "to treat X", and false for "radiation treatment". */
export function statesPurpose(phrase: Phrase, next?: Phrase): boolean {
  if (!holdsKind(phrase, 'purpose')) return false;
  if (phrase.opener && !isKind(phrase.opener, 'preposition', 'useVerb', 'regimen')) return false;
  const isNoun = phrase.head === 'purpose';
  return (
    (!isNoun && (!!phrase.opener || isKind(phrase.words[0], 'purpose'))) ||
    next?.opener?.label === 'of' ||
    /^(?:for|to|as)$/.test(phrase.opener?.label ?? '')
  );
}
