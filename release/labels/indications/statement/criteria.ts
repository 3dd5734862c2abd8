import type { Span } from '@/models/label/passage';

import { joinLabels, toRunningText } from '../../vocabulary/running-text';
import { isKind, type Keyword, type Kind } from '../keywords/keywords';
import { findConditionKind } from './condition-roles';
import type { Phrase } from './phrases';

/** One thing that a statement says. All of its criteria hold, and any of a criterion's members. */
export interface Criterion extends Span {
  kind: Kind | 'context';
  label: string;
  members: Keyword[];
  /** The phrases that hold the members. */
  phrases: [Phrase, ...Phrase[]];
  /** True for an example, and for a list whose other members have no term. */
  isPartial: boolean;
}

/** A longer highlight would no longer point at the badge's words. */
export const MAX_EVIDENCE_LENGTH = 120;

export function selectKind(criteria: Criterion[], kind: Criterion['kind']): Criterion[] {
  return criteria.filter((criterion) => criterion.kind === kind);
}

function isExample(phrase: Phrase): boolean {
  const { role, isLeadIn, opener, governor, index, isBare, followsPunctuation } = phrase;
  if (index < 0 || role === 'patients' || isLeadIn) return false;
  const endsExample = followsPunctuation && !isBare && opener.label === 'with';
  return opener.kind === 'example' || (!endsExample && isExample(governor));
}

function createCriterion(kind: Criterion['kind'], word: Keyword, phrase: Phrase): Criterion {
  const { start, end, alternatives: members = [word] } = word;
  // The stage of a context is part of its name: "in severe haemophilia A".
  const previous = phrase.words[phrase.words.indexOf(word) - 1];
  const stage = !phrase.isBare && isKind(previous, 'stage', 'severity') ? previous?.label : '';
  const label =
    kind === 'context'
      ? toRunningText(stage ? joinLabels(stage, '', word.label) : word.label)
      : word.label;
  const isPartial = word.isBracketed || isExample(phrase);
  return { start, end, kind, label, members, phrases: [phrase], isPartial };
}

export function mergeCriteria(first: Criterion, second: Criterion, separator: string): Criterion {
  const last = first.phrases.at(-1);
  const isNear = [last, last?.next, last?.next?.opener.label === 'of' && last.next.next].includes(
    second.phrases[0],
  );
  return {
    start: first.start,
    end: isNear && second.end - first.start <= MAX_EVIDENCE_LENGTH ? second.end : first.end,
    kind: first.kind,
    label: joinLabels(first.label, separator, second.label),
    members: first.members.concat(second.members),
    phrases: [...first.phrases, ...second.phrases],
    isPartial: first.isPartial || second.isPartial,
  };
}

/** A qualifier counts only in a phrase whose role can carry it. */
function isQualifier(word: Keyword, phrase: Phrase): boolean {
  const { kind } = word;
  const { role, head, opener, words, governor, next } = phrase;
  if (role === 'setting' && [opener.label, governor.opener.label].includes('With or without'))
    return false;
  if (kind === 'biomarker' || kind === 'exclusion') return true;
  if (kind === 'age' || kind === 'weight') return role !== 'partner';
  if (kind === 'history') return head !== 'condition' && words.at(-1)?.label !== 'symptoms';
  if (kind === 'population') return role === 'patients' || role === 'object';
  if (kind === 'severity') {
    // After "to", it ends a range whose start has no term.
    const index = words.indexOf(word);
    const precedesCondition = words.some(
      (each, other) => other > index && each.kind === 'condition',
    );
    return role === 'object' && precedesCondition && !(phrase.opensWith('to') && index === 0);
  }
  // "In combination with A, unless A is not tolerated".
  const hasException = next?.role === 'partner' && next.next?.opener.kind === 'exclusion';
  if (kind === 'regimen') return !hasException && (role === 'manner' || role === 'object');
  if (kind !== 'stage' && kind !== 'line') return false;
  if (role !== 'attribute') return role === 'object' || role === 'patients' || role === 'manner';
  // After an unknown verb, it may describe an earlier treatment: "who finished adjuvant therapy".
  const clause = [phrase, governor].find((each) => each.opener.kind === 'clause');
  return (
    head !== 'condition' &&
    (head !== 'word' || opener.kind === 'clause') &&
    clause?.words[0]?.kind !== 'word'
  );
}

/** What `phrase` says, before the conjunctions are taken into account. */
export function listMentions(phrase: Phrase): Criterion[] {
  const mentions: Criterion[] = [];
  if (phrase.role === 'digression') return mentions;
  let age: Criterion | undefined;
  for (const word of phrase.isBare ? phrase.words : [phrase.opener].concat(phrase.words)) {
    const kind =
      word.kind === 'condition'
        ? findConditionKind(word, phrase)
        : isQualifier(word, phrase) && !isExample(phrase) && word.kind;
    if (!kind) continue;
    const mention = createCriterion(kind, word, phrase);
    // "Children aged 2 years and older" is one age.
    if (age && kind === 'age') Object.assign(age, mergeCriteria(age, mention, ''));
    else mentions.push(mention);
    if (kind === 'age') age ??= mention;
  }
  return mentions;
}
