import { getDocumentProxy } from 'unpdf';

import type { LabelSections } from '../../../sources/labels/label-rows';
import {
  checkByteCount,
  MAX_PDF_BYTE_COUNT,
  MAX_PDF_PAGE_COUNT,
} from '../../../sources/size-limits';
import { readDosing } from './dosing';
import type { PdfDocument } from './page/page-content';
import { describeLines, measureMargins, type PdfLine } from './pdf-lines';
import { readPresentation } from './presentation';
import { readAnnexLines, readDosingPages, sliceSection, splitSmpcs } from './sections';

const PDF_SIGNATURE = '%PDF-';

/** Some annexes of the Union Register hold only the conditions, the labelling or the leaflet. */
export class NoSmpcError extends Error {
  constructor() {
    super('The PDF holds no SmPC: no heading "4.1 Therapeutic indications" precedes Annex II');
  }
}

export function isPdf(bytes: Uint8Array): boolean {
  return new TextDecoder().decode(bytes.subarray(0, PDF_SIGNATURE.length)) === PDF_SIGNATURE;
}

async function readSmpc(document: PdfDocument, lines: PdfLine[]): Promise<LabelSections> {
  const margins = measureMargins(lines);
  const dosingPages = await readDosingPages(document, lines);
  const presentation = readPresentation(
    (section) => describeLines(sliceSection(lines, section), margins),
    (dosingLines) => readDosing(dosingPages, dosingLines, margins),
  );
  if (!presentation.indicationText) {
    throw new Error('The PDF has an unknown layout: no text between the headings 4.1 and 4.2');
  }
  return presentation;
}

/**
 * One presentation for each SmPC of EMA's product information or of a Union Register annex.
 * Rejects with `NoSmpcError` when there is none, and with an `Error` when one cannot be read whole.
 */
export async function readProductInformation(bytes: Uint8Array): Promise<LabelSections[]> {
  checkByteCount(bytes.length, MAX_PDF_BYTE_COUNT, 'The PDF');
  // PDF.js detaches the buffer that it is given, so it gets a copy.
  const document = await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0 });
  try {
    if (document.numPages > MAX_PDF_PAGE_COUNT) {
      throw new Error(
        `The PDF has ${document.numPages} pages, and the limit is ${MAX_PDF_PAGE_COUNT}`,
      );
    }
    const presentations: LabelSections[] = [];
    for (const lines of splitSmpcs(await readAnnexLines(document))) {
      presentations.push(await readSmpc(document, lines));
    }
    if (presentations.length === 0) throw new NoSmpcError();
    return presentations;
  } finally {
    await document.destroy();
  }
}
