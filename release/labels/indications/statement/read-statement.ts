import dropWhile from 'lodash/dropWhile';

import type { IndicationAge } from '@/models/label/stated-indication';

import { summariseAges } from '../../ages/indication-age';
import { findWeightMentions } from '../../ages/weight-mentions';
import { LEAD_IN } from '../../text/grammar';
import { compilePattern, matchFrom } from '../../text/patterns';
import { isTreatment, NON_TREATING_CLASS_PATTERN } from '../../vocabulary/purposes';
import { createKeyword, listMembers, type Keyword } from '../keywords/keywords';
import type { Segment } from '../structure/segments';
import { listConditions, type Condition } from './conditions';
import { isContext } from './contexts';
import { splitPhrases, type Phrase } from './phrases';
import { listQualifiers } from './qualifiers';
import { assignRoles, isOtherAim } from './roles';

export interface Statement {
  conditions: Condition[];
  /** Contexts included. All of these hold, and any of each one's members. */
  qualifiers: Keyword[];
  age: IndicationAge | null;
  /** True when the words may state several indications, so that they show the notice. */
  isMultiple: boolean;
  phrases: Phrase[];
}

// Reading time grows with the square of a statement's words. Real ones have fewer than this.
const MAX_WORD_COUNT = 400;
const MAX_INSPECTED_LENGTH = 3000;
const LEAD_IN_PATTERN = compilePattern(` of(?<=${LEAD_IN})`, 'iy');
const REGIMEN_PATTERN = /\b(?:can|may|only)\s.{0,40}(?:alone|combination|monotherapy|single)/s;
// A generic's label leaves out the children for whom another sponsor has exclusivity.
const CARVE_OUT_PATTERN = /^(?!Additional).*\b(?:is approved for [A-Z]|not labeled for)/s;
const UNREAD_END_PATTERN = compilePattern(',? (?:and )?(?:up to|until|through) (?!\\S+ kg)', 'y');

const isAge = ({ kind }: Keyword): boolean => kind === 'age';

/** "Treatment of A and prevention of B", a second "is indicated", or two uses with their patients. */
function statesSeveralUses(text: string, phrases: Phrase[]): boolean {
  const leadIns = phrases.filter(({ role, link, head, words, conjunction }) => {
    const purpose = words.findLast(({ kind }) => kind === 'purpose');
    const mayOpenUse =
      role === 'aim' || head === 'unknown' || link === 'none' || conjunction === 'and';
    return purpose && mayOpenUse && matchFrom(LEAD_IN_PATTERN, text, purpose.end);
  });
  // An item may repeat the purpose of its stem. An unread one is an item that lost its bullet.
  for (const { role, index } of leadIns.slice(1)) {
    const last = phrases.slice(0, index + 1).findLast((each) => each.startsItem || each.isTreated);
    if (role !== 'aim' || last?.isTreated) return true;
  }
  return phrases.some((phrase, index) => {
    const { parallel, conjunction, connective } = phrase;
    if (connective?.label === 'indicated')
      return !!conjunction || phrase.holds('purpose', 'regimen');
    const regimen = phrase.holds('regimen') && phrases.find((each) => each.holds('regimen'));
    const first = (phrase.hasRole('aim', 'manner') && parallel) || regimen;
    const sides = first ? [phrases.slice(first.index, index), phrases.slice(index)] : [[]];
    return sides.every((side) => side.some(({ role }) => role === 'patients'));
  });
}

/** Reads stems and items as one sentence. Items without a conjunction take that of their list. */
function readSegments(text: string, segments: Segment[], titleWords: Keyword[] = []): Statement {
  const conjunction = segments.some((each) => each.text.endsWith(' and')) ? 'and' : 'or';
  const words: Keyword[] = [];
  segments.forEach((segment, index) => {
    const kind = index === 0 || segments[index - 1]?.isStem ? 'item' : 'conjunction';
    words.push(
      createKeyword(kind, segment, conjunction),
      ...segment.words.slice(0, MAX_WORD_COUNT),
    );
  });
  const phrases = words.length > MAX_WORD_COUNT ? [] : splitPhrases(words);
  const isOtherClass = NON_TREATING_CLASS_PATTERN.test(segments[0]?.clause ?? '');
  assignRoles(phrases, isOtherClass || titleWords.some(isOtherAim));
  const isMultiple = statesSeveralUses(text, phrases);
  const isRunOn = segments.slice(1).some(({ bullet, startsLine }) => !bullet && !startsLine);
  const qualifiers = isMultiple ? [] : listQualifiers(text, phrases, isRunOn);
  const conditions = listConditions(text, phrases, qualifiers);
  return { conditions, qualifiers, age: null, isMultiple, phrases };
}

/** Words without a verb of use must open with their use. */
function opensWithUse(phrases: Phrase[]): boolean {
  const [first, next] = phrases;
  if (!first || first.link === 'in') return phrases.some(({ role }) => role === 'aim');
  const isRead = first.link === 'none' && first.role !== 'unread' && first.conjunction !== ',';
  return isRead || first.hasLink('for', 'to', 'as') || (next?.role === 'aim' && next.link !== 'in');
}

/** True for "to improve glycaemic control", "in men", and a context under "Prevention of falls". */
function leavesNameOpen(phrase: Phrase, { words }: Segment): boolean {
  const { role, head, governor, purpose } = phrase;
  if (role === 'partner' || (role === 'context' && !purpose && words.some(isOtherAim))) return true;
  const mayBeName = head === 'unknown' && !phrase.holds('regimen');
  if (mayBeName && governor.awaitsObject && governor.role !== 'patients') return false;
  return isTreatment(purpose) && !phrase.holds(head === 'disease' ? 'restrictor' : 'condition');
}

/** A heading may cover several indications, so it supplies only what `statement` leaves unsaid. */
function applyHeading(text: string, statement: Statement, heading: Segment): void {
  const { phrases, qualifiers, conditions } = statement;
  if (heading.verb || heading.words.some(({ kind }) => kind === 'unknown')) return;
  if (heading.words.some(isAge) && !phrases.some((phrase) => phrase.holds('age')))
    qualifiers.push(...readSegments(text, [heading]).qualifiers.filter(isAge));
  if (!conditions[0] && phrases[0] && phrases.every((each) => leavesNameOpen(each, heading)))
    conditions.push(...readSegments(text, [heading]).conditions);
}

/** True when the age in `qualifiers` may be another use's, or has lost a limit. */
function isAgeUnsure(text: string, qualifiers: Keyword[], first: Segment, own: Segment[]): boolean {
  const ages = qualifiers.filter(isAge).flatMap(listMembers);
  const textBetween = text.slice(ages.at(-1)?.end, own[0]?.start).slice(-MAX_INSPECTED_LENGTH);
  if (/adult|adolescent|child|pa?ediatric|infant/i.test(textBetween)) return true;
  // "From 2 years until school entry" is not every age from 2 years.
  if (ages.some(({ end, ageLimit }) => ageLimit && matchFrom(UNREAD_END_PATTERN, text, end)))
    return true;
  const namesLimit = own.some((each) => /\baged \d/.test(each.text));
  if (namesLimit && !ages.some(({ ageLimit }) => ageLimit)) return true;
  const otherSentences = own.filter((each) => each.verb && each !== first).concat(first.remarks);
  if (otherSentences.some(({ words }) => words.some(isAge))) return true;
  const isCarvedOut = first.remarks.some(({ clause }) => CARVE_OUT_PATTERN.test(clause));
  if (isCarvedOut && ages.some(({ label }) => label !== 'Adults')) return true;
  const namesWeight = [first, ...own].some((each) => findWeightMentions(each.text).length > 0);
  return namesWeight && !qualifiers.some(({ kind }) => kind === 'weight');
}

/** True for a list whose items have run together, and into the stem of the next list. */
function isFusedStem({ isStem, verb, words }: Segment): boolean {
  const afterCondition = dropWhile(words, ({ kind }) => kind !== 'condition');
  const labels = afterCondition.map(({ label }) => label);
  return isStem && !verb && (labels.includes(';') || labels.at(-1) === 'for');
}

/** True when a list item only narrows the use in its stems, and so may show their conditions. */
function mayInherit({ start, stems }: Segment, { conditions, phrases }: Statement): boolean {
  const [inherited] = conditions;
  if (!inherited || inherited.start >= start) return true;
  const own = phrases.filter(({ words }) => words[0] && words[0].start >= start);
  const { role, link, head } = own[0] ?? {};
  const opensUse = role === 'aim' || role === 'object' || (link === 'none' && head !== 'exclusion');
  const hasSubject = role === 'unread' || own.some((each) => each.role === 'object');
  if ((opensUse && hasSubject) || stems.some(isFusedStem)) return false;
  // A stem without a verb may be an item that lost its bullet, or the title of an earlier item.
  if (stems.find(({ end }) => end > inherited.start)?.verb) return true;
  const ownName = own.find(({ condition }) => condition)?.condition?.label ?? inherited.name;
  return role !== 'unread' && (!opensUse || ownName === inherited.name);
}

function removeInherited(statement: Statement, itemStart: number): void {
  const { conditions, qualifiers } = statement;
  statement.conditions = conditions.filter(({ start }) => start >= itemStart);
  statement.qualifiers = qualifiers.filter(
    ({ start, kind }) => start >= itemStart || kind !== 'context',
  );
}

/** Settles the regimen and the age, which the sentences after `first` may widen. */
function applyRemarks(text: string, statement: Statement, first: Segment, uses: Segment[]): void {
  // "It can also be given alone" is an option, so that the regimen before it is not required.
  const hasOption = first.remarks.some(({ clause }) => REGIMEN_PATTERN.test(clause));
  const lacksAge =
    !statement.qualifiers.some(isAge) || isAgeUnsure(text, statement.qualifiers, first, uses);
  statement.qualifiers = statement.qualifiers.filter(({ kind }) =>
    kind === 'age' ? !lacksAge : kind !== 'regimen' || !hasOption,
  );
  for (const { words } of first.remarks)
    statement.qualifiers.push(...words.filter(({ label }) => label === 'All ages'));
  const ages = statement.qualifiers.filter(isAge).map(listMembers);
  statement.age = ages.length > 0 ? summariseAges(ages) : null;
}

/** Reads the indication that the segments of `passage` state, with their stems and headings. */
export function readStatement(text: string, passage: Segment[]): Statement | null {
  const uses = passage.filter(({ isUse, role }) => isUse && role !== 'supplement');
  const chain = uses[0]?.stems.concat(uses) ?? [];
  // What stands before a whole sentence is its title: "Asthma: X is indicated …".
  const first = chain.findLast(({ verb }) => verb) ?? chain[0];
  if (!first || !uses[0]) return null;
  const titles = chain.splice(0, chain.indexOf(first));
  const heading = titles.at(-1) ?? first.headings.at(-1);
  const statement = readSegments(text, chain, first.subject.concat(heading?.words ?? []));
  if (!first.verb && !opensWithUse(statement.phrases)) return null;
  if (!mayInherit(uses[0], statement)) removeInherited(statement, uses[0].start);
  // An earlier use that runs into the sentence or its stem may have other qualifiers.
  const earlier = titles.filter((each) => uses.includes(each)).map(({ words }) => words);
  const kinds = first.subject.concat(...earlier).map(({ kind }) => kind);
  const followsUse = kinds.includes('purpose') && kinds.includes('person');
  if (followsUse || chain.some(isFusedStem)) statement.qualifiers = [];
  // A heading governs only the sentence directly under it.
  if ((titles[0] ?? first).followsHeading) titles.unshift(...first.headings);
  for (const title of titles.reverse()) applyHeading(text, statement, title);
  applyRemarks(text, statement, first, uses);
  // An age alone is no use in "a lower dose is given in adults".
  const isApproved = chain.at(-1)?.verb && /indicated|approved|intended/.test(first.clause);
  const { conditions, qualifiers, age, isMultiple } = statement;
  const hasContext = qualifiers.some(({ kind }) => kind === 'context');
  if (conditions[0] || hasContext || (age && isApproved) || isMultiple) return statement;
  // Contexts without a badge still get a row, so that a search finds them.
  const hasRow = first.verb && statement.phrases.some(isContext);
  return hasRow ? { ...statement, qualifiers: [], age: null } : null;
}
