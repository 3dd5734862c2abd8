import max from 'lodash/max';
import range from 'lodash/range';

import type { TableCell } from '@/models/label/dosing';

/** A cell at its top left position in a table's grid. */
export interface PlacedCell {
  text: string;
  isHeader: boolean;
  isUnruled?: boolean;
  rowIndex: number;
  columnIndex: number;
  rowSpan: number;
  columnSpan: number;
}

const EMPTY_CELL: TableCell = { text: '', columnSpan: 1, isHeader: false };

/**
 * The `rows` of a table block. A position that no cell covers becomes an empty cell, and a row in
 * which no text starts is dropped. Null when `cells` overlap or hold no text.
 */
export function buildTableRows(cells: PlacedCell[]): TableCell[][] | null {
  const rowCount = max(cells.map((cell) => cell.rowIndex + cell.rowSpan)) ?? 0;
  const columnCount = max(cells.map((cell) => cell.columnIndex + cell.columnSpan)) ?? 0;
  const grid = range(rowCount).map(() => Array<PlacedCell | null>(columnCount).fill(null));
  for (const cell of cells) {
    if (cell.rowSpan < 1 || cell.columnSpan < 1) return null;
    const endColumnIndex = cell.columnIndex + cell.columnSpan;
    for (const row of grid.slice(cell.rowIndex, cell.rowIndex + cell.rowSpan)) {
      if (row.slice(cell.columnIndex, endColumnIndex).some(Boolean)) return null;
      row.fill(cell, cell.columnIndex, endColumnIndex);
    }
  }
  const rows = grid
    .map((row, rowIndex) =>
      row.flatMap((cell, columnIndex): TableCell[] => {
        if (!cell) return [EMPTY_CELL];
        if (cell.columnIndex !== columnIndex) return [];
        const { text, columnSpan, isHeader, isUnruled } = cell;
        const continuation =
          cell.rowIndex < rowIndex ? { continuesRowSpan: true } : isUnruled && { isUnruled };
        return [{ text, columnSpan, isHeader, ...continuation }];
      }),
    )
    .filter((row) => row.some((cell) => cell.text !== '' && !cell.continuesRowSpan));
  return rows.length > 0 ? rows : null;
}
