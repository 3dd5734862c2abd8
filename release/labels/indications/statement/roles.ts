import {
  isInfection,
  isNarrower,
  isSettingOnly,
  mayExemplify,
} from '../../vocabulary/conditions/hierarchy';
import { isEffect, isNamedEffect, isTreatment, TREATMENT } from '../../vocabulary/purposes';
import { joinKeywords, type Keyword } from '../keywords/keywords';
import { findGovernor, findParallel } from './attachment';
import { findRole, type Role } from './grammar';
import type { Phrase } from './phrases';

/** "Treatment and prevention of" has both purposes; "prophylaxis to reduce" keeps the first. */
function findPurpose(phrase: Phrase, previous?: Phrase): Keyword | undefined {
  const { words, governor, parallel, conjunction } = phrase;
  const purposes = words.filter(({ kind }) => kind === 'purpose');
  const own = purposes.find((purpose) => !isTreatment(purpose)) ?? purposes[0];
  const isOpen = previous?.awaitsObject && previous.role !== 'context';
  const shared = isOpen && parallel?.role === 'aim' ? parallel.purpose : undefined;
  if (!own || !phrase.hasRole('aim', 'object')) return shared ?? governor.purpose;
  if (shared && !isEffect(shared))
    return isEffect(own) ? shared : joinKeywords(shared, conjunction, own);
  const outer = shared ?? (governor.awaitsObject ? governor.purpose : undefined);
  return isTreatment(own) && !isTreatment(outer) ? outer : own;
}

/** True when `phrase` or a later one names an aim or an unknown function: "to bind urate". */
function namesOtherUse(phrase: Phrase | undefined, isNested = false): boolean {
  if (!phrase) return false;
  const { head, startsItem, conjunction, connective, next } = phrase;
  const isUse = phrase.hasLink('for', 'to', 'as') && !/\w/.test(conjunction);
  if (head === 'purpose' && connective?.label === 'when' && next?.link !== 'with') return true;
  if (head === 'purpose' && (isUse || startsItem)) return !isNested || !!next;
  if (isUse && (head === 'condition' || (head === 'unknown' && !isNested))) return true;
  const opensAside = !!connective && connective.kind !== 'preposition';
  const isPartner = phrase.holds('regimen') && next?.head !== 'purpose';
  return namesOtherUse(isPartner ? next?.next : next, isNested || opensAside);
}

/** The patients' condition is the object only of a treatment, or of a statement with no other use. */
function isTreated(phrase: Phrase, hasOtherPurpose: boolean, previous?: Phrase): boolean {
  const { role, link, head, words, purpose, governor, condition, next } = phrase;
  const isCandidate = role === 'patients' ? governor.awaitsObject : role === 'object';
  if (!condition || !isCandidate || governor.link === 'setting' || isSettingOnly(condition.label))
    return false;
  const isOfPatients = head === 'person' || phrase.hasLink('in', 'with', 'clause', 'association');
  const isLabel = phrase.startsItem && next?.startsItem && [link, next.link].includes('none');
  // In "patients with A who have B" and "A patients with B", either may be the one that is treated.
  const conflictingLink = head === 'person' ? 'with' : link === 'with' && 'clause';
  const conflict = next?.link === conflictingLink && next.condition;
  if (conflict && conflict.label !== condition.label && !isSettingOnly(conflict.label))
    return false;
  const mayBeTrait =
    isOfPatients || isLabel || (previous?.role === 'context' && previous.link === 'with');
  if (!purpose) return !mayBeTrait || !(hasOtherPurpose || namesOtherUse(next));
  // To prevent the symptoms of a disease is not to prevent it, unless it is an infection.
  const followsSymptom = governor.head === 'symptom' && governor.parallel?.role !== 'aim';
  const isSymptom =
    (followsSymptom || words.at(-1)?.kind === 'symptom') && !isInfection(condition.label);
  return isTreatment(purpose) || !(isOfPatients || isSymptom || governor.link === 'with');
}

/** True when the condition of `phrase` may be the object of a use, and so no context. */
function mayBeObject(phrase: Phrase): boolean {
  const { link, governor, purpose, parallel } = phrase;
  // "In A and in B" may list uses, and "of the head and neck, and B" hides a conjunction.
  if (link === 'in' && parallel?.role === 'unread') return true;
  if (governor.condition) return link === 'of' && phrase.holds('conjunction');
  if (governor.role === 'aim') return false;
  // In "a fall in X" and "late detection of X", X completes an unknown noun or an unread purpose.
  if (governor.holds('unknown') && governor.hasRole('unread', 'context')) return true;
  const own = governor.words.findLast(({ kind }) => kind === 'purpose');
  const isComplement = !!own || (link === 'of' && governor.head === 'unknown');
  return isComplement && !governor.holds('symptom') && (own ?? purpose)?.label !== TREATMENT;
}

/** The cases in which a role depends on more than the grammar's three columns. */
function refineRole(phrase: Phrase): Role {
  const { role, link, governor, purpose, condition, parallel, isBare } = phrase;
  if (phrase.hasRole('context', 'aspect') && mayBeObject(phrase)) return 'unread';
  // Only a regimen takes its partner with "to". Any other "to" opens an unknown aim.
  if (role === 'partner' && link === 'to' && !governor.holds('regimen')) return 'unread';
  // "After the birth of an infant" names no patients.
  if (role === 'patients' && link === 'of' && governor.link === 'setting') return 'unread';
  // "Treatment of gout to reduce pain" adds only an outcome.
  if (role === 'aim' && !governor.awaitsObject && isTreatment(purpose)) return 'unread';
  // One purpose of "to quell or prevent" is never shown alone.
  const followsUnknown = parallel?.next === phrase && parallel.head === 'unknown';
  if (role === 'aim' && isBare && followsUnknown && !isTreatment(purpose)) return 'unread';
  // In "prevention of A; B", B may be a use of its own.
  if (role === 'object' && isBare && !isTreatment(purpose) && phrase.isUnclosed())
    return 'digression';
  if (role !== 'context' || link !== 'cause' || !isInfection(condition?.label ?? '')) return role;
  // "Disease caused by a virus" is that infection, and a vaccine prevents both.
  if (governor.role === 'object' && !(governor.isTreated && isTreatment(purpose))) return 'object';
  return isInfection(governor.condition?.label ?? '') ? 'unread' : role;
}

/** "To lower cholesterol in patients with hyperlipidaemia" treats the hyperlipidaemia. */
function isTreatedThrough(name: string, { words, purpose, role, condition }: Phrase): boolean {
  if (role !== 'object' || !purpose || !isTreatment(purpose)) return false;
  const measures = words.filter(({ kind }) => kind === 'measure').map(({ label }) => label);
  const isRepeated = !isNamedEffect(purpose) && condition?.label === name;
  return isRepeated || measures.some((label) => name === label || isNarrower(name, label));
}

/** Reads `phrases` from left to right. `hasOtherPurpose` is true under "Prevention of falls". */
export function assignRoles(phrases: Phrase[], hasOtherPurpose: boolean): void {
  let itemIndex = 0;
  phrases.forEach((phrase, index) => {
    if (phrase.startsItem) itemIndex = index;
    const parallel = findParallel(phrase, phrases.slice(itemIndex, index));
    const isBare = phrase.hasLink('none', 'example') && phrase.head !== 'exclusion';
    phrase.index = index;
    phrase.parallel = parallel;
    phrase.isBare = isBare && !!parallel;
    if (parallel && isBare) {
      phrase.link = parallel.link;
      phrase.connective = parallel.connective;
    }
    phrase.governor = findGovernor(phrase, phrases.slice(0, index));
    const isLoose = isBare && !parallel && /\w|;/.test(phrase.conjunction);
    phrase.role = isLoose ? 'unread' : findRole(phrase.governor, phrase.link, phrase.head);
    phrase.purpose = findPurpose(phrase, phrases[index - 1]);
    phrase.role = refineRole(phrase);
    const opensWithSetting = phrase.startsItem && phrase.link === 'setting';
    const hasUnreadName = phrase.hasRole('unread', 'partner') && phrase.holds('condition');
    const mayBeAim = hasUnreadName || (phrase.role === 'unread' && phrase.link === 'to');
    hasOtherPurpose ||= opensWithSetting || mayBeAim || !isTreatment(phrase.purpose);
    // In "tachycardia, including thyrotoxicosis", the example is a cause.
    const family = phrase.governor.condition ?? parallel?.condition;
    if (phrase.link === 'example' && !mayExemplify(phrase.condition, family))
      phrase.condition = undefined;
    phrase.isTreated = isTreated(phrase, hasOtherPurpose, phrases[index - 1]);
    const mayFollowUse = parallel?.isTreated || parallel?.role === 'unread';
    if (phrase.role === 'object' && phrase.condition && !phrase.isTreated)
      phrase.role = mayFollowUse && phrase.link === 'in' ? 'unread' : 'context';
    // "Gout and its symptoms in patients" and "feigned gout patients" have named their object.
    const hidesName = phrase.holds('condition') && !phrase.condition;
    const followsObject =
      phrase.role === 'patients' && (hidesName || phrase.governor.parallel?.isTreated);
    const namesObject =
      phrase.isTreated || followsObject || phrase.hasRole('object', 'unread', 'digression');
    phrase.awaitsObject = phrase.role === 'aim' || (phrase.governor.awaitsObject && !namesObject);
  });
  for (const phrase of phrases.filter(({ role }) => role === 'context')) {
    const name = phrase.hasLink('with', 'in', 'clause') && phrase.condition?.label;
    if (name && phrases.some((other) => isTreatedThrough(name, other)))
      Object.assign(phrase, { role: 'object', isTreated: true, purpose: undefined });
  }
}
