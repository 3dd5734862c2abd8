import compact from 'lodash/compact';
import partition from 'lodash/partition';

import type { Span } from '@/models/label/passage';

import { toRunningText } from '../../vocabulary/running-text';
import { isKind, type Keyword } from '../keywords/keyword';
import type { ParsedPhrase } from './phrase-roles';

/** One thing that a statement says. Any of its members may hold; all of its criteria do. */
export interface Criterion extends Span {
  kind: Keyword['kind'] | 'context';
  label: string;
  members: Keyword[];
  /** The phrases that hold the members. */
  phrases: ParsedPhrase[];
  /** True when the text has further alternatives, which have no term. */
  isPartial?: boolean;
}

function createCriterion(word: Keyword, phrase: ParsedPhrase): Criterion {
  const { start, end, kind, label, alternatives } = word;
  return { start, end, kind, label, members: alternatives ?? [word], phrases: [phrase] };
}

/** The stage of a context is part of its name: "in severe haemophilia A". */
export function createContext(condition: Keyword, phrase: ParsedPhrase): Criterion {
  const previous = phrase.words[phrase.words.indexOf(condition) - 1];
  const names =
    previous && isKind(previous, 'stage', 'severity') && !phrase.isBare
      ? [previous, condition]
      : [condition];
  return {
    ...createCriterion(condition, phrase),
    kind: 'context',
    label: names.map(({ label }) => toRunningText(label)).join(' '),
    isPartial: isExample(phrase),
  };
}

export function isExample(phrase: ParsedPhrase | undefined): boolean {
  if (!phrase || phrase.role === 'patients' || phrase.isLeadIn) return false;
  return isKind(phrase.opener, 'example') || isExample(phrase.governor);
}

function readConditions(phrase: ParsedPhrase): Criterion[] {
  const conditions = phrase.words.filter(({ kind }) => kind === 'condition');
  const head = conditions.findLast(({ isBracketed }) => !isBracketed);
  if (phrase.role === 'object') {
    // In "HIV-associated lipodystrophy", only the last condition is treated.
    return conditions.map((word) =>
      word === head || word.isBracketed
        ? createCriterion(word, phrase)
        : createContext(word, phrase),
    );
  }
  if (!['patients', 'attribute', 'setting'].includes(phrase.role)) return [];
  return (head ? [head] : []).map((word) => createContext(word, phrase));
}

function isQualifier(word: Keyword, phrase: ParsedPhrase): boolean {
  const { role, head, opener, words, governor } = phrase;
  if (isKind(word, 'age', 'weight', 'biomarker'))
    return role !== 'partner' || word.kind === 'biomarker';
  if (word.kind === 'exclusion') return true;
  if (word.kind === 'history')
    return (head !== 'condition' && head !== 'generic') || words.at(-1)?.label === 'therapy';
  if (word.kind === 'population') return role === 'patients' || role === 'object';
  if (word.kind === 'severity') return role === 'object' && head === 'condition';
  if (word.kind === 'regimen') return role === 'manner' || role === 'object';
  if (!isKind(word, 'stage', 'line')) return false;
  if (role !== 'attribute') return role === 'object' || role === 'patients' || role === 'manner';
  // After an unknown verb, it may describe an earlier treatment: "who finished adjuvant therapy".
  const clause = isKind(opener, 'clause') ? phrase : governor;
  return (
    head !== 'condition' &&
    (head !== 'word' || isKind(opener, 'clause')) &&
    !(isKind(clause?.opener, 'clause') && isKind(clause?.words[0], 'word'))
  );
}

/** What `phrase` says, before its conjunctions are taken into account. */
export function readCriteria(phrase: ParsedPhrase): Criterion[] {
  if (phrase.role === 'digression') return [];
  const { opener, words, isBare } = phrase;
  const qualifiers = (opener && !isBare ? [opener, ...words] : words)
    .filter((word) => isQualifier(word, phrase) && !isExample(phrase))
    .map((word) => createCriterion(word, phrase));
  // "Children aged 2 years and older" is one age.
  const [[age, ...laterAges], others] = partition(qualifiers, { kind: 'age' });
  if (age)
    Object.assign(age, {
      end: (laterAges.at(-1) ?? age).end,
      members: [age, ...laterAges].flatMap(({ members }) => members),
    });
  return [...readConditions(phrase), ...compact([age]), ...others];
}
