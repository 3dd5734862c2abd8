import { XMLParser } from 'fast-xml-parser';
import { decode } from 'he';
import differenceBy from 'lodash/differenceBy';
import max from 'lodash/max';
import sortBy from 'lodash/sortBy';
import { z } from 'zod';

import { parseCalendarDate, type CalendarDate } from '@/models/calendar-date';
import { describeError } from '@/models/error-description';
import { collapseWhitespace } from '@/models/text-folding';
import type { Announcement } from '@/models/us/source-rows';

import type { ApprovedMedicine } from '../../records/us/approval-wording';
import { readRows } from '../read-rows';
import type { Snapshot } from '../snapshot';

/** Items that have left a feed cannot be downloaded again. */
export const FEED_RECORDING_COUNT = 365;

const DAY_IN_TIMESTAMP = /\d{1,2} [A-Z][a-z]{2} \d{4}/;

const markupSchema = z.string().catch('');
const textSchema = markupSchema.transform((text) => collapseWhitespace(decode(text)));
const itemSchema = z.object({
  title: textSchema,
  link: textSchema,
  description: markupSchema,
  pubDate: textSchema,
});
export type FeedItem = z.infer<typeof itemSchema>;
const feedSchema = z.object({
  rss: z.object({ channel: z.object({ item: z.array(itemSchema) }) }),
});

/** One row for each medicine that `listMedicines` finds in an item of the RSS feed `xml`. */
export function readAnnouncementFeed(
  xml: string,
  feedTitle: string,
  listMedicines: (item: FeedItem) => ApprovedMedicine[],
): Snapshot<Announcement> {
  const items = parseItems(xml, feedTitle);
  const dataDate = max(items.map(getPublicationDate));
  if (!dataDate) throw new Error(`${feedTitle} has an unknown layout: no item has a valid pubDate`);
  const { rows, readCount, rejections } = readRows(
    items,
    (item) => listMedicines(item).map((medicine) => createAnnouncement(medicine, item)),
    (item) => item.title,
  );
  return { dataDate, rows: rows.flat(), readCount, rejections };
}

/** Adds the `storedRows` that `download` lacks. An item that FDA has edited replaces its rows. */
export function addStoredRows(
  download: Snapshot<Announcement>,
  storedRows: Announcement[],
  getItemKey = (row: Announcement): string => row.sourceUrl,
): Snapshot<Announcement> {
  const earlierRows = differenceBy(storedRows, download.rows, getItemKey);
  return {
    ...download,
    rows: sortBy([...download.rows, ...earlierRows], ['date', 'sourceUrl', 'name']),
    // One item can name several medicines.
    readCount: Math.max(download.readCount, download.rows.length) + earlierRows.length,
  };
}

function parseItems(xml: string, feedTitle: string): FeedItem[] {
  const parser = new XMLParser({ parseTagValue: false, isArray: (tagName) => tagName === 'item' });
  try {
    return feedSchema.parse(parser.parse(xml)).rss.channel.item;
  } catch (error) {
    throw new Error(
      `${feedTitle} is an error page or has an unknown layout: ${describeError(error)}`,
    );
  }
}

/** The day in FDA's own time zone, as written: an evening release is already tomorrow in UTC. */
function getPublicationDate(item: FeedItem): CalendarDate | null {
  return parseCalendarDate(DAY_IN_TIMESTAMP.exec(item.pubDate)?.[0] ?? '', [
    'DD MMM YYYY',
    'D MMM YYYY',
  ]);
}

function createAnnouncement(medicine: ApprovedMedicine, item: FeedItem): Announcement {
  const date = medicine.date ?? getPublicationDate(item);
  if (!date) throw new Error(`pubDate "${item.pubDate}" is not a date`);
  const sourceUrl = z
    .httpUrl()
    .parse(item.link)
    .replace(/^http:/, 'https:');
  return { ...medicine, date, summary: item.title, sourceUrl };
}
