import type { Passage, Span } from '@/models/label/passage';

import { selectSpansWithin, sortSpans } from '../text/spans';
import { findAcceleratedUses } from './accelerated-approval';
import { createBadge, listBadges } from './badges';
import { joinBrokenWords } from './broken-words';
import { markRuledOut } from './scopes/ruled-out';
import { readStatement, type Statement } from './statement/read-statement';
import { assignWords } from './keywords/segment-words';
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
  const first = group.find((each) => !each.hasRole('heading', 'limitationsHeading'));
  const leadIns = first?.headings.concat(first.stems).filter((each) => !group.includes(each));
  return sortSpans(leadIns ?? []).map(({ start, end }) => ({ start, end }));
}

/** Cuts an indication text into passages, in order, and reads the statement of each. */
export function readStatements(source: string): PassageReading[] {
  const [text, restoreSpan] = joinBrokenWords(source);
  const segments = buildOutline(text);
  const ruledOut = markRuledOut(text, segments);
  const groups = groupPassages(segments);
  assignWords(text, segments);
  const acceleratedUses = findAcceleratedUses(segments);

  return groups.map((group) => {
    const statement = readStatement(text, group);
    const badges = statement && !statement.isMultiple ? listBadges(statement) : [];
    // The evidence of a list stops at an exclusion between its members.
    for (const badge of badges)
      badge.end = selectSpansWithin(badge, ruledOut)[0]?.start ?? badge.end;
    // Unread patients with a condition may be a second use, and the one that a note is about.
    const mayHideUse = statement?.phrases.some(
      ({ head, role, next }) => head === 'person' && role === 'unread' && next?.holds('condition'),
    );
    const approval = !mayHideUse && group.map((each) => acceleratedUses.get(each)).find(Boolean);
    if (approval && badges.length > 0)
      badges.push(createBadge('approval', approval, 'Accelerated approval'));
    const span = { start: group[0]?.start ?? 0, end: group.at(-1)?.end ?? 0 };
    const passage: Passage = {
      start: span.start,
      end: span.end,
      multiIndication: statement?.isMultiple ?? false,
      badges: badges.map(restoreSpan),
      ruledOut: selectSpansWithin(span, ruledOut).map(restoreSpan),
    };
    const leadIns = listLeadIns(group).map(restoreSpan);
    if (leadIns.length > 0) passage.leadIns = leadIns;
    return { passage: restoreSpan(passage), statement, isAccelerated: !!approval, restoreSpan };
  });
}

/** The passages of `text`, each with its badges or the notice. */
export function readPassages(text: string): Passage[] {
  return readStatements(text).map(({ passage }) => passage);
}
