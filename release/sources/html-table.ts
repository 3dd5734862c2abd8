import { load, type CheerioAPI } from 'cheerio';

import { calendarDateSchema, type CalendarDate } from '@/models/calendar-date';
import { collapseWhitespace } from '@/models/text-folding';

export interface HtmlCell {
  text: string;
  href: string | null;
}

interface HtmlTable {
  /** Each row has one cell for each of `expectedHeaders`, in that order. */
  rows: HtmlCell[][];
  pageDate: CalendarDate | null;
}

/** The page's last `<time>` element, where FDA states how current the content is. */
export function readPageDate($: CheerioAPI): CalendarDate | null {
  const timestamp = $('time[datetime]').last().attr('datetime');
  return calendarDateSchema.safeParse(timestamp?.slice(0, 10)).data ?? null;
}

/** Reads the first table that has a column starting with each of `expectedHeaders`. */
export function readHtmlTable(
  html: string,
  expectedHeaders: string[],
  sourceTitle: string,
): HtmlTable {
  const $ = load(html);
  $('br, p, li').before(' ');

  for (const table of $('table').toArray()) {
    const [headerCells = [], ...bodyRows] = $(table)
      .find('tr')
      .toArray()
      .map((row) =>
        $(row)
          .children('th, td')
          .toArray()
          .map((cell) => ({
            text: collapseWhitespace($(cell).text()),
            href: $(cell).find('a').attr('href') ?? null,
          })),
      );
    const columnIndexes = expectedHeaders.map((header) =>
      headerCells.findIndex((cell) => cell.text.startsWith(header)),
    );
    if (columnIndexes.includes(-1)) continue;
    const rows = bodyRows.map((cells) =>
      columnIndexes.map((columnIndex) => cells[columnIndex] ?? { text: '', href: null }),
    );
    return { rows, pageDate: readPageDate($) };
  }
  throw new Error(
    `${sourceTitle} is an error page or has an unknown layout: no table with the columns "${expectedHeaders.join('", "')}"`,
  );
}
