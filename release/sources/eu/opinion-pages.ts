import max from 'lodash/max';
import orderBy from 'lodash/orderBy';
import uniq from 'lodash/uniq';
import { z } from 'zod';

import { calendarDateSchema, type CalendarDate } from '@/models/calendar-date';

import { isInDomain } from '../http/host-pacing';
import type { Snapshot } from '../snapshot';
import type { FetchContext, Source } from '../source';
import { createPageDocuments, downloadPages } from './download-pages';
import { opinionContentSchema, readOpinionPage } from './opinion-page';
import { postAuthorisationSource, type Variation } from './post-authorisation';

/** One meeting's opinions fit, and EMA's pacing lets them pass in seven minutes. */
const MAX_PAGES_PER_RUN = 20;

const opinionPageSchema = opinionContentSchema.extend({
  url: z.string(),
  readDate: calendarDateSchema,
  documentHash: z.string().optional(),
});
export type OpinionPage = z.infer<typeof opinionPageSchema>;

export const opinionPagesSource: Source<OpinionPage> = {
  id: 'ema-opinion-pages',
  rowSchema: opinionPageSchema,
  isCumulative: false,
  dependsOn: ['ema-post-authorisation'],
  rowDocuments: createPageDocuments<OpinionPage>(readOpinionPage),
  listPastDates: ({ date }) => [date],
  fetchSnapshot: fetchPages,
};

async function fetchPages(context: FetchContext): Promise<Snapshot<OpinionPage>> {
  const { snapshots, today } = context;
  const variations = snapshots.getListedRows(postAuthorisationSource);
  if (variations.length === 0) {
    throw new Error('Opinion pages cannot be selected without the post-authorisation report');
  }
  const pages = snapshots.getRows(opinionPagesSource);
  const downloads = listUnreadUrls(variations, pages, today).map((url) => ({
    url,
    readPage: (html: string) => ({ ...readOpinionPage(html), url, readDate: today }),
  }));
  return downloadPages<OpinionPage>(
    {
      downloads,
      maxDownloadCount: MAX_PAGES_PER_RUN,
      source: opinionPagesSource,
      // EMA reuses an address for a later opinion, which must not replace the earlier one.
      getPageKey: ({ url, date }) => `${url} ${date}`,
    },
    context,
  );
}

/** Opinions before withdrawals, and newest first. A page is read again after the day of each update. */
function listUnreadUrls(
  variations: Variation[],
  pages: OpinionPage[],
  today: CalendarDate,
): string[] {
  const getUpdateDate = ({ date, publishedDate }: Variation): string =>
    max([date, publishedDate]) ?? '';
  const isRead = (variation: Variation): boolean =>
    pages.some(
      ({ url, readDate }) =>
        url === variation.url && (readDate === today || readDate > getUpdateDate(variation)),
    );
  const unreadVariations = variations
    .filter(({ url }) => isInDomain(new URL(url).hostname, 'ema.europa.eu'))
    .filter((variation) => !isRead(variation));
  return uniq(
    orderBy(unreadVariations, ['isWithdrawn', getUpdateDate], ['asc', 'desc']).map(
      ({ url }) => url,
    ),
  );
}
