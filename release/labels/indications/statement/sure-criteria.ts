import flatMap from 'lodash/flatMap';
import uniq from 'lodash/uniq';

import { EITHER_REGIMEN } from '../../vocabulary/regimens';
import type { Kind } from '../keywords/keywords';
import { selectKind, type Criterion } from './criteria';
import type { Phrase } from './phrases';

/** Kinds that labels often give as one of several alternatives. */
const ALTERNATING_KINDS: Kind[] = ['stage', 'severity', 'line', 'history', 'weight', 'population'];

/** True when the conjunction of `phrase` can have one reading only. */
function isUnambiguous(phrase: Phrase): boolean {
  const { conjunction, parallel, head, isBare, opener, words } = phrase;
  if (!conjunction || !parallel) return true;
  // In "progressive, persistent or recurrent", the unknown word may be a member.
  if (conjunction === ',') return !isBare || parallel.head !== 'word' || !words[0]?.alternatives;
  const isAside = phrase.hasRole('aside', 'digression', 'partner', 'setting', 'manner');
  if (isAside) return head !== 'condition' || !phrase.holds(...ALTERNATING_KINDS);
  if (conjunction === 'and' && !phrase.hasRole('patients', 'object')) return true;
  if (opener.kind === 'clause' || !phrase.holds('condition', 'person', 'age', ...ALTERNATING_KINDS))
    return true;
  return head === parallel.head && (parallel.next === phrase || head === 'condition');
}

/** An item narrows the "alone or in combination" of its stem. Other pairs are steps of one course. */
function listOverruledRegimens(criteria: Criterion[]): string[] {
  const regimens = selectKind(criteria, 'regimen');
  if (regimens.length < 2) return [];
  const rivals = uniq(regimens.map(({ label }) => label)).filter((label) =>
    /combination|mono/i.test(label),
  );
  if (rivals.length < 2) return [];
  return rivals[0] === EITHER_REGIMEN ? [EITHER_REGIMEN] : rivals;
}

/** Keeps the criteria that hold for every patient, however the statement's conjunctions are read. */
export function selectSureCriteria(
  criteria: Criterion[],
  mentions: Criterion[],
  phrases: Phrase[],
): Criterion[] {
  const unsureKinds = new Set<string>(phrases.every(isUnambiguous) ? null : ALTERNATING_KINDS);
  const keptWords = flatMap(criteria, ({ members }) => members);
  // A qualifier that is left over may be the alternative of one that was dropped.
  for (const { kind, members } of mentions) {
    if (members.some((word) => !keptWords.includes(word))) unsureKinds.add(kind);
  }
  const overruled = listOverruledRegimens(criteria);
  return criteria.filter(({ kind, label, isPartial, phrases: holders }) => {
    if (kind === 'condition' || kind === 'exclusion') return true;
    if (kind !== 'context') return !unsureKinds.has(kind) && !overruled.includes(label);
    // Outside a list of causes or diseases, the members without a term may be no conditions at all.
    return !isPartial || holders[0].role === 'setting' || holders[0].opensWith('with');
  });
}
