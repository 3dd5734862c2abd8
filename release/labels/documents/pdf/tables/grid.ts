import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';

import { clusterCoordinates, groupConnected, listPairs } from '../grouping';
import {
  areNear,
  getBoundingBox,
  getCenterX,
  getCenterY,
  getHeight,
  getWidth,
  type Box,
} from '../page/boxes';
import { assembleWordLines, listWordsIn, type WordLine } from '../page/words';
import { inferColumnDividers } from './column-dividers';
import type { RuledPage } from './rulings';

export interface GridCell extends Box {
  lines: WordLine[];
  /** White space, not a ruling, separates it from a cell beside it. */
  hasInferredSide: boolean;
  /** No ruling separates it from the cell above. */
  isUnruled?: boolean;
}

/** No text fits between rulings this close, so they are one double or uneven border. */
export const EDGE_TOLERANCE_POINTS = 6;

export function hasText(cell: { lines: unknown[] }): boolean {
  return cell.lines.length > 0;
}

/** The outer intervals reach the ends, so that no word of the area is left out. */
function listIntervals(start: number, end: number, coordinates: number[]): [number, number][] {
  const edges = clusterCoordinates([start, end, ...coordinates], EDGE_TOLERANCE_POINTS);
  return listPairs([start, ...edges.slice(1, -1), end]);
}

function isCrossedAt(rulings: Box[], x: number, y: number): boolean {
  return rulings.some((ruling) =>
    getWidth(ruling) > getHeight(ruling)
      ? Math.abs(getCenterY(ruling) - y) <= EDGE_TOLERANCE_POINTS &&
        ruling.left < x &&
        ruling.right > x
      : Math.abs(getCenterX(ruling) - x) <= EDGE_TOLERANCE_POINTS &&
        ruling.bottom < y &&
        ruling.top > y,
  );
}

function isRectangle(boxes: Box[]): boolean {
  const getArea = (box: Box): number => getWidth(box) * getHeight(box);
  return getArea(getBoundingBox(boxes)) - sumBy(boxes, getArea) < 1;
}

/** The cells that rulings and white space cut `area` into. Null when one with text is no rectangle. */
export function findGridCells(area: Box, page: RuledPage): GridCell[] | null {
  const horizontals = page.horizontals.filter((ruling) => areNear(area, ruling, 0));
  const verticals = page.verticals.filter((ruling) => areNear(area, ruling, 0));
  const rows = listIntervals(area.bottom, area.top, horizontals.map(getCenterY)).map(
    ([bottom, top]) => ({ ...area, bottom, top }),
  );
  const dividers = inferColumnDividers(rows, { ...page, horizontals, verticals });
  const sides = [...verticals, ...dividers];
  const columns = listIntervals(area.left, area.right, sides.map(getCenterX));
  const units = rows.flatMap((row) => columns.map(([left, right]) => ({ ...row, left, right })));

  const opensInto = (unit: Box, neighbor: Box): boolean =>
    (unit.top === neighbor.top &&
      unit.right === neighbor.left &&
      !isCrossedAt(sides, unit.right, getCenterY(unit))) ||
    (unit.left === neighbor.left &&
      unit.top === neighbor.bottom &&
      !isCrossedAt(horizontals, getCenterX(unit), unit.top));
  const groups = groupConnected(
    units,
    (first, second) => opensInto(first, second) || opensInto(second, first),
  );
  const [rectangles, otherGroups] = partition(groups, isRectangle);
  if (otherGroups.flat().some((unit) => listWordsIn(unit, page.words).length > 0)) return null;
  return rectangles.map(getBoundingBox).map((box) => ({
    ...box,
    lines: assembleWordLines(listWordsIn(box, page.words), page.pageIndex),
    hasInferredSide: [box.left, box.right].some(
      (x) => isCrossedAt(dividers, x, box.top - 1) && !isCrossedAt(verticals, x, getCenterY(box)),
    ),
  }));
}
