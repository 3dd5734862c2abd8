import type { Span } from '@/models/label/passage';
import { shiftSpan } from '@/models/label/spans';

import { compilePattern } from '../text/patterns';
import { getMatchSpan } from '../text/spans';
import type { Segment } from './structure/segments';

const WORDING_PATTERN = compilePattern('accelerated approval');
// A footnote, or a sentence about only some of the patients, does not say which passage it means.
const NOTE_PATTERN = compilePattern(
  '^(?:(?:This|These) indications? (?:is|are|was|were) (?:approved|granted) (?:under )?accelerated|Accelerated approval (?:was|is) granted for (?:this|these))',
);
const STATEMENT_PATTERN = compilePattern('indicated,? under accelerated');

/** Maps the uses that the text puts under accelerated approval to the words that do. */
export function findAcceleratedUses(segments: Segment[]): Map<Segment, Span> {
  const evidenceByUse = new Map<Segment, Span>();
  let siblings: Segment[] = [];
  for (const segment of segments) {
    if (segment.isUse && segment.role !== 'supplement') {
      const previous = siblings.at(-1);
      const isSibling =
        previous?.headings === segment.headings && previous.stems[0] === segment.stems[0];
      if (!isSibling || segment.stems.length === 0) siblings = [];
      siblings.push(segment);
    }
    const wording = WORDING_PATTERN.exec(segment.text);
    if (!wording || !(NOTE_PATTERN.test(segment.text) || STATEMENT_PATTERN.test(segment.text)))
      continue;
    const evidence = shiftSpan(getMatchSpan(wording), segment.start);
    const isPlural = /^These|granted for these/.test(segment.text);
    for (const use of siblings.slice(isPlural ? 0 : -1)) evidenceByUse.set(use, evidence);
    siblings = [];
  }
  return evidenceByUse;
}
