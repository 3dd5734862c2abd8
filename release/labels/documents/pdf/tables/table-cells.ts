import { containsCenter, getBoundingBox, type Box } from '../page/boxes';
import { hasColumnGap } from '../pdf-lines';
import type { TextLine } from '../text-line';
import { describeCellLines, isBoldLine } from './cell-lines';
import { findGridCells, hasText, type GridCell } from './grid';
import type { RuledPage } from './rulings';
import { splitUnruledRows } from './unruled-rows';

export interface Cell extends Omit<GridCell, 'lines'> {
  lines: TextLine[];
  isHeader: boolean;
}

/** Columns or a fraction inside a cell, whose words would be read in the wrong order. */
function hasInnerLayout(cell: GridCell): boolean {
  const gapCount = cell.lines.filter(hasColumnGap).length;
  return (
    gapCount > 1 ||
    describeCellLines(cell).filter(({ layout }) => layout === 'columns').length > gapCount
  );
}

/** Without rulings, text between two blanks may be centred over all three columns. */
function mayHaveWiderSpan(cell: GridCell, cells: GridCell[]): boolean {
  const { left, right } = getBoundingBox(cells);
  const hasNeighbor = cells.some(
    (other) =>
      (other.right === cell.left || other.left === cell.right) &&
      other.bottom < cell.top &&
      other.top > cell.bottom,
  );
  return cell.hasInferredSide && cell.left !== left && cell.right !== right && !hasNeighbor;
}

/** The cells of the table in `area`, or null when any of them is uncertain. */
export function readCells(area: Box, page: RuledPage): Cell[] | null {
  if (page.shapes.some((shape) => shape.kind === 'verticalText' && containsCenter(area, shape)))
    return null;
  const gridCells = findGridCells(area, page);
  const textCells = gridCells?.filter(hasText) ?? [];
  const isUncertain = textCells.some(
    (cell) => hasInnerLayout(cell) || mayHaveWiderSpan(cell, textCells),
  );
  const cells = gridCells && !isUncertain ? splitUnruledRows(gridCells) : null;
  return (
    cells?.map((cell) => ({
      ...cell,
      lines: describeCellLines(cell),
      isHeader: cell.lines.every(isBoldLine),
    })) ?? null
  );
}
