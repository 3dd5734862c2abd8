import { isSymptom } from '../../vocabulary/conditions/breadth';
import { areAlike, isInfection, mayExemplify } from '../../vocabulary/conditions/hierarchy';
import { findRole } from './grammar';
import { Phrase } from './phrases';

const ASIDE_LINKS = ['history', 'aside', 'setting', 'association', 'cause'];

/** After "A due to B", a condition may continue either list. It joins one only if that is clear. */
function findConditionList(phrase: Phrase, last: Phrase, object = last): Phrase | undefined {
  const { conjunction, condition, next } = phrase;
  // In "patients with A and B", B may only describe the patients.
  if (last.link === 'with' && conjunction === 'and' && !last.parallel)
    return last.role !== 'object' || areAlike(condition, last.condition) ? last : undefined;
  if (last === object || last.role === 'digression') return last;
  if (conjunction === 'and' && condition?.label === object.condition?.label) return object;
  if (conjunction === ';') return last.condition && !object.parallel ? undefined : object;
  const isObjectLike = areAlike(condition, object.condition) || next?.link === 'cause';
  const followsOrganism = last.link === 'cause' && !last.condition && isObjectLike;
  const hasOwnPatients = next?.head === 'person' && last.role === 'unread';
  const closesObjects = conjunction === ', and' && (object.conjunction === ',' || hasOwnPatients);
  if (last.role === 'patients' || followsOrganism || closesObjects) return object;
  const mayBeObject = !!object.parallel || isSymptom(condition);
  const mayEndList = conjunction === ',' ? mayBeObject : /,/.test(conjunction) && !last.isBare;
  return last.role === 'context' && !mayEndList ? last : undefined;
}

/** The other side of "or who …" may be all that describes the patients. */
function findDescription({ link, opensClause }: Phrase, earlier: Phrase[]): Phrase | undefined {
  const links = ASIDE_LINKS.includes(link) ? ASIDE_LINKS : [link];
  const alike = earlier.findLast((each) => each.connective && each.hasLink(...links));
  // After a comma, the list may have started earlier: "refractory, in relapse or in crisis".
  if (alike && !opensClause && link !== 'with' && alike.conjunction !== ',') return alike;
  return earlier[earlier.findLastIndex((each) => each.hasRole('object', 'patients')) + 1];
}

/** The earlier phrase of the same shape that the conjunction of `phrase` joins it to. */
function findParallel(phrase: Phrase, earlier: Phrase[]): Phrase | undefined {
  const { link, head, conjunction, words, opensClause, condition, next } = phrase;
  const last = earlier.findLast((each) => each.head !== 'exclusion' || each.conjunction !== ',');
  // ", aged 6 years or older" describes the same patients.
  const isApposition = conjunction === ',' && (words[0]?.ageLimit || words[0]?.kind === 'weight');
  if (!last || !conjunction || isApposition || link === 'example') return undefined;
  // A list of unread nouns may hold a purpose or patients: "after surgery or other treatment".
  const mayBeNoun = head === 'purpose' && (/^\w/.test(conjunction) || next?.head === 'unknown');
  const continuesUnread = last.role === 'digression' ? head === 'person' || mayBeNoun : mayBeNoun;
  if (link === 'none' && last.hasRole('unread', 'digression') && continuesUnread) return last;
  if (link === 'none' && head === 'person' && condition && last.role === 'context') return last;
  if (head === 'person' && !opensClause && (conjunction !== ',' || !last.isTreated))
    return last.head === head ? last : earlier.findLast(({ role }) => role === 'patients');
  const useKind = head === 'purpose' ? head : 'regimen';
  if (phrase.holds(useKind)) {
    const uses = earlier.filter((each) => each.holds(useKind) && phrase.hasLink('none', each.link));
    return uses.at(-1) ?? (conjunction === ',' ? undefined : earlier[0]);
  }
  // A comma before a connective is mostly no list: "melanoma, in adults, after surgery".
  if (link !== 'none' || head === 'exclusion')
    return conjunction === ',' ? undefined : findDescription(phrase, earlier);
  const object = earlier.findLast(({ role }) => role === 'object');
  return head === 'condition' ? findConditionList(phrase, last, object) : last;
}

/** True when `phrase` opens a use afresh, as does an item that does not describe its stem's object. */
function startsNewUse(phrase: Phrase, last: Phrase, isInClause: boolean, object?: Phrase): boolean {
  const { link, head, startsItem, conjunction, condition, next } = phrase;
  // The statement's first purpose counts whatever stands before it, except in "who use A to treat".
  const isOutsideClause = phrase.hasLink('to', 'in') && !isInClause;
  const isFirstAim = !last.purpose && (conjunction === ',' || link === 'for' || isOutsideClause);
  if (!startsItem) return isFirstAim && (head === 'purpose' || (link === 'as' && !object));
  if (last.role === 'digression') return !object && head === 'purpose';
  if (!object) return !last.awaitsObject || findRole(last, link, head) === 'unread';
  // "The following infections: …" and "psoriasis: plaque psoriasis" list what is treated.
  const isListed = object.head === 'disease' || object.words[0]?.kind === 'announcement';
  const name = condition ?? (head === 'person' ? next?.condition : undefined);
  const isExample = isListed || areAlike(name, object.condition);
  return head === 'purpose' || (isExample && phrase.hasLink('none', 'in', 'for'));
}

/** The phrase that `phrase` depends on. An exclusion governs nothing. */
function findGovernor(phrase: Phrase, earlier: Phrase[]): Phrase {
  const last = earlier.findLast((each) => each.head !== 'exclusion');
  if (!last) return new Phrase();
  const object = earlier.findLast(({ role }) => role === 'object');
  const isInClause = earlier.some((each) => each.opensClause && each.role === 'unread');
  if (startsNewUse(phrase, last, isInClause, object))
    return Object.assign(new Phrase(), { purpose: last.purpose });
  const isRegimen = (phrase.startsItem || phrase.conjunction === ',') && phrase.holds('regimen');
  const { link } = phrase.link === 'example' ? last : phrase;
  const isPathogen = link === 'cause' && isInfection(phrase.condition?.label);
  return object && (isPathogen || isRegimen) ? object : last;
}

/** Sets the parallel and the governor of `phrase`, which follows the phrases `earlier`. */
export function attachPhrase(phrase: Phrase, earlier: Phrase[]): void {
  const item = earlier.slice(earlier.findLastIndex(({ startsItem }) => startsItem));
  const parallel = phrase.startsItem ? undefined : findParallel(phrase, item);
  phrase.index = earlier.length;
  phrase.parallel = parallel;
  phrase.governor = parallel?.governor ?? findGovernor(phrase, earlier);
  if (parallel && phrase.link === 'none' && phrase.head !== 'exclusion')
    Object.assign(phrase, { isBare: true, link: parallel.link, connective: parallel.connective });
  // In "tachycardia, including thyrotoxicosis", the example is a cause.
  const family = phrase.link === 'example' && (phrase.governor.condition ?? parallel?.condition);
  if (family && !mayExemplify(phrase.condition, family)) phrase.condition = undefined;
}
