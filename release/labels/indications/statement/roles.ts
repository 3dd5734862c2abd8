import { isBroad, isSymptom } from '../../vocabulary/conditions/breadth';
import {
  areAlike,
  isGeneral,
  isInfection,
  isNarrower,
  isSettingOnly,
} from '../../vocabulary/conditions/hierarchy';
import { isNamedEffect, isTreatment, MANAGEMENT } from '../../vocabulary/purposes';
import { joinKeywords, listMembers, type Keyword } from '../keywords/keywords';
import { attachPhrase } from './attachment';
import { findRole, type Role } from './grammar';
import type { Phrase } from './phrases';

export const isOtherAim = (word: Keyword): boolean => word.kind === 'purpose' && !isTreatment(word);

/** True for a phrase that may name an aim of its own: "to lower urate". */
function mayNameUse({ head, link, startsItem, connective, conjunction }: Phrase): boolean {
  if (head === 'purpose' && (startsItem || connective?.label === 'when')) return true;
  const opensUse = ['for', 'to', 'as'].includes(link) && !/\w/.test(conjunction);
  return opensUse && (head === 'purpose' || head === 'condition');
}

/** In "A patients with B", "patients with A who have B" and "with A, and B", B may be the target. */
function hasRival({ head, condition, purpose, parallel, next }: Phrase, later: Phrase[]): boolean {
  const rival = next?.head === 'condition' && next.condition?.label;
  if (rival && rival !== condition?.label && !isSettingOnly(rival)) {
    const isCloser = head === 'person' ? next.link === 'with' : next.link === 'clause';
    if (isCloser) return head === 'person' || !isBroad(rival);
    if (next.conjunction === 'and' && isSymptom(next.condition)) return !isSymptom(condition);
    const conjunction = later.find(mayNameUse)?.words.some(isOtherAim) ? 'and' : ', and';
    if (next.conjunction === conjunction && !parallel) return !areAlike(condition, next.condition);
  }
  // To manage patients may be only to relieve one symptom, or to support another treatment.
  const mayBeSupport = purpose?.label === MANAGEMENT || isGeneral(condition?.label ?? '');
  const hasSetting = later.some(({ connective }) => /^(?:In|After)$/.test(connective?.label ?? ''));
  const hasSymptom = later.some(({ words }) => words.some(isSymptom));
  return mayBeSupport && !isSymptom(condition) && (hasSetting || hasSymptom);
}

/** `isOtherUseKnown` is true for a diagnostic agent, and under a heading such as "Prevention of falls". */
function isTreated(phrase: Phrase, phrases: Phrase[], isOtherUseKnown: boolean): boolean {
  const { role, link, head, words, purpose, governor, parallel, condition, index, next } = phrase;
  const isCandidate = role === 'patients' ? governor.awaitsObject : role === 'object';
  if (!condition || !isCandidate || isSettingOnly(condition.label)) return false;
  if (governor.hasLink('setting', 'cause')) return false;
  // A replacement therapy supplies what a cancer depletes.
  const isReplacement = phrases[0]?.words.some(({ label }) => label === 'replacement');
  if (isReplacement && isNarrower(condition.label, 'Cancer')) return false;
  // "Pain or discomfort due to X" treats the pain, and "with A, B and no C" only describes with B.
  if (governor.role === 'aspect' && governor.parallel?.isTreated && link !== 'of') return false;
  if (link === 'with' && phrase.conjunction === ',' && next?.head === 'exclusion') return false;
  const isOfPatients = head === 'person' || phrase.hasLink('in', 'with', 'clause', 'association');
  const later = phrases.slice(index + 1);
  if (isOfPatients && hasRival(phrase, later)) return false;
  // To prevent the symptoms of a disease is not to prevent it, unless it is an infection.
  const followsSymptom = governor.head === 'symptom' && governor.governor.role !== 'manner';
  const isSymptomOnly = followsSymptom || words.at(-1)?.kind === 'symptom';
  const isItself = !isOfPatients && (!isSymptomOnly || isInfection(condition.label));
  if (purpose) return isItself || listMembers(purpose).some(isTreatment);

  // Without a purpose, a trait or the label of an item is treated only if nothing else could be.
  const isLabel = phrase.startsItem && next?.startsItem && [link, next.link].includes('none');
  const earlier = phrases.slice(0, index).filter((each) => !each.isTreated);
  const continuesTrait = earlier.at(-1)?.role === 'context' && earlier.at(-1)?.link === 'with';
  const titlesAim =
    link === 'none' && later.find((each) => each.startsItem)?.words.some(isOtherAim);
  if (!isOfPatients && !isLabel && !titlesAim && !continuesTrait) return true;
  const followsUse = earlier.some((each) => each.role === 'unread' || each.holds('condition'));
  return !isOtherUseKnown && (!followsUse || !!parallel?.isTreated) && !later.some(mayNameUse);
}

/** "To lower cholesterol in patients with hyperlipidaemia" treats the hyperlipidaemia. */
function isTreatedThroughMeasure(phrase: Phrase, phrases: Phrase[]): boolean {
  const name = phrase.condition?.label;
  if (!name || phrase.role !== 'context' || !phrase.hasLink('with', 'in')) return false;
  return phrases
    .filter(({ role, purpose }) => role === 'object' && purpose && isTreatment(purpose))
    .flatMap(({ words }) => words.filter(({ kind }) => kind === 'measure'))
    .some(({ label }) => label === name || isNarrower(name, label));
}

/** "Treatment and prevention of" has both purposes; "prophylaxis to reduce" keeps the first. */
function findPurpose(phrase: Phrase, previous?: Phrase): Keyword | undefined {
  const { words, governor, parallel, conjunction } = phrase;
  const purposes = words.filter(({ kind }) => kind === 'purpose');
  const own = purposes.find((purpose) => !isTreatment(purpose)) ?? purposes[0];
  const closingRoles: Role[] = conjunction === ',' ? ['context', 'aspect'] : ['context'];
  const isOpen = previous?.awaitsObject && !previous.hasRole(...closingRoles);
  const shared = isOpen && parallel?.hasRole('aim', 'aspect') ? parallel.purpose : undefined;
  if (!own || !phrase.hasRole('aim', 'object')) return shared ?? governor.purpose;
  if (shared && !(isTreatment(shared) && isTreatment(own)))
    return joinKeywords(shared, conjunction, own);
  const outer = governor.awaitsObject && conjunction !== ';' ? governor.purpose : undefined;
  return isTreatment(own) && !isTreatment(outer) ? outer : own;
}

/** In "a fall in X" and "late detection of X", X completes words that may name the use. */
function mayBeComplement(phrase: Phrase): boolean {
  const { link, governor } = phrase;
  if (governor.condition) return link === 'of' && phrase.holds('conjunction', 'restrictor');
  if (governor.hasRole('unread', 'context') && governor.holds('unknown')) return true;
  if (governor.role === 'unread') return governor.words.some(isNamedEffect);
  return link === 'of' && governor.head === 'unknown';
}

/** True where a rule of the grammar fits, but the words have a second reading. */
function isAmbiguous(phrase: Phrase): boolean {
  const { role, link, governor, purpose, parallel, isBare, conjunction } = phrase;
  // Only a regimen takes its partner with "to". Any other "to" opens an unknown aim.
  if (role === 'partner')
    return link === 'to' ? !governor.holds('regimen') : governor.role === 'aim';
  // "Treatment of gout to reduce pain" adds only an outcome.
  if (role === 'aim' && isTreatment(purpose)) return !governor.awaitsObject;
  // One purpose of "to quell or prevent" is never shown alone.
  if (role === 'aim' && isBare && parallel?.head === 'unknown') return true;
  if (isBare && !isTreatment(purpose) && phrase.hasRole('aim', 'manner'))
    return parallel?.next === phrase && parallel.role !== role && parallel.awaitsObject;
  // In "prevention of A; B" and in "for A and in B", B may be a use of its own.
  const mayBeUse = (role === 'object' && isBare) || (role === 'aspect' && conjunction === ';');
  if (mayBeUse && !isTreatment(purpose) && phrase.isUnclosed()) return true;
  const isJoined = !!parallel || (/\w/.test(conjunction) && governor.link !== 'with');
  if (role === 'context' && isJoined && parallel?.role !== 'context') return true;
  return phrase.hasRole('context', 'aspect') && mayBeComplement(phrase);
}

/** "Disease caused by a virus" is that infection, and a vaccine prevents both. */
function findPathogenRole({ governor, purpose }: Phrase): Role {
  if (governor.role === 'object' && !(governor.isTreated && isTreatment(purpose))) return 'object';
  return isInfection(governor.condition?.label) ? 'unread' : 'context';
}

/** Reads `phrases` from left to right. `isOtherUseKnown` is as for `isTreated`. */
export function assignRoles(phrases: Phrase[], isOtherUseKnown: boolean): void {
  phrases.forEach((phrase, index) => {
    attachPhrase(phrase, phrases.slice(0, index));
    const { link, head, governor } = phrase;
    phrase.role = findRole(governor, link, head);
    phrase.purpose = findPurpose(phrase, phrases[index - 1]);
    if (phrase.role === 'context' && link === 'cause' && isInfection(phrase.condition?.label))
      phrase.role = findPathogenRole(phrase);
    phrase.isTreated = isTreated(phrase, phrases, isOtherUseKnown);
    if (phrase.role === 'object' && phrase.condition && !phrase.isTreated) phrase.role = 'context';
    if (isAmbiguous(phrase)) Object.assign(phrase, { role: 'unread', isTreated: false });
    const namesObject = phrase.isTreated || phrase.hasRole('object', 'unread', 'digression');
    phrase.awaitsObject = phrase.role === 'aim' || (governor.awaitsObject && !namesObject);
  });
  for (const phrase of phrases.filter((each) => isTreatedThroughMeasure(each, phrases)))
    Object.assign(phrase, { role: 'object', isTreated: true, purpose: undefined });
}
