import type { PresentationText, RecordLabel } from '@release/labels/record-label';
import type { CompanionDiagnosticRow } from '@release/sources/companion-diagnostics';

export function buildSingleLabel(
  sections: Partial<PresentationText>,
  overrides: Partial<RecordLabel> = {},
): RecordLabel {
  const presentation: PresentationText = {
    form: null,
    indicationText: '',
    dosing: [],
    mechanismText: null,
    pharmacologicClasses: [],
    retrievedDate: '2026-07-01',
    sourceUrl: 'https://example.org/label',
    provenance: { source: 'ema', date: null },
    ...sections,
  };
  return {
    region: 'EU',
    origin: 'label',
    mayHaveOtherPresentations: false,
    presentations: [presentation],
    ...overrides,
  };
}

export function buildDiagnosticRow(
  overrides: Partial<CompanionDiagnosticRow> = {},
): CompanionDiagnosticRow {
  return {
    drugNames: 'Veltrana (veltranib) NDA 900001',
    applicationNumbers: ['NDA900001'],
    diagnostic: {
      name: 'Orvex RAS Panel',
      manufacturer: 'Orvex, Inc.',
      indication: 'Colorectal Cancer - Tissue',
      biomarker: 'KRAS',
      details: 'KRAS wild-type',
      submission: 'P990001 (1 Jul 2026)',
    },
    ...overrides,
  };
}
