import { parse } from 'csv-parse/sync';
import maxBy from 'lodash/maxBy';
import zipObject from 'lodash/zipObject';

import { collapseWhitespace, foldText } from '@/models/text-folding';

import { requireColumns } from '../read-rows';

export interface TypedRow<Column extends string> {
  lineNumber: number;
  /** The lines of a cell are joined by `\n`. */
  cells: Record<Column, string>;
  /** Values that an extra delimiter has pushed out of `cells`. */
  displacedValues: string[];
}

interface Line {
  lineNumber: number;
  delimiter: string;
  values: string[];
}

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_LINE_NUMBER = 20;
const MAX_BYTE_COUNT = 5_000_000;
const REPLACEMENT_CHARACTER = '\uFFFD';
const CONTROL_CHARACTER = /\p{Cc}/gu;
const LINE_BREAK = /[\n\r\v\u2028]/;
const EMPTY_VALUE = /^(?:n\/?a|none|null|[-–—])$/i;

/** Reads a CSV file that a person keeps: any usual delimiter, title lines, columns in any order. */
export function readTypedTable<Column extends string>(
  csv: Buffer,
  columns: readonly Column[],
  title: string,
): TypedRow<Column>[] {
  if (csv.length > MAX_BYTE_COUNT) {
    throw new Error(`${title} has ${csv.length} bytes; the limit is ${MAX_BYTE_COUNT}`);
  }
  const header = findHeader(csv, columns, title);
  const lines = parseLines(csv, header.delimiter).filter(
    (line) => line.lineNumber > header.lineNumber && line.values.some(Boolean),
  );
  const undecodedLine = lines.find((line) => line.values.join().includes(REPLACEMENT_CHARACTER));
  if (undecodedLine) {
    throw new Error(
      `${title} is not UTF-8 on line ${undecodedLine.lineNumber}; save it as "CSV UTF-8"`,
    );
  }

  const columnIndexes = columns.map((column) => findColumnIndex(header, column));
  return lines.map(({ lineNumber, values }) => {
    const cells = columnIndexes.map((index) => (values[index] ?? '').replace(EMPTY_VALUE, ''));
    const isDisplaced = (index: number): boolean =>
      index > Math.max(...columnIndexes) &&
      (values.length > header.values.length || !header.values[index]);
    return {
      lineNumber,
      cells: zipObject(columns, cells) as Record<Column, string>,
      displacedValues: values.filter((value, index) => value && isDisplaced(index)),
    };
  });
}

/** The line, and the delimiter, that give the most of `columns`. */
function findHeader(csv: Buffer, columns: readonly string[], title: string): Line {
  const listColumns = (line: Line): string[] =>
    columns.filter((column) => findColumnIndex(line, column) >= 0);
  const candidates = DELIMITERS.flatMap((delimiter) =>
    parseLines(csv, delimiter, { to_line: MAX_HEADER_LINE_NUMBER, skip_records_with_error: true }),
  );
  const header = maxBy(candidates, (line) => listColumns(line).length);
  if (!header) throw new Error(`${title} is empty; it needs at least its header line`);
  requireColumns(listColumns(header), columns, title);
  return header;
}

function findColumnIndex(header: Line, column: string): number {
  const foldHeader = (text: string): string => foldText(text).replaceAll(' ', '');
  return header.values.map(foldHeader).indexOf(foldHeader(column));
}

function cleanValue(value: string): string {
  return value
    .normalize()
    .split(LINE_BREAK)
    .map((line) => collapseWhitespace(line.replace(CONTROL_CHARACTER, ' ')))
    .filter(Boolean)
    .join('\n');
}

function parseLines(
  csv: Buffer,
  delimiter: string,
  options: { to_line?: number; skip_records_with_error?: boolean } = {},
): Line[] {
  const lines: Line[] = [];
  parse(csv, {
    ...options,
    bom: true,
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    trim: delimiter !== '\t',
    on_record(values, { lines: lineNumber }) {
      lines.push({
        lineNumber,
        delimiter,
        values: values.map(cleanValue),
      });
      return null;
    },
  });
  return lines;
}
