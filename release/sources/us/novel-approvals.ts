import max from 'lodash/max';
import sumBy from 'lodash/sumBy';

import { getYear } from '@/models/calendar-date';
import { describeError } from '@/models/error-description';
import { hasLostTooManyRows } from '@/models/row-loss';
import { announcementSchema, type Announcement } from '@/models/us/source-rows';

import type { Snapshot } from '../snapshot';
import type { FetchContext, Source } from '../source';
import { downloadIfPublished } from './fda-download';
import { getNovelApprovalsUrl, readNovelApprovals } from './novel-approvals-page';

export const novelApprovalsSource: Source<Announcement> = {
  id: 'novel-approvals',
  rowSchema: announcementSchema,
  isCumulative: true,
  retention: {
    describeRow: ({ name, date }) => `${name} (${date})`,
    listKeys: ({ name, ingredient, date }) => [`${name}|${date}`, `${ingredient}|${date}`, name],
    listIdentifiers: ({ name }) => [name],
    keepsDelistedRows: true,
  },
  listPastDates: (row) => [row.date],
  fetchSnapshot: fetchRecentYears,
};

/** A page that fails keeps its stored rows, and the other page is still read. */
async function fetchRecentYears(context: FetchContext): Promise<Snapshot<Announcement>> {
  const currentYear = getYear(context.today);
  const pagesByYear = new Map<number, Snapshot<Announcement>>();
  const notes: string[] = [];
  const errors: unknown[] = [];
  for (const year of [currentYear - 1, currentYear]) {
    try {
      const page = await fetchYear(context, year);
      if (page) pagesByYear.set(year, page);
    } catch (error) {
      if (hasCompleteYear(context, year))
        notes.push(`kept the rows of ${year}: ${describeError(error)}`);
      else errors.push(error);
    }
  }
  const snapshot = { ...mergePages(context, pagesByYear), notes };
  if (errors.length === 0) return snapshot;
  if (pagesByYear.size > 0) await context.saveCheckpoint(novelApprovalsSource, snapshot);
  throw errors[0];
}

function hasCompleteYear(context: FetchContext, year: number): boolean {
  const storedDate = context.snapshots.getReport('novel-approvals').dataDate ?? '';
  return countStoredRows(context, year) > 0 && storedDate > `${year}-12-31`;
}

function mergePages(
  context: FetchContext,
  pagesByYear: Map<number, Snapshot<Announcement>>,
): Snapshot<Announcement> {
  const pages = [...pagesByYear.values()];
  const otherRows = context.snapshots
    .getListedRows(novelApprovalsSource)
    .filter((row) => !pagesByYear.has(getYear(row.date)));
  const storedDate = context.snapshots.getReport('novel-approvals').dataDate;
  const dates = pages.map((page) => page.dataDate);
  // The page that was not read may be the one that gave the stored date.
  if (pages.length < 2 && storedDate && storedDate <= context.today) dates.push(storedDate);
  return {
    dataDate: max(dates) ?? context.today,
    rows: [...otherRows, ...pages.flatMap((page) => page.rows)],
    readCount: otherRows.length + sumBy(pages, 'readCount'),
    rejections: pages.flatMap((page) => page.rejections),
  };
}

function countStoredRows(context: FetchContext, year: number): number {
  return context.snapshots
    .getListedRows(novelApprovalsSource)
    .filter((row) => getYear(row.date) === year).length;
}

/** Null only for a page that has not appeared yet: FDA adds it with January's first approval. */
async function fetchYear(
  context: FetchContext,
  year: number,
): Promise<Snapshot<Announcement> | null> {
  const url = getNovelApprovalsUrl(year);
  const storedRowCount = countStoredRows(context, year);
  const html = await downloadIfPublished(context, url);
  if (html === null) {
    if (storedRowCount === 0 && context.today.startsWith(`${year}-01`)) return null;
    throw new Error(`The novel approvals page of ${year} answered 404: ${url}`);
  }
  const page = readNovelApprovals(html, year, context.today);
  if (hasLostTooManyRows(storedRowCount, page.rows.length)) {
    throw new Error(
      `The novel approvals page of ${year} has ${page.rows.length} rows, and its last good copy has ${storedRowCount}`,
    );
  }
  return page;
}
