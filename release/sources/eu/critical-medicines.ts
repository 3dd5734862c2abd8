import upperFirst from 'lodash/upperFirst';

import { parseCalendarDate, type CalendarDate } from '@/models/calendar-date';
import {
  CRITICAL_LIST_URL,
  criticalSubstanceSchema,
  type CriticalSubstance,
} from '@/models/critical-entry';
import { DATA_SOURCES } from '@/models/data-source';
import { formatIngredient } from '@/models/us/readable-case';

import { readRows, requireColumns, requireRows } from '../read-rows';
import type { Snapshot } from '../snapshot';
import type { Source } from '../source';
import { parseDateCell, readWorkbookText } from '../workbook';

const TITLE = DATA_SOURCES['critical-medicines'].title;

const CODE_HEADER = 'ATC level 5';
// A header cell may go on with an explanation.
const HEADER_PREFIXES = [
  CODE_HEADER,
  'ATC description',
  'Route of administration',
  'Date of inclusion',
];

const TITLE_DATE = /\d{1,2} [A-Z][a-z]+ \d{4}|\d{2}\/\d{2}\/\d{4}|\d{4}-\d{2}-\d{2}/;
const TITLE_DATE_FORMATS = ['D MMMM YYYY', 'DD MMMM YYYY', 'DD/MM/YYYY', 'YYYY-MM-DD'];

/** EMA prints a name in capitals, and its remark in brackets in lower case. */
const UPPER_CASE_NAME = /^[^a-z]*(?=\(|$)/;

type ListRow = Record<keyof CriticalSubstance, string>;

export const criticalMedicinesSource: Source<CriticalSubstance> = {
  id: 'critical-medicines',
  rowSchema: criticalSubstanceSchema,
  isCumulative: true,
  readerVersion: 2,
  retention: {
    describeRow,
    listKeys: ({ atcCode, substance, route }) => [`${atcCode}|${route}`, atcCode, substance],
    keepsDelistedRows: false,
  },
  fetchSnapshot: async (context) =>
    readCriticalMedicines(await context.downloadBytes(CRITICAL_LIST_URL), context.today),
};

export async function readCriticalMedicines(
  bytes: Uint8Array,
  today: CalendarDate,
): Promise<Snapshot<CriticalSubstance>> {
  const sheet = await readWorkbookText(bytes, TITLE);
  const headerIndex = sheet.findIndex((cells) => cells.map(normaliseHeader).includes(CODE_HEADER));
  const headers = (sheet[headerIndex] ?? []).map(normaliseHeader);
  requireColumns(headers, HEADER_PREFIXES, TITLE);
  const bodyRows = sheet
    .slice(headerIndex + 1)
    .map((cells) => HEADER_PREFIXES.map((header) => cells[headers.indexOf(header)] ?? ''));

  const result = readRows(attachGroupHeadings(bodyRows), parseSubstance, describeRow);
  requireRows(result, TITLE);
  return { dataDate: findTitleDate(sheet.slice(0, headerIndex)) ?? today, ...result };
}

function describeRow({ atcCode, substance }: Pick<ListRow, 'atcCode' | 'substance'>): string {
  return `${atcCode} ${substance}`;
}

function normaliseHeader(cell: string): string {
  return HEADER_PREFIXES.find((prefix) => cell.startsWith(prefix)) ?? cell;
}

/** A heading fills only the description column, and a footer only the code column. */
function attachGroupHeadings(bodyRows: string[][]): ListRow[] {
  const listRows: ListRow[] = [];
  let groupHeading = '';
  for (const [atcCode = '', substance = '', route = '', inclusionDate = ''] of bodyRows) {
    const isEntry = Boolean((atcCode && substance) || route || inclusionDate);
    if (isEntry) listRows.push({ atcCode, substance, route, groupHeading, inclusionDate });
    else if (substance) groupHeading = substance;
  }
  return listRows;
}

function parseSubstance(row: ListRow): CriticalSubstance {
  return criticalSubstanceSchema.parse({
    ...row,
    substance: row.substance.replace(UPPER_CASE_NAME, (name) => upperFirst(formatIngredient(name))),
    route: row.route || null,
    groupHeading: row.groupHeading || null,
    inclusionDate: parseDateCell(row.inclusionDate),
  });
}

function findTitleDate(titleRows: string[][]): CalendarDate | null {
  const dateText = TITLE_DATE.exec(titleRows.flat().join(' '))?.[0];
  return dateText ? parseCalendarDate(dateText, TITLE_DATE_FORMATS) : null;
}
