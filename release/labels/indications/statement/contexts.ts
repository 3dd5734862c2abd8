import { isSymptom } from '../../vocabulary/conditions/broad-names';
import { areAlike, isSettingOnly } from '../../vocabulary/conditions/hierarchy';
import { createKeyword, joinKeywords, type Keyword } from '../keywords/keywords';
import { quoteName } from './conditions';
import type { Phrase } from './phrases';

/** True when the condition of `phrase` is a cause, a setting or another disease of the patients. */
export function isContext(phrase: Phrase): phrase is Phrase & { condition: Keyword } {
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

/** True when `other` repeats `context`, or may be its alternative: "due to A and due to B". */
function competesWith(other: Phrase, { condition, link, startsItem, governor }: Phrase): boolean {
  if (other.isTreated && startsItem && link === 'none') return areAlike(condition, other.condition);
  if (other.isTreated) return other.condition?.label === condition?.label;
  const isAlike = (other.governor.role === 'patients') === (governor.role === 'patients');
  const isRival = other.link === link && link !== 'in' && other.role !== 'digression';
  return isAlike && isRival && other.holds('condition');
}

/** One badge for a `list` of contexts, or none if it cannot name every member. */
export function readContexts(
  text: string,
  list: Phrase[],
  all: Phrase[],
  isSure: boolean,
): Keyword[] {
  // A closing "or other conditions" is quoted, and a closing adjective is no member.
  const last = list.at(-1);
  const endsOpen = !last?.condition && last?.words[0]?.label === 'other';
  const members = endsOpen || last?.head === 'modifier' ? list.slice(0, -1) : list;
  const [first, ...others] = members;
  if (!first || !members.every(isContext) || others.at(-1)?.conjunction === ',') return [];
  const prefix = findPrefix(first);
  if (/;|or/.test(first.conjunction) || others.some((each) => findPrefix(each) !== prefix))
    return [];
  // It is unclear where the list after "with or without" ends.
  if (prefix.endsWith('without') && list.length > 1) return [];
  const { condition, parallel, isTreated, head } = first.governor;
  const isShared =
    isSure &&
    (!parallel?.isTreated ||
      head === 'symptom' ||
      [condition, parallel.condition].every(isSymptom));
  const rivals = all.filter((each) => !list.includes(each) && (isShared || each.isTreated));
  if (head === 'modifier' || rivals.some((each) => competesWith(each, first))) return [];
  // A cause that may hold for only one of several uses names it: "Oedema in cirrhosis".
  const { role, conjunction, condition: nextName } = last?.next ?? {};
  const mayGoOn =
    role === 'unread' && conjunction?.[0] === ',' && (!nextName || isSettingOnly(nextName.label));
  if (!isShared && (!isTreated || mayGoOn || !first.hasLink('cause', 'association', 'of')))
    return [];
  const isRepeated = all.some(
    (each) =>
      each !== first.governor &&
      each.link !== 'example' &&
      each.condition?.label === condition?.label,
  );
  const opening = isShared ? prefix : `${condition?.label} in`;
  const ending = endsOpen
    ? ' or other conditions'
    : !isShared && isRepeated
      ? ' or other listed cases'
      : '';
  const context = members
    .map((each) => quoteName(text, each, each.condition, ['restrictor', 'stage', 'severity']))
    .reduce((names, name, index) => joinKeywords(names, getSeparator(list[index] ?? first), name));
  return [createKeyword('context', context, `${opening} ${context.label}${ending}`)];
}
