/** A range of characters. `endIndex` is exclusive. */
export interface Span {
  startIndex: number;
  endIndex: number;
}
