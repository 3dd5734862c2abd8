import {
  PDFDocument,
  PDFName,
  PDFOperator,
  PDFOperatorNames,
  StandardFonts,
  type PDFPage,
  type PDFRef,
} from 'pdf-lib';

const LEFT_MARGIN = 71;
const FIRST_BASELINE = 780;
const FONT_SIZE = 11;
const CHARACTER_WIDTH = 6.6;
const LINE_HEIGHT = 13;
const BORDER_ROW_HEIGHT = 2;
const DESCENT = 4;
const TOKEN = /\{[^}]*\}|_[^_]+_|\*\*[^*]+\*\*|={3,}|\||▼|[^\s|]+(?: [^\s|{_*=][^\s|]*)*/g;

const FIRST_LINES = [
  '4.1 Therapeutic indications',
  'Gout.',
  '4.2 Posology and method of administration',
  '',
];
const LAST_LINES = [
  '',
  '4.3 Contraindications',
  'This line is as long as a line of text in this document can be.',
];

function drawRuling(
  page: PDFPage,
  x: number,
  y: number,
  size: { width: number } | { height: number },
) {
  page.drawRectangle({ x, y, width: 0.5, height: 0.5, ...size });
}

/** `tables` has, for each page, the marked content identifiers of each row's cells. */
function addStructureTree(document: PDFDocument, tables: number[][][]) {
  const { context } = document;
  const root = context.nextRef();
  const parentTree: (number | PDFRef[])[] = [];
  const tableElements = tables.map((rows, pageIndex) => {
    const page = document.getPage(pageIndex);
    const table = context.nextRef();
    const pageCells: PDFRef[] = [];
    const rowElements = rows.map((contentIds) => {
      const row = context.nextRef();
      const cells = contentIds.map((K) =>
        context.register(context.obj({ S: 'TD', P: row, Pg: page.ref, K })),
      );
      pageCells.push(...cells);
      context.assign(row, context.obj({ S: 'TR', P: table, K: cells }));
      return row;
    });
    context.assign(table, context.obj({ S: 'Table', P: root, K: rowElements }));
    page.node.set(PDFName.of('StructParents'), context.obj(pageIndex));
    parentTree.push(pageIndex, pageCells);
    return table;
  });
  context.assign(
    root,
    context.obj({ Type: 'StructTreeRoot', K: tableElements, ParentTree: { Nums: parentTree } }),
  );
  document.catalog.set(PDFName.of('StructTreeRoot'), root);
}

/**
 * An SmPC whose section 4.2 is `pages`, in a fixed-width font. `|` and `===` are rulings, `▼` is an
 * arrowhead, `{text}` a tagged cell, `_text_` underlined, and `**text**` bold.
 */
export async function buildDosingPdf(...pages: string[][]) {
  const document = await PDFDocument.create();
  const regularFont = await document.embedFont(StandardFonts.Courier);
  const boldFont = await document.embedFont(StandardFonts.CourierBold);

  function drawToken(page: PDFPage, token: string, x: number, y: number) {
    const text = token.replace(/[{}_]|\*\*/g, '');
    const width = text.length * CHARACTER_WIDTH;
    if (token === '|')
      drawRuling(page, x + CHARACTER_WIDTH / 2, y - DESCENT, {
        height: LINE_HEIGHT + BORDER_ROW_HEIGHT,
      });
    else if (token === '▼') page.drawSvgPath('M0 0 L8 0 L4 8 Z', { x, y: y + 8 });
    else if (token.startsWith('==='))
      drawRuling(page, x + CHARACTER_WIDTH / 2, y - BORDER_ROW_HEIGHT, {
        width: width - CHARACTER_WIDTH,
      });
    else
      page.drawText(text, {
        x,
        y,
        size: FONT_SIZE,
        font: token.startsWith('**') ? boldFont : regularFont,
      });
    if (token.startsWith('_')) drawRuling(page, x, y - 1.7, { width });
  }

  const tables = pages.map((pageLines, pageIndex) => {
    const page = document.addPage();
    const lines = [
      ...(pageIndex === 0 ? FIRST_LINES : []),
      ...pageLines,
      ...(pageIndex === pages.length - 1 ? LAST_LINES : []),
    ];
    let y = FIRST_BASELINE;
    let contentCount = 0;
    const rows = lines.map((line) => {
      y -= line.includes('===') ? BORDER_ROW_HEIGHT : LINE_HEIGHT;
      return Array.from(line.matchAll(TOKEN)).flatMap(({ 0: token, index }) => {
        const isTagged = token.startsWith('{');
        const properties = isTagged ? `<</MCID ${contentCount}>>` : '<<>>';
        page.pushOperators(
          PDFOperator.of(PDFOperatorNames.BeginMarkedContentSequence, [
            PDFName.of('P'),
            properties,
          ]),
        );
        drawToken(page, token, LEFT_MARGIN + index * CHARACTER_WIDTH, y);
        page.pushOperators(PDFOperator.of(PDFOperatorNames.EndMarkedContent));
        return isTagged ? contentCount++ : [];
      });
    });
    return rows.filter((row) => row.length > 0);
  });
  if (tables.some((rows) => rows.length > 0)) addStructureTree(document, tables);
  return document.save();
}
