import type { DosingBlock } from '@/models/label/dosing';

import { groupConsecutive } from './grouping';
import { NOTE_MARK } from './note-marks';
import type { Word, WordLine } from './page/words';
import { continuesParagraph, joinWrappedLines } from './paragraphs';
import { describeLines, type Margins } from './pdf-lines';
import { CAPTION_NUMBER, startsCaption, type TextLine } from './text-line';

export interface Paragraph {
  text: string;
  role: Extract<DosingBlock, { kind: 'text' }>['role'] | 'caption';
}

interface StyledLine extends TextLine {
  fontSize: number;
  /** The styles that all its words have, such as "isItalic". Empty for plain text. */
  emphasis: string;
}

const STYLES = ['isBold', 'isItalic', 'isUnderlined'] satisfies (keyof Word)[];
const MAX_HEADING_LENGTH = 200;
const ABBREVIATION_KEY = /^(?:Abbreviations?\b|\S+ ?=)/;
/** The template sets prose in 11 points. */
const MAX_FOOTNOTE_SIZE_POINTS = 10.4;

export function startsFootnote(text: string): boolean {
  return NOTE_MARK.test(text) || ABBREVIATION_KEY.test(text);
}

function getEmphasis({ words }: WordLine): string {
  const spelledWords = words.filter(({ text }) => /[a-z]{2}/i.test(text));
  return STYLES.filter(
    (style) => spelledWords.length > 0 && spelledWords.every((word) => word[style]),
  ).join();
}

function startsParagraph(line: StyledLine, previousLine: StyledLine): boolean {
  if (startsCaption(line, previousLine) || NOTE_MARK.test(line.text)) return true;
  if (previousLine.emphasis && line.emphasis !== previousLine.emphasis && /^[A-Z]/.test(line.text))
    return true;
  return !continuesParagraph(previousLine, line);
}

/** `followsTable` says that the first lines may be a table's footnotes. */
export function readParagraphs(
  lines: WordLine[],
  margins: Margins,
  followsTable: boolean,
): Paragraph[] {
  const styledLines = describeLines(lines, margins).map((line) => ({
    ...line,
    emphasis: getEmphasis(line),
  }));
  let isFootnote = followsTable;
  return groupConsecutive(styledLines, startsParagraph).map((paragraphLines) => {
    const text = joinWrappedLines(paragraphLines.map((line) => line.text));
    const isCaption = CAPTION_NUMBER.test(text);
    const isHeading =
      paragraphLines.every((line) => line.emphasis) &&
      text.length <= MAX_HEADING_LENGTH &&
      !text.endsWith('.');
    const isSmall = paragraphLines[0].fontSize < MAX_FOOTNOTE_SIZE_POINTS;
    isFootnote &&= !isCaption && (startsFootnote(text) || (isSmall && !isHeading));
    if (isCaption) return { text, role: 'caption' };
    if (isFootnote) return { text, role: 'footnote' };
    return { text, role: isHeading ? 'heading' : undefined };
  });
}
