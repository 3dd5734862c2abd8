import { FUNCTION_WORD } from '../../text/grammar';
import type { Span } from '@/models/label/passage';
import { buildAlternation, compilePattern } from '../../text/patterns';
import type { OutlineNode } from '../structure/outline';

// "Without any of the following:" awaits its object; "ineligible for transplant:" has one.
const AWAITS_OBJECT_PATTERN = compilePattern(
  buildAlternation(
    '\\b(?:following|follows|these|below)\\b',
    `\\b${buildAlternation(FUNCTION_WORD, '\\w+(?:ed|ing)|known|if|when|where|unless|lacks?|patients|those')}(?: either| any| both)?[\\s(_):,]{0,60}$`,
    '^(?:exc|with the|other than|but not|unless)',
    '^\\S+(?: \\S+)? ?:$',
    '\\n[A-Z]',
  ),
  '',
);
const DENIAL_OPENING_PATTERN = /^(?:not?|do not|avoid|contraindicated)\b/i;
const NEGATIVE_ANSWER_PATTERN =
  /^(?:not?|none|nil|never|negative|absent|excluded|unknown)\b(?! ?-?\w+ \w)/i;
const RESTRICTION_PATTERN = /\b(?:only|solely)\b/i;
const SUBSECTION_REFERENCE_PATTERN = /\(\s?1\.(\d{1,2})\b/;

function excludesItems(stem: OutlineNode, exclusions: Span[]): boolean {
  return exclusions.some(({ start, end }) => {
    if (end < stem.end) return false;
    return start === stem.start || AWAITS_OBJECT_PATTERN.test(stem.clause.slice(start - stem.end));
  });
}

function isDenial(node: OutlineNode | undefined): boolean {
  const pattern = node?.role === 'remark' ? DENIAL_OPENING_PATTERN : NEGATIVE_ANSWER_PATTERN;
  return pattern.test(node?.clause ?? '');
}

/** The N of the first "( 1.N )" in `node`, or 0. */
function getReferencedSubsection(node: OutlineNode | undefined): number {
  return Number(SUBSECTION_REFERENCE_PATTERN.exec(node?.text ?? '')?.[1] ?? 0);
}

/** "Limitations of Use" has no end mark. It ends where the text clearly returns to indications. */
function endsLimitations(
  node: OutlineNode,
  next: OutlineNode | undefined,
  subsection: number,
): boolean {
  if (node.role === 'heading') return /^\d/.test(node.text) || next?.role === 'statement';
  // A label such as "Asthma:" belongs to what follows it.
  const item = node.role === 'fragment' && node.isStem ? next : node;
  if (item?.role === 'statement') {
    return item.clause.includes('indicated') && !RESTRICTION_PATTERN.test(item.clause);
  }
  // Highlights put a limitation between two items, and the second points to a later subsection.
  return node.role === 'fragment' && subsection > 0 && getReferencedSubsection(item) > subsection;
}

function findLimitations(nodes: OutlineNode[]): OutlineNode[] {
  let isInside = false;
  let subsection = 0;
  return nodes.filter((node, index) => {
    const isFirstSentence = nodes[index - 1]?.role === 'limitationsHeading';
    if (node.role === 'limitationsHeading') isInside = true;
    else if (isInside && !isFirstSentence)
      isInside = !endsLimitations(node, nodes[index + 1], subsection);
    if (!isInside) subsection = getReferencedSubsection(node) || subsection;
    return isInside;
  });
}

/** The segments that are ruled out whole: limitations of use, and what an excluding stem or heading governs. */
export function findExcludedNodes(
  nodes: OutlineNode[],
  exclusionsByNode: Map<OutlineNode, Span[]>,
): Set<OutlineNode> {
  const excludingParents = new Set(
    nodes.filter(
      (node) =>
        (node.isStem || node.role === 'heading') &&
        excludesItems(node, exclusionsByNode.get(node) ?? []),
    ),
  );
  const excludedItems = nodes.filter(({ role, stems, headings }) =>
    [...stems, ...(role === 'fragment' && stems.length === 0 ? headings : [])].some((parent) =>
      excludingParents.has(parent),
    ),
  );
  // "Children: not recommended."
  const deniedStems = nodes.filter(
    ({ isStem, role }, index) => isStem && role === 'fragment' && isDenial(nodes[index + 1]),
  );
  return new Set([...findLimitations(nodes), ...excludedItems, ...deniedStems]);
}
