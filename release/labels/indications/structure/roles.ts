import { SECTION_REFERENCE } from '@/models/glance/grammar';
import { compilePattern } from '@/models/glance/patterns';
import { hasExclusionCue } from '../scopes/exclusion-cues';
import { SUBSECTION_NUMBER } from './layout-patterns';
import type { Segment } from './segments';
import { classifySentence, namesPurpose, type Role } from './sentence-role';

export interface ClassifiedSegment extends Segment {
  role: Role;
}

const MAX_HEADING_LENGTH = 160;

const PROSE_STATEMENT_PATTERN = compilePattern(
  '\\b(?:is an?|effective|valuable|useful|is recommended (?:for|in|as))\\b',
);
const LATER_SECTION_PATTERN = compilePattern('^4\\.[23] .{0,9}(?:Posology|Contraindications)', '');
const SUBSECTION_PATTERN = compilePattern(`^${SUBSECTION_NUMBER}`, '');
const PUNCTUATED_END_PATTERN = compilePattern(`(?:[.:;,]|${SECTION_REFERENCE})$`);
const LOWER_CASE_WORD_PATTERN = /(?:^|\s)[a-z]{5}/;

export function isTitleCase({ clause }: Segment): boolean {
  return !LOWER_CASE_WORD_PATTERN.test(clause);
}

function isHeading(segment: ClassifiedSegment, next: ClassifiedSegment | undefined): boolean {
  if (segment.role !== 'fragment' || segment.bullet || !next || next.bullet) return false;
  if (segment.text.length > MAX_HEADING_LENGTH || PUNCTUATED_END_PATTERN.test(segment.text)) {
    return false;
  }
  if (!segment.startsLine) return next.role === 'statement' && isTitleCase(segment);
  // Two fragments on one line are list items that lost their bullets.
  if (!next.startsLine && next.role === 'fragment') return false;
  // "Treatment of X" is an indication that lacks its full stop, unless a statement restates it.
  return next.role === 'statement' || !namesPurpose(segment.clause);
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

/** Older labels open with plain prose: "X has proved valuable for ...". */
function findProseStatement(sentences: ClassifiedSegment[]): ClassifiedSegment | undefined {
  if (sentences.some(statesUse)) return undefined;
  const opening = sentences.find(({ role }) => role !== 'heading');
  const isAffirmative =
    opening?.role === 'remark' &&
    PROSE_STATEMENT_PATTERN.test(opening.clause) &&
    !hasExclusionCue(opening.clause);
  return isAffirmative ? opening : undefined;
}

export function classifySegments(segments: Segment[]): ClassifiedSegment[] {
  const sentences = segments.map((segment) => ({ ...segment, role: classifySentence(segment) }));
  const proseStatement = findProseStatement(sentences);
  // A watermark can hide the end of an SmPC's section 4.1, so that the text runs into later ones.
  const laterSection = segments.find(({ text }) => LATER_SECTION_PATTERN.test(text));
  return sentences.map((segment, index) => {
    if (laterSection && segment.start >= laterSection.start) return { ...segment, role: 'remark' };
    if (segment === proseStatement) return { ...segment, role: 'statement' };
    if (isBareSubsection(sentences, index)) return { ...segment, role: 'fragment' };
    return isHeading(segment, sentences[index + 1]) ? { ...segment, role: 'heading' } : segment;
  });
}
