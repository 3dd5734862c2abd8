import type { Span } from '@/models/label/passage';

import { isNarrower, isSettingOnly } from '../../vocabulary/conditions/hierarchy';
import { EFFECT, isTreatment } from '../../vocabulary/purposes';
import { joinLabels, toRunningText } from '../../vocabulary/running-text';
import { isKind, type Keyword, type Kind } from '../keywords/keywords';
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

function isExample({ role, isLeadIn, opener, governor, index }: Phrase): boolean {
  if (index < 0 || role === 'patients' || isLeadIn) return false;
  return opener.kind === 'example' || isExample(governor);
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
  const isPartial = word.isBracketed ?? isExample(phrase);
  return { start, end, kind, label, members, phrases: [phrase], isPartial };
}

export function mergeCriteria(first: Criterion, second: Criterion, separator: string): Criterion {
  const last = first.phrases.at(-1);
  const isNear = [last, last?.next, last?.next?.opener.label === 'of' && last.next.next].includes(
    second.phrases[0],
  );
  return {
    ...first,
    end: isNear && second.end - first.start <= MAX_EVIDENCE_LENGTH ? second.end : first.end,
    label: joinLabels(first.label, separator, second.label),
    members: [...first.members, ...second.members],
    phrases: [...first.phrases, ...second.phrases],
    isPartial: first.isPartial || second.isPartial,
  };
}

/** A qualifier counts only in a phrase whose role can carry it. */
function isQualifier({ kind }: Keyword, phrase: Phrase): boolean {
  const { role, head, opener, words, governor } = phrase;
  const isOptional = [phrase, governor].some((each) => each.opensWith('With or without'));
  if (isOptional && role === 'setting') return false;
  if (kind === 'biomarker' || kind === 'exclusion') return true;
  if (kind === 'age' || kind === 'weight') return role !== 'partner';
  if (kind === 'history') return head !== 'condition' && words.at(-1)?.label !== 'symptoms';
  if (kind === 'population') return role === 'patients' || role === 'object';
  // After "to", a severity ends a range whose start has no term.
  if (kind === 'severity')
    return (
      role === 'object' &&
      head === 'condition' &&
      !(phrase.opensWith('to') && words[0]?.kind === kind)
    );
  if (kind === 'regimen') return role === 'manner' || role === 'object';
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

function readCondition(word: Keyword, phrase: Phrase): Criterion | null {
  // In "HIV-associated lipodystrophy", only the last condition is treated.
  const isMain = word === phrase.words.find(({ label }) => label === phrase.condition);
  const isObject = phrase.role === 'object';
  if (isSettingOnly(word.label) && (isObject || phrase.opensWith('for')))
    return isObject && isTreatment(phrase.purpose)
      ? createCriterion('context', word, phrase)
      : null;
  // In "patients with vascular disease (stroke or …)", the brackets hold the patients' past.
  const isHistory = phrase.opensWith('with') && !phrase.purpose && word.label !== phrase.condition;
  if (word.isBracketed && isHistory) return null;
  if (isObject && (word.label === phrase.condition || word.isBracketed))
    return createCriterion('condition', word, phrase);
  const isSetting =
    isMain && phrase.hasRole('attribute', 'patients', 'setting') && !phrase.opensWith('to');
  // "Other causes of X" ends a list of settings, and X is none of them.
  const isInMember = !phrase.isBare && phrase.opensWith('of') && phrase.governor.parallel;
  // "To permit lower doses with less X".
  const isOfUnknownNoun = phrase.opensWith('with') && phrase.governor.head === 'word';
  if (phrase.role === 'setting' && (isInMember || isOfUnknownNoun)) return null;
  // "…, and a reduction in X" is an outcome.
  if (!isObject && !phrase.governor.isLeadIn && phrase.governor.words.at(-1)?.label === EFFECT)
    return null;
  const isContext = (isObject || isSetting) && !isNarrower(word.label, 'Diagnostic imaging');
  return isContext ? createCriterion('context', word, phrase) : null;
}

/** What `phrases` say, before their conjunctions are taken into account. */
export function listMentions(phrases: Phrase[]): Criterion[] {
  const mentions: Criterion[] = [];
  for (const phrase of phrases.filter(({ role }) => role !== 'digression')) {
    let age: Criterion | undefined;
    for (const word of phrase.isBare ? phrase.words : [phrase.opener, ...phrase.words]) {
      const isQualifying = isQualifier(word, phrase) && !isExample(phrase);
      const mention =
        word.kind === 'condition'
          ? readCondition(word, phrase)
          : isQualifying && createCriterion(word.kind, word, phrase);
      if (!mention) continue;
      // "Children aged 2 years and older" is one age.
      if (age && mention.kind === 'age') Object.assign(age, mergeCriteria(age, mention, ''));
      else mentions.push(mention);
      if (mention.kind === 'age') age ??= mention;
    }
  }
  return mentions;
}
