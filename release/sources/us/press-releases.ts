import { XMLParser } from 'fast-xml-parser';
import { decode } from 'he';
import max from 'lodash/max';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { z } from 'zod';

import { parseCalendarDate, type CalendarDate } from '@/models/calendar-date';
import { describeError } from '@/models/error-description';
import { collapseWhitespace } from '@/models/text-folding';
import { findApprovedMedicine } from '../../records/us/press-announcement';
import { announcementSchema, type Announcement } from '@/models/us/source-rows';

import { downloadText } from '../download-text';
import { readRows } from '../read-rows';
import type { Snapshot } from '../snapshot';
import type { Source } from '../source';

const FEED_URL =
  'https://www.fda.gov/about-fda/contact-fda/stay-informed/rss-feeds/press-releases/rss.xml';
const DAY_IN_TIMESTAMP = /\d{1,2} [A-Z][a-z]{2} \d{4}/;

const textSchema = z
  .string()
  .catch('')
  .transform((text) => collapseWhitespace(decode(text)));
const itemSchema = z.object({
  title: textSchema,
  link: textSchema,
  description: textSchema,
  pubDate: textSchema,
});
type Item = z.infer<typeof itemSchema>;
const feedSchema = z.object({
  rss: z.object({ channel: z.object({ item: z.array(itemSchema) }) }),
});

export const pressReleasesSource: Source<Announcement> = {
  id: 'press-releases',
  rowSchema: announcementSchema,
  // The feed holds twenty items, of which none may be an approval.
  isCumulative: false,
  // Items that have left the feed cannot be downloaded again.
  maxRecordingCount: 365,
  async fetchSnapshot(context) {
    const storedRows = context.snapshots.getRows(pressReleasesSource);
    return readPressReleases(await downloadText(context, FEED_URL), storedRows);
  },
};

/** Adds the feed's approvals to `storedRows`. An item that FDA has edited replaces its stored row. */
export function readPressReleases(xml: string, storedRows: Announcement[]): Snapshot<Announcement> {
  const items = parseItems(xml);
  const dataDate = max(items.map(getPublicationDate));
  if (!dataDate)
    throw new Error("FDA's press feed has an unknown layout: no item has a valid pubDate");
  const {
    rows: feedRows,
    readCount,
    rejections,
  } = readRows(items, parseItem, (item) => item.title);
  const rows = uniqBy([...feedRows, ...storedRows], 'sourceUrl');
  return {
    dataDate,
    rows: sortBy(rows, ['date', 'sourceUrl']),
    readCount: readCount + rows.length - feedRows.length,
    rejections,
  };
}

function parseItems(xml: string): Item[] {
  const parser = new XMLParser({ parseTagValue: false, isArray: (tagName) => tagName === 'item' });
  try {
    return feedSchema.parse(parser.parse(xml)).rss.channel.item;
  } catch (error) {
    throw new Error(
      `FDA's press feed is an error page or has an unknown layout: ${describeError(error)}`,
    );
  }
}

/** The day in FDA's own time zone, as written: an evening release is already tomorrow in UTC. */
function getPublicationDate(item: Item): CalendarDate | null {
  return parseCalendarDate(DAY_IN_TIMESTAMP.exec(item.pubDate)?.[0] ?? '', [
    'DD MMM YYYY',
    'D MMM YYYY',
  ]);
}

function parseItem(item: Item): Announcement | null {
  const medicine = findApprovedMedicine(item.title, item.description);
  if (!medicine) return null;
  const date = getPublicationDate(item);
  if (!date) throw new Error(`pubDate "${item.pubDate}" is not a date`);
  const sourceUrl = z
    .httpUrl()
    .parse(item.link)
    .replace(/^http:/, 'https:');
  return { ...medicine, date, summary: item.title, sourceUrl };
}
