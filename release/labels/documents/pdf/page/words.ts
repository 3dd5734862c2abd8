import { assembleLines, type PdfLine, type TextRun } from '../pdf-lines';
import { decodeSymbolFont } from '../symbol-font';
import { groupConsecutive } from '../grouping';
import { containsCenter, getBoundingBox, getOverlap, type Box } from './boxes';
import type { CellTag } from './structure';

export interface Word extends TextRun, Box {
  isBold: boolean;
  isItalic: boolean;
  isUnderlined: boolean;
  /** The table cell that the PDF's structure tree puts it in. */
  tag: CellTag | undefined;
}

export type WordLine = PdfLine<Word> & Box & { words: Word[] };

// As multiples of the font size.
const MAX_LETTER_GAP = 0.12;
const MAX_LETTER_OVERLAP = 0.5;
const MIN_SPACE_WIDTH = 0.06;
const MAX_UNDERLINE_DEPTH = 0.2;
/** An underline may go on under a trailing space, but a cell's border spans the cell's padding. */
const MAX_UNDERLINE_OVERHANG_POINTS = 3.5;

/** Authors type ≥ as an underlined >. */
const UNDERLINED_SIGNS: Record<string, string> = { '>': '≥', '<': '≤', '+': '±' };

function startsWord(glyph: Word, previousGlyph: Word): boolean {
  const gap = (glyph.left - previousGlyph.right) / glyph.fontSize;
  return (
    gap > MAX_LETTER_GAP ||
    gap < -MAX_LETTER_OVERLAP ||
    Math.abs(glyph.baseline - previousGlyph.baseline) > 0.5 ||
    Math.abs(glyph.fontSize - previousGlyph.fontSize) > 0.5 ||
    [glyph, previousGlyph].some(({ text }) => text.trim() === '' || text in UNDERLINED_SIGNS)
  );
}

/** `glyphs` are in painting order. A word after a printed space keeps it, however condensed. */
export function joinGlyphs(glyphs: Word[]): Word[] {
  const tokens = groupConsecutive(glyphs, startsWord).map((group) => ({
    ...group[0],
    text: decodeSymbolFont(group.map((glyph) => glyph.text).join('')).trim(),
    right: Math.max(...group.map((glyph) => glyph.right)),
  }));
  return tokens.flatMap((token, index) => {
    if (token.text === '') return [];
    const space = tokens[index - 1];
    const isSpaced =
      space?.text === '' && token.left - space.left > MIN_SPACE_WIDTH * token.fontSize;
    return isSpaced ? { ...token, text: ` ${token.text}` } : token;
  });
}

export function assembleWordLines(words: Word[], pageIndex?: number): WordLine[] {
  return assembleLines(words, pageIndex).map((line) => {
    const lineWords = line.segments.flat();
    return { ...line, ...getBoundingBox(lineWords), words: lineWords };
  });
}

/** Empty when `line` is a border or a fraction's bar. */
export function findUnderlinedWords(line: Box, words: Word[]): Word[] {
  const wordsAbove = words.filter((word) => {
    const depth = (word.baseline - line.top) / word.fontSize;
    return depth > -0.02 && depth < MAX_UNDERLINE_DEPTH && getOverlap(word, line) > 0;
  });
  const isCovered =
    wordsAbove.some((word) => word.left - line.left < MAX_UNDERLINE_OVERHANG_POINTS) &&
    wordsAbove.some((word) => line.right - word.right < 3 * MAX_UNDERLINE_OVERHANG_POINTS);
  return isCovered ? wordsAbove : [];
}

export function applyUnderlines(words: Word[], underlines: Box[]): Word[] {
  const underlinesByWord = new Map(
    underlines.flatMap((line) => findUnderlinedWords(line, words).map((word) => [word, line])),
  );
  return words.map((word) => {
    const line = underlinesByWord.get(word);
    if (!line) return word;
    const isUnderlinedAlone =
      Math.abs(line.left - word.left) + Math.abs(line.right - word.right) < 4;
    const sign = isUnderlinedAlone ? UNDERLINED_SIGNS[word.text.trim()] : undefined;
    return sign
      ? { ...word, text: word.text.replace(/\S/, sign) }
      : { ...word, isUnderlined: true };
  });
}

export function listWordsIn(area: Box, words: Word[]): Word[] {
  return words.filter((word) => containsCenter(area, word));
}

export function listWordsOutside(areas: Box[], words: Word[]): Word[] {
  return words.filter((word) => !areas.some((area) => containsCenter(area, word)));
}
