import { LIST_ANNOUNCEMENT_PATTERN, type OutlineNode } from './outline';
import { statesUse } from './roles';
import { namesUse } from './sentence-role';

/**
 * The segments that are recognised as stating a use. Words without a verb count only where they
 * complete a statement, open with a purpose, or directly follow a heading or another use.
 */
export function findUses(nodes: OutlineNode[], excludedNodes: Set<OutlineNode>): Set<OutlineNode> {
  const uses = new Set<OutlineNode>();
  let isListOpen = false;
  nodes.forEach((node, index) => {
    if (excludedNodes.has(node)) isListOpen = false;
    if (!statesUse(node) || excludedNodes.has(node)) return;
    const previous = nodes[index - 1];
    const followsUse =
      !previous ||
      previous.role === 'heading' ||
      ((node.startsLine || node.bullet || node.isStem) && (isListOpen || uses.has(previous)));
    const isRecognised =
      node.stems.length > 0
        ? node.stems.every((stem) => uses.has(stem))
        : node.role === 'supplement' || followsUse || namesUse(node.clause);
    if (node.role === 'statement' || isRecognised) uses.add(node);
    if (node.role === 'statement') isListOpen = LIST_ANNOUNCEMENT_PATTERN.test(node.clause);
  });
  return uses;
}
