import chunk from 'lodash/chunk';

import { OPEN_FDA_URL, queryOpenFda } from '@/services/open-fda';

import { downloadText } from '../download-text';
import type { FetchContext } from '../source';

const APPLICATIONS_PER_SEARCH = 50;
// A label is about 150 KB.
const LABELS_PER_PAGE = 100;
// Without a key, openFDA allows 240 requests a minute and 1,000 a day.
const REQUEST_INTERVAL_MILLISECONDS = 300;
const MAX_REQUEST_COUNT = 450;

type LabelSearch = (
  applicationNumbers: string[],
  conditions: string[],
) => AsyncGenerator<unknown[]>;

/** A search that yields pages of results, and throws once its calls together reach the limit. */
export function createLabelSearch(context: FetchContext): LabelSearch {
  let requestCount = 0;
  const getJson = async (url: string): Promise<unknown> => {
    if (++requestCount > MAX_REQUEST_COUNT) {
      throw new Error(
        `Stopped after ${MAX_REQUEST_COUNT} openFDA requests; the next run continues`,
      );
    }
    await context.sleep(REQUEST_INTERVAL_MILLISECONDS);
    return JSON.parse(await downloadText(context, url));
  };

  return async function* searchLabels(applicationNumbers, conditions) {
    for (const batch of chunk(applicationNumbers, APPLICATIONS_PER_SEARCH)) {
      const terms = batch.map((number) => `openfda.application_number:"${number}"`);
      const search = [`(${terms.join(' OR ')})`, ...conditions].join(' AND ');
      let totalCount = Infinity;
      for (let skip = 0; skip < totalCount; skip += LABELS_PER_PAGE) {
        const query = { search, limit: LABELS_PER_PAGE, skip };
        const page = await queryOpenFda({ getJson }, OPEN_FDA_URL, 'drug/label', query);
        totalCount = page.totalCount;
        if (page.results.length > 0) yield page.results;
      }
    }
  };
}
