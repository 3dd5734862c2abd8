import { decode } from 'he';
import { Parser } from 'htmlparser2';
import compact from 'lodash/compact';

import type { Span } from '../labels/text/spans';
import { FULL_DATE } from './filing-date';
import { unwrapLines } from './unwrap-lines';

/** A current report states its news within this many characters. */
export const LEAD_LENGTH = 5000;
export const CELL_SEPARATOR = ' | ';

const BLOCK_TAG = /^(?:p|div|li|tr|td|th|h[1-6]|table|title)$/;
/** Filers also lay out a list item as a row of two cells. */
const MIN_ROW_CELL_COUNT = 3;
const MAX_ROW_LENGTH = 200;
const LINE_BREAK = / ?\n\s*/g;
const DATE_TERM = /PDUFA|action date/i;
const DATE_CELL = new RegExp(`^${FULL_DATE}$`);
const INVISIBLE_CHARACTER = /[\u00AD\u200B-\u200D\u2060\uFEFF]/g;
const HYPHEN_VARIANT = /[\u2010\u2011]/g;
const SPACED_CODE_HYPHEN = /(?<=\b[A-Z]{2,5}) ?- ?(?!20\d\d)(?=\d{2,4}(?:[A-Z]{2})?\b)/g;
const DOUBLE_QUOTE = /[“”„‟«»\u0093\u0094]|``|''|‘‘|’’/g;
const SINGLE_QUOTE = /[‘’`´ʼ\u0091\u0092]/g;
const TRADEMARK_SIGN = /\s?(?:[®™]|\((?:R|TM|r|tm)\))|(?<=[a-z]|[A-Z]{4})TM\b| TM\b/g;

/** A slide's symbol font may turn a bullet into "o" or "?". A dateline's dash starts a paragraph too. */
const BULLET =
  /[•●◦▪■·∙○➢►✓❑§\uE000-\uF8FF]|(?: o |\?)(?=[A-Z])|[-–—−] [-–—−] | ~ (?=[~A-Z])|(?<=WIRE\)|wire\/|, 20\d\d) ?(?:--|[–—])(?= ?[A-Z])/;
const LEADING_MARKER = /^(?:[-–—(]|o )/;
const SENTENCE_END =
  /(?<=[.!?]"?)(?<!\b(?:[A-Z]|Inc|Ltd|Corp|Co|Dr|Mr|Ms|St|No|vs|[ap]\.m|e\.g|i\.e)\.) (?=[A-Z"(*–—-]|(?<![A-Z][a-z]{2,3}\. )\d{1,3} [A-Z])/;
export const FOOTNOTE = /(?<![^\s.])\([\da-h]\)/;
const MARKER = new RegExp(`${BULLET.source}|${FOOTNOTE.source}(?=\\s?[A-Z])`);
export const PARAGRAPH_BOUNDARY = new RegExp(`\\n|${MARKER.source}`);
const SENTENCE_BOUNDARY = new RegExp(
  `${PARAGRAPH_BOUNDARY.source}|(?<=;) |${SENTENCE_END.source}|(?<=(?:U\\.S|Inc|Ltd)\\.) (?=(?:The|We|Our|In|On) |\\d{1,2} [A-Z]|[A-Z]\\S+ [–—] )`,
  'g',
);

/** Its span is within the filing's text. */
export interface Sentence extends Span {
  text: string;
  index: number;
  /** The index of the first sentence of its line or list item. */
  paragraphIndex: number;
  /** The bullet of its list item. Empty outside a list. */
  marker: string;
}

/** One paragraph for each block. A streaming parser, because an annual report has megabytes of markup. */
export function extractFilingText(html: string): string {
  const parts: string[] = [];
  let cellStarts: number[] = [];
  let header: string[] = [];
  const separateBlock = (tagName: string): void => {
    if (BLOCK_TAG.test(tagName)) parts.push('\n\n');
    else if (tagName === 'br' || tagName === 'sup') parts.push(' ');
    if (tagName === 'tr') cellStarts = [];
    if (tagName === 'table') header = [];
  };
  const closeRow = (): void => {
    const cells = cellStarts
      .toReversed()
      .map((start) => parts.splice(start).join('').replace(INVISIBLE_CHARACTER, '').trim());
    parts.push(formatRow(cells.reverse(), header));
    if (header.length < MIN_ROW_CELL_COUNT) header = compact(cells);
  };
  new Parser({
    onopentagname(tagName) {
      if (tagName === 'td' || tagName === 'th') cellStarts.push(parts.length);
      separateBlock(tagName);
    },
    onclosetag(tagName) {
      if (tagName === 'tr') closeRow();
      separateBlock(tagName);
    },
    ontext: (text) => parts.push(text.replace(/[\r\n]/g, ' ')),
  }).end(html);
  return parts.join('');
}

/**
 * A short row with an action date becomes one sentence, in which a bare date follows its column's header.
 * In a long row, each item with an action date repeats the first cell.
 */
function formatRow(cells: string[], header: string[]): string {
  const values = compact(cells);
  const addHeader = (value: string, column: number): string =>
    values.length === header.length && DATE_CELL.test(value)
      ? `${header[column]?.replace(LINE_BREAK, ' ')}: ${value}`
      : value;
  const text = values.join('\n\n');
  const row = values.map(addHeader).join('\n').replace(LINE_BREAK, CELL_SEPARATOR);
  if (values.length < MIN_ROW_CELL_COUNT || !DATE_TERM.test(row)) return text;
  if (row.length <= MAX_ROW_LENGTH) return `${row}.`;
  const label = (cells[0] || '…').replace(/\s*\([a-z\d]\)/g, '').replace(LINE_BREAK, ', ');
  const items = text.split(/\n\s*| (?=–[A-Z])|•/);
  return items
    .map((item) => (DATE_TERM.test(item) ? label + CELL_SEPARATOR + item : item))
    .join('\n\n');
}

/** Leaves a line for each paragraph, plain punctuation and a trademark sign that touches its name. */
export function normaliseFilingText(text: string): string {
  return unwrapLines(
    decode(text)
      .replace(INVISIBLE_CHARACTER, '')
      .replace(/[^\S\n]+/g, ' '),
  )
    .replace(DOUBLE_QUOTE, '"')
    .replace(SINGLE_QUOTE, "'")
    .replace(HYPHEN_VARIANT, '-')
    .replace(/\n+/g, '\n')
    .replaceAll('U. S.', 'U.S.')
    .replace(SPACED_CODE_HYPHEN, '-')
    .replace(TRADEMARK_SIGN, (sign) => (/[®R]/i.test(sign) ? '®' : '™'))
    .replace(/ (?=[,;)]|\.(?!\d))/g, '');
}

/** An excerpt that starts or ends within a word may have lost part of a name or of a day. */
export function elideTruncatedWords(text: string): string {
  const isExcerpt = /^ ?[a-z]/.test(text) || /[^.;\d\n]$/.test(text.slice(-1));
  const elidedText = isExcerpt ? text.replace(/^ \w+\)|^(?![A-Z][a-z]|\W )\S*/, '…') : text;
  return elidedText.replace(/ \d$/, ' …');
}

/** A semicolon ends a sentence too, because headlines and lists of risks join unrelated ones with it. */
export function splitSentences(text: string): Sentence[] {
  const sentences: Sentence[] = [];
  let start = 0;
  for (const { 0: boundary, index: end } of `${text}\n`.matchAll(SENTENCE_BOUNDARY)) {
    const sentence = { text: text.slice(start, end), start, end, index: sentences.length };
    start = end + boundary.length;
    if (!sentence.text.trim()) continue;
    const previous = sentences.at(-1);
    const gap = text.slice(previous?.end, sentence.start + 1);
    const marker = (MARKER.exec(gap) ?? LEADING_MARKER.exec(sentence.text))?.[0] ?? '';
    const isContinued = previous && gap.slice(0, -1) === ' ';
    const paragraph = isContinued ? previous : { paragraphIndex: sentence.index, marker };
    sentences.push({ ...paragraph, ...sentence });
  }
  return sentences;
}
