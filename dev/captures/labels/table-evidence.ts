import { collapseWhitespace } from '@/models/text-folding';
import { CELL_INSTRUCTION } from '@release/labels/documents/pdf/line-groups';
import { decodeSymbolFont } from '@release/labels/documents/pdf/symbol-font';
import {
  CAPTION_NUMBER,
  LIST_MARKER,
  type TextLine,
} from '@release/labels/documents/pdf/text-line';

// The 2026 text keeps the spacing of a line that has several columns, but trims a line that lies
// in one cell. The 2023 text keeps all spacing, so it shows where the same words stood before.

const JOINED_LIST_MARKER = /(?<=\S) ([•●▪−]|\d[.)]) +/g;
// Few lists are indented as deeply as a second column, and none as deeply as a page's middle.
const POSSIBLE_CELL_INDENT = ' '.repeat(18);
const CERTAIN_CELL_INDENT = ' '.repeat(32);
/** In a table, an exponent can end up on a line of its own. */
const LOST_EXPONENT = /[x×] ?10 \/[lL]/;
const OPENING_LENGTH = 24;
const MID_PHRASE_CAPITAL = /(?<=[a-z] )[A-Z]/g;

const FINITE_VERB = /\b(?:is|are|was|were|has|have|should|must|may|can|will)\b/;
/** In a cell, a condition is followed by an order. In prose, by what "should be" done. */
const CELL_CONDITION =
  /^(?:Grade\b|(?:If|Upon|Once)\b(?!.*\b(?:should|must|may|can|recommended)\b.*\.))/;
/** Heads a row that runs across a table of adverse reactions. */
const GRADE_LABEL = /\bFor Grade \d:/;
const SENTENCE_END = /[a-z\d)][.:](?: |$)/;
const MIN_BODY_LENGTH = 45;
/** No cell beside another holds a line this long. */
const MIN_FULL_WIDTH_LENGTH = 80;

/** The layout of each line of a section that lay in a table or ran across the page, by the line's first characters. */
export type EarlierLayouts = Map<string, TextLine['layout']>;

function getOpening(line: string): string {
  return collapseWhitespace(line.trimStart().slice(0, OPENING_LENGTH * 4)).slice(0, OPENING_LENGTH);
}

function hasColumns(line: string): boolean {
  const text = line.trim();
  if (!text.includes('   ')) return false;
  const content = text.replace(LIST_MARKER, '').replace(CAPTION_NUMBER, '');
  return content.replace(JOINED_LIST_MARKER, ' $1 ').trim().includes('   ');
}

export function readEarlierLayouts(earlierSection: string): EarlierLayouts {
  const layouts: EarlierLayouts = new Map();
  const marginLines: string[] = [];
  for (const line of decodeSymbolFont(earlierSection).split(/[\n\f]/)) {
    if (hasColumns(line) || line.startsWith(CERTAIN_CELL_INDENT))
      layouts.set(getOpening(line), 'columns');
    else if (line.startsWith(POSSIBLE_CELL_INDENT)) layouts.set(getOpening(line), 'unknown');
    else marginLines.push(line.trim());
  }
  for (const line of marginLines) {
    const opening = getOpening(line);
    if (line.length >= MIN_FULL_WIDTH_LENGTH) layouts.set(opening, 'body');
    else if (layouts.get(opening) !== 'body') layouts.delete(opening);
  }
  return layouts;
}

/** Whether `line` opens a cell that runs across the page, whose later lines look like prose. */
export function opensWideCell({ text, layout }: TextLine): boolean {
  return GRADE_LABEL.test(text) || (layout !== 'body' && CELL_CONDITION.test(text));
}

function readsAsBodyText(line: string): boolean {
  return (
    line.length >= MIN_BODY_LENGTH &&
    /^[A-Z]/.test(line) &&
    FINITE_VERB.test(line) &&
    (SENTENCE_END.test(line) || line.length >= MIN_FULL_WIDTH_LENGTH) &&
    !CELL_INSTRUCTION.test(line) &&
    !CELL_CONDITION.test(line)
  );
}

/** A shorter text than an opening is too common to identify a line. */
function findEarlierLayout(
  text: string,
  earlierLayouts?: EarlierLayouts,
): TextLine['layout'] | undefined {
  return text.length >= OPENING_LENGTH ? earlierLayouts?.get(getOpening(text)) : undefined;
}

/** Header cells that were joined into one line: a capital in mid-phrase opens an earlier cell. */
function joinsEarlierCells(line: string, earlierLayouts?: EarlierLayouts): boolean {
  if (line.includes('.')) return false;
  return Array.from(line.matchAll(MID_PHRASE_CAPITAL)).some(
    ({ index }) => findEarlierLayout(line.slice(index), earlierLayouts) === 'columns',
  );
}

export function inferLayout(
  line: string,
  followsBlankLine: boolean,
  earlierLayouts?: EarlierLayouts,
): TextLine['layout'] {
  if (hasColumns(line) || LOST_EXPONENT.test(line)) return 'columns';
  const earlierLayout = findEarlierLayout(line, earlierLayouts);
  // A title row also runs across the page.
  if (earlierLayout && (earlierLayout !== 'body' || SENTENCE_END.test(line))) return earlierLayout;
  if (joinsEarlierCells(line, earlierLayouts)) return 'columns';
  return followsBlankLine && readsAsBodyText(line) ? 'body' : 'unknown';
}
