import { LEAD_IN } from './grammar';
import type { Span } from './passage';
import { compilePattern } from './patterns';
import { getMatchSpan, overlapsAny, shiftSpan } from './spans';
import type { OutlineNode } from './structure/outline';

const LEAD_IN_PATTERN = compilePattern(`\\b${LEAD_IN}\\b`, 'gi');
const JOINER_PATTERN = /;|\b(?:and|or|as\s+well\s+as)\b/i;
const INDICATED_PATTERN = /\bindicated\b/i;

/** True when `segment` joins several indications that no heading, bullet or full stop separates. */
export function joinsIndications(segment: OutlineNode, ruledOutSpans: Span[]): boolean {
  // A lead-in before "indicated" belongs to a run-in heading, which the sentence restates.
  const statementStart = segment.role === 'statement' ? segment.text.search(INDICATED_PATTERN) : 0;
  const leadIns = Array.from(segment.text.matchAll(LEAD_IN_PATTERN), getMatchSpan).filter(
    (span) =>
      span.start >= statementStart && !overlapsAny(shiftSpan(span, segment.start), ruledOutSpans),
  );
  const [first] = leadIns;
  const last = leadIns.at(-1);
  return !!first && !!last && JOINER_PATTERN.test(segment.text.slice(first.end, last.start));
}
