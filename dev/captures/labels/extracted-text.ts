import { decodeSymbolFont } from '@release/sources/labels/eu/symbol-font';
import { LIST_MARKER, type TextLine } from '@release/sources/labels/eu/text-line';
import {
  endsInConnective,
  separateRunInHeadings,
} from '@release/sources/labels/sentence-boundaries';
import { formatSuperscript } from '@release/sources/labels/superscripts';

// The text captures were extracted from PDFs by other tools. They have no positions, so what the
// PDF reader measures is inferred here from spacing and wording.

const PAGE_BREAK = /\s*\n *\d{1,3} *\n*\f\s*|\s*\f\s*/g;
const COLUMN_GAP = /\S {3,}\S/;
const INLINE_BULLET = / +([•●▪]) */g;
const SPLIT_COMPOUND = /(?<=[A-Za-z\d][-‑]) (?!(?:and|or|to|and\/or|nor|versus|vs) )(?=\w)/g;
const FULL_LINE_LENGTH = 75;

/** "2 × 106 cells" lost its superscript, while "2 × 105 mg" never had one. */
const EXPONENT = String.raw`([3-9]|1[0-5])\b(?![.,]\d)`;
const FLATTENED_POWER = new RegExp(
  String.raw`(?<=(?:[\d\s(]|^)[x×X] ?10) ?${EXPONENT}(?! ?(?:mg|m[lL]|micro))`,
  'g',
);
const FLATTENED_COUNT_POWER = new RegExp(
  String.raw`(?<=\b10)${EXPONENT}(?= ?(?:\/[mµμ]?[lL]\b|cells|PFU|CFU|CAR|vg|\(\d+ million))`,
  'g',
);
const FLATTENED_UNIT_POWER = /(?<=[\d/ ](?:m|mm|cm))([23])\b/g;

const FINITE_VERB = /\b(?:is|are|was|were|has|have|should|must|may|can|will)\b/;
const CELL_INSTRUCTION =
  /^(?:Withhold|Resume|Restart|Reduce|Interrupt|Permanently|Discontinue|Continue|Stop|Hold|Consider|Administer|Initiate|Monitor|Grade|If)\b/;
const MIN_BODY_LENGTH = 60;

function restoreExponents(text: string): string {
  const raiseExponent = (_: string, exponent: string): string => formatSuperscript(exponent);
  return text
    .replace(FLATTENED_POWER, raiseExponent)
    .replace(FLATTENED_COUNT_POWER, raiseExponent)
    .replace(FLATTENED_UNIT_POWER, raiseExponent);
}

function hasColumns(text: string): boolean {
  return COLUMN_GAP.test(text.replace(LIST_MARKER, '').replace(/(?<=\S) ([•●▪]) +/g, ' $1 '));
}

function readsAsBodyText(text: string): boolean {
  return (
    text.length >= MIN_BODY_LENGTH &&
    /^[A-Z]/.test(text) &&
    FINITE_VERB.test(text) &&
    !CELL_INSTRUCTION.test(text)
  );
}

/** A removed page number leaves a blank line, which in mid-sentence is no paragraph gap. */
function getSeparator(followsBlankLine: boolean, previousLine?: TextLine): TextLine['separator'] {
  if (!followsBlankLine || !previousLine) return 'none';
  const { text, isFull } = previousLine;
  const isUnfinished = (isFull && !/[.:;]$/.test(text)) || endsInConnective(text);
  return isUnfinished ? 'pageBreak' : 'gap';
}

export function convertExtractedText(extractedText: string | null): TextLine[] {
  const rawLines = decodeSymbolFont(extractedText ?? '')
    .replace(PAGE_BREAK, '\n\n')
    .split('\n');
  const lines: TextLine[] = [];
  rawLines.forEach((rawLine, index) => {
    const text = restoreExponents(rawLine.trim());
    if (text === '') return;
    const separator = getSeparator(rawLines[index - 1]?.trim() === '', lines.at(-1));
    if (hasColumns(text)) {
      lines.push({ text, separator, isFull: false, layout: 'columns' });
      return;
    }
    const isAtMargin = separator !== 'none' && !rawLine.startsWith(' ');
    const layout = isAtMargin && readsAsBodyText(text) ? 'body' : 'unknown';
    const parts = separateRunInHeadings(text.replace(SPLIT_COMPOUND, ''))
      .replace(INLINE_BULLET, '\n$1 ')
      .split('\n');
    lines.push(
      ...parts.map((part, partIndex): TextLine => ({
        text: part,
        separator: partIndex === 0 ? separator : 'none',
        isFull: partIndex === parts.length - 1 && part.length >= FULL_LINE_LENGTH,
        layout,
      })),
    );
  });
  return lines;
}
