import { decode } from 'he';
import { Parser } from 'htmlparser2';

import type { Span } from './span';

const BLOCK_TAG = /^(?:p|div|li|tr|td|th|h[1-6]|table|title)$/;
const INVISIBLE_CHARACTER = /[\u00AD\u200B-\u200D\u2060\uFEFF]/g;
const HYPHEN_VARIANT = /[\u2010\u2011]/g;
const SPACED_CODE_HYPHEN = /(?<=\b[A-Z]{2,5}) ?- ?(?!20\d\d)(?=\d{2,4}(?:[A-Z]{2})?\b)/g;
const TRADEMARK_SIGN = / ?(?:[®™]|\((?:R|TM)\))|(?<=[a-z]|[A-Z]{4})TM\b| TM\b/g;

/** A slide's symbol font may turn a bullet into "o" or "?". */
const BULLET = /[•●◦▪■·∙○➢►✓❑§\uE000-\uF8FF]|(?: o |\?)(?=[A-Z])|[-–—−] [-–—−] /;
const SENTENCE_END =
  /(?<=[.!?][”"]?)(?<!\b(?:[A-Z]|Inc|Ltd|Corp|Co|Dr|No|vs|[ap]\.m|e\.g|i\.e)\.) (?=[A-Z“"(–—-])/;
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
}

/** One line for each block. A streaming parser, because an annual report has megabytes of markup. */
export function extractFilingText(html: string): string {
  const parts: string[] = [];
  const separateBlock = (tagName: string): void => {
    if (BLOCK_TAG.test(tagName)) parts.push('\n');
    else if (tagName === 'br' || tagName === 'sup') parts.push(' ');
  };
  new Parser({
    onopentagname: separateBlock,
    onclosetag: separateBlock,
    ontext: (text) => parts.push(text.replace(/[\r\n]/g, ' ')),
  }).end(html);
  return parts.join('');
}

/** Leaves single spaces, plain hyphens and a trademark sign that touches its name. */
export function normaliseFilingText(text: string): string {
  return decode(text)
    .replace(INVISIBLE_CHARACTER, '')
    .replace(HYPHEN_VARIANT, '-')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n\s*/g, '\n')
    .replace(SPACED_CODE_HYPHEN, '-')
    .replace(TRADEMARK_SIGN, (sign) => (/[®R]/.test(sign) ? '®' : '™'))
    .replace(/ (?=[,;)]|\.(?!\d))/g, '');
}

/** An excerpt that starts or ends within a word may have lost the first letters of a name. */
export function elideTruncatedWord(text: string): string {
  const isExcerpt = /^ ?[a-z]/.test(text) || /[^.;\d\n]$/.test(text.slice(-1));
  return isExcerpt ? text.replace(/^(?![A-Z][a-z]|\W )\S*/, '…') : text;
}

/** A semicolon ends a sentence too, because headlines and lists of risks join unrelated ones with it. */
export function splitSentences(text: string): Sentence[] {
  const sentences: Sentence[] = [];
  let startIndex = 0;
  let continuesParagraph = false;
  for (const boundary of `${text}\n`.matchAll(SENTENCE_BOUNDARY)) {
    const endIndex = boundary.index;
    const sentenceText = text.slice(startIndex, endIndex);
    if (sentenceText.trim()) {
      sentences.push({ text: sentenceText, startIndex, endIndex, continuesParagraph });
    }
    startIndex = endIndex + boundary[0].length;
    continuesParagraph = boundary[1] === undefined;
  }
  return sentences;
}
