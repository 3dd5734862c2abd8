const MEGABYTE = 1_000_000;

export const MAX_DOWNLOAD_BYTE_COUNT = 100 * MEGABYTE;
export const MAX_UNZIPPED_BYTE_COUNT = 400 * MEGABYTE;
export const MAX_UNZIPPED_WORKBOOK_BYTE_COUNT = 50 * MEGABYTE;
export const MAX_SHEET_COLUMN_COUNT = 256;
/** Rows times columns, up to the last filled row and column of a sheet. */
export const MAX_SHEET_CELL_COUNT = 2_000_000;
export const MAX_FILING_BYTE_COUNT = 25 * MEGABYTE;
export const MAX_PDF_BYTE_COUNT = 30 * MEGABYTE;
export const MAX_PDF_PAGE_COUNT = 2_000;

export function describeExceededLimit(subject: string, maxByteCount: number): string {
  return `${subject} is larger than the limit of ${maxByteCount / MEGABYTE} MB`;
}

export function checkByteCount(byteCount: number, maxByteCount: number, subject: string): void {
  if (byteCount > maxByteCount) throw new RangeError(describeExceededLimit(subject, maxByteCount));
}
