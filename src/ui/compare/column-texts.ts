import uniq from 'lodash/uniq';

import { cleanBrandName, getBrandKey } from '@/models/brand';
import type { ComparisonColumn } from '@/models/compare/comparison';
import type { DosingBlock } from '@/models/label/dosing';
import { OMITTED_TABLE_TEXT, type Presentation } from '@/models/label/label';
import { getPrimaryRecord } from '@/models/medicine';
import type { RegionalDetail } from '@/models/medicine-detail';
import { mergePresentations } from '@/models/presentation-groups';
import { isUnbranded } from '@/models/us/product-name';

import { joinDetails, joinLines } from '../formatting';

export function getColumnBrand({ medicine, region }: ComparisonColumn): string {
  return cleanBrandName(getPrimaryRecord(medicine, region).name);
}

/** The accessible name of a column's header. */
export function describeColumn(column: ComparisonColumn): string {
  return `${column.region} column: ${getColumnBrand(column)}`;
}

export function hasOneBrand(columns: ComparisonColumn[]): boolean {
  return uniq(columns.map((column) => getBrandKey(getColumnBrand(column)))).length === 1;
}

/** The region, and the brand too where the columns' brands differ. */
export function listColumnTitles(columns: ComparisonColumn[]): string[] {
  return columns.map((column) =>
    joinDetails(column.region, !hasOneBrand(columns) && getColumnBrand(column)),
  );
}

/** The names by which the labels call their own products. A label may use the first word alone. */
export function listBrandNames(columns: ComparisonColumn[]): string[] {
  const names = columns.flatMap(({ medicine, region }) => {
    const record = getPrimaryRecord(medicine, region);
    const brands = [record.name, ...(medicine.us?.otherNames ?? [])].map(cleanBrandName);
    return isUnbranded(record) ? brands : [...brands, ...record.name.split(' ', 1)];
  });
  return uniq(names);
}

/** One text for each column; null for a column without a label, or whose value is unknown. */
export function listColumnTexts(
  columns: ComparisonColumn[],
  getText: (regional: RegionalDetail) => string | null | undefined,
): (string | null)[] {
  return columns.map(({ regional, absence }) =>
    regional && !absence ? (getText(regional) ?? null) : null,
  );
}

export function joinNames(items: { name: string }[]): string {
  return uniq(items.map((item) => item.name)).join('\n');
}

export function getIndicationsText(regional: RegionalDetail): string {
  return joinPresentations(regional, (presentation) => presentation.indication.text);
}

export function getDosingText(
  regional: RegionalDetail,
  blocksById: Map<number, DosingBlock[]>,
): string {
  return joinPresentations(regional, ({ dosingId }) => {
    const blocks = dosingId === null ? [] : (blocksById.get(dosingId) ?? []);
    // A column is too narrow for a table, and run-on cells would scramble the doses.
    return blocks
      .map((block) => (block.kind === 'text' ? block.text : OMITTED_TABLE_TEXT))
      .join('\n');
  });
}

export function listDosingIds(columns: ComparisonColumn[]): number[] {
  const presentations = columns.flatMap(({ regional }) => regional?.label?.presentations ?? []);
  return uniq(presentations.flatMap(({ dosingId }) => dosingId ?? []));
}

/** Each distinct text once, headed by its dose forms where there are several texts. */
function joinPresentations(
  { label }: RegionalDetail,
  getText: (presentation: Presentation) => string,
): string {
  const presentations = mergePresentations(label?.presentations ?? [], getText);
  return presentations
    .map((presentation) =>
      joinLines(presentations.length > 1 && presentation.form, getText(presentation)),
    )
    .join('\n\n');
}
