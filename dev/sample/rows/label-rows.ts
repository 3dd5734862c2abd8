import { addDays, type CalendarDate } from '@/models/calendar-date';
import type { DosingBlock } from '@/models/label/dosing';
import type { LabelChange } from '@/models/label/label-change';
import { compareLabels } from '@release/labels/changes/compare-labels';
import type { CompanionDiagnosticRow } from '@release/sources/companion-diagnostics';
import type { EuLabelRow, LabelSections, UsLabelRow } from '@release/sources/labels/label-rows';

import type { SampleDosingBlock, SamplePresentation, SampleRevision } from '../sample-medicine';
import { getProductNumber, getSampleUrl } from './identifiers';
import { EU_PRODUCTS, US_APPLICATIONS } from './regional-products';

const FIRST_VERSION_DAYS_AGO = 400;

export function createEuLabels(today: CalendarDate): EuLabelRow[] {
  return EU_PRODUCTS.filter(
    ({ status = 'authorised', isLabelMissing }) => status === 'authorised' && !isLabelMissing,
  ).map((product) => ({
    productNumber: getProductNumber(product.serialNumber),
    source: 'ema',
    sourceUrl: getSampleUrl('product-information', product.name),
    updatedAt: addDays(today, -(product.revisions?.[0]?.daysAgo ?? product.authorisedDaysAgo ?? 0)),
    changes: createChanges(product, today),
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
    source: 'dailyMed',
    changes: createChanges(product, today),
    setId: `00000000-0000-4000-8000-000000000${product.serialNumber}`,
    applicationNumbers: [product.applicationNumber],
    brandNames: [product.name],
    labeler: product.company,
    isRepackaged: false,
    pharmacologicClasses: product.pharmacologicClass ? [product.pharmacologicClass] : [],
    effectiveDate: addDays(today, -(product.revisions?.[0]?.daysAgo ?? product.approvedDaysAgo)),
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

function createChanges(
  product: SamplePresentation & { name: string; revisions?: SampleRevision[] },
  today: CalendarDate,
): LabelChange[] {
  return (product.revisions ?? []).map(
    ({ section, daysAgo, earlierWording }, index, revisions) => ({
      section,
      date: addDays(today, -daysAgo),
      previousDate: addDays(today, -(revisions[index + 1]?.daysAgo ?? FIRST_VERSION_DAYS_AGO)),
      retrievedDate: addDays(today, -daysAgo),
      sourceUrl: getSampleUrl('product-information', product.name),
      passages: compareLabels(
        [createSections({ ...product, ...earlierWording })],
        [createSections(product)],
        section,
      ),
    }),
  );
}

function createSections(
  { form, indications, dosing = [], boxedWarning }: SamplePresentation,
  mechanism?: string,
): LabelSections {
  return {
    form: form ?? null,
    indicationText: indications.join('\n'),
    dosing: dosing.map(createDosingBlock),
    mechanismText: mechanism ?? null,
    boxedWarning: boxedWarning?.join('\n'),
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
