import { buildAlternation } from '@release/labels/text/patterns';
import { joinWrappedLines } from '@release/labels/documents/pdf/paragraphs';
import { decodeSymbolFont } from '@release/labels/documents/pdf/symbol-font';
import type { TextLine } from '@release/labels/documents/pdf/text-line';
import {
  breakLinesAt,
  endsInConnective,
  separateRunInHeadings,
} from '@release/labels/documents/sentence-boundaries';

import { restoreExponents } from './exponents';
import { inferLayout, type EarlierLayouts } from './table-evidence';

// The text captures were extracted from PDFs by other tools. They have no positions, so what the
// PDF reader measures is inferred here from spacing and wording.

// What EMA and the companies stamp on each page.
const CLASSIFICATION = buildAlternation(
  String.raw`Classified as [\w /&]+ by the European Medicines Agency`,
  String.raw`© \w+ \(\d{4}\) (?:CONFIDENTIAL|INTERNAL USE)`,
  String.raw`^(?:[\w ]{1,30} - )?(?:Internal|Restricted|Confidential)$| +Draft$`,
);
const DOCUMENT_NUMBER = buildAlternation(
  String.raw`VV-LAB-\d+[ \d.]*|REG-\d+\/v\.\d+`,
  String.raw`eDoc-\d+ - Version \d+\. ?\d+|Internal Doc Ref: v[\d.]+`,
);
const PAGE_STAMP = new RegExp(`${CLASSIFICATION}|${DOCUMENT_NUMBER}`, 'gm');
const PAGE_BREAK = /^\s*\d{1,3}\n|\n(?: *\d{1,3}[ \n]*)?(?:\f|$)/g;
const FULL_LINE_LENGTH = 75;

// The 2026 text joins adjacent lines with a space, whatever they were.
const SPACE_AFTER_HYPHEN = / (?<=\w[-‑] )(?=\w)/;
const JOINED_BULLET = / ([•●▪]) */g;
const JOINED_DASH_BULLET = /(: |[.;,] (?:or |and )?)([-–−] )(?=[a-zA-Z])/g;
const JOINED_CAPTION = / (?=Table \d+[.:]? [A-Z][^.]*$)/g;
const STANDARD_HEADING = buildAlternation(
  'Posology|Method of administration|Missed doses?|Duration of treatment|Special populations',
  'Elderly|Paediatric population|(?:Renal|Hepatic) impairment',
);
const JOINED_HEADING = new RegExp(`^(${STANDARD_HEADING}) (?!Patients$)(?=[A-Z])`, 'gm');

function splitJoinedLines(text: string): string[] {
  const parts = breakLinesAt(separateRunInHeadings(text), JOINED_CAPTION).split(SPACE_AFTER_HYPHEN);
  return joinWrappedLines(parts)
    .replace(JOINED_HEADING, '$1\n')
    .replace(JOINED_BULLET, '\n$1 ')
    .replace(JOINED_DASH_BULLET, '$1\n$2')
    .split('\n')
    .map((line) => line.trim());
}

/** A removed page number leaves a blank line, which in mid-sentence is no paragraph gap. */
function getSeparator(followsBlankLine: boolean, previousLine?: TextLine): TextLine['separator'] {
  if (!followsBlankLine || !previousLine) return 'none';
  const { text, isFull } = previousLine;
  const isUnfinished = (isFull && !/[.:;]/.test(text.slice(-1))) || endsInConnective(text);
  return isUnfinished ? 'pageBreak' : 'gap';
}

export function convertExtractedText(
  section: string | null,
  earlierLayouts?: EarlierLayouts,
): TextLine[] {
  const rawLines = restoreExponents(decodeSymbolFont(section ?? ''))
    .replace(PAGE_STAMP, '')
    .replace(PAGE_BREAK, '\n\n')
    .split('\n');
  const lines: TextLine[] = [];
  rawLines.forEach((rawLine, rawIndex) => {
    if (rawLine.trim() === '') return;
    const followsBlankLine = rawLines[rawIndex - 1]?.trim() === '';
    const layout = inferLayout(rawLine, followsBlankLine, earlierLayouts);
    const endsTable = layout === 'body' && lines.at(-1)?.layout === 'columns';
    const separator = getSeparator(followsBlankLine || endsTable, lines.at(-1));
    const texts = layout === 'columns' ? [rawLine.trim()] : splitJoinedLines(rawLine.trim());
    texts.forEach((text, index) => {
      const isFull = index === texts.length - 1 && text.length >= FULL_LINE_LENGTH;
      lines.push({ text, separator: index === 0 ? separator : 'none', isFull, layout });
    });
  });
  return lines;
}
