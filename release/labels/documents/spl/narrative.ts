import { XmlElement, XmlText } from '@rgrove/parse-xml';
import union from 'lodash/union';

import type { DosingBlock } from '@/models/label/dosing';

import { buildTableRows } from '../table-rows';
import type { DocumentIndex } from './document-index';
import { Footnotes } from './footnotes';
import { LineWriter, type Line } from './line-writer';
import { listItemMarkers } from './list-markers';
import { placeTableCells } from './table-cells';
import { listDescendants, selectElements } from './xml-elements';

export const TITLE_STYLE = 'title';

/** `excerpt` holds the section's part of the Highlights. */
const SKIPPED_ELEMENTS = ['excerpt', 'observationMedia', 'subject'];
const UNDERLINED_SIGNS = new Map([
  ['>', '≥'],
  ['<', '≤'],
  ['+', '±'],
]);

interface Context {
  documentIndex: DocumentIndex;
  writer: LineWriter;
  footnotes: Footnotes;
  styles: string[];
  listDepth: number;
}

/** The lines, tables and pictures of `section` and its subsections, in document order. */
export function readNarrative(
  section: XmlElement,
  documentIndex: DocumentIndex,
): (Line | DosingBlock)[] {
  const context = createContext(section, documentIndex);
  writeElement(section, context);
  return context.writer.finishContent();
}

/** The table, a link for any pictures in its cells, and its footnotes. */
export function readTable(table: XmlElement, documentIndex: DocumentIndex): DosingBlock[] {
  const context = createContext(table, documentIndex);
  const caption = readCaption(table, context);
  const hasNestedTable = listDescendants(table, 'table').length > 0;
  const rows =
    !hasNestedTable && buildTableRows(placeTableCells(table, (cell) => readLines(cell, context)));
  if (!rows) return [{ kind: 'omittedTable', caption }];

  const footerTexts = selectElements(table, 'tfoot')
    .flatMap((footer) => readLines(footer, context))
    .map((line) => line.text);
  const hasPicture = listDescendants(table, 'renderMultiMedia').length > 0;
  return [
    { kind: 'table', caption, rows },
    ...buildFootnoteBlocks(context, footerTexts),
    ...(hasPicture ? [buildFigureBlock(null)] : []),
  ];
}

function createContext(scope: XmlElement, documentIndex: DocumentIndex): Context {
  const writer = new LineWriter(documentIndex);
  return { documentIndex, writer, footnotes: new Footnotes(scope), styles: [], listDepth: 0 };
}

function writeChildren(parent: XmlElement, context: Context): void {
  for (const child of parent.children) {
    if (child instanceof XmlElement) writeElement(child, context);
    else if (child instanceof XmlText) writeText(child.text, context);
  }
}

function writeText(text: string, { writer, styles }: Context): void {
  const sign = styles.includes('underline') && UNDERLINED_SIGNS.get(text.trim());
  writer.writeText(sign ? text.replace(text.trim(), sign) : text, styles);
}

function writeElement(element: XmlElement, context: Context): void {
  const { writer } = context;
  if (SKIPPED_ELEMENTS.includes(element.name)) return;
  switch (element.name) {
    case 'section':
      return writeSection(element, { ...context, footnotes: new Footnotes(element) });
    case 'title':
      return writeLines(element, { ...context, styles: [TITLE_STYLE] });
    case 'content':
    case 'linkHtml': {
      const styles = union(context.styles, element.attributes.styleCode?.toLowerCase().split(' '));
      return writeChildren(element, { ...context, styles });
    }
    case 'sup':
      if (hasFootnote(element)) return writeChildren(element, context);
      return writer.writeSuperscript(element.text);
    case 'sub':
      writer.dropIndentation();
      return writeChildren(element, context);
    case 'footnote':
      return writeFootnoteMark(element, context);
    case 'footnoteRef':
      return writeFootnoteMark(
        context.documentIndex.findFootnote(element.attributes.IDREF),
        context,
      );
    case 'list':
      return writeList(element, context);
    case 'table':
      return writer.writeBlocks(readTable(element, context.documentIndex));
    case 'renderMultiMedia':
      return writer.writeBlocks([buildFigureBlock(readCaption(element, context))]);
    default:
      if (!isItemMarker(element)) writeLines(element, context);
  }
}

function writeLines(element: XmlElement, context: Context): void {
  context.writer.endLine();
  writeChildren(element, context);
  context.writer.endLine();
}

function writeSection(section: XmlElement, context: Context): void {
  writeChildren(section, context);
  context.writer.writeBlocks(buildFootnoteBlocks(context));
}

function writeList(list: XmlElement, context: Context): void {
  for (const caption of selectElements(list, 'caption')) writeLines(caption, context);
  const markers = listItemMarkers(list, context.listDepth);
  selectElements(list, 'item').forEach((item, index) => {
    const marker = markers[index] ?? '';
    context.writer.startItem(marker);
    // A list without markers only indents its content.
    writeChildren(item, { ...context, listDepth: context.listDepth + (marker ? 1 : 0) });
  });
  context.writer.startItem('');
}

function isItemMarker({ name, parent }: XmlElement): boolean {
  return name === 'caption' && parent instanceof XmlElement && parent.name === 'item';
}

function hasFootnote(element: XmlElement): boolean {
  return ['footnote', 'footnoteRef'].some((name) => listDescendants(element, name).length > 0);
}

function writeFootnoteMark(footnote: XmlElement | undefined, context: Context): void {
  if (!footnote) return;
  context.writer.dropIndentation();
  context.writer.writeText(context.footnotes.assignMark(footnote), context.styles);
}

function buildFootnoteBlocks(context: Context, footerTexts: string[] = []): DosingBlock[] {
  const footnoteTexts = Array.from(
    context.footnotes.marksByFootnote,
    ([footnote, mark]) => `${mark} ${readInlineText(footnote, context)}`,
  );
  const text = [...footerTexts, ...footnoteTexts].join('\n');
  return text ? [{ kind: 'text', role: 'footnote', text }] : [];
}

function buildFigureBlock(caption: string | null): DosingBlock {
  return { kind: 'omittedTable', caption, isFigure: true };
}

function readLines(element: XmlElement, context: Context): Line[] {
  const writer = new LineWriter(context.documentIndex);
  writeChildren(element, { ...context, writer });
  return writer.finishContent().filter((entry) => entry.kind === 'line');
}

function readInlineText(element: XmlElement, context: Context): string {
  return readLines(element, context)
    .map((line) => line.text)
    .join(' ');
}

function readCaption(parent: XmlElement, context: Context): string | null {
  const [caption] = selectElements(parent, 'caption');
  return (caption && readInlineText(caption, context)) || null;
}
