import takeWhile from 'lodash/takeWhile';
import union from 'lodash/union';

import { isTreatment } from '../../vocabulary/purposes';
import { EITHER_REGIMEN } from '../../vocabulary/regimens';
import { createKeyword, isKind, type Keyword } from '../keywords/keywords';
import type { Segment } from '../structure/segments';
import { namesUse } from '../structure/sentence-role';
import { selectKind, type Criterion } from './criteria';
import type { Phrase } from './phrases';
import { readSentence, type Statement } from './read-sentence';

const MAX_UNKNOWN_COUNT = 3;

/** Joins stems and items to one sentence. Items without a conjunction take that of their list. */
function joinSegments(segments: Segment[]): Keyword[] {
  const endings = segments.map(({ words }) => /^(?:and|or)$/.exec(words.at(-1)?.label ?? '')?.[0]);
  const conjunction = endings.findLast(Boolean) ?? ';';
  return segments.reduce<Keyword[]>((words, segment, index) => {
    const kind = segments[index - 1]?.isStem ? 'item' : 'conjunction';
    if (index > 0 && !endings[index - 1]) words.push(createKeyword(kind, segment, conjunction));
    for (const word of segment.words) words.push(word);
    return words;
  }, []);
}

/** In a sentence with no list and no purpose, one of several unknown words is likely its verb. */
function mayHideVerb({ clause, bullet, words }: Segment): boolean {
  // The organisms after "caused by" are unknown words too.
  const opening = takeWhile(words, (word) => word.kind !== 'cause' && word.label !== 'In');
  const unknownCount = opening.filter(({ kind }) => kind === 'word').length;
  const opensWithPurpose = words
    .slice(0, 2)
    .some(({ kind }, index) => kind === 'purpose' && words[index + 1]?.kind === 'preposition');
  return (
    !bullet &&
    !opensWithPurpose &&
    /^[^,;:]*\.$/.test(clause) &&
    !namesUse(clause) &&
    (unknownCount > MAX_UNKNOWN_COUNT || clause.startsWith('The '))
  );
}

/** Words without a known verb must open with their use, and have no main verb of another kind. */
function isVerblessUse(phrases: Phrase[]): boolean {
  const hasMainVerb = phrases.some(({ opener, governor, conjunction }) => {
    const isInClause = isKind(governor.opener, 'clause', 'setting') || governor.role === 'aside';
    return opener.label === 'have' && !isInClause && !/\w/.test(conjunction);
  });
  if (phrases[0]?.opensWith('in') && !phrases.some(({ isLeadIn }) => isLeadIn)) return false;
  const first = phrases.find(
    (each) => each.head && each.head !== 'word' && !each.hasRole('patients', 'manner', 'partner'),
  );
  if (hasMainVerb || !first) return !hasMainVerb && phrases[0]?.role !== 'object';
  return first.role === 'object' || first.opensWith('In') || phrases[0]?.opener.label === 'to';
}

function mentionsKind({ mentions }: Statement, kind: Criterion['kind']): boolean {
  return mentions.some((mention) => mention.kind === kind);
}

/** Gives `statement` what `other` says of `kind`, in place of what it says itself. */
function replaceCriteria(statement: Statement, kind: Criterion['kind'], other?: Statement): void {
  const replacements = selectKind(other?.criteria ?? [], kind);
  statement.criteria = statement.criteria.filter((each) => each.kind !== kind).concat(replacements);
  statement.mentions = statement.mentions.concat(replacements);
  if (kind === 'age') statement.age = other?.age ?? null;
}

/** A heading may cover several indications, so it supplies only what `statement` leaves unsaid. */
function applyHeading(statement: Statement, heading: Statement, isNearest: boolean): void {
  const { phrases, comprehension } = statement;
  // Neither "glycaemic control" nor "with active disease" names the condition.
  const object = phrases.find(({ awaitsObject }) => !awaitsObject);
  const lacksObject =
    (!object ||
      object.holds('measure') ||
      (object.opensWith('with') && object.head === 'generic')) &&
    phrases.some((phrase) => phrase.hasRole('object', 'patients')) &&
    !phrases.some(({ role, condition }) => role === 'setting' && condition);
  if (lacksObject && isNearest && !mentionsKind(statement, 'condition'))
    replaceCriteria(statement, 'condition', heading);
  if (comprehension === 'whole' && !mentionsKind(statement, 'age'))
    replaceCriteria(statement, 'age', heading);
}

/** "It can also be given alone" is an option, so neither it nor the regimen before it is required. */
function applySupplement(statement: Statement, supplement: Statement, isOption: boolean): void {
  const isComplete = supplement.criteria.some(
    ({ label }) => label === EITHER_REGIMEN || label === 'All ages',
  );
  for (const kind of ['age', 'regimen'] as const) {
    if (!mentionsKind(supplement, kind)) continue;
    const isBinding = isComplete || (!isOption && !mentionsKind(statement, kind));
    replaceCriteria(statement, kind, isBinding ? supplement : undefined);
  }
}

/** A list of one item has lost its bullets. Criteria after "who:" make one indication all the same. */
function hasLostBullets({ stems, bullet }: Segment): boolean {
  const stem = stems.at(-1);
  return !bullet && stem?.itemCount === 1 && !/\b(?:who|that):$/.test(stem.clause);
}

/** Each qualifier of a run-on `item` may be that of one of its parts only. */
function removeQualifiers(statement: Statement, item: Segment): void {
  statement.criteria = statement.criteria.filter(
    (each) =>
      isKind(each, 'condition', 'age', 'weight', 'exclusion') ||
      each.members.every(({ start }) => start < item.start),
  );
}

/** Reads the indication that the segments of `passage` state, with their stems and headings. */
export function readStatement(text: string, passage: Segment[]): Statement | null {
  const uses = passage.filter(({ isUse }) => isUse);
  const parts = uses.filter(({ role }) => role !== 'supplement');
  const chain = union(parts[0]?.stems, parts);
  // What stands before a whole sentence is its heading: "Asthma: X is indicated …".
  const sentenceIndex = chain.findLastIndex(
    ({ role }, index) => role === 'statement' || index === 0,
  );
  const [first, last] = [chain[sentenceIndex], chain.at(-1)];
  if (!first || !last) return null;
  const hasOtherPurpose = first.headings
    .at(-1)
    ?.words.some((word) => word.kind === 'purpose' && !isTreatment(word));
  const statement = readSentence(text, joinSegments(chain.slice(sentenceIndex)), hasOtherPurpose);
  if (!first.verb && (mayHideVerb(first) || !isVerblessUse(statement.phrases))) return null;
  if (first.verb && last !== first && hasLostBullets(last)) removeQualifiers(statement, last);

  for (const heading of first.headings.concat(chain.slice(0, sentenceIndex)).reverse()) {
    // In run-on text, a nearer heading may have been missed.
    const isNearest = first.startsLine || passage.includes(heading) || chain.includes(heading);
    const maySupply =
      !mentionsKind(statement, 'condition') || heading.words.some(({ kind }) => kind === 'age');
    if (maySupply) applyHeading(statement, readSentence(text, heading.words), isNearest);
  }
  for (const { role, words, clause } of uses) {
    if (role !== 'supplement' || statement.comprehension !== 'whole') continue;
    applySupplement(statement, readSentence(text, words), /\b(?:can|may|also)\b/.test(clause));
  }
  const hasCondition = mentionsKind(statement, 'condition') || mentionsKind(statement, 'context');
  return hasCondition || (statement.age && (last.verb || last.bullet)) ? statement : null;
}
