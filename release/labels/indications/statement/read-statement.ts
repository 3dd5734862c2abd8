import difference from 'lodash/difference';
import uniq from 'lodash/uniq';

import type { IndicationAge } from '@/models/label/stated-indication';

import { summariseAges } from '../../ages/indication-age';
import { isNarrower } from '../../vocabulary/conditions/hierarchy';
import { EITHER_REGIMEN_TERM } from '../../vocabulary/regimens';
import type { Keyword } from '../keywords/keyword';
import { applyConjunctions, type Comprehension } from './coordination';
import { readCriteria, type Criterion } from './criteria';
import { parsePhrases, type ParsedPhrase } from './phrase-roles';
import { splitPhrases } from './phrases';

export interface Statement {
  comprehension: Comprehension;
  /** All of these hold. Only conditions are left unless the whole statement was understood. */
  criteria: Criterion[];
  /** What the statement names outside exclusions and digressions, whether or not it always holds. */
  mentions: Criterion[];
  age: IndicationAge | null;
  /** True when it says what the medicine is for, with or without a term. */
  namesObject: boolean;
}

// Reading time grows with the square of the phrases. The longest real statement has about 100.
const MAX_PHRASE_COUNT = 200;

/** Two roles depend on the statement's object, which may come later. */
function reviseRoles(phrases: ParsedPhrase[]): void {
  const measures = phrases.flatMap(({ role, words }) =>
    role === 'object' ? words.filter(({ kind }) => kind === 'measure') : [],
  );
  const lastObject = phrases.findLast(
    ({ role, awaitsObject, purpose }) => role === 'object' && !awaitsObject && purpose,
  );
  for (const phrase of phrases) {
    const name = phrase.words.findLast(({ kind }) => kind === 'condition')?.label;
    if (!name) continue;
    // "In patients with X, to prevent Y".
    const describesPatients = phrase.opener?.label === 'with' || phrase.head === 'person';
    if (phrase.role === 'object' && !phrase.purpose && lastObject && describesPatients)
      phrase.role = 'attribute';
    const isMeasured = measures.some(({ label }) => name === label || isNarrower(name, label));
    if (isMeasured && (phrase.role === 'attribute' || phrase.role === 'patients'))
      phrase.role = 'object';
  }
}

/** An item narrows the "alone or in combination" of its stem. Other pairs are steps of one course. */
function findOverruledRegimens(regimens: Criterion[]): Criterion[] {
  const labels = uniq(
    regimens.map(({ label }) => label).filter((label) => /combination|monotherapy/i.test(label)),
  );
  if (labels.length < 2) return [];
  return labels[0] === EITHER_REGIMEN_TERM.label && labels.length === 2
    ? regimens.slice(0, 1)
    : regimens;
}

export function readStatement(text: string, words: Keyword[]): Statement {
  const split = splitPhrases(text, words);
  const phrases = split.length > MAX_PHRASE_COUNT ? [] : parsePhrases(split);
  reviseRoles(phrases);
  const mentions = phrases
    .flatMap(readCriteria)
    .filter(
      ({ kind, members: [member] }, _, others) =>
        kind !== 'context' ||
        !others.some(
          (other) =>
            member &&
            ((other.kind === 'condition' && other.label === member.label) ||
              (!other.phrases[0]?.conjunction &&
                !other.isPartial &&
                isNarrower(other.members[0]?.label ?? '', member.label))),
        ),
    );
  const { criteria, ...reading } = applyConjunctions(phrases, mentions);
  const select = (kind: Criterion['kind']): Criterion[] =>
    criteria.filter((each) => each.kind === kind);
  const age = summariseAges(select('age').map(({ members }) => members));
  // Two ages, weights or severities without a conjunction are two list items that ran together.
  const isContradictory =
    (!age && select('age').length > 0) ||
    (['weight', 'severity'] as const).some(
      (kind) => uniq(select(kind).map(({ label }) => label)).length > 1,
    );
  const comprehension =
    isContradictory && reading.comprehension === 'whole' ? 'conditionsOnly' : reading.comprehension;
  const isWhole = comprehension === 'whole';
  return {
    comprehension,
    criteria: isWhole
      ? difference(criteria, findOverruledRegimens(select('regimen')))
      : select('condition'),
    mentions,
    age: isWhole ? age : null,
    namesObject: phrases.some(({ awaitsObject }) => !awaitsObject),
  };
}
