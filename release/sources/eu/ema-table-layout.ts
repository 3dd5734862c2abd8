import mapValues from 'lodash/mapValues';
import snakeCase from 'lodash/snakeCase';

import { parseCalendarDate, type CalendarDate } from '@/models/calendar-date';
import { DATA_SOURCES } from '@/models/data-source';

import { requireColumns } from '../read-rows';
import { readWorkbookText } from '../workbook';
import { readEmaJsonReport, type EmaReport } from './ema-json-report';

const TITLE = DATA_SOURCES['ema-medicines'].title;

const COLUMNS = {
  category: 'Category',
  name: 'Name of medicine',
  productNumber: 'EMA product number',
  status: 'Medicine status',
  opinionOutcome: 'Opinion status',
  commonName: 'International non-proprietary name (INN) / common name',
  activeSubstance: 'Active substance',
  atcCodes: 'ATC code (human)',
  indication: 'Therapeutic indication',
  isAtmp: 'Advanced therapy',
  isBiosimilar: 'Biosimilar',
  isConditional: 'Conditional approval',
  isExceptional: 'Exceptional circumstances',
  isGeneric: 'Generic',
  isOrphan: 'Orphan medicine',
  isPrime: 'PRIME: priority medicine',
  company: 'Marketing authorisation developer / applicant / holder',
  opinionDate: 'Opinion adopted date',
  applicationWithdrawalDate: 'Withdrawal of application date',
  latestDecisionDate: 'European Commission decision date',
  authorisationDate: 'Marketing authorisation date',
  refusalDate: 'Refusal of marketing authorisation date',
  withdrawalDate: 'Withdrawal / expiry / revocation / lapse of marketing authorisation date',
  suspensionDate: 'Suspension of marketing authorisation date',
  firstPublishedDate: 'First published date',
  lastUpdatedDate: 'Last updated date',
  url: 'Medicine URL',
};
export type Column = keyof typeof COLUMNS;
export type TableRow = Record<Column, string>;

const FORMER_GENERIC_HEADER = 'Generic or hybrid';
const JSON_KEYS = mapValues(COLUMNS, (header) => snakeCase(header.replace('(INN)', '')));
const JSON_START_BYTE_COUNT = 16;

/** Reads the table from its workbook or its JSON edition. */
export async function readEmaTable(bytes: Uint8Array): Promise<EmaReport<Column>> {
  const start = new TextDecoder().decode(bytes.subarray(0, JSON_START_BYTE_COUNT));
  if (start.trim().startsWith('{')) return readEmaJsonReport(bytes, JSON_KEYS, TITLE);
  const sheet = await readWorkbookText(bytes, TITLE);
  return { rows: readTableRows(sheet), dataDate: readTableDate(sheet) };
}

function readTableRows(sheet: string[][]): TableRow[] {
  const headerIndex = sheet.findIndex((cells) => cells.includes(COLUMNS.name));
  const headers = (sheet[headerIndex] ?? []).map((header) =>
    header === FORMER_GENERIC_HEADER ? COLUMNS.isGeneric : header,
  );
  requireColumns(headers, Object.values(COLUMNS), TITLE);
  const columnIndexes = mapValues(COLUMNS, (header) => headers.indexOf(header));
  return sheet
    .slice(headerIndex + 1)
    .filter((cells) => cells.some(Boolean))
    .map((cells) => mapValues(columnIndexes, (columnIndex) => cells[columnIndex] ?? ''));
}

/** The first row holds the build time, such as `06/07/2026 - 06:00`. */
function readTableDate(sheet: string[][]): CalendarDate {
  const dateText = /\d{2}\/\d{2}\/\d{4}/.exec(sheet[0]?.join(' ') ?? '')?.[0] ?? '';
  const date = parseCalendarDate(dateText, 'DD/MM/YYYY');
  if (date === null) throw new Error(`${TITLE} has an unknown layout: no date in the first row`);
  return date;
}
