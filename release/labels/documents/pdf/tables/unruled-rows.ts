import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import { listPairs } from '../grouping';
import { getBoundingBox, getCenterY } from '../page/boxes';
import { EDGE_TOLERANCE_POINTS, hasText, type GridCell } from './grid';
import { findAlignedRowStarts, findTaggedRowStarts, type Start } from './row-starts';

interface RowEdge {
  y: number;
  /** The cells whose text starts anew below it. */
  cells: GridCell[];
}

const MAX_CELL_PADDING_POINTS = 9;

/** Whether `cell` has text both above and below `edge`. */
function straddles(cell: GridCell, { y }: RowEdge): boolean {
  return (
    cell.lines.some((line) => getCenterY(line) > y) &&
    cell.lines.some((line) => getCenterY(line) < y)
  );
}

function hasSeveralValues(cell: GridCell, edges: RowEdge[]): boolean {
  return edges.some((edge) => edge.cells.includes(cell) && straddles(cell, edge));
}

/** A cell with several values runs across an edge at which a cell on its left starts anew. */
function isMisaligned(cell: GridCell, edges: RowEdge[]): boolean {
  return (
    hasSeveralValues(cell, edges) &&
    edges.some(
      (edge) =>
        edge.cells.length > 1 &&
        !edge.cells.includes(cell) &&
        straddles(cell, edge) &&
        edge.cells.some(({ left }) => left < cell.left),
    )
  );
}

function splitCell(cell: GridCell, edges: RowEdge[], isFirstColumn: boolean): GridCell[] {
  const isCentered =
    Math.abs(getCenterY(getBoundingBox(cell.lines)) - getCenterY(cell)) < EDGE_TOLERANCE_POINTS / 2;
  if (!hasText(cell) || (isCentered && !hasSeveralValues(cell, edges))) return [cell];
  // A row's title, and one value between rulings, hold for all rows. Other text holds for its own.
  const endsAtText = !isFirstColumn && (cell.hasInferredSide || hasSeveralValues(cell, edges));
  const isBlankBelow = ({ y }: RowEdge, index: number): boolean => {
    const nextStartY =
      edges.slice(index).find((edge) => edge.cells.includes(cell))?.y ?? cell.bottom;
    return !cell.lines.some((line) => getCenterY(line) < y && getCenterY(line) > nextStartY);
  };
  const cuts = edges.filter(
    (edge, index) => edge.cells.includes(cell) || (endsAtText && isBlankBelow(edge, index)),
  );
  return listPairs([cell.top, ...cuts.map(({ y }) => y), cell.bottom])
    .map(([top, bottom], index) => ({
      ...cell,
      top,
      bottom,
      lines: cell.lines.filter((line) => getCenterY(line) < top && getCenterY(line) >= bottom),
      isUnruled: index > 0 || cell.isUnruled,
    }))
    .filter(hasText);
}

function splitRows(
  cells: GridCell[],
  findRowStarts: (row: GridCell[]) => Start[][],
): GridCell[] | null {
  const { left } = getBoundingBox(cells);
  const toRowEdge = (starts: Start[]): RowEdge => {
    const textTop = getBoundingBox(starts.map(({ line }) => line)).top;
    // Another column may have a ruling above the same row.
    const ruledCell = cells.find(
      ({ top }) => top > textTop && top - textTop < MAX_CELL_PADDING_POINTS,
    );
    return { y: ruledCell?.top ?? textTop, cells: starts.map(({ cell }) => cell) };
  };
  const splitCells: GridCell[] = [];
  for (const row of Object.values(groupBy(cells, ({ top, bottom }) => `${top} ${bottom}`))) {
    const edges = sortBy(findRowStarts(row).map(toRowEdge), ({ y }) => -y);
    if (row.some((cell) => isMisaligned(cell, edges))) return null;
    splitCells.push(...row.flatMap((cell) => splitCell(cell, edges, cell.left === left)));
  }
  return splitCells;
}

/** `cells` cut at the rows that have no ruling. Null when it is uncertain which row a value is in. */
export function splitUnruledRows(cells: GridCell[]): GridCell[] | null {
  // A row that alignment shows may itself hold aligned lists of values.
  return [findTaggedRowStarts, findAlignedRowStarts, findAlignedRowStarts].reduce<
    GridCell[] | null
  >((splitCells, findRowStarts) => splitCells && splitRows(splitCells, findRowStarts), cells);
}
