import { readFile } from 'node:fs/promises';

import max from 'lodash/max';
import { z } from 'zod';

import { addDays, type CalendarDate } from '@/models/calendar-date';
import { collapseWhitespace, foldText } from '@/models/text-folding';
import { actionDateSchema, type ActionDate } from '@/models/us/action-date';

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
  async fetchSnapshot({ actionDatesFile, today }) {
    return readActionDates(await readFile(actionDatesFile), today);
  },
};

export function readActionDates(csv: Buffer, today: CalendarDate): Snapshot<ActionDate> {
  const result = readRows(
    readTypedTable(csv, COLUMNS, 'The table of action dates'),
    ({ cells }) => parseRow(cells, today),
    ({ lineNumber, cells }) => `Line ${lineNumber} (${cells.Product})`,
  );
  if (result.rows.length === 0 && result.rejections.length > 0) {
    throw new Error(`The table of action dates has no valid row. ${result.rejections[0]}`);
  }
  return { ...result, dataDate: max(result.rows.map((row) => row.asOfDate)) ?? today };
}

function parseRow(cells: Record<Column, string>, today: CalendarDate): ActionDate {
  const asOfDate = parseTypedDate(cells['As of'], 'As of');
  // The publisher's day can be one ahead of the builder's.
  if (asOfDate > addDays(today, 1)) throw new Error(`As of "${cells['As of']}" is in the future`);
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
