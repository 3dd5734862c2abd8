import flatMap from 'lodash/flatMap';

import type { Passage, Span } from '@/models/label/passage';

import { sortSpans } from '../text/spans';
import { findAcceleratedUses } from './accelerated-approval';
import { createBadge, listBadges } from './badges';
import { joinBrokenWords } from './broken-words';
import { markRuledOut } from './scopes/ruled-out';
import type { Statement } from './statement/read-sentence';
import { readStatement } from './statement/read-statement';
import { assignWords } from './statement/segment-words';
import { groupPassages } from './structure/group-passages';
import { buildOutline } from './structure/outline';
import type { Segment } from './structure/segments';

export interface PassageReading {
  passage: Passage;
  /** Null when the passage states no use. */
  statement: Statement | null;
  isAccelerated: boolean;
  /** Turns offsets of `statement` into offsets of the text. */
  restoreSpan: <T extends Span>(span: T) => T;
}

/** The headings and stems that govern `group` from earlier passages. */
function listLeadIns(group: Segment[]): Span[] {
  const first = group.find(({ role }) => role !== 'heading' && role !== 'limitationsHeading');
  const leadIns = first ? first.headings.concat(first.stems) : [];
  return sortSpans(leadIns.filter((each) => !group.includes(each))).map(({ start, end }) => ({
    start,
    end,
  }));
}

/** Cuts an indication text into passages, in order, and reads the statement of each. */
export function readStatements(source: string): PassageReading[] {
  const [text, restoreSpan] = joinBrokenWords(source);
  const segments = buildOutline(text);
  markRuledOut(text, segments);
  const groups = groupPassages(segments);
  assignWords(text, segments);
  const acceleratedUses = findAcceleratedUses(segments);

  return groups.map((group) => {
    const statement = readStatement(text, group);
    const multiIndication = statement?.comprehension === 'severalIndications';
    const badges = statement && !multiIndication ? listBadges(statement) : [];
    const approval = group.map((segment) => acceleratedUses.get(segment)).find(Boolean);
    if (approval && badges.length > 0)
      badges.push(createBadge('approval', approval, 'Accelerated approval'));
    const leadIns = listLeadIns(group).map(restoreSpan);
    const passage = restoreSpan({
      start: group[0]?.start ?? 0,
      end: group.at(-1)?.end ?? 0,
      multiIndication,
      badges: badges.map(restoreSpan),
      ruledOut: flatMap(group, ({ ruledOut }) => ruledOut.map(restoreSpan)),
      ...(leadIns.length > 0 && { leadIns }),
    });
    return { passage, statement, isAccelerated: approval !== undefined, restoreSpan };
  });
}

/** The passages of `text`, each with its badges or the notice. */
export function readPassages(text: string): Passage[] {
  return readStatements(text).map(({ passage }) => passage);
}
