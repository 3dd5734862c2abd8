import type { Span } from '@/models/label/passage';
import { shiftSpan } from '@/models/label/spans';

import { buildAlternation, compilePattern, matchBefore } from '../../text/patterns';
import { SECTION_REFERENCE } from '../../text/grammar';
import { maskBrackets } from '../../text/spans';
import type { Keyword } from '../keywords/keywords';
import { findBoundaries } from './boundaries';
import { BULLET_CHARACTER, BULLET_GLYPH, LIST_NUMBER, SUBSECTION_NUMBER } from './layout-patterns';
import { classifySentence, findUseVerb, namesUse, type Role } from './sentence-role';

/** One heading, sentence or list item. */
export interface Segment extends Span {
  text: string;
  /** `text` without its bullet, and with bracketed text masked. */
  clause: string;
  /** The kind of bullet, equal for the items of one list; empty without a bullet. */
  bullet: string;
  startsLine: boolean;
  role: Role;
  /** The verb with which a statement or supplement names the use. */
  verb?: Span;

  // Later steps fill these in.
  /** True when the segment introduces a list: "X is indicated for:". */
  isStem: boolean;
  itemCount: number;
  /** The stems that this list item completes, outermost first. */
  stems: Segment[];
  /** The closest run of headings above the segment. */
  headings: Segment[];
  /** The phrases that exclude or deny something, cue words included. */
  ruledOut: Span[];
  isExcluded: boolean;
  /** True when the segment is recognised as stating a use. */
  isUse: boolean;
  /** Empty unless the segment is a use or a heading. */
  words: Keyword[];
}

const BULLET_PATTERN = compilePattern(
  `^${buildAlternation(BULLET_GLYPH, `${buildAlternation(BULLET_CHARACTER, LIST_NUMBER)}(?=\\s)(?! INDICATION| \\d{1,2} [A-Z])`)}`,
  '',
);
const MAX_WORDLESS_LENGTH = 200;
const WORD_PATTERN = /[A-Za-z]{2}|[A-Z]\d/;
const TRAILING_PUNCTUATION_PATTERN = /^\s*[:.,;(]/;
const MAX_HEADING_LENGTH = 160;
const LATER_SECTION_PATTERN = compilePattern('^4\\.[23] .{0,9}(?:Posology|Contraindications)', '');
const SUBSECTION_PATTERN = compilePattern(`^${SUBSECTION_NUMBER}`, '');
const PUNCTUATED_END_PATTERN = compilePattern(`(?:[.:;,]|${SECTION_REFERENCE})$`);
const UNFINISHED_PATTERN = /[a-z:)]$(?<!\.\s*\(_+\))/;
const LINE_START_PATTERN = /(?:^|\n)\s*$/;

function createSegment(source: string, span: Span): Segment {
  const untrimmed = source.slice(span.start, span.end);
  const text = untrimmed.trim();
  const start = span.end - untrimmed.trimStart().length;
  const bullet = BULLET_PATTERN.exec(text)?.[0] ?? '';
  const clause = maskBrackets(text.slice(bullet.length).trimStart());
  const verb = findUseVerb(clause);
  return {
    start,
    end: start + text.length,
    text,
    clause,
    role: classifySentence(clause, bullet !== '', verb),
    verb: verb && shiftSpan(verb, start + text.length - clause.length),
    bullet: bullet.replace(/\d+/, '1').replace(/[a-i]+/, 'a'),
    startsLine: matchBefore(LINE_START_PATTERN, source, start, 40) !== null,
    isStem: false,
    itemCount: 0,
    stems: [],
    headings: [],
    ruledOut: [],
    isExcluded: false,
    isUse: false,
    words: [],
  };
}

function isBareFragment(segment?: Segment): boolean {
  return (
    segment?.role === 'fragment' && !segment.bullet && !PUNCTUATED_END_PATTERN.test(segment.text)
  );
}

function isSubsection(segment?: Segment): boolean {
  return segment?.role === 'heading' && SUBSECTION_PATTERN.test(segment.text);
}

/** Bare lines in a row, or under an unfinished sentence, are items, as are two on one line. */
function isListed(segments: Segment[], index: number): boolean {
  const [earlier, previous, next, later] = [-2, -1, 1, 2].map((offset) => segments[index + offset]);
  if (next?.role === 'fragment' && !next.startsLine) return true;
  if (isBareFragment(next) && isBareFragment(later)) return true;
  if (!previous || previous.role === 'heading' || !UNFINISHED_PATTERN.test(previous.clause))
    return false;
  return previous.role !== 'fragment' || isBareFragment(next) || isBareFragment(earlier);
}

/** Tells headings from list items, which takes their neighbours. */
function findRole(segment: Segment, index: number, segments: Segment[]): Role {
  const [previous, next] = [segments[index - 1], segments[index + 1]];
  // Subsections without a body are a list of indications: "indicated for: 1.1 Acne 1.2 Rosacea".
  if (isSubsection(segment) && (isSubsection(previous) || isSubsection(next))) return 'fragment';
  if (!isBareFragment(segment) || !next || next.bullet || segment.text.length > MAX_HEADING_LENGTH)
    return segment.role;
  if (next.role === 'statement')
    return segment.startsLine || isTitleCase(segment) ? 'heading' : 'fragment';
  const isHeading = segment.startsLine && !isListed(segments, index) && !namesUse(segment.clause);
  return isHeading ? 'heading' : 'fragment';
}

export function isTitleCase({ clause }: Segment): boolean {
  return !/(?:^|\s)[a-z]{5}/.test(clause);
}

/** The segments are in order and hold all of `text` but white space. */
export function splitSegments(text: string): Segment[] {
  const spans: Span[] = [];
  let start = 0;
  for (const end of [...findBoundaries(text), text.length]) {
    const piece = text.slice(Math.max(start, end - MAX_WORDLESS_LENGTH), end);
    const previous = spans.at(-1);
    const isLast = end === text.length;
    // A piece without a word is punctuation of the previous segment, or numbering of the next.
    if (WORD_PATTERN.test(piece) || (isLast && !previous)) spans.push({ start, end });
    else if (previous && (isLast || TRAILING_PUNCTUATION_PATTERN.test(piece))) previous.end = end;
    else continue;
    start = end;
  }
  const segments = spans
    .map((span) => createSegment(text, span))
    .filter((each) => each.text !== '');
  // A watermark can hide the end of an SmPC's section 4.1, so that the text runs into later ones.
  const sectionEnd =
    segments.find((each) => LATER_SECTION_PATTERN.test(each.text))?.start ?? Infinity;
  const roles = segments.map(findRole);
  segments.forEach((segment, index) => {
    segment.role = (segment.start < sectionEnd && roles[index]) || 'remark';
  });
  return segments;
}
