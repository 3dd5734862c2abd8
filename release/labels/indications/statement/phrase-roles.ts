import { isInfection, isNarrower } from '../../vocabulary/conditions/hierarchy';
import { isTreatment, TREATMENT } from '../../vocabulary/purposes';
import { isKind } from '../keywords/keywords';
import { findGovernor } from './governors';
import { findPurpose, isLeadIn } from './lead-ins';
import { findParallel } from './parallels';
import type { Phrase, Role } from './phrases';

/** True when "and" or "or" closes the list of conditions that goes on from `phrase`. */
function reachesLastMember({ conjunction, head, next, followsPunctuation }: Phrase): boolean {
  if (/and|or|;/.test(conjunction) && (head === 'condition' || followsPunctuation)) return true;
  if (!next) return false;
  return (conjunction === ',' && /and|or/.test(next.conjunction)) || reachesLastMember(next);
}

function isDigression(phrase: Phrase): boolean {
  const { opener, governor, parallel, next, head } = phrase;
  if (opener.kind === 'digression' || (phrase.conjunction === 'but' && !parallel)) return true;
  // "Treatment of gout to reduce pain" adds only an outcome.
  const isOutcome = opener.label === 'to' && phrase.isLeadIn && isTreatment(phrase.purpose);
  const followsObject =
    governor.words.at(-1)?.label !== 'therapy' && governor.findObjectCondition();
  if (isOutcome && head !== 'person' && !phrase.startsItem && followsObject) return true;
  if (!phrase.isBare || !parallel) return false;
  // In "…, and melanoma is …" the conjunction opens a new clause.
  if (phrase.followsPunctuation && next?.opener.label === 'have' && !next.conjunction) return true;
  // In "diagnosis of A, B, C", a list without a conjunction, B and C may be uses of their own.
  const takesPurpose = head === 'condition' && !isTreatment(phrase.purpose);
  const isOpenList = parallel.role === 'object' && !/and|or/.test(parallel.conjunction);
  if (takesPurpose && isOpenList && !reachesLastMember(phrase)) return true;
  // In "treatment of A due to B; C", C may be another cause.
  const mayBeCause =
    parallel.governor.isLeadIn &&
    !parallel.conjunction &&
    parallel.next?.role === 'setting' &&
    parallel.next.condition;
  if (phrase.conjunction === ';' && mayBeCause && phrase.condition !== parallel.condition)
    return true;
  // In "imaging of the head, and gout" it is unclear which list goes on.
  const followsNoun = parallel.role === 'attribute' && parallel.head === 'word';
  const isAmbiguous =
    parallel.role === 'digression' ||
    (followsNoun && opener.kind === 'preposition' && governor.role !== 'patients');
  return head === 'condition' && isAmbiguous;
}

/** True when `phrase` returns from an aside or a digression to the patients. */
function resumesStatement({ opener, governor, head, isBare, followsPunctuation }: Phrase): boolean {
  if (opener.kind === 'clause') return opener.label === 'who';
  const namesDisease = opener.label === 'with' && head === 'condition' && governor.awaitsObject;
  const isOfPatients =
    governor.role === 'aside' && !(governor.opensWith('when') && governor.head === 'word');
  return (
    (followsPunctuation && !isBare) ||
    (namesDisease && (isOfPatients || governor.head === 'generic'))
  );
}

function findPrepositionRole(phrase: Phrase): Role {
  const { role, awaitsObject, opener } = phrase.governor;
  const { label } = phrase.opener;
  if (
    label === 'as' ||
    (label === 'of' && role === 'manner' && !(phrase.condition && awaitsObject))
  )
    return 'manner';
  const isPartner = role === 'partner' || (opener.kind === 'regimen' && label !== 'of');
  if (isPartner && !phrase.opensWith('in', 'for')) return 'partner';
  // An unknown verb after "to" may as well cause its object as treat it.
  const hasUnknownVerb = label === 'to' && phrase.words[0]?.kind === 'word';
  if (role === 'setting' || label === 'on' || hasUnknownVerb) return 'setting';
  // "Immunisation of adults against X".
  const resumesUse =
    phrase.opensWith('for', 'to') || (label === 'of' && !!phrase.condition && !!phrase.purpose);
  const describesPatients = role === 'attribute' || (role === 'patients' && !resumesUse);
  return awaitsObject && label !== 'with' && !describesPatients ? 'object' : 'attribute';
}

function findRole(phrase: Phrase): Role {
  const { opener, governor, head, isBare, parallel } = phrase;
  if (isDigression(phrase)) return 'digression';
  if (phrase.isLeadIn) return 'object';
  if (head === 'person' && phrase.opensWith('in', 'for')) return 'patients';
  if (isBare ? parallel?.isLeadIn : opener.kind === 'useVerb') return 'object';
  if (!resumesStatement(phrase)) {
    if (governor.hasRole('aside', 'digression')) return governor.role;
    // "After oral therapy as monotherapy" goes on about that therapy.
    const isTherapy =
      governor.role === 'setting' && governor.head !== 'condition' && !governor.awaitsObject;
    if (isTherapy && (opener.label === 'as' || isKind(opener, 'regimen', 'setting')))
      return 'aside';
  }
  if (head === 'person' && phrase.opensWith('of', 'to')) return 'patients';
  // An example shares the role of its list. A subgroup ("including patients with") has none.
  const isSubgroup = !head || head === 'person' || phrase.words[0]?.label === 'symptoms';
  if (opener.kind === 'example')
    return isSubgroup || governor.role === 'patients' ? 'digression' : governor.role;
  if (opener.kind === 'clause') return 'attribute';
  if (opener.kind === 'regimen') return 'manner';
  if (isKind(opener, 'history', 'aside', 'exclusion')) return 'aside';
  if (!isKind(opener, 'setting', 'cause')) return findPrepositionRole(phrase);
  return governor.hasRole('manner', 'partner') ? 'partner' : 'setting';
}

/** "Treatment of patients with X", "symptoms due to X" and "disease caused by a virus" are for X. */
function findConditionRole(phrase: Phrase): Role {
  const { role, opener, governor, purpose } = phrase;
  if (!phrase.hasRole('attribute', 'patients', 'setting')) return role;
  if (opener.kind === 'cause' && isInfection(phrase.condition)) {
    if (!isTreatment(purpose) || governor.head === 'generic' || phrase.head === 'word')
      return 'object';
    if (isInfection(governor.findObjectCondition())) return 'digression';
  }
  const hasSymptoms =
    governor.words.at(-1)?.label === 'symptoms' && phrase.opensWith('In', 'caused by');
  const isObject = role !== 'setting' ? isTreatment(purpose) : hasSymptoms;
  return isObject && governor.awaitsObject ? 'object' : role;
}

/** True when `phrase` says what the medicine is for, with a term or in unknown words. */
function namesObject(phrase: Phrase): boolean {
  const { role, head, words, next, parallel } = phrase;
  const isDisease = role === 'attribute' && phrase.opensWith('with') && !next?.opensWith('with');
  const isAction = role === 'setting' && phrase.opensWith('to');
  if (role !== 'object' && !isDisease && !isAction) return false;
  if (head === 'word' || phrase.holds('condition', 'measure')) return true;
  // "Psychotic symptoms" names an object, and "psychotic symptoms of" still awaits one.
  const isSpecified = words.at(-2)?.kind === 'word' || parallel?.head === 'condition';
  return (
    head === 'generic' && isSpecified && words.at(-1)?.label !== 'therapy' && !next?.opensWith('of')
  );
}

/** "To lower cholesterol in patients with hyperlipidaemia" treats the hyperlipidaemia. */
function treatsCondition({ words, purpose, role }: Phrase, condition: string): boolean {
  return words.some(({ kind, label }) => {
    const isTreated = kind === 'condition' && role === 'object' && isTreatment(purpose);
    const isFamily = condition === label || isNarrower(condition, label);
    const isChanged = kind === 'measure' && (role === 'object' || role === 'digression');
    return !!purpose && (isChanged || isTreated) && isFamily;
  });
}

/** True for an object, an aim ("to reduce") or an unknown function ("as a carrier of calories"). */
function namesOtherUse(phrase: Phrase): boolean {
  const { words, role, head, purpose, awaitsObject, next, governor } = phrase;
  if (role === 'manner')
    return phrase.opensWith('as') && head === 'word' && !!next?.opensWith('of', 'in');
  if (role === 'setting' && phrase.opensWith('to')) return governor.head !== 'word';
  if (role === 'attribute' || role === 'setting')
    return phrase.opensWith('for') && !!phrase.condition;
  const isAim = words[0]?.kind === 'purpose' && words[0].label !== TREATMENT;
  return (
    (role === 'object' && !!purpose && !awaitsObject) || (isAim && phrase.opensWith('to', 'for'))
  );
}

/** The role of the patients' condition depends on the object, which may stand after it. */
function revisePatientConditions(phrases: Phrase[], hasOtherPurpose: boolean): void {
  for (const phrase of phrases) {
    const { condition, governor, role, head, next } = phrase;
    const isStemSetting = phrase.opensWith('in') && next?.startsItem;
    const isOfPatients =
      governor.role === 'patients' || head === 'person' || role === 'attribute' || isStemSetting;
    if (!condition || !isOfPatients || phrase.hasRole('aside', 'digression')) continue;
    const isTreated = phrases.some((other) => treatsCondition(other, condition));
    if (isTreated && role !== 'object')
      Object.assign(phrase, { role: 'object', purpose: undefined });
    // Without a lead-in, "in patients with X" treats X only if the statement names no other use.
    if (isTreated || role !== 'object' || phrase.purpose || phrase.opensWith('for')) continue;
    if (isStemSetting ? !next?.condition : hasOtherPurpose || phrases.some(namesOtherUse))
      phrase.role = 'attribute';
  }
}

/** Gives each phrase its role, from its connective and the phrase that it depends on. */
export function assignRoles(phrases: Phrase[], hasOtherPurpose: boolean): void {
  const earlier: Phrase[] = [];
  let itemIndex = 0;
  for (const phrase of phrases) {
    if (phrase.startsItem) itemIndex = phrase.index;
    if (phrase.conjunction) phrase.parallel = findParallel(phrase, earlier.slice(itemIndex));
    if (phrase.parallel && phrase.isBare) phrase.opener = phrase.parallel.opener;
    phrase.governor = findGovernor(phrase, earlier);
    phrase.isLeadIn = isLeadIn(phrase);
    phrase.purpose = findPurpose(phrase, earlier);
    phrase.role = findRole(phrase);
    if (phrase.condition) phrase.role = findConditionRole(phrase);
    const opensObject = phrase.governor.awaitsObject || phrase.opener.kind === 'useVerb';
    phrase.isLeadIn &&= phrase.role === 'object';
    phrase.awaitsObject = (opensObject || phrase.isLeadIn) && !namesObject(phrase);
    earlier.push(phrase);
  }
  revisePatientConditions(phrases, hasOtherPurpose);
}
