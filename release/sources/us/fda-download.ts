import { RequestError } from '@/services/request-error';

import { downloadText } from '../download-text';
import type { FetchContext } from '../source';

const NOT_FOUND_STATUS = 404;
/** fda.gov sends the clients that it refuses to an apology page, which also answers 404. */
const ABUSE_DETECTION_PAGE = /apology|abuse-detection/i;

/** Resolves to null when `url` does not exist, and rejects when FDA refuses the client. */
export async function downloadIfPublished(
  context: FetchContext,
  url: string,
): Promise<string | null> {
  try {
    return await downloadText(context, url);
  } catch (error) {
    if (!(error instanceof RequestError) || error.response?.status !== NOT_FOUND_STATUS)
      throw error;
    if (ABUSE_DETECTION_PAGE.test(error.response.body)) {
      throw new Error(`FDA's abuse detection refused the request for ${url}`);
    }
    return null;
  }
}
