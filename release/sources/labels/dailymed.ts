import { z } from 'zod';

import { calendarDateSchema, parseCalendarDate, type CalendarDate } from '@/models/calendar-date';
import { describeError } from '@/models/error-description';
import { RequestError } from '@/services/request-error';

import { MAX_SPL_BYTE_COUNT } from '../../labels/documents/spl/read-spl';
import { downloadText } from '../download-text';
import type { FetchContext } from '../source';

const DAILYMED_URL = 'https://dailymed.nlm.nih.gov/dailymed';
export const DAILYMED_SERVICE_URL = `${DAILYMED_URL}/services/v2`;
// A week has about 30 pages. DailyMed ignores a filter that it does not know, and lists 1,600.
const MAX_PAGE_COUNT = 200;
const TITLE_LABELER = /\[([^[]*)\]\s*$/;

/** The current version of a label. */
const listedSetSchema = z
  .object({
    setid: z.guid(),
    spl_version: z.int(),
    title: z.string(),
    published_date: z
      .string()
      .transform((text) => parseCalendarDate(text, ['MMM DD, YYYY', 'MMM D, YYYY']))
      .pipe(calendarDateSchema),
  })
  .transform((row) => ({
    setId: row.setid.toLowerCase(),
    versionNumber: row.spl_version,
    title: row.title,
    labeler: TITLE_LABELER.exec(row.title)?.[1] ?? null,
    publishedDate: row.published_date,
  }));
export type ListedSet = z.infer<typeof listedSetSchema>;

const pageSchema = z.object({
  data: z.array(z.unknown()),
  metadata: z.object({ total_pages: z.int().max(MAX_PAGE_COUNT, 'the filter was ignored') }),
});

type ListingFilter =
  | { application_number: string }
  | { setid: string }
  | { published_date: CalendarDate; published_date_comparison: 'gte' };

/** The current labels that match `filter`, newest first. */
export async function listSets(context: FetchContext, filter: ListingFilter): Promise<ListedSet[]> {
  const sets: ListedSet[] = [];
  for (let pageNumber = 1, pageCount = 1; pageNumber <= pageCount; pageNumber++) {
    const query = new URLSearchParams({ ...filter, pagesize: '100', page: String(pageNumber) });
    const page = readListing(
      await downloadText(context, `${DAILYMED_SERVICE_URL}/spls.json?${query}`),
    );
    sets.push(...page.sets);
    pageCount = page.pageCount;
  }
  return sets;
}

/** One malformed row, which may be any product's, is left out. */
export function readListing(json: string): { sets: ListedSet[]; pageCount: number } {
  try {
    const { data, metadata } = pageSchema.parse(JSON.parse(json));
    const results = data.map((row) => listedSetSchema.safeParse(row));
    const sets = results.flatMap((result) => result.data ?? []);
    if (sets.length === 0 && results[0]) throw results[0].error;
    return { sets, pageCount: metadata.total_pages };
  } catch (error) {
    throw new RequestError(
      'invalidBody',
      `DailyMed's listing is an error page or has an unknown layout: ${describeError(error)}`,
    );
  }
}

export function downloadSpl(context: FetchContext, setId: string): Promise<Uint8Array> {
  const url = `${DAILYMED_SERVICE_URL}/spls/${setId}.xml`;
  return context.downloadBytes(url, { maxByteCount: MAX_SPL_BYTE_COUNT });
}

export function getLabelPageUrl(setId: string): string {
  return `${DAILYMED_URL}/drugInfo.cfm?${new URLSearchParams({ setid: setId })}`;
}
