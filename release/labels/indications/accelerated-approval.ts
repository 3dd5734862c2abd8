import type { Span } from '@/models/label/passage';
import { shiftSpan } from '@/models/label/spans';

import { compileAlternatives } from '../text/patterns';
import { getMatchSpan } from '../text/spans';
import type { Segment } from './structure/segments';

// A footnote, or a sentence about only some of the patients, does not say which passage it means.
const NOTE_PATTERN = compileAlternatives(
  'i',
  'accelerated(?<=^(?:This|These) indications? (?:is|are|was|were) (?:approved|granted) (?:under )?\\w+) approval',
  'accelerated(?<=indicated,? under \\w+) approval|^Accelerated approval(?= (?:was|is) granted for (?:this|these))',
);

/** Maps the uses that the text puts under accelerated approval to the words that do. */
export function findAcceleratedUses(segments: Segment[]): Map<Segment, Span> {
  const evidenceByUse = new Map<Segment, Span>();
  let siblings: Segment[] = [];
  for (const segment of segments) {
    const { text, start, headings, stems } = segment;
    if (segment.isUse && segment.role !== 'supplement') {
      const [first] = siblings;
      if (!stems[0] || first?.stems[0] !== stems[0] || first.headings !== headings) siblings = [];
      siblings.push(segment);
    }
    // An excluded segment may hide the use that the note is about.
    if (segment.isExcluded) siblings = [];
    const note = text.includes('ccelerated') && NOTE_PATTERN.exec(text);
    if (!note) continue;
    const uses = siblings.splice(0).slice(/^These|granted for these/.test(text) ? 0 : -1);
    for (const use of uses) evidenceByUse.set(use, shiftSpan(getMatchSpan(note), start));
  }
  return evidenceByUse;
}
