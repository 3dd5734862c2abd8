import { load, type Cheerio, type CheerioAPI } from 'cheerio';
import he from 'he';
import clamp from 'lodash/clamp';
import sumBy from 'lodash/sumBy';

import type { DosingBlock } from '@/models/label/label';
import { collapseWhitespace } from '@/models/text-folding';

import { formatSuperscript } from '../superscripts';

type Cell = Extract<DosingBlock, { kind: 'table' }>['rows'][number][number];
type Selection = ReturnType<Cheerio<never>['children']>;

interface SpanningCell {
  cell: Cell;
  rowSpan: number;
}

export interface MarkupTable {
  /** The table's words in document order, as the section's text repeats them. */
  runOnText: string;
  /** The table, and then its footnotes as text. */
  blocks: DosingBlock[];
}

const FOOTNOTE_MARKS = '*†‡§¶#';
const MAX_SPAN = 100;
const EMPTY_CELL: Cell = { text: '', columnSpan: 1, isHeader: false };

function readLines(selection: Selection): string {
  return selection.text().split('\n').map(collapseWhitespace).filter(Boolean).join('\n');
}

/** Turns the markup that carries meaning into characters, so that `text()` keeps it. */
function flattenFormatting($: CheerioAPI): void {
  $('sup').each((_, element) => {
    const text = $(element).text();
    // A footnote letter must not join the dose before it: "5 m" and "g" would read "5 mg".
    const isFootnoteLetter = /^\s*[a-z](?:, ?[a-z])*\s*$/.test(text);
    $(element).text(isFootnoteLetter ? ` [${text.trim()}] ` : formatSuperscript(text));
  });
  $('item').each((_, element) => {
    const item = $(element);
    const isOrdered = item.parent().attr('listType') === 'ordered';
    const defaultMarker = isOrdered ? `${item.index() + 1}.` : '•';
    item.prepend(`${item.children('caption').remove().html() ?? defaultMarker} `);
  });
  $('paragraph, item, br').before('\n').after('\n');
}

/** Leaves a mark in place of each footnote, and returns the footnotes with their marks. */
function extractFootnotes($: CheerioAPI): string[] {
  const tableText = $.root().text();
  const unusedMarks = [...FOOTNOTE_MARKS].filter((mark) => !tableText.includes(mark));
  return $('footnote')
    .toArray()
    .map((element, index) => {
      const repeatCount = Math.floor(index / unusedMarks.length) + 1;
      const mark = unusedMarks[index % unusedMarks.length]?.repeat(repeatCount) ?? `[${index + 1}]`;
      const text = collapseWhitespace($(element).text());
      $('footnoteRef')
        .filter((_, reference) => reference.attribs.IDREF === element.attribs.ID)
        .add(element)
        .text(mark);
      return `${mark} ${text}`;
    });
}

function readSpan(attribute: string | undefined): number {
  return clamp(Number.parseInt(attribute ?? '', 10) || 1, 1, MAX_SPAN);
}

function readCell(element: Selection, isInHeader: boolean): SpanningCell {
  const text = readLines(element);
  const boldText = element.find('content[styleCode*="bold"]').text();
  const isBold = text !== '' && boldText.replace(/\W/g, '') === text.replace(/\W/g, '');
  return {
    cell: {
      text,
      columnSpan: readSpan(element.attr('colspan')),
      isHeader: isBold || isInHeader,
    },
    rowSpan: readSpan(element.attr('rowspan')),
  };
}

/** Repeats each cell in all rows that it spans, and pads every row to the table's width. */
function layOutRows(markupRows: SpanningCell[][]): Cell[][] {
  // Each row holds its cells at the index of their first column.
  const grid: (Cell | undefined)[][] = markupRows.map(() => []);
  markupRows.forEach((markupRow, rowIndex) => {
    let columnIndex = 0;
    for (const { cell, rowSpan } of markupRow) {
      const row = grid[rowIndex] ?? [];
      while (row[columnIndex]) columnIndex += row[columnIndex]?.columnSpan ?? 1;
      for (const spannedRow of grid.slice(rowIndex, rowIndex + rowSpan)) {
        spannedRow[columnIndex] = cell;
      }
    }
  });
  const width = Math.max(...grid.map((row) => row.length - 1 + (row.at(-1)?.columnSpan ?? 1)));
  return grid.map((row) => fillRow(row, width));
}

function fillRow(row: (Cell | undefined)[], width: number): Cell[] {
  const cells: Cell[] = [];
  for (let columnIndex = 0; columnIndex < width; columnIndex++) {
    const cell = row[columnIndex];
    if (cell || sumBy(cells, 'columnSpan') === columnIndex) cells.push(cell ?? EMPTY_CELL);
  }
  return cells;
}

/** Reads one entry of openFDA's `*_table` fields, which hold Structured Product Labeling markup. */
export function readTableMarkup(markup: string): MarkupTable {
  const $ = load(collapseWhitespace(markup), { xml: true });
  const runOnText = collapseWhitespace(he.decode(markup.replace(/<[^>]*>/g, ' ')));
  flattenFormatting($);
  const footnotes = extractFootnotes($);
  const footerLines = $('tfoot td, tfoot th')
    .toArray()
    .map((cell) => readLines($(cell)));
  const caption = collapseWhitespace($('table > caption').text()) || null;
  const headerCells = new Set($('th, thead td').toArray());
  const markupRows = $('thead > tr, tbody > tr')
    .toArray()
    .map((row) =>
      $(row)
        .children()
        .toArray()
        .map((cell) => readCell($(cell), headerCells.has(cell))),
    );
  const rows = layOutRows(markupRows).filter((row) => row.some((cell) => cell.text !== ''));

  // A table that is only a picture has no text, and one with overlapping spans no certain columns.
  const isDrawable = new Set(rows.map((row) => sumBy(row, 'columnSpan'))).size === 1;
  if (!isDrawable) return { runOnText, blocks: [{ kind: 'omittedTable', caption }] };
  const notes = [...footerLines, ...footnotes].filter(Boolean).join('\n');
  const noteBlocks: DosingBlock[] = notes ? [{ kind: 'text', text: notes }] : [];
  return { runOnText, blocks: [{ kind: 'table', caption, rows }, ...noteBlocks] };
}
