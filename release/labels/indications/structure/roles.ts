import { SECTION_REFERENCE } from '../../text/grammar';
import { compilePattern } from '../../text/patterns';
import { SUBSECTION_NUMBER } from './layout-patterns';
import type { Segment } from './segments';
import { classifySentence, namesUse, type Role } from './sentence-role';

export interface ClassifiedSegment extends Segment {
  role: Role;
}

const MAX_HEADING_LENGTH = 160;

const LATER_SECTION_PATTERN = compilePattern('^4\\.[23] .{0,9}(?:Posology|Contraindications)', '');
const SUBSECTION_PATTERN = compilePattern(`^${SUBSECTION_NUMBER}`, '');
const PUNCTUATED_END_PATTERN = compilePattern(`(?:[.:;,]|${SECTION_REFERENCE})$`);
const UNFINISHED_PATTERN = /[a-z:]$/;
const LOWER_CASE_WORD_PATTERN = /(?:^|\s)[a-z]{5}/;

export function isTitleCase({ clause }: Segment): boolean {
  return !LOWER_CASE_WORD_PATTERN.test(clause);
}

function isHeading(
  segment: ClassifiedSegment,
  next: ClassifiedSegment | undefined,
  isListed: boolean,
): boolean {
  if (segment.role !== 'fragment' || segment.bullet || !next || next.bullet) return false;
  if (segment.text.length > MAX_HEADING_LENGTH || PUNCTUATED_END_PATTERN.test(segment.text)) {
    return false;
  }
  if (!segment.startsLine) return next.role === 'statement' && isTitleCase(segment);
  // Two fragments on one line are list items that lost their bullets.
  if (!next.startsLine && next.role === 'fragment') return false;
  // "Treatment of X" is an indication that lacks its full stop, unless a statement restates it.
  return next.role === 'statement' || !(isListed || namesUse(segment.clause));
}

function isSubsection(segment: ClassifiedSegment | undefined): boolean {
  return segment?.role === 'heading' && SUBSECTION_PATTERN.test(segment.text);
}

/** Subsections without a body are a list of indications: "indicated for: 1.1 Acne 1.2 Rosacea". */
function isBareSubsection(sentences: ClassifiedSegment[], index: number): boolean {
  return (
    isSubsection(sentences[index]) &&
    (isSubsection(sentences[index - 1]) || isSubsection(sentences[index + 1]))
  );
}

export function statesUse({ role }: ClassifiedSegment): boolean {
  return role === 'statement' || role === 'fragment' || role === 'supplement';
}

export function classifySegments(segments: Segment[]): ClassifiedSegment[] {
  const sentences = segments.map((segment) => ({ ...segment, role: classifySentence(segment) }));
  // A watermark can hide the end of an SmPC's section 4.1, so that the text runs into later ones.
  const laterSection = segments.find(({ text }) => LATER_SECTION_PATTERN.test(text));
  let isListed = false;
  return sentences.map((segment, index) => {
    // The lines under an unfinished sentence are its items, however much they look like headings.
    if (segment.role !== 'fragment')
      isListed = segment.role !== 'heading' && UNFINISHED_PATTERN.test(segment.clause.slice(-40));
    else if (segment.bullet || PUNCTUATED_END_PATTERN.test(segment.text)) isListed = false;
    if (laterSection && segment.start >= laterSection.start) return { ...segment, role: 'remark' };
    if (isBareSubsection(sentences, index)) return { ...segment, role: 'fragment' };
    return isHeading(segment, sentences[index + 1], isListed)
      ? { ...segment, role: 'heading' }
      : segment;
  });
}
