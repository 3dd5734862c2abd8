import flatMap from 'lodash/flatMap';
import takeRightWhile from 'lodash/takeRightWhile';
import upperFirst from 'lodash/upperFirst';

import type { Span } from '@/models/label/passage';
import { collapseWhitespace } from '@/models/text-folding';

import { areRelated, isNarrower } from '../../vocabulary/conditions/hierarchy';
import { isTreatment } from '../../vocabulary/purposes';
import { toRunningText } from '../../vocabulary/running-text';
import { createKeyword, isKind, joinKeywords, type Keyword, type Kind } from '../keywords/keywords';
import type { Phrase } from './phrases';

export interface Condition extends Span {
  /** The vocabulary's label. */
  name: string;
  /** The name with the words that restrict it: `Ocular burns`. */
  label: string;
  /** Undefined for plain treatment. */
  purpose?: Keyword;
  /** True for an example, and for a member of a list after its first. */
  isListed: boolean;
  /** True for brackets that only restate the name before them. */
  isAlias: boolean;
}

const ASIDE_PATTERN = /\s*[([].*?[)\]]|^[^([]*:/gs;

function quoteText(text: string, start: number, end = start): string {
  if (start >= end) return '';
  return text.slice(start, end).replace(ASIDE_PATTERN, '').replace(/\w+/g, toRunningText);
}

/** `condition` with the text's own words for its site, and with its adjectives of `kinds`. */
function restrictName(text: string, phrase: Phrase, condition: Keyword, kinds: Kind[]): Keyword {
  const { words, next } = phrase;
  const before = words.slice(0, words.indexOf(condition));
  const run = takeRightWhile(before, (word) => isKind(word, ['modifier', 'conjunction', ...kinds]));
  const quoted = run[0]?.kind !== 'conjunction' && run.find((word) => isKind(word, kinds));
  // One member of "acute or postoperative" is never quoted alone.
  const isChoice = quoted && run.some(({ label }) => /\b(?:and|or)$/.test(label));
  const { start } = (isChoice ? run[0] : quoted) || condition;
  const name = quoteText(text, start, condition.start) + toRunningText(condition.label);
  const siteEnd = next?.head === 'restrictor' ? next.words.at(-1)?.end : undefined;
  const site = quoteText(text, condition.end, siteEnd);
  const { end } = words.findLast(({ kind }) => kind === 'condition') ?? condition;
  const label = collapseWhitespace(/^\s+of\sthe/.test(site) ? name + site : name);
  return createKeyword('context', { start, end }, label);
}

export function listConditions(text: string, phrase: Phrase): Condition[] {
  const { condition, isTreated, link, head, parallel, governor, words, role } = phrase;
  if (!isTreated && (role !== 'object' || head === 'unknown')) return [];
  const purpose = isTreatment(phrase.purpose) ? undefined : phrase.purpose;
  const name = condition?.label;
  // Brackets restate or narrow what is treated. Another name in them may be a symptom or a cause.
  const examples = flatMap(words.at(-1)?.members, ({ start, end, label }): Condition[] => {
    if (name && !purpose && !areRelated(label, name)) return [];
    const isAlias = !!name && (label === name || isNarrower(name, label));
    return [{ start, end, name: label, label, purpose, isListed: true, isAlias }];
  });
  if (!name) return examples;
  const { start, end, label } = restrictName(text, phrase, condition, ['restrictor']);
  const isListed = link === 'example' || !!(parallel ?? governor.parallel);
  const own = { start, end, name, label: upperFirst(label), purpose, isListed, isAlias: false };
  return [own, ...examples];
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

/** One badge for a list of contexts. It says so if the list has members without a term. */
export function readContexts(text: string, members: Phrase[], isSure: boolean): Keyword[] {
  const [first, ...others] = members.filter(isContext);
  if (!first || members.some(({ role }) => role !== first.role && role !== 'object')) return [];
  const { link, governor } = first;
  const followsList = governor.parallel?.isTreated && (governor.isTreated || link === 'of');
  const isOfAll = isSure && !followsList;
  if (!isOfAll && (!governor.isTreated || first.conjunction.endsWith('or'))) return [];
  const prefix = findPrefix(first);
  // It is unclear where the list after "with or without" ends.
  if (prefix === 'With or without' && members.length > 1) return [];
  const named = others.filter((each) => findPrefix(each) === prefix);
  const context = [first, ...named]
    .map((each) => restrictName(text, each, each.condition, ['restrictor', 'stage', 'severity']))
    .reduce((list, name, index) => joinKeywords(list, named[index - 1]?.conjunction || ',', name));
  // A context that may hold for only one of several uses names it: "Hypercalcaemia in cancer".
  const opening = isOfAll ? prefix : `${governor.condition?.label} ${prefix.toLowerCase()}`;
  const closing = named.length + 1 < members.length ? ', among others' : '';
  return [createKeyword('context', context, `${opening} ${context.label}${closing}`)];
}
