import upperFirst from 'lodash/upperFirst';

import { matchFrom } from '../../text/patterns';
import type { Span } from '../../text/spans';
import { BACTERIA_PATTERN, isBroad } from '../../vocabulary/conditions/broad-names';
import { areRelated, isInfection, isNarrower } from '../../vocabulary/conditions/hierarchy';
import { startsWithCause } from '../../vocabulary/modifiers';
import { EVENT_NAMES } from '../../vocabulary/nouns';
import { isNamedEffect, isTreatment, PURPOSE_BY_NAME } from '../../vocabulary/purposes';
import { toRunningText } from '../../vocabulary/running-text';
import { createKeyword, type Keyword, type Kind } from '../keywords/keywords';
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

const LIMIT_PATTERN =
  /(?: ?\(\w+\))?,?\s+(?:when (?:used|complicated)|that,? in the|that include|whose predominant|resistant to)/y;
const MAX_CAUSE_LENGTH = 60;
const CAVEAT = ', in certain cases';

/** The words after a name that limit it: " attacks" for "attacks of gout", or " of the scalp". */
function findSuffix(text: string, { words, link, governor, parallel, next }: Phrase): string {
  // An item may be "attacks in patients with gout".
  const owner = governor.role === 'patients' && !governor.purpose ? governor.governor : governor;
  const isOwned = (link === 'of' || owner !== governor) && !(parallel ?? owner.parallel);
  const governingWords = isOwned ? owner.words : [];
  const event = words.concat(governingWords).find(({ label }) => EVENT_NAMES.includes(label));
  if (event) return words.some(({ label }) => /seizures$/i.test(label)) ? '' : ` ${event.label}`;
  if (next?.link !== 'of' || next.head !== 'restrictor' || next.conjunction) return '';
  const site = text.slice(next.connective?.start, next.words.at(-1)?.end).replace(/\s+/g, ' ');
  return /^[a-z ]+$/i.test(site) && !next.next?.conjunction ? ` ${site.toLowerCase()}` : '';
}

/** `name` after the text's own adjectives of `kinds`, unless they hold a choice or an aside. */
export function quoteName(text: string, phrase: Phrase, name: Keyword, kinds: Kind[]): Keyword {
  const { words, link, isTreated, conjunction, parallel } = phrase;
  const { start } = words.find((word) => word === name || kinds.includes(word.kind)) ?? name;
  const { end } = words.findLast(({ kind }) => kind === 'condition') ?? name;
  const suffix = isTreated || link === 'setting' ? findSuffix(text, phrase) : '';
  const label = toRunningText(name.label) + suffix;
  const prefix = text.slice(start, name.start).replace(/\s+/g, ' ').replace(/\w+/g, toRunningText);
  const hasChoice = words.some((word) => word.kind === 'conjunction' && word.label !== ',');
  const endsChoice = conjunction === 'or' && !parallel?.condition;
  if (hasChoice || endsChoice || /[^\w ,‑–-]|\b\d/.test(prefix) || label.startsWith(prefix))
    return createKeyword('context', { start: name.start, end }, label);
  return createKeyword('context', { start, end }, prefix + label);
}

/** True unless `phrase` is known to leave the `name` in `object` as it is. */
function mayLimit(phrase: Phrase, object: Phrase, name: string): boolean {
  const { index, link, words, head, condition, purpose } = phrase;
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

/** True when one of `qualifiers` says in which cases the broad `name` is meant. */
function showsLimit(qualifiers: Keyword[], name: string): boolean {
  return qualifiers.some(({ kind, label }) => {
    if (kind !== 'context') return kind === 'biomarker' && areRelated(name, 'Cancer');
    return label.startsWith(name) || /^(?:In|After|Before|During|With) (?!or )/.test(label);
  });
}

/** True when the next words limit any name to a cause or a kind of case. */
function hasLimit(text: string, { next, words }: Phrase, name: string): boolean {
  if (!next || next.conjunction || next.startsItem) return false;
  const isComplication = next.link === 'with' && next.holds('restrictor', 'unknown', 'condition');
  if (isComplication) return !isNarrower(name, 'Cancer');
  const cause = text.slice(words[0]?.start, (next.words.at(-1)?.end ?? 0) + MAX_CAUSE_LENGTH);
  const hasCause = next.hasLink('cause', 'association') && !BACTERIA_PATTERN.test(cause);
  return hasCause ? !isInfection(name) : !!matchFrom(LIMIT_PATTERN, text, words.at(-1)?.end ?? 0);
}

/** A broad name reads as its commonest form, so it stands alone only if no limit can have been lost. */
function guardBroadName(label: string, text: string, object: Phrase, phrases: Phrase[]): string {
  const { condition, link, next } = object;
  const name = condition?.label ?? '';
  // Unknown words may belong to the name, which then has no badge: "flushing of catheters".
  const mayContinue = next?.link === 'of' && !next.conjunction && next.head === 'unknown';
  if (mayContinue && !isNarrower(name, 'Diagnostic imaging')) return '';
  const wording = text.slice(phrases[0]?.words[0]?.start, phrases.at(-1)?.words.at(-1)?.end);
  const isSite = isInfection(name) && name !== 'Bacterial infections' && link !== 'example';
  const isTitle = next?.startsItem && next.link === 'none' && next.holds('condition');
  if (isSite && !isTitle && BACTERIA_PATTERN.test(wording)) return label;
  const lostAdjective = object.holds('restrictor') && upperFirst(label) === name;
  const lostSite = next?.head === 'restrictor' && !label.includes(' of ', name.length);
  const isLimited = phrases.some((phrase) => phrase !== object && mayLimit(phrase, object, name));
  return lostAdjective || lostSite || isLimited || link === 'example' ? label + CAVEAT : label;
}

/** "To reduce bleeding" has a purpose of its own. "To reduce the symptoms of gout" treats the gout. */
function findShownPurpose({ purpose, governor, condition }: Phrase): Keyword | undefined {
  const implied = PURPOSE_BY_NAME[condition?.label ?? ''];
  if (!purpose && condition && implied) return createKeyword('purpose', condition, implied);
  // An imaging method is not itself diagnosed.
  if (condition && areRelated(condition.label, 'Diagnostic imaging')) return undefined;
  const followsAim = (governor.parallel ?? governor).role === 'aim' || governor.head === 'instance';
  return !isTreatment(purpose) || (followsAim && isNamedEffect(purpose)) ? purpose : undefined;
}

export function listConditions(text: string, phrases: Phrase[], shown: Keyword[]): Condition[] {
  const conditions: Condition[] = [];
  for (const phrase of phrases.filter(({ isTreated, role }) => isTreated || role === 'object')) {
    const { condition, conjunction, link, head, parallel, governor, words, next } = phrase;
    const purpose = findShownPurpose(phrase);
    const name = condition?.label;
    if (name) {
      const { start, end, label: quoted } = quoteName(text, phrase, condition, ['restrictor']);
      const hasUnnamedCause = next?.hasLink('cause', 'association') && !next.condition;
      const isExplained = !hasUnnamedCause && next?.role !== 'unread' && showsLimit(shown, name);
      // The words after "A or B" cannot limit A alone.
      const sharesCaveat = conjunction === 'or' && conditions.at(-1)?.label.endsWith(CAVEAT);
      const isOpen = isBroad(name) || sharesCaveat || hasLimit(text, phrase, name);
      const label = isOpen && !isExplained ? guardBroadName(quoted, text, phrase, phrases) : quoted;
      const isListed = link === 'example' || !!(parallel ?? governor.parallel);
      conditions.push({ start, end, name, label: upperFirst(label), purpose, isListed });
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
