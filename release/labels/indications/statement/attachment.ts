import { isSymptom } from '../../vocabulary/conditions/broad-names';
import { areAlike, isInfection } from '../../vocabulary/conditions/hierarchy';
import { findRole } from './grammar';
import { Phrase } from './phrases';

const ASIDE_LINKS = ['history', 'aside', 'setting', 'association', 'cause'];

/** After "A due to B", a condition may continue either list. It joins one only if that is clear. */
function findConditionList(phrase: Phrase, last: Phrase, object = last): Phrase | undefined {
  const { conjunction, condition, next } = phrase;
  // In "patients with A and B", B may only describe the patients.
  const isPair = last.link === 'with' && conjunction === 'and' && !last.parallel;
  if (last.role === 'object' && isPair && !areAlike(condition, last.condition)) return undefined;
  if (last === object || isPair || last.role === 'digression') return last;
  const isRepeated = condition?.label === object.condition?.label && conjunction !== ',';
  const followsOrganism =
    last.link === 'cause' && !last.condition && areAlike(condition, object.condition);
  const hasOwnPatients = next?.head === 'person' && last.governor.hasRole('unread', 'patients');
  const isListOpen = object.conjunction === ',' && !last.parallel;
  if (conjunction === ', and' && (isListOpen || (hasOwnPatients && !last.condition))) return object;
  if (last.role === 'patients' || isRepeated || followsOrganism) return object;
  if (conjunction === ';') return last.condition && !object.parallel ? undefined : object;
  const isNoCause =
    last.condition && isSymptom(condition?.label) && !isSymptom(last.condition.label);
  const hasOwnCause = next?.hasLink('cause', 'association') && !next.conjunction;
  const mayBeUse = object.parallel || isNoCause || hasOwnCause;
  const mayEndList = conjunction === ',' ? mayBeUse : /,/.test(conjunction) && !last.isBare;
  const isAttribute = last.link === 'with' && last.governor === object;
  return last.role === 'context' && !mayEndList && !isAttribute ? last : undefined;
}

/** The other side of "or who …" may be all that describes the patients since the last "and who". */
function findDescription(phrase: Phrase, earlier: Phrase[]): Phrase | undefined {
  const { link, head, connective, conjunction, opensClause } = phrase;
  const links = ASIDE_LINKS.includes(link) ? ASIDE_LINKS : [link];
  const candidates = earlier.filter((each) => connective && !opensClause && each.hasLink(...links));
  const candidate = candidates.findLast((each) => each.head === head) ?? candidates.at(-1);
  // In "refractory, in relapse or in crisis", the first member lacks the others' connective.
  if (candidate?.conjunction === ',' && link === 'in') return candidate.governor;
  if (candidate && link !== 'with') return candidate;
  const nounIndex = earlier.findLastIndex((each) => each.hasRole('object', 'patients'));
  const clause = earlier.findLast((each) => each.opensClause && each.conjunction.endsWith('and'));
  return clause ?? earlier[nounIndex + 1] ?? (conjunction.endsWith('or') ? candidate : undefined);
}

/** The earlier phrase of the same shape that the conjunction of `phrase` joins it to. */
export function findParallel(phrase: Phrase, earlier: Phrase[]): Phrase | undefined {
  const { link, head, conjunction, words, opensClause, condition } = phrase;
  const last = earlier.findLast((each) => each.head !== 'exclusion' || each.conjunction !== ',');
  const mayExtend = last?.role === 'context' && areAlike(condition, last.condition ?? condition);
  if (link === 'example') return mayExtend ? last : undefined;
  // ", aged 6 years or older" describes the same patients.
  const isApposition = conjunction === ',' && (words[0]?.ageLimit || words[0]?.kind === 'weight');
  if (!last || !conjunction || isApposition) return undefined;
  const isInUnread = link === 'none' && last.hasRole('unread', 'digression');
  if (head === 'person' && !opensClause && !(isInUnread && last.role === 'digression'))
    return last.head === head ? last : earlier.findLast(({ role }) => role === 'patients');
  const mayBeNoun = /^\w/.test(conjunction) || phrase.next?.head === 'unknown';
  const useKind = head === 'purpose' ? head : 'regimen';
  if (phrase.holds(useKind) && !(isInUnread && head === 'purpose' && mayBeNoun)) {
    const uses = earlier.filter((each) => each.holds(useKind) && !each.hasLink(...ASIDE_LINKS));
    const candidate = uses.findLast((use) => link === 'none' || use.link === link);
    return candidate ?? (conjunction === ',' ? undefined : earlier[0]);
  }
  // A comma before a connective is mostly no list: "melanoma, in adults, after surgery".
  if (link !== 'none' || head === 'exclusion')
    return conjunction === ',' ? undefined : findDescription(phrase, earlier);
  const object = earlier.findLast(({ role }) => role === 'object');
  return head === 'condition' ? findConditionList(phrase, last, object) : last;
}

/** True when `phrase` opens a use afresh, as does an item that does not describe its stem's object. */
function startsNewUse(phrase: Phrase, last: Phrase, isInClause: boolean, object?: Phrase): boolean {
  const { link, head, startsItem, conjunction } = phrase;
  // The statement's first purpose counts whatever stands before it, except in "who use A to treat".
  const isFirstAim =
    !last.purpose && (conjunction === ',' || link === 'for' || (link === 'to' && !isInClause));
  if (!startsItem) return head === 'purpose' && isFirstAim;
  if (last.role === 'digression') return !object && head === 'purpose';
  if (!object) return !last.awaitsObject || findRole(last, link, head) === 'unread';
  // "The following infections: …" and "psoriasis: plaque psoriasis" list what is treated.
  const isListed = object.holds('announcement') || areAlike(phrase.condition, object.condition);
  const isUnnamed = object.head === 'disease' && (object === last || link === 'none');
  return head === 'purpose' || isUnnamed || (isListed && phrase.hasLink('none', 'in', 'for'));
}

/** The phrase that `phrase` depends on. An exclusion governs nothing. */
export function findGovernor(phrase: Phrase, earlier: Phrase[]): Phrase {
  const last = earlier.findLast((each) => each.head !== 'exclusion');
  if (phrase.parallel || !last) return phrase.parallel?.governor ?? new Phrase();
  const object = earlier.findLast(({ role }) => role === 'object');
  const isInClause = earlier.some((each) => each.opensClause && each.role === 'unread');
  if (startsNewUse(phrase, last, isInClause, object))
    return Object.assign(new Phrase(), { purpose: last.purpose });
  const isSetOff = phrase.startsItem || phrase.conjunction === ',';
  const isPathogen = phrase.link === 'cause' && isInfection(phrase.condition?.label ?? '');
  return object && (isPathogen || (isSetOff && phrase.holds('regimen'))) ? object : last;
}
