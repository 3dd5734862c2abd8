import { compilePattern, matchBefore } from '../../text/patterns';
import type { Segment } from './segments';
import { namesUse } from './sentence-role';

/** Remarks longer than this would push the badges far below the words that they come from. */
const MAX_ATTACHED_REMARK_LENGTH = 400;

const PROSE_LENGTH = 3;
// A list of side effects: "pain (29%), rash (3%)".
const FREQUENCIES_PATTERN = /\d%\),? [a-z ]{3,40}\([\d.]{1,4}%\)/;
const CAUSE_PATTERN = /\b(?:due to|caused by)\b/;

// The items of such a list are criteria of one indication, not indications.
const CRITERIA_STEM_PATTERN = compilePattern(
  '\\b(?:that|who|and|when|if|criteria|all of the following|defined by(?: either)?|such as|(?<!other )risk factors?) ?:?$',
);
const FIRST_CRITERION_PATTERN = /^who\b.*\band$/s;
// "Patients with • obesity and • a weight above 60 kg". A list of indications has a comma before "and".
const ATTRIBUTES_STEM_PATTERN = compilePattern('\\bwith ?:?$');
const FIRST_ATTRIBUTE_PATTERN = compilePattern('[^,;\\s] and$');

function statesUse({ role }: Segment): boolean {
  return role === 'statement' || role === 'fragment' || role === 'supplement';
}

/** Words without a verb state a use only if they complete one, name a purpose or start a line. */
function isUse(segment: Segment, earlier: Segment[]): boolean {
  const previous = earlier.at(-1);
  const { verb, stems, startsLine, isStem, bullet, clause } = segment;
  if (!statesUse(segment) || segment.isExcluded) return false;
  if (!verb && FREQUENCIES_PATTERN.test(segment.text)) return false;
  // A line after an excluded item may be the rest of it.
  const followsExclusion = previous?.role === 'fragment' && previous.isExcluded;
  if (followsExclusion && !verb && !bullet && /\w$/.test(previous.text) && !namesUse(clause))
    return false;
  // A sentence after a remark goes on with the remark, not with the list before it.
  const isProse = previous?.role === 'remark' && !startsLine && clause.endsWith('.');
  const isAnchored =
    (stems.length > 0 && !isProse) ||
    (startsLine && !followsExclusion) ||
    isStem ||
    !!bullet ||
    previous?.role === 'heading';
  // After a run of remarks, bare names are more often side effects or footnotes than uses.
  const followsProse = earlier.filter(({ role }) => role === 'remark').length === PROSE_LENGTH;
  const isListed = isAnchored && (stems.length > 0 || !followsProse || CAUSE_PATTERN.test(clause));
  return !!verb || (stems.every((stem) => stem.isUse) && (isListed || namesUse(clause)));
}

function endsWith(pattern: RegExp, { clause }: Segment): boolean {
  return matchBefore(pattern, clause, clause.length) !== null;
}

function isCriterion(segment: Segment, group: Segment[]): boolean {
  const stem = segment.stems.at(-1);
  if (!stem) return false;
  if (endsWith(CRITERIA_STEM_PATTERN, stem)) return true;
  const firstItem = group[group.indexOf(stem) + 1];
  if (!firstItem) return false;
  return (
    FIRST_CRITERION_PATTERN.test(firstItem.clause) ||
    (endsWith(ATTRIBUTES_STEM_PATTERN, stem) && endsWith(FIRST_ATTRIBUTE_PATTERN, firstItem))
  );
}

/** Measures the remarks from `startIndex` to the end of their paragraph. */
function areRemarksShort(segments: Segment[], startIndex: number): boolean {
  let length = 0;
  for (let index = startIndex; length <= MAX_ATTACHED_REMARK_LENGTH; index += 1) {
    const segment = segments[index];
    if (segment?.role !== 'remark' || segment.startsLine) return true;
    length += segment.text.length;
  }
  return false;
}

/** Groups `segments` so that each group holds one indication with its heading, stem and remarks. */
export function groupPassages(segments: Segment[]): Segment[][] {
  const groups: Segment[][] = [];
  let groupStatesUse = false;

  function continuesGroup(group: Segment[], segment: Segment, index: number): boolean {
    const previous = group.at(-1);
    if (!previous) return true;
    if (previous.role === 'heading' || previous.role === 'limitationsHeading') return true;
    if (segment.role === 'limitationsHeading') return false;
    if (previous.isStem || segment.isExcluded) return true;
    if (segment.role === 'heading' || segment.role === 'statement') return false;
    if (previous.isExcluded) return false;
    if (isCriterion(segment, group) || segment.stems.some(({ role }) => role === 'remark'))
      return true;
    if (segment.bullet || segment.role === 'fragment') return false;
    if (segment.role === 'supplement') return !segment.startsLine || groups.length === 1;
    if (previous.role === 'remark' && !groupStatesUse) return true;
    return !segment.startsLine && areRemarksShort(segments, index);
  }

  segments.forEach((segment, index) => {
    segment.isUse = isUse(segment, segments.slice(Math.max(0, index - PROSE_LENGTH), index));
    const group = groups.at(-1);
    if (group && continuesGroup(group, segment, index)) {
      group.push(segment);
      groupStatesUse ||= statesUse(segment);
    } else {
      groups.push([segment]);
      groupStatesUse = statesUse(segment);
    }
  });
  return groups;
}
