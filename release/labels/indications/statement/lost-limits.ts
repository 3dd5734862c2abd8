// A broad name such as "pneumonia" reads as another use once the words that limit it are lost.
import { BACTERIA_PATTERN, isBroad } from '../../vocabulary/conditions/broad-names';
import { areRelated, isInfection, isNarrower } from '../../vocabulary/conditions/hierarchy';
import { startsWithCause } from '../../vocabulary/modifiers';
import type { Keyword } from '../keywords/keywords';
import type { Phrase } from './phrases';

export type Reading = { text: string; phrases: Phrase[]; qualifiers: Keyword[] };

const SHARED_CONTEXT_PATTERN = /^(?:In|After|Before|During|With) (?!or without)/;

/** The earlier members, whose adjective a bare name may share: "fungal blepharitis or keratitis". */
function listEarlierMembers({ parallel, conjunction }: Phrase): Phrase[] {
  if (parallel?.role !== 'object' || conjunction === ';') return [];
  return [parallel, ...listEarlierMembers(parallel)];
}

/** True when `phrase` gives `object` a cause, a setting or a kind of patient, whether read or not. */
function limitsObject(phrase: Phrase, object: Phrase, name: string): boolean {
  const { role, link, head, governor, words, connective, index, conjunction } = phrase;
  if (phrase.isTreated || link === 'example' || connective?.label === 'With or without')
    return false;
  const other = words.find(({ kind }) => kind === 'condition' || kind === 'biomarker')?.label;
  const namesOther = !!other && other !== name && !isNarrower(name, other);
  if (link === 'setting' || (link === 'with' && governor.head === 'person' && head === 'unknown'))
    return true;
  if (index < object.index) return namesOther && phrase.holds('announcement');
  const isUnread = role === 'unread' && governor.isTreated && !conjunction;
  return namesOther || phrase.hasLink('cause', 'association') || (isUnread && link === 'clause');
}

function showsLimit({ kind, label }: Keyword, name: string): boolean {
  if (kind === 'biomarker') return areRelated(name, 'Cancer');
  return kind === 'context' && (SHARED_CONTEXT_PATTERN.test(label) || label.startsWith(name));
}

/** `label`, with a caveat if the text limits it in words that no badge shows. Empty when in doubt. */
export function guardBroadName(label: string, object: Phrase, reading: Reading): string {
  const { text, phrases, qualifiers } = reading;
  const { condition, words, next, link, index } = object;
  const name = condition?.label ?? '';
  if (!isBroad(name)) return label;
  const own = next?.conjunction ? undefined : next;
  const isBare = words.length === 1 && !own?.hasLink('cause', 'association');
  const members = isBare ? listEarlierMembers(object) : [];
  // Unknown words may belong to the name: "flushing of catheters".
  const hasComplement = own?.link === 'of' && ['unknown', 'disease'].includes(own.head);
  if (hasComplement || members.some((each) => each.holds('unknown'))) return '';
  const wording = text.slice(phrases[0]?.words[0]?.start, phrases.at(-1)?.words.at(-1)?.end);
  const isSpecificInfection = isInfection(name) && name !== 'Bacterial infections';
  const isBacterial = link !== 'example' && isSpecificInfection && BACTERIA_PATTERN.test(wording);
  if (isBacterial || qualifiers.some((each) => showsLimit(each, name))) return label;
  // What follows the next condition may describe both. What follows a third one does not.
  const third = phrases.filter((each) => each.isTreated && each.index > index)[1];
  const end = phrases.slice(index + 1).find((each) => each === third || each.conjunction === ';');
  const isLimited = phrases.slice(0, end?.index).some((each) => limitsObject(each, object, name));
  const isShared = members.some(
    (each) => each.holds('restrictor') || startsWithCause(each.condition),
  );
  return isLimited || isShared || link === 'example' ? `${label}, in certain cases` : label;
}
