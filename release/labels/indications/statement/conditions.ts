import difference from 'lodash/difference';
import flatMap from 'lodash/flatMap';
import takeRightWhile from 'lodash/takeRightWhile';
import upperFirst from 'lodash/upperFirst';

import type { Span } from '@/models/label/passage';
import { collapseWhitespace } from '@/models/text-folding';

import { isSymptom } from '../../vocabulary/conditions/broad-names';
import { areRelated, isNarrower } from '../../vocabulary/conditions/hierarchy';
import { isNamedEffect, isTreatment } from '../../vocabulary/purposes';
import { toRunningText } from '../../vocabulary/running-text';
import { createKeyword, isKind, joinKeywords, type Keyword, type Kind } from '../keywords/keywords';
import { guardBroadName, type Reading } from './lost-limits';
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
  /** True for brackets that only restate the name before them. */
  isAlias: boolean;
}

const ASIDE_PATTERN = /\s*[([].*?[)\]]|^[^([]*:/gs;
const DOUBLED_WORD_PATTERN = /\b(\w+) \1\b/;

function quoteText(text: string, start: number, end = start): string {
  if (start >= end) return '';
  return text.slice(start, end).replace(ASIDE_PATTERN, '').replace(/\w+/g, toRunningText);
}

/** `condition` with the text's own words for its site, and with its adjectives of `kinds`. */
function restrictName(text: string, phrase: Phrase, condition: Keyword, kinds: Kind[]): Keyword {
  const { words, next, parallel } = phrase;
  const before = words.slice(0, words.indexOf(condition));
  const run = takeRightWhile(before, (word) => isKind(word, ['modifier', 'conjunction', ...kinds]));
  const quoted = run[0]?.kind !== 'conjunction' && run.find((word) => isKind(word, kinds));
  // One member of "acute or postoperative" is never quoted alone.
  const isChoice = quoted && run.some(({ label }) => /\b(?:and|or)$/.test(label));
  // After a conjunction, the choice may start with the end of the member before.
  const isCapitalised = /\b[a-z]+ [A-Z]$/.test(
    text.slice((run[0] ?? condition).start, condition.start + 1),
  );
  const isDoubtful = parallel && (parallel.next !== phrase || isCapitalised);
  const { start } = (isChoice ? !isDoubtful && run[0] : quoted) || condition;
  const name = quoteText(text, start, condition.start) + toRunningText(condition.label);
  const siteEnd = next?.head === 'restrictor' ? next.words.at(-1)?.end : undefined;
  const site = quoteText(text, condition.end, siteEnd);
  const { end } = words.findLast(({ kind }) => kind === 'condition') ?? condition;
  const label = collapseWhitespace(/^\s+of\sthe/.test(site) ? name + site : name);
  // The label of a synonym may start with the adjective that is quoted before it.
  return createKeyword('context', { start, end }, label.replace(DOUBLED_WORD_PATTERN, '$1'));
}

/** "To reduce bleeding" has a purpose of its own. "To reduce the symptoms of gout" treats the gout. */
function findShownPurpose(phrase: Phrase): Keyword | undefined {
  const { purpose, head, governor } = phrase;
  const followsAim = (governor.parallel ?? governor).role === 'aim' || governor.head === 'instance';
  const isDirect = followsAim && head === 'condition' && !phrase.holds('symptom');
  return !isTreatment(purpose) || (isDirect && isNamedEffect(purpose)) ? purpose : undefined;
}

export function listConditions(phrase: Phrase, reading: Reading): Condition[] {
  const { condition, isTreated, link, head, parallel, governor, words, role } = phrase;
  if (!isTreated && (role !== 'object' || head === 'unknown')) return [];
  const purpose = findShownPurpose(phrase);
  const name = condition?.label;
  // Brackets restate or narrow what is treated. Another name in them may be a symptom or a cause.
  const examples = flatMap(words.at(-1)?.members, ({ start, end, label }): Condition[] => {
    if (name && isTreatment(purpose) && !areRelated(label, name)) return [];
    const isAlias = !!name && (label === name || isNarrower(name, label));
    return [{ start, end, name: label, label, purpose, isListed: true, isAlias }];
  });
  if (!name) return examples;
  const { start, end, label } = restrictName(reading.text, phrase, condition, ['restrictor']);
  const isListed = link === 'example' || !!(parallel ?? governor.parallel);
  const shown = guardBroadName(upperFirst(label), phrase, reading);
  return [{ start, end, name, label: shown, purpose, isListed, isAlias: false }, ...examples];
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
  const [name, earlierName] = [governor, governor.parallel].map((each) => each?.condition?.label);
  const followsList = governor.parallel?.isTreated && (governor.isTreated || link === 'of');
  const isSymptomPair = isSymptom(name) && isSymptom(earlierName) && !governor.parallel?.parallel;
  const isOfAll = isSure && (!followsList || isSymptomPair);
  const isOption = name === earlierName || first.conjunction.endsWith('or');
  if (!isOfAll && (!governor.isTreated || isOption)) return [];
  const prefix = findPrefix(first);
  // It is unclear where the list after "with or without" ends.
  if (prefix === 'With or without' && members.length > 1) return [];
  const named = others.filter((each) => findPrefix(each) === prefix);
  const context = [first, ...named]
    .map((each) => restrictName(text, each, each.condition, ['restrictor', 'stage', 'severity']))
    .reduce((list, name, index) => joinKeywords(list, named[index - 1]?.conjunction || ',', name));
  // A context that may hold for only one of several uses names it: "Hypercalcaemia in cancer".
  const opening = isOfAll ? prefix : `${governor.condition?.label} ${prefix.toLowerCase()}`;
  const unnamed = difference(members, [first, ...named]);
  // After "patients with A and", the unnamed member may be a second requirement.
  const isTrait = link === 'with' || first.role === 'patients' || prefix.startsWith('With');
  if (isTrait && unnamed.some(({ conjunction }) => conjunction === 'and')) return [];
  const closing = unnamed.some(({ head }) => head !== 'modifier') ? ', among others' : '';
  return [createKeyword('context', context, `${opening} ${context.label}${closing}`)];
}
