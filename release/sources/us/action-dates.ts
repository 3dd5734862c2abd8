import { readFile } from 'node:fs/promises';

import attempt from 'lodash/attempt';
import differenceBy from 'lodash/differenceBy';
import isError from 'lodash/isError';
import max from 'lodash/max';
import uniq from 'lodash/uniq';
import { z } from 'zod';

import type { CalendarDate } from '@/models/calendar-date';
import { collapseWhitespace, foldText } from '@/models/text-folding';
import { actionDateSchema, type ActionDate } from '@/models/us/action-date';

import { isFutureDate } from '../future-date';
import { readRows } from '../read-rows';
import type { Snapshot } from '../snapshot';
import type { Source } from '../source';
import { readTypedTable } from './typed-table';
import { parseTypedDate } from './typed-date';

const COLUMNS = [
  'Product',
  'Other names',
  'Company',
  'Use',
  'Kind',
  'Action date',
  'Source link',
  'As of',
  'Outcome',
] as const;
type Column = (typeof COLUMNS)[number];

const KINDS = new Map<string, ActionDate['kind']>([
  ['first approval', 'firstApproval'],
  ['new use', 'newUse'],
]);

const OUTCOMES = new Map<string, ActionDate['outcome']>([
  ['complete response', 'completeResponse'],
  ['withdrawn', 'withdrawn'],
  ['approved', 'approved'],
]);

export const actionDatesSource: Source<ActionDate> = {
  id: 'action-dates',
  rowSchema: actionDateSchema,
  isCumulative: false,
  async fetchSnapshot({ actionDatesFile, today, snapshots }) {
    const storedRows = snapshots.getRows(actionDatesSource);
    return readActionDates(await readFile(actionDatesFile), today, storedRows);
  },
};

/** A deleted line is the publisher's decision, but a rejected one keeps its row in `storedRows`. */
export function readActionDates(
  csv: Buffer,
  today: CalendarDate,
  storedRows: ActionDate[] = [],
): Snapshot<ActionDate> {
  const lines = readTypedTable(csv, COLUMNS, 'The table of action dates');
  const result = readRows(
    lines,
    ({ cells }) => parseRow(cells, today),
    ({ lineNumber, cells }) => `Line ${lineNumber} (${cells.Product})`,
  );
  if (result.rows.length === 0 && result.rejections.length > 0) {
    throw new Error(`The table of action dates has no valid row. ${result.rejections[0]}`);
  }
  const absentRows = differenceBy(storedRows, result.rows, ({ product, use }) =>
    foldText(`${product} ${use}`),
  );
  const keptRows = uniq(
    lines
      .filter(({ cells }) => isError(attempt(parseRow, cells, today)))
      .flatMap(({ cells }) => findLastGoodRow(cells, absentRows) ?? []),
  );
  const rows = [...result.rows, ...keptRows];
  return {
    ...result,
    rows,
    dataDate: max(rows.map((row) => row.asOfDate)) ?? today,
    notes: keptRows.map(({ product }) => `rejected, last good row kept: ${product}`),
  };
}

function findLastGoodRow(
  cells: Record<Column, string>,
  rows: ActionDate[],
): ActionDate | undefined {
  const productRows = rows.filter(({ product }) => foldText(product) === foldText(cells.Product));
  return (
    productRows.find(({ use }) => use === cells.Use) ??
    productRows[0] ??
    rows.find(({ use, sourceUrl }) => use === cells.Use && sourceUrl === cells['Source link'])
  );
}

function parseRow(cells: Record<Column, string>, today: CalendarDate): ActionDate {
  const asOfDate = parseTypedDate(cells['As of'], 'As of');
  if (isFutureDate(asOfDate, today)) throw new Error(`As of "${cells['As of']}" is in the future`);
  return {
    product: requireName(cells, 'Product'),
    otherNames: cells['Other names'].split(/[;,]/).map(collapseWhitespace).filter(Boolean),
    company: requireName(cells, 'Company'),
    use: cells.Use,
    kind: parseChoice(cells, 'Kind', KINDS),
    date: parseTypedDate(cells['Action date'], 'Action date'),
    sourceUrl: z
      .httpUrl(`Source link "${cells['Source link']}" is not an http or https URL`)
      .parse(cells['Source link']),
    asOfDate,
    outcome: cells.Outcome === '' ? null : parseChoice(cells, 'Outcome', OUTCOMES),
  };
}

function requireName(cells: Record<Column, string>, column: Column): string {
  if (foldText(cells[column]) === '') throw new Error(`${column} "${cells[column]}" holds no name`);
  return cells[column];
}

function parseChoice<Value>(
  cells: Record<Column, string>,
  column: Column,
  choices: Map<string, Value>,
): Value {
  const value = choices.get(foldText(cells[column]));
  if (value === undefined) {
    throw new Error(
      `${column} "${cells[column]}" is not one of: ${[...choices.keys()].join(', ')}`,
    );
  }
  return value;
}
