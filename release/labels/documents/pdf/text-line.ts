import { endsInConnective } from '../sentence-boundaries';

/** One printed line of an SmPC, with what its position on the page says about it. */
export interface TextLine {
  text: string;
  /** What lies above the line. A page break hides whether a new paragraph starts. */
  separator: 'none' | 'gap' | 'pageBreak';
  /** The next line's first word would not have fitted on this line. */
  isFull: boolean;
  /** `columns` is certainly a table row, and `body` certainly text outside a table cell. */
  layout: 'columns' | 'body' | 'unknown';
}

const BULLET = String.raw`[•●▪■◦○∙·♦➢]`;
const DASH_BULLET = String.raw`[-–—−‐‑o](?=\s)`;
const ITEM_NUMBER = String.raw`(?:\d{1,2}[.)]|\(?(?:[a-h]|[iv]{1,4})[.)])(?=\s)`;

export const LIST_MARKER = new RegExp(`^(?:${BULLET}|${DASH_BULLET}|${ITEM_NUMBER})`);

export const OPEN_BRACKET = /\([^)]*$/;

export const CAPTION_NUMBER =
  /^(?:Table|TABLE|Figure) ?\d{1,2}[a-zA-Z]?(?: ?[:.–-]| +(?=[A-Z])| *$)/;

export function startsInMidSentence(text: string): boolean {
  return /^(?:[a-z][a-z ]|[(/])/.test(text);
}

/** A sentence that wraps before its last words, "... is given in\nTable 1. The ...", is no caption. */
export function startsCaption(line: TextLine, previousLine: TextLine): boolean {
  const isWrapped =
    endsInConnective(previousLine.text) ||
    (previousLine.isFull && /[a-z(]$/.test(previousLine.text));
  return CAPTION_NUMBER.test(line.text) && !isWrapped;
}

/** Also after words that a quantity must follow, as in "once every" and "at least". */
export function endsInMidPhrase(text: string): boolean {
  return endsInConnective(text) || /(?:\b(?:[Ee]very|over|least|within)| \/)$/.test(text);
}
