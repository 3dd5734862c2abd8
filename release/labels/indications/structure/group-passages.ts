import { compilePattern, matchBefore } from '../../text/patterns';
import type { OutlineNode } from './outline';
import { statesUse } from './roles';

/** Remarks longer than this would push the badges far below the words that they come from. */
const MAX_ATTACHED_REMARK_LENGTH = 400;

// The items of such a list are criteria of one indication, not indications.
const CRITERIA_STEM_PATTERN = compilePattern(
  '\\b(?:that|who|and|when|if|criteria|all of the following|defined by(?: either)?|such as|(?<!other )risk factors?) ?:?$',
);
const FIRST_CRITERION_PATTERN = /^who\b.*\band$/s;
// "Patients with • obesity and • a weight above 60 kg". A list of indications has a comma before "and".
const ATTRIBUTES_STEM_PATTERN = compilePattern('\\bwith ?:?$');
const FIRST_ATTRIBUTE_PATTERN = compilePattern('[^,;\\s] and$');

function endsWith(pattern: RegExp, { clause }: OutlineNode): boolean {
  return matchBefore(pattern, clause, clause.length) !== null;
}

function isCriterion(node: OutlineNode, group: OutlineNode[]): boolean {
  const stem = node.stems.at(-1);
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
function areRemarksShort(nodes: OutlineNode[], startIndex: number): boolean {
  let length = 0;
  for (let index = startIndex; length <= MAX_ATTACHED_REMARK_LENGTH; index += 1) {
    const node = nodes[index];
    if (node?.role !== 'remark' || node.startsLine) return true;
    length += node.text.length;
  }
  return false;
}

/** Groups `nodes` so that each group holds one indication with its heading, stem and remarks. */
export function groupPassages(
  nodes: OutlineNode[],
  excludedNodes: Set<OutlineNode>,
): OutlineNode[][] {
  const groups: OutlineNode[][] = [];
  let groupStatesUse = false;

  function continuesGroup(group: OutlineNode[], node: OutlineNode, index: number): boolean {
    const previous = group.at(-1);
    if (!previous) return true;
    if (previous.role === 'heading' || previous.role === 'limitationsHeading') return true;
    if (node.role === 'limitationsHeading') return false;
    if (previous.isStem || excludedNodes.has(node)) return true;
    if (node.role === 'heading' || node.role === 'statement') return false;
    if (excludedNodes.has(previous)) return false;
    if (isCriterion(node, group) || node.stems.some(({ role }) => role === 'remark')) return true;
    if (node.bullet || node.role === 'fragment') return false;
    if (node.role === 'supplement') return !node.startsLine || groups.length === 1;
    if (previous.role === 'remark' && !groupStatesUse) return true;
    return !node.startsLine && areRemarksShort(nodes, index);
  }

  nodes.forEach((node, index) => {
    const group = groups.at(-1);
    if (group && continuesGroup(group, node, index)) {
      group.push(node);
      groupStatesUse ||= statesUse(node);
    } else {
      groups.push([node]);
      groupStatesUse = statesUse(node);
    }
  });
  return groups;
}
