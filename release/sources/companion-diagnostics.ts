import { z } from 'zod';

import { formatDate, parseCalendarDate, type CalendarDate } from '@/models/calendar-date';
import { DATA_SOURCES } from '@/models/data-source';
import { diagnosticSchema } from '@/models/molecular/molecular-profile';

import { readHtmlTable } from './html-table';
import { readRows } from './read-rows';
import type { Snapshot, Source } from './source';

const LIST_URL =
  'https://www.fda.gov/medical-devices/in-vitro-diagnostics/list-fda-authorized-companion-diagnostic-devices-in-vitro-and-imaging-tools';

/** The beginning of each column's header, in the order that `readDiagnosticRows` expects. */
export const DIAGNOSTIC_HEADERS = [
  'Diagnostic Name',
  'Indication',
  'Drug Trade Name',
  'Biomarker(s)',
  'Biomarker(s) (Details)',
  'PMA',
];

const NAME_AND_MANUFACTURER = /^(.+?)\s*\(([^()]+)\)$/;
const APPLICATION_NUMBER = /(NDA|BLA)\s*(\d{5,6})(?!\d)/g;
const APPLICATION_DIGIT_COUNT = 6;
const US_DATE = /\d{1,2}\/ ?\d{1,2}\/ ?\d{4}/g;

const companionDiagnosticRowSchema = z.object({
  /** FDA's text for the medicine or combination, with brands and ingredients. */
  drugNames: z.string(),
  /** Such as `NDA208065`. */
  applicationNumbers: z.array(z.string()),
  diagnostic: diagnosticSchema,
});
export type CompanionDiagnosticRow = z.infer<typeof companionDiagnosticRowSchema>;

export const companionDiagnosticsSource: Source<CompanionDiagnosticRow> = {
  id: 'companion-diagnostics',
  rowSchema: companionDiagnosticRowSchema,
  isCumulative: true,
  async fetchSnapshot({ downloadBytes, today }) {
    const html = new TextDecoder().decode(await downloadBytes(LIST_URL));
    const { title } = DATA_SOURCES['companion-diagnostics'];
    const table = readHtmlTable(html, DIAGNOSTIC_HEADERS, title);
    const cellRows = table.rows.map((cells) => cells.map((cell) => cell.text));
    return readDiagnosticRows(cellRows, table.pageDate ?? today);
  },
};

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
  // A test that is labelled for a whole class of medicines names no application.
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
      submission: formatUsDates(submission),
    },
  };
}

function parseApplicationNumbers(text: string): string[] {
  return Array.from(
    text.matchAll(APPLICATION_NUMBER),
    ([, type, digits = '']) => `${type}${digits.padStart(APPLICATION_DIGIT_COUNT, '0')}`,
  );
}

/** A European reader would take `07/01/2019` for 7 January. */
function formatUsDates(text: string): string {
  return text.replace(US_DATE, (usDate) => {
    const date = parseCalendarDate(usDate.replaceAll(' ', ''), ['MM/DD/YYYY', 'M/D/YYYY']);
    return date ? formatDate(date) : usDate;
  });
}
