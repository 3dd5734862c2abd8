import { describeError } from '@/models/error-description';

import type { Snapshot } from './source';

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
