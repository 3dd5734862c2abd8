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
import { addDeletedOutcomes } from './deleted-outcomes';
import { readTypedTable, type TypedRow } from './typed-table';
import { createTypedDateParser, type ParseTypedDate } from './typed-date';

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

const HIDDEN = 'hidden';
const OUTCOMES = new Map<string, ActionDate['outcome']>([
  ['complete response', 'completeResponse'],
  ['withdrawn', 'withdrawn'],
  ['approved', 'approved'],
  [HIDDEN, null],
]);

export const DEFAULT_ACTION_DATES_FILE = 'release/action-dates.csv';

const actionDateRowSchema = actionDateSchema.extend({
  /** The row is no entry, and hides what the filings say of this product and date. */
  isHidden: z.boolean().optional(),
});
export type ActionDateRow = z.infer<typeof actionDateRowSchema>;

export const actionDatesSource: Source<ActionDateRow> = {
  id: 'action-dates',
  rowSchema: actionDateRowSchema,
  isCumulative: false,
  async fetchSnapshot({ actionDatesFile, today, snapshots }) {
    const stored = snapshots.getSnapshot(actionDatesSource);
    const csv = await readFile(actionDatesFile ?? DEFAULT_ACTION_DATES_FILE);
    const snapshot = readActionDates(csv, today, stored?.rows);
    // Only a file that the publisher names can empty the table.
    return !actionDatesFile && snapshot.rows.length === 0 && stored?.rows.length
      ? { ...stored, notes: ['no --action-dates given, stored rows kept'] }
      : addDeletedOutcomes(snapshot, today, stored?.rows);
  },
};

/** A deleted line is the publisher's decision, but a rejected one keeps its row in `storedRows`. */
export function readActionDates(
  csv: Buffer,
  today: CalendarDate,
  storedRows: ActionDateRow[] = [],
): Snapshot<ActionDateRow> {
  const lines = readTypedTable(csv, COLUMNS, 'The table of action dates');
  const parseDate = createTypedDateParser(
    lines.flatMap(({ cells }) => [cells['Action date'], cells['As of']]),
    today,
  );
  const parseLine = (line: TypedRow<Column>): ActionDateRow => parseRow(line, parseDate, today);
  const result = readRows(
    lines,
    parseLine,
    ({ lineNumber, cells }) => `Line ${lineNumber} (${collapseWhitespace(cells.Product)})`,
  );
  if (result.rows.length === 0 && result.rejections.length > 0) {
    throw new Error(`The table of action dates has no valid row. ${result.rejections[0]}`);
  }
  const absentRows = differenceBy(storedRows, result.rows, ({ product, use }) =>
    foldText(`${product} ${use}`),
  );
  const keptRows = uniq(
    lines
      .filter((line) => isError(attempt(parseLine, line)))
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
  rows: ActionDateRow[],
): ActionDateRow | undefined {
  const productRows = rows.filter(({ product }) => foldText(product) === foldText(cells.Product));
  return (
    productRows.find(({ use }) => use === cells.Use) ??
    productRows[0] ??
    rows.find(({ use, sourceUrl }) => use === cells.Use && sourceUrl === cells['Source link'])
  );
}

function parseRow(
  { cells, displacedValues }: TypedRow<Column>,
  parseDate: ParseTypedDate,
  today: CalendarDate,
): ActionDateRow {
  if (displacedValues.length > 0) {
    throw new Error(
      `The row has more cells than the header, which displaces "${displacedValues[0]}"; remove the extra delimiter, or quote its cell`,
    );
  }
  const asOfDate = parseDate(cells['As of'], 'As of');
  if (isFutureDate(asOfDate, today)) throw new Error(`As of "${cells['As of']}" is in the future`);
  const date = parseDate(cells['Action date'], 'Action date');
  const [product = '', ...furtherNames] = requireName(cells, 'Product').split('\n');
  return {
    product,
    otherNames: [...furtherNames, ...cells['Other names'].split(/[;,\n]/)]
      .map(collapseWhitespace)
      .filter(Boolean),
    company: requireName(cells, 'Company').replaceAll('\n', ' / '),
    use: collapseWhitespace(cells.Use),
    kind: parseChoice(cells, 'Kind', KINDS),
    date,
    sourceUrl: z
      .httpUrl(`Source link "${cells['Source link']}" is not an http or https URL`)
      .parse(cells['Source link']),
    asOfDate,
    outcome: cells.Outcome === '' ? null : parseChoice(cells, 'Outcome', OUTCOMES),
    isHidden: foldText(cells.Outcome) === HIDDEN || undefined,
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
