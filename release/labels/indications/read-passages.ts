import uniq from 'lodash/uniq';

import { findBadgeCandidates, listConditions, selectBadges } from './badges';
import { joinsIndications } from './multi-indication';
import type { Passage } from '@/models/label/passage';
import { findRuledOut } from './ruled-out';
import { getCoveringSpan, selectSpansWithin } from '@/models/label/spans';
import { groupPassages } from './structure/group-passages';
import { buildOutline, type OutlineNode } from './structure/outline';
import { statesUse } from './structure/roles';

/** The segments whose words may become the badges of `group`, inherited stems included. */
function selectSources(group: OutlineNode[], excludedNodes: Set<OutlineNode>): OutlineNode[] {
  const ownSources = group.filter(
    (node) =>
      statesUse(node) &&
      !excludedNodes.has(node) &&
      (node.role === 'statement' || node.stems.every(statesUse)),
  );
  return uniq(ownSources.flatMap((node) => [...node.stems.filter(statesUse), node]));
}

/** A lone "It can be given alone" may follow a run-in heading, which the outline does not see. */
function selectHeadings(group: OutlineNode[], sources: OutlineNode[]): OutlineNode[] {
  return group[0]?.role === 'supplement' ? [] : (sources.at(-1)?.headings ?? []);
}

/** Cuts an indication text into passages, in order, and gives each its badges or the notice. */
export function readPassages(text: string): Passage[] {
  const nodes = buildOutline(text);
  const { spans: ruledOutSpans, excludedNodes } = findRuledOut(text, nodes);
  const groups = groupPassages(nodes, excludedNodes);
  const candidates = findBadgeCandidates(text, groups, ruledOutSpans);
  const multiIndicationNodes = new Set(
    nodes
      .filter(statesUse)
      .filter((node) => joinsIndications(node, listConditions(node, candidates), ruledOutSpans)),
  );

  return groups.map((group) => {
    const span = getCoveringSpan(group);
    const sources = selectSources(group, excludedNodes);
    const multiIndication = sources.some((node) => multiIndicationNodes.has(node));
    return {
      ...span,
      multiIndication,
      badges: multiIndication
        ? []
        : selectBadges(sources, selectHeadings(group, sources), candidates),
      ruledOut: selectSpansWithin(span, ruledOutSpans),
    };
  });
}
