import { CROSS_REFERENCE } from '../text/grammar';
import type { Span } from '@/models/label/passage';
import { compilePattern, matchBefore, matchFrom } from '../text/patterns';
import { findExcludedNodes } from './scopes/excluded-nodes';
import { findExclusions } from './scopes/exclusions';
import { mergeSpans } from '../text/spans';
import { shiftSpan } from '@/models/label/spans';
import type { OutlineNode } from './structure/outline';

interface RuledOut {
  /** In order, and each inside one segment. */
  spans: Span[];
  excludedNodes: Set<OutlineNode>;
}

const LEADING_PUNCTUATION_PATTERN = /[^\w(Α-ω≥≤<>]{0,40}/y;
const TRAILING_NOISE_PATTERN = compilePattern(
  `(?:[\\s.,;:]{1,9}|\\b(?:and/or|and|or)|${CROSS_REFERENCE})$`,
);
const MAX_NOISE_LENGTH = 200;

/** Drops the bullet, closing punctuation and cross-references, which should not be underlined. */
function trimSpan(text: string, span: Span): Span {
  const start =
    span.start + (matchFrom(LEADING_PUNCTUATION_PATTERN, text, span.start)?.[0].length ?? 0);
  let { end } = span;
  while (end > start) {
    const noise = matchBefore(TRAILING_NOISE_PATTERN, text, end, MAX_NOISE_LENGTH);
    if (!noise) break;
    end -= noise[0].length;
  }
  return { start, end };
}

/** The phrases of `text` that exclude or deny something, cue words included. */
export function findRuledOut(text: string, nodes: OutlineNode[]): RuledOut {
  const exclusionsByNode = new Map(
    nodes.map((node) => [
      node,
      findExclusions(node.text, node.role === 'remark').map((span) => shiftSpan(span, node.start)),
    ]),
  );
  const excludedNodes = findExcludedNodes(nodes, exclusionsByNode);
  const spans = mergeSpans([...excludedNodes, ...Array.from(exclusionsByNode.values()).flat()])
    .map((span) => trimSpan(text, span))
    .filter(({ start, end }) => start < end);
  return { spans, excludedNodes };
}
