import flatMap from 'lodash/flatMap';
import intersection from 'lodash/intersection';
import remove from 'lodash/remove';

import type { IndicationAge } from '@/models/label/stated-indication';

import { summariseAges } from '../../ages/indication-age';
import { LEAD_IN } from '../../text/grammar';
import { compilePattern, matchFrom } from '../../text/patterns';
import { isNarrower } from '../../vocabulary/conditions/hierarchy';
import { isTreatment, NON_TREATING_CLASS_PATTERN } from '../../vocabulary/purposes';
import { createKeyword, isKind, listMembers, type Keyword } from '../keywords/keywords';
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
const REPEATED_CLAUSE_PATTERN = /^who\b.{1,400}(?<!\band|\bor|,)\swho\b/s;

/** "Treatment of A and prevention of B", a second "is indicated", or two uses with their patients. */
function statesSeveralUses(text: string, phrases: Phrase[]): boolean {
  const isLeadIn = ({ words, role, link, head, isBare }: Phrase): boolean =>
    (role === 'aim' || head === 'unknown' || link === 'none' || isBare) &&
    words.some(({ kind, end }) => kind === 'purpose' && matchFrom(LEAD_IN_PATTERN, text, end));
  // In "treatment of A treatment of B", the list has lost its bullets.
  if (phrases.filter(isLeadIn).some(({ role }, index) => index > 0 && role !== 'aim')) return true;
  const isPatients = ({ role }: Phrase): boolean => role === 'patients';
  const isRegimen = (phrase: Phrase): boolean => phrase.holds('regimen');
  return phrases.some((phrase, index) => {
    const { parallel, conjunction, connective } = phrase;
    const candidate = phrase.hasRole('aim', 'manner') && parallel;
    const first = isRegimen(phrase) ? (parallel ?? phrases.find(isRegimen)) : candidate;
    if (!first) return !!conjunction && connective?.label === 'indicated';
    const sides = [phrases.slice(first.index, index), phrases.slice(index)];
    return [isLeadIn, isPatients].some((test) => sides.every((side) => side.some(test)));
  });
}

/** Reads stems and items as one sentence. Items without a conjunction take that of their list. */
function readSegments(text: string, segments: Segment[], heading?: Segment): Statement {
  const conjunction = segments.some((each) => each.text.endsWith(' and')) ? 'and' : 'or';
  const words = flatMap(segments, (segment, index) => {
    const kind = index === 0 || segments[index - 1]?.isStem ? 'item' : 'conjunction';
    return [createKeyword(kind, segment, conjunction)].concat(segment.words);
  });
  const phrases = words.length > MAX_WORD_COUNT ? [] : splitPhrases(words);
  const purposes = heading?.words.filter(({ kind }) => kind === 'purpose') ?? [];
  const isOtherClass = NON_TREATING_CLASS_PATTERN.test(segments[0]?.clause ?? '');
  assignRoles(phrases, isOtherClass || !purposes.every(isTreatment));
  const repeatsClause = REPEATED_CLAUSE_PATTERN.test(segments.at(-1)?.clause ?? '');
  const isMultiple = repeatsClause || statesSeveralUses(text, phrases);
  const isRunOn = segments.slice(1).some(({ bullet, startsLine }) => !bullet && !startsLine);
  const qualifiers = isMultiple ? [] : listQualifiers(text, phrases, isRunOn);
  const reading = { text, phrases, qualifiers };
  const conditions = flatMap(phrases, (phrase) => listConditions(phrase, reading));
  return { conditions, qualifiers, age: null, isMultiple, phrases };
}

function namesCondition({ conditions, qualifiers }: Statement): boolean {
  return conditions.length > 0 || qualifiers.some(({ kind }) => kind === 'context');
}

/** Words without a verb of use must open with their use. */
function opensWithUse(phrases: Phrase[], { clause, bullet }: Segment): boolean {
  const [first] = phrases;
  if (!first || first.link === 'in') return phrases.some(({ role }) => role === 'aim');
  // "Patients with gout who are frail may be monitored" is guidance.
  if (first.role === 'patients' && !bullet && /\b(?:may|can) be\b/.test(clause)) return false;
  const isRead = first.link === 'none' && first.role !== 'unread' && first.conjunction !== ',';
  return isRead || first.hasLink('for', 'to', 'as') || first.next?.role === 'aim';
}

const isAge = ({ kind }: Keyword): boolean => kind === 'age';

/** A heading may cover several indications, so it supplies only what `statement` leaves unsaid. */
function applyHeading(text: string, statement: Statement, heading: Segment): void {
  const { phrases, qualifiers } = statement;
  if (heading.words.some(isAge) && !phrases.some((phrase) => phrase.holds('age')))
    qualifiers.push(...readSegments(text, [heading]).qualifiers.filter(isAge));
  const { purpose } = phrases.at(-1) ?? {};
  const hasUse = phrases.some((each) => each.hasRole('aim', 'patients', 'manner'));
  if (!hasUse || statement.conditions[0] || (purpose && namesCondition(statement))) return;
  // "Glycaemic control", "with active disease" and "infections due to cocci" leave the name open.
  const { role, head, governor, words } = phrases.find(({ awaitsObject }) => !awaitsObject) ?? {};
  const isOfPatients = governor?.role === 'patients' && (role !== 'object' || head === 'disease');
  const hasMeasure = phrases.some((each) => each.head === 'measure' && each.role === 'object');
  const unread = phrases.flatMap((each) => each.words).find(({ kind }) => kind === 'condition');
  const isUnnamed = (name: string): boolean =>
    !words || hasMeasure || (isOfPatients && (unread?.label ?? name) === name);
  const generalName = words?.at(-1)?.label ?? '';
  statement.conditions = readSegments(text, [heading])
    .conditions.filter(({ name }) => isUnnamed(name) || isNarrower(name, generalName))
    .filter((each) => each.purpose || (isTreatment(purpose) && !namesCondition(statement)));
}

/** An item with a subject of its own, known or not, takes no condition from an earlier passage. */
function removeInheritedConditions(statement: Statement, { start }: Segment): void {
  const own = statement.phrases.filter(({ words }) => words[0] && words[0].start >= start);
  const hasSubject = own[0]?.role === 'unread' || own.some(({ role }) => role === 'object');
  const isOwnUse = own[0]?.hasLink('none', 'cause') || own[0]?.role === 'aim';
  if (hasSubject && isOwnUse && own[0]?.head !== 'exclusion')
    statement.conditions = statement.conditions.filter((condition) => condition.start >= start);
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
  removeInheritedConditions(statement, uses[0]);
  // In run-on text, a nearer heading may have been missed.
  for (const heading of first.startsLine ? headings : intersection(headings, chain.concat(passage)))
    applyHeading(text, statement, heading);
  // "It can also be given alone" is an option, so that the regimen before it is not required.
  if (first.hasRegimenRemark) remove(statement.qualifiers, { kind: 'regimen' });
  for (const word of flatMap(passage, ({ role, words }) => (role === 'supplement' ? words : []))) {
    if (!isKind(word, ['age', 'regimen'])) continue;
    remove(statement.qualifiers, { kind: word.kind });
    if (word.label === 'All ages') statement.qualifiers.push(word);
  }
  const ages = statement.qualifiers.filter(isAge).map(listMembers);
  statement.age = ages.length > 0 ? summariseAges(ages) : null;
  const isAgeOnly = statement.age && chain.at(-1)?.verb;
  return namesCondition(statement) || statement.isMultiple || isAgeOnly ? statement : null;
}
