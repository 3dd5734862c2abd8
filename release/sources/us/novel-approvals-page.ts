import { load } from 'cheerio';

import { parseCalendarDate, type CalendarDate } from '@/models/calendar-date';
import { announcementSchema, type Announcement } from '@/models/us/source-rows';

import { readHtmlTable, readPageDate, type HtmlCell } from '../html-table';
import { readRows } from '../read-rows';
import type { Snapshot } from '../snapshot';
import { US_DATE_FORMATS } from './us-date-formats';

const HEADERS = ['Drug Name', 'Active Ingredient', 'Approval Date', 'FDA-approved use'];
const LINKED_APPLICATION_DIGITS = /(?:ApplNo=|\/label\/\d{4}\/)(\d{6})/i;
const TRAILING_LINK_TEXT = /\s*(?:Drug Trials? Snapshots?|Press Release).*$/i;

export function getNovelApprovalsUrl(year: number): string {
  return `https://www.fda.gov/drugs/novel-drug-approvals-fda/novel-drug-approvals-${year}`;
}

export function readNovelApprovals(
  html: string,
  year: number,
  today: CalendarDate,
): Snapshot<Announcement> {
  const $ = load(html);
  const isYearPage = new RegExp(`Novel Drug Approvals.*${year}`, 'i').test($('title, h1').text());
  // FDA may publish the page before the year's first approval. Later on, it has changed its layout.
  if (isYearPage && $('table').length === 0 && today < `${year}-03-01`) {
    return { dataDate: readPageDate($) ?? `${year}-01-01`, rows: [], readCount: 0, rejections: [] };
  }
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
