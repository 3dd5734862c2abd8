import zipObject from 'lodash/zipObject';

import { describeError } from '@/models/error-description';

import type { Snapshot } from './snapshot';

/** `parseRow` returns null for a row that is out of scope, and throws for a malformed one. */
export function readRows<Input, Row>(
  inputs: Input[],
  parseRow: (input: Input) => Row | null,
  describeInput: (input: Input, index: number) => string,
): Omit<Snapshot<Row>, 'dataDate'> {
  const rows: Row[] = [];
  const rejections: string[] = [];
  inputs.forEach((input, index) => {
    try {
      const row = parseRow(input);
      if (row !== null) rows.push(row);
    } catch (error) {
      rejections.push(`${describeInput(input, index)}: ${describeError(error)}`);
    }
  });
  return { rows, readCount: inputs.length, rejections };
}

export function requireRows(
  { rows, rejections }: Omit<Snapshot<unknown>, 'dataDate'>,
  sourceTitle: string,
): void {
  if (rows.length === 0) {
    throw new Error(`${sourceTitle} has no usable row: ${rejections[0] ?? 'it is empty'}`);
  }
}

/** The non-empty rows below the first of `tableRows`, each keyed by the column names in that row. */
export function mapRowsToColumns(
  tableRows: string[][],
  expectedColumns: readonly string[],
  sourceTitle: string,
): Record<string, string>[] {
  const [columns = [], ...cellRows] = tableRows.filter((cells) => cells.some(Boolean));
  requireColumns(columns, expectedColumns, sourceTitle);
  return cellRows.map((cells) => zipObject(columns, cells));
}

export function requireColumns(
  actualColumns: readonly string[],
  expectedColumns: readonly string[],
  sourceTitle: string,
): void {
  const missingColumns = expectedColumns.filter((column) => !actualColumns.includes(column));
  if (missingColumns.length > 0) {
    throw new Error(
      `${sourceTitle} has an unknown layout: no column "${missingColumns.join('", "')}"`,
    );
  }
}
