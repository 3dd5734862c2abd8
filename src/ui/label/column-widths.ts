import clamp from 'lodash/clamp';
import sum from 'lodash/sum';

import type { TableCell } from '@/models/label/dosing';

// In characters.
const MAX_LINE_LENGTH = 22;
/** A value such as "2.5 mg" stays on one line. */
const MAX_VALUE_LENGTH = 7;
/** Longer text gets a wider column, so that a cell is not much taller than wide. */
const LINE_LENGTH_FACTOR = 1.3;

interface TableSpace {
  availableWidth: number;
  characterWidth: number;
  /** A cell's padding and border. */
  cellInset: number;
}

/** In average characters. */
function estimateWidth(text: string): number {
  return text.length + (text.match(/[A-Zmw]/g)?.length ?? 0) / 2;
}

function getLineLength(text: string): number {
  if (text.length <= MAX_VALUE_LENGTH) return estimateWidth(text);
  const longestWordLength = Math.max(...text.split(/[\s-]/).map(estimateWidth));
  return clamp(
    LINE_LENGTH_FACTOR * Math.sqrt(text.length),
    Math.min(longestWordLength, MAX_LINE_LENGTH),
    MAX_LINE_LENGTH,
  );
}

/** Widths in which words stay whole. They fill `availableWidth`, and exceed it only when they must. */
export function computeColumnWidths(
  rows: TableCell[][],
  { availableWidth, characterWidth, cellInset }: TableSpace,
): number[] {
  const minWidths: number[] = [];
  for (const row of rows) {
    const widths = row.flatMap(({ text, columnSpan }) =>
      Array<number>(columnSpan).fill(
        ((getLineLength(text) + 1) * characterWidth + cellInset) / columnSpan,
      ),
    );
    widths.forEach((width, index) => (minWidths[index] = Math.max(width, minWidths[index] ?? 0)));
  }
  const scale = Math.max(1, availableWidth / sum(minWidths));
  return minWidths.map((width) => Math.floor(Math.min(width * scale, availableWidth)));
}

export function computeCellWidths(row: TableCell[], columnWidths: number[]): number[] {
  const remainingWidths = [...columnWidths];
  return row.map(({ columnSpan }) => sum(remainingWidths.splice(0, columnSpan)));
}
