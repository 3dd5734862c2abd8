// A badge reads as a requirement, so one side of a choice is never shown alone.
import { isTreatment } from '../../vocabulary/purposes';
import { isAmong, isKind, joinKeywords, type Keyword, type Kind } from '../keywords/keywords';
import { readContexts } from './contexts';
import { PERSON, QUALIFIERS_BY_ROLE, SIZE } from './grammar';
import type { Phrase } from './phrases';

const COURSE: Kind[] = ['stage', 'severity', 'line'];
const UNBADGED: Kind[] = ['modifier', 'restrictor'];
const DESCRIPTION_LINKS = ['with', 'clause', 'history', 'aside', 'setting', 'digression'];
// An exclusion errs on the long side, and can run over an alternative or the next use.
const ALTERNATIVE_PATTERN = /^not[^,]*,\sor\s|,\sor\s.*(?:patients|adults|children|men)\b/s;
const ITEM_KINDS: Kind[] = ['condition', 'purpose', 'regimen', ...PERSON];
/** Two different values of one of these kinds belong to two uses. */
const SINGLE_KINDS: Kind[] = ['weight', 'population', 'severity', 'regimen'];
const LINE_KINDS: Kind[] = ['line', 'history'];
const USE_KINDS: Kind[] = ['regimen', ...LINE_KINDS];
const DISEASE_KINDS: Kind[] = ['biomarker', 'stage', 'severity'];

/** Makes one keyword of each list of adjectives. "Refractory or idiopathic" mixes kinds, and gives none. */
function joinAlternatives(words: Keyword[]): Keyword[] {
  const index = words.findIndex(({ kind, label }) => kind === 'conjunction' && label !== ',');
  const [left, conjunction, right] = index > 0 ? words.slice(index - 1) : [];
  if (!left || !conjunction || !right) return words;
  const families = [COURSE, UNBADGED, [left.kind]];
  if (!families.some((kinds) => isKind(left, kinds) && isKind(right, kinds))) return [];
  let list = joinKeywords(left, /phase/.test(left.label) ? 'or' : conjunction.label, right);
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

/** "Who have A and B" requires both, but "for A and B" and "in men and boys" offer a choice. */
function isChoice(phrase: Phrase): boolean {
  const { conjunction, parallel, role, head, isBare } = phrase;
  if (role === 'partner') return false;
  if (conjunction.endsWith('or') || (conjunction === ';' && head !== 'exclusion')) return true;
  const isJoined = parallel ? !parallel.hasRole('unread', 'digression') : /and/.test(conjunction);
  if (head === 'exclusion' || !isJoined) return false;
  const isListedName = role === 'object' || (role === 'context' && isBare);
  return isListedName || !phrase.hasLink(...DESCRIPTION_LINKS);
}

/** True for words that may open a second use, as does a list item that lost its bullet. */
function mayOpenUse(phrase: Phrase, isRunOn: boolean): boolean {
  const { role, link, head, governor, parallel, conjunction, words } = phrase;
  if (head === 'exclusion') return words.some(({ label }) => ALTERNATIVE_PATTERN.test(label));
  if (role === 'patients') return isRunOn && governor.hasRole('unread', 'partner');
  if (head !== 'unknown' && !phrase.hasRole('unread', 'digression')) return false;
  const isUnjoined = role === 'unread' && !parallel && !phrase.startsItem && conjunction !== 'and';
  if (isUnjoined && link === 'none' && governor.role !== 'unread') return true;
  if (isUnjoined && link === 'with' && conjunction === ',' && head === 'condition') return true;
  if (conjunction === ', or' && head === 'person') return true;
  // The head of "after treatment of X" is no item, but a word before it may be.
  const nestedHead = phrase.hasLink('on', 'of', 'history', 'aside', 'setting', 'example') && head;
  return isRunOn && words.some(({ kind }) => kind !== nestedHead && ITEM_KINDS.includes(kind));
}

/** The index from which the choice at `phrase` leaves it unsure whom the qualifiers describe. */
function findUnsureIndex(phrase: Phrase, itemIndex: number): number {
  const { parallel, index, role, link, isBare, condition, conjunction, governor } = phrase;
  if (conjunction === ';' && role !== 'object' && itemIndex > 0) return itemIndex;
  if (!parallel) return condition && link === 'none' ? governor.index : itemIndex;
  const isDistant = parallel.index < index - 1 || (!isBare && parallel.role !== role);
  if (isDistant) return (parallel.parallel ?? parallel).index;
  // In "in adults and in children who …" and in "A; B in men", the rest may describe the last only.
  const isShared = isBare || link === 'history' || role === 'manner';
  return isShared && !(role === 'object' && phrase.isUnclosed()) ? Infinity : index + 1;
}

/** The number of leading `phrases` that describe every patient, however the conjunctions are read. */
function countSurePhrases(phrases: Phrase[], isRunOn: boolean): number {
  const limits = [phrases.length];
  let itemIndex = 0;
  let groupIndex = -1;
  for (const phrase of phrases) {
    const { index, role, parallel, startsItem } = phrase;
    if (startsItem) itemIndex = index;
    if (mayOpenUse(phrase, isRunOn)) limits.push(itemIndex);
    if (isChoice(phrase)) limits.push(findUnsureIndex(phrase, itemIndex));
    if (role !== 'patients') continue;
    // What stands between two groups of patients may describe either.
    if (!parallel && groupIndex >= itemIndex && groupIndex < index - 1) limits.push(groupIndex + 1);
    groupIndex = index;
  }
  return Math.min(...limits);
}

function listOwnQualifiers(phrase: Phrase): Keyword[] {
  const { words, role, link, head, connective, governor, purpose, next } = phrase;
  // Nothing has treated a disease that is yet to be prevented, and its stage is not the patients'.
  if ((link === 'history' || phrase.holds('stage')) && !isTreatment(purpose)) return [];
  if (connective && link === 'history' && governor.link !== 'example') return [connective];
  // What follows a context, or the last of several conditions, may fit that one only.
  const isCase = governor.role === 'context' || next?.connective?.label === 'when';
  const isLocal = governor.parallel?.isTreated || (head === 'stage' && isCase);
  const kinds = QUALIFIERS_BY_ROLE[role];
  if (!kinds || head === 'unknown' || (role === 'criterion' && isLocal)) return [];
  const qualifiers = joinAlternatives(words).filter((word) => isKind(word, kinds));
  // "Children aged 2 years and older" is one age.
  const ages = qualifiers.filter(({ kind }) => kind === 'age');
  if (ages.length < 2) return qualifiers;
  const age = ages.reduce((first, second) => joinKeywords(first, '', second));
  return qualifiers.filter(({ kind }) => kind !== 'age').concat(age);
}

/** What holds both for the members so far and for the next, or as one badge for both. */
function addMember(left: Keyword[], phrase: Phrase): Keyword[] {
  const { condition, parallel, conjunction } = phrase;
  const right = listOwnQualifiers(phrase);
  const isPair = condition?.label === parallel?.condition?.label && !left[1] && !right[1];
  // A weight after the last age group counts, unless an earlier one has a limit of its own.
  const hasLimit = left.some(({ kind, label }) => kind === 'age' && /\d/.test(label));
  const shared = right.filter(({ kind }) => kind === 'weight' && phrase.holds('age') && !hasLimit);
  for (const first of left) {
    const key = isPair || isKind(first, ['age', 'population']) ? 'kind' : 'label';
    const second = right.find((word) => word[key] === first[key]);
    if (second) shared.push(joinKeywords(first, conjunction, second));
    else if (first.kind === 'weight' && right.at(-1)?.label === 'Adults') shared.push(first);
  }
  return shared;
}

/** True when `phrase` holds a word of `kind` that has no badge and may be an alternative: "or alone". */
function holdsAlternative(phrase: Phrase, kind: Kind, shown: Keyword[]): boolean {
  const { role, conjunction, connective, words } = phrase;
  if (words.some(({ label }) => label.startsWith('unless'))) return USE_KINDS.includes(kind);
  // A risk factor or a subgroup is no alternative, nor is the stage of an earlier treatment.
  if (role === 'digression' && conjunction !== ', and' && !USE_KINDS.includes(kind)) return false;
  if (DISEASE_KINDS.includes(kind) && !conjunction && !phrase.holds('condition')) return false;
  if (role === 'unread' && PERSON.includes(kind)) return phrase.holds(kind);
  const kinds = [LINE_KINDS, SIZE].find((pair) => pair.includes(kind)) ?? [kind];
  const candidates = connective?.kind === 'history' ? [connective, ...words] : words;
  return candidates.some((word) => isKind(word, kinds) && !isAmong(word, shown));
}

/** The contexts and qualifiers that hold for every patient. */
export function listQualifiers(text: string, phrases: Phrase[], isRunOn: boolean): Keyword[] {
  const sureCount = countSurePhrases(phrases, isRunOn);
  const lists: [Phrase, ...Phrase[]][] = [];
  for (const phrase of phrases) {
    if (phrase.parallel?.index === phrase.index - 1 && isChoice(phrase)) lists.at(-1)?.push(phrase);
    else lists.push([phrase]);
  }
  const qualifiers: Keyword[] = [];
  for (const list of lists) {
    const [first, ...rest] = list;
    first.isSure = first.index < sureCount && first.role !== 'digression';
    if (first.condition) qualifiers.push(...readContexts(text, list, phrases));
    if (first.isSure) qualifiers.push(...rest.reduce(addMember, listOwnQualifiers(first)));
  }
  return qualifiers.filter(({ kind, label }) => {
    const hasRival = qualifiers.some((other) => other.kind === kind && other.label !== label);
    if (hasRival && SINGLE_KINDS.includes(kind)) return false;
    return !phrases.some((phrase) => holdsAlternative(phrase, kind, qualifiers));
  });
}
