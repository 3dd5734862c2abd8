import { decode } from 'he';
import { Parser } from 'htmlparser2';

import type { Span } from '../labels/text/spans';
import { unwrapLines } from './unwrap-lines';

/** A current report states its news within this many characters. */
export const LEAD_LENGTH = 5000;

const BLOCK_TAG = /^(?:p|div|li|tr|td|th|h[1-6]|table|title)$/;
const INVISIBLE_CHARACTER = /[\u00AD\u200B-\u200D\u2060\uFEFF]/g;
const HYPHEN_VARIANT = /[\u2010\u2011]/g;
const SPACED_CODE_HYPHEN = /(?<=\b[A-Z]{2,5}) ?- ?(?!20\d\d)(?=\d{2,4}(?:[A-Z]{2})?\b)/g;
const DOUBLE_QUOTE = /[“”„‟«»\u0093\u0094]|``|''|‘‘|’’/g;
const SINGLE_QUOTE = /[‘’`´ʼ\u0091\u0092]/g;
const TRADEMARK_SIGN = /\s?(?:[®™]|\((?:R|TM|r|tm)\))|(?<=[a-z]|[A-Z]{4})TM\b| TM\b/g;

/** A slide's symbol font may turn a bullet into "o" or "?". A dateline's dash starts a paragraph too. */
const BULLET =
  /[•●◦▪■·∙○➢►✓❑§\uE000-\uF8FF]|(?: o |\?)(?=[A-Z])|[-–—−] [-–—−] | ~ (?=[~A-Z])|(?<=WIRE\)|wire\/|, 20\d\d) ?(?:--|[–—])(?= ?[A-Z])/;
const SENTENCE_END =
  /(?<=[.!?]"?)(?<!\b(?:[A-Z]|Inc|Ltd|Corp|Co|Dr|Mr|Ms|St|No|vs|[ap]\.m|e\.g|i\.e)\.) (?=[A-Z"(–—-]|(?<![A-Z][a-z]{2,3}\. )\d{1,3} [A-Z])/;
export const PARAGRAPH_BOUNDARY = new RegExp(`\\n|${BULLET.source}`);
const SENTENCE_BOUNDARY = new RegExp(
  `(${PARAGRAPH_BOUNDARY.source})|(?<=;) |${SENTENCE_END.source}`,
  'g',
);

/** Its span is within the filing's text. */
export interface Sentence extends Span {
  text: string;
  /** False after a line break or a bullet. */
  continuesParagraph: boolean;
  isListItem: boolean;
}

/** One paragraph for each block. A streaming parser, because an annual report has megabytes of markup. */
export function extractFilingText(html: string): string {
  const parts: string[] = [];
  const separateBlock = (tagName: string): void => {
    if (BLOCK_TAG.test(tagName)) parts.push('\n\n');
    else if (tagName === 'br' || tagName === 'sup') parts.push(' ');
  };
  new Parser({
    onopentagname: separateBlock,
    onclosetag: separateBlock,
    ontext: (text) => parts.push(text.replace(/[\r\n]/g, ' ')),
  }).end(html);
  return parts.join('');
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
  let continuesParagraph = false;
  let isListItem = false;
  for (const boundary of `${text}\n`.matchAll(SENTENCE_BOUNDARY)) {
    const end = boundary.index;
    const sentenceText = text.slice(start, end);
    if (sentenceText.trim()) {
      const gap = text.slice(sentences.at(-1)?.end, start + 1);
      if (!continuesParagraph) isListItem = BULLET.test(gap);
      sentences.push({ text: sentenceText, start, end, continuesParagraph, isListItem });
    }
    start = end + boundary[0].length;
    continuesParagraph = boundary[1] === undefined;
  }
  return sentences;
}
