import partition from 'lodash/partition';
import uniq from 'lodash/uniq';

import { EITHER_REGIMEN_TERM } from '../../vocabulary/regimens';
import { createKeyword, type Keyword } from '../keywords/keyword';
import type { OutlineNode } from '../structure/outline';
import { statesUse } from '../structure/roles';
import { readStatement, type Statement } from './read-statement';

type ReadWords = (node: OutlineNode) => Keyword[];

/** Joins stems and items to one sentence. Items without a conjunction take that of their list. */
function joinSegments(nodes: OutlineNode[], readWords: ReadWords): Keyword[] {
  const endings = nodes
    .filter(({ isStem }) => !isStem)
    .map((node) => readWords(node).at(-1)?.label);
  const conjunction = endings.findLast((label) => label === 'and' || label === 'or') ?? ';';
  return nodes.flatMap((node, index) => {
    const previous = nodes[index - 1];
    if (!previous || /^(?:and|or)$/.test(readWords(previous).at(-1)?.label ?? ''))
      return readWords(node);
    const joint = createKeyword(previous.isStem ? 'item' : 'conjunction', node, conjunction);
    return [joint, ...readWords(node)];
  });
}

/** Gives `statement` what `other` says of `kind`, in place of what it says itself. */
function replaceCriteria(statement: Statement, kind: Keyword['kind'], other?: Statement): void {
  const replacements = other?.criteria.filter((each) => each.kind === kind) ?? [];
  statement.criteria = [
    ...statement.criteria.filter((each) => each.kind !== kind),
    ...replacements,
  ];
  statement.mentions = [...statement.mentions, ...replacements];
  if (kind === 'age') statement.age = other?.age ?? null;
}

function mentions(statement: Statement, kind: string): boolean {
  return statement.mentions.some((each) => each.kind === kind);
}

/** Reads the segments that state one indication, with their stems, headings and supplements. */
export function readPassageStatement(
  text: string,
  uses: OutlineNode[],
  readWords: ReadWords,
): Statement | null {
  const [first] = uses;
  if (!first || uses.every(({ role }) => role === 'supplement')) return null;
  const readNode = (node: OutlineNode): Statement => readStatement(text, readWords(node));
  const [supplements, parts] = partition(
    uses,
    (node) => node.role === 'supplement' && node !== first && node.stems.length === 0,
  );
  const allNodes = uniq(parts.flatMap((node) => [...node.stems.filter(statesUse), node]));
  // What stands before a whole sentence is its heading: "Asthma: X is indicated …".
  const sentenceIndex = Math.max(
    0,
    allNodes.findLastIndex(({ role }) => role !== 'fragment'),
  );
  const statement = readStatement(text, joinSegments(allNodes.slice(sentenceIndex), readWords));

  // A heading may cover several indications, so it supplies only what the passage leaves unsaid.
  for (const heading of [...first.headings, ...allNodes.slice(0, sentenceIndex)].reverse()) {
    if (!statement.namesObject && !mentions(statement, 'condition'))
      replaceCriteria(statement, 'condition', readNode(heading));
    if (statement.comprehension === 'whole' && !mentions(statement, 'age'))
      replaceCriteria(statement, 'age', readNode(heading));
  }
  // "It can also be given alone" is an option, so neither it nor the regimen before it is required.
  for (const node of statement.comprehension === 'whole' ? supplements : []) {
    const supplement = readNode(node);
    for (const kind of ['age', 'regimen'] as const) {
      const isComplete = supplement.criteria.some(
        ({ label }) => label === EITHER_REGIMEN_TERM.label || label === 'All ages',
      );
      const isBinding = !/\b(?:can|may|also)\b/.test(node.clause) && !mentions(statement, kind);
      if (mentions(supplement, kind))
        replaceCriteria(
          statement,
          kind,
          !supplement.namesObject && (isComplete || isBinding) ? supplement : undefined,
        );
    }
  }
  return mentions(statement, 'condition') || mentions(statement, 'context') || statement.age
    ? statement
    : null;
}
