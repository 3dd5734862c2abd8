import type { Span } from '@/models/label/passage';
import { shiftSpan } from '@/models/label/spans';

import { compilePattern } from '../text/patterns';
import { getMatchSpan } from '../text/spans';
import type { OutlineNode } from './structure/outline';

const WORDING_PATTERN = compilePattern('accelerated approval');
// A footnote, or a sentence about only some of the patients, does not say which passage it means.
const NOTE_PATTERN = compilePattern(
  '^(?:(?:This|These) indications? (?:is|are|was|were) (?:approved|granted) (?:under )?accelerated|Accelerated approval (?:was|is) granted for (?:this|these))',
);
const STATEMENT_PATTERN = compilePattern('indicated,? under accelerated');

/** Maps the segments of `uses` that the text puts under accelerated approval to the words that do. */
export function findAcceleratedUses(
  nodes: OutlineNode[],
  uses: Set<OutlineNode>,
): Map<OutlineNode, Span> {
  const evidenceByUse = new Map<OutlineNode, Span>();
  let siblings: OutlineNode[] = [];
  for (const node of nodes) {
    if (uses.has(node) && node.role !== 'supplement') {
      const previous = siblings.at(-1);
      const isSibling = previous?.headings === node.headings && previous.stems[0] === node.stems[0];
      if (!isSibling || node.stems.length === 0) siblings = [];
      siblings.push(node);
    }
    const wording = WORDING_PATTERN.exec(node.text);
    if (!wording || !(NOTE_PATTERN.test(node.text) || STATEMENT_PATTERN.test(node.text))) continue;
    const evidence = shiftSpan(getMatchSpan(wording), node.start);
    const isPlural = /^These|granted for these/.test(node.text);
    for (const use of siblings.slice(isPlural ? 0 : -1)) evidenceByUse.set(use, evidence);
    siblings = [];
  }
  return evidenceByUse;
}
