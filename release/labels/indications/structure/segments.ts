import type { Span } from '@/models/label/passage';
import { shiftSpan } from '@/models/label/spans';

import { compilePattern, matchBefore } from '../../text/patterns';
import { SECTION_REFERENCE } from '../../text/grammar';
import { findBrackets, maskBrackets } from '../../text/spans';
import type { Keyword } from '../keywords/keywords';
import { findBoundaries } from './boundaries';
import { BULLET_CHARACTER, BULLET_GLYPH, LIST_NUMBER, SUBSECTION_NUMBER } from './layout-patterns';
import { classifySentence, findUseVerb, namesUse, type Role } from './sentence-role';

const TYPED_BULLET = `(?:${BULLET_CHARACTER}|${LIST_NUMBER})(?=\\s)(?! INDICATION| \\d{1,2} [A-Z])`;
const BULLET_PATTERN = compilePattern(`^(?:${BULLET_GLYPH}|${TYPED_BULLET})`, '');
const MAX_WORDLESS_LENGTH = 200;
const WORD_PATTERN = /[A-Za-z]{2}|[A-Z]\d/;
const MAX_HEADING_LENGTH = 160;
const LATER_SECTION_PATTERN = compilePattern('^4\\.[23] .{0,9}(?:Posology|Contraindications)', '');
const SUBSECTION_PATTERN = compilePattern(`^${SUBSECTION_NUMBER}`, '');
const PUNCTUATED_PATTERN = compilePattern(`(?:[.:;,]|${SECTION_REFERENCE})$`);
const UNFINISHED_PATTERN = /[a-z:)]$(?<!\.\s*\(_+\))/;

/** One heading, sentence or list item. */
export class Segment implements Span {
  start: number;
  end: number;
  text: string;
  /** `text` without its bullet, and with bracketed text masked. */
  clause: string;
  brackets: Span[];
  /** The kind of bullet, equal for the items of one list; empty without a bullet. */
  bullet: string;
  startsLine: boolean;
  role: Role;
  /** The verb with which a statement or supplement names the use. */
  verb?: Span;

  // Later steps fill these in.
  /** True when the segment introduces a list: "X is indicated for:". */
  isStem = false;
  /** The stems that this list item completes, outermost first. */
  stems: Segment[] = [];
  /** Of a stem, the last of its items so far. */
  lastItem?: Segment;
  /** The closest run of headings above the segment. */
  headings: Segment[] = [];
  /** Of a statement, true when a sentence before the next one speaks of the regimen. */
  hasRegimenRemark = false;
  /** The phrases that exclude or deny something, cue words included. */
  ruledOut: Span[] = [];
  isExcluded = false;
  /** True when the segment stands in a frame of use. Only uses and headings get `words`. */
  isUse = false;
  words: Keyword[] = [];

  constructor(source: string, span: Span) {
    const text = source.slice(span.start, span.end).trim();
    const bullet = BULLET_PATTERN.exec(text)?.[0] ?? '';
    const brackets = findBrackets(text);
    this.text = text;
    this.start = source.indexOf(text.charAt(0), span.start);
    this.end = this.start + text.length;
    this.clause = maskBrackets(text, brackets).slice(bullet.length).trimStart();
    this.brackets = brackets.map((bracket) => shiftSpan(bracket, this.start));
    this.bullet = bullet.replace(/\d+/, '1').replace(/[a-i]+/, 'a');
    this.startsLine = matchBefore(/(?:^|\n)\s*$/, source, this.start, 40) !== null;
    const verb = findUseVerb(this.clause);
    this.verb = verb && shiftSpan(verb, this.end - this.clause.length);
    this.role = classifySentence(this.clause, bullet !== '', verb);
  }

  hasRole(...roles: Role[]): boolean {
    return roles.includes(this.role);
  }
}

function isBareFragment(segment?: Segment): boolean {
  return segment?.role === 'fragment' && !segment.bullet && !PUNCTUATED_PATTERN.test(segment.text);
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
    else if (previous && (isLast || /^\s*[:.,;(]/.test(piece))) previous.end = end;
    else continue;
    start = end;
  }
  const segments = spans.map((span) => new Segment(text, span)).filter((each) => each.text);
  // A watermark can hide the end of an SmPC's section 4.1, so that the text runs into later ones.
  const sectionEnd = segments.find((each) => LATER_SECTION_PATTERN.test(each.text))?.start;
  const roles = segments.map(findRole);
  segments.forEach((segment, index) => {
    segment.role = (segment.start < (sectionEnd ?? text.length) && roles[index]) || 'remark';
  });
  return segments;
}
