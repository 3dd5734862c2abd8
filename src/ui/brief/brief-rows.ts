import groupBy from 'lodash/groupBy';

import { BRIEF_SECTIONS, type BriefEntry } from '@/models/brief/brief-entry';
import type { UpcomingDate } from '@/models/upcoming-dates';

import { formatNumber, joinDetails } from '../formatting';
import { getUpcomingKey } from '../tracking/upcoming-row';
import { SECTION_TITLES } from './brief-wording';
import { getEventKey } from './entry-rows';

const COLLAPSED_ROW_COUNT = 3;

export type SectionName = keyof typeof SECTION_TITLES;

type RowContent = { key: string } & (
  | { type: 'entry'; entry: BriefEntry }
  | { type: 'dueDate'; dueDate: UpcomingDate }
  | { type: 'showAll'; section: SectionName; rowCount: number }
  | { type: 'noEntries' }
);

export type BriefRow = RowContent & { section?: SectionName; sectionTitle: string };

/** A section without rows is left out, since a count of zero would claim that nothing happened. */
export function listBriefRows(
  entries: BriefEntry[],
  dueDates: UpcomingDate[],
  expandedSections: SectionName[],
): BriefRow[] {
  function listSectionRows(section: SectionName, rows: RowContent[]): BriefRow[] {
    const rowCount = rows.length;
    const sectionTitle = joinDetails(SECTION_TITLES[section], formatNumber(rowCount));
    // "Show all" would take the space of the only row that it hides.
    const isCollapsed = rowCount > COLLAPSED_ROW_COUNT + 1 && !expandedSections.includes(section);
    const shownRows: RowContent[] = isCollapsed
      ? [
          ...rows.slice(0, COLLAPSED_ROW_COUNT),
          { type: 'showAll', key: section, section, rowCount },
        ]
      : rows;
    return shownRows.map((row) => ({ ...row, section, sectionTitle }));
  }

  const entriesBySection = groupBy(entries, 'section');
  const entryRows = BRIEF_SECTIONS.flatMap((section) =>
    listSectionRows(
      section,
      (entriesBySection[section] ?? []).map((entry) => ({
        type: 'entry',
        key: getEventKey(entry),
        entry,
      })),
    ),
  );
  const dueRows = listSectionRows(
    'dueNext',
    dueDates.map((dueDate) => ({ type: 'dueDate', key: getUpcomingKey(dueDate), dueDate })),
  );
  return entryRows.length > 0
    ? [...entryRows, ...dueRows]
    : [{ type: 'noEntries', key: 'noEntries', sectionTitle: '' }, ...dueRows];
}
