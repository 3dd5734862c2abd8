import memoize from 'lodash/memoize';

import type { Passage, Span } from '@/models/label/passage';

import { getCoveringSpan, selectSpansWithin } from '../text/spans';
import { findAcceleratedUses } from './accelerated-approval';
import { createBadge, listBadges } from './badges';
import { joinBrokenWords } from './broken-words';
import { findRuledOut } from './ruled-out';
import { readPassageStatement } from './statement/passage-statement';
import type { Statement } from './statement/read-statement';
import { createWordReader } from './statement/segment-words';
import { groupPassages } from './structure/group-passages';
import { buildOutline } from './structure/outline';
import { findUses } from './structure/uses';

export interface PassageReading {
  passage: Passage;
  /** Null when the passage states no use. */
  statement: Statement | null;
  isAccelerated: boolean;
  /** Turns offsets of `statement` into offsets of the text. */
  restoreSpan: <T extends Span>(span: T) => T;
}

/** Cuts an indication text into passages, in order, and reads the statement of each. */
export function readStatements(source: string): PassageReading[] {
  const { text, restoreSpan } = joinBrokenWords(source);
  const nodes = buildOutline(text);
  const { spans: ruledOut, excludedNodes } = findRuledOut(text, nodes);
  const uses = findUses(nodes, excludedNodes);
  const readWords = memoize(
    createWordReader(text.slice(0, getCoveringSpan([...uses]).end), ruledOut),
  );
  const acceleratedUses = findAcceleratedUses(nodes, uses);

  return groupPassages(nodes, excludedNodes).map((group) => {
    const span = getCoveringSpan(group);
    const ownUses = group.filter((node) => uses.has(node));
    const statement = readPassageStatement(text, ownUses, readWords);
    const multiIndication = statement?.comprehension === 'severalIndications';
    const badges = statement && !multiIndication ? listBadges(statement) : [];
    const [approval] = ownUses.flatMap((node) => acceleratedUses.get(node) ?? []);
    if (approval && statement && !multiIndication)
      badges.push(createBadge('approval', approval, 'Accelerated approval'));
    const passage = {
      ...restoreSpan(span),
      multiIndication,
      badges: badges.map(restoreSpan),
      ruledOut: selectSpansWithin(span, ruledOut).map(restoreSpan),
    };
    return { passage, statement, isAccelerated: approval !== undefined, restoreSpan };
  });
}

/** The passages of `text`, each with its badges or the notice. */
export function readPassages(text: string): Passage[] {
  return readStatements(text).map(({ passage }) => passage);
}
