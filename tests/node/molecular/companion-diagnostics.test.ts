import { createDiagnosticMatcher } from '@release/labels/targets/match-diagnostics';
import { readDiagnosticsPage } from '@release/sources/companion-diagnostics';

import { buildDiagnosticRow } from '../../support/molecular-builders';
import { buildUsRecord } from '../../support/us-builders';

const TODAY = '2026-12-01';
const MAIN_HEADERS = [
  'Diagnostic Name (Manufacturer)',
  'Indication - Sample Type',
  'Drug Trade Name (Generic) NDA / BLA',
  'Biomarker(s)',
  'Biomarker(s) (Details)',
  'PMA / 510(k) /<br>513(f)(2) / HDE (Approval / Clearance / Grant Date)',
];
const GROUP_HEADERS = [
  'Diagnostic Name<br>(Manufacturer)',
  'Indication(s) - Sample Type',
  'PMA (Approval Date)',
  'Device Indication for a Specific Group of Oncology Therapeutic Products',
];

function buildCells({
  device = '<em>Orvex</em> RAS Panel (Orvex, Inc.)',
  drug = 'Veltrana (veltranib)<br><a href="/drug">NDA&nbsp;900001</a>',
  submission = '<a href="/pma">P990001</a><br>(07/01/2026)',
} = {}) {
  return [device, 'Colorectal Cancer - Tissue', drug, 'KRAS', 'KRAS wild-type', submission];
}

function buildTable(...rows: string[][]) {
  return `<table>${rows.map((cells) => `<tr><td>${cells.join('</td><td>')}</td></tr>`).join('')}</table>`;
}

function readMainTable(...rows: string[][]) {
  return readDiagnosticsPage(buildTable(MAIN_HEADERS, ...rows), TODAY);
}

describe("reading FDA's list", () => {
  it('reads each column of a row', () => {
    expect(readMainTable(buildCells()).rows).toEqual([buildDiagnosticRow()]);
  });

  it('reads every application of a combination', () => {
    const drug = 'Veltrana (veltranib) NDA90001 in combination with Orvexa (orvamab) BLA 900002';
    expect(readMainTable(buildCells({ drug })).rows[0]?.applicationNumbers).toEqual([
      'NDA090001',
      'BLA900002',
    ]);
  });

  it('reports a malformed row and keeps the others', () => {
    expect(readMainTable(['Broken'], buildCells())).toMatchObject({
      rows: [buildDiagnosticRow()],
      rejections: ['Row 1 (Broken): a cell is empty'],
    });
  });

  it('reads the group table that the main table points to', () => {
    const pointer = buildCells({
      drug: 'Any kinase inhibitor',
      submission: 'Group Labeling, see table below',
    });
    const groupText = 'EGFR exon 19 deletions: Veltrana (veltranib) NDA 900001';
    const html =
      buildTable(MAIN_HEADERS, pointer) +
      buildTable(GROUP_HEADERS, ['Orvex Panel (Orvex)', 'Lung Cancer', 'P990002', groupText]);
    expect(readDiagnosticsPage(html, TODAY).rows).toMatchObject([
      {
        applicationNumbers: ['NDA900001'],
        diagnostic: { details: groupText, submission: 'P990002' },
      },
    ]);
  });

  it.each([
    ['an error page', '<h1>Page not found</h1>'],
    [
      'a table without the details column',
      buildTable(MAIN_HEADERS.filter((header) => !header.includes('Details'))),
    ],
  ])('refuses %s', (_kind, html) => {
    expect(() => readDiagnosticsPage(html, TODAY)).toThrow(
      /FDA companion diagnostics .* unknown layout/,
    );
  });
});

describe('joining rows to a record', () => {
  const record = buildUsRecord({
    name: 'Veltrana',
    ingredient: 'veltranib',
    applicationNumbers: ['NDA900001'],
  });

  it.each([
    [
      'joins the second medicine of a combination',
      'Orvexa (orvamab) with veltranib',
      'NDA900001',
      1,
    ],
    ['joins a mistyped number by its brand', 'VELTRANA (veltranib)', 'NDA900009', 1],
    ["ignores another medicine's row that cites the number", 'Orvexa (orvamab)', 'NDA900001', 0],
    ['ignores another brand of the ingredient', 'Orvexa (veltranib)', 'NDA900002', 0],
  ])('%s', (_title, drugNames, applicationNumber, expectedCount) => {
    const row = buildDiagnosticRow({ drugNames, applicationNumbers: [applicationNumber] });
    expect(createDiagnosticMatcher([row])(record)).toHaveLength(expectedCount);
  });
});
