import upperFirst from 'lodash/upperFirst';

import type { Span } from '../../text/spans';
import { hasUsualCause, isBroad } from '../../vocabulary/conditions/breadth';
import { areRelated, isInfection, isNarrower } from '../../vocabulary/conditions/hierarchy';
import { EVENTS } from '../../vocabulary/nouns';
import { isNamedEffect, isTreatment, PURPOSE_BY_NAME } from '../../vocabulary/purposes';
import { toRunningText } from '../../vocabulary/running-text';
import { createKeyword, type Keyword, type Kind } from '../keywords/keywords';
import { CAUSES, QUALIFIER } from './grammar';
import type { Phrase } from './phrases';

export interface Condition extends Span {
  name: string; // The vocabulary's label.
  label: string; // The name with the words that restrict it. Empty if the name could mislead.
  purpose?: Keyword; // Undefined for plain treatment.
  isListed: boolean; // True for an example, and for a member of a list after its first.
}

type Reading = { text: string; phrases: Phrase[]; qualifiers: Keyword[] };
const SETTING_PATTERN = /^(?:In|After|Before|During|With)\b(?! or )/;
export const CAVEAT = ', as specified';

/** The words after a name that limit it: " attacks" for "attacks of gout", or " of the scalp". */
function findSuffix(text: string, { words, link, governor, parallel, next }: Phrase): string {
  // An item may be "attacks in patients with gout".
  const owner = governor.role === 'patients' && !governor.purpose ? governor.governor : governor;
  const isOwned = (link === 'of' || owner !== governor) && !(parallel ?? owner.parallel);
  const nouns = isOwned ? words.concat(owner.words) : words;
  const event = nouns.find(({ label }) => EVENTS.includes(label));
  if (event) return words.some(({ label }) => /seizures$/i.test(label)) ? '' : ` ${event.label}`;
  if (next?.link !== 'of' || next.head !== 'restrictor' || next.conjunction) return '';
  const site = text.slice(next.connective?.start, next.words.at(-1)?.end).replace(/\s+/g, ' ');
  return /^[a-z ]+$/i.test(site) && !next.next?.conjunction ? ` ${site.toLowerCase()}` : '';
}

/** `name` after the text's own adjectives, from the first of `kinds`. A choice is quoted whole. */
export function quoteName(text: string, phrase: Phrase, name: Keyword, kinds: Kind[]): Keyword {
  const { words, link, isTreated, conjunction, previous } = phrase;
  const first = words.find((word) => word === name || kinds.includes(word.kind)) ?? name;
  const hasChoice = words.some((word) => word.kind === 'conjunction' && word.label !== ',');
  const { start } = (hasChoice && first !== name && words[0]) || first;
  const { end } = words.findLast(({ kind }) => kind === 'condition') ?? name;
  const suffix = isTreated || link === 'setting' ? findSuffix(text, phrase) : '';
  const label = toRunningText(name.label) + suffix;
  const wording = text.slice(start, name.start).replace(/\s*\([^()]*\)/g, '');
  const prefix = wording.replace(/\s+/g, ' ').replace(/\w+/g, toRunningText);
  // The choice may have started before this phrase, or have badges of its own.
  const isCut = hasChoice ? !!conjunction : conjunction === 'or' && !previous?.condition;
  const isQuotable = !isCut && !(hasChoice && isTreated && phrase.holds(...QUALIFIER));
  if (!isQuotable || /[^\w ,‑–-]|– |\b\d/.test(prefix) || label.startsWith(prefix))
    return createKeyword('context', { start: name.start, end }, label);
  return createKeyword('context', { start, end }, prefix + label);
}

/** True when `qualifier` says in which cases `name` is meant. */
function showsLimit({ kind, label }: Keyword, name: string): boolean {
  if (kind !== 'context') return kind === 'biomarker' && areRelated(name, 'Cancer');
  return label.startsWith(name) || SETTING_PATTERN.test(label);
}

/** True when the words beside it limit even a specific `name`: a cause, a complication or a case. */
function hasAdjacentLimit(object: Phrase, name: string): boolean {
  const { conjunction, link, words, purpose, governor, parallel, next } = object;
  // The names of a list may share words: "fungal gout or acne", "zonal or plaque psoriasis".
  const sharesWords = parallel?.condition ? parallel.holds('restrictor') : conjunction === 'or';
  if (parallel?.role === 'object' && sharesWords && !words[1]) return true;
  if (link === 'cause' && governor.role === 'object' && governor.head !== 'disease') return true;
  if (!next || next.conjunction || next.startsItem) return false;
  if (next.hasLink(...CAUSES)) return !isInfection(name) || !isTreatment(purpose);
  if (isNarrower(name, 'Cancer')) return false;
  if (next.link === 'with' || SETTING_PATTERN.test(next.connective?.label ?? ''))
    return next.holds('restrictor', 'unknown', 'condition');
  const isCase = link !== 'with' && (next.opensClause || next.connective?.label === 'received');
  return next.role === 'unread' && (isCase || next.hasLink('clause', 'of'));
}

/** A broad name reads as its commonest form, so it stands alone only where its limit is shown. */
function addCaveat(label: string, name: string, object: Phrase, reading: Reading): string {
  const { text, phrases, qualifiers } = reading;
  const { link, next, purpose } = object;
  if (!isBroad(name) && !hasAdjacentLimit(object, name)) return label;
  const isUnread = next?.role === 'unread' || (next?.hasLink(...CAUSES) && !next.condition);
  if (!isUnread && qualifiers.some((qualifier) => showsLimit(qualifier, name))) return label;
  // Unknown words may belong to the name, which then has no badge: "flushing of catheters".
  const mayContinue = next?.link === 'of' && !next.conjunction && next.head === 'unknown';
  if (mayContinue && isBroad(name) && !isNarrower(name, 'Diagnostic imaging')) return '';
  if (link === 'example' || (next?.startsItem && next.holds('condition'))) return label + CAVEAT;
  const wording = text.slice(phrases[0]?.words[0]?.start, phrases.at(-1)?.words.at(-1)?.end);
  return isTreatment(purpose) && hasUsualCause(name, wording) ? label : label + CAVEAT;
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

export function listConditions(reading: Reading): Condition[] {
  const conditions: Condition[] = [];
  for (const phrase of reading.phrases.filter((each) => each.isTreated || each.role === 'object')) {
    const { condition, link, head, parallel, governor, words } = phrase;
    const purpose = findShownPurpose(phrase);
    const name = condition?.label;
    if (name) {
      const quoted = quoteName(reading.text, phrase, condition, ['restrictor']);
      const label = upperFirst(addCaveat(quoted.label, name, phrase, reading));
      const isListed = link === 'example' || !!(parallel ?? governor.parallel);
      conditions.push({ start: quoted.start, end: quoted.end, name, label, purpose, isListed });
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
