import find from 'lodash/find';

import { compilePattern, matchBefore } from '../../text/patterns';
import type { Segment } from './segments';
import { namesUse } from './sentence-role';

/** Remarks longer than this would push the badges far below the words that they come from. */
const MAX_ATTACHED_REMARK_LENGTH = 400;
// The items of such a list are criteria of one indication, not indications.
const CRITERIA_STEM_PATTERN = compilePattern(
  '\\b(?:that|who|and|when|if|criteria|all of the following|defined by(?: either)?|such as|(?<!other )risk factors?) ?:?$',
);

/** Names without a verb or a purpose state a use only in a list that a use or the text's start opens. */
function isUse(segment: Segment, previous?: Segment): boolean {
  const { verb, stems, startsLine, isStem, lastItem, bullet, clause } = segment;
  if (segment.isExcluded || !segment.hasRole('statement', 'fragment', 'supplement')) return false;
  if (verb || stems.some(({ role }) => role === 'remark')) return !!verb;
  // The title of a warning: "Cardiomyopathy: heart failure can occur".
  if (lastItem?.role === 'remark' && !lastItem.bullet && !stems[0]) return namesUse(clause);
  if (!previous || previous.role === 'heading' || namesUse(clause)) return true;
  // A line after an excluded item may be the rest of it.
  const mayBeExcluded =
    previous.isExcluded && previous.role === 'fragment' && /\w$/.test(previous.text);
  if ((mayBeExcluded && !bullet) || stems.some((stem) => !stem.isUse)) return false;
  if (bullet || previous.isUse) return stems.length > 0 || startsLine || isStem || !!bullet;
  if (stems.length > 0) return startsLine || !clause.endsWith('.');
  return /\b(?:due to|caused by)\b/.test(clause);
}

function isCriterion({ stems }: Segment, group: Segment[]): boolean {
  const stem = stems.at(-1);
  if (!stem) return false;
  // "Patients with • obesity and • a high weight". A list of indications has a comma before "and".
  const firstItem = group[group.indexOf(stem) + 1]?.clause ?? '';
  const isAttribute = /\bwith\s?:?$/.test(stem.clause) && /[^,;\s]\sand$/.test(firstItem);
  const isClause = firstItem.startsWith('who') && firstItem.endsWith(' and');
  const announcement = matchBefore(CRITERIA_STEM_PATTERN, stem.clause, stem.clause.length);
  return isAttribute || isClause || announcement !== null;
}

/** Sets `isUse`, and groups `segments` so that each group holds one indication with its remarks. */
export function groupPassages(segments: Segment[]): Segment[][] {
  const groups: Segment[][] = [];
  let group: Segment[] = [];
  let groupStatesUse = false;

  function continuesGroup(previous: Segment, segment: Segment, index: number): boolean {
    if (previous.hasRole('heading', 'limitationsHeading')) return true;
    if (segment.role === 'limitationsHeading') return false;
    if (previous.isStem || segment.isExcluded) return true;
    if (segment.hasRole('heading', 'statement') || previous.isExcluded) return false;
    if (isCriterion(segment, group) || segment.stems.some(({ role }) => role === 'remark'))
      return true;
    if (segment.bullet || segment.role === 'fragment') return false;
    if (segment.role === 'supplement') return !segment.startsLine || groups.length === 1;
    if (previous.role === 'remark' && !groupStatesUse) return true;
    const next = find(segments, (each) => each.role !== 'remark' || each.startsLine, index);
    const remarkLength = (next?.start ?? segments.at(-1)?.end ?? 0) - segment.start;
    return !segment.startsLine && remarkLength <= MAX_ATTACHED_REMARK_LENGTH;
  }

  segments.forEach((segment, index) => {
    const previous = group.at(-1);
    segment.isUse = isUse(segment, previous);
    if (!previous || !continuesGroup(previous, segment, index)) {
      group = [];
      groupStatesUse = false;
      groups.push(group);
    }
    group.push(segment);
    groupStatesUse ||= segment.hasRole('statement', 'fragment', 'supplement');
  });
  return groups;
}
