import { compilePattern, matchBefore } from '../../text/patterns';
import { SECTION_REFERENCE } from '../../text/grammar';
import { maskBrackets, shiftSpan, type Span } from '../../text/spans';
import type { Keyword } from '../keywords/keywords';
import { BULLET_CHARACTER, BULLET_GLYPH, findBoundaries, LIST_NUMBER } from './boundaries';
import { classifySentence, findUseVerb, namesUse, type Role } from './sentence-role';

const TYPED_BULLET = `-(?=[A-Z][a-z])|(?:${BULLET_CHARACTER}|${LIST_NUMBER})(?=\\s)(?! INDICATION| \\d{1,2} [A-Z])`;
const BULLET_PATTERN = compilePattern(`^(?:${BULLET_GLYPH}|${TYPED_BULLET})`, '');
const MAX_WORDLESS_LENGTH = 200;
const WORD_PATTERN = /[A-Za-z]{2}|[A-Z]\d/;
const MAX_HEADING_LENGTH = 160;
const PUNCTUATED_PATTERN = compilePattern(`(?:[.:;,]|${SECTION_REFERENCE})$`);
const OPEN_END_PATTERN = /[A-Za-z:)]$(?<!\.\s*\(_+\))/;

/** One heading, sentence or list item. */
export class Segment implements Span {
  start: number;
  end: number;
  text: string;
  clause: string; // `text` without its bullet, and with bracketed text masked.
  bullet: string; // The kind of bullet, equal for the items of one list; empty without a bullet.
  startsLine: boolean;
  role: Role;
  previous?: Segment;
  verb?: Span; // The verb with which a statement or supplement names the use.

  // Later steps fill these in.
  next?: Segment;
  isStem = false; // True when the segment introduces a list: "X is indicated for:".
  stems: Segment[] = []; // The stems that this list item completes, outermost first.
  lastItem?: Segment; // Of a stem, the last of its items so far.
  headings: Segment[] = []; // The closest run of headings above the segment.
  remarks: Segment[] = []; // Of a statement, the remarks and supplements before the next one.
  ruledOut: Span[] = []; // The phrases that exclude or deny something, cue words included.
  isExcluded = false;
  isUse = false; // True in a frame of use. Only uses and headings get `words`.
  words: Keyword[] = [];
  otherWords: Keyword[] = []; // The subject, and the ages in brackets that were not understood.
  approval?: Span; // The words that put the use under accelerated approval.

  constructor(source: string, span: Span, previous?: Segment) {
    const text = source.slice(span.start, span.end).trim();
    const bullet = BULLET_PATTERN.exec(text)?.[0] ?? '';
    this.previous = previous;
    if (previous) previous.next = this;
    this.text = text;
    this.start = source.indexOf(text.charAt(0), span.start);
    this.end = this.start + text.length;
    this.clause = maskBrackets(text).slice(bullet.length).trimStart();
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

const isBare = (segment?: Segment): boolean =>
  segment?.role === 'fragment' && !segment.bullet && !PUNCTUATED_PATTERN.test(segment.text);
const isSubsection = (segment?: Segment): boolean =>
  segment?.role === 'heading' && /^1 ?\. ?\d/.test(segment.text);
export const isTitleCase = ({ clause }: Segment): boolean => !/(?:^|\s)[a-z]{5}/.test(clause);

/** Bare lines in a row, or under an unfinished sentence, are items, as are two on one line. */
function isListed({ previous, next }: Segment): boolean {
  if (next?.role === 'fragment' && !next.startsLine) return true;
  if (isBare(next) && isBare(next?.next)) return true;
  if (previous?.role === 'heading' || !OPEN_END_PATTERN.test(previous?.clause ?? '')) return false;
  return previous?.role !== 'fragment' || isBare(next) || isBare(previous.previous);
}

/** Tells headings from list items, which takes their neighbours. */
function findRole(segment: Segment): Role {
  const { previous, next, role, text, clause, startsLine } = segment;
  // Subsections without a body are a list of indications: "indicated for: 1.1 Acne 1.2 Rosacea".
  if (isSubsection(segment) && (isSubsection(previous) || isSubsection(next))) return 'fragment';
  if (!isBare(segment) || !next || next.bullet || text.length > MAX_HEADING_LENGTH) return role;
  if (next.role === 'statement') return startsLine || isTitleCase(segment) ? 'heading' : role;
  return startsLine && !isListed(segment) && !namesUse(clause) ? 'heading' : role;
}

/** The segments are in order and hold all of `text` but white space. */
export function splitSegments(text: string): Segment[] {
  const spans: Span[] = [];
  let start = 0;
  for (const end of [...findBoundaries(text), text.length]) {
    const piece = text.slice(Math.max(start, end - MAX_WORDLESS_LENGTH), end);
    const previous = spans.at(-1);
    // A piece without a word is punctuation of the previous segment, or numbering of the next.
    if (WORD_PATTERN.test(piece)) spans.push({ start, end });
    else if (previous && (end === text.length || /^\s*[:.,;(]/.test(piece))) previous.end = end;
    else continue;
    start = end;
  }
  if (!spans[0] && text.trim()) spans.push({ start: 0, end: text.length });
  const segments: Segment[] = [];
  for (const span of spans) segments.push(new Segment(text, span, segments.at(-1)));
  const roles = segments.map(findRole);
  segments.forEach((segment, index) => (segment.role = roles[index] ?? segment.role));
  return segments;
}
