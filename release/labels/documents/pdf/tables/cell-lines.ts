import { getCenterX } from '../page/boxes';
import type { WordLine } from '../page/words';
import { describeLines } from '../pdf-lines';
import type { TextLine } from '../text-line';
import type { GridCell } from './grid';

export type CellLine = WordLine & TextLine;

const CENTER_TOLERANCE_POINTS = 3;
const CELL_PADDING_POINTS = 5;

/** The lines of `cell`, with its sides as their margins. */
export function describeCellLines(cell: GridCell): CellLine[] {
  const isCentered = cell.lines.every(
    (line) => Math.abs(getCenterX(line) - getCenterX(cell)) < CENTER_TOLERANCE_POINTS,
  );
  // A centred line also has the room on its left.
  const lines = cell.lines.map((line) =>
    isCentered
      ? { ...line, right: line.right - (line.left - cell.left - CELL_PADDING_POINTS) }
      : line,
  );
  return describeLines(lines, cell);
}

/** Signs come from a font without a bold face. */
export function isBoldLine({ words }: WordLine): boolean {
  return (
    words.some((word) => word.isBold) &&
    words.every((word) => word.isBold || !/\w\w/.test(word.text))
  );
}
