import flatMap from 'lodash/flatMap';

import { isNarrower } from '../../vocabulary/conditions/hierarchy';
import { isTreatment } from '../../vocabulary/purposes';
import { EITHER_REGIMEN } from '../../vocabulary/regimens';
import { isKind, joinKeywords, listMembers, type Keyword, type Kind } from '../keywords/keywords';
import { readContexts } from './conditions';
import { PERSON, QUALIFIER, QUALIFIERS_BY_ROLE } from './grammar';
import type { Phrase } from './phrases';

const COURSE: Kind[] = ['stage', 'severity', 'line'];
const UNBADGED: Kind[] = ['modifier', 'restrictor'];
const SINGLE_KINDS: Kind[] = ['weight', 'severity', 'regimen'];
// An exclusion errs on the long side, and can run over the next use.
const SECOND_USE_PATTERN = /,\sor\s.*\b(?:patients|adults|children|women|men)\b/s;
const ITEM_KINDS: Kind[] = ['condition', 'purpose', 'regimen', ...PERSON];

/** Makes one keyword of each list of adjectives. "Refractory or idiopathic" mixes kinds, and gives none. */
function joinAlternatives(words: Keyword[]): Keyword[] {
  const index = words.findIndex(({ kind, label }) => kind === 'conjunction' && label !== ',');
  const [left, conjunction, right] = index > 0 ? words.slice(index - 1) : [];
  if (!left || !conjunction || !right) return words;
  const families = [COURSE, UNBADGED, [left.kind]];
  if (!families.some((kinds) => isKind(left, kinds) && isKind(right, kinds))) return [];
  let list = joinKeywords(left, conjunction.label, right);
  const before = words.slice(0, index - 1);
  for (let last = before.at(-1); last; last = before.at(-1)) {
    const member = last.label === ',' ? before.at(-2) : last;
    if (last !== member && member?.kind === 'modifier' && left.kind === 'stage') return [];
    if (member?.kind !== left.kind) break;
    list = joinKeywords(member, last === member ? '' : ',', list);
    before.length = before.indexOf(member);
  }
  return joinAlternatives([...before, list, ...words.slice(index + 2)]);
}

function listOwnQualifiers(phrase: Phrase): Keyword[] {
  const { words, role, link, head, connective, governor, next } = phrase;
  // A subgroup's history is not required, and nothing treats a disease that is yet to be prevented.
  const isOfAll = role !== 'digression' && governor.link !== 'example';
  if (connective && link === 'history')
    return isOfAll && isTreatment(phrase.purpose) ? [connective] : [];
  // What follows the last of several conditions may describe that one only.
  const followsList = role === 'criterion' && governor.parallel?.isTreated && link !== 'clause';
  // The exclusion in "stage III where surgery is not possible, or metastatic" hides an alternative.
  const isCase = head === 'stage' && next?.connective?.label === 'when';
  const kinds = QUALIFIERS_BY_ROLE[role];
  if (!kinds || link === 'example' || head === 'unknown' || followsList || isCase) return [];
  // The stage of what is prevented is not that of the patients.
  if (role === 'object' && !isTreatment(phrase.purpose) && phrase.holds('stage')) return [];
  const qualifiers = joinAlternatives(words).filter((word) => isKind(word, kinds));
  // "Children aged 2 years and older" is one age.
  const ages = qualifiers.filter(({ kind }) => kind === 'age');
  if (ages.length < 2) return qualifiers;
  const age = ages.reduce((first, second) => joinKeywords(first, '', second));
  return qualifiers.filter(({ kind }) => kind !== 'age').concat(age);
}

/** What holds both for the members so far and for the next, or as one badge for both. */
function addMember(left: Keyword[], phrase: Phrase): Keyword[] {
  const { condition, parallel, conjunction, isBare } = phrase;
  const right = listOwnQualifiers(phrase);
  const isSameCondition = condition?.label === parallel?.condition?.label;
  const merged = flatMap(left, (first) => {
    const isJoined = isKind(first, PERSON) || (isSameCondition && left.length + right.length === 2);
    const key = isJoined && first.kind !== 'weight' ? 'kind' : 'label';
    const second = right.find((word) => word[key] === first[key]);
    return second ? joinKeywords(first, conjunction, second) : [];
  });
  // "Adults and children weighing …" share the weight.
  const sharesWeight = isBare && conjunction.endsWith('and') && !parallel?.holds('weight');
  return merged.concat(right.filter(({ kind }) => sharesWeight && kind === 'weight'));
}

/** "With A and B" requires both, but "for A and B" and "in men and boys" offer a choice. */
function isChoice(phrase: Phrase): boolean {
  const { conjunction, parallel, role, link, head, governor, isBare, startsItem } = phrase;
  const isSubgroup = link === 'example' && !phrase.hasRole('object', 'context');
  if (startsItem || role === 'partner' || isSubgroup) return false;
  if (conjunction.endsWith('or') || (conjunction === ';' && phrase.opensClause)) return true;
  if (head === 'exclusion') return false;
  // A noun group that no rule joins to the one before it may be an item that lost its bullet.
  const isSetOff = link === 'with' && conjunction === ',' && head === 'condition';
  const isStray = role === 'unread' && (link === 'none' ? governor.role !== 'unread' : isSetOff);
  const isAttribute = phrase.hasLink('with', 'clause', 'history', 'aside', 'digression');
  if (!parallel) return (/\w|;/.test(conjunction) && !isAttribute && link !== 'setting') || isStray;
  if (!phrase.hasRole('criterion', 'context', 'unread', 'digression')) return true;
  if (role === 'context' && isBare && parallel.condition) return true;
  return !isAttribute && link === parallel.link && !parallel.hasRole('unread', 'digression');
}

/** The index from which the choice at `phrase` leaves it unsure whom the qualifiers describe. */
function findUnsureIndex(phrase: Phrase, itemIndex: number): number {
  const { parallel, governor, index, role, link, isBare, condition, conjunction } = phrase;
  if (!parallel) return condition && conjunction && link !== 'with' ? governor.index : itemIndex;
  const isRegimen = role === 'manner' && !phrase.holds('line') && !parallel.holds('line');
  if (isRegimen && phrase.awaitsObject && parallel.next?.role === 'partner') return Infinity;
  const isDistant = parallel.index < index - 1 || (!isBare && parallel.role !== role);
  if (isDistant) return (parallel.parallel ?? parallel).index;
  // What follows a list that no "and" or "or" has closed describes its last member only.
  const mayBeUse = phrase.head === 'unknown' && !parallel.parallel && conjunction.startsWith(', ');
  if (role === 'object' && (phrase.isUnclosed() || mayBeUse)) return index + 1;
  // In "in adults and in children who …", the clause may describe the children only.
  const isShared = isBare || link === 'history' || role === 'manner' || phrase.next?.role === 'aim';
  return isShared ? Infinity : index + 1;
}

/** True for unread words that may hold the start of a list item without a bullet. */
function mayHideItem(phrase: Phrase): boolean {
  const { role, head, governor, words } = phrase;
  const isRepeated = governor.role === 'context' && governor.governor.role === role;
  if (role === 'patients') return governor.hasRole('unread', 'partner') || isRepeated;
  if (head !== 'unknown' && !phrase.hasRole('unread', 'digression')) return false;
  const nestedHead = phrase.hasLink('on', 'of', 'history', 'aside', 'setting') && head;
  return words.some(({ kind }) => kind !== nestedHead && ITEM_KINDS.includes(kind));
}

/** True for a second word of `kind` that has no badge: "in combination with A or alone". */
function holdsUnbadgedConflict(phrase: Phrase, kind: Kind, keptWords: Keyword[]): boolean {
  const { role, link, connective, conjunction, words } = phrase;
  const isUnbadged = (word?: Keyword): boolean =>
    !keptWords.some(({ label }) => label === word?.label);
  if (kind === 'line' && link === 'history' && isUnbadged(connective)) return true;
  const conflictingKind = kind === 'history' ? 'line' : kind;
  if (!words.some((word) => word.kind === conflictingKind && isUnbadged(word))) return false;
  if (kind === 'age' || kind === 'population') return role === 'patients';
  if (conflictingKind !== 'line' && conflictingKind !== 'regimen')
    return QUALIFIER.includes(kind) && (conjunction.endsWith('or') || phrase.holds('condition'));
  // The line or regimen of an earlier treatment is no alternative.
  const isEarlier =
    phrase.hasLink('history', 'aside', 'of', 'with') || connective?.label === 'After';
  return role !== 'unread' || !isEarlier;
}

/** True when `phrase` holds a word that may be an alternative to the qualifiers of `kind`. */
function holdsAlternative(phrase: Phrase, kind: Kind, keptWords: Keyword[]): boolean {
  const { role, link, head, governor, conjunction, opensClause } = phrase;
  // "In combination with A, unless A is unsafe".
  if (head === 'exclusion') return kind === 'regimen' && governor.role === 'partner';
  if (holdsUnbadgedConflict(phrase, kind, keptWords)) return true;
  const isOption = link === 'as' || (!!conjunction && !(opensClause && conjunction === 'and'));
  if (role === 'unread') return (isOption || PERSON.includes(kind)) && phrase.holds(kind);
  return (
    role === 'digression' && head === 'person' && conjunction === ', or' && PERSON.includes(kind)
  );
}

/** The contexts and qualifiers that hold for every patient, however the conjunctions are read. */
export function listQualifiers(text: string, phrases: Phrase[], isRunOn: boolean): Keyword[] {
  const lists: [Phrase, ...Phrase[]][] = [];
  let itemIndex = 0;
  let patientsIndex = -1;
  let unsureIndex = phrases.length;
  for (const phrase of phrases) {
    if (phrase.startsItem) itemIndex = phrase.index;
    const [word] = phrase.words;
    const hidesUse =
      word?.kind === 'exclusion' && SECOND_USE_PATTERN.test(text.slice(word.start, word.end));
    if (hidesUse || (isRunOn && mayHideItem(phrase)))
      unsureIndex = Math.min(unsureIndex, itemIndex);
    // What stands between two groups of patients may describe either.
    if (phrase.role === 'patients' && (phrase.holds('age') || phrase.holds('population'))) {
      if (!phrase.parallel && patientsIndex >= itemIndex && patientsIndex < phrase.index - 1)
        unsureIndex = Math.min(unsureIndex, patientsIndex + 1);
      patientsIndex = phrase.index;
    }
    if (isChoice(phrase)) unsureIndex = Math.min(unsureIndex, findUnsureIndex(phrase, itemIndex));
    if (phrase.parallel?.index === phrase.index - 1 && isChoice(phrase)) lists.at(-1)?.push(phrase);
    else lists.push([phrase]);
  }
  const treatedNames = phrases.map((each) => (each.isTreated && each.condition?.label) || '');
  const all: Keyword[] = [];
  for (const list of lists) {
    const [{ index, condition, opensClause }] = list;
    const isSure = index < unsureIndex;
    const name = condition?.label;
    // "Whose cancer is" only refers back to what is treated.
    const isRestated = name && opensClause && treatedNames.some((each) => isNarrower(each, name));
    if (!isRestated && !treatedNames.some((each) => each === name))
      all.push(...readContexts(text, list, isSure));
    if (isSure) all.push(...list.slice(1).reduce(addMember, listOwnQualifiers(list[0])));
  }
  const keptWords = flatMap(all, listMembers);
  return all.filter(({ kind, label }) => {
    // Two weights or regimens belong to two uses, unless an item narrows "alone or in combination".
    const conflicts = SINGLE_KINDS.includes(kind) ? all.filter((other) => other.kind === kind) : [];
    const hasConflict = conflicts.some((other) => ![label, EITHER_REGIMEN].includes(other.label));
    return !hasConflict && !phrases.some((phrase) => holdsAlternative(phrase, kind, keptWords));
  });
}
