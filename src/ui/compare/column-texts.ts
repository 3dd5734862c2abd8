import uniq from 'lodash/uniq';

import type { ComparisonColumn } from '@/models/compare/comparison';
import type { DosingBlock } from '@/models/label/dosing';
import { OMITTED_TABLE_TEXT, type Presentation } from '@/models/label/label';
import type { RegionalDetail } from '@/models/medicine-detail';
import { mergePresentations } from '@/models/presentation-groups';

import { joinLines } from '../formatting';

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
