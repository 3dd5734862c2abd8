import flatMap from 'lodash/flatMap';
import remove from 'lodash/remove';

import type { IndicationAge } from '@/models/label/stated-indication';

import { summariseAges } from '../../ages/indication-age';
import { LEAD_IN } from '../../text/grammar';
import { compilePattern, matchFrom } from '../../text/patterns';
import { isTreatment, NON_TREATING_CLASS_PATTERN } from '../../vocabulary/purposes';
import { createKeyword, listMembers, type Keyword } from '../keywords/keywords';
import type { Segment } from '../structure/segments';
import { listConditions, type Condition } from './conditions';
import { splitPhrases, type Phrase } from './phrases';
import { listQualifiers } from './qualifiers';
import { assignRoles } from './roles';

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
const LEAD_IN_PATTERN = compilePattern(` of(?<=${LEAD_IN})`, 'iy');
const REGIMEN_PATTERN = /\b(?:alone|in\scombination|monotherapy|single.agent)\b/;

const isAge = ({ kind }: Keyword): boolean => kind === 'age';
const isOtherAim = (word: Keyword): boolean => word.kind === 'purpose' && !isTreatment(word);

/** "Treatment of A and prevention of B", a second "is indicated", or two uses with their patients. */
function statesSeveralUses(text: string, phrases: Phrase[]): boolean {
  const leadIns = phrases.filter(({ role, link, head, words }) => {
    const purpose = words.findLast(({ kind }) => kind === 'purpose');
    const mayOpenUse = role === 'aim' || head === 'unknown' || link === 'none';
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
function readSegments(text: string, segments: Segment[], heading?: Segment): Statement {
  const conjunction = segments.some((each) => each.text.endsWith(' and')) ? 'and' : 'or';
  const words = flatMap(segments, (segment, index) => {
    const kind = index === 0 || segments[index - 1]?.isStem ? 'item' : 'conjunction';
    return [createKeyword(kind, segment, conjunction), ...segment.words];
  });
  const phrases = words.length > MAX_WORD_COUNT ? [] : splitPhrases(words);
  const isOtherClass = NON_TREATING_CLASS_PATTERN.test(segments[0]?.clause ?? '');
  assignRoles(phrases, isOtherClass || !!heading?.words.some(isOtherAim));
  const isMultiple = statesSeveralUses(text, phrases);
  const isRunOn = segments.slice(1).some(({ bullet, startsLine }) => !bullet && !startsLine);
  const qualifiers = isMultiple ? [] : listQualifiers(text, phrases, isRunOn);
  const conditions = listConditions(text, phrases, qualifiers);
  return { conditions, qualifiers, age: null, isMultiple, phrases };
}

/** Words without a verb of use must open with their use. */
function opensWithUse(phrases: Phrase[], { clause }: Segment): boolean {
  const [first] = phrases;
  if (!first || first.link === 'in') return phrases.some(({ role }) => role === 'aim');
  // "Patients with gout who are frail may be monitored" is guidance.
  if (first.role === 'patients' && /\b(?:may|can) be\b/.test(clause)) return false;
  const isRead = first.link === 'none' && first.role !== 'unread' && first.conjunction !== ',';
  return isRead || first.hasLink('for', 'to', 'as') || first.next?.role === 'aim';
}

/** True for "to improve glycaemic control", "in men", and a context under "Prevention of falls". */
function leavesNameOpen(phrase: Phrase, { words }: Segment): boolean {
  const { role, head, governor, purpose } = phrase;
  if (role === 'partner' || (role === 'context' && !purpose && words.some(isOtherAim))) return true;
  const mayBeName = head === 'unknown' && governor.awaitsObject && governor.role !== 'patients';
  return isTreatment(purpose) && !mayBeName && (head === 'disease' || !phrase.holds('condition'));
}

/** A heading may cover several indications, so it supplies only what `statement` leaves unsaid. */
function applyHeading(text: string, statement: Statement, heading: Segment): void {
  const { phrases, qualifiers, conditions } = statement;
  if (heading.words.some(({ kind }) => kind === 'unknown')) return;
  if (heading.words.some(isAge) && !phrases.some((phrase) => phrase.holds('age')))
    qualifiers.push(...readSegments(text, [heading]).qualifiers.filter(isAge));
  if (!conditions[0] && phrases[0] && phrases.every((each) => leavesNameOpen(each, heading)))
    conditions.push(...readSegments(text, [heading]).conditions);
}

/** Reads the indication that the segments of `passage` state, with their stems and headings. */
export function readStatement(text: string, passage: Segment[]): Statement | null {
  const uses = passage.filter(({ isUse, role }) => isUse && role !== 'supplement');
  const chain = uses[0]?.stems.concat(uses) ?? [];
  // What stands before a whole sentence is its heading: "Asthma: X is indicated …".
  const firstIndex = chain.findLastIndex(({ verb }, index) => verb || index === 0);
  const first = chain.at(firstIndex);
  if (!first || !uses[0]) return null;
  const headings = first.headings.concat(chain.slice(0, firstIndex)).reverse();
  const statement = readSegments(text, chain.slice(firstIndex), headings[0]);
  if (!first.verb && !opensWithUse(statement.phrases, first)) return null;
  const { conditions, qualifiers, phrases } = statement;
  // An item with a subject of its own, known or not, takes no condition from an earlier passage.
  const { start } = uses[0];
  const own = phrases.filter(({ words }) => words[0] && words[0].start >= start);
  const { role, link, head } = own[0] ?? {};
  const isOwnUse = role === 'aim' || (link === 'none' && head !== 'exclusion');
  if (isOwnUse && (role === 'unread' || own.some((each) => each.role === 'object')))
    remove(conditions, (condition) => condition.start < start);
  // In run-on text, a nearer heading may have been missed.
  const near = headings.filter((each) => first.startsLine || chain.concat(passage).includes(each));
  for (const heading of near) applyHeading(text, statement, heading);
  // "It can also be given alone" is an option, so that the regimen before it is not required.
  if (first.remarks.some(({ clause }) => REGIMEN_PATTERN.test(clause)))
    remove(qualifiers, { kind: 'regimen' });
  for (const age of flatMap(first.remarks, ({ words }) => words.filter(isAge))) {
    remove(qualifiers, isAge);
    if (age.label === 'All ages') qualifiers.push(age);
  }
  const ages = qualifiers.filter(isAge).map(listMembers);
  statement.age = ages.length > 0 ? summariseAges(ages) : null;
  const hasContext = qualifiers.some(({ kind }) => kind === 'context');
  const hasContent = conditions[0] || hasContext || (statement.age && chain.at(-1)?.verb);
  return hasContent || statement.isMultiple ? statement : null;
}
