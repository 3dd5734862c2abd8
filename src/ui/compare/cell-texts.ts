import type { ConditionCell } from '@/models/compare/condition-rows';

const MAX_LISTED_TITLE_COUNT = 2;

const CELL_TEXTS: Record<Exclude<ConditionCell['kind'], 'named'>, string> = {
  broader: 'Named more broadly',
  narrower: 'Named more narrowly',
  otherPurpose: 'Named for another use',
  context: 'Named as context',
  notFound: 'Not found in this label',
  unread: 'Not recognised: read the text',
};

/** `note` holds the label's own name for the condition. */
export function describeCell(cell: ConditionCell): { lines: string[]; note: string | null } {
  const { kind, ages, otherTitles } = cell;
  const hiddenCount = otherTitles.length - MAX_LISTED_TITLE_COUNT;
  const titles = otherTitles.slice(0, MAX_LISTED_TITLE_COUNT).join(', ');
  return {
    lines: kind === 'named' ? ages.map((age) => age?.label ?? 'Age not found') : [CELL_TEXTS[kind]],
    note: titles ? `as ${titles}${hiddenCount > 0 ? ` and ${hiddenCount} more` : ''}` : null,
  };
}
