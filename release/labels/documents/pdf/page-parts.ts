import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';

import { containsCenter, mergeBoxes, type Box } from './page/boxes';
import { markDrawnSigns } from './page/drawn-signs';
import type { PageContent } from './page/page-content';
import {
  assembleWordLines,
  listWordsIn,
  listWordsOutside,
  type Word,
  type WordLine,
} from './page/words';
import { isBodyLine, type Margins } from './pdf-lines';
import { findFigureAreas, findPictures, isFormula } from './tables/figure-areas';
import { hasText } from './tables/grid';
import { findRulings, type RuledPage } from './tables/rulings';
import { findTableAreas } from './tables/table-areas';
import { readCells, type Cell } from './tables/table-cells';

/** A table or a figure. */
export interface Region {
  pageIndex: number;
  top: number;
  isFigure: boolean;
  words: Word[];
  firstLineText?: string;
  /** Null for a figure, and for a table whose cells are uncertain. */
  cells: Cell[] | null;
}

export type PagePart = Region | WordLine;

export function isRegion(part: PagePart): part is Region {
  return 'cells' in part;
}

/** A frame around prose, or a table that only sets prose beside pictures. */
function isOneColumn(cells: Cell[]): boolean {
  return cells.every((cell) => cells.every((other) => other.left < cell.right));
}

/** Null when the words in `area` are prose. */
function readTable(area: Box, page: RuledPage, pictures: Box[]): (Region & Box) | null {
  const cells = readCells(area, page);
  if (cells && isOneColumn(cells.filter(hasText))) {
    // At the top of a page, text beside blank cells may be the end of a row from the page before.
    const startsPage = page.words.every((word) => word.bottom < area.top);
    const hasBlankColumn =
      !isOneColumn(cells) && !pictures.some((picture) => containsCenter(area, picture));
    if (!(startsPage && hasBlankColumn && cells.some(hasText))) return null;
  }
  const words = listWordsIn(area, page.words);
  const firstLineText = assembleWordLines(words)[0]?.text;
  return { ...area, pageIndex: page.pageIndex, isFigure: false, words, firstLineText, cells };
}

/** A page's lines of prose, tables and figures, from top to bottom. Each word is in exactly one. */
export function splitPage(content: PageContent, margins: Margins): PagePart[] {
  const page = findRulings(markDrawnSigns(content));
  const { pageIndex, words } = page;
  const [formulaAreas, tableAreas] = partition(findTableAreas(page, margins), (area) =>
    isFormula(area, page),
  );
  const figureAreas = mergeBoxes(
    [...formulaAreas, ...findFigureAreas(page, tableAreas, margins)],
    0,
  );
  const isOutsideFigures = (area: Box): boolean =>
    !figureAreas.some((figureArea) => containsCenter(figureArea, area));
  const pictures = findPictures(page).filter(isOutsideFigures);
  const tables = tableAreas
    .filter(isOutsideFigures)
    .flatMap((area) => readTable(area, page, pictures) ?? []);
  // A figure takes no line of running text, other than an equation.
  const lines = assembleWordLines(listWordsOutside(tables, words));
  const looseWords = lines
    .filter((line) => !isBodyLine(line, margins) || line.text.includes('='))
    .flatMap((line) => line.words);
  const figure = { pageIndex, isFigure: true, cells: null };
  const regions: Region[] = [
    ...tables,
    ...figureAreas.map((area) => ({
      ...figure,
      top: area.top,
      words: listWordsIn(area, looseWords),
    })),
    // A picture's link follows the text beside it.
    ...pictures.map(({ bottom }) => ({ ...figure, top: bottom, words: [] })),
  ];
  const regionWords = new Set(regions.flatMap((region) => region.words));
  const proseLines = assembleWordLines(
    words.filter((word) => !regionWords.has(word)),
    pageIndex,
  );
  return sortBy([...regions, ...proseLines], ({ top }) => -top);
}
