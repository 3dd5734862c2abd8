import { addDays, type CalendarDate } from '@/models/calendar-date';
import type { DosingBlock } from '@/models/label/label';
import type { CompanionDiagnosticRow } from '@release/sources/companion-diagnostics';
import type { EuLabelRow, LabelSections, UsLabelRow } from '@release/sources/labels/label-rows';

import type { SampleDosingBlock, SamplePresentation } from '../sample-medicine';
import { getProductNumber, getSampleUrl } from './identifiers';
import { EU_PRODUCTS, US_APPLICATIONS } from './regional-products';

export function createEuLabels(today: CalendarDate): EuLabelRow[] {
  return EU_PRODUCTS.filter(
    ({ status = 'authorised', isLabelMissing }) => status === 'authorised' && !isLabelMissing,
  ).map((product) => ({
    productNumber: getProductNumber(product.serialNumber),
    sourceUrl: getSampleUrl('product-information', product.name),
    retrievedDate: today,
    mayHaveOtherPresentations: false,
    presentations: [product, ...(product.otherPresentations ?? [])].map((presentation) =>
      createSections(presentation, product.mechanism),
    ),
  }));
}

export function createUsLabels(today: CalendarDate): UsLabelRow[] {
  return US_APPLICATIONS.filter((product) => !product.isLabelMissing).map((product) => ({
    ...createSections(product, product.mechanism),
    setId: `00000000-0000-4000-8000-000000000${product.serialNumber}`,
    applicationNumbers: [product.applicationNumber],
    brandNames: [product.name],
    labeler: product.company,
    isRepackaged: false,
    pharmacologicClasses: product.pharmacologicClass ? [product.pharmacologicClass] : [],
    effectiveDate: addDays(today, -product.approvedDaysAgo),
    retrievedDate: today,
  }));
}

export function createCompanionDiagnostics(): CompanionDiagnosticRow[] {
  return US_APPLICATIONS.flatMap(({ name, ingredient, applicationNumber, diagnostics = [] }) =>
    diagnostics.map((diagnostic) => ({
      drugNames: `${name} (${ingredient}) ${applicationNumber}`,
      applicationNumbers: [applicationNumber],
      diagnostic,
    })),
  );
}

function createSections(
  { form, indications, dosing = [] }: SamplePresentation,
  mechanism: string | undefined,
): LabelSections {
  return {
    form: form ?? null,
    indicationText: indications.join('\n'),
    dosing: dosing.map(createDosingBlock),
    mechanismText: mechanism ?? null,
  };
}

function createDosingBlock(block: SampleDosingBlock): DosingBlock {
  if (typeof block === 'string') return { kind: 'text', text: block };
  if (!block.rows) return { kind: 'omittedTable', caption: block.caption };
  return {
    kind: 'table',
    caption: block.caption,
    rows: block.rows.map((cells, rowIndex) =>
      cells.map((text) => ({ text, columnSpan: 1, isHeader: rowIndex === 0 })),
    ),
  };
}
