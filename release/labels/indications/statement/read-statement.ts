import type { IndicationAge } from '@/models/label/stated-indication';

import { summariseAges } from '../../ages/indication-age';
import { LEAD_IN } from '../../text/grammar';
import { compilePattern, matchFrom } from '../../text/patterns';
import { isTreatment } from '../../vocabulary/purposes';
import { createKeyword, isAmong, isKind, listMembers, type Keyword } from '../keywords/keywords';
import type { Segment } from '../structure/segments';
import { listConditions, type Condition } from './conditions';
import { isContext } from './contexts';
import { SIZE } from './grammar';
import { splitPhrases, type Phrase } from './phrases';
import { listQualifiers } from './qualifiers';
import { assignRoles, isOtherAim } from './roles';

export interface Statement {
  conditions: Condition[];
  qualifiers: Keyword[]; // Contexts included. All of these hold, and any of each one's members.
  age: IndicationAge | null;
  isMultiple: boolean; // True when the words may state several indications, and show the notice.
  phrases: Phrase[];
}

// Reading time grows with the square of a statement's words. Real ones have fewer than this.
const MAX_WORD_COUNT = 400;
const MAX_INSPECTED_LENGTH = 3000;
const LEAD_IN_PATTERN = compilePattern(`(?: of)?(?<=${LEAD_IN}(?: re\\w+)?)|(?<=is) against`, 'iy');
const REGIMEN_PATTERN = /\b(?:can|may|only)\s.{0,40}(?:alone|combination|monotherapy|single)/s;
const AGE_PATTERN = /adult|adolescent|child|pa?ediatric|infant/i;
// A generic's label leaves out the children for whom another sponsor has exclusivity.
const CARVE_OUT_PATTERN = /^(?!Additional).*\b(?:is approved for [A-Z]|not labeled for)/s;

const isAge = ({ kind }: Keyword): boolean => kind === 'age';
const isAllAges = ({ label }: Keyword): boolean => label === 'All ages';

/** "Treatment of A and prevention of B", a second "is indicated", or two uses with their patients. */
function statesSeveralUses(text: string, phrases: Phrase[]): boolean {
  const leadIns = phrases.filter(({ role, link, head, words, conjunction }) => {
    const purpose = words.findLast(({ kind }) => kind === 'purpose');
    const isFree = role === 'aim' || head === 'unknown' || link === 'none' || conjunction === 'and';
    return purpose && isFree && matchFrom(LEAD_IN_PATTERN, text, purpose.end);
  });
  // An item may repeat the purpose of its stem. An unread one is an item that lost its bullet.
  for (const { role, index } of leadIns.slice(1)) {
    const last = phrases.slice(0, index + 1).findLast((each) => each.startsItem || each.isTreated);
    if (role !== 'aim' || last?.isTreated) return true;
  }
  return phrases.some((phrase, index) => {
    const { parallel, conjunction, connective } = phrase;
    if (connective?.label === 'indicated') return conjunction || phrase.holds('purpose', 'regimen');
    const regimen = phrase.holds('regimen') && phrases.find((each) => each.holds('regimen'));
    const first = (phrase.hasRole('aim', 'manner') && parallel) || regimen;
    if (!first) return false;
    const sides = [phrases.slice(first.index, index), phrases.slice(index)];
    return sides.every((side) => side.some((each) => each.role === 'patients'));
  });
}

/** Reads stems and items as one sentence. Items without a conjunction take that of their list. */
function readSegments(text: string, segments: Segment[], hasOtherAim = false): Statement {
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
  assignRoles(phrases, hasOtherAim);
  const isMultiple = statesSeveralUses(text, phrases);
  const isRunOn = segments.slice(1).some(({ bullet, startsLine }) => !bullet && !startsLine);
  const qualifiers = isMultiple ? [] : listQualifiers(text, phrases, isRunOn);
  const conditions = listConditions({ text, phrases, qualifiers });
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
  const { role, head, purpose } = phrase;
  if (role === 'context' && !purpose && words.some(isOtherAim)) return true;
  if (head === 'unknown' && role === 'object') return false;
  return isTreatment(purpose) && !phrase.holds(head === 'disease' ? 'restrictor' : 'condition');
}

/** A heading may cover several indications, so it supplies only what `statement` leaves unsaid. */
function applyHeading(text: string, statement: Statement, heading: Segment): void {
  const { phrases, qualifiers, conditions } = statement;
  if (heading.verb || heading.words.some(({ kind }) => kind === 'unknown')) return;
  const ownKind = heading.words.some(({ kind }) => kind === 'population') ? 'age' : 'population';
  const hasOwnPatients = phrases.some((each) => each.holds('age', ownKind));
  if (heading.words.some(isAge) && (qualifiers.some(isAge) || !hasOwnPatients))
    qualifiers.unshift(...readSegments(text, [heading]).qualifiers.filter(isAge));
  if (!conditions[0] && phrases[0] && phrases.every((each) => leavesNameOpen(each, heading)))
    conditions.push(...readSegments(text, [heading]).conditions);
}

/** True when an earlier use has run into `segment`: into its subject, or into it as a stem. */
function isFused({ isStem, verb, words, otherWords }: Segment): boolean {
  const kinds = (verb ? otherWords : words).map(({ kind }) => kind);
  if (verb) return kinds.includes('purpose') && kinds.includes('person');
  const labels = words.slice(kinds.indexOf('condition')).map(({ label }) => label);
  return isStem && kinds.includes('condition') && (labels.includes(';') || labels.at(-1) === 'for');
}

/** True when a list item only narrows the use in its stems, and so may show their conditions. */
function mayInherit({ start, stems }: Segment, { conditions, phrases }: Statement): boolean {
  const [inherited] = conditions;
  if (!inherited || inherited.start >= start) return true;
  const own = phrases.filter(({ words }) => words[0] && words[0].start >= start);
  const { role, link, head } = own[0] ?? {};
  const opensUse = role === 'aim' || role === 'object' || (link === 'none' && head !== 'exclusion');
  // A stem without a verb may be an item that lost its bullet, or the title of an earlier item.
  const isTitle = !stems.find(({ end }) => end > inherited.start)?.verb;
  if (stems.some(isFused) || (role === 'unread' && (opensUse || isTitle))) return false;
  if (opensUse && own.some((each) => each.role === 'object')) return false;
  const ownName = own.find(({ condition }) => condition)?.condition?.label ?? inherited.name;
  return !opensUse || !isTitle || ownName === inherited.name;
}

/** The one age among the `shown` qualifiers. Null if it may be another use's, or has lost a limit. */
function findAge(text: string, shown: Keyword[], item: Segment): IndicationAge | null {
  const ages = shown.filter(isAge).map(listMembers);
  const textBetween = text.slice(ages.at(-1)?.at(-1)?.end, item.start).slice(-MAX_INSPECTED_LENGTH);
  if (ages.length === 0 || AGE_PATTERN.test(textBetween)) return null;
  const isLost = (word: Keyword): boolean => isKind(word, SIZE) && !isAmong(word, shown);
  if ([item, ...item.stems].some(({ otherWords }) => otherWords.some(isLost))) return null;
  if (item.remarks.some(({ words }) => words.some(isLost))) return null;
  const isCarvedOut = item.remarks.some(({ clause }) => CARVE_OUT_PATTERN.test(clause));
  const age = summariseAges(ages);
  return isCarvedOut && age?.label !== 'Adults' ? null : age;
}

/** Reads the indication that the segments of `group` state. `title` is the text's first segment. */
export function readStatement(text: string, group: Segment[], title?: Segment): Statement | null {
  const uses = group.filter(({ isUse, role }) => isUse && role !== 'supplement');
  const [item] = uses;
  const chain = item?.stems.concat(uses) ?? [];
  // What stands before a whole sentence is its title: "Asthma: X is indicated …".
  const first = chain.findLast(({ verb }) => verb) ?? chain[0];
  if (!first || !item) return null;
  const titles = chain.splice(0, chain.indexOf(first));
  const headings = [titles.at(-1) ?? first.headings.at(-1), title?.verb ? undefined : title];
  const hasOtherAim = headings.some((each) => each?.words.some(isOtherAim));
  const statement = readSegments(text, chain, hasOtherAim || first.otherWords.some(isOtherAim));
  if (!first.verb && !opensWithUse(statement.phrases)) return null;

  const ownStart = mayInherit(item, statement) ? 0 : item.start;
  // "It can also be given alone" is an option, so that the regimen before it is not required.
  const hasOption = first.remarks.some(({ clause }) => REGIMEN_PATTERN.test(clause));
  const isMixed = chain.some(isFused) || titles.some((each) => each.verb && uses.includes(each));
  statement.conditions = statement.conditions.filter(({ start }) => start >= ownStart);
  statement.qualifiers = (isMixed ? [] : statement.qualifiers).filter(({ kind, start }) =>
    kind === 'context' ? start >= ownStart : kind !== 'regimen' || !hasOption,
  );
  const { phrases, conditions, qualifiers } = statement;
  // A heading governs only the sentence directly under it.
  if ((titles[0] ?? first).previous?.role === 'heading') titles.unshift(...first.headings);
  for (const heading of titles.reverse()) applyHeading(text, statement, heading);
  for (const { words } of first.remarks) qualifiers.push(...words.filter(isAllAges));
  statement.age = findAge(text, qualifiers, item);

  // An age alone is no use in "a lower dose is given in adults".
  const isApproved = chain.at(-1)?.verb && /indicated|approved|intended/.test(first.clause);
  const hasBadge = conditions[0] || qualifiers.some(({ kind }) => kind === 'context');
  if (hasBadge || (statement.age && isApproved) || statement.isMultiple) return statement;
  // A use without a badge still gets a row, so that its label does not pass for wholly read.
  const hasObject = isApproved && phrases.some((each) => each.role === 'object' || each.condition);
  const hasRow = hasObject || (first.verb && phrases.some(isContext));
  return hasRow ? { ...statement, qualifiers: [], age: null } : null;
}
