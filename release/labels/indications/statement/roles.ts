import { isInfection, isNarrower, isSettingOnly } from '../../vocabulary/conditions/hierarchy';
import { EFFECT, isTreatment } from '../../vocabulary/purposes';
import { joinKeywords, type Keyword } from '../keywords/keywords';
import { findGovernor, findParallel } from './attachment';
import { findRole, type Role } from './grammar';
import type { Phrase } from './phrases';

/** "Treatment and prevention of" has both purposes; "prophylaxis to reduce" keeps the first. */
function findPurpose(phrase: Phrase, previous?: Phrase): Keyword | undefined {
  const { words, governor, parallel, conjunction } = phrase;
  const purposes = words.filter(({ kind }) => kind === 'purpose');
  const own = purposes.find((purpose) => !isTreatment(purpose)) ?? purposes[0];
  if (!own || !phrase.hasRole('aim', 'object')) return governor.purpose;
  const shared = parallel?.role === 'aim' && previous?.awaitsObject ? parallel.purpose : undefined;
  const isJoined = shared && own.label !== EFFECT && shared.label !== EFFECT;
  if (isJoined) return joinKeywords(shared, conjunction, own);
  const outer = shared ?? (governor.awaitsObject ? governor.purpose : undefined);
  return isTreatment(own) && !isTreatment(outer) ? outer : own;
}

/** True when `phrase` or a later one names an aim or an unknown function: "to bind urate". */
function namesOtherUse(phrase: Phrase | undefined, isNested = false): boolean {
  if (!phrase) return false;
  const { head, startsItem, conjunction, connective, next } = phrase;
  const isUse = phrase.hasLink('for', 'to', 'as') && !/\w/.test(conjunction);
  if (head === 'purpose' && (isUse || startsItem)) return !isNested || !!next;
  if (isUse && (head === 'condition' || (head === 'unknown' && !isNested))) return true;
  const opensAside = !!connective && connective.kind !== 'preposition';
  const isPartner = phrase.holds('regimen') && next?.head !== 'purpose';
  return namesOtherUse(isPartner ? next?.next : next, isNested || opensAside);
}

/** The patients' condition is the object only of a treatment, or of a statement with no other use. */
function isTreated(phrase: Phrase, hasOtherPurpose: boolean): boolean {
  const { role, link, head, words, purpose, governor, condition, next } = phrase;
  const mayBeObject = role === 'patients' ? governor.awaitsObject : role === 'object';
  if (!condition || !mayBeObject || governor.link === 'setting' || isSettingOnly(condition.label))
    return false;
  const isOfPatients = head === 'person' || phrase.hasLink('in', 'with', 'clause', 'association');
  const isLabel = phrase.startsItem && next?.startsItem && [link, next.link].includes('none');
  // In "patients with A who have B", either may be the one that is treated.
  const rival = link === 'with' && next?.link === 'clause' && next.condition;
  if (rival && rival.label !== condition.label && !isSettingOnly(rival.label)) return false;
  if (!purpose) return !(isOfPatients || isLabel) || !(hasOtherPurpose || namesOtherUse(next));
  const isSymptom = governor.head === 'symptom' || words.at(-1)?.kind === 'symptom';
  return isTreatment(purpose) || !(isOfPatients || isSymptom || governor.link === 'with');
}

/** The cases in which a role depends on more than the grammar's three columns. */
function refineRole(phrase: Phrase): Role {
  const { role, link, governor, purpose, condition, isBare } = phrase;
  // In "a fall in X", X is the complement of an unknown noun.
  const isComplement = governor.holds('unknown') && governor.hasRole('unread', 'context');
  if (isComplement && phrase.hasRole('context', 'aspect')) return 'unread';
  // "After the birth of an infant" names no patients.
  if (role === 'patients' && link === 'of' && governor.link === 'setting') return 'unread';
  // "Treatment of gout to reduce pain" adds only an outcome.
  if (role === 'aim' && !governor.awaitsObject && isTreatment(purpose)) return 'unread';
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
  if (role !== 'object' || !purpose) return false;
  const measures = words.filter(({ kind }) => kind === 'measure').map(({ label }) => label);
  const isRepeated = isTreatment(purpose) && condition?.label === name;
  return isRepeated || measures.some((label) => name === label || isNarrower(name, label));
}

/** Reads `phrases` from left to right. `hasOtherPurpose` is true under "Prevention of falls". */
export function assignRoles(phrases: Phrase[], hasOtherPurpose: boolean): void {
  let itemIndex = 0;
  phrases.forEach((phrase, index) => {
    if (phrase.startsItem) itemIndex = index;
    const parallel = findParallel(phrase, phrases.slice(itemIndex, index));
    const isBare = phrase.hasLink('none', 'example') && phrase.head !== 'exclusion';
    [phrase.index, phrase.parallel, phrase.isBare] = [index, parallel, isBare && !!parallel];
    if (parallel && isBare) [phrase.link, phrase.connective] = [parallel.link, parallel.connective];
    phrase.governor = findGovernor(phrase, phrases.slice(0, index));
    const isLoose = isBare && !parallel && /\w|;/.test(phrase.conjunction);
    phrase.role = isLoose ? 'unread' : findRole(phrase.governor, phrase.link, phrase.head);
    phrase.purpose = findPurpose(phrase, phrases[index - 1]);
    phrase.role = refineRole(phrase);
    const opensWithSetting = phrase.startsItem && phrase.link === 'setting';
    hasOtherPurpose ||= opensWithSetting || !isTreatment(phrase.purpose);
    phrase.isTreated = isTreated(phrase, hasOtherPurpose);
    if (phrase.role === 'object' && phrase.condition && !phrase.isTreated) phrase.role = 'context';
    const namesObject = phrase.isTreated || phrase.hasRole('object', 'unread', 'digression');
    phrase.awaitsObject = phrase.role === 'aim' || (phrase.governor.awaitsObject && !namesObject);
  });
  for (const phrase of phrases.filter(({ role }) => role === 'context')) {
    const name = phrase.hasLink('with', 'in', 'clause') && phrase.condition?.label;
    if (name && phrases.some((other) => isTreatedThrough(name, other)))
      Object.assign(phrase, { role: 'object', isTreated: true, purpose: undefined });
  }
}
