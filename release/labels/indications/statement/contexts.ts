import { isSymptom } from '../../vocabulary/conditions/breadth';
import { areAlike, isGeneral } from '../../vocabulary/conditions/hierarchy';
import { createKeyword, joinKeywords, type Keyword } from '../keywords/keywords';
import { quoteName } from './conditions';
import type { Phrase } from './phrases';

type Context = Phrase & { condition: Keyword };

/** True when the condition of `phrase` is a cause, a setting or another disease of the patients. */
export function isContext(phrase: Phrase): phrase is Context {
  return !!phrase.condition && !phrase.isTreated && phrase.hasRole('context', 'patients');
}

function findPrefix({ connective, link, governor }: Phrase): string {
  if (link === 'of' && governor.role === 'aspect') return findPrefix(governor);
  if (connective?.kind === 'setting') return connective.label;
  return link === 'with' && governor.isTreated ? 'With' : 'In';
}

/** "Due to A and B" offers a choice, but "patients with A and B" may have both. */
function getSeparator({ conjunction, link, condition, parallel }: Phrase): string {
  const mayHaveBoth = /with|clause|of/.test(link) && !areAlike(condition, parallel?.condition);
  return conjunction.replace(mayHaveBoth ? /;/ : /and|;/, 'or');
}

/** True when `other` restates `context`, or may be its alternative: "due to A and due to B". */
function competesWith(other: Phrase, context: Context): boolean {
  const { condition, link, governor } = context;
  const isFamily = link === 'none' || isGeneral(condition.label);
  if (other.isTreated && isFamily) return areAlike(condition, other.condition);
  if (other.isTreated) return other.condition?.label === condition.label;
  const isAlike = other.governor.hasRole('patients') === governor.hasRole('patients');
  const isRival = isAlike && other.link === link && link !== 'in' && other.holds('condition');
  return isRival && isShared(context);
}

/** False for a context that may hold for only the last of several conditions. */
function isShared({ isSure, governor: { head, condition, parallel } }: Phrase): boolean {
  const areSymptoms = head === 'symptom' || [condition, parallel?.condition].every(isSymptom);
  return isSure && (!parallel?.isTreated || areSymptoms);
}

/** The words before the names. The cause of one of several conditions names it: "Oedema in". */
function findOpening(first: Phrase, next?: Phrase): string | false {
  const { conjunction, governor } = first;
  // After an example, the list may go on.
  if (next?.link === 'example' && next.conjunction && next.next?.conjunction === ',') return false;
  if (/;|or/.test(conjunction) || governor.head === 'modifier') return false;
  if (isShared(first)) return findPrefix(first);
  const isCause = governor.isTreated && first.hasLink('cause', 'association', 'of');
  const mayContinue = next?.role === 'unread' && next.conjunction[0] === ',';
  return isCause && !mayContinue && `${governor.condition?.label} in`;
}

/** One badge for a `list` of contexts, or none if it cannot name every member. */
export function readContexts(text: string, list: Phrase[], phrases: Phrase[]): Keyword[] {
  // A closing "or other conditions" is quoted, and a closing adjective is no member.
  const last = list.at(-1);
  const endsOpen = !last?.condition && last?.words[0]?.label === 'other';
  const members = endsOpen || last?.head === 'modifier' ? list.slice(0, -1) : list;
  if (!members.every(isContext)) return [];
  const [first, ...rest] = members;
  const opening = first && findOpening(first, last?.next);
  // The end of a list is unclear without a conjunction, and after "with or without".
  if (!opening || rest.at(-1)?.conjunction === ',' || (rest[0] && /without/.test(opening)))
    return [];
  if (rest.some((each) => findPrefix(each) !== findPrefix(first))) return [];
  const others = phrases.filter((each) => !list.includes(each));
  if (others.some((other) => members.some((member) => competesWith(other, member)))) return [];
  const names = members
    .map((each) => quoteName(text, each, each.condition, ['restrictor', 'stage', 'severity']))
    .reduce((left, right, index) => joinKeywords(left, getSeparator(list[index] ?? first), right));
  const cases = phrases.filter((each) => each.condition?.label === first.governor.condition?.label);
  const otherCases = !isShared(first) && cases.length > 1 ? ' or other listed cases' : '';
  const ending = endsOpen ? ' or other conditions' : otherCases;
  return [createKeyword('context', names, `${opening} ${names.label}${ending}`)];
}
