import { parse } from 'csv-parse/sync';
import moment from 'moment';
import { z } from 'zod';

import { getUtcDate, type CalendarDate } from '@/models/calendar-date';
import { collapseWhitespace } from '@/models/text-folding';
import { getApplicationDigits, normaliseApplicationNumber } from '@/models/us/application-number';
import { purpleBookRowSchema, type PurpleBookRow } from '@/models/us/source-rows';

import { mapRowsToColumns, readRows } from '../read-rows';
import type { Snapshot } from '../snapshot';
import type { Source } from '../source';
import { downloadIfPublished } from './fda-download';
import { parsePurpleBookDate, removePlaceholderDates } from './purple-book-dates';

const TITLE = 'The Purple Book';
const DIRECTORY_URL = 'https://www.accessdata.fda.gov/drugsatfda_docs/PurpleBook';
const MONTHS_SEARCHED = 4;
const HEADER_LINE = /^N\/R\/U,/gm;

const requiredCellsSchema = z.object({
  Applicant: z.string(),
  'BLA Number': z.string(),
  'Proprietary Name': z.string(),
  'Proper Name': z.string(),
  'License Type': z.string().startsWith('351('),
  'Marketing Status': z.string().regex(/^(?:Rx|OTC|Disc)/),
  Licensure: z.enum(['Licensed', 'Voluntarily Revoked', 'Revoked']),
  'Approval Date': z.string(),
  'Submission Type': z.enum(['Original', 'Supplement', '']),
});
const cellsSchema = requiredCellsSchema.extend({
  'Ref. Product Proprietary Name': z.string().default(''),
});
type Cells = z.infer<typeof cellsSchema>;

export const purpleBookSource: Source<PurpleBookRow> = {
  id: 'purple-book',
  rowSchema: purpleBookRowSchema,
  readerVersion: 3,
  isCumulative: true,
  retention: {
    describeRow: ({ name, ingredient, applicationNumber }) =>
      `${name ?? ingredient} (${applicationNumber})`,
    listKeys: ({ applicationNumber, name, isOriginal, approvalDate }) => [
      [applicationNumber, name, isOriginal, approvalDate].join('|'),
      [applicationNumber, isOriginal, approvalDate].join('|'),
      [applicationNumber, name, isOriginal].join('|'),
    ],
    listIdentifiers: ({ applicationNumber }) => {
      const digits = getApplicationDigits(applicationNumber);
      return [`BLA ${digits}`, `BLA ${Number(digits)}`];
    },
    fillGaps: (row, { approvalDate }) => ({
      ...row,
      approvalDate: row.approvalDate ?? approvalDate,
    }),
    keepsDelistedRows: true,
  },
  usuallyFilledFields: ['company'],
  listPastDates: (row) => [row.approvalDate],
  async fetchSnapshot(context) {
    const storedDate = context.snapshots.getSnapshot(purpleBookSource)?.dataDate ?? '';
    const editions = listEditions(context.today).filter(
      ({ dataDate }) => dataDate >= storedDate || storedDate > context.today,
    );
    for (const { url, dataDate } of editions) {
      const csv = await downloadIfPublished(context, url);
      if (csv !== null) return readPurpleBook(csv, dataDate);
    }
    throw new Error(`${TITLE} has no recent monthly file: ${editions.length} URLs answered 404`);
  },
};

/** Newest first. FDA writes the month in the file name in either case. */
function listEditions(today: CalendarDate): { url: string; dataDate: CalendarDate }[] {
  return Array.from({ length: MONTHS_SEARCHED }, (_, monthCount) =>
    moment.utc(today).subtract(monthCount, 'months').endOf('month'),
  ).flatMap((monthEnd) => {
    const monthName = monthEnd.format('MMMM');
    return [monthName, monthName.toLowerCase()].map((spelling) => ({
      url: `${DIRECTORY_URL}/${monthEnd.year()}/purplebook-search-${spelling}-data-download.csv`,
      dataDate: getUtcDate(moment.min(monthEnd, moment.utc(today)).toDate()),
    }));
  });
}

export function readPurpleBook(csv: string, dataDate: CalendarDate): Snapshot<PurpleBookRow> {
  return readPurpleBookRows(readFullList(csv), dataDate);
}

/** The file holds the month's changes, and then the full list under a second header. */
export function readFullList(
  csv: string,
  expectedColumns = Object.keys(requiredCellsSchema.shape),
): Record<string, string>[] {
  const [, secondHeader] = csv.matchAll(HEADER_LINE);
  if (!secondHeader) {
    throw new Error(`${TITLE} is an error page or has an unknown layout: no second "N/R/U" header`);
  }
  // Editions before 2026 name the column "BLA Type".
  const fullList = csv.slice(secondHeader.index).replace('BLA Type', 'License Type');
  const tableRows = parse(fullList, { relax_column_count: true }).map((cells) =>
    cells.map(collapseWhitespace),
  );
  return mapRowsToColumns(tableRows, expectedColumns, TITLE);
}

export function readPurpleBookRows(
  cellRows: Record<string, string>[],
  dataDate: CalendarDate,
): Snapshot<PurpleBookRow> {
  const result = readRows(
    cellRows,
    (cells) => parseRow(cellsSchema.parse(cells), dataDate),
    (cells) => `BLA ${cells['BLA Number']}`,
  );
  return { ...result, dataDate, rows: removePlaceholderDates(result.rows) };
}

function parseRow(cells: Cells, dataDate: CalendarDate): PurpleBookRow {
  const applicationNumber = normaliseApplicationNumber(`BLA${cells['BLA Number']}`);
  const isOriginal = cells['Submission Type'] !== 'Supplement';
  const isBiosimilar = cells['License Type'].startsWith('351(k)');
  return purpleBookRowSchema.parse({
    applicationNumber,
    name: parseBrandName(cells['Proprietary Name']),
    ingredient: cells['Proper Name'],
    company: cells.Applicant,
    approvalDate: parsePurpleBookDate(
      cells['Approval Date'],
      { applicationNumber, isOriginal },
      dataDate,
    ),
    isOriginal,
    isBiosimilar,
    ...(isBiosimilar && {
      referenceProduct: parseBrandName(cells['Ref. Product Proprietary Name']) ?? undefined,
      isInterchangeable: cells['License Type'].includes('Interchangeable'),
    }),
    status: getStatus(cells),
  });
}

function parseBrandName(text: string): string | null {
  return text === '' || text === 'N/A' ? null : text;
}

function getStatus(cells: Cells): PurpleBookRow['status'] {
  if (cells.Licensure !== 'Licensed') return 'revoked';
  return cells['Marketing Status'].startsWith('Disc') ? 'discontinued' : 'approved';
}
