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

export const CAPTION_NUMBER =
  /^(?:Table|TABLE|Figure) ?\d{1,2}[a-zA-Z]?(?: ?[:.–-]| +(?=[A-Z])| *$)/;
