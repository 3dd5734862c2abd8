import flatMap from 'lodash/flatMap';
import uniqBy from 'lodash/uniqBy';

import type { IndicationAge } from '@/models/label/stated-indication';

import { summariseAges } from '../../ages/indication-age';
import type { Keyword } from '../keywords/keywords';
import { applyConjunctions, type Comprehension } from './coordination';
import { listMentions, selectKind, type Criterion } from './criteria';
import { assignRoles } from './phrase-roles';
import { splitPhrases, type Phrase } from './phrases';
import { selectSureCriteria } from './sure-criteria';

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
const RUN_ON_PATTERN =
  /regimen patients (?:(?!regimen)\w+ )*(?:regimen )+patients|item who|nextUse/;

function describeShape(phrase: Phrase): string {
  const { opener, isBare, role, conjunction, startsItem, governor } = phrase;
  if (phrase.condition && phrase.hasLeadInNoun && governor.purpose) return 'nextUse ';
  if (opener.label === 'who' && !isBare && !conjunction) return startsItem ? 'item ' : 'who ';
  if (opener.kind === 'regimen' && !isBare) return 'regimen ';
  return role === 'patients' ? 'patients ' : '';
}

/** Two weights, two severities or, within one item, "in adults … in children" belong to two uses. */
function isConsistent(criteria: Criterion[], phrases: Phrase[]): boolean {
  const itemIndex = phrases.findLastIndex(({ startsItem }) => startsItem);
  const compared = criteria.filter(({ kind, phrases: holders }) =>
    kind === 'age'
      ? holders[0].index > Math.max(itemIndex, 1) && holders[0].opensWith('in')
      : kind === 'weight' || kind === 'severity',
  );
  return (
    compared.length < 2 || uniqBy(compared, 'label').length === uniqBy(compared, 'kind').length
  );
}

/** `hasOtherPurpose` is true under a heading such as "Prevention of stroke". */
export function readSentence(text: string, words: Keyword[], hasOtherPurpose = false): Statement {
  const phrases = words.length > MAX_WORD_COUNT ? [] : splitPhrases(text, words);
  assignRoles(phrases, hasOtherPurpose);
  const mentions = flatMap(phrases, listMentions);
  const isRunOn = RUN_ON_PATTERN.test(phrases.map(describeShape).join(''));
  const result = isRunOn ? 'severalIndications' : applyConjunctions(phrases, mentions);
  if (typeof result !== 'string') {
    const criteria = selectSureCriteria(result, mentions, phrases);
    const ages = selectKind(criteria, 'age').map(({ members }) => members);
    const age = ages.length > 0 ? summariseAges(ages) : null;
    if (isConsistent(criteria, phrases) && (age || ages.length === 0))
      return { comprehension: 'whole', criteria, mentions, age, phrases };
  }
  const comprehension = typeof result === 'string' ? result : 'conditionsOnly';
  const criteria = selectKind(mentions, 'condition');
  return { comprehension, criteria, mentions, age: null, phrases };
}
