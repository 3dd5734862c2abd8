import uniq from 'lodash/uniq';

import type { IndicationAge } from '@/models/label/stated-indication';

import { summariseAges } from '../../ages/indication-age';
import { EITHER_REGIMEN } from '../../vocabulary/regimens';
import { isKind, type Keyword } from '../keywords/keywords';
import { applyConjunctions, type Comprehension } from './coordination';
import { listMentions, selectKind, type Criterion } from './criteria';
import { assignRoles } from './phrase-roles';
import { splitPhrases, type Phrase } from './phrases';

export interface Statement {
  comprehension: Comprehension;
  /** All of these hold. Only conditions are left unless the whole statement was understood. */
  criteria: Criterion[];
  /** What the statement names outside exclusions and digressions, whether or not it always holds. */
  mentions: Criterion[];
  age: IndicationAge | null;
  phrases: Phrase[];
}

// Reading time grows with the square of a statement's words. Real ones have fewer than this.
const MAX_WORD_COUNT = 400;
// A part that comes twice without a conjunction shows a list that lost its bullets.
const RUN_ON_PATTERN = /regimen patients (?:(?!regimen)\w+ )*(?:regimen )+patients|item who/;

function describeShape({ opener, isBare, role, conjunction, startsItem }: Phrase): string {
  if (opener.label === 'who' && !isBare && !conjunction) return startsItem ? 'item ' : 'who ';
  if (opener.kind === 'regimen' && !isBare) return 'regimen ';
  return role === 'patients' ? 'patients ' : '';
}

function listLabels(criteria: Criterion[], kind: Criterion['kind']): string[] {
  return uniq(selectKind(criteria, kind).map(({ label }) => label));
}

/** A qualifier that is left over may be the alternative of one that was dropped. */
function removeLeftovers(criteria: Criterion[], mentions: Criterion[]): Criterion[] {
  const dropped = mentions
    .filter((mention) => isKind(mention, 'age', 'line', 'history', 'regimen', 'population'))
    .filter(
      ({ members: [word] }) => !criteria.some(({ members }) => word && members.includes(word)),
    );
  // An item narrows the "alone or in combination" of its stem. Other pairs are steps of one course.
  const rivals = listLabels(criteria, 'regimen').filter((label) => /combination|mono/i.test(label));
  const overruled = rivals[0] === EITHER_REGIMEN ? [EITHER_REGIMEN] : rivals;
  return criteria
    .filter(({ label }) => rivals.length < 2 || !overruled.includes(label))
    .filter(({ kind }) => !dropped.some((mention) => mention.kind === kind));
}

export function readSentence(text: string, words: Keyword[]): Statement {
  const phrases = words.length > MAX_WORD_COUNT ? [] : splitPhrases(text, words);
  assignRoles(phrases);
  const mentions = listMentions(phrases);
  const isRunOn = RUN_ON_PATTERN.test(phrases.map(describeShape).join(''));
  const result = isRunOn ? 'severalIndications' : applyConjunctions(phrases, mentions);
  if (typeof result !== 'string') {
    const criteria = removeLeftovers(result, mentions);
    const ages = selectKind(criteria, 'age').map(({ members }) => members);
    const age = ages.length > 0 ? summariseAges(ages) : null;
    const isConsistent =
      listLabels(criteria, 'weight').length < 2 && listLabels(criteria, 'severity').length < 2;
    if (isConsistent && (age || ages.length === 0))
      return { comprehension: 'whole', criteria, mentions, age, phrases };
  }
  const comprehension = typeof result === 'string' ? result : 'conditionsOnly';
  const criteria = selectKind(mentions, 'condition');
  return { comprehension, criteria, mentions, age: null, phrases };
}
