import { z } from 'zod';

import { formatDate, parseCalendarDate, type CalendarDate } from '@/models/calendar-date';
import { DATA_SOURCES } from '@/models/data-source';
import { diagnosticSchema } from '@/models/molecular/molecular-profile';
import {
  applicationNumberSchema,
  normaliseApplicationNumber,
} from '@/models/us/application-number';

import { downloadText } from './download-text';
import { readHtmlTable } from './html-table';
import { readRows } from './read-rows';
import type { Snapshot } from './snapshot';
import type { Source } from './source';
import { US_DATE_FORMATS } from './us/us-date-formats';

const SOURCE_TITLE = DATA_SOURCES['companion-diagnostics'].title;
const LIST_URL =
  'https://www.fda.gov/medical-devices/in-vitro-diagnostics/list-fda-authorized-companion-diagnostic-devices-in-vitro-and-imaging-tools';

/** The beginning of each column's header, in the order that `readDiagnosticRows` expects. */
const MAIN_HEADERS = [
  'Diagnostic Name',
  'Indication',
  'Drug Trade Name',
  'Biomarker(s)',
  'Biomarker(s) (Details)',
  'PMA',
];

/** The second table lists the tests that are labelled for a group of medicines. */
const GROUP_HEADERS = ['Diagnostic Name', 'Indication', 'PMA', 'Device Indication'];
const GROUP_REFERENCE = /,? see table below/i;

/** Some rows lack the closing parenthesis. */
const NAME_AND_MANUFACTURER = /^(.+?)\s*\(([^()]+)\)?$/;
const APPLICATION_NUMBER = /(NDA|BLA)\s*(\d{5,6})(?!\d)/g;
const US_DATE = /\d{1,2}\/ ?\d{1,2}\/ ?\d{4}/g;

const companionDiagnosticRowSchema = z.object({
  /** FDA's text for the medicine or combination, with brands and ingredients. */
  drugNames: z.string(),
  applicationNumbers: z.array(applicationNumberSchema),
  diagnostic: diagnosticSchema,
});
export type CompanionDiagnosticRow = z.infer<typeof companionDiagnosticRowSchema>;

export const companionDiagnosticsSource: Source<CompanionDiagnosticRow> = {
  id: 'companion-diagnostics',
  rowSchema: companionDiagnosticRowSchema,
  isCumulative: true,
  retention: {
    describeRow: ({ diagnostic, applicationNumbers }) =>
      `${diagnostic.name} for ${applicationNumbers.join(', ')}`,
    listKeys: ({ diagnostic: { name, biomarker, indication, submission }, applicationNumbers }) => [
      [applicationNumbers, name, biomarker, indication].join('|'),
      [applicationNumbers, name].join('|'),
      submission,
      [applicationNumbers, biomarker].join('|'),
    ],
    keepsDelistedRows: false,
  },
  async fetchSnapshot(context) {
    return readDiagnosticsPage(await downloadText(context, LIST_URL), context.today);
  },
};

export function readDiagnosticsPage(
  html: string,
  today: CalendarDate,
): Snapshot<CompanionDiagnosticRow> {
  const table = readHtmlTable(html, MAIN_HEADERS, SOURCE_TITLE);
  const cellRows = table.rows.map((cells) => cells.map((cell) => cell.text));
  const hasGroupTable = cellRows.flat().some((cell) => GROUP_REFERENCE.test(cell));
  const groupRows = hasGroupTable ? readGroupTable(html) : [];
  return readDiagnosticRows([...cellRows, ...groupRows], table.pageDate ?? today);
}

function readGroupTable(html: string): string[][] {
  return readHtmlTable(html, GROUP_HEADERS, SOURCE_TITLE).rows.map((cells) =>
    convertGroupRow(cells.map((cell) => cell.text)),
  );
}

/** Returns `cells` in the main table's layout. One cell names both the biomarker and the medicines. */
export function convertGroupRow(cells: string[]): string[] {
  const [device = '', indication = '', submission = '', groupText = ''] = cells;
  return [device, indication, groupText, 'Group labelling', groupText, submission];
}

export function readDiagnosticRows(
  cellRows: string[][],
  dataDate: CalendarDate,
): Snapshot<CompanionDiagnosticRow> {
  return {
    dataDate,
    ...readRows(cellRows, parseRow, (cells, index) => `Row ${index + 1} (${cells[0]})`),
  };
}

function parseRow(cells: string[]): CompanionDiagnosticRow | null {
  const [device, indication, drugNames, biomarker, details, submission] = cells;
  if (!device || !indication || !drugNames || !biomarker || !details || !submission) {
    throw new Error('a cell is empty');
  }
  const applicationNumbers = parseApplicationNumbers(drugNames);
  // The main table's pointer to the group table names no application.
  if (applicationNumbers.length === 0) return null;

  const [, name, manufacturer] = NAME_AND_MANUFACTURER.exec(device) ?? [];
  if (!name || !manufacturer) throw new Error('no manufacturer in parentheses after the name');
  return {
    drugNames,
    applicationNumbers,
    diagnostic: {
      name,
      manufacturer,
      indication,
      biomarker,
      details,
      submission: formatUsDates(submission.replace(GROUP_REFERENCE, '')),
    },
  };
}

function parseApplicationNumbers(text: string): string[] {
  return Array.from(text.matchAll(APPLICATION_NUMBER), ([, type, digits]) =>
    normaliseApplicationNumber(`${type}${digits}`),
  );
}

/** A European reader would take `07/01/2019` for 7 January. */
function formatUsDates(text: string): string {
  return text.replace(US_DATE, (usDate) => {
    const date = parseCalendarDate(usDate.replaceAll(' ', ''), US_DATE_FORMATS);
    return date ? formatDate(date) : usDate;
  });
}
