import { maskBrackets } from '../brackets';
import type { Span } from '@/models/label/passage';
import { buildAlternation, compilePattern, matchBefore } from '../../text/patterns';
import { findBoundaries } from './boundaries';
import { BULLET_CHARACTER, BULLET_GLYPH, LIST_NUMBER } from './layout-patterns';

/** One heading, sentence or list item. */
export interface Segment extends Span {
  text: string;
  /** `text` without its bullet, and with bracketed text masked. */
  clause: string;
  /** The kind of bullet, equal for the items of one list; empty without a bullet. */
  bullet: string;
  startsLine: boolean;
}

const BULLET_PATTERN = compilePattern(
  `^${buildAlternation(BULLET_GLYPH, `${buildAlternation(BULLET_CHARACTER, LIST_NUMBER)}(?=\\s)(?! INDICATION| \\d{1,2} [A-Z])`)}`,
  '',
);
const MAX_WORDLESS_LENGTH = 200;
const WORD_PATTERN = /[A-Za-z]{2}|[A-Z]\d/;
const TRAILING_PUNCTUATION_PATTERN = /^\s*[:.,;(]/;
const LINE_START_PATTERN = /(?:^|\n)\s*$/;

/** `clause` with the offsets of `text`. */
export function getMaskedText({ clause, text }: Segment): string {
  return clause.padStart(text.length);
}

function createSegment(source: string, span: Span): Segment {
  const untrimmed = source.slice(span.start, span.end);
  const text = untrimmed.trim();
  const start = span.end - untrimmed.trimStart().length;
  const bullet = BULLET_PATTERN.exec(text)?.[0] ?? '';
  return {
    start,
    end: start + text.length,
    text,
    clause: maskBrackets(text.slice(bullet.length).trimStart()),
    bullet: bullet.replace(/\d+/, '1').replace(/[a-i]+/, 'a'),
    startsLine: matchBefore(LINE_START_PATTERN, source, start, 40) !== null,
  };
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
  return spans.map((span) => createSegment(text, span)).filter((segment) => segment.text !== '');
}
