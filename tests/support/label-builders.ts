import { degrees, PDFDocument, StandardFonts } from 'pdf-lib';

import type { DosingBlock } from '@/models/label/dosing';
import type { PresentationText, RecordLabel } from '@release/labels/record-label';
import type { EuLabelRow, LabelSections, UsLabelRow } from '@release/sources/labels/label-rows';

/** Gives an SmPC its right margin. */
const FULL_WIDTH_LINE =
  'This sentence is long enough to reach the right margin of the page, as running text in a label does.';

export function buildSections(overrides: Partial<LabelSections> = {}): LabelSections {
  return {
    form: 'Velmora 40 mg film-coated tablets',
    indicationText: 'Velmora is indicated for the treatment of adults with advanced melanoma.',
    dosing: [{ kind: 'text', text: 'The dose is 40 mg once daily.' }],
    mechanismText: null,
    ...overrides,
  };
}

export function buildEuLabelRow(overrides: Partial<EuLabelRow> = {}): EuLabelRow {
  return {
    productNumber: 'EMEA/H/C/009001',
    source: 'ema',
    sourceUrl: 'https://www.ema.europa.eu/velmora-epar-product-information_en.pdf',
    retrievedDate: '2026-08-01',
    mayHaveOtherPresentations: false,
    presentations: [buildSections()],
    ...overrides,
  };
}

export function buildUsLabelRow(overrides: Partial<UsLabelRow> = {}): UsLabelRow {
  return {
    ...buildSections({ form: 'Tablets' }),
    source: 'dailyMed',
    setId: 'set-1',
    applicationNumbers: ['NDA900001'],
    brandNames: ['VELTRANA'],
    labeler: 'Norvane, Inc.',
    isRepackaged: false,
    pharmacologicClasses: [],
    effectiveDate: '2026-01-15',
    retrievedDate: '2026-08-01',
    ...overrides,
  };
}

export function buildPresentation(overrides: Partial<PresentationText> = {}): PresentationText {
  const { retrievedDate, sourceUrl } = buildEuLabelRow();
  return {
    ...buildSections(),
    pharmacologicClasses: [],
    retrievedDate,
    sourceUrl,
    provenance: { source: 'ema', date: null },
    ...overrides,
  };
}

export function buildRecordLabel(overrides: Partial<RecordLabel> = {}): RecordLabel {
  return {
    region: 'EU',
    origin: 'label',
    mayHaveOtherPresentations: false,
    presentations: [buildPresentation()],
    ...overrides,
  };
}

export function buildLabelChange(overrides = {}) {
  return {
    section: 'indications',
    date: '2026-08-01',
    previousDate: '2026-01-15',
    retrievedDate: '2026-08-02',
    sourceUrl: 'https://example.org/label',
    passages: [{ form: null, heading: null, segments: [{ kind: 'added', text: 'Gout.' }] }],
    ...overrides,
  };
}

export function joinDosingText(dosing: DosingBlock[]) {
  return dosing.flatMap((block) => (block.kind === 'text' ? block.text : [])).join('\n');
}

/** A drug/label result in openFDA's wire format. */
export function buildLabelResult(overrides = {}, openFdaOverrides = {}) {
  return {
    set_id: 'set-1',
    effective_time: '20260115',
    indications_and_usage: ['1 INDICATIONS AND USAGE VELTRANA is indicated for gout in adults.'],
    dosage_and_administration: ['2 DOSAGE AND ADMINISTRATION Take 40 mg once daily.'],
    openfda: {
      application_number: ['NDA900001'],
      brand_name: ['VELTRANA'],
      manufacturer_name: ['Norvane, Inc.'],
      is_original_packager: ['true'],
      ...openFdaOverrides,
    },
    ...overrides,
  };
}

/**
 * Prints each string of a page as a line, and numbers the page. An empty string is a blank line, a
 * tab opens a column, and text between carets is raised.
 */
export async function buildPdf(pages: string[][], watermark = '') {
  const document = await PDFDocument.create();
  const font = await document.embedFont(StandardFonts.TimesRoman);
  pages.forEach((lines, pageIndex) => {
    const page = document.addPage();
    const drawCell = (cell: string, left: number, baseline: number) => {
      let x = left;
      cell.split('^').forEach((text, runIndex) => {
        const [size, y] = runIndex % 2 === 1 ? [7, baseline + 4] : [11, baseline];
        page.drawText(text, { x, y, size, font });
        x += font.widthOfTextAtSize(text, size);
      });
    };
    page.drawText(String(pageIndex + 1), { x: 295, y: 38, size: 8, font });
    page.drawText(watermark, { x: 120, y: 650, size: 40, font, rotate: degrees(45) });
    lines.forEach((line, lineIndex) =>
      line
        .split('\t')
        .forEach((cell, columnIndex) =>
          drawCell(cell, 71 + columnIndex * 160, 780 - lineIndex * 13),
        ),
    );
  });
  return document.save();
}

/** The lines of one SmPC, for `buildPdf`. */
export function buildSmpcLines({
  name = ['Velmora 40 mg film-coated tablets'],
  indications = ['Treatment of gout in adults.'],
  dosing = ['The dose is 40 mg once daily.'],
} = {}) {
  return [
    ['1. NAME OF THE MEDICINAL PRODUCT', '', ...name],
    ['2. QUALITATIVE AND QUANTITATIVE COMPOSITION'],
    ['4.1 Therapeutic indications', '', ...indications],
    ['4.2 Posology and method of administration', '', ...dosing],
    ['4.3 Contraindications', '', FULL_WIDTH_LINE],
    ['5.1 Pharmacodynamic properties', '', 'Velmoranib inhibits xanthine oxidase.'],
    ['5.2 Pharmacokinetic properties', '', FULL_WIDTH_LINE],
  ].flatMap((section) => [...section, '']);
}

/** An entry of EMA's documents index. */
export function buildDocumentEntry(overrides = {}) {
  return {
    id: '1',
    name: 'Velmora : EPAR - Product Information',
    type: 'product-information',
    ema_product_number: 'EMEA/H/C/009001',
    first_published_date: '2024-04-02T09:00:00Z',
    last_updated_date: '2026-05-01T09:00:00Z',
    document_url: 'https://www.ema.europa.eu/velmora-epar-product-information_en.pdf',
    ...overrides,
  };
}
