import upperFirst from 'lodash/upperFirst';

import type { Span } from '../../text/spans';
import { BACTERIA_PATTERN, isBroad, isSymptom } from '../../vocabulary/conditions/broad-names';
import { areRelated, isInfection, isNarrower } from '../../vocabulary/conditions/hierarchy';
import { startsWithCause } from '../../vocabulary/modifiers';
import { INDUCED_NAMES, isNamedEffect, isTreatment } from '../../vocabulary/purposes';
import { toRunningText } from '../../vocabulary/running-text';
import { createKeyword, joinKeywords, type Keyword, type Kind } from '../keywords/keywords';
import type { Phrase } from './phrases';

export interface Condition extends Span {
  /** The vocabulary's label. */
  name: string;
  /** The name with the words that restrict it: `Ocular burns`. Empty if the name could mislead. */
  label: string;
  /** Undefined for plain treatment. */
  purpose?: Keyword;
  /** True for an example, and for a member of a list after its first. */
  isListed: boolean;
}

const CAVEAT = ', in certain cases';

/** `name` after the text's own adjectives of `kinds`, unless they hold a choice or an aside. */
function quoteName(text: string, phrase: Phrase, name: Keyword, kinds: Kind[]): Keyword {
  const { start } = phrase.words.find((word) => word === name || kinds.includes(word.kind)) ?? name;
  const { end } = phrase.words.findLast(({ kind }) => kind === 'condition') ?? name;
  const bare = createKeyword('context', { start: name.start, end }, toRunningText(name.label));
  const hasChoice = phrase.words.some(({ kind, label }) => kind === 'conjunction' && label !== ',');
  const endsChoice = phrase.conjunction === 'or' && !phrase.parallel?.condition;
  if (start === name.start || hasChoice || endsChoice || phrase.holds('biomarker')) return bare;
  const prefix = text.slice(start, name.start).replace(/\s+/g, ' ').replace(/\w+/g, toRunningText);
  if (/[^\w ,‑–-]|\b\d/.test(prefix) || bare.label.startsWith(prefix)) return bare;
  return createKeyword('context', { start, end }, prefix + bare.label);
}

/** True unless `phrase` is known to leave the `name` in `object` as it is. */
function mayLimit(phrase: Phrase, object: Phrase, name: string): boolean {
  const { index, link, words, head, condition, purpose, next } = phrase;
  if (phrase === object) return link === 'example' || next?.head === 'restrictor';
  // A later name may share the adjective: "fungal blepharitis or keratitis".
  const hasAdjective = phrase.holds('restrictor') || startsWithCause(condition);
  if (phrase.isTreated) return hasAdjective && index < object.index && object.words.length === 1;
  if (phrase.role === 'partner') return false;
  if (phrase.hasLink('cause', 'association', 'setting')) return true;
  // The words of a second aim limit only that aim, but its patients may be those of both.
  if (index > object.index && purpose !== object.purpose && link !== 'with') return false;
  if (phrase.holds('unknown', 'restrictor', 'biomarker')) return true;
  if (head === 'disease' && index > object.index) return true;
  return words.some(({ kind, label }) => kind === 'condition' && !isNarrower(name, label));
}

/** True for a badge that says in which cases the broad `name` is meant. */
function showsLimit({ kind, label }: Keyword, name: string): boolean {
  if (kind !== 'context') return kind === 'biomarker' && areRelated(name, 'Cancer');
  return label.startsWith(name) || /^(?:In|After|Before|During|With) (?!or )/.test(label);
}

/** A broad name reads as its commonest form, so it stands alone only if no limit can have been lost. */
function guardBroadName(label: string, text: string, object: Phrase, phrases: Phrase[]): string {
  const { condition, link, next } = object;
  const name = condition?.label ?? '';
  // Unknown words may belong to the name, which then has no badge: "flushing of catheters".
  if (next?.link === 'of' && !next.conjunction && next.head === 'unknown') return '';
  const wording = text.slice(phrases[0]?.words[0]?.start, phrases.at(-1)?.words.at(-1)?.end);
  const isSite = isInfection(name) && name !== 'Bacterial infections' && link !== 'example';
  if (isSite && BACTERIA_PATTERN.test(wording)) return label;
  if (object.holds('restrictor') && upperFirst(label) === name) return label + CAVEAT;
  return phrases.some((phrase) => mayLimit(phrase, object, name)) ? label + CAVEAT : label;
}

/** "To reduce bleeding" has a purpose of its own. "To reduce the symptoms of gout" treats the gout. */
function findShownPurpose({ purpose, head, governor, condition }: Phrase): Keyword | undefined {
  if (!purpose && condition && INDUCED_NAMES.includes(condition.label))
    return createKeyword('purpose', condition, 'Induction');
  const followsAim = (governor.parallel ?? governor).role === 'aim' || governor.head === 'instance';
  const isDirect = followsAim && head === 'condition';
  return !isTreatment(purpose) || (isDirect && isNamedEffect(purpose)) ? purpose : undefined;
}

export function listConditions(text: string, phrases: Phrase[], shown: Keyword[]): Condition[] {
  const conditions: Condition[] = [];
  for (const phrase of phrases.filter(({ isTreated, role }) => isTreated || role === 'object')) {
    const { condition, conjunction, link, head, parallel, governor, words, next } = phrase;
    const purpose = findShownPurpose(phrase);
    const name = condition?.label;
    if (name) {
      const { start, end, label: quoted } = quoteName(text, phrase, condition, ['restrictor']);
      const isExplained = next?.role !== 'unread' && shown.some((each) => showsLimit(each, name));
      // The words after "A or B" cannot limit A alone.
      const sharesCaveat = conjunction === 'or' && conditions.at(-1)?.label.endsWith(CAVEAT);
      const isOpen = (isBroad(name) || sharesCaveat) && !isExplained;
      const label = upperFirst(isOpen ? guardBroadName(quoted, text, phrase, phrases) : quoted);
      const isListed = link === 'example' || !!(parallel ?? governor.parallel);
      conditions.push({ start, end, name, label, purpose, isListed });
    }
    // Brackets restate or narrow what is treated. Another name in them may be a symptom or a cause.
    for (const { start, end, label: own } of (head !== 'unknown' && words.at(-1)?.members) || []) {
      if (name && !areRelated(own, name) && isTreatment(purpose)) continue;
      const exact = name && isNarrower(name, own) ? name : own;
      const label = exact !== name && isBroad(exact) ? exact + CAVEAT : exact;
      conditions.push({ start, end, name: exact, label, purpose, isListed: true });
    }
  }
  return conditions;
}

/** True when the condition of `phrase` is a cause, a setting or another disease of the patients. */
export function isContext(phrase: Phrase): phrase is Phrase & { condition: Keyword } {
  return !!phrase.condition && !phrase.isTreated && phrase.hasRole('context', 'patients');
}

function findPrefix({ connective, link, governor }: Phrase): string {
  if (link === 'of' && governor.role === 'aspect') return findPrefix(governor);
  if (connective?.kind === 'setting') return connective.label;
  return link === 'with' && governor.isTreated ? 'With' : 'In';
}

/** A context that may hold for only one of several uses names it: "Hypercalcaemia in". */
function findOpening(phrase: Phrase, isSure: boolean): string | null {
  const { condition, parallel, isTreated } = phrase.governor;
  if (isSure && !parallel?.isTreated) return findPrefix(phrase);
  if (isSure && isSymptom(condition) && isSymptom(parallel?.condition)) return findPrefix(phrase);
  // In "gout or gout due to X", the context is an option.
  const isOption = condition?.label === parallel?.condition?.label || !!phrase.parallel;
  return isTreated && !isOption ? `${condition?.label} ${findPrefix(phrase).toLowerCase()}` : null;
}

/** One badge for a `list` of contexts, or none if it cannot name every member. */
export function readContexts(text: string, list: Phrase[], isSure: boolean): Keyword[] {
  // A closing "or other conditions" is quoted, and a closing adjective is no member.
  const last = list.at(-1);
  const isOpen = !last?.condition && last?.words[0]?.label === 'other';
  const members = isOpen || last?.head === 'modifier' ? list.slice(0, -1) : list;
  const [first, ...others] = members;
  if (!first || !members.every(isContext) || others.at(-1)?.conjunction === ',') return [];
  if (members.some((each) => findPrefix(each) !== findPrefix(first))) return [];
  const opening = findOpening(first, isSure);
  // It is unclear where the list after "with or without" ends.
  if (!opening || (opening.endsWith('without') && list.length > 1)) return [];
  const context = members
    .map((each) => quoteName(text, each, each.condition, ['restrictor', 'stage', 'severity']))
    .reduce((names, name, index) => joinKeywords(names, members[index]?.conjunction || ',', name));
  const label = `${opening} ${context.label}${isOpen ? ' or other conditions' : ''}`;
  return [createKeyword('context', context, label)];
}
