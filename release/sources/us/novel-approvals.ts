import max from 'lodash/max';
import sumBy from 'lodash/sumBy';

import { parseCalendarDate, type CalendarDate } from '@/models/calendar-date';
import { hasLostTooManyRows } from '@/models/row-loss';
import { announcementSchema, type Announcement } from '@/models/us/source-rows';

import { readHtmlTable, type HtmlCell } from '../html-table';
import { readRows } from '../read-rows';
import type { Snapshot } from '../snapshot';
import type { FetchContext, Source } from '../source';
import { downloadIfPublished } from './fda-download';
import { US_DATE_FORMATS } from './us-date-formats';

const HEADERS = ['Drug Name', 'Active Ingredient', 'Approval Date', 'FDA-approved use'];
const LINKED_APPLICATION_DIGITS = /(?:ApplNo=|\/label\/\d{4}\/)(\d{6})/i;
const TRAILING_LINK_TEXT = /\s*(?:Drug Trials? Snapshots?|Press Release).*$/i;

export const novelApprovalsSource: Source<Announcement> = {
  id: 'novel-approvals',
  rowSchema: announcementSchema,
  isCumulative: true,
  async fetchSnapshot(context) {
    const year = Number(context.today.slice(0, 4));
    const pages = [await fetchYear(context, year - 1), await fetchYear(context, year)].filter(
      (page) => page !== null,
    );
    const olderRows = context.snapshots
      .getRows(novelApprovalsSource)
      .filter((row) => row.date < `${year - 1}-01-01`);
    return {
      dataDate: max(pages.map((page) => page.dataDate)) ?? context.today,
      rows: [...olderRows, ...pages.flatMap((page) => page.rows)],
      readCount: olderRows.length + sumBy(pages, 'readCount'),
      rejections: pages.flatMap((page) => page.rejections),
    };
  },
};

export function getNovelApprovalsUrl(year: number): string {
  return `https://www.fda.gov/drugs/novel-drug-approvals-fda/novel-drug-approvals-${year}`;
}

/** Null only for a page that has not appeared yet: FDA adds it with January's first approval. */
async function fetchYear(
  context: FetchContext,
  year: number,
): Promise<Snapshot<Announcement> | null> {
  const url = getNovelApprovalsUrl(year);
  const storedRowCount = context.snapshots
    .getRows(novelApprovalsSource)
    .filter((row) => row.sourceUrl === url).length;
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

export function readNovelApprovals(
  html: string,
  year: number,
  today: CalendarDate,
): Snapshot<Announcement> {
  const table = readHtmlTable(html, HEADERS, `The novel approvals page of ${year}`);
  return {
    dataDate: table.pageDate ?? today,
    ...readRows(
      table.rows,
      (cells) => parseRow(cells, year),
      ([name]) => `${name?.text} (${year})`,
    ),
  };
}

function parseRow([name, ingredient, date, use]: HtmlCell[], year: number): Announcement {
  return announcementSchema.parse({
    name: name?.text,
    ingredient: ingredient?.text,
    date: parseApprovalDate(date?.text ?? '', year),
    summary: use?.text.replace(TRAILING_LINK_TEXT, ''),
    applicationDigits: LINKED_APPLICATION_DIGITS.exec(name?.href ?? '')?.[1],
    sourceUrl: getNovelApprovalsUrl(year),
  });
}

/** Accepts a mistyped century, as in "4/28/0022" on the page of 2022. */
function parseApprovalDate(text: string, year: number): CalendarDate {
  const date = parseCalendarDate(text, US_DATE_FORMATS)?.replace(/^00/, '20');
  if (!date?.startsWith(String(year)))
    throw new Error(`approval date "${text}" is not a day of ${year}`);
  return date;
}
