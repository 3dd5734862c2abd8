import { groupConsecutive } from './grouping';
import { unwrapLines } from './paragraphs';
import { CAPTION_NUMBER, startsCaption, type TextLine } from './text-line';

/** Lines that no gap separates. */
export interface LineGroup {
  lines: TextLine[];
  text: string;
  kind: 'caption' | 'columns' | 'body' | 'heading' | 'unknown';
}

const FOOTNOTE_MARK = String.raw`[*†‡§¶#^¹²³⁴⁵⁶⁷⁸⁹]|\(?[a-z\d][.)]? ?[A-Z]`;
const ABBREVIATION_KEY = String.raw`Abbreviations?\b|\S+ ?=|[A-Z]{2,}:`;
const FOOTNOTE = new RegExp(`^(?:${FOOTNOTE_MARK}|${ABBREVIATION_KEY})`);
/** On one line a fraction loses its division. The usual one is the creatinine clearance formula. */
const FRACTION = /-{8}|140 ?[-–] ?age/;
const HEADING = /^[A-Z][^.:]{2,90}:?$/;
/** A dose, a laboratory value or a unit alone in brackets, as in a cell or a flow chart's box. */
const QUANTITY = /\d ?(?:mg|m[lL]|micro|IU|g\/d[lL]|\/[µμ][lL])|\(m[lL]\/min\)/;
const MAX_CAPTION_LENGTH = 200;

/** Cells give orders, while the text around a table says what "should be" done. */
export const CELL_INSTRUCTION =
  /^(?:Withhold|Resume|Restart|Reduce|Interrupt|Permanently|Discontinue|Continue|Stop|Hold|Consider|Administer|Initiate|Monitor)\b/;
/** Headings of the SmPC template, which no table continues past. */
const TEMPLATE_HEADING = /^(?:Special populations|Paediatric population|Method of administration)/;

function classifyGroup(lines: TextLine[], text: string): LineGroup['kind'] {
  if (CAPTION_NUMBER.test(text)) return 'caption';
  if (FRACTION.test(text) || lines.some((line) => line.layout === 'columns')) return 'columns';
  if (TEMPLATE_HEADING.test(text) || lines.some((line) => line.layout === 'body')) return 'body';
  if (FOOTNOTE.test(text)) return 'unknown';
  const isHeading = HEADING.test(text) && !QUANTITY.test(text) && !CELL_INSTRUCTION.test(text);
  return isHeading ? 'heading' : 'unknown';
}

export function groupLines(sectionLines: TextLine[]): LineGroup[] {
  const groups = groupConsecutive(
    sectionLines,
    (line, previousLine) => line.separator !== 'none' || startsCaption(line, previousLine),
  );
  return groups.map((lines) => {
    const text = lines.map((line) => line.text).join(' ');
    return { lines, text, kind: classifyGroup(lines, text) };
  });
}

export function listLinesAboveRows({ lines }: LineGroup): TextLine[] {
  const firstRowIndex = lines.findIndex((line) => line.layout === 'columns');
  return firstRowIndex === -1 ? lines : lines.slice(0, firstRowIndex);
}

/** Such as "Table 2". */
function readCaptionNumber({ kind, text }: LineGroup): string | null {
  return kind === 'caption' ? (/^\D+\d+[a-zA-Z]?/.exec(text)?.[0] ?? null) : null;
}

export function readCaption(group: LineGroup): string | null {
  if (group.kind !== 'caption') return null;
  // Only the wording can tell a caption's second line from the table's first row.
  const lines = listLinesAboveRows(group).map((line) => ({ ...line, isFull: false }));
  const [caption] = unwrapLines(lines).split('\n');
  return caption && caption.length <= MAX_CAPTION_LENGTH ? caption : readCaptionNumber(group);
}
