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
import { findRulings } from './tables/rulings';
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
  const startsPage = (area: Box): boolean => words.every((word) => word.bottom < area.top);

  const tables = tableAreas.filter(isOutsideFigures).flatMap((area) => {
    const cells = readCells(area, page);
    // At the top of a page, one column may be the end of a row from the page before.
    const mayContinueRow =
      startsPage(area) &&
      cells?.some(hasText) &&
      !isOneColumn(cells) &&
      !pictures.some((picture) => containsCenter(area, picture));
    if (cells && isOneColumn(cells.filter(hasText)) && !mayContinueRow) return [];
    const areaWords = listWordsIn(area, words);
    const firstLineText = assembleWordLines(areaWords)[0]?.text;
    return { ...area, pageIndex, isFigure: false, words: areaWords, firstLineText, cells };
  });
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
