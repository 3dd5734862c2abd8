import { getDocumentProxy } from 'unpdf';

import type { LabelSections } from '../../../sources/labels/label-rows';
import {
  assembleLines,
  describeLines,
  measureMargins,
  type PdfLine,
  type TextRun,
} from './pdf-lines';
import { readPresentation, type SectionNumber } from './presentation';
import { decodeSymbolFont } from './symbol-font';

const PDF_SIGNATURE = '%PDF-';
const SMPC_ANNEX_END = /^ANNEX II$/;

const SECTION_HEADINGS: Record<SectionNumber, { start: RegExp; end: RegExp }> = {
  '1': { start: /NAME OF (?:THE )?MEDICINAL PRODUCT/, end: /^2\.? ?QUALITATIVE/i },
  '4.1': { start: /^4\. ?1\.? ?Therapeutic indication/i, end: /^4\. ?2\.? ?Posology/i },
  '4.2': { start: /^4\. ?2\.? ?Posology/i, end: /^4\. ?3\.? ?Contra-?indication/i },
  '5.1': { start: /^5\. ?1\.? ?Pharmacodynamic propert/i, end: /^5\. ?2\.? ?Pharmacokinetic/i },
};

/** Some annexes of the Union Register hold only the conditions, the labelling or the leaflet. */
export class NoSmpcError extends Error {
  constructor() {
    super('The PDF holds no SmPC: no heading "4.1 Therapeutic indications" precedes Annex II');
  }
}

export function isPdf(bytes: Uint8Array): boolean {
  return new TextDecoder().decode(bytes.subarray(0, PDF_SIGNATURE.length)) === PDF_SIGNATURE;
}

/** Rotated text is left out: a withdrawn medicine's PDF has a diagonal watermark on each page. */
function readRun(item: { str: string; width: number; transform: number[] }): TextRun[] {
  const [, rotation = 0, , fontSize = 0, left = 0, baseline = 0] = item.transform;
  const text = decodeSymbolFont(item.str);
  if (text.trim() === '' || Math.abs(rotation) > 0.01) return [];
  return [{ text, left, right: left + item.width, baseline, fontSize }];
}

/** The lines of Annex I. The packaging and leaflet annexes after it repeat its headings. */
async function readAnnexLines(bytes: Uint8Array): Promise<PdfLine[]> {
  // PDF.js detaches the buffer that it is given, so it gets a copy.
  const document = await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0 });
  try {
    const lines: PdfLine[] = [];
    for (let pageIndex = 0; pageIndex < document.numPages; pageIndex++) {
      const page = await document.getPage(pageIndex + 1);
      const { items } = await page.getTextContent();
      const runs = items.flatMap((item) => ('str' in item ? readRun(item) : []));
      const pageLines = assembleLines(runs, pageIndex);
      if (pageLines.some((line) => SMPC_ANNEX_END.test(line.text))) break;
      lines.push(...pageLines);
    }
    return lines;
  } finally {
    await document.destroy();
  }
}

function findLineIndexes(lines: PdfLine[], pattern: RegExp): number[] {
  return lines.flatMap((line, index) => (pattern.test(line.text) ? index : []));
}

/** Section 4.1 counts the SmPCs, so that a mistyped heading of section 1 loses only the form. */
function splitSmpcs(lines: PdfLine[]): PdfLine[][] {
  const nameIndexes = findLineIndexes(lines, SECTION_HEADINGS['1'].start);
  const indicationIndexes = findLineIndexes(lines, SECTION_HEADINGS['4.1'].start);
  const startIndexes = indicationIndexes.map(
    (indicationIndex, smpcIndex) =>
      nameIndexes.findLast(
        (index) => index < indicationIndex && index > (indicationIndexes[smpcIndex - 1] ?? -1),
      ) ?? indicationIndex,
  );
  return startIndexes.map((startIndex, index) => lines.slice(startIndex, startIndexes[index + 1]));
}

function sliceSection(lines: PdfLine[], section: SectionNumber): PdfLine[] {
  const { start, end } = SECTION_HEADINGS[section];
  const startIndex = lines.findIndex((line) => start.test(line.text));
  const endIndex = lines.findIndex((line, index) => index > startIndex && end.test(line.text));
  return startIndex === -1 || endIndex === -1 ? [] : lines.slice(startIndex + 1, endIndex);
}

/** One presentation for each SmPC of a product information PDF. Rejects on an unknown layout. */
export async function readProductInformation(bytes: Uint8Array): Promise<LabelSections[]> {
  const presentations = splitSmpcs(await readAnnexLines(bytes)).map((lines) => {
    const margins = measureMargins(lines);
    return readPresentation((section) => describeLines(sliceSection(lines, section), margins));
  });
  if (presentations.length === 0) throw new NoSmpcError();
  if (presentations.some(({ indicationText }) => !indicationText)) {
    throw new Error('The PDF has an unknown layout: no text between the headings 4.1 and 4.2');
  }
  return presentations;
}
