import { buildWorkbook } from './workbook';

// Invented content in the providers' file formats.

export const EMA_ROW = {
  Category: 'Human',
  'Name of medicine': 'Velmora',
  'EMA product number': 'EMEA/H/C/009001',
  'Medicine status': 'Authorised',
  'Opinion status': null,
  'International non-proprietary name (INN) / common name': 'velmoranib',
  'Active substance': 'velmoranib mesilate',
  'ATC code (human)': 'L01EX99',
  'Therapeutic indication': 'Treatment of melanoma.',
  'Advanced therapy': 'No',
  Biosimilar: 'No',
  'Conditional approval': 'No',
  'Exceptional circumstances': 'No',
  Generic: 'No',
  'Orphan medicine': 'Yes',
  'PRIME: priority medicine': 'No',
  'Marketing authorisation developer / applicant / holder': 'Northfield Pharma\u00a0',
  'European Commission decision date': '19/06/2026',
  'Opinion adopted date': '25/01/2024',
  'Withdrawal of application date': null,
  'Marketing authorisation date': '04/03/2024',
  'Refusal of marketing authorisation date': null,
  'Withdrawal / expiry / revocation / lapse of marketing authorisation date': null,
  'Suspension of marketing authorisation date': null,
  'First published date': '26/01/2024',
  'Last updated date': '02/07/2026',
  'Medicine URL': 'https://www.ema.europa.eu/en/medicines/human/EPAR/velmora',
};

export function buildEmaWorkbook(
  rows: object[],
  titleRow = ['Content type:', 'Medicine', 'Generated on:', '06/07/2026 - 06:00'],
) {
  return buildWorkbook([titleRow, [], Object.keys(rows[0]), ...rows.map(Object.values)]);
}

export function buildEmaReport(rows: object[], date = '2026-07-06') {
  const meta = { total_records: rows.length, timestamp: `${date}T06:00:00Z` };
  return Buffer.from(JSON.stringify({ meta, data: rows }));
}

export function buildHtmlTable(...rows: string[][]) {
  return `<table>${rows.map((cells) => `<tr><td>${cells.join('</td><td>')}</td></tr>`).join('')}</table>`;
}

export function buildNovelPage(date: string, name = 'Veltrana', use = 'To treat gout') {
  return buildHtmlTable(
    [
      'No.',
      'Drug Name',
      'Active Ingredient',
      'Approval Date',
      'FDA-approved use on approval date*',
    ],
    ['1.', name, 'veltranib', date, use],
  );
}

export const COMPILATION_HEADERS = [
  'Proprietary  Name',
  'Active Ingredient/Moiety',
  'Applicant',
  'NDA/BLA',
  ...[1, 2, 3].map((index) => ` Application Number(${index})`),
  'FDA Approval Date',
];

const PURPLE_BOOK_CELLS = {
  'N/R/U': '',
  Applicant: 'Aldane Biologics',
  'BLA Number': '900002',
  'Proprietary Name': 'Quorzel',
  'Proper Name': 'quorzelimab',
  'License Type': '351(a)',
  'Marketing Status': 'Rx',
  Licensure: 'Licensed',
  'Approval Date': '17-Jun-15',
  'Submission Type': 'Original',
};
export type PurpleBookCells = Partial<typeof PURPLE_BOOK_CELLS>;

export function buildPurpleBookCsv(...rows: PurpleBookCells[]) {
  const header = Object.keys(PURPLE_BOOK_CELLS).join();
  const formatRow = (cells: PurpleBookCells) =>
    Object.values({ ...PURPLE_BOOK_CELLS, ...cells }).join();
  const changedRow = formatRow({ 'N/R/U': 'U', 'BLA Number': '900099' });
  return ['Monthly report', header, changedRow, ',,', header, ...rows.map(formatRow), ',,'].join(
    '\r\n',
  );
}
