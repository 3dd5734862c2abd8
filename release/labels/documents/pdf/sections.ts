import {
  readPageContent,
  readTextRuns,
  type PageContent,
  type PdfDocument,
} from './page/page-content';
import { containsCenter } from './page/boxes';
import { assembleLines, FOOTER_HEIGHT_POINTS, removeFooter, type PdfLine } from './pdf-lines';
import type { SectionNumber } from './presentation';

const SMPC_ANNEX_END = /^ANNEX II$/;

const SECTION_HEADINGS: Record<SectionNumber, { start: RegExp; end: RegExp }> = {
  '1': { start: /NAME OF (?:THE )?MEDICINAL PRODUCT/, end: /^2\.? ?QUALITATIVE/i },
  '4.1': { start: /^4\. ?1\.? ?Therapeutic indication/i, end: /^4\. ?2\.? ?Posology/i },
  '4.2': { start: /^4\. ?2\.? ?Posology/i, end: /^4\. ?3\.? ?Contra-?indication/i },
  '5.1': { start: /^5\. ?1\.? ?Pharmacodynamic propert/i, end: /^5\. ?2\.? ?Pharmacokinetic/i },
};

/** The lines of Annex I. The packaging and leaflet annexes after it repeat its headings. */
export async function readAnnexLines(document: PdfDocument): Promise<PdfLine[]> {
  const lines: PdfLine[] = [];
  for (let pageIndex = 0; pageIndex < document.numPages; pageIndex++) {
    const runs = await readTextRuns(await document.getPage(pageIndex + 1));
    const pageLines = removeFooter(assembleLines(runs, pageIndex));
    if (pageLines.some((line) => SMPC_ANNEX_END.test(line.text))) break;
    lines.push(...pageLines);
  }
  return lines;
}

function findLineIndexes(lines: PdfLine[], pattern: RegExp): number[] {
  return lines.flatMap((line, index) => (pattern.test(line.text) ? index : []));
}

/** Section 4.1 counts the SmPCs, so that a mistyped heading of section 1 loses only the form. */
export function splitSmpcs(lines: PdfLine[]): PdfLine[][] {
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

/** From the heading of `section` to that of the next, both included. Empty without either. */
function sliceWithHeadings(lines: PdfLine[], section: SectionNumber): PdfLine[] {
  const { start, end } = SECTION_HEADINGS[section];
  const startIndex = lines.findIndex((line) => start.test(line.text));
  const endIndex = lines.findIndex((line, index) => index > startIndex && end.test(line.text));
  return startIndex === -1 || endIndex === -1 ? [] : lines.slice(startIndex, endIndex + 1);
}

export function sliceSection(lines: PdfLine[], section: SectionNumber): PdfLine[] {
  return sliceWithHeadings(lines, section).slice(1, -1);
}

/** What the pages of an SmPC show between the headings 4.2 and 4.3. */
export async function readDosingPages(
  document: PdfDocument,
  smpcLines: PdfLine[],
): Promise<PageContent[]> {
  const lines = sliceWithHeadings(smpcLines, '4.2');
  const [heading, nextHeading] = [lines[0], lines.at(-1)];
  if (!heading || !nextHeading) return [];
  const pages: PageContent[] = [];
  for (let pageIndex = heading.pageIndex; pageIndex <= nextHeading.pageIndex; pageIndex++) {
    const { words, shapes } = await readPageContent(await document.getPage(pageIndex + 1));
    const area = {
      left: -Infinity,
      right: Infinity,
      top: pageIndex === heading.pageIndex ? heading.baseline - heading.fontSize / 3 : Infinity,
      bottom:
        pageIndex === nextHeading.pageIndex
          ? nextHeading.baseline + nextHeading.fontSize
          : FOOTER_HEIGHT_POINTS,
    };
    pages.push({
      pageIndex,
      words: removeFooter(assembleLines(words))
        .flatMap((line) => line.segments.flat())
        .filter((word) => containsCenter(area, word)),
      shapes: shapes.filter((shape) => containsCenter(area, shape)),
    });
  }
  return pages;
}
