import type { XmlElement } from '@rgrove/parse-xml';
import clamp from 'lodash/clamp';

import type { PlacedCell } from '../table-rows';
import type { Line } from './line-writer';
import { listChildElements, selectElements } from './xml-elements';

const MAX_COLUMN_SPAN = 100;

/** The cells of the head and the bodies of `table`. `readLines` reads the content of one cell. */
export function placeTableCells(
  table: XmlElement,
  readLines: (cell: XmlElement) => Line[],
): PlacedCell[] {
  const cells: PlacedCell[] = [];
  // For each column, the index of the first row that no earlier cell covers.
  const freeRowIndexes: number[] = [];
  let rowIndex = 0;
  for (const group of [...selectElements(table, 'thead'), ...selectElements(table, 'tbody')]) {
    const rows = selectElements(group, 'tr');
    const groupEndIndex = rowIndex + rows.length;
    for (const row of rows) {
      let columnIndex = 0;
      for (const cell of listChildElements(row)) {
        while ((freeRowIndexes[columnIndex] ?? 0) > rowIndex) columnIndex++;
        const rowSpan = readSpan(cell.attributes.rowspan, groupEndIndex - rowIndex);
        const columnSpan = readSpan(cell.attributes.colspan, MAX_COLUMN_SPAN);
        const lines = readLines(cell);
        const isBold = lines.length > 0 && lines.every((line) => line.styles.includes('bold'));
        const text = lines.map((line) => line.text).join('\n');
        const isHeader = isBold || cell.name === 'th' || group.name === 'thead';
        cells.push({ text, isHeader, rowIndex, columnIndex, rowSpan, columnSpan });
        for (let count = 0; count < columnSpan; count++) {
          freeRowIndexes[columnIndex++] = rowIndex + rowSpan;
        }
      }
      rowIndex++;
    }
  }
  return cells;
}

/** Labels write `rowspan="0"` for a cell of one row, where HTML means all remaining rows. */
function readSpan(attribute: string | undefined, maxSpan: number): number {
  return clamp(Number.parseInt(attribute ?? '', 10) || 1, 1, maxSpan);
}
