import compact from 'lodash/compact';
import max from 'lodash/max';
import { z } from 'zod';

import { parseCalendarDate, type CalendarDate } from '@/models/calendar-date';
import { DATA_SOURCES } from '@/models/data-source';
import { collapseWhitespace } from '@/models/text-folding';
import { normaliseApplicationNumber } from '@/models/us/application-number';
import { compilationRowSchema, type CompilationRow } from '@/models/us/source-rows';

import { mapRowsToColumns, readRows, requireRows } from '../read-rows';
import type { Snapshot } from '../snapshot';
import type { Source } from '../source';
import { readWorkbookText } from '../workbook';
import { US_DATE_FORMATS } from './us-date-formats';

const WORKBOOK_URL = 'https://www.fda.gov/media/177921/download?attachment';
const TITLE = DATA_SOURCES['novel-compilation'].title;
/** "[drug marketed without a proprietary name]" */
const NO_BRAND_REMARK = /^\[.*\]$/;
/** Starts each of several uses, as "[A]" does. */
const USE_LETTER = / ?\[[A-Z]\] ?/;

const requiredCellsSchema = z.object({
  'Proprietary Name': z.string(),
  'Active Ingredient/Moiety': z.string(),
  Applicant: z.string(),
  'NDA/BLA': z.enum(['NDA', 'BLA']),
  'Application Number(1)': z.string(),
  'Application Number(2)': z.string(),
  'Application Number(3)': z.string(),
  'FDA Approval Date': z.string(),
});
const cellsSchema = requiredCellsSchema.extend({
  'Abbreviated Indication(s)': z.string().default(''),
  'Approved Use(s)': z.string().default(''),
  'Accelerated Approval': z.string().default(''),
});

export const novelCompilationSource: Source<CompilationRow> = {
  id: 'novel-compilation',
  rowSchema: compilationRowSchema,
  readerVersion: 2,
  isCumulative: true,
  retention: {
    describeRow: ({ name, applicationNumbers }) => `${name} (${applicationNumbers.join(', ')})`,
    listKeys: ({ name, applicationNumbers }) => [
      `${applicationNumbers}|${name}`,
      applicationNumbers.join(),
      name,
    ],
    listIdentifiers: ({ name }) => [name],
    keepsDelistedRows: true,
  },
  listPastDates: (row) => [row.approvalDate],
  async fetchSnapshot({ downloadBytes, today }) {
    return readNovelCompilation(
      await readWorkbookText(await downloadBytes(WORKBOOK_URL), TITLE),
      today,
    );
  },
};

/** An edition covers whole years, so its date is the end of the last completed year in it. */
export function readNovelCompilation(
  sheetRows: string[][],
  today: CalendarDate,
): Snapshot<CompilationRow> {
  const tableRows = sheetRows.map((cells) => cells.map(collapseWhitespace));
  const result = readRows(
    mapRowsToColumns(tableRows, Object.keys(requiredCellsSchema.shape), TITLE),
    (cells) => parseRow(cellsSchema.parse(cells)),
    (cells) => `${cells['Proprietary Name']}`,
  );
  requireRows(result, TITLE);
  const yearEnds = result.rows.map((row) => `${row.approvalDate.slice(0, 4)}-12-31`);
  return { ...result, dataDate: max(yearEnds.filter((yearEnd) => yearEnd <= today)) ?? today };
}

function parseRow(cells: z.infer<typeof cellsSchema>): CompilationRow {
  const ingredient = cells['Active Ingredient/Moiety'];
  const numberCells = [
    cells['Application Number(1)'],
    cells['Application Number(2)'],
    cells['Application Number(3)'],
  ];
  const approvalDate = parseCalendarDate(cells['FDA Approval Date'], [
    'YYYY-MM-DD',
    ...US_DATE_FORMATS,
  ]);
  if (!approvalDate) throw new Error(`approval date "${cells['FDA Approval Date']}" is not a date`);
  const uses = cells['Approved Use(s)'] || cells['Abbreviated Indication(s)'];
  return compilationRowSchema.parse({
    applicationNumbers: numberCells
      .filter(Boolean)
      .map((digits) => normaliseApplicationNumber(cells['NDA/BLA'] + digits)),
    name: NO_BRAND_REMARK.test(cells['Proprietary Name']) ? ingredient : cells['Proprietary Name'],
    ingredient,
    company: cells.Applicant,
    approvalDate,
    indication: compact(uses.split(USE_LETTER)).join('\n') || undefined,
    acceleratedUses: parseAcceleratedUses(cells['Accelerated Approval']),
  });
}

/** `text` is "Yes", "No", "N/A", or reads like "Yes (indication [B] only)". */
function parseAcceleratedUses(text: string): CompilationRow['acceleratedUses'] {
  if (!text.startsWith('Yes')) return undefined;
  return text === 'Yes' ? 'all' : 'some';
}
