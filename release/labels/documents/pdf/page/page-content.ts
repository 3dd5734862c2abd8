import { getResolvedPDFJS, type getDocumentProxy } from 'unpdf';

import { isReadable, type TextRun } from '../pdf-lines';
import { decodeSymbolFont } from '../symbol-font';
import { runOperators } from './operators';
import type { Shape } from './paths';
import { readCellTags } from './structure';
import { joinGlyphs, type Word } from './words';

export type PdfDocument = Awaited<ReturnType<typeof getDocumentProxy>>;
type PdfPage = Awaited<ReturnType<PdfDocument['getPage']>>;

export interface PageContent {
  pageIndex: number;
  words: Word[];
  shapes: Shape[];
}

/** Turns a landscape page upright. A viewport's y axis points down, and that of `Box` up. */
async function getPageMatrix(page: PdfPage): Promise<number[]> {
  const { Util } = await getResolvedPDFJS();
  const { transform, height } = page.getViewport({ scale: 1 });
  return Util.transform([1, 0, 0, -1, 0, height], transform);
}

/** The page's text layer, which is quick to read. */
export async function readTextRuns(page: PdfPage): Promise<TextRun[]> {
  const { Util } = await getResolvedPDFJS();
  const pageMatrix = await getPageMatrix(page);
  const { items } = await page.getTextContent();
  return items.flatMap((item) => {
    if (!('str' in item)) return [];
    const matrix: number[] = Util.transform(pageMatrix, item.transform);
    const [, rotation = 0, , fontSize = 0, left = 0, baseline = 0] = matrix;
    const text = decodeSymbolFont(item.str);
    if (text.trim() === '' || !isReadable(fontSize, rotation)) return [];
    return { text, left, right: left + item.width, baseline, fontSize };
  });
}

/** Each word with its style and cell, and the page's lines and pictures. This is slow. */
export async function readPageContent(page: PdfPage): Promise<PageContent> {
  const pdfJs = await getResolvedPDFJS();
  const operators = await page.getOperatorList({ annotationMode: pdfJs.AnnotationMode.DISABLE });
  const { glyphs, shapes } = runOperators(pdfJs, operators, {
    pageMatrix: await getPageMatrix(page),
    cellTags: readCellTags(await page.getStructTree()),
    getFont: (fontId) => (page.commonObjs.has(fontId) ? page.commonObjs.get(fontId) : {}),
  });
  return { pageIndex: page.pageNumber - 1, words: joinGlyphs(glyphs), shapes };
}
